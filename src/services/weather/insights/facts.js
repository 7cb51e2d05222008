/** @import { Reading } from '../../contract/fields.js' */
/** @import { Snapshot } from '../../contract/forecast.js' */
/** @import { Facts, Figure, Figures, InsightKind, Step } from './types.js' */
import { rainOutlook } from '../rain.js';
import { daysFrom } from '../snapshot.js';
import { STORM_HOURS, stormRisk } from '../storm.js';
import { sunEvents } from '../sun.js';
import { addDays, DAY, floorTo, HOUR, localDate } from '../time.js';
import { LEVELS } from './fill.js';
import { findHazards } from './hazards.js';
import { outlineNotes, outlineParts, outlineRain, wetness } from './outline.js';
import { dayClock, isLate, partAt } from './parts.js';
import { highest, stepsIn, timeline } from './timeline.js';

const SHORTEST_DRY_STRETCH = 2 * HOUR;
const WINDY_GUST = 40;
const WINDY_SHEAR = 30;

/** The first dry daylight, worth going out for, after the first rain. @param {Step[]} steps */
function dryStretch(steps) {
  const firstWet = steps.findIndex((step) => step.wet);
  let start = null;
  for (const step of firstWet < 0 ? [] : steps.slice(firstWet)) {
    if (step.notDry === 0 && step.daylight) start ??= step.time;
    else if (start !== null && step.time - start >= SHORTEST_DRY_STRETCH) return { start, end: step.time };
    else start = null;
  }
  return null;
}

/** @param {Step[]} steps */
function lowestTemp(steps) {
  const temps = steps.map((step) => step.temp);
  return temps.length && temps.every((temp) => temp !== null) ? Math.min(...temps) : null;
}

/** @param {ReturnType<typeof readForecast>} forecast @param {Step[]} window @returns {Figures} */
function readFigures({ now, at, steps, days, today, tomorrow, outlook: { spell }, risk }, window) {
  const most = (/** @type {'gust' | 'uv' | 'chance'} */ name) => highest(window.map((step) => step[name]));
  const sun = sunEvents(days, now, now + DAY);
  const dry = window.some((step) => step.wet) ? dryStretch(steps) : null;
  const thunder = window.find((step) => step.thunder);
  /** @type {Record<Figure, Reading | undefined>} */
  const figures = {
    temp: steps[0].temp,
    feelsLike: steps[0].feels,
    high: today?.max,
    low: today?.min,
    tonightLow: lowestTemp(stepsIn(steps, at(18), at(32))),
    tomorrowHigh: tomorrow?.max,
    tomorrowLow: tomorrow?.min,
    gust: most('gust'),
    uv: most('uv'),
    aqi: steps[0].aqi,
    rainChance: most('chance'),
    rainStart: spell && spell.start > now ? spell.start : null,
    rainEnd: spell?.end && spell.end <= at(48) ? spell.end : null,
    dryStart: dry?.start,
    dryEnd: dry?.end,
    sunrise: sun.find((event) => event.kind === 'sunrise')?.time,
    sunset: sun.find((event) => event.kind === 'sunset')?.time,
    thunderTime: thunder && thunder.time > now ? thunder.time : null,
    peakTime: steps[0].level ? risk.peak?.time : null,
    level: steps[0].level,
  };
  return Object.fromEntries(Object.entries(figures).filter(([, value]) => typeof value === 'number'));
}

/** What both kinds of insight rest on. @param {Snapshot} snapshot @param {number} now */
function readForecast(snapshot, now) {
  const { zone } = snapshot;
  const at = dayClock(now, zone);
  const days = daysFrom(snapshot, now);
  const date = localDate(now, zone);
  const [today, tomorrow] = [date, addDays(date, 1)].map((each) => days.find((day) => day.date === each));
  const outlook = rainOutlook(snapshot, now);
  const risk = stormRisk(snapshot, now);

  const [high, nextHigh] = [today?.max ?? null, tomorrow?.max ?? null];
  const constants = {
    warming: high === null || nextHigh === null ? null : Math.round(nextHigh) - Math.round(high),
    level: risk.peak && LEVELS.indexOf(risk.peak.level),
  };
  const steps = timeline(snapshot, { now, midnight: at(24), until: at(48) }, outlook, constants);

  return { now, at, steps, outlook, days, today, tomorrow, risk };
}

/** Home asks four times a minute: two cards, each for its key and its text. @type {WeakMap<Snapshot, ReturnType<typeof readForecast>>} */
const lastRead = new WeakMap();

/** @param {InsightKind} kind @param {Snapshot} snapshot @param {number} now @returns {Facts} */
export function factsOf(kind, snapshot, now) {
  const remembered = lastRead.get(snapshot);
  const forecast = remembered?.now === now ? remembered : readForecast(snapshot, now);
  lastRead.set(snapshot, forecast);

  const { source, zone } = snapshot;
  const { at, steps, outlook, risk } = forecast;
  const part = partAt(now, at);
  const stormEnd = snapshot.hours.start + floorTo(now - snapshot.hours.start, HOUR) + STORM_HOURS * HOUR;
  const briefingEnd = isLate(part) ? at(42) : part === 'afternoon' ? at(30) : at(24);
  const until = kind === 'storm' ? stormEnd : briefingEnd;
  const window = stepsIn(steps, now, until);

  return {
    kind,
    source,
    zone,
    now,
    until,
    steps,
    figures: readFigures(forecast, window),
    outline: {
      part,
      hazards: findHazards(kind, window).map(({ name, step }) => ({ name, part: partAt(step.time, at) })),
      rain: outlineRain(steps, window, outlook, at),
      parts: outlineParts(steps, until, at),
      notes: outlineNotes(window, at),
      storm: {
        level: risk.peak?.level ?? null,
        peakPart: risk.peak && partAt(Math.max(now, risk.peak.time), at),
        unstable: risk.unstable,
        windy: window.some((step) => (step.wind ?? 0) >= WINDY_GUST || (step.shear ?? 0) >= WINDY_SHEAR),
        rain: wetness(window),
        hail: window.some((step) => step.hail),
        partial: risk.partial,
      },
    },
  };
}

/** Whether there is enough to ask a model about. @param {Facts} facts */
export const isWorthWriting = ({ kind, outline }) =>
  kind === 'storm'
    ? outline.storm.level !== null && outline.storm.level !== 'low'
    : outline.parts.some((part) => part.warmth !== null || part.rain !== null || part.sky !== null);

/** All that a model would be told: the same for as long as the rounded facts are. @param {Facts} facts */
export function factsKey({ kind, source, zone, now, outline, figures }) {
  const { part, hazards, storm } = outline;
  const told = kind === 'storm' ? { part, hazards, storm } : { ...outline, storm: storm.hail };
  return JSON.stringify([kind, source, localDate(now, zone), told, Object.keys(figures)]);
}
