// The rows of Places. They are views of the same timeline as Home and Day detail, built only for the span on show.
/** @import { Snapshot } from '../contract/forecast.js' */
/** @import { RadarSeries } from '../contract/radar.js' */
/** @import { WarningSummary } from '../contract/warnings.js' */
/** @import { Span } from './outlook/span.js' */
/** @import { BareOutlook } from './outlook/types.js' */
/** @import { Preferences, Reader } from './types.js' */
import { isDangerous, isWet, labelOf } from './conditions.js';
import { dayFigures, formatWindow } from './dayWords.js';
import { FALLS } from './falls.js';
import { within } from './outlook/dayDetail.js';
import { boundsOf, dayOf } from './outlook/days.js';
import { LIMITS } from './outlook/events.js';
import { timelineOver } from './outlook/outlook.js';
import { highest } from './outlook/runs.js';
import { spanOf } from './outlook/span.js';
import { episodesOf } from './outlook/spells.js';
import { isDaylight } from './outlook/sun.js';
import { BEST, comfortOf, UNSETTLED } from './outlook/week.js';
import { amountText } from './periodWords.js';
import { describeHighAndLow } from './temperatureLine.js';
import { ceilTo, clockOn, DAY, formatHour, HOUR, spokenTime } from './time.js';
import { formatPercent, formatWind } from './units.js';
import { warningsDuring } from './warnings.js';

/** The hours of each part, on the place's own clock. */
export const PARTS = {
  all: { name: 'All day', hours: [0, 24] },
  morning: { name: 'Morning', hours: [6, 12] },
  afternoon: { name: 'Afternoon', hours: [12, 18] },
  evening: { name: 'Evening', hours: [18, 24] },
};

/** @typedef {keyof typeof PARTS} Part */
/** @typedef {{ snapshot: Snapshot, series?: RadarSeries | null, warnings?: WarningSummary[] }} PlaceData */
/** @typedef {Exclude<ReturnType<typeof comparedSpan>, 'over' | null>} Compared */

/**
 * What is left of one part of a day at a place. Null if that is beyond the forecast.
 * @param {PlaceData} data
 * @param {number} now
 * @param {{ date: string, part: Part }} choice
 */
export function comparedSpan({ snapshot, series, warnings = [] }, now, { date, part }) {
  const { zone } = snapshot;
  const whole = boundsOf(date, { now, zone });
  const [from, to] = PARTS[part].hours.map((hour) => ceilTo(clockOn(date, zone)(hour), HOUR));
  if (to <= now) return 'over';
  const timeline = timelineOver(snapshot, now, series, whole);
  const day = dayOf(timeline, date);
  if (!day) return null;

  const span = part === 'all' ? day.rest : spanOf(timeline, Math.max(from, now), to);
  if (!span.hasTemperatures && part !== 'all') return null;
  const bounds = { start: span.start, end: to };
  const { high, low, condition, isPossible, rain, snow, gust, chance } = part === 'all' ? day : span;
  return {
    ...{ high, low, condition, isPossible, rain, snow, gust, chance, from, to, zone },
    isDay:
      part === 'all'
        ? day.isDay
        : isDaylight(timeline.summaries, from + HOUR, zone) ||
          isDaylight(timeline.summaries, to - 3 * HOUR, zone),
    isDry: span.isDry && Number(span.chance) < UNSETTLED,
    wet: episodesOf(timeline, bounds.start, to).map((spell) => within(spell, bounds)),
    warning: warningsDuring(warnings, bounds.start, to).at(0),
    hasBadAir: Number(timeline.air?.aqi) > LIMITS.poorAir && from < now + DAY,
  };
}

/**
 * The one place that is clearly the best for being outside, if there is one.
 * @template Key
 * @param {[Key, Compared | 'over' | null][]} rows
 * @returns {Key | undefined}
 */
export function bestAmong(rows) {
  const scored = rows.flatMap(([key, row]) => {
    if (!row || row === 'over') return [];
    const comfort = comfortOf(row, row.isDry);
    return comfort !== null ? { key, row, comfort } : [];
  });
  const [first, second] = scored.sort((a, b) => b.comfort - a.comfort);
  if (!second || first.comfort < second.comfort + BEST.lead) return undefined;
  const { isDry, warning, hasBadAir, gust, high, low } = first.row;
  const isBearable = Number(high) < LIMITS.heat && Number(low) > LIMITS.cold && Number(gust) < BEST.gust;
  return isDry && isBearable && !warning && !hasBadAir ? first.key : undefined;
}

/**
 * "Dry", or why that cannot be said of a span in which nothing is timed.
 * @param {Pick<Span, 'condition' | 'isPossible' | 'chance' | 'isDry'>} span
 */
function describeUntimed(span) {
  if (isWet(span.condition)) return String(labelOf(span));
  if (Number(span.chance) >= UNSETTLED) return `Showers possible, ${formatPercent(span.chance)}`;
  return span.isDry ? 'Dry' : 'Rain unknown';
}

/**
 * "Showers from 16:00 to 18:00 · 1.4 mm · gusts 41 km/h".
 * @param {Compared} row
 * @param {Reader} reader
 */
export function describeCompared(row, reader) {
  const { wet, condition, gust } = row;
  const parts = [];
  if (wet.length) {
    const [first, last] = [wet[0], wet[wet.length - 1]];
    const window = {
      ...last,
      start: first.start,
      hasBegun: first.hasBegun,
      isBroken: last.isBroken || wet.length > 1,
    };
    const { name } = FALLS[(highest(wet, ({ water }) => water) ?? first).fall];
    const when =
      window.hasBegun && window.goesOn
        ? window.isBroken
          ? 'on and off'
          : 'throughout'
        : formatWindow(window, reader);
    // The times are those of all that falls, of which thunder or ice may be a short part.
    parts.push(isDangerous(condition) && labelOf(row) !== name && labelOf(row), `${name} ${when}`);
  } else parts.push(describeUntimed(row));
  const amounts = row.rain > 0 && row.snow > 0 ? dayFigures({ ...row, gust: null }, reader) : [];
  parts.push(...(amounts.length ? amounts : [amountText(row, reader)]));
  return [...parts, gust !== null && `gusts ${formatWind(gust, reader)}`].filter(Boolean).join(' · ');
}

/**
 * "12:00–18:00".
 * @param {Compared} row
 * @param {boolean} hour12
 */
export const describeHours = ({ from, to, zone }, hour12) =>
  [from, to].map((time) => formatHour(time, zone, hour12)).join('–');

/**
 * @param {BareOutlook} timeline
 * @param {boolean} hour12
 */
function describeNextRain(timeline, hour12) {
  const { now, zone } = timeline;
  const next = episodesOf(timeline).find(({ start }) => start < now + DAY);
  if (!next) {
    const words = describeUntimed(spanOf(timeline, now, now + DAY));
    return words === 'Dry' ? 'Dry for 24 hours' : words;
  }
  const { name } = FALLS[next.fall];
  return next.start > now ? `${name} from ${spokenTime(next.start, now, zone, hour12)}` : `${name} now`;
}

/**
 * A place's row for now.
 * @param {PlaceData} data
 * @param {number} now
 * @param {Preferences} preferences
 */
export function presentRow({ snapshot, series }, now, preferences) {
  const timeline = timelineOver(snapshot, now, series, { start: now, end: now + DAY });
  const { temp, condition, isDay, band } = timeline.present;
  const line = `${describeHighAndLow(timeline, preferences)} · ${describeNextRain(timeline, preferences.hour12)}`;
  return { temp, condition, isDay, band, line };
}
