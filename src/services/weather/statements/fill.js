// Facts hold no words. Each is put into words here, by the format that its wording names.
/** @import { Activity } from '../../contract/plans.js' */
/** @import { Condition } from '../conditions.js' */
/** @import { Spell } from '../outlook/spells.js' */
/** @import { Reader } from '../types.js' */
/** @import { Facts } from './types.js' */
import { isWet, labelOf } from '../conditions.js';
import { clockOfDay, formatDays } from '../dayWords.js';
import { capitalised, listed, nameOfFall } from '../findingWords.js';
import { LIMITS } from '../limits.js';
import { ACTIVITIES } from '../plans/activities.js';
import { aqiCategory } from '../scales.js';
import { formatSpan, formatSpells } from '../spanWords.js';
import {
  dayAhead,
  daysBetween,
  formatHour,
  HOUR,
  localDate,
  spokenPart,
  spokenTime,
  weekday,
} from '../time.js';
import {
  formatPercent,
  formatPrecip,
  formatSnow,
  formatTemp,
  formatTempChange,
  formatWind,
  rainUnitOf,
  formatPressure,
  unbroken,
} from '../units.js';

/** @type {Partial<Record<Condition, [day: string, night: string]>>} */
const SKIES = {
  clear: ['sunny', 'clear'],
  mostlyClear: ['mostly sunny', 'mostly clear'],
  partlyCloudy: ['partly cloudy', 'partly cloudy'],
  fog: ['foggy', 'foggy'],
};

/** @param {{ condition: Condition, isDay: boolean }} sky */
const formatSky = ({ condition, isDay }) => SKIES[condition]?.[Number(!isDay)] ?? 'cloudy';

/**
 * Nobody says "8.2 mm" of a forecast.
 * @type {(mm: number, reader: Reader) => string}
 */
const formatRain = (mm, reader) =>
  formatPrecip(rainUnitOf(reader) === 'mm' && mm >= 2 ? Math.round(mm) : mm, reader);

/**
 * "light rain", "showers" or "heavy snow".
 * @param {Spell} spell
 */
function formatFall(spell) {
  const isGraded = (spell.fall === 'rain' || spell.fall === 'snow') && !spell.isFine && !spell.isShowery;
  return `${isGraded && spell.strength !== 'moderate' ? `${spell.strength} ` : ''}${nameOfFall(spell)}`;
}

/** @param {number} percent */
const formatChance = (percent) =>
  `${/^(8\d?|11|18)$/.test(String(Math.round(percent))) ? 'an' : 'a'} ${formatPercent(percent)} chance`;

/** @type {(name: string) => (temp: number | null, reader: Reader) => string} */
const figure = (name) => (temp, reader) =>
  temp === null ? `an unknown ${name}` : `a ${name} of ${formatTemp(temp, reader)}`;

/** @type {Record<string, (value: any, reader: Reader) => string>} */
const FORMATS = {
  /** Somebody else's words, in which a brace means nothing. */
  text: (text) => text,

  temp: formatTemp,
  high: figure('high'),
  low: figure('low'),
  change: formatTempChange,
  /** "2°", or "2° that feels like −4°". */
  felt: ({ temp, feels }, reader) =>
    formatTemp(temp, reader) +
    (temp - (feels ?? temp) >= LIMITS.change.felt ? ` that feels like ${formatTemp(feels, reader)}` : ''),
  /** "of 14° to 16°", or "near 15°". */
  temps(/** @type {number[]} */ values, reader) {
    const [low, high] = [Math.min, Math.max].map((pick) => formatTemp(pick(...values), reader));
    return low === high ? `near ${low}` : `of ${low} to ${high}`;
  },
  wind: formatWind,
  rain: formatRain,
  snow: formatSnow,
  air: (aqi, { airScale }) => aqiCategory(aqi, airScale).toLowerCase(),
  pressure: formatPressure,
  chance: formatChance,
  /** A day's chance, unless it would seem to deny what finer data has found. */
  odds({ chance, isSnow, isSure }) {
    const falls = isSnow ? 'snow' : 'rain';
    if (isSure && (chance ?? 0) < LIMITS.littleChance) return `some ${falls} to come`;
    return `${chance === null ? 'an unknown chance' : formatChance(chance)} of ${falls}`;
  },

  sky: formatSky,
  /** "clear at 2°" or "at 2° with rain". */
  start({ condition, isPossible, low }, reader) {
    const degrees = low === null ? 'at an unknown temperature' : `at ${formatTemp(low, reader)}`;
    if (isWet(condition))
      return `${degrees} with ${labelOf({ condition, isPossible })
        ?.toLowerCase()
        .replace(/^.*thunderstorm/, 'thunder')}`;
    return condition ? `${formatSky({ condition, isDay: false })} ${degrees}` : degrees;
  },
  fall: formatFall,
  /** "light rain", or for several spells "rain" or "rain and snow". */
  falls(/** @type {Spell[]} */ spells) {
    const all = spells.flatMap((spell) => [
      spell,
      ...(spell.turns && !spell.turns.isFine ? [spell.turns] : []),
    ]);
    const isFine = spells.every((spell) => spell.isFine);
    if (all.length === 1) return formatFall(spells[0]);
    return listed([...new Set(all.map(({ fall }) => nameOfFall({ fall, isFine })))]);
  },
  /** "about 3 hours". */
  length: (length) =>
    length < 1.5 * HOUR
      ? `${length < HOUR ? 'under' : 'about'} an hour`
      : `about ${Math.round(length / HOUR)} hours`,
  /** "thunderstorms with possible hail and gusts to 96 km/h". */
  storm({ hasHail, water, gust }, reader) {
    const brings = [
      hasHail && 'possible hail',
      water && `${formatRain(water, reader)} of rain`,
      gust && `gusts to ${formatWind(gust, reader)}`,
    ];
    return ['thunderstorms', listed(brings.flatMap((each) => each || []))].filter(Boolean).join(' with ');
  },
  /** "your 17:00 ride at Work". */
  plan(
    /** @type {{ activity: Activity, start: number, placeName?: string }} */ { activity, start, placeName },
    { now, zone, hour12 },
  ) {
    const what = ACTIVITIES[activity].noun + (placeName ? ` at ${placeName}` : '');
    return start <= now
      ? `the rest of your ${what}`
      : `your ${formatHour(start, zone, hour12)} ${what}${dayAhead(start, now, zone)}`;
  },

  time: (time, { now, zone, hour12 }) => spokenTime(time, now, zone, hour12),
  /** A time that someone may set, with its day if that is not the day of `from`. */
  move({ from, to }, { now, zone, hour12 }) {
    const isSameDay = localDate(from, zone) === localDate(to, zone);
    return formatHour(to, zone, hour12) + (isSameDay ? '' : dayAhead(to, now, zone) || ' today');
  },
  part: (time, { now, zone }) => spokenPart(time, now, zone),
  span: (span, reader) => formatSpan(span, reader),
  spans: (spells, reader) => formatSpells(spells, reader),
  warned: ({ warning, within }, reader) => formatSpan(warning, reader, { isExact: true, within }),

  // These are for a text about the week, or about a day that its screen names.
  day(date, { now, zone }) {
    const ahead = daysBetween(localDate(now, zone), date);
    // Six days ahead has the name of yesterday. But on a Monday, "next Sunday" would pass for another weekend.
    const isNext = ahead === 6 && weekday(date) !== 'Sunday';
    return ahead === 0 ? 'today' : `${isNext ? 'next ' : ''}${weekday(date)}`;
  },
  onDay: (date, reader) => formatDays([date], reader),
  nextDay: (date, { now, zone }) => (date === localDate(now, zone) ? 'today' : 'tomorrow'),
  days: (dates, reader) => formatDays(dates, reader),
  nights: (dates, reader) => formatDays(dates, reader, 'night'),
  clock: clockOfDay,
  times: ({ spells, within }, reader) => formatSpells(spells, reader, { within }),
};

/**
 * Makes sentences of a wording and its facts.
 * @param {string} wording
 * @param {Facts} facts
 * @param {Reader} reader
 */
export const fill = (wording, facts, reader) =>
  wording.replace(/\{(\w+):(\w+)\}/g, (_, name, format, position) => {
    const words = unbroken(FORMATS[format](facts[name], reader));
    return position === 0 || wording.endsWith('. ', position) ? capitalised(words) : words;
  });
