// The rows of Places. They are findings on the same timeline as Home and Day detail, built only for the span on show.
/** @import { Snapshot } from '../contract/forecast.js' */
/** @import { RadarSeries } from '../contract/radar.js' */
/** @import { WarningSummary } from '../contract/warnings.js' */
/** @import { Findings } from './outlook/findings.js' */
/** @import { Outlook } from './outlook/types.js' */
/** @import { Preferences, Reader } from './types.js' */
import { dayFigures } from './dayWords.js';
import { capitalised, describeFinding, nameOf } from './findingWords.js';
import { LIMITS } from './limits.js';
import { boundsOf, dayOf } from './outlook/days.js';
import { findingsOf, hazardsIn, isDry, isInviting } from './outlook/findings.js';
import { outlookOver } from './outlook/outlook.js';
import { spanOf } from './outlook/span.js';
import { isDaylight } from './outlook/sun.js';
import { CLEAR_LEAD, comfortOf } from './outlook/week.js';
import { amountText } from './periodWords.js';
import { describeHighAndLow } from './temperatureLine.js';
import { ceilTo, clockOn, DAY, HOUR, spokenTime } from './time.js';
import { formatPercent, formatWind } from './units.js';

/** The hours of each part, on the place's own clock. */
export const PARTS = {
  all: { name: 'All day', hours: [0, 24] },
  morning: { name: 'Morning', hours: [6, 12] },
  afternoon: { name: 'Afternoon', hours: [12, 18] },
  evening: { name: 'Evening', hours: [18, 24] },
};

/** With more badges than this, none would stand out. */
const MOST_BEST = 3;

/** @typedef {keyof typeof PARTS} Part */
/** @typedef {{ snapshot: Snapshot, series?: RadarSeries | null, warnings?: WarningSummary[] }} PlaceData */
/** @typedef {Exclude<ReturnType<typeof comparedSpan>, 'over' | null>} Compared */

/**
 * What is left of one part of a day at a place. Null if that is beyond the forecast.
 * @param {PlaceData} data
 * @param {number} now
 * @param {{ date: string, part: Part }} choice
 */
export function comparedSpan(data, now, { date, part }) {
  const { zone } = data.snapshot;
  const [from, to] = PARTS[part].hours.map((hour) => ceilTo(clockOn(date, zone)(hour), HOUR));
  if (to <= now) return 'over';
  const outlook = outlookOver(data, now, boundsOf(date, { now, zone }));
  const day = dayOf(outlook, date);
  if (!day) return null;

  const span = part === 'all' ? day.rest : spanOf(outlook, Math.max(from, now), to);
  if (!span.hasTemperatures && part !== 'all') return null;
  const { high, low, condition, rain, snow, gust, chance } = part === 'all' ? day : span;
  const found = part === 'all' ? day.found : findingsOf(outlook, span);
  const isLight = [from + HOUR, to - 3 * HOUR].some((time) => isDaylight(outlook.summaries, time, zone));
  return {
    high,
    low,
    condition,
    rain,
    snow,
    gust,
    chance,
    zone,
    span,
    found,
    isBrief: outlook.isBrief,
    hours: { start: from, end: to },
    isDay: part === 'all' ? day.isDay : isLight,
    warning: found('warning').spells.at(0)?.warning,
  };
}

/**
 * The places that are clearly the best for being outside, or why none is. A leader whose forecast is brief may hide heat
 * or unstable air, so it is only `unsettled` until its whole forecast is there.
 * @template Key
 * @param {[Key, Compared | 'over' | null][]} rows
 * @returns {{ best: Key[], unsettled: Key[], why: string | null }}
 */
export function bestAmong(rows) {
  const known = rows.flatMap(([key, row]) => (row && row !== 'over' ? { key, row } : []));
  const fine = known
    .filter(({ row }) => isInviting(row.found) && Number(row.gust) < LIMITS.gust.spoiling)
    .flatMap(({ key, row }) => (comfortOf(row) === null ? [] : { key, row, comfort: Number(comfortOf(row)) }))
    .sort((a, b) => b.comfort - a.comfort);
  const leaders = fine.filter(({ comfort }) => comfort > fine[0].comfort - CLEAR_LEAD);
  if (known.length < 2) return { best: [], unsettled: [], why: null };
  if (leaders.length === 0) return { best: [], unsettled: [], why: 'No place is both dry and safe then.' };

  const first = leaders.slice(0, MOST_BEST);
  const unsettled = first.flatMap(({ key, row }) => (row.isBrief ? [key] : []));
  if (unsettled.length) return { best: [], unsettled, why: 'The best place is not known yet.' };
  if (leaders.length === known.length) return { best: [], unsettled, why: 'No place stands out.' };
  return { best: first.map(({ key }) => key), unsettled, why: null };
}

/** @param {Findings} found */
const describeDry = (found) => (isDry(found) ? 'Dry' : !found('thunder').worst && 'Rain unknown');

/**
 * "Rain from 16:00 to 18:00 · 1.4 mm · gusts 41 km/h", after its hazards.
 * @param {Pick<Compared, 'found' | 'span' | 'gust' | 'rain' | 'snow'>} row
 * @param {Reader} reader
 */
export function describeCompared(row, reader) {
  const { found, span, gust } = row;
  const describe = (/** @type {Parameters<typeof describeFinding>[0]} */ kind) =>
    describeFinding(kind, found, reader, { within: span, whole: 'throughout' });
  // A warning has a badge, and what falls is told next.
  const hazards = hazardsIn(found).filter((kind) => kind !== 'warning' && kind !== 'downpour');
  const falls = /** @type {const} */ (['rain', 'snow']).map(describe).filter(Boolean);
  const amounts = row.rain > 0 && row.snow > 0 ? dayFigures({ ...row, gust: null }, reader) : [];
  return [
    ...hazards.map(describe),
    ...(found('wet').worst ? falls : [describeDry(found)]),
    ...(amounts.length ? amounts : [amountText(row, reader)]),
    gust !== null && !hazards.includes('gale') && `gusts ${formatWind(gust, reader)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/**
 * @param {Outlook} outlook
 * @param {boolean} hour12
 */
function describeNextRain(outlook, hour12) {
  const { now, zone } = outlook;
  const found = findingsOf(outlook, { start: now, end: now + DAY });
  const { spells } = found('wet');
  const next = spells.find(({ isPossible }) => !isPossible) ?? spells.at(0);
  if (!next) return isDry(found) ? 'Dry for 24 hours' : describeDry(found) || 'Storms could form';
  const when = next.start > now ? `from ${spokenTime(next.start, now, zone, hour12)}` : 'now';
  const chance = next.isPossible && next.chance ? `, ${formatPercent(next.chance)}` : '';
  return `${capitalised(nameOf('wet', next))} ${when}${chance}`;
}

/**
 * A place's row for now.
 * @param {PlaceData} data
 * @param {number} now
 * @param {Preferences} preferences
 */
export function presentRow(data, now, preferences) {
  const outlook = outlookOver(data, now, { start: now, end: now + DAY });
  const { temp, condition, isDay, band } = outlook.present;
  const line = `${describeHighAndLow(outlook, preferences)} · ${describeNextRain(outlook, preferences.hour12)}`;
  return { temp, condition, isDay, band, line };
}
