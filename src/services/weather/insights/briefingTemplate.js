/** @import { Facts, Hazard, Note, PartOutline } from './types.js' */
import { HOUR } from '../time.js';
import { capitalise, hazardWords } from './hazardWords.js';
import { dayClock, isLate, isTomorrow, PARTS } from './parts.js';

/** @type {Hazard[]} */
const WET_HAZARDS = ['ice', 'snow', 'heavyRain'];

/** Shorter than this, the time before the rain is no use for getting things done. */
const USEFUL_GAP = HOUR / 2;

const CLOTHING = {
  freezing: 'so wrap up well',
  cold: 'so wear a warm coat',
  cool: 'so take a jacket',
  hot: 'so carry water',
};

/** @param {string[]} items */
const list = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0];

/** @param {PartOutline} outline @param {boolean} withRain */
function describe({ part, rain, sky, warmth }, withRain) {
  const clear = /afternoon/i.test(part) ? 'sunny' : 'clear';
  const skyWord = sky && { clear, partly: 'partly cloudy', cloudy: 'cloudy' }[sky];
  const words = [withRain && rain === 'dry' && 'dry', rain === 'dry' && skyWord, warmth];
  return list(words.filter((word) => typeof word === 'string'));
}

/** @param {Facts} facts */
function rainSentence({ now, zone, steps, figures, outline }) {
  const { state, fall, strength, part, likely, returns } = outline.rain;
  if (!part) return null;
  const when = PARTS[part].phrase;
  if (fall !== 'rain') return state === 'possible' ? `Something wintry could fall ${when}` : null;
  const gear = outline.notes.some(({ name }) => name === 'wind') ? 'a raincoat' : 'an umbrella';
  const rain = strength === 'light' ? 'light rain' : 'rain';
  const hasEnd =
    figures.rainEnd !== undefined && figures.rainEnd < dayClock(now, zone)(isLate(part) ? 42 : 24);

  if (state === 'possible') return `There is a chance of rain ${when}, so keep ${gear} handy`;
  if (state === 'drizzle') return `Drizzle is possible ${when}, so keep ${gear} handy`;
  if (state === 'now') {
    if (!hasEnd) return `${capitalise(rain)} has set in, so take ${gear} if you go out`;
    if (returns) return `The rain should pause about {rainEnd}, but more follows, so keep ${gear} with you`;
    return `Take ${gear} if you go out before {rainEnd}, when the ${rain} should end`;
  }
  if (figures.rainStart === undefined) return `Expect ${rain} ${when}, so keep ${gear} handy`;
  const before = steps.filter((step) => step.time < (figures.rainStart ?? now));
  const isUsable = figures.rainStart - now >= USEFUL_GAP && before.every((step) => step.notDry === 0);
  const arrives = likely ? 'moves in' : 'could move in';
  if (isUsable && !isLate(part) && part !== 'early' && before.at(-1)?.daylight) {
    return `Get outdoor jobs done before {rainStart}, when ${rain} ${arrives}`;
  }
  return `${capitalise(rain)} ${arrives} about {rainStart}, so take ${gear} if you will be out then`;
}

/** The weather of the next stretch that people are out in. @param {Facts} facts @param {boolean} leads */
function presentSentence({ figures, outline }, leads) {
  const late = isLate(outline.part);
  const shown = outline.parts.find(({ part }) => part === (late ? outline.part : 'afternoon'));
  const words = shown && describe(shown, true);
  if (!shown || !words) return null;
  const figure = late
    ? 'tonightLow' in figures && 'an overnight low of {tonightLow}'
    : 'high' in figures && 'a high of {high}';
  const isFine = shown.rain === 'dry' && shown.wind !== 'windy' && !outline.hazards.length && !late;
  const advice =
    shown.warmth === 'mild' || shown.warmth === 'warm'
      ? isFine && 'so it is a good time to be outside'
      : shown.warmth && CLOTHING[shown.warmth];
  const subject = shown.part === 'night' ? 'Tonight' : capitalise(PARTS[shown.part].phrase);
  return [`${subject} is ${words}`, figure && `with ${figure}`, leads && advice].filter(Boolean).join(', ');
}

/** @param {Facts} facts */
function tomorrowSentence({ figures, outline }) {
  const shown = outline.parts.find(({ part }) => part === 'tomorrowAfternoon');
  const words = shown && describe(shown, true);
  const hasHigh = 'tomorrowHigh' in figures;
  if (!words) return hasHigh ? 'Tomorrow’s high is {tomorrowHigh}' : null;
  return `Tomorrow afternoon looks ${words}${hasHigh ? ', reaching {tomorrowHigh}' : ''}`;
}

/** @param {Facts} facts */
function noteSentence({ outline }) {
  const named = outline.hazards.map(({ name }) => /** @type {string} */ (name));
  const isFreezing = outline.parts[0]?.warmth === 'freezing';
  const note = outline.notes.find(
    ({ name, part }) =>
      !named.includes(name) && !(name === 'frost' && isFreezing) && !(name === 'uv' && isTomorrow(part)),
  );
  if (!note) return null;
  const when = PARTS[note.part].phrase;
  /** @type {Record<Note, string>} */
  const sentences = {
    fog: `Fog ${when} could slow the roads`,
    wind: `It is windy ${when}, with gusts up to {gust}`,
    frost: `Frost is likely ${when}`,
    air: 'Air quality is poor for sensitive groups',
    uv: 'UV reaches {uv}, so wear sunscreen',
    warmer: 'Tomorrow is much warmer, reaching {tomorrowHigh}',
    cooler: 'Tomorrow is much cooler, with a high of {tomorrowHigh}',
    muggy: 'The air feels muggy, so take exercise gently',
  };
  return sentences[note.name];
}

/** @param {Facts} facts */
function laterSentence({ figures, outline }) {
  const evening = outline.parts.find(({ part }) => part === 'evening');
  const words = evening && describe(evening, true);
  if (!words) return null;
  return `The evening is ${words}${'tonightLow' in figures ? ', with an overnight low of {tonightLow}' : ''}`;
}

/** What little can be said without hourly data. @param {Facts} facts */
function sparseSentence({ figures }) {
  const range = ['high' in figures && 'a high of {high}', 'low' in figures && 'a low of {low}'];
  const known = range.filter((each) => each !== false);
  if (known.length) return `Today has ${list(known)}`;
  return 'temp' in figures ? 'It is {temp} now' : null;
}

/** Two sentences from the top of the fact sheet. With placeholders. @param {Facts} facts */
export function briefingTemplate(facts) {
  const { hazards, rain, part } = facts.outline;
  const [worst, ...others] = hazards.map((hazard) => hazardWords(facts, hazard));
  const rainIsTold = hazards.some(({ name }) => WET_HAZARDS.includes(name) || name === 'thunder');
  const wet = rainIsTold ? null : rainSentence(facts);
  const rainCanWait =
    rain.part !== null && (isTomorrow(rain.part) || (rain.part === 'night' && !isLate(part)));
  const leadsWithPresent = !worst && (!wet || rainCanWait);
  const namesHigh = hazards[0]?.name === 'heat';

  const sentences = [
    worst?.lead,
    others.length > 0 && `Also expect ${list(others.map(({ brief }) => brief))}`,
    leadsWithPresent && presentSentence(facts, !wet),
    wet,
    noteSentence(facts),
    !leadsWithPresent && !namesHigh && !isLate(part) && presentSentence(facts, false),
    isLate(part) ? !namesHigh && tomorrowSentence(facts) : laterSentence(facts),
    !leadsWithPresent && isLate(part) && presentSentence(facts, false),
  ].filter(Boolean);
  if (!sentences.length) sentences.push(sparseSentence(facts), tomorrowSentence(facts));
  const text = sentences.filter(Boolean).slice(0, 2).join('. ');
  return `${text || 'There is not enough forecast data for a briefing'}.`;
}
