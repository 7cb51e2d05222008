// The one judgement of a span. Verdicts, rows, marks, the rain line, statements and alerts all read it.
/** @import { Reading } from '../../contract/fields.js' */
/** @import { Spell } from './spells.js' */
/** @import { Interval, Outlook, Step } from './types.js' */
import { familyOf } from '../falls.js';
import { LIMITS } from '../limits.js';
import { DAY, HOUR } from '../time.js';
import { warningsDuring } from '../warnings.js';
import { frostsOver, icyRoadsOver, orLocally } from './frost.js';
import { highest, runsOf, totalOf } from './runs.js';
import { stepsIn } from './span.js';
import { describeFall, fallIn, joined } from './spells.js';
import { stormScore } from './stormScore.js';

/**
 * How a kind shows in the steps.
 * @typedef {object} Rule
 * @property {(step: Step, outlook: Outlook) => unknown} holds
 * @property {(step: Step) => boolean} isKnown
 * @property {(step: Step, outlook: Outlook) => unknown} [isSure] Without it, always.
 * @property {boolean} [isFall]
 * @property {(step: Step, outlook: Outlook) => Reading} [measure] The further from 0, the worse.
 */

/** @typedef {(outlook: Outlook, span: Interval, found: Findings) => Spell[]} Finder */

/** @param {Step} step */
const hasAmount = ({ water, fall, source }) => water !== null || fall !== null || source === 'current';

/** @param {Step} step */
const hasCode = ({ condition }) => condition !== null;

/**
 * @param {import('../falls.js').Family} [family] Without one, all that falls.
 * @returns {Rule}
 */
const falling = (family) => ({
  holds: (step) => (family ? familyOf(fallIn(step)) === family : fallIn(step)),
  isKnown: hasAmount,
  isFall: true,
  isSure: ({ fall }) => fall,
  measure: ({ rate, snow, start, end }) => (family === 'snow' ? (snow * HOUR) / (end - start) : rate),
});

/**
 * @param {number} limit A negative one looks for low values.
 * @param {(step: Step, outlook: Outlook) => Reading} measure
 * @param {Rule['isKnown']} isKnown
 * @returns {Rule}
 */
const reaching = (limit, measure, isKnown) => ({
  holds: (step, outlook) => (measure(step, outlook) ?? 0) / limit >= 1,
  measure,
  isKnown,
});

/** @param {number} limit */
const gusting = (limit) =>
  reaching(
    limit,
    ({ hour }) => hour.gust,
    ({ hour }) => hour.gust !== null,
  );

/**
 * Heat or cold. What only the local model reaches, before the blend, is possible.
 * @param {number} limit
 * @param {(temp: number, feels: number) => number} pick
 * @returns {Rule}
 */
function feeling(limit, pick) {
  /** @type {NonNullable<Rule['measure']>} */
  function felt({ hour }, { now, present }) {
    // The temperatures of an hour that has begun are past, so the present ones take their place.
    const { temp, feels } = hour.time <= now && now < hour.time + HOUR ? present : hour;
    return temp === null || feels === null ? (temp ?? feels) : pick(temp, feels);
  }

  /** @type {NonNullable<Rule['isSure']>} */
  const isSure = (step, outlook) => (felt(step, outlook) ?? 0) / limit >= 1;

  /** @type {NonNullable<Rule['measure']>} */
  function measure(step, outlook) {
    const value = felt(step, outlook);
    return value === null || value / limit >= 1 ? value : value - step.hour.shift;
  }
  return { ...reaching(limit, measure, ({ hour }) => hour.temp !== null), isSure };
}

/**
 * @param {Step} step
 * @param {Outlook} outlook
 */
const carriedScore = ({ start }, { lastInstability: last }) =>
  last && start >= last.time && start < last.time + LIMITS.goesOn.instability ? last.score : 0;

/** @type {Rule} */
const THUNDER = {
  holds: ({ hasThunder }) => hasThunder,
  isKnown: hasCode,
  isSure: (step) => step.fall || step.isThunderNear,
};

/** @type {Rule} */
const BAD_AIR = {
  holds: ({ hour }, { airScale }) => Number(hour.aqi) > LIMITS.aqi[airScale].poor,
  isKnown: ({ hour }) => hour.aqi !== null,
  isSure: ({ start }, { now, isAirOverstated }) => start <= now || !isAirOverstated,
  measure: ({ hour }) => hour.aqi,
};

/**
 * When the bulk of a heavy fall comes. The drizzle before and after it is no part of that.
 * @param {{ amount: number, within: number }} limit
 * @param {(step: Step) => Reading} amountOf
 * @returns {Rule}
 */
const heavy = ({ amount, within }, amountOf) => ({
  isKnown: hasAmount,
  isSure: ({ fall }) => fall,
  holds: (step, outlook) =>
    Number(amountOf(step)) / (step.end - step.start) >= amount / within / 2 &&
    stepsIn(outlook, step.start - within + 1, step.end).some(
      ({ start }) =>
        start + within > step.start &&
        totalOf(stepsIn(outlook, start, start + within), amountOf, start, start + within) >= amount,
    ),
});

/** @satisfies {Record<string, Rule | Finder>} */
const KINDS = {
  gaps: {
    holds: (step) => !hasAmount(step) || step.hour.gust === null || step.hour.temp === null,
    isKnown: () => true,
  },
  wet: falling(),
  rain: falling('rain'),
  snow: falling('snow'),
  ice: falling('ice'),
  freezingRain: {
    ...falling('ice'),
    holds: (/** @type {Step} */ step) =>
      fallIn(step) === (step.hour.isIceDoubted ? 'coldRain' : 'freezingRain'),
    isSure: (/** @type {Step} */ { fall }) => fall === 'freezingRain',
  },
  thunder: THUNDER,
  hail: { ...THUNDER, holds: ({ condition }) => condition === 'hail' },
  unstable: {
    ...reaching(
      LIMITS.storm.high,
      (step, outlook) => Math.max(stormScore(step.hour), carriedScore(step, outlook)),
      ({ hour }) => hour.cape !== null || hour.lifted !== null,
    ),
    isSure: () => false,
  },
  // Fog does not lift because rain falls through it.
  fog: {
    holds: ({ sky, start }, { now, present }) => (start <= now ? present.sky : sky) === 'fog',
    isKnown: hasCode,
  },
  wind: gusting(LIMITS.gust.strong),
  gale: gusting(LIMITS.gust.damaging),
  heat: feeling(LIMITS.heat.hot, Math.max),
  cold: feeling(LIMITS.cold.bitter, Math.min),
  dangerousHeat: feeling(LIMITS.heat.dangerous, (_temp, feels) => feels),
  dangerousCold: feeling(LIMITS.cold.dangerous, (_temp, feels) => feels),
  heavyRain: heavy(LIMITS.heavy.rain, (step) => (familyOf(fallIn(step)) === 'snow' ? 0 : step.water)),
  heavySnow: heavy(LIMITS.heavy.snow, ({ snow }) => snow),
  frost: orLocally(frostsOver),
  icyRoads: orLocally(icyRoadsOver),

  /** @type {Finder} */
  downpour: (_outlook, _span, found) =>
    joined(found('rain').spells).filter(
      ({ water, strength }) => water >= (strength === 'heavy' ? LIMITS.rain.downpour : LIMITS.rain.flood),
    ),

  /** @type {Finder} */
  air(outlook, span) {
    const { lastAir, air, airScale: scale, now } = outlook;
    const spells = spellsBy(BAD_AIR, outlook, stepsIn(outlook, span.start, span.end), span);
    if (lastAir && lastAir.aqi > LIMITS.aqi[scale].poor) {
      const [start, end] = [Math.max(now, lastAir.time), lastAir.time + LIMITS.goesOn.air];
      const isPossible = !air || start > now || span.start >= now + DAY / 2;
      const value = lastAir.aqi;
      spells.push({
        start,
        end,
        isPossible,
        isOpen: true,
        isAssumed: true,
        value,
        peakAt: start,
        water: 0,
        snow: 0,
      });
    }
    return spells.map((spell) => Object.assign(spell, { scale })).sort((a, b) => a.start - b.start);
  },

  /** @type {Finder} */
  warning: ({ warnings }, span) =>
    warningsDuring(warnings, span.start, span.end).map((warning) => {
      const { start, end } = warning;
      return { start, end, warning, isPossible: false, value: 0, peakAt: start, water: 0, snow: 0 };
    }),
};

/** @typedef {keyof typeof KINDS} Kind */

/**
 * @typedef {object} Finding
 * @property {Spell[]} spells Each unbroken, by their start. Official warnings are by their gravity.
 * @property {'sure' | 'possible' | 'unknown' | 'none'} certainty
 * @property {Spell | undefined} worst Of those that are sure, if any is.
 */

/** @typedef {(kind: Kind) => Finding} Findings */

/**
 * @param {Rule} rule
 * @param {Outlook} outlook
 * @param {Step[]} steps
 * @param {Interval} span
 * @returns {Spell[]}
 */
function spellsBy({ holds, isKnown, isFall, isSure = () => true, measure = () => 0 }, outlook, steps, span) {
  return runsOf(steps, (step) => holds(step, outlook) && (isSure(step, outlook) ? 'sure' : 'possible')).map(
    (run) => {
      const [first, last] = [run[0], run[run.length - 1]];
      const peak = highest(run, (step) => Math.abs(measure(step, outlook) ?? 0)) ?? first;
      const [after] = stepsIn(outlook, last.end, last.end + 1);
      const isCutShort = after && (last.end >= span.end ? holds(after, outlook) : !isKnown(after));
      /** @type {Spell} */
      const spell = {
        start: first.start,
        end: last.end,
        isPossible: !isSure(first, outlook),
        water: 0,
        snow: 0,
        value: measure(peak, outlook) ?? 0,
        peakAt: peak.start,
        isOpen: Boolean(
          !after ||
          isCutShort ||
          (isFall && (last.source === 'current' || last.isLingering || after.isLingering)),
        ),
        isAssumed: !isKnown(last),
      };
      return isFall ? Object.assign(spell, describeFall(run, span)) : spell;
    },
  );
}

/**
 * What a span holds. Each kind is worked out when it is first asked for.
 * @param {Outlook} outlook
 * @param {Interval} span
 * @returns {Findings}
 */
export function findingsOf(outlook, span) {
  const steps = stepsIn(outlook, span.start, span.end);
  const isCovered = steps.length > 0 && steps[steps.length - 1].end >= span.end;
  /** @type {Partial<Record<Kind, Finding>>} */
  const known = {};

  /**
   * @param {Rule | Finder} rule
   * @returns {Finding}
   */
  function find(rule) {
    const isRule = typeof rule !== 'function';
    const spells = (isRule ? spellsBy(rule, outlook, steps, span) : rule(outlook, span, found))
      .filter(({ start, end }) => start < span.end && end > span.start)
      .map((spell) => {
        const [start, end] = [Math.max(spell.start, span.start), Math.min(spell.end, span.end)];
        return { ...spell, start, end, peakAt: Math.max(spell.peakAt, start) };
      });
    const sure = spells.filter(({ isPossible }) => !isPossible);
    const worst = highest(sure.length ? sure : spells, ({ value }) => Math.abs(value));
    if (worst) return { spells, worst, certainty: sure.length ? 'sure' : 'possible' };
    return {
      spells,
      worst,
      certainty: !isRule || (isCovered && steps.every(rule.isKnown)) ? 'none' : 'unknown',
    };
  }

  /** @type {Findings} */
  const found = (kind) => (known[kind] ??= find(KINDS[kind]));
  return found;
}

/** Long enough to hold the end of whatever begins within a day. */
const AHEAD = 3 * DAY;

/** @type {WeakMap<Outlook, Findings>} */
const ahead = new WeakMap();

/**
 * The findings from now on, which the cards of one screen share.
 * @param {Outlook} outlook
 */
export function findingsAhead(outlook) {
  const found = ahead.get(outlook) ?? findingsOf(outlook, { start: outlook.now, end: outlook.now + AHEAD });
  ahead.set(outlook, found);
  return found;
}

/** What is a danger to anyone who is outside, the gravest first. */
export const HAZARDS = /** @type {const} */ ([
  ...['warning', 'thunder', 'unstable', 'ice', 'icyRoads'],
  ...['gale', 'downpour', 'heat', 'cold', 'air'],
]);

/** @typedef {(typeof HAZARDS)[number]} HazardKind */

/**
 * Unstable air is not named beside the thunder that it brings.
 * @param {Findings} found
 */
export const hazardsIn = (found) =>
  HAZARDS.filter((kind) => found(kind).worst && (kind !== 'unstable' || !found('thunder').worst));

/**
 * Whether there is an amount, a gust and a temperature throughout.
 * @param {Findings} found
 */
export const isKnown = (found) => found('gaps').certainty === 'none';

/**
 * Nothing falls or may fall, and that is known.
 * @param {Findings} found
 */
export const isDry = (found) => found('wet').certainty === 'none' && !found('thunder').worst;

/**
 * Whether someone may be sent outside.
 * @param {Findings} found
 */
export const isInviting = (found) =>
  isKnown(found) && isDry(found) && !found('wind').worst && hazardsIn(found).length === 0;
