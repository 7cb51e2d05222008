/** @import { HourView } from '../../services/weather/outlook/hours.js' */
/** @import { Outlook } from '../../services/weather/outlook/types.js' */
/** @import { MeasureId } from '../../services/weather/measures.js' */
import { groupOf } from '../../services/weather/conditions.js';
import { barHeight, SNOW_CM_PER_MM } from '../../services/weather/falls.js';
import { MEASURES } from '../../services/weather/measures.js';
import { highest, runsOf } from '../../services/weather/outlook/runs.js';
import { nightsBetween } from '../../services/weather/outlook/sun.js';
import { floorTo, HOUR, localHour } from '../../services/weather/time.js';

/** From the top: room for a label, the line, the bars or arrows, and the hours' labels. */
const ROWS = { lineTop: 22, lineBottom: 76, barsTop: 86, floor: 118, height: 138 };

/** In a strip, the labels stand outside the drawing. */
export const STRIP_ROWS = { lineTop: 4, lineBottom: 32, barsTop: 36, floor: 54, height: 55 };

/** Room at each side, for the labels of the first and last hour. */
const MARGIN = 14;

/** The width that an hour's label needs. */
const LABEL_WIDTH = 38;

const WIDEST_BAR = 30;

/** The freezing line is drawn when the temperature comes within this many degrees of it. */
const NEAR_FREEZING = 5;

/**
 * @param {MeasureId} id
 * @param {number[]} values
 * @param {{ top: number, bottom: number }} room
 */
function scaleOf(id, values, { top, bottom }) {
  const { leastRange, startsAtZero } = MEASURES[id];
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const showsFreezing = id === 'temp' && least <= NEAR_FREEZING && most >= -NEAR_FREEZING;
  const [low, high] = showsFreezing || startsAtZero ? [Math.min(least, 0), Math.max(most, 0)] : [least, most];
  const range = Math.max(high - low, leastRange);
  const base = startsAtZero ? 0 : (low + high - range) / 2;
  const yOf = (/** @type {number} */ value) => bottom - ((value - base) / range) * (bottom - top);
  return { yOf, freezingY: showsFreezing ? yOf(0) : null };
}

/**
 * @param {HourView} hour
 * @param {(time: number) => number} xOf
 * @param {typeof ROWS} rows
 */
function barOf({ start, end, rain, snow, condition, isPossible }, xOf, rows) {
  const isSnow = snow / SNOW_CM_PER_MM > rain;
  const rate = ((isSnow ? snow / SNOW_CM_PER_MM : rain) * HOUR) / (end - start);
  if (rate === 0) return [];
  const height = Math.max(5, barHeight(rate, isSnow ? 'snow' : 'rain') * (rows.floor - rows.barsTop));
  /** @type {'rain' | 'snow' | 'ice'} */
  const shape = isSnow ? 'snow' : groupOf(condition) === 'ice' ? 'ice' : 'rain';
  const room = xOf(end) - xOf(start);
  const width = Math.max(2, Math.min(room - 2, WIDEST_BAR));
  return {
    start,
    shape,
    isPossible,
    x: xOf(start) + (room - width) / 2,
    y: rows.floor - height,
    width,
    height,
  };
}

/**
 * Where a time lies across the width. In a strip each entry has a column, however short it is.
 * @param {HourView[]} hours
 * @param {number} width
 * @param {boolean} isStrip
 * @returns {(time: number) => number}
 */
function axisOf(hours, width, isStrip) {
  const [from, to] = [floorTo(hours[0].start, HOUR), hours[hours.length - 1].end];
  if (!isStrip) return (time) => MARGIN + ((time - from) / (to - from)) * (width - 2 * MARGIN);
  return (time) => {
    const index = Math.max(
      0,
      hours.findLastIndex(({ start }) => start <= time),
    );
    const { start, end } = hours[index];
    return ((index + (time - start) / (end - start)) * width) / hours.length;
  };
}

/**
 * Where everything goes in a chart of these hours. An unknown value leaves a gap in the line.
 * @param {Outlook} outlook
 * @param {HourView[]} hours At least one.
 * @param {{ width: number, measure?: MeasureId, band?: (hour: HourView) => number, isStrip?: boolean }} options `band` is
 *   how far the likely range reaches to each side.
 */
export function layOut(outlook, hours, { width, measure = 'temp', band = () => 0, isStrip = false }) {
  const { valueOf, upperOf } = MEASURES[measure];
  const rows = isStrip ? STRIP_ROWS : ROWS;
  const [from, to] = [floorTo(hours[0].start, HOUR), hours[hours.length - 1].end];
  const xOf = axisOf(hours, width, isStrip);
  const reaches = hours.map((hour) => {
    const value = valueOf(hour);
    return value === null
      ? []
      : [value - band(hour), value, Math.max(value + band(hour), upperOf?.(hour) ?? value)];
  });
  // Only temperature has bars under its line, and only wind has arrows.
  const bottom = measure === 'temp' ? rows.lineBottom : rows.floor - (measure === 'wind' ? 24 : 6);
  const { yOf, freezingY } = scaleOf(measure, reaches.flat(), { top: rows.lineTop, bottom });
  const points = hours.map((hour, index) => {
    const [under = null, y = null, over = null] = reaches[index].map(yOf);
    return { hour, x: xOf(isStrip ? (hour.start + hour.end) / 2 : hour.start), y, under, over };
  });
  const perHour = ((width - 2 * MARGIN) * HOUR) / (to - from);
  const every = [1, 2, 3, 4, 6].find((count) => count * perHour >= LABEL_WIDTH) ?? 12;
  const falling = measure === 'temp' ? hours : [];

  // The freezing line's name goes where the temperature is furthest from it, and on its other side.
  const furthest = highest(points, ({ hour }) => hour.temp && Math.abs(hour.temp)) ?? points[0];

  return {
    measure,
    rows,
    width,
    points,
    lines: runsOf(points, ({ y }) => y !== null),
    bars: falling.flatMap((hour) => barOf(hour, xOf, rows)),
    /** What a strip leaves to its columns. */
    marks: !isStrip && {
      freezing: freezingY !== null && {
        y: freezingY,
        labelX: Math.min(Math.max(furthest.x, LABEL_WIDTH), width - LABEL_WIDTH),
        labelY: freezingY + (Number(furthest.hour.temp) < 0 ? -5 : 13),
      },
      labelled: points.filter(
        ({ hour }) => hour.start % HOUR === 0 && localHour(hour.start, outlook.zone) % every === 0,
      ),
      thunder: falling.flatMap(({ start, end, condition }) =>
        groupOf(condition) === 'thunder' ? xOf((start + end) / 2) : [],
      ),
      nights: nightsBetween(outlook, from, to).map(({ start, end }) => ({
        x: start === from ? 0 : xOf(start),
        right: end === to ? width : xOf(end),
      })),
      /** Where the present is, in a chart that starts before this hour. */
      nowX: outlook.now >= from + HOUR && outlook.now < to ? xOf(outlook.now) : null,
    },
    /** @param {{ start: number, end: number }} interval */
    boxOf: ({ start, end }) => ({ left: xOf(Math.max(start, from)), right: width - xOf(end) }),
    /** @param {number} x */
    pointAt: (x) => points.findLast((point) => point.x <= x) ?? points[0],
  };
}
