// The two kinds of spell that depend on what came before them.
/** @import { Spell } from './spells.js' */
/** @import { Interval, Outlook } from './types.js' */
import { groupOf } from '../conditions.js';
import { LIMITS } from '../limits.js';
import { addDays, clockOn, HOUR, localDate } from '../time.js';
import { lowest, runsOf } from './runs.js';
import { sampleAt, samplesIn, spanOf, stepsIn, usualSky } from './span.js';

/** A night runs between these hours of the place's clock. */
export const NIGHT = { from: 18, to: 24 + 8 };

/**
 * @param {import('./span.js').Sample[]} samples
 * @param {boolean} isPossible
 * @returns {Spell}
 */
function spellOver(samples, isPossible) {
  const coldest = lowest(samples, ({ temp }) => temp) ?? samples[0];
  const [start, end] = [samples[0].time, samples[samples.length - 1].time + HOUR];
  return { start, end, isPossible, value: Number(coldest.temp), peakAt: coldest.time, water: 0, snow: 0 };
}

/**
 * Where it drops below freezing within hours of rain.
 * @param {Outlook} outlook
 * @param {Interval} span
 */
export function icyRoadsOver(outlook, span) {
  const { within, lasts } = LIMITS.icyRoads;
  const earliest = span.start - lasts;
  if (!stepsIn(outlook, earliest - within, span.end).some(({ fall }) => fall === 'rain')) return [];
  const samples = samplesIn(outlook, earliest, span.end + lasts);
  return runsOf(samples, ({ temp }) => temp !== null && temp < 0).flatMap((run) => {
    const start = run[0].time;
    const isWet = stepsIn(outlook, start - within - 1, start).some(({ fall }) => fall === 'rain');
    // A run that was under way at the first sample began too long ago.
    if (!isWet || (run[0] === samples[0] && start > outlook.hours[0].time)) return [];
    return spellOver(
      run.filter(({ time }) => time + HOUR <= start + lasts),
      false,
    );
  });
}

/**
 * Frost on the night after a date, if that day was above freezing.
 * @param {Outlook} outlook
 * @param {string} date
 */
function frostAfter(outlook, date) {
  const at = clockOn(date, outlook.zone);
  const [from, to] = [Math.max(at(NIGHT.from), outlook.now), at(NIGHT.to)];
  const samples = from < to ? samplesIn(outlook, from, to) : [];
  const coldest = lowest(samples, ({ temp }) => temp);
  if (!coldest || Number(coldest.temp) > LIMITS.groundFrost.low) return [];
  const dayHigh = spanOf(outlook, at(6), from).high;
  if (dayHigh !== null && dayHigh <= 0) return [];

  const freezing = samples.filter(({ temp }) => temp !== null && temp <= 0);
  if (freezing.length) return spellOver(freezing, false);
  const around = stepsIn(outlook, coldest.time - 2 * HOUR, coldest.time + HOUR);
  const isCalm = around.every(
    ({ hour: { wind }, fall }) => !fall && wind !== null && wind <= LIMITS.groundFrost.wind,
  );
  return isCalm && groupOf(usualSky(around)) === 'clear' ? spellOver([coldest], true) : [];
}

/**
 * @param {Outlook} outlook
 * @param {Interval} span
 */
export function frostsOver(outlook, { start, end }) {
  const dates = [localDate(start - 12 * HOUR, outlook.zone)];
  while (dates[dates.length - 1] < localDate(end, outlook.zone))
    dates.push(addDays(dates[dates.length - 1], 1));
  return dates.flatMap((date) => frostAfter(outlook, date));
}

/** Two spells that are no further apart than this are the same frost. */
const SAME_NIGHT = 4 * HOUR;

/** @type {WeakMap<Outlook, Outlook>} */
const unblended = new WeakMap();

/**
 * Adds, as possible, what only the local model shows before the blend.
 * @param {(outlook: Outlook, span: Interval) => Spell[]} find It reads temperatures from the outlook's hours.
 * @returns {(outlook: Outlook, span: Interval) => Spell[]}
 */
export const orLocally = (find) => (outlook, span) => {
  const spells = find(outlook, span);
  if (!outlook.hours.some(({ shift }) => shift > 0)) return spells;
  const local = unblended.get(outlook) ?? {
    ...outlook,
    hours: outlook.hours.map((hour) => ({
      ...hour,
      temp: hour.temp === null ? null : hour.temp - hour.shift,
    })),
  };
  unblended.set(outlook, local);
  const isOwn = (/** @type {Spell} */ { start, end }) =>
    spells.every((each) => each.start - end > SAME_NIGHT || start - each.end > SAME_NIGHT);
  const more = find(local, span)
    .filter(isOwn)
    .map((spell) => ({
      ...spell,
      isPossible: true,
      value: sampleAt(outlook, spell.peakAt).temp ?? spell.value,
    }));
  return [...spells, ...more].sort((a, b) => a.start - b.start);
};
