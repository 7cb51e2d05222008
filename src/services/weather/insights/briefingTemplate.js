/** @import { Facts, Hazard, Note, PartOutline } from './types.js' */
import { capitalise, hazardWords } from './hazardWords.js';
import { isLate, isTomorrow, PARTS } from './parts.js';
import { afterRainSentence, earlierRainSentence, rainSentence } from './rainWords.js';

/** @type {Hazard[]} */
const WET_HAZARDS = ['ice', 'thunder', 'snow', 'heavyRain'];

/** What both sentences must not say. */
const REPEATS = [/this afternoon/i, /\{high\}/, /\{tomorrowHigh\}/, /\{tonightLow\}/];

const CLOTHING = {
  freezing: 'so wrap up well',
  cold: 'so wear a warm coat',
  cool: 'so take a jacket',
  hot: 'so carry water',
};

/** @param {string[]} items */
const list = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0];

/** @param {PartOutline} outline */
function skyWord({ part, sky }) {
  const clear = /afternoon/i.test(part) ? 'sunny' : 'clear';
  return sky && { clear, partly: 'partly cloudy', cloudy: 'cloudy' }[sky];
}

/** @param {PartOutline} outline */
function describe(outline) {
  const words = outline.rain === 'dry' ? ['dry', skyWord(outline), outline.warmth] : [outline.warmth];
  return list(words.filter((word) => word !== null));
}

/** The weather of the next stretch that people are out in. @param {Facts} facts @param {boolean} leads */
function presentSentence({ figures, outline }, leads) {
  const late = isLate(outline.part);
  const shown = outline.parts.find(({ part }) => part === (late ? outline.part : 'afternoon'));
  const words = shown && describe(shown);
  if (!shown || !words) return null;
  const figure = late
    ? 'tonightLow' in figures && 'an overnight low of {tonightLow}'
    : 'high' in figures && 'a high of {high}';
  const today = outline.parts.filter(({ part }) => part !== 'early' && part !== 'night');
  const isFine =
    today.every(({ rain }) => rain === 'dry') && shown.wind !== 'windy' && !outline.hazards.length && !late;
  const advice =
    shown.warmth === 'mild' || shown.warmth === 'warm'
      ? isFine && `so it is a good ${outline.part === 'afternoon' ? 'time' : 'day'} to get outside`
      : shown.warmth && CLOTHING[shown.warmth];
  const subject = shown.part === 'night' ? 'Tonight' : capitalise(PARTS[shown.part].phrase);
  const isSteady =
    today.length > 2 && today.every(({ rain, sky }) => rain === 'dry' && sky && sky === shown.sky);
  if (!late && isSteady && figure) {
    return [`The day is dry and ${skyWord(shown)}, with ${figure}`, leads && advice]
      .filter(Boolean)
      .join(', ');
  }
  return [`${subject} is ${words}`, figure && `with ${figure}`, leads && advice].filter(Boolean).join(', ');
}

/** @param {Facts} facts */
function tomorrowSentence({ figures, outline }) {
  const shown = outline.parts.find(({ part }) => part === 'tomorrowAfternoon');
  const words = shown && describe(shown);
  const hasHigh = 'tomorrowHigh' in figures;
  if (!words) return hasHigh ? 'Tomorrow’s high is {tomorrowHigh}' : null;
  return `Tomorrow afternoon looks ${words}${hasHigh ? ', reaching {tomorrowHigh}' : ''}`;
}

/** @param {Facts} facts */
function noteSentence({ outline, figures }) {
  const named = outline.hazards.map(({ name }) => /** @type {string} */ (name));
  const isFreezing = outline.parts[0]?.warmth === 'freezing';
  const note = outline.notes.find(
    ({ name, part }) =>
      !named.includes(name) &&
      !(name === 'frost' && isFreezing) &&
      !(name === 'wind' && named.includes('thunder')) &&
      !(name === 'uv' && isTomorrow(part)),
  );
  if (!note) return null;
  const when = PARTS[note.part].phrase;
  /** @type {Record<Note, string>} */
  const sentences = {
    fog: `Fog ${when} could slow the roads`,
    wind: `It is windy ${when}, and gusts could reach {gust}`,
    frost: `Frost is likely ${when}, so allow time to scrape the car`,
    air: 'Air quality is poor for sensitive groups',
    uv: 'UV reaches {uv}, so wear sunscreen',
    warmer: 'Tomorrow is much warmer, reaching {tomorrowHigh}',
    cooler: `Tomorrow is much ${(figures.tomorrowHigh ?? 0) < 10 ? 'colder' : 'cooler'}, with a high of {tomorrowHigh}`,
    muggy: 'The air feels muggy, so take exercise gently',
  };
  return sentences[note.name];
}

/** @param {Facts} facts */
function laterSentence({ figures, outline }) {
  const evening = outline.parts.find(({ part }) => part === 'evening');
  if (!evening || !('tonightLow' in figures)) return null;
  const afternoon = outline.parts.find(({ part }) => part === 'afternoon');
  if (!evening.warmth || evening.warmth === afternoon?.warmth) return 'The overnight low is {tonightLow}';
  return `Expect a ${evening.warmth} evening and an overnight low of {tonightLow}`;
}

/** @param {Facts} facts */
function rangeSentence({ figures }) {
  const low =
    'tonightLow' in figures ? 'an overnight low of {tonightLow}' : 'low' in figures && 'a low of {low}';
  const known = ['high' in figures && 'a high of {high}', low].filter((each) => each !== false);
  if (known.length) return `Today brings ${list(known)}`;
  return 'temp' in figures ? 'It is {temp} now' : null;
}

/** Two sentences from the top of the fact sheet. With placeholders. @param {Facts} facts */
export function briefingTemplate(facts) {
  const { hazards, rain, notes, part } = facts.outline;
  const has = (/** @type {Hazard} */ hazard) => hazards.some(({ name }) => name === hazard);
  const [worst, ...others] = hazards
    .filter(({ name }) => name !== 'heavyRain' || !has('thunder'))
    .map((hazard) => hazardWords(facts, hazard));
  const late = isLate(part);
  const wetHazards = hazards.filter(({ name }) => WET_HAZARDS.includes(name));
  const wet = wetHazards.length ? null : rainSentence(facts);
  const isRainFirst =
    wetHazards.length > 0 &&
    wetHazards.every((hazard) => rain.part && PARTS[hazard.part].from > PARTS[rain.part].from);
  const note = noteSentence(facts);
  const rainCanWait = rain.part !== null && (isTomorrow(rain.part) || (rain.part === 'night' && !late));
  const noteLeads = ['fog', 'wind'].includes(notes[0]?.name) && !isTomorrow(notes[0].part);
  const presentLeads = !worst && (wet ? rainCanWait : !noteLeads);

  const ranked = [
    worst?.lead,
    others.length > 0 && `Also expect ${list(others.map(({ brief }) => brief))}`,
    isRainFirst && earlierRainSentence(facts),
    presentLeads && presentSentence(facts, !wet),
    wet,
    note,
    wet && afterRainSentence(facts),
  ].filter((sentence) => typeof sentence === 'string');
  const closing = late
    ? [tomorrowSentence(facts), presentSentence(facts, false), rangeSentence(facts)]
    : [
        presentLeads ? laterSentence(facts) : presentSentence(facts, false),
        rangeSentence(facts),
        tomorrowSentence(facts),
      ];

  const [first, ...rest] = [...ranked, ...closing].filter((sentence) => sentence !== null);
  if (!first) return 'There is not enough forecast data for a briefing.';
  const second =
    ranked[1] ??
    rest.find((next) => next !== first && !REPEATS.some((words) => words.test(first) && words.test(next)));
  return second ? `${first}. ${second}.` : `${first}.`;
}
