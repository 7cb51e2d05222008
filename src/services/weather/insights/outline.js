/** @import { RainOutlook } from '../rain.js' */
/** @import { Reading } from '../../contract/fields.js' */
/** @import { Note, Part, PartOutline, RainOutline, Step } from './types.js' */
import { intensityOf } from '../rainLine.js';
import { PART_NAMES, partAt, PARTS } from './parts.js';
import { highest, meanOf, stepsIn } from './timeline.js';

/** @typedef {(hour: number) => number} DayClock */

const WARMTH = /** @type {const} */ ([
  [0, 'freezing'],
  [7, 'cold'],
  [14, 'cool'],
  [21, 'mild'],
  [28, 'warm'],
  [Infinity, 'hot'],
]);
const SKY = /** @type {const} */ ([
  [1.2, 'clear'],
  [2.3, 'partly'],
  [Infinity, 'cloudy'],
]);
const WIND = /** @type {const} */ ([
  [29, 'light'],
  [49, 'breezy'],
  [Infinity, 'windy'],
]);

/** Worth a mention, though no hazard. In order of rank. @type {Record<Note, (step: Step) => unknown>} */
const NOTES = {
  fog: (step) => step.fog,
  wind: (step) => (step.gust ?? 0) >= 50,
  frost: (step) => step.temp !== null && step.temp <= 0,
  air: (step) => Math.round(step.aqi ?? 0) > 100,
  uv: (step) => Math.round(step.uv ?? 0) >= 6,
  warmer: (step) => (step.warming ?? 0) >= 5,
  cooler: (step) => (step.warming ?? 0) <= -5,
  muggy: (step) => (step.dewPoint ?? 0) >= 19,
};

/** @template Label @param {readonly (readonly [number, Label])[]} bands @param {Reading} value */
const bandOf = (bands, value) =>
  value === null ? null : (bands.find(([upTo]) => value <= upTo)?.[1] ?? null);

/** Null unless all are known. @param {Step[]} steps @param {(step: Step) => Reading} value */
const mean = (steps, value) => (steps.some((step) => value(step) === null) ? null : meanOf(steps, value));

/** @param {Reading} value */
const rounded = (value) => value && Math.round(value);

/** @param {Step[]} steps @returns {PartOutline['rain']} */
export function wetness(steps) {
  if (steps.some((step) => step.wet)) return 'wet';
  if (steps.some((step) => step.notDry)) return 'possible';
  return steps.some((step) => step.wet === null) ? null : 'dry';
}

/** Each part of the day that begins before `until`. @param {Step[]} steps @param {number} until @param {DayClock} at @returns {PartOutline[]} */
export function outlineParts(steps, until, at) {
  return PART_NAMES.flatMap((part) => {
    const from = at(PARTS[part].from);
    const during = from < until ? stepsIn(steps, from, at(PARTS[part].to)) : [];
    if (!during.length) return [];
    const winds = during.map((step) => step.wind);
    return {
      part,
      rain: wetness(during),
      sky: bandOf(
        SKY,
        mean(during, (step) => step.cloud),
      ),
      warmth: bandOf(WARMTH, rounded(mean(during, (step) => rounded(step.temp)))),
      wind: winds.includes(null) ? null : bandOf(WIND, rounded(highest(winds))),
    };
  });
}

/** @param {Step[]} steps @param {DayClock} at @returns {{ name: Note, part: Part }[]} */
export const outlineNotes = (steps, at) =>
  /** @type {Note[]} */ (Object.keys(NOTES)).flatMap((name) => {
    const step = steps.find(NOTES[name]);
    return step ? [{ name, part: partAt(step.time, at) }] : [];
  });

/**
 * @param {Step[]} all A spell is described whole, even where it outlasts the insight's stretch.
 * @param {Step[]} steps The first of them, which the insight is about.
 * @param {RainOutlook} outlook
 * @param {DayClock} at
 * @returns {RainOutline}
 */
export function outlineRain(all, steps, outlook, at) {
  const firstIndex = steps.findIndex((step) => step.wet);
  if (firstIndex < 0) {
    const doubtful = steps.find((step) => step.notDry);
    return {
      state: doubtful ? 'possible' : wetness(steps) === 'dry' ? 'dry' : 'unknown',
      fall: doubtful?.fall ?? 'rain',
      strength: null,
      part: doubtful ? partAt(doubtful.time, at) : null,
      likely: false,
      returns: false,
    };
  }
  const rest = all.slice(firstIndex);
  const length = rest.findIndex((step) => !step.wet);
  const spell = length < 0 ? rest : rest.slice(0, length);
  return {
    state: outlook.state === 'drizzle' ? 'drizzle' : firstIndex === 0 ? 'now' : 'ahead',
    fall: spell[0].fall,
    strength: intensityOf(highest(spell.map((step) => step.rate)) ?? 0),
    part: partAt(spell[0].time, at),
    likely: spell.some((step) => step.surelyWet),
    returns: steps.slice(firstIndex + spell.length).some((step) => step.wet),
  };
}
