/** @import { Figure } from '../../../src/services/weather/insights/types.js' */
/** @import { Placed, Statement } from './statements.js' */
/** @import { TimePhrase } from './timePhrases.js' */
import { FIGURE_TYPES, figuresIn } from '../../../src/services/weather/insights/fill.js';
import { words } from './words.js';

/** What the words next to a placeholder say that it is. */
const LABELS = Object.entries({
  high: words(
    'highs?|highest|ceiling|at (?:best|most)|mildest|max(?:imum)?|max(?:es|ing)|top(?:s|ping)?|peak(?:s|ing)?|(?:warm|hott)est|climb(?:s|ing)?|ris(?:es?|ing)|soar(?:s|ing)?|warm(?:s|ing)|up to',
  ),
  low: words(
    'lows?|lowest|chilliest|min(?:imum)?|bottom(?:s|ing)?|(?:cold|cool)est|(?:drop|dip|slip)(?:s|ping)?|(?:fall|sink|plummet)(?:s|ing)?|(?:plung|tumbl|slid)(?:es?|ing)|cool(?:s|ing)|down to',
  ),
  feels: words('feel(?:s|ing)? (?:more )?(?:like|closer to)|wind chill|heat index'),
});
const SUBJECTS = Object.entries({
  gust: words('winds?(?! chill)|gust(?:s|ing)?|gales?|breeze'),
  uv: words('uv|ultraviolet'),
  aqi: words('aqi|air quality|pollution'),
  rainChance: words('chances?|probability|odds|likelihood'),
  level: words('risk|threat|storm level'),
  other: words('humidity|dew point|visibility|cloud cover|rainfall|snowfall|totals?'),
  temperature: words('temperatures?|temps|mercury|highs|lows|(?:high|low) (?:of|near|around)'),
});

/** Words that a sentence must hold for these figures to mean anything. @type {Partial<Record<Figure, RegExp>>} */
const COMPANY = {
  gust: /wind|gust|gale|breez|blust/,
  uv: /\buv\b|ultraviolet/,
  aqi: /\baqi\b|\bair\b|pollut/,
  rainChance: /rain|shower|snow|precipitation|drizzle|wet/,
  level: /risk|threat|level|rating|potential|outlook/,
  feelsLike: /feel|chill|heat index/,
};

/** @type {Partial<Record<Figure, string>>} */
const ROLES = {
  high: 'high',
  tomorrowHigh: 'high',
  low: 'low',
  tonightLow: 'low',
  tomorrowLow: 'low',
  feelsLike: 'feels',
  temp: 'now',
};

export const HOLDS = /\b(hold|stay|hover|remain|sit)\w* |\b(morning|afternoon|evening) at /;

/** Around an unlabelled temperature, written as "@", these say which end of the day's range it is. */
const AT_COLDEST =
  /@ (overnight|tonight|after dark|first thing|to start|(at|by|around|before) (dawn|night|sunrise|daybreak))|\b(start(s|ing)?|begin(s|ning)?|wak(e|ing)|overnight|night(time)?|dawn)\b[^@]*@/;
const AT_WARMEST =
  /@ (by day|during the day|(in the|this|by|at|around) (afternoon|midday|lunch))|\b(daytime|afternoon)\b[^@]*@(?! (overnight|tonight))/;

/** The kind of word that comes last in a text. @param {[string, RegExp][]} kinds @param {string} text */
function lastOf(kinds, text) {
  const positions = kinds.map(
    ([, pattern]) => [...text.matchAll(new RegExp(pattern, 'g'))].at(-1)?.index ?? -1,
  );
  const last = Math.max(...positions);
  return last < 0 ? null : kinds[positions.indexOf(last)][0];
}

/** @param {Figure} name @param {string} before @param {string} after @param {Placed} placed */
function isTemperatureMisused(name, before, after, { own, carried, clause }) {
  const role = ROLES[name];
  const isOrigin = /\b(from|between) $/.test(before);
  const label =
    /^ (high|low)\b/.exec(after)?.[1] ??
    (/^ (is|will be|as|the|being|at (its|the|their|best|most)|for (a|the)|marks) ?/.test(after)
      ? lastOf(LABELS, after)
      : null) ??
    (isOrigin ? null : lastOf(LABELS, before));
  if (label && label !== role) return true;
  if (/\b(until|till|before|after|by|below|above|under|over|than) $/.test(before)) return true;
  const span = own.at(-1);
  const timeOfDay = `${before.split(' ').slice(-4).join(' ')}@${after.split(' ').slice(0, 4).join(' ')}`;
  if (
    role === 'high' &&
    !label &&
    (AT_COLDEST.test(timeOfDay) || (/\b(it's|it is|already|currently) $/.test(before) && !span))
  )
    return true;
  if (role === 'low' && !label && AT_WARMEST.test(timeOfDay)) return true;
  const isNightly =
    /night|morning|dawn|early|sunrise/.test(clause.text) ||
    (carried !== undefined && /night|evening/.test(carried.name));
  if (
    name === 'low' &&
    !label &&
    !isOrigin &&
    !isNightly &&
    /\b(reach\w*|hit\w*|gets? to|manag\w+)\b/.test(before)
  )
    return true;
  if (role === 'now' && (/^ (right )?now\b/.test(after) || (HOLDS.test(before) && !span?.tomorrow)))
    return false;
  if (role === 'now')
    return span !== undefined && span.name !== 'now' && span.name !== 'day'
      ? span.tomorrow || !isCurrent(clause.text, span.name)
      : (span ?? carried)?.tomorrow === true;
  if (span?.name === 'now' && role !== 'feels' && !label) return true;
  const isTomorrow = (span ?? carried)?.tomorrow ?? false;
  if (name === 'tomorrowHigh') return !isTomorrow;
  if (name === 'tomorrowLow') return !isTomorrow && (span ?? carried)?.name !== 'night';
  if (name === 'tonightLow') return span?.name === 'afternoon' || /today's low/.test(clause.text);
  if (name === 'high' && span?.name === 'night') return true;
  return isTomorrow && (span !== undefined || clause.joiner !== '');
}

/** "It is {temp} this morning" can only mean now. @param {string} text @param {string} name */
const isCurrent = (text, name) => name !== 'night' && /\b(is|it's)\b/.test(text);

/** @param {Figure} name @param {string} before @param {string} after @param {string} sentence */
function isTimeMisused(name, before, after, sentence) {
  if (
    /\b(of|reach(es|ing)?|hits?|high|low|within|in|takes?|(lasts?|lasting|rains?) for|lasts?) $/.test(
      before,
    ) &&
    !/(ahead of|(time|peak) (\w+ )?of) $/.test(before)
  )
    return true;
  const sun = /\b(sunrise|dawn|sunset|dusk|dark)\b[^{]{0,14}$/.exec(before)?.[1];
  if (sun) return name !== (/sunrise|dawn/.test(sun) ? 'sunrise' : 'sunset');
  const peaks = /\b(peak\w*|highest|greatest|strongest|worst|heaviest|hottest|warmest)\b/;
  if (peaks.test(before) || /^ peak/.test(after))
    return (
      name !== 'peakTime' ||
      (/\b(temperatures?|heat|uv|rain|hottest|warmest)\b/.test(before) && !/storm|risk/.test(sentence))
    );
  return false;
}

/** The first placeholder that stands for something that it is not. @param {Placed[]} placed @param {string} text */
export function misusedFigure(placed, text) {
  for (const each of placed) {
    const pieces = each.clause.text.split(/\{\w+\}/);
    for (const [index, name] of figuresIn(each.clause.text).entries()) {
      const after = pieces[index + 1];
      // In "climbing from {low} to {high}" the verb belongs to the second figure.
      const isTarget = index > 0 && pieces[index] === ' to ' && /\bfrom $/.test(pieces[index - 1]);
      const before = isTarget ? `${pieces[index - 1]}it to ` : pieces[index];
      const sentence = (text.split(/[.!]/).find((part) => part.includes(`{${name}}`)) ?? '').replace(
        /\{\w+\}/g,
        '',
      );
      const type = FIGURE_TYPES[name];
      if (type === 'time') {
        if (isTimeMisused(name, before, after, sentence)) return name;
        continue;
      }
      const subject = lastOf(SUBJECTS, /^ (?:storm )?\w+/.exec(after)?.[0] ?? '') ?? lastOf(SUBJECTS, before);
      const expected = type === 'temperature' ? 'temperature' : name;
      const isRiskOfRain = name === 'rainChance' && subject === 'level';
      if ((subject && subject !== expected && !isRiskOfRain) || COMPANY[name]?.test(sentence) === false)
        return name;
      if (name === 'gust' && /sustained|steady|average|constant|at least/.test(before)) return name;
      if (type === 'temperature' && isTemperatureMisused(name, before, after, each)) return name;
    }
  }
  return null;
}

/** A time placeholder that gives the wrong end of what it is said of. @param {Statement} statement @returns {Figure | undefined} */
export function misplacedTime({ mention: { term, negated }, clause }) {
  if (term.family === 'dry' && !negated) {
    const isWrongEnd = (/** @type {TimePhrase} */ { figure, relation }) =>
      figure === (relation === 'until' || clause.change === 'ends' ? 'rainEnd' : 'rainStart');
    return clause.times.find(isWrongEnd)?.figure;
  }
  if (negated || (term.family !== 'fall' && term.family !== 'storm')) return undefined;
  const endings = ['rainEnd', 'dryStart'];
  const onsets =
    term.family === 'storm'
      ? ['thunderTime', 'peakTime', 'rainStart']
      : ['rainStart', 'dryEnd', 'thunderTime', ...(clause.change ? [] : ['peakTime'])];
  const timed = clause.times.filter(({ figure }) => figure);
  return timed.find(({ figure = 'temp', relation }) => {
    if (figure.startsWith('sun'))
      return clause.change !== null && relation !== 'until' && relation !== 'after' && relation !== 'by';
    const closes = relation === 'until' || (clause.change === 'ends' && timed.length === 1);
    const isBuildUp =
      term.family === 'storm' &&
      figure === 'peakTime' &&
      clause.change !== 'ends' &&
      /\b(build|ris|climb|grow|increas)/.test(clause.text);
    const easesAfterPeak = figure === 'peakTime' && relation === 'after';
    return !isBuildUp && !easesAfterPeak && !(closes ? endings : onsets).includes(figure);
  })?.figure;
}
