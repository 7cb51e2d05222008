// Our forecast of temperature: the provider's own best model, moved to the mean of several.
/** @import { Reading } from '../../contract/fields.js' */
/** @import { Model, Snapshot } from '../../contract/forecast.js' */
/** @import { Target } from './fit.js' */
import { addDays, ceilTo, clockOn, HOUR } from '../time.js';
import { shiftsToFit } from './fit.js';

/**
 * The other models' temperatures, hour by hour from `start`.
 * @typedef {{ start: number, temps: Partial<Record<Model, Reading[]>> }} OtherModels
 */

/** @typedef {{ model: Model, high: number, low: number }} Opinion One model's day. */

/** The local model is updated most often, and is the only one that knows the present. */
export const EASING = { from: 3 * HOUR, to: 12 * HOUR };

/** A model that is this many degrees from the middle of the others has gone wrong. They drift apart with each day. */
const OUTLYING = { degrees: 12, moreEachDay: 0.5 };

/** @param {number} value */
const tenths = (value) => Math.round(value * 10) / 10 + 0;

/** @param {number[]} values */
const meanOf = (values) => values.reduce((sum, value) => sum + value) / values.length;

/** @param {number[]} values */
function middleOf(values) {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/**
 * @param {Opinion[]} opinions The local model's first, which always stays, since all else is from that model.
 * @param {number} lead In days.
 */
function withoutOutliers(opinions, lead) {
  const limit = OUTLYING.degrees + OUTLYING.moreEachDay * lead;
  return opinions.filter((own, index) => {
    const others = opinions.filter((each) => each !== own);
    const isNear = (/** @type {'high' | 'low'} */ end) =>
      Math.abs(own[end] - middleOf(others.map((each) => each[end]))) <= limit;
    return index === 0 || (isNear('high') && isNear('low'));
  });
}

/**
 * What each model says of one day, and the mean of that. Null unless the local model covers the whole day.
 * @param {[Model, Reading[]][]} series The local model's first, all from the same hour.
 * @param {{ first: number, end: number }} day Positions in them.
 * @param {number} lead
 * @returns {(Target & { opinions: Opinion[] }) | null}
 */
function targetOf(series, { first, end }, lead) {
  const whole = series.flatMap(([model, temps]) => {
    const known = temps.slice(Math.max(first, 0), end).flatMap((temp) => temp ?? []);
    return known.length === end - first
      ? { model, known, high: Math.max(...known), low: Math.min(...known) }
      : [];
  });
  if (whole[0]?.model !== 'local') return null;
  const opinions = /** @type {typeof whole} */ (withoutOutliers(whole, lead));
  return {
    first,
    opinions,
    high: meanOf(opinions.map(({ high }) => high)),
    low: meanOf(opinions.map(({ low }) => low)),
    shape: opinions[0].known.map((_temp, hour) => meanOf(opinions.map(({ known }) => known[hour]))),
  };
}

/**
 * The snapshot with each day's high and low at the mean of the models that cover that whole day. Rain, wind and storms
 * stay the local model's.
 * @param {Snapshot} snapshot
 * @param {OtherModels | null} others
 * @returns {Snapshot}
 */
export function blended(snapshot, others) {
  if (!others) return snapshot;
  const { hours, days, zone, fetchedAt } = snapshot;
  const skipped = (hours.start - others.start) / HOUR;
  const series = /** @type {[Model, Reading[]][]} */ ([
    ['local', hours.temp],
    ...Object.entries(others.temps).map(([model, temps]) => [
      model,
      hours.temp.map((_temp, index) => temps[index + skipped] ?? null),
    ]),
  ]);
  const targets = days.condition.map((_condition, lead) => {
    const at = clockOn(addDays(days.start, lead), zone);
    const [first, end] = [0, 24].map((hour) => (ceilTo(at(hour), HOUR) - hours.start) / HOUR);
    return targetOf(series, { first, end }, lead);
  });
  if (!targets.some((target) => target && target.opinions.length > 1)) return snapshot;

  const known = targets.flatMap((target) => target ?? []);
  const shift = shiftsToFit(hours.temp, known).map((degrees, index) => {
    const eased = (hours.start + index * HOUR - fetchedAt - EASING.from) / (EASING.to - EASING.from);
    return tenths(degrees * Math.min(Math.max(eased, 0), 1));
  });

  /** @param {Reading[]} column */
  const moved = (column) =>
    column.map((value, index) => (value === null ? null : tenths(value + shift[index])));
  const temp = moved(hours.temp);

  /**
   * @param {Reading[]} column The provider's own figures for the days.
   * @param {(...values: number[]) => number} pick
   */
  const summed = (column, pick) =>
    column.map((value, lead) => {
      const target = targets[lead];
      return target
        ? pick(...temp.slice(target.first, target.first + target.shape.length).map(Number))
        : value;
    });

  return {
    ...snapshot,
    hours: { ...hours, temp, feels: moved(hours.feels) },
    days: { ...days, max: summed(days.max, Math.max), min: summed(days.min, Math.min) },
    blend: {
      shift,
      days: targets.map((target) => target?.opinions.map(({ model, high, low }) => [model, high, low]) ?? []),
    },
  };
}
