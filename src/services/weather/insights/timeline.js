/** @import { RainOutlook } from '../rain.js' */
/** @import { Reading } from '../../contract/fields.js' */
/** @import { Snapshot } from '../../contract/forecast.js' */
/** @import { Condition, Conditions, Hour } from '../types.js' */
/** @import { Step } from './types.js' */
import { groupOf, isWet } from '../conditions.js';
import { fallOf, slotAt } from '../rain.js';
import { intensityOf } from '../rainLine.js';
import { airAt, conditionsAt, hoursFrom, isWetHour, WET_MM } from '../snapshot.js';
import { HIGH_SCORE, isUnstable, stormScore } from '../storm.js';
import { floorTo, HOUR, SLOT } from '../time.js';
import { HAZARD_NAMES, HAZARDS } from './hazards.js';

const POSSIBLE_CHANCE = 30;
const LIKELY_CHANCE = 50;
const HEAVY_RATE = 8;

/** Anything else that falls or hangs in the air counts as overcast. @type {Partial<Record<Condition, number>>} */
const CLOUD = { clear: 0, mostlyClear: 1, partlyCloudy: 2, showers: 2.5, snowShowers: 2.5 };

/** @typedef {Pick<Step, 'warming' | 'level' | 'aqi' | 'dewPoint' | 'humidity'>} Constants */

/** @param {boolean} value @param {boolean} [isKnown] Whether its being false can be trusted. */
const flag = (value, isKnown = true) => (value ? 1 : isKnown ? 0 : null);

/** @param {Reading[]} values @returns {Reading} */
export function highest(values) {
  const known = values.filter((value) => value !== null);
  return known.length ? Math.max(...known) : null;
}

/** The steps that overlap a span. @param {Step[]} steps @param {number} from @param {number} to */
export const stepsIn = (steps, from, to) => steps.filter((step) => step.time < to && step.end > from);

/** @param {Snapshot} snapshot @param {number} time @returns {Reading} */
const slotOver = (snapshot, time) => slotAt(snapshot, floorTo(time, SLOT) + SLOT);

/**
 * Millimetres an hour, or null if unknown. The slots decide, unless the hour's rain is too thin to wet any.
 * @param {Snapshot} snapshot @param {Hour | undefined} hour @param {number} time
 */
function rateAt(snapshot, hour, time) {
  const slot = slotOver(snapshot, time);
  if (slot !== null && slot >= WET_MM) return slot * (HOUR / SLOT);
  if (!hour || !isWetHour(hour)) return slot === null && (hour?.precip ?? null) === null ? null : 0;
  const placed = [0, 1, 2, 3].some((index) => (slotOver(snapshot, hour.time + index * SLOT) ?? 0) >= WET_MM);
  return slot !== null && placed ? 0 : (hour.precip ?? WET_MM);
}

/**
 * @param {{ time: number, rate: Reading, spellFall: Step['fall'] | null, opensSpell: boolean }} rain
 * @param {Hour | undefined} hour
 * @param {Conditions | null} present For the first step only.
 * @param {Constants} constants
 * @returns {Step}
 */
function toStep({ time, rate, spellFall, opensSpell }, hour, present, constants) {
  const { condition = null, temp = null, feels = null, isDay = false } = present ?? hour ?? {};
  const { chance = null, gust = null, wind = null, wind80 = null, uv = null } = hour ?? {};
  const forecast = hour?.condition ?? null;
  const has = (/** @type {string} */ group) => groupOf(condition) === group || groupOf(forecast) === group;
  const named = isWet(condition) ? condition : isWet(forecast) ? forecast : null;
  const fall = spellFall && (!named || opensSpell) ? spellFall : fallOf(named, temp);
  const wet = Boolean(rate);
  const falls = wet || named !== null;
  const isPossible = (chance ?? 0) >= POSSIBLE_CHANCE;
  const knowsRain = rate !== null;
  const knowsSky = condition !== null || rate === 0;
  const score = hour && (hour.cape !== null || hour.lifted !== null) ? stormScore(hour) : null;
  const unstable = hour !== undefined && isUnstable(hour);

  /** @type {Step} */
  const step = {
    time,
    end: time + SLOT,
    fall,
    drizzly: /drizzle/i.test(named ?? '') && intensityOf(rate ?? 0) === 'light',
    rate: Math.max(rate ?? 0, wet && (named === 'heavyRain' || named === 'heavySnow') ? HEAVY_RATE : 0),
    chance,
    wet: flag(wet, knowsRain),
    notDry: flag(falls || (chance ?? 0) >= LIKELY_CHANCE, knowsRain),
    mayFall: flag(falls || isPossible, knowsRain),
    surelyWet: flag(wet && (present !== null || chance === null || chance >= LIKELY_CHANCE), knowsRain),
    rain: flag(falls ? fall !== 'snow' : isPossible && fall === 'rain', knowsRain),
    snow: flag(has('snow') || (wet && (fall === 'snow' || fall === 'wintry')), knowsSky),
    ice: flag(has('ice') || (wet && fall !== 'rain' && fall !== 'snow'), knowsSky),
    thunder: flag(has('thunder'), knowsSky),
    hail: flag(condition === 'hail' || forecast === 'hail', knowsSky),
    score,
    unstable: flag(unstable, score !== null),
    stormSign: flag(has('thunder') || (unstable && (score ?? 0) >= HIGH_SCORE), knowsSky || score !== null),
    fog: flag(has('fog'), condition !== null),
    cloud: condition && (CLOUD[condition] ?? 3),
    daylight: flag(isDay),
    temp,
    feels: feels ?? temp,
    gust,
    // Gusts run about half as strong again as the mean wind, which stands in where they are missing.
    wind: highest([gust, wind && wind * 1.5]),
    shear: wind === null || wind80 === null ? null : Math.abs(wind80 - wind),
    uv: highest([uv, present?.uv ?? null]),
    hazard: 0,
    warming: constants.warming,
    level: constants.level,
    aqi: constants.aqi,
    dewPoint: constants.dewPoint,
    humidity: constants.humidity,
  };
  step.hazard = flag(HAZARD_NAMES.some((name) => HAZARDS[name](step)));
  return step;
}

/**
 * The forecast in steps of even weather, cut so that it agrees with the rain line to the minute.
 * @param {Snapshot} snapshot
 * @param {{ now: number, midnight: number, until: number }} span
 * @param {RainOutlook} outlook
 * @param {Pick<Step, 'warming' | 'level'>} known
 * @returns {Step[]}
 */
export function timeline(snapshot, { now, midnight, until }, { state, spell }, known) {
  const hours = hoursFrom(snapshot, now, Math.ceil((until - now) / HOUR) + 1);
  const present = conditionsAt(snapshot, now);
  const { dewPoint, humidity } = present;
  const constants = { ...known, dewPoint, humidity, aqi: airAt(snapshot, now)?.aqi ?? null };
  const times = [now];
  for (let time = floorTo(now, SLOT) + SLOT; time < until; time += SLOT) times.push(time);
  if (spell && spell.start > now && !times.includes(spell.start)) times.push(spell.start);
  times.sort((a, b) => a - b);

  /** @type {Step[]} */
  const steps = [];
  let last = '';
  times.forEach((time, index) => {
    const position = Math.floor((time - (hours[0]?.time ?? now)) / HOUR);
    const opensSpell = time === spell?.start;
    const spellFall =
      spell && (opensSpell || (time > spell.start && time < spell.wetUntil)) ? spell.fall : null;
    let rate = rateAt(snapshot, hours[position], time);
    if (spellFall) rate = rate || WET_MM;
    else if (rate && spell && time < spell.start && state !== 'drizzle') rate = 0;

    // Most hours are the same throughout, and one step does for all four quarters.
    const key = `${position} ${rate} ${spellFall} ${opensSpell} ${time === now} ${time < midnight}`;
    const rain = { time, rate, spellFall, opensSpell };
    if (key !== last) steps.push(toStep(rain, hours[position], time === now ? present : null, constants));
    steps[steps.length - 1].end = times[index + 1] ?? until;
    last = key;
  });

  // On a day with a forecast amount, the amounts say when it is wet: a raised chance around them does not.
  const wetTimes = [...steps.filter((step) => step.wet), ...hours.filter(isWetHour)].map(({ time }) => time);
  const wetDays = new Set(wetTimes.filter((time) => time < until).map((time) => time < midnight));
  for (const step of steps) {
    if (wetDays.has(step.time < midnight) && !step.thunder && !step.ice && !step.snow) step.notDry = step.wet;
  }
  return steps;
}

/** The mean over time. Unknown values count as zero. @param {Step[]} steps @param {(step: Step) => Reading} value */
export function meanOf(steps, value) {
  const total = (/** @type {(step: Step) => Reading} */ of) =>
    steps.reduce((sum, step) => sum + (of(step) ?? 0) * (step.end - step.time), 0);
  return total(value) / total(() => 1);
}
