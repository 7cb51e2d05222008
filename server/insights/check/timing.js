/** @import { Claim, Facts, Measure } from '../../../src/services/weather/insights/types.js' */
/** @import { Span, Spans } from './spans.js' */
/** @import { Placed } from './statements.js' */
import { figuresIn } from '../../../src/services/weather/insights/fill.js';
import { highest, stepsIn } from '../../../src/services/weather/insights/timeline.js';
import { HOUR } from '../../../src/services/weather/time.js';
import { HOLDS } from './roles.js';
import { words } from './words.js';

export const SAME = words(
  '(?:much|about|more of|just|looks?|is|be|stays?) the same|similar|a repeat|no different|unchanged|little change|(?:just|about) as (?:warm|hot|cold|mild|cool)',
);

/** @param {Facts} facts @param {Measure} of @param {number} from @param {number} to */
const most = ({ steps }, of, from, to) => highest(stepsIn(steps, from, to).map((step) => step[of])) ?? 0;

/** A peak in the hour that the evening shares with the afternoon is not the evening's. @param {Span} span */
const startOf = ({ name, wide, core }) => (name === 'evening' ? core[0] : wide[0]);

/** "Tomorrow is much the same". @param {Placed} placed @param {Spans} spans @param {Facts} facts @returns {Claim[]} */
export function samenessClaims({ clause, own, carried }, spans, facts) {
  if (!SAME.test(clause.text) || !(own.at(-1) ?? carried)?.tomorrow) return [];
  const [from, to] = spans.tomorrow.core;
  /** @type {Claim} */
  const asWarm = [{ of: 'warming', take: 'max', atLeast: -3, atMost: 3, from, to }];
  if (/high|temp|warm|hot|cold|mild|cool/i.test(clause.text)) return [asWarm];
  const wet = most(facts, 'wet', facts.now, spans.instant(spans.tomorrow.wide[0]));
  return [asWarm, [{ of: 'wet', take: 'max', atLeast: wet, atMost: wet, from, to }]];
}

/** Rain with "no end in sight" must fill most of the time. @param {Placed} placed @param {Spans} spans @param {Facts} facts @returns {Claim[]} */
export function unbrokenClaims({ clause, own: [span] }, spans, { now, figures, outline }) {
  const isOfRain = outline.rain.strength && clause.mentions.every(({ term }) => term.family === 'fall');
  if (!clause.isUnbroken || !isOfRain || /relief|respite|avoid|dodg/.test(clause.text)) return [];
  const [from, to] = (span ?? spans.whole).core;
  const start = Math.max(spans.instant(from), figures.rainStart ?? now);
  return [[{ of: 'wet', take: 'mean', atLeast: 0.7, from: start, to }]];
}

/** The heaviest rain or the coldest hour must lie where it is said to. @param {string} text @param {Span} span @param {Facts} facts @returns {Claim[]} */
function extremeClaims(text, span, facts) {
  const [from, to, { tomorrow }] = [startOf(span), span.wide[1], span];
  const { now, until, figures } = facts;
  if (/\b(heaviest|wettest)\b|\bworst of the (rain|snow)|\b(rain|snow) peaks/.test(text))
    return [[{ of: 'rate', take: 'max', atLeast: 0.8 * most(facts, 'rate', now, until), from, to }]];
  if (/\blightest\b/.test(text) && /rain|snow|shower/.test(text))
    return [[{ of: 'rate', take: 'mean', atMost: 0.6 * most(facts, 'rate', now, until), from, to }]];
  if (!tomorrow && /\b(warmest|hottest)\b/.test(text))
    return [[{ of: 'temp', take: 'max', atLeast: (figures.high ?? 0) - 1.5, from, to }]];
  if (!tomorrow && /\b(coldest|coolest|chilliest)\b/.test(text)) {
    const atMost = Math.max(figures.low ?? -99, figures.tonightLow ?? -99) + 3;
    return [[{ of: 'temp', take: 'min', atMost, from, to }]];
  }
  return [];
}

/** A figure said to fall in a part of the day must do so. @param {Placed} placed @param {Spans} spans @param {Facts} facts @returns {Claim[]} */
export function timingClaims({ clause, own, carried }, spans, facts) {
  const { kind, figures } = facts;
  const names = figuresIn(clause.text);
  const time = clause.times.find(({ figure }) => figure)?.figure;
  if (time) {
    const stretch = clause.times.findLast(
      ({ hours, relation, text }) =>
        hours &&
        relation !== 'until' &&
        relation !== 'throughout' &&
        !/^(into|through|to) |sun|dusk|dawn|dark/.test(text),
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
  if (
    !span &&
    carried &&
    clause.joiner === 'with' &&
    names.includes('gust') &&
    carried.name !== 'figure' &&
    (carried.tomorrow || carried.name === 'morning')
  ) {
    const [from, to] = carried.wide;
    return [[{ of: 'gust', take: 'max', atLeast: (figures.gust ?? 0) * 0.75, from, to }]];
  }
  if (own.length !== 1 || span.name === 'now' || span.name === 'later') return [];
  const [from, to] = span.wide;
  const claims = extremeClaims(clause.text, span, facts);
  const namesPeak = /\b(peak\w*|highest|greatest)\b/.test(clause.text) && !names.length;
  if (namesPeak && (kind === 'storm' || /storm/.test(clause.text))) {
    const range = { atLeast: spans.instant(from) - HOUR, atMost: spans.instant(to) };
    claims.push([{ of: 'time', take: 'max', ...range, from: 'peakTime', to: 'peakTime' }]);
  }
  if (names.includes('gust') || /\b(strongest|windiest|gustiest)\b/.test(clause.text))
    claims.push([{ of: 'gust', take: 'max', atLeast: (figures.gust ?? 0) * 0.75, from, to }]);
  if (names.includes('temp') && HOLDS.test(clause.text)) {
    const range = { atLeast: (figures.temp ?? 0) - 3, atMost: (figures.temp ?? 0) + 3 };
    claims.push([{ of: 'temp', take: 'mean', ...range, from, to }]);
  }
  if (names.includes('uv'))
    claims.push([{ of: 'uv', take: 'max', atLeast: (figures.uv ?? 0) * 0.6, from, to }]);
  const isSaidOfPart =
    span.name !== 'day' && !span.tomorrow && !clause.mentions.some(({ term }) => !term.family);
  if (names.includes('low') && isSaidOfPart && /afternoon|midday/.test(span.name))
    claims.push([{ of: 'temp', take: 'min', atMost: (figures.low ?? 0) + 2, from, to }]);
  if (names.includes('high') && isSaidOfPart)
    claims.push([
      {
        of: 'temp',
        take: 'max',
        atLeast: (figures.high ?? 0) - (/\bhighs?\b(?!\})/.test(clause.text) ? 4 : 1.2),
        from: startOf(span),
        to,
      },
    ]);
  return claims;
}
