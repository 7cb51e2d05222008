// Moves a curve of hourly temperatures so that each day reaches a given high and low, and keeps its own timing.
/** @import { Reading } from '../../contract/fields.js' */

/**
 * @typedef {object} Target
 * @property {number} first The position of the day's first hour.
 * @property {number} high
 * @property {number} low
 * @property {number[]} shape The models' mean for each of its hours. On a flat day it says when the high and low are.
 */

/** @typedef {{ at: number, degrees: number }} Pin */

/** The shift changes by at most this many degrees from one hour to the next, even if a target is then missed. */
const STEEPEST = 0.8;

/** Moving a day's warmest hour down can make another the warmest, so the fit is repeated. */
const ROUNDS = 8;

/** So little that `shape` only settles ties. */
const SHAPE_WEIGHT = 0.01;

/** After the last day with a target, the shift fades over this many hours. */
const FADES_OVER = 24;

/**
 * How far a day's warmest and coldest hours still are from its target.
 * @param {number[]} temps
 * @param {Target} target
 * @returns {Pin[]}
 */
function pinsOf(temps, { first, high, low, shape }) {
  const ranked = shape.map((mean, hour) => temps[first + hour] + SHAPE_WEIGHT * mean);
  const [warmest, coldest] = [Math.max, Math.min].map((pick) => first + ranked.indexOf(pick(...ranked)));
  return [
    { at: warmest, degrees: high - temps[warmest] },
    { at: coldest, degrees: low - temps[coldest] },
  ].sort((a, b) => a.at - b.at);
}

/**
 * Straight lines from pin to pin.
 * @param {Pin[]} pins In order.
 * @param {number} length
 */
function through(pins, length) {
  const last = pins[pins.length - 1];
  const all = [...pins, { at: last.at + FADES_OVER, degrees: 0 }, { at: Infinity, degrees: 0 }];
  let next = 0;
  return Array.from({ length }, (_, at) => {
    while (all[next].at < at) next++;
    const [before, after] = [all[next - 1], all[next]];
    if (!before) return after.degrees;
    return before.degrees + ((after.degrees - before.degrees) * (at - before.at)) / (after.at - before.at);
  });
}

/**
 * Spreads any step over the hours on both sides of it. What is gentle already stays as it is.
 * @param {number[]} shifts
 */
function gentle(shifts) {
  const [under, over] = [[...shifts], [...shifts]];

  /** @type {(at: number, from: number) => void} */
  function reach(at, from) {
    under[at] = Math.min(under[at], under[from] + STEEPEST);
    over[at] = Math.max(over[at], over[from] - STEEPEST);
  }
  for (let at = 1; at < shifts.length; at++) reach(at, at - 1);
  for (let at = shifts.length - 2; at >= 0; at--) reach(at, at + 1);
  return under.map((least, at) => (least + over[at]) / 2);
}

/**
 * @param {Reading[]} temps Known throughout each target's day.
 * @param {Target[]} targets At least one, in order.
 * @returns {number[]} The degrees to add to each hour.
 */
export function shiftsToFit(temps, targets) {
  let shifts = temps.map(() => 0);
  for (let round = 0; round < ROUNDS; round++) {
    const moved = temps.map((temp, at) => Number(temp) + shifts[at]);
    const pins = targets.flatMap((target) => pinsOf(moved, target));
    const corrections = through(pins, temps.length);
    shifts = gentle(shifts.map((degrees, at) => degrees + corrections[at]));
  }
  return shifts;
}
