// What the chart can show of the hours, and the one sentence on each shape.
/** @import { Reading } from '../contract/fields.js' */
/** @import { HourView } from './outlook/hours.js' */
/** @import { Reader } from './types.js' */
import { labelOf } from './conditions.js';
import { capitalised } from './findingWords.js';
import { LIMITS } from './limits.js';
import { highest, lowest } from './outlook/runs.js';
import { amountText, chanceText, windText } from './periodWords.js';
import { POLLEN_LEVELS, pollenIn } from './pollen.js';
import { pressureSwing } from './pressure.js';
import { aqiCategory, bandOf, formatAqi, SCALES } from './scales.js';
import { formatHour, localDate } from './time.js';
import {
  angleBetween,
  compassPoint,
  formatDistance,
  formatPercent,
  formatPressure,
  formatPressureFigure,
  formatSpeed,
  formatTemp,
  formatWhole,
  formatWind,
  UNKNOWN,
} from './units.js';

/**
 * @typedef {object} Measure
 * @property {string} name
 * @property {(hour: HourView) => Reading} valueOf
 * @property {(hour: HourView) => Reading} [upperOf] Drawn as a band above the line.
 * @property {number} leastRange A calm day must not be stretched into a dramatic one.
 * @property {boolean} [startsAtZero]
 * @property {(hour: HourView, reader: Reader) => string} label Short, for above the line.
 * @property {(hour: HourView, reader: Reader) => string[]} figures All that it says of one hour.
 * @property {(hours: HourView[], reader: Reader, when: When) => string} shape Of hours that all have a value.
 */

/** @typedef {(hour: HourView) => string} When "now", "at 15:00" or "at 06:00 tomorrow". */

/**
 * @param {HourView[]} hours
 * @param {Measure['valueOf']} valueOf
 */
const endsOf = (hours, valueOf) => [lowest(hours, valueOf) ?? hours[0], highest(hours, valueOf) ?? hours[0]];

/**
 * "Rises from 5° at 06:00 to 12° at 15:00", or the other way.
 * @param {Measure['valueOf']} valueOf
 * @param {(value: Reading, reader: Reader) => string} format
 * @returns {Measure['shape']}
 */
const between = (valueOf, format) => (hours, reader, when) => {
  const [least, most] = endsOf(hours, valueOf);
  const [first, last] = least.start < most.start ? [least, most] : [most, least];
  const [from, to] = [first, last].map((hour) => format(valueOf(hour), reader));
  if (from === to) return `Stays at ${to}`;
  return `${last === most ? 'Rises' : 'Falls'} from ${from} ${when(first)} to ${to} ${when(last)}`;
};

/** @type {Measure['shape']} */
function temperatureShape(hours, reader, when) {
  const wettest = highest(hours, (hour) => (amountText(hour, reader) ? hour.rain + hour.snow : null));
  const falling = wettest ? `, and is wettest ${when(wettest)}` : '';
  return between(({ temp }) => temp, formatTemp)(hours, reader, when) + falling;
}

/** @type {Measure['shape']} */
function windShape(hours, reader, when) {
  const [, strongest] = endsOf(hours, ({ wind }) => wind);
  const gust = highest(hours, (hour) => hour.gust)?.gust ?? null;
  const directions = hours.flatMap(({ wind, windDir }) =>
    Number(wind) >= LIMITS.direction.from ? (windDir ?? []) : [],
  );
  const [first] = directions;
  const furthest = highest(directions, (each) => angleBetween(each, first));
  const turning =
    furthest !== undefined &&
    (angleBetween(furthest, first) >= LIMITS.direction.turn
      ? `it goes round from ${compassPoint(first)} to ${compassPoint(furthest)}`
      : `it stays near ${compassPoint(first)}`);
  const gusts = gust === null ? '' : `, with gusts to ${formatWind(gust, reader)}`;
  const peak = `Up to ${formatWind(strongest.wind, reader)} ${when(strongest)}${gusts}`;
  return turning ? `${peak}; ${turning}` : peak;
}

/** @type {Measure['shape']} */
function pressureShape(hours, reader, when) {
  const isSteady = Math.abs(pressureSwing(hours)?.change ?? 0) < LIMITS.pressure.marked;
  if (isSteady) return `Steady, near ${formatPressure(hours[0].pressure, reader)}`;
  return between(({ pressure }) => pressure, formatPressure)(hours, reader, when);
}

/** @param {HourView} hour */
const pollenLoad = ({ pollen }) => pollen && Math.max(...pollen.map(({ load }) => load));

/** @param {import('./pollen.js').PollenLoad} load */
export const describePollen = ({ kind, level }) =>
  `${capitalised(kind)} ${POLLEN_LEVELS[level].toLowerCase()}`;

/** @type {Measure['shape']} */
function pollenShape(hours, _reader, when) {
  const [worst] = pollenIn(hours);
  if (!worst) return 'There is no pollen in the air';
  const level = POLLEN_LEVELS[worst.level].toLowerCase();
  return `${capitalised(worst.kind)} is the worst, and ${level} ${when(endsOf(hours, pollenLoad)[1])}`;
}

/** @param {Reading} uv */
const uvWord = (uv) => bandOf(SCALES.uv, Number(uv)).word;

/** @satisfies {Record<string, Measure>} */
const ALL = {
  temp: {
    name: 'Temp',
    valueOf: ({ temp }) => temp,
    leastRange: 6,
    label: ({ temp }, reader) => formatTemp(temp, reader),
    figures: (hour, reader) => [
      formatTemp(hour.temp, reader),
      chanceText(hour.chance),
      amountText(hour, reader),
      labelOf(hour) ?? '',
    ],
    shape: temperatureShape,
  },
  wind: {
    name: 'Wind',
    valueOf: ({ wind }) => wind,
    upperOf: ({ gust }) => gust,
    leastRange: 35,
    startsAtZero: true,
    label: ({ wind }, reader) => formatSpeed(wind, reader),
    figures: (hour, reader) => [windText(hour, reader), `Gusts ${formatSpeed(hour.gust, reader)}`],
    shape: windShape,
  },
  pressure: {
    name: 'Pressure',
    valueOf: ({ pressure }) => pressure,
    leastRange: 12,
    label: ({ pressure }, reader) => formatPressureFigure(pressure, reader),
    figures: ({ pressure }, reader) => [formatPressure(pressure, reader)],
    shape: pressureShape,
  },
  uv: {
    name: 'UV',
    valueOf: ({ uv }) => uv,
    leastRange: 6,
    startsAtZero: true,
    label: ({ uv }) => formatWhole(uv),
    figures: ({ uv }) => (uv === null ? [UNKNOWN] : [`UV ${formatWhole(uv)}`, uvWord(uv)]),
    shape(hours, _reader, when) {
      const [, peak] = endsOf(hours, ({ uv }) => uv);
      const figure = formatWhole(peak.uv);
      return figure === '0'
        ? 'Stays at 0'
        : `Peaks at ${figure} ${when(peak)}, which is ${uvWord(peak.uv).toLowerCase()}`;
    },
  },
  air: {
    name: 'Air',
    valueOf: ({ aqi }) => aqi,
    leastRange: 70,
    startsAtZero: true,
    label: ({ aqi }) => formatWhole(aqi),
    figures: ({ aqi }, { airScale }) =>
      aqi === null ? [UNKNOWN] : [`AQI ${aqi}`, aqiCategory(aqi, airScale)],
    shape(hours, { airScale }, when) {
      const [best, worst] = endsOf(hours, ({ aqi }) => aqi);
      const [from, to] = [best, worst].map(({ aqi }) => aqiCategory(Number(aqi), airScale));
      const figure = formatAqi(Number(worst.aqi), airScale);
      return from === to
        ? `${to} throughout, at most ${figure}`
        : `${to} at its worst, ${figure} ${when(worst)}`;
    },
  },
  pollen: {
    name: 'Pollen',
    valueOf: pollenLoad,
    leastRange: 4,
    startsAtZero: true,
    label: (hour) => ['None', 'Low', 'Mod', 'High', 'V high'][Math.ceil(Number(pollenLoad(hour)))],
    figures(hour) {
      const kinds = pollenIn([hour]).slice(0, 2).map(describePollen);
      return kinds.length > 0 ? kinds : [hour.pollen ? 'None' : UNKNOWN];
    },
    shape: pollenShape,
  },
  humidity: {
    name: 'Humidity',
    valueOf: ({ humidity }) => humidity,
    leastRange: 40,
    label: ({ humidity }) => formatPercent(humidity),
    figures: ({ humidity }) => [formatPercent(humidity), 'humidity'],
    shape: between(
      ({ humidity }) => humidity,
      (value) => formatPercent(value),
    ),
  },
  visibility: {
    name: 'Visibility',
    valueOf: ({ visibility }) => visibility,
    leastRange: 10_000,
    startsAtZero: true,
    label: ({ visibility }, reader) => formatDistance(visibility, reader).split(' ')[0],
    figures: ({ visibility }, reader) => [formatDistance(visibility, reader), 'visibility'],
    shape: between(({ visibility }) => visibility, formatDistance),
  },
};

/** @typedef {keyof typeof ALL} MeasureId */

/** @type {Record<MeasureId, Measure>} */
export const MEASURES = ALL;

/**
 * Those that any of these hours has. Temperature is always one, since its chart also holds what falls.
 * @param {HourView[]} hours
 */
export const measuresIn = (hours) =>
  /** @type {MeasureId[]} */ (Object.keys(MEASURES)).filter(
    (id) => id === 'temp' || hours.some((hour) => MEASURES[id].valueOf(hour) !== null),
  );

/**
 * One sentence on a chart's shape.
 * @param {MeasureId} id
 * @param {HourView[]} hours
 * @param {Reader} reader
 */
export function describeShape(id, hours, reader) {
  const { now, zone, hour12 } = reader;
  const known = hours.filter((hour) => MEASURES[id].valueOf(hour) !== null);
  if (known.length === 0) return 'There is no forecast of this for these hours.';

  /** @type {When} */
  const when = ({ start }) =>
    start === now
      ? 'now'
      : `at ${formatHour(start, zone, hour12)}${localDate(start, zone) === localDate(hours[0].start, zone) ? '' : ' tomorrow'}`;
  return `${MEASURES[id].shape(known, reader, when)}${known.length < hours.length ? ', in the hours that are known' : ''}.`;
}
