/** @import { DayDetail } from './outlook/dayDetail.js' */
/** @import { Reader } from './types.js' */
import { labelOf } from './conditions.js';
import { clockOfDay, describeWetWindow, formatLength } from './dayWords.js';
import { amountText } from './periodWords.js';
import { bandOf, SCALES } from './scales.js';
import { formatClock } from './time.js';
import {
  formatPercent,
  formatPrecip,
  formatSnow,
  formatTemp,
  formatWhole,
  formatWind,
  UNKNOWN,
  windDirection,
} from './units.js';

/** @typedef {{ topic: 'rain' | 'snow' | 'wind' | 'uv' | 'sun' | 'night', title: string, figure: string, lines: (string | false | null | undefined)[] }} DayTile */
/** @typedef {(day: DayDetail, reader: Reader) => DayTile[]} Describe */

/** @type {Describe} */
function precipitation(day, reader) {
  const chance = day.chance !== null && `${formatPercent(day.chance)} chance`;
  const untimed = !day.rest.hasAmounts && day.rain + day.snow > 0 && 'Not all of it is timed yet';

  /**
   * @param {'rain' | 'snow'} topic
   * @param {string} amount
   * @returns {DayTile}
   */
  const tile = (topic, amount) => ({
    topic,
    title: topic === 'snow' ? 'Snow' : 'Rain',
    figure: day.hasAmounts ? amount : day[topic] > 0 ? `≥ ${amount}` : UNKNOWN,
    lines: [
      chance,
      ...day.wet
        .filter(({ family }) => (family === 'snow') === (topic === 'snow'))
        .map((spell) => describeWetWindow(spell, reader)),
      untimed,
    ],
  });

  const hasSnow = day.snow > 0 || day.wet.some(({ family }) => family === 'snow');
  const hasRain = day.rain > 0 || day.wet.some(({ family }) => family !== 'snow');
  return [
    ...(hasRain || !hasSnow ? [tile('rain', formatPrecip(day.rain, reader))] : []),
    ...(hasSnow ? [tile('snow', formatSnow(day.snow, reader))] : []),
  ];
}

/** @type {Describe} */
function wind({ rest, gust }, reader) {
  const when = rest.gustAt <= reader.now ? 'this hour' : `about ${clockOfDay(rest.gustAt, reader)}`;
  return [
    {
      topic: 'wind',
      title: 'Wind',
      figure: formatWind(rest.wind, reader),
      lines: [
        rest.windDir !== null && `At most, ${windDirection(rest.windDir).label.replace('From', 'from')}`,
        gust === null ? `Gusts ${UNKNOWN}` : `Gusts to ${formatWind(gust, reader)} ${when}`,
      ],
    },
  ];
}

/** @type {Describe} */
const uv = (day) => [
  {
    topic: 'uv',
    title: 'UV index',
    figure: formatWhole(day.uv),
    lines: [day.uv !== null && `${bandOf(SCALES.uv, day.uv).word} at its peak`],
  },
];

/** @type {Describe} */
function sun({ sunrise, sunset, polar }, { zone, hour12 }) {
  const clock = (/** @type {number | null} */ time) =>
    time === null ? UNKNOWN : formatClock(time, zone, hour12);
  const figure = sunrise === null || sunset === null ? UNKNOWN : formatLength(sunset - sunrise);
  const words = {
    day: { figure: 'All day', lines: ['Midnight sun: it does not set'] },
    night: { figure: 'None', lines: ['Polar night: the sun does not rise'] },
    usual: { figure, lines: [`Sunrise ${clock(sunrise)}`, `Sunset ${clock(sunset)}`] },
  };
  return [{ topic: 'sun', title: 'Daylight', ...words[polar ?? 'usual'] }];
}

/** @type {Describe} */
const night = ({ night: span, frost, daysAhead }, reader) => [
  {
    topic: 'night',
    title: daysAhead === 0 ? 'Tonight' : 'The night after',
    figure: formatTemp(span.hasTemperatures ? span.low : null, reader),
    lines: [
      span.hasConditions && [labelOf(span), amountText(span, reader)].filter(Boolean).join(', '),
      frost && (frost.isPossible ? 'Frost possible' : 'Frost'),
    ],
  },
];

/** @type {Describe} */
export const tilesOf = (day, reader) =>
  [precipitation, wind, uv, sun, night].flatMap((describe) => describe(day, reader));
