/** @import { Concern, Verdict } from '../../contract/plans.js' */
/** @import { Limit } from '../limits.js' */
/** @import { Findings, Kind } from '../outlook/findings.js' */
/** @import { Interval, Outlook } from '../outlook/types.js' */
/** @import { LimitKind, Terms } from './ownLimits.js' */
import { LIMITS } from '../limits.js';
import { nightAfter } from '../outlook/days.js';
import { findingsOf, isDry, isKnown } from '../outlook/findings.js';
import { spanOf } from '../outlook/span.js';
import { DAY, localDate } from '../time.js';
import { LIMIT_KINDS, limitsOf } from './ownLimits.js';
import { windDuring } from './wind.js';

/** A verdict on a window that is further off is an early outlook, and is not checked again. */
export const CHECKED_WITHIN = 7 * DAY;

/**
 * @param {Pick<Interval, 'start'>} window
 * @param {number} now
 */
export const isEarlyOutlook = ({ start }, now) => start - now > CHECKED_WITHIN;

/**
 * @param {number | null | undefined} value
 * @param {Limit} limit
 * @param {LimitKind} [kind]
 * @returns {Concern['level'] | null}
 */
function levelOf(value, [mixed, poor], kind) {
  const sign = kind && LIMIT_KINDS[kind].falls ? -1 : 1;
  if (typeof value !== 'number' || sign * value < sign * mixed) return null;
  return sign * value >= sign * poor ? 'poor' : 'mixed';
}

/**
 * A kind that was found, from its first spell to its last.
 * @param {Findings} found
 * @param {Kind} kind
 * @param {(worst: import('../outlook/spells.js').Spell) => Concern['level'] | null} judge
 * @returns {Concern[]}
 */
function concernAbout(found, kind, judge) {
  const { spells, worst } = found(kind);
  const level = worst && judge(worst);
  if (!worst || !level) return [];
  const { isPossible, isAssumed, fall, scale } = worst;
  const told = spells.filter((spell) => spell.isPossible === isPossible);
  const total = told.reduce((sum, spell) => sum + (kind === 'snow' ? spell.snow : spell.water), 0);
  const chance = Math.max(...told.map((spell) => spell.chance ?? 0));
  return [
    {
      type: kind,
      level,
      isPossible,
      isAssumed,
      start: told[0].start,
      end: told[told.length - 1].end,
      value: fall ? (isPossible ? chance : total) : worst.value,
      ...(scale && { scale }),
      ...(fall && { fall, isShowery: told.every(({ isShowery }) => isShowery) }),
    },
  ];
}

/**
 * How a plan fares in what is left of a window: its findings against its limits.
 * @param {Outlook} outlook
 * @param {Terms} plan
 * @param {Interval & { isBack?: boolean }} window
 * @returns {Verdict}
 */
export function verdictOf(outlook, plan, { start, end, isBack }) {
  const limits = limitsOf(plan);
  const span = spanOf(outlook, Math.max(start, outlook.now), end);
  const found = findingsOf(outlook, span);
  const sureValue = (/** @type {Kind} */ kind) =>
    found(kind).certainty === 'sure' ? found(kind).worst?.value : null;
  const coldest = sureValue('cold') ?? span.feelsLow ?? span.low;
  const warmest = sureValue('heat') ?? span.feelsHigh ?? span.high;
  const { wind, lightest, wrongSide, isWindKnown } = windDuring(outlook, span, plan, isBack);
  const warnings = found('warning').spells.flatMap(({ warning }) => warning ?? []);
  const warning = warnings.find(({ level }) => level === 'warning') ?? warnings.at(0);

  /** @param {'rain' | 'snow'} kind */
  const falling = (kind, limit = limits[kind]) =>
    concernAbout(
      found,
      kind,
      ({ value, isPossible }) =>
        limit && (isPossible ? levelOf(value, limit) && 'mixed' : levelOf(value, limit)),
    );

  /** @type {(type: 'gust' | 'heat' | 'cold', value: number | null) => Concern[]} */
  function reading(type, value) {
    const level = levelOf(value, limits[type], type);
    if (level) return [{ type, level, value: Number(value) }];
    return type === 'gust'
      ? []
      : concernAbout(found, type, (worst) => levelOf(worst.value, limits[type], type) && 'mixed');
  }

  const untilMorning = () =>
    findingsOf(outlook, {
      start: span.start,
      end: Math.max(end, nightAfter(outlook, localDate(span.start, outlook.zone)).end),
    });

  const rain = falling('rain');
  const calm = limits.calm && levelOf(lightest, limits.calm, 'calm');

  /** @type {Concern[]} */
  const all = [
    ...(warning
      ? [
          /** @type {Concern} */ ({
            type: 'warning',
            level: warning.level === 'warning' ? 'poor' : 'mixed',
            name: warning.name,
          }),
        ]
      : []),
    ...concernAbout(found, 'thunder', () => 'poor'),
    ...concernAbout(found, 'unstable', ({ value }) =>
      found('thunder').worst ? null : levelOf(value, [LIMITS.storm.high, LIMITS.storm.severe]),
    ),
    ...concernAbout(found, 'ice', () => 'poor'),
    ...concernAbout(found, 'icyRoads', () => 'poor'),
    ...concernAbout(found, 'air', ({ value }) =>
      value > LIMITS.aqi[outlook.airScale].bad ? 'poor' : 'mixed',
    ),
    // A user's own limit lets some rain pass, but never a flood.
    ...(rain.length > 0
      ? rain
      : concernAbout(found, 'rain', () => (found('downpour').worst ? 'mixed' : null))),
    ...falling('snow'),
    ...(limits.mindsFog ? concernAbout(found, 'fog', () => 'mixed') : []),
    ...(limits.mindsFrost
      ? concernAbout(untilMorning(), 'frost', ({ isPossible }) => (isPossible ? 'mixed' : 'poor'))
      : []),
    ...reading('gust', span.gust),
    ...(calm ? [{ type: 'calm', level: calm, value: Number(lightest) }] : []),
    ...(wrongSide ? [wrongSide] : []),
    ...reading('heat', warmest),
    ...reading('cold', coldest),
  ];
  const concerns = ['poor', 'mixed'].flatMap((level) => all.filter((each) => each.level === level));

  const isBeyond = () => !outlook.hours.some(({ time, temp }) => time >= end && temp !== null);
  // What is known can rule a plan out, but only a whole forecast can let it pass.
  const worst = concerns.at(0)?.level ?? 'good';
  const isTold = worst === 'poor' || (isKnown(found) && isWindKnown);
  return {
    level: isTold ? worst : isEarlyOutlook({ start }, outlook.now) && isBeyond() ? 'tooEarly' : 'unknown',
    start,
    end,
    concerns,
    isDry: isDry(found),
    chance: span.chance,
    rain: span.rain,
    snow: span.snow,
    gust: span.gust,
    ...(wind && { wind }),
    feels: coldest === null || warmest === null ? [] : [coldest, warmest],
  };
}
