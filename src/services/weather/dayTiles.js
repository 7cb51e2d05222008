/** @import { DayDetail } from './outlook/dayDetail.js' */
/** @import { Reader } from './types.js' */
import { labelOf } from './conditions.js';
import { clockOfDay, formatLength } from './dayWords.js';
import { capitalised } from './findingWords.js';
import { LIMITS } from './limits.js';
import { describePollen } from './measures.js';
import { joined } from './outlook/spells.js';
import { amountText } from './periodWords.js';
import { POLLEN_LEVELS, pollenIn } from './pollen.js';
import { bandOf, SCALES } from './scales.js';
import { formatSpan } from './spanWords.js';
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

/** @typedef {{ topic: 'rain' | 'snow' | 'wind' | 'uv' | 'pollen' | 'sun' | 'night', title: string, figure: string, lines: (string | false | null | undefined)[] }} DayTile */
/** @typedef {(day: DayDetail, reader: Reader, hours?: import('./outlook/hours.js').HourView[]) => DayTile[]} Describe */

/** @type {Describe} */
function precipitation(day, reader) {
  const { found, fallen, rest } = day;
  const chance = day.chance !== null && `${formatPercent(day.chance)} chance`;
  const untimed = !rest.hasAmounts && day.rain + day.snow > 0 && 'Not all of it is timed yet';

  /**
   * @param {'rain' | 'snow'} topic
   * @returns {DayTile[]} None if there is nothing of it.
   */
  function tile(topic) {
    const amountOf = (/** @type {number} */ amount) =>
      (topic === 'snow' ? formatSnow : formatPrecip)(amount, reader);
    const kinds = /** @type {const} */ (['rain', 'ice', 'snow']).filter(
      (kind) => (kind === 'snow') === (topic === 'snow'),
    );
    const spells = kinds.flatMap((kind) => joined(found(kind).spells.filter(({ isShowery }) => !isShowery)));
    const hasFallen = fallen[topic] >= LIMITS.shown.amount;
    const lines = spells
      .sort((a, b) => a.start - b.start)
      .map((spell) => {
        const amount = topic === 'snow' ? spell.snow : spell.water;
        const danger = spell.fall === 'freezingRain' ? 'freezing' : spell.fall === 'coldRain' && 'may freeze';
        const parts = [
          formatSpan(spell, reader, { within: rest }),
          amount > 0 && amountOf(amount),
          danger,
          spell.isPossible && 'if it comes',
        ];
        return capitalised(parts.filter(Boolean).join(', '));
      });
    const figure = day.hasAmounts
      ? amountOf(day[topic])
      : day[topic] > 0
        ? `≥ ${amountOf(day[topic])}`
        : UNKNOWN;
    const soFar = hasFallen && `${amountOf(fallen[topic])} fell earlier today`;
    const isThere = day[topic] > 0 || spells.length > 0 || hasFallen;
    const isUsual = topic === (Number(day.high) < 0 ? 'snow' : 'rain');
    const isOnly = isUsual && day.rain + day.snow + fallen.rain + fallen.snow < LIMITS.shown.amount;
    if (!isThere && !isOnly) return [];
    if (hasFallen && day.hasAmounts && day[topic] === 0)
      return [
        {
          topic,
          title: capitalised(topic),
          figure: amountOf(fallen[topic]),
          lines: ['Fell earlier today', Number(day.chance) > 0 && `${chance} of more`],
        },
      ];
    return [
      {
        topic,
        title: capitalised(topic),
        figure: hasFallen ? `${figure} more` : figure,
        lines: [soFar, chance, ...lines, untimed],
      },
    ];
  }
  return [...tile('rain'), ...tile('snow')];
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
function pollen(_day, { now }, hours = []) {
  const kinds = pollenIn(hours.filter(({ end }) => end > now));
  const lines = kinds.map(describePollen);
  return kinds.length > 0
    ? [{ topic: 'pollen', title: 'Pollen', figure: POLLEN_LEVELS[kinds[0].level], lines }]
    : [];
}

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
export const tilesOf = (day, reader, hours) =>
  [precipitation, wind, uv, pollen, sun, night].flatMap((describe) => describe(day, reader, hours));
