// What each topic says of one part of a question's time. All of it is read from the findings and the figures of a span.
/** @import { AlertType } from '../../contract/alerts.js' */
/** @import { Query, Topic } from '../../contract/questions.js' */
/** @import { MeasureId } from '../measures.js' */
/** @import { Findings, Kind } from '../outlook/findings.js' */
/** @import { HourView } from '../outlook/hours.js' */
/** @import { Span } from '../outlook/span.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Reader } from '../types.js' */
/** @import { Part } from './spans.js' */
import { describeCompared } from '../compare.js';
import { groupOf, labelOf } from '../conditions.js';
import { capitalised, describeFinding } from '../findingWords.js';
import { LIMITS } from '../limits.js';
import { describeShape, MEASURES } from '../measures.js';
import { moonAt } from '../moon.js';
import { dayOf } from '../outlook/days.js';
import { findingsOf, isInviting } from '../outlook/findings.js';
import { hoursBetween } from '../outlook/hours.js';
import { highest } from '../outlook/runs.js';
import { stepsIn } from '../outlook/span.js';
import { comfortOf } from '../outlook/week.js';
import { POLLEN_LEVELS, pollenIn } from '../pollen.js';
import { pressureSwing } from '../pressure.js';
import { formatClock, formatDate, localDate } from '../time.js';
import {
  formatPercent,
  formatPrecip,
  formatSnow,
  formatSpeed,
  formatWind,
  compassPoint,
  rainUnitOf,
} from '../units.js';
import { isAbout } from '../warnings.js';
import { nameOfDate } from './spans.js';
import { coat, layers, temperature, temperaturesOf, warmerThanBefore } from './temperatures.js';

/** @typedef {'yes' | 'no' | 'maybe' | 'unknown'} So */

/**
 * @typedef {object} Asked
 * @property {Outlook} outlook
 * @property {Reader} reader In the unit that was asked for.
 * @property {Query} query
 * @property {Part} part
 * @property {Span} span What is left of the part.
 * @property {Findings} found
 */

/**
 * @typedef {object} Told
 * @property {So} [so] Whether the topic occurs. Without it, the question has no yes or no.
 * @property {string} text
 * @property {number | null} [score] How much there is of it, to compare days and places by.
 */

/** @typedef {(asked: Asked) => Told} Tell */

/** @type {Told} */
export const NOT_KNOWN = {
  so: 'unknown',
  text: 'The forecast does not have that for this time',
  score: null,
};

const SO = /** @type {const} */ ({ sure: 'yes', possible: 'maybe', none: 'no', unknown: 'unknown' });

/**
 * A figure as it is shown against the one that was asked about.
 * @param {number} figure
 * @param {NonNullable<Query['threshold']>} threshold
 * @returns {So}
 */
const against = (figure, { value, isOver }) =>
  figure === value ? 'maybe' : figure > value === isOver ? 'yes' : 'no';

/** @type {(kind: Parameters<typeof describeFinding>[0], asked: Asked) => string} */
const finding = (kind, { found, reader, span }) =>
  describeFinding(kind, found, reader, { within: span, whole: 'throughout' });

/**
 * Whether any of some kinds is found, with the words for each that is.
 * @param {Exclude<Kind, 'gaps'>[]} kinds
 * @param {string} none
 * @returns {Tell}
 */
const anyOf = (kinds, none) => (asked) => {
  const certainties = kinds.map((kind) => asked.found(kind).certainty);
  const certainty =
    /** @type {const} */ (['sure', 'possible']).find((each) => certainties.includes(each)) ?? certainties[0];
  if (certainty === 'unknown') return NOT_KNOWN;
  const told = kinds
    .filter((kind) => kind !== 'unstable' || !asked.found('thunder').worst)
    .map((kind) => finding(kind, asked));
  return {
    so: SO[certainty],
    text: told.filter(Boolean).join('. ') || none,
    score: { sure: 2, possible: 1, none: 0 }[certainty],
  };
};

/**
 * @param {'wet' | 'rain' | 'snow'} topic
 * @returns {Tell}
 */
const falling = (topic) => (asked) => {
  const { found, span, reader, query } = asked;
  // Rain that freezes is still rain.
  const kinds = /** @type {const} */ ({ wet: ['wet'], rain: ['rain', 'ice'], snow: ['snow'] })[topic];
  const { so } = anyOf([...kinds], '')(asked);
  if (so === 'unknown') return NOT_KNOWN;
  const amounts = { rain: span.rain, ice: found('rain').worst ? 0 : span.rain, snow: span.snow };
  const lines = /** @type {const} */ (['rain', 'ice', 'snow']).flatMap((kind) => {
    if (!found(kind).worst) return [];
    const figure = (kind === 'snow' ? formatSnow : formatPrecip)(amounts[kind], reader);
    const amount =
      amounts[kind] >= LIMITS.shown.amount
        ? `, ${figure}${found(kind).certainty === 'sure' ? '' : ' if it comes'}`
        : '';
    return finding(kind, asked) + amount;
  });
  const chance =
    Number(span.chance) >= LIMITS.littleChance ? `, with a ${formatPercent(span.chance)} chance of rain` : '';
  const storms = finding('thunder', asked);
  const dry = `It looks dry${storms ? '' : chance}`;
  const told = [so === 'no' && (lines.length ? `No ${topic} is forecast` : dry), ...lines, storms]
    .filter(Boolean)
    .join('. ');

  const isSnow = topic === 'snow' || (topic === 'wet' && span.snow > span.rain);
  const amount = isSnow ? span.snow : span.rain;
  const score = amount + (span.chance ?? 0) / 1000 + Number(so !== 'no') / 10;
  if (!query.threshold)
    return { so: so === 'no' && storms && topic !== 'snow' ? 'maybe' : so, text: told, score };
  const perUnit =
    rainUnitOf(reader) === 'in' ? 25.4 : query.unit === 'cm' || (isSnow && !query.unit) ? 10 : 1;
  const isSo = against((isSnow ? 10 * amount : amount) / perUnit, query.threshold);
  return {
    so: so === 'maybe' && (isSo === 'yes') === query.threshold.isOver ? 'maybe' : isSo,
    text: told,
    score,
  };
};

/** @type {Tell} */
function frost(asked) {
  const told = anyOf(['frost'], '')(asked);
  const { low } = asked.span;
  if (low === null || !asked.span.hasTemperatures) return NOT_KNOWN;
  // The finding is for a frost after a thaw. A day that stays frozen has none, and is freezing all the same.
  const so = low <= 0 ? 'yes' : told.so;
  return { so, text: [told.text, temperaturesOf(asked)].filter(Boolean).join('. '), score: -low };
}

/**
 * @param {boolean} wantsSun
 * @returns {Tell}
 */
const sky =
  (wantsSun) =>
  ({ outlook, span, part }) => {
    const all = stepsIn(outlook, span.start, span.end);
    const steps = all.some(({ hour }) => hour.isDay) ? all.filter(({ hour }) => hour.isDay) : all;
    if (!span.hasConditions) return NOT_KNOWN;
    const open = { clear: 1, partly: 0.5 };
    const lengths = steps.map(({ start, end, condition }) => [
      end - start,
      open[/** @type {'clear'} */ (groupOf(condition))] ?? 0,
    ]);
    const share =
      lengths.reduce((sum, [length, each]) => sum + length * each, 0) /
      lengths.reduce((sum, [length]) => sum + length, 0);
    const isDark = !steps[0].hour.isDay;
    const index = LIMITS.asked.sunShares.filter((from) => share >= from).length;
    const words = isDark
      ? ['Cloudy', 'Mostly cloudy', 'Partly cloudy', 'Mostly clear']
      : ['Cloudy', 'Mostly cloudy', 'A mix of sun and cloud', 'Mostly sunny'];
    const label = part.kind === 'moment' ? labelOf(span) : words[index];
    /** @type {So[]} */
    const answers = wantsSun ? ['no', 'no', 'maybe', 'yes'] : ['yes', 'yes', 'maybe', 'no'];
    return {
      so: answers[index],
      text: `${label}${isDark && wantsSun ? ', while the sun is down' : ''}`,
      score: wantsSun ? share : -share,
      ...(isDark && wantsSun && { so: undefined }),
    };
  };

/** @param {Asked} asked */
const hoursIn = ({ outlook, span, part }) =>
  hoursBetween(outlook, span.start, part.kind === 'moment' ? span.start + 1 : span.end);

/** @type {Tell} */
function wind(asked) {
  const { span, reader, query, part } = asked;
  const hours = hoursIn(asked).filter((hour) => hour.wind !== null);
  const gust = part.kind === 'moment' ? (hours[0]?.gust ?? null) : span.gust;
  if (hours.length === 0 || gust === null) return NOT_KNOWN;
  const [{ wind: speed, windDir }] = hours;
  const text =
    part.kind === 'moment'
      ? `${formatWind(speed, reader)}${windDir === null ? '' : ` from ${compassPoint(windDir)}`}, with gusts to ${formatWind(gust, reader)}`
      : describeShape('wind', hours, reader).slice(0, -1);
  const { threshold } = query;
  if (!threshold) return { so: gust >= LIMITS.gust.blustery ? 'yes' : 'no', text, score: gust };
  // Where only the gusts pass the figure, it depends on which was meant.
  const [steady, gusting] = [Math.max(...hours.map((hour) => Number(hour.wind))), gust].map((kmh) =>
    against(Number(formatSpeed(kmh, reader)), threshold),
  );
  return { so: steady === gusting ? steady : 'maybe', text, score: gust };
}

/**
 * A measure of the chart, in the chart's own words.
 * @param {MeasureId} id
 * @param {(hours: HourView[], most: number, asked: Asked) => So | undefined} judge
 * @returns {Tell}
 */
const measured = (id, judge) => (asked) => {
  const { valueOf, label, figures } = MEASURES[id];
  const { reader, query, part } = asked;
  const hours = hoursIn(asked);
  const known = hours.filter((hour) => valueOf(hour) !== null);
  if (known.length === 0) return NOT_KNOWN;
  const most = Number(valueOf(/** @type {HourView} */ (highest(known, valueOf))));
  const text =
    part.kind === 'moment'
      ? capitalised(figures(known[0], reader).join(id === 'humidity' || id === 'visibility' ? ' ' : ', '))
      : describeShape(id, hours, reader).slice(0, -1);
  const shown = known.map((hour) => parseFloat(label(hour, reader)));
  const { threshold } = query;
  const so =
    threshold?.value && id !== 'pollen'
      ? against((threshold.isOver ? Math.max : Math.min)(...shown), threshold)
      : judge(known, most, asked);
  return { so: so === 'no' && known.length < hours.length ? 'unknown' : so, text, score: most };
};

/** @type {(isSo: boolean) => So} */
const yesIf = (isSo) => (isSo ? 'yes' : 'no');

/** @type {Tell} */
function air(asked) {
  const { outlook, found, part } = asked;
  const told = measured('air', () => SO[found('air').certainty])(asked);
  if (found('air').worst && (told.so === 'unknown' || found('air').worst?.isAssumed))
    return anyOf(['air'], '')(asked);
  return told === NOT_KNOWN && outlook.air && part.start <= outlook.now
    ? measured('air', () => 'no')({ ...asked, part: { ...part, kind: 'moment' } })
    : told;
}

/** @type {Tell} */
function pollen(asked) {
  const told = measured('pollen', (hours) =>
    yesIf(['High', 'Very high'].includes(POLLEN_LEVELS[pollenIn(hours)[0]?.level])),
  )(asked);
  return told === NOT_KNOWN
    ? {
        ...told,
        text: 'There is no pollen forecast for this place and time. It covers four days, in Europe and in season',
      }
    : told;
}

/**
 * @param {'sunrise' | 'sunset'} kind
 * @returns {Tell}
 */
const sunTime =
  (kind) =>
  ({ outlook, part, reader }) => {
    // A night ends with the sunrise of the next date.
    const date = part.kind === 'night' && kind === 'sunrise' ? localDate(part.end, outlook.zone) : part.date;
    const day = outlook.summaries.find((each) => each.date === date);
    const time = day?.[kind] ?? null;
    if (day?.polar) return { text: `The sun does not ${day.polar === 'day' ? 'set' : 'rise'}` };
    if (time === null) return NOT_KNOWN;
    return {
      text: `${capitalised(kind)} ${time < outlook.now ? 'was' : 'is'} at ${formatClock(time, outlook.zone, reader.hour12)} ${nameOfDate(date, localDate(outlook.now, outlook.zone))}`,
    };
  };

/** @type {Tell} */
function weather(asked) {
  const { outlook, part, span, found, reader } = asked;
  const day = part.kind === 'day' ? dayOf(outlook, part.date) : undefined;
  const figures = day ?? span;
  if (figures.high === null && figures.condition === null) return NOT_KNOWN;
  const condition = part.name === 'now' ? outlook.present.condition : figures.condition;
  const details = describeCompared({ ...figures, found, span }, reader)
    .replace(/ · (?=[\d<])/g, ', ')
    .split(' · ')
    .map(capitalised);
  const skies = ['clear', 'partly', 'cloudy', 'fog'].includes(groupOf(condition) ?? '')
    ? [labelOf({ condition, isPossible: false })]
    : [];
  const comfort = comfortOf({ ...figures, found });
  return {
    text: [...skies, temperaturesOf(asked), ...details].join('. '),
    // Only what Places could call best can be the better of two.
    score: comfort !== null && isInviting(found) && Number(span.gust) < LIMITS.gust.spoiling ? comfort : null,
  };
}

/**
 * The opposite answer.
 * @param {So | undefined} so
 * @returns {So | undefined}
 */
export const opposite = (so) => (so === 'yes' ? 'no' : so === 'no' ? 'yes' : so);

const WET = /** @type {AlertType[]} */ (['thunderstorm', 'heavy_rain', 'freezing_rain', 'heavy_snow']);
const strongSun = measured('uv', (_hours, most) =>
  most >= LIMITS.highUv ? 'yes' : most >= LIMITS.asked.someUv ? 'maybe' : 'no',
);

/**
 * `name` is for the chip, `most` and `least` name the ends of a comparison, and `warned` are the official warnings
 * beside which the answer is never no.
 * @type {Partial<Record<Topic, { name: string, tell: Tell, chart?: MeasureId, most?: string, least?: string, warned?: AlertType[] }>>}
 */
export const TOPICS = {
  weather: { name: 'Weather', tell: weather, chart: 'temp', most: 'best' },
  rain: {
    name: 'Rain',
    tell: falling('rain'),
    chart: 'temp',
    most: 'wettest',
    least: 'driest',
    warned: WET.slice(0, 3),
  },
  temp: { name: 'Temperature', tell: temperature(), chart: 'temp', most: 'warmest', least: 'coldest' },
  wind: {
    name: 'Wind',
    tell: wind,
    chart: 'wind',
    most: 'windiest',
    least: 'calmest',
    warned: ['damaging_wind'],
  },
  snow: {
    name: 'Snow',
    tell: falling('snow'),
    chart: 'temp',
    most: 'snowiest',
    least: 'least snowy',
    warned: ['heavy_snow'],
  },
  thunder: {
    name: 'Thunder',
    tell: anyOf(['thunder', 'unstable'], 'No thunder is forecast'),
    chart: 'temp',
    most: 'stormiest',
    warned: ['thunderstorm'],
  },
  frost: { name: 'Frost', tell: frost, chart: 'temp', most: 'coldest' },
  ice: {
    name: 'Ice',
    tell: anyOf(
      ['ice', 'icyRoads'],
      'No freezing rain is forecast, nor a freeze after rain. Ice that is already there is not known',
    ),
    chart: 'temp',
    warned: ['freezing_rain'],
  },
  fog: { name: 'Fog', tell: anyOf(['fog'], 'No fog is forecast'), most: 'foggiest' },
  sun: { name: 'Sun', tell: sky(true), most: 'sunniest', least: 'cloudiest' },
  uv: {
    name: 'UV',
    tell: measured('uv', (_hours, most) => yesIf(most >= LIMITS.highUv)),
    chart: 'uv',
    most: 'highest',
    least: 'lowest',
  },
  air: { name: 'Air', tell: air, chart: 'air', most: 'worst', least: 'cleanest' },
  pollen: { name: 'Pollen', tell: pollen, chart: 'pollen', most: 'worst', least: 'lowest' },
  humidity: {
    name: 'Humidity',
    tell: measured('humidity', () => undefined),
    chart: 'humidity',
    most: 'most humid',
    least: 'least humid',
  },
  pressure: {
    name: 'Pressure',
    tell: measured('pressure', (hours, _most, { query: { threshold }, part }) =>
      threshold && part.kind !== 'moment'
        ? yesIf(Number(pressureSwing(hours)?.change) * (threshold.isOver ? 1 : -1) >= LIMITS.pressure.marked)
        : undefined,
    ),
    chart: 'pressure',
  },
  sunset: { name: 'Sunset', tell: sunTime('sunset') },
  sunrise: { name: 'Sunrise', tell: sunTime('sunrise') },
  wet: {
    name: 'Rain or snow',
    tell: falling('wet'),
    chart: 'temp',
    most: 'wettest',
    least: 'driest',
    warned: WET,
  },
  dry: {
    name: 'Staying dry',
    tell: falling('wet'),
    chart: 'temp',
    most: 'wettest',
    least: 'driest',
    warned: WET,
  },
  umbrella: { name: 'Umbrella', tell: falling('wet'), chart: 'temp', warned: WET },
  hail: {
    name: 'Hail',
    tell: (asked) => ({
      ...anyOf(['hail'], 'No hail is forecast')(asked),
      ...(asked.found('hail').worst && { so: 'maybe' }),
    }),
    warned: ['hail'],
  },
  cloud: { name: 'Cloud', tell: sky(false), most: 'cloudiest', least: 'sunniest' },
  hot: {
    name: 'Heat',
    tell: temperature('hot'),
    chart: 'temp',
    most: 'warmest',
    least: 'coolest',
    warned: ['dangerous_heat'],
  },
  warm: { name: 'Warmth', tell: temperature('warm'), chart: 'temp', most: 'warmest', least: 'coolest' },
  cold: {
    name: 'Cold',
    tell: temperature('cold'),
    chart: 'temp',
    most: 'coldest',
    least: 'mildest',
    warned: ['dangerous_cold'],
  },
  warmer: { name: 'Warmer', tell: warmerThanBefore(1), most: 'warmest' },
  colder: { name: 'Colder', tell: warmerThanBefore(-1), most: 'coldest' },
  coat: { name: 'Coat', tell: (asked) => coat(asked, falling('wet')(asked)), chart: 'temp' },
  layers: { name: 'What to wear', tell: (asked) => layers(asked, falling('wet')(asked)), chart: 'temp' },
  sunscreen: { name: 'Sunscreen', tell: strongSun, chart: 'uv' },
  visibility: { name: 'Visibility', tell: measured('visibility', () => undefined), chart: 'visibility' },
  moon: {
    name: 'Moon',
    tell({ span, outlook }) {
      const { name, lit, next } = moonAt(span.start);
      return {
        text: `${name}, ${formatPercent(lit)} lit. ${next.name} on ${formatDate(localDate(next.time, outlook.zone))}`,
      };
    },
  },
};

/**
 * What a question's topic says of one part.
 * @param {Omit<Asked, 'found'>} asked
 * @returns {Told}
 */
export function tell(asked) {
  const { tell: tellTopic, warned = [] } = TOPICS[asked.query.topic] ?? { tell: weather };
  const found = findingsOf(asked.outlook, asked.span);
  const told = tellTopic({ ...asked, found });
  const isWarned = found('warning').spells.some(
    ({ warning }) => warning && warned.some((type) => isAbout(warning, type)),
  );
  // An agency knows what our forecast does not.
  return isWarned && told.so === 'no'
    ? { ...told, so: 'maybe', text: `${told.text}, but there is an official warning` }
    : told;
}
