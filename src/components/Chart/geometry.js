/** @import { HourView } from '../../services/weather/outlook/hours.js' */
/** @import { Outlook } from '../../services/weather/outlook/types.js' */
import { groupOf } from '../../services/weather/conditions.js';
import { barHeight, SNOW_CM_PER_MM } from '../../services/weather/falls.js';
import { highest, runsOf } from '../../services/weather/outlook/runs.js';
import { nightsBetween } from '../../services/weather/outlook/sun.js';
import { floorTo, HOUR, localHour } from '../../services/weather/time.js';

/** From the top: room for a temperature's label, the line, the bars, and the hours' labels. */
export const ROWS = { lineTop: 22, lineBottom: 76, barsTop: 86, floor: 118, height: 138 };

/** Room at each side, for the labels of the first and last hour. */
const MARGIN = 14;

/** The width that an hour's label needs. */
const LABEL_WIDTH = 38;

/** The freezing line is drawn when the temperature comes within this many degrees of it. */
const NEAR_FREEZING = 5;

/** A calm day must not be stretched into a dramatic one. */
const LEAST_RANGE = 6;

/** @param {number[]} temps */
function temperatureScale(temps) {
  const [coldest, warmest] = [Math.min(...temps), Math.max(...temps)];
  const showsFreezing = coldest <= NEAR_FREEZING && warmest >= -NEAR_FREEZING;
  const [low, high] = showsFreezing ? [Math.min(coldest, 0), Math.max(warmest, 0)] : [coldest, warmest];
  const range = Math.max(high - low, LEAST_RANGE);
  const middle = (ROWS.lineTop + ROWS.lineBottom) / 2;
  const yOf = (/** @type {number} */ temp) =>
    middle - ((temp - (low + high) / 2) / range) * (ROWS.lineBottom - ROWS.lineTop);
  return { yOf, freezingY: showsFreezing ? yOf(0) : null };
}

/**
 * @param {HourView} hour
 * @param {(time: number) => number} xOf
 */
function barOf({ start, end, rain, snow, condition }, xOf) {
  const isSnow = snow / SNOW_CM_PER_MM > rain;
  const rate = ((isSnow ? snow / SNOW_CM_PER_MM : rain) * HOUR) / (end - start);
  if (rate === 0) return [];
  const height = Math.max(4, barHeight(rate, isSnow ? 'snow' : 'rain') * (ROWS.floor - ROWS.barsTop));
  /** @type {'rain' | 'snow' | 'ice'} */
  const shape = isSnow ? 'snow' : groupOf(condition) === 'ice' ? 'ice' : 'rain';
  const width = Math.max(2, xOf(end) - xOf(start) - 2);
  return { start, shape, x: xOf(start) + 1, y: ROWS.floor - height, width, height };
}

/**
 * Where everything goes in a chart of these hours. An unknown temperature leaves a gap in the line.
 * @param {Outlook} outlook
 * @param {HourView[]} hours At least one.
 * @param {number} width
 * @param {(hour: HourView) => number} [marginOf] How far the band around the line reaches to each side.
 */
export function layOut(outlook, hours, width, marginOf = () => 0) {
  const [from, to] = [floorTo(hours[0].start, HOUR), hours[hours.length - 1].end];
  const perMs = (width - 2 * MARGIN) / (to - from);
  const xOf = (/** @type {number} */ time) => MARGIN + (time - from) * perMs;
  const { yOf, freezingY } = temperatureScale(
    hours.flatMap((hour) =>
      hour.temp === null ? [] : [hour.temp - marginOf(hour), hour.temp + marginOf(hour)],
    ),
  );
  const points = hours.map((hour) => ({
    hour,
    x: xOf(hour.start),
    y: hour.temp === null ? null : yOf(hour.temp),
    reach: yOf(0) - yOf(marginOf(hour)),
  }));
  const every = [1, 2, 3, 4, 6].find((count) => count * HOUR * perMs >= LABEL_WIDTH) ?? 12;

  // The freezing line's name goes where the temperature is furthest from it, and on its other side.
  const furthest = highest(points, ({ hour }) => hour.temp && Math.abs(hour.temp)) ?? points[0];

  return {
    points,
    freezing: freezingY !== null && {
      y: freezingY,
      labelX: Math.min(Math.max(furthest.x, LABEL_WIDTH), width - LABEL_WIDTH),
      labelY: freezingY + (Number(furthest.hour.temp) < 0 ? -5 : 13),
    },
    lines: runsOf(points, ({ y }) => y !== null),
    labelled: points.filter(
      ({ hour }) => hour.start % HOUR === 0 && localHour(hour.start, outlook.zone) % every === 0,
    ),
    bars: hours.flatMap((hour) => barOf(hour, xOf)),
    thunder: hours.flatMap(({ start, end, condition }) =>
      groupOf(condition) === 'thunder' ? xOf((start + end) / 2) : [],
    ),
    nights: nightsBetween(outlook, from, to).map(({ start, end }) => ({
      x: start === from ? 0 : xOf(start),
      right: end === to ? width : xOf(end),
    })),
    /** Where the present is, in a chart that starts before this hour. */
    nowX: outlook.now >= from + HOUR && outlook.now < to ? xOf(outlook.now) : null,
    /** @param {{ start: number, end: number }} interval */
    boxOf: ({ start, end }) => ({ left: xOf(Math.max(start, from)), right: width - xOf(end) }),
    /** @param {number} x */
    pointAt: (x) => points.findLast((point) => point.x <= x) ?? points[0],
  };
}
