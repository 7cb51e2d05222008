/** @import { Claim, Facts, Figure } from '../../../src/services/weather/insights/types.js' */
/** @import { Spans } from './spans.js' */
/** @import { Placed, Statement } from './statements.js' */
/** @import { TimePhrase } from './timePhrases.js' */
import { FIGURE_TYPES, figuresIn } from '../../../src/services/weather/insights/fill.js';
import { HOUR } from '../../../src/services/weather/time.js';
import { words } from './words.js';

/** What the words next to a placeholder say that it is. */
const LABELS = Object.entries({
  high: words(
    'highs?|max(?:imum)?|top(?:s|ping)?|peak(?:s|ing)?|(?:warm|hott)est|climb(?:s|ing)?|ris(?:es?|ing)|soar(?:s|ing)?|warm(?:s|ing)|up to',
  ),
  low: words(
    'lows?|min(?:imum)?|bottom(?:s|ing)?|(?:cold|cool)est|(?:drop|dip|slip)(?:s|ping)?|(?:fall|sink|plummet)(?:s|ing)?|(?:plung|tumbl|slid)(?:es?|ing)|cool(?:s|ing)|down to',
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
  level: /risk|threat|level/,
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
    (/^ (is|will be|as) /.test(after) ? lastOf(LABELS, after) : null) ??
    (isOrigin ? null : lastOf(LABELS, before));
  if (label && label !== role) return true;
  if (/\b(until|till|before|after|by|below|above|under|over|than) $/.test(before)) return true;
  const span = own.at(-1);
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

/** A figure said to fall in a part of the day must do so. @param {Placed} placed @param {Spans} spans @param {Facts} facts @returns {Claim[]} */
export function timingClaims({ clause, own, carried }, spans, { kind, figures }) {
  const names = figuresIn(clause.text);
  const time = clause.times.find(({ figure }) => figure)?.figure;
  if (time) {
    const stretch = clause.times.findLast(
      ({ hours, relation, text }) =>
        hours && relation !== 'until' && !/^(into|through)|sun|dusk|dawn|dark/.test(text),
    );
    if (!stretch) return [];
    const { wide } = spans.ofStretch(stretch, carried?.tomorrow ?? false);
    // "Dry this morning until {rainStart}" may run on into the afternoon.
    const runsOn = clause.times.some(({ figure, relation }) => figure === time && relation === 'until');
    const range = {
      atLeast: spans.instant(wide[0]) - HOUR / 2,
      ...(!runsOn && { atMost: spans.instant(wide[1]) }),
    };
    return [[{ of: 'time', take: 'max', ...range, from: time, to: time }]];
  }
  const [span] = own;
  if (own.length !== 1 || span.name === 'now' || span.name === 'later') return [];
  const [from, to] = span.wide;
  /** @type {Claim[]} */
  const claims = [];
  const namesPeak = /\b(peak\w*|highest|greatest)\b/.test(clause.text) && !names.length;
  if (namesPeak && (kind === 'storm' || /storm/.test(clause.text))) {
    const range = { atLeast: spans.instant(from) - HOUR, atMost: spans.instant(to) };
    claims.push([{ of: 'time', take: 'max', ...range, from: 'peakTime', to: 'peakTime' }]);
  }
  if (names.includes('gust') || /\b(strongest|windiest|gustiest)\b/.test(clause.text))
    claims.push([{ of: 'gust', take: 'max', atLeast: (figures.gust ?? 0) * 0.75, from, to }]);
  if (names.includes('uv'))
    claims.push([{ of: 'uv', take: 'max', atLeast: (figures.uv ?? 0) * 0.6, from, to }]);
  const isSaidOfPart =
    span.name !== 'day' && !span.tomorrow && !clause.mentions.some(({ term }) => !term.family);
  if (
    (names.includes('high') && isSaidOfPart) ||
    (!span.tomorrow && /\b(warmest|hottest)\b/.test(clause.text))
  )
    claims.push([{ of: 'temp', take: 'max', atLeast: (figures.high ?? 0) - 4, from, to }]);
  return claims;
}
