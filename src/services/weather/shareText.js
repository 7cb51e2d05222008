// A day or a plan as a few lines for someone who does not have the app, and so knows neither its units nor its age.
/** @import { DayDetail } from './outlook/dayDetail.js' */
/** @import { Judged } from './plans/judge.js' */
/** @import { WeatherView } from './types.js' */
import { describeRanges } from './blend/sureness.js';
import { groupOf } from './conditions.js';
import { dayFigures, describeDay } from './dayWords.js';
import { describeFinding } from './findingWords.js';
import { reasonOf, VERDICT_NAMES } from './plans/words.js';
import { readerOf } from './reader.js';
import { SOURCE_WARNINGS } from './sources.js';
import { formatRange } from './spanWords.js';
import { formatClock, formatDate, localDate, weekday } from './time.js';
import { formatTemp } from './units.js';

/** @param {string} date */
const dateInWords = (date) => `${weekday(date)} ${formatDate(date)}`;

/**
 * Ends some lines with their unit, age and source.
 * @param {(string | false)[]} lines
 * @param {WeatherView} view
 */
export function signed(lines, { outlook: { fetchedAt, zone, source }, preferences }) {
  const made = `${formatDate(localDate(fetchedAt, zone), 'short')}, ${formatClock(fetchedAt, zone, preferences.hour12)}`;
  const degrees = preferences.units === 'metric' ? '°C' : '°F';
  return [
    ...lines,
    source !== 'live' && `${SOURCE_WARNINGS[source]}.`,
    `In ${degrees}, as of ${made}. Ai Weather Forecast, with data from Open-Meteo.com`,
  ]
    .filter(Boolean)
    .join('\n');
}

/**
 * @param {DayDetail} day
 * @param {string} placeName
 * @param {WeatherView} view
 */
export function dayToShare(day, placeName, view) {
  const reader = readerOf(view);
  const hazards = day.hazards
    // The day's own line already tells the storms or the ice that name it.
    .filter((kind) => kind !== groupOf(day.condition))
    .map((kind) => describeFinding(kind, day.found, reader, { within: day.rest }));
  const weather = [describeDay(day, reader), ...hazards, dayFigures(day, reader).join(', ')].filter(Boolean);
  const ranges = describeRanges(view.outlook, day, reader);
  return signed(
    [
      `${placeName}, ${dateInWords(day.date)}`,
      `${formatTemp(day.high, reader)} / ${formatTemp(day.low, reader)}. ${weather.join('. ')}.`,
      ranges && `${ranges}.`,
    ],
    view,
  );
}

/**
 * @param {Judged} judged
 * @param {{ title: string, placeName: string }} names
 * @param {WeatherView} view
 */
export function planToShare({ window, verdict, isEarly }, { title, placeName }, view) {
  const reader = readerOf(view);
  return signed(
    [
      `${title}: ${placeName}, ${dateInWords(window.date)}, ${formatRange(window, reader)}`,
      `${VERDICT_NAMES[verdict.level]}. ${reasonOf(verdict, reader)}`,
      isEarly && 'This is an early outlook, and may well change.',
    ],
    view,
  );
}
