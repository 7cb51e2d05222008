/** @import { Reading } from '../contract/fields.js' */
/** @import { Snapshot } from '../contract/forecast.js' */
/** @import { Condition, Hour } from './types.js' */
import { groupOf, isWet } from './conditions.js';
import { conditionsAt, hoursFrom, isWetHour, WET_MM } from './snapshot.js';
import { DAY, floorTo, HOUR, SLOT } from './time.js';

export const RAIN_WINDOW = 2 * HOUR;

/**
 * What falls. `coldRain` is a rain code below 0 °C; `wintry` is an amount below 0 °C with no code to name it.
 * @typedef {'rain' | 'snow' | 'freezingRain' | 'coldRain' | 'wintry'} Fall
 */

/** A slot's rate in mm/h, and how much of it lies inside the window. @typedef {{ rate: Reading, span: number }} Bar */

/**
 * An unbroken wet stretch.
 * @typedef {object} Spell
 * @property {Fall} fall
 * @property {number} start Now, if it has begun.
 * @property {number} wetUntil As far as it is known to last.
 * @property {number | null} end Null where the data ends first.
 * @property {{ fall: Fall, time: number } | null} turns Its first change to snow or ice.
 */

/**
 * @typedef {{ bars: Bar[] } & (
 *   { state: 'now' | 'soon', spell: Spell } | { state: 'drizzle', fall: Fall, spell: Spell | null } |
 *   { state: 'dry' | 'unknown', spell: Spell | null })} RainOutlook
 * `spell` is the current or next one within a day. `bars` holds each slot of the window.
 */

/** @param {Condition | null} condition @param {Reading} temp @returns {Fall} */
export function fallOf(condition, temp) {
  if (condition === 'coldRain' || condition === 'coldDrizzle') return 'coldRain';
  if (groupOf(condition) === 'ice') return 'freezingRain';
  if (groupOf(condition) === 'snow') return 'snow';
  return temp !== null && temp < 0 ? 'wintry' : 'rain';
}

/** @param {Snapshot} snapshot @param {number} stamp @returns {Reading} */
export const slotAt = ({ slots }, stamp) => slots.precip[(stamp - slots.start) / SLOT] ?? null;

/** @param {Reading} mm @returns {mm is number} */
const isWetSlot = (mm) => mm !== null && mm >= WET_MM;

/** @param {Hour[]} hours @param {number} time */
const hourAt = (hours, time) => hours.find((hour) => hour.time <= time && time < hour.time + HOUR);

/** Follows the slots from a wet instant, then the hours. @param {Snapshot} snapshot @param {Hour[]} hours @param {number} from */
function followSlots(snapshot, hours, from) {
  let wetUntil = from;
  while (isWetSlot(slotAt(snapshot, wetUntil + SLOT))) wetUntil += SLOT;
  return slotAt(snapshot, wetUntil + SLOT) === null
    ? followHours(hours, wetUntil)
    : { wetUntil, end: wetUntil };
}

/** @param {Hour[]} hours @param {number} from */
function followHours(hours, from) {
  let wetUntil = from;
  let hour = hourAt(hours, wetUntil);
  while (hour && isWetHour(hour)) {
    wetUntil = hour.time + HOUR;
    hour = hourAt(hours, wetUntil);
  }
  return { wetUntil, end: hour && hour.precip !== null ? wetUntil : null };
}

/**
 * @param {Snapshot} snapshot @param {Hour[]} hours @param {number} now
 * @param {Pick<Spell, 'start' | 'wetUntil' | 'end'>} span
 * @returns {Spell}
 */
function nameSpell(snapshot, hours, now, span) {
  // An onset can sit exactly on the stamp that closes its slot, and so its hour.
  const from = Math.max(
    now,
    span.start % SLOT === 0 && isWetSlot(slotAt(snapshot, span.start)) ? span.start - 1 : span.start,
  );
  const during = hours.filter((hour) => hour.time + HOUR > from && hour.time < span.wetUntil);
  const present = conditionsAt(snapshot, now);
  const witnesses = span.start <= now ? [present, ...during] : [...during, present];
  const named = witnesses.find((each) => isWet(each.condition));
  const fall = fallOf(named?.condition ?? null, witnesses[0].temp);
  const turn = during.find(
    (hour) => isWet(hour.condition) && ![fall, 'rain'].includes(fallOf(hour.condition, hour.temp)),
  );
  const turns = turn ? { fall: fallOf(turn.condition, turn.temp), time: turn.time } : null;
  if (turns && turns.time <= span.start) return { ...span, fall: turns.fall, turns: null };
  return { ...span, fall, turns };
}

/** The first spell from `from` on, by slot where one is wet and else by hour. @param {Snapshot} snapshot @param {Hour[]} hours @param {number} now @param {number} from */
function laterSpell(snapshot, hours, now, from) {
  // The slots have already spoken for an hour that began before `from`, unless they stop inside it.
  const hour = hours.find(
    (each) =>
      isWetHour(each) &&
      (each.time >= from || (each.time + HOUR > from && slotAt(snapshot, each.time + HOUR) === null)),
  );
  const horizon = Math.min(now + DAY, hour ? hour.time + HOUR : Infinity);
  for (let stamp = floorTo(from, SLOT) + SLOT; stamp <= horizon; stamp += SLOT) {
    if (!isWetSlot(slotAt(snapshot, stamp))) continue;
    const start = stamp - SLOT < from ? stamp : stamp - SLOT;
    return nameSpell(snapshot, hours, now, { start, ...followSlots(snapshot, hours, stamp) });
  }
  if (!hour || hour.time >= now + DAY) return null;
  const start = Math.max(hour.time, from > now ? Math.ceil(from / SLOT) * SLOT : now);
  return nameSpell(snapshot, hours, now, { start, ...followHours(hours, hour.time) });
}

/** Whether an hour is still wet without its slots outside the window. @param {Snapshot} snapshot @param {Hour} hour @param {number} now */
function isWetInWindow(snapshot, hour, now) {
  let mm = hour.precip ?? 0;
  for (let stamp = hour.time + SLOT; stamp <= hour.time + HOUR; stamp += SLOT) {
    const slot = slotAt(snapshot, stamp);
    if (isWetSlot(slot) && (stamp <= now || stamp > now + RAIN_WINDOW)) mm -= slot;
  }
  return hour.time < now + RAIN_WINDOW && mm >= WET_MM - 1e-9;
}

/** @param {Snapshot} snapshot @param {number} now @returns {RainOutlook} */
export function rainOutlook(snapshot, now) {
  const hours = hoursFrom(snapshot, now);
  const first = floorTo(now, SLOT) + SLOT;
  const windowEnd = now + RAIN_WINDOW;
  const bars = [];
  for (let stamp = first; stamp - SLOT < windowEnd; stamp += SLOT) {
    const mm = slotAt(snapshot, stamp);
    bars.push({
      rate: mm === null ? null : mm * (HOUR / SLOT),
      span: Math.min(stamp, windowEnd) - Math.max(stamp - SLOT, now),
    });
  }

  let previous = 0;
  for (let stamp = first; stamp - SLOT < windowEnd; stamp += SLOT) {
    const mm = slotAt(snapshot, stamp);
    if (mm === null)
      return { state: 'unknown', bars, spell: laterSpell(snapshot, hours, now, Math.max(now, stamp - SLOT)) };
    if (mm >= WET_MM) {
      const start =
        stamp === first ? now : Math.round(stamp - SLOT + (SLOT * (WET_MM - previous)) / (mm - previous));
      if (start > windowEnd) break;
      const spell = nameSpell(snapshot, hours, now, { start, ...followSlots(snapshot, hours, stamp) });
      return { state: stamp === first ? 'now' : 'soon', bars, spell };
    }
    previous = mm;
  }

  const spell = laterSpell(snapshot, hours, now, windowEnd);
  const damp = hours.find((hour) => isWetInWindow(snapshot, hour, now));
  if (damp) return { state: 'drizzle', bars, fall: fallOf(damp.condition, damp.temp), spell };
  return { state: 'dry', bars, spell };
}
