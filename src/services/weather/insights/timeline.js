/** @import { RainOutlook } from '../rain.js' */
/** @import { Condition, Hour, Reading, Snapshot } from '../types.js' */
/** @import { Step } from './types.js' */
import { groupOf, isWet } from '../conditions.js';
import { fallOf } from '../rain.js';
import { airAt, conditionsAt, hoursFrom, isWetHour, WET_MM } from '../snapshot.js';
import { stormScore } from '../storm.js';
import { floorTo, HOUR, SLOT } from '../time.js';
import { HAZARD_NAMES, HAZARDS } from './hazards.js';

const POSSIBLE_CHANCE = 30;
const LIKELY_CHANCE = 50;
const HEAVY_RATE = 8;
const STORM_SIGN_POINTS = 10;
const HIGH_SCORE = 50;

/** Anything else that falls or hangs in the air counts as overcast. @type {Partial<Record<Condition, number>>} */
const CLOUD = { clear: 0, mostlyClear: 1, partlyCloudy: 2, showers: 2.5, snowShowers: 2.5 };

/** @param {boolean} value */
const flag = (value) => (value ? 1 : 0);

/** @param {Reading[]} values @returns {Reading} */
export function highest(values) {
  const known = values.filter((value) => value !== null);
  return known.length ? Math.max(...known) : null;
}

/** The steps that overlap a span. @param {Step[]} steps @param {number} from @param {number} to */
export const stepsIn = (steps, from, to) =>
  steps.filter((step, index) => step.time < to && (steps[index + 1]?.time ?? step.time + SLOT) > from);

/** @param {Snapshot} snapshot @param {number} time @returns {Reading} */
const slotOver = ({ slots }, time) => slots.precip[(floorTo(time, SLOT) + SLOT - slots.start) / SLOT] ?? null;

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

/** @param {Hour | undefined} hour */
function stormMeasures(hour) {
  const shear = hour && hour.wind !== null && hour.wind80 !== null ? Math.abs(hour.wind80 - hour.wind) : null;
  if (!hour || (hour.cape === null && hour.lifted === null)) return { shear, score: null, unstable: null };
  const unstable = flag(stormScore({ ...hour, wind80: null }) >= STORM_SIGN_POINTS);
  return { shear, score: stormScore(hour), unstable };
}

/**
 * The forecast in quarter hours, cut at the rain's onset so that it agrees with the rain line to the minute.
 * @param {Snapshot} snapshot
 * @param {number} now
 * @param {number} until
 * @param {RainOutlook} outlook
 * @param {Pick<Step, 'warming' | 'level'>} constants
 * @returns {Step[]}
 */
export function timeline(snapshot, now, until, { state, spell }, constants) {
  const hours = hoursFrom(snapshot, now, Math.ceil((until - now) / HOUR) + 1);
  const present = conditionsAt(snapshot, now);
  const aqi = airAt(snapshot, now)?.aqi ?? null;
  const times = [now];
  for (let time = floorTo(now, SLOT) + SLOT; time < until; time += SLOT) times.push(time);
  if (spell && spell.start > now && !times.includes(spell.start)) times.push(spell.start);
  times.sort((a, b) => a - b);

  return times.map((time) => {
    const hour = hours.find((each) => each.time <= time && time < each.time + HOUR);
    const inSpell = spell !== null && time >= spell.start && (time < spell.wetUntil || time === spell.start);
    let rate = rateAt(snapshot, hour, time);
    if (inSpell) rate = rate || WET_MM;
    else if (rate && spell && time < spell.start && state !== 'drizzle') rate = 0;

    const isNow = time === now;
    const condition = (isNow ? present.condition : hour?.condition) ?? null;
    const conditions = [condition, hour?.condition ?? null];
    const has = (/** @type {string} */ group) => conditions.some((each) => groupOf(each) === group);
    const known = (/** @type {boolean} */ value) =>
      value || condition !== null || rate === 0 ? flag(value) : null;
    const temp = (isNow ? present.temp : hour?.temp) ?? null;
    const named = conditions.find(isWet) ?? null;
    const fall = inSpell && (!named || time === spell.start) ? spell.fall : fallOf(named, temp);
    const wet = Boolean(rate);
    const chance = hour?.chance ?? null;
    const storm = stormMeasures(hour);
    const gust = hour?.gust ?? null;
    const wind = hour?.wind ?? null;
    if (wet && (named === 'heavyRain' || named === 'heavySnow')) rate = Math.max(rate ?? 0, HEAVY_RATE);
    const ifRateKnown = (/** @type {boolean} */ value) => (rate === null && !value ? null : flag(value));

    /** @type {Step} */
    const step = {
      ...constants,
      ...storm,
      time,
      fall,
      drizzly: /drizzle/i.test(named ?? ''),
      rate,
      chance,
      wet: ifRateKnown(wet),
      notDry: ifRateKnown(wet || named !== null || (chance ?? 0) >= LIKELY_CHANCE),
      mayFall: ifRateKnown(wet || named !== null || (chance ?? 0) >= POSSIBLE_CHANCE),
      surelyWet: ifRateKnown(wet && (isNow || chance === null || chance >= LIKELY_CHANCE)),
      rain: ifRateKnown((wet || named !== null) && fall !== 'snow'),
      snow: known(has('snow') || (wet && (fall === 'snow' || fall === 'wintry'))),
      ice: known(has('ice') || (wet && fall !== 'rain' && fall !== 'snow')),
      thunder: known(has('thunder')),
      hail: known(conditions.includes('hail')),
      stormSign: known(has('thunder') || (storm.unstable === 1 && (storm.score ?? 0) >= HIGH_SCORE)),
      fog: condition && flag(has('fog')),
      cloud: condition && (CLOUD[condition] ?? 3),
      daylight: flag(isNow ? present.isDay : (hour?.isDay ?? false)),
      temp,
      feels: (isNow ? present.feels : hour?.feels) ?? temp,
      gust,
      // Gusts run about half as strong again as the mean wind, which stands in where they are missing.
      wind: highest([gust, wind && wind * 1.5]),
      uv: (isNow ? highest([present.uv, hour?.uv ?? null]) : hour?.uv) ?? null,
      aqi,
      hazard: 0,
      dewPoint: present.dewPoint,
      humidity: present.humidity,
    };
    step.hazard = flag(HAZARD_NAMES.some((name) => HAZARDS[name](step)));
    return step;
  });
}

/**
 * On a day with a forecast amount, the amounts say when it is wet: a raised chance around them does not.
 * @param {Step[]} steps @param {number} midnight @returns {Step[]}
 */
export function trustAmounts(steps, midnight) {
  const days = [steps.filter((step) => step.time < midnight), steps.filter((step) => step.time >= midnight)];
  return days.flatMap((day) =>
    day.some((step) => step.wet) ? day.map((step) => ({ ...step, notDry: step.wet })) : day,
  );
}
