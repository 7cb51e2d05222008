/** @import { Spell } from '../rain.js' */
/** @import { StormRisk } from '../storm.js' */
/** @import { Day, Reading, Snapshot } from '../types.js' */
/** @import { Facts, Figure, Figures, InsightKind, Step } from './types.js' */
import { rainOutlook } from '../rain.js';
import { daysFrom } from '../snapshot.js';
import { STORM_HOURS, stormRisk } from '../storm.js';
import { sunEvents } from '../sun.js';
import { addDays, DAY, floorTo, HOUR, localDate } from '../time.js';
import { LEVELS } from './fill.js';
import { findHazards } from './hazards.js';
import { outlineNotes, outlineParts, outlineRain } from './outline.js';
import { dayClock, isLate, partAt } from './parts.js';
import { highest, stepsIn, timeline, trustAmounts } from './timeline.js';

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

/**
 * @param {Pick<Facts, 'now' | 'until' | 'steps'>} span
 * @param {{ days: Day[], today?: Day, tomorrow?: Day, spell: Spell | null, risk: StormRisk }} forecast
 * @param {(hour: number) => number} at
 * @returns {Figures}
 */
function readFigures({ now, until, steps }, { days, today, tomorrow, spell, risk }, at) {
  const window = stepsIn(steps, now, until);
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

/** @param {InsightKind} kind @param {Snapshot} snapshot @param {number} now @returns {Facts} */
export function factsOf(kind, snapshot, now) {
  const { source, zone } = snapshot;
  const at = dayClock(now, zone);
  const part = partAt(now, at);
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
  const steps = trustAmounts(timeline(snapshot, now, at(48), outlook, constants), at(24));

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
    figures: readFigures({ now, until, steps }, { days, today, tomorrow, spell: outlook.spell, risk }, at),
    outline: {
      part,
      hazards: findHazards(kind, window).map(({ name, step }) => ({ name, part: partAt(step.time, at) })),
      rain: outlineRain(window, outlook, at),
      parts: outlineParts(steps, until, at),
      notes: outlineNotes(window, at),
      storm: {
        level: risk.peak?.level ?? null,
        peakPart: risk.peak && partAt(Math.max(now, risk.peak.time), at),
        unstable: risk.unstable,
        windy: window.some((step) => (step.wind ?? 0) >= WINDY_GUST || (step.shear ?? 0) >= WINDY_SHEAR),
        wet: window.some((step) => step.wet),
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
