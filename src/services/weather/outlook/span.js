/** @import { Reading } from '../../contract/fields.js' */
/** @import { Condition } from '../conditions.js' */
/** @import { Outlook, Step } from './types.js' */
import { isDangerous, severity } from '../conditions.js';
import { familyOf } from '../falls.js';
import { HOUR } from '../time.js';
import { highest, lowest, partOf, totalOf } from './runs.js';

/** @typedef {Pick<Outlook, 'now' | 'hours' | 'steps' | 'present'>} Timeline */
/** @typedef {{ time: number, temp: Reading, feels: Reading }} Sample */

/**
 * The figures of one stretch of time. Those that end in `At` are when the figure beside them is first reached.
 * @typedef {ReturnType<typeof spanOf>} Span
 */

/**
 * @param {Pick<Outlook, 'steps'>} timeline
 * @param {number} from
 * @param {number} to
 */
export const stepsIn = ({ steps }, from, to) =>
  partOf(
    steps,
    ({ end }) => end > from,
    ({ start }) => start >= to,
  );

/**
 * The temperatures at an instant: the present ones now, and else on the line between the two nearest hours.
 * @param {Timeline} timeline
 * @param {number} time
 * @returns {Sample}
 */
export function sampleAt({ hours, now, present }, time) {
  if (time === now) return { time, temp: present.temp, feels: present.feels };
  const position = (time - hours[0].time) / HOUR;
  const [before, after] = [hours[Math.floor(position)], hours[Math.ceil(position)]];

  /** @param {'temp' | 'feels'} field */
  function between(field) {
    const [a, b] = [before?.[field] ?? null, after?.[field] ?? null];
    return a === null || b === null ? null : a + (b - a) * (position % 1);
  }
  return { time, temp: between('temp'), feels: between('feels') };
}

/**
 * The whole hours and the present, in order. A span that is too short to hold two hours also has its ends.
 * @param {Timeline} timeline
 * @param {number} from
 * @param {number} to
 */
export function samplesIn(timeline, from, to) {
  const times = partOf(
    timeline.hours,
    ({ time }) => time >= from,
    ({ time }) => time > to,
  ).map(({ time }) => time);
  if (from <= timeline.now && timeline.now <= to) times.push(timeline.now);
  if (to - from < 2 * HOUR) times.push(from, to);
  return [...new Set(times)].sort((a, b) => a - b).map((time) => sampleAt(timeline, time));
}

/**
 * The sky that these steps mostly have.
 * @param {Step[]} steps
 * @returns {Condition | null}
 */
export function usualSky(steps) {
  /** @type {Map<Condition, number>} */
  const lengths = new Map();
  for (const { sky, start, end } of steps) if (sky) lengths.set(sky, (lengths.get(sky) ?? 0) + end - start);
  let left = [...lengths.values()].reduce((sum, length) => sum + length, 0) / 2;
  const clearestFirst = [...lengths].sort(([a], [b]) => severity(a) - severity(b));
  return clearestFirst.find(([, length]) => (left -= length) < 0)?.[0] ?? null;
}

/**
 * What these steps' precipitation is best shown as: thunder or ice at any time, else the larger of rain and snow.
 * @param {Step[]} steps
 * @returns {Step | undefined}
 */
export function mostTelling(steps) {
  /** @param {Step} step */
  const weight = ({ condition, fall }) => (condition ? severity(condition) + (fall ? 100 : 0) : null);
  const dangerous = steps.filter(({ condition }) => isDangerous(condition));
  if (dangerous.length) return highest(dangerous, weight);

  const families = ['rain', 'snow'].map((family) => steps.filter((step) => familyOf(step.fall) === family));
  /** @param {Step[]} wet */
  const amountOf = (wet) => (wet.length ? wet.reduce((sum, { water }) => sum + (water ?? 0), 0) : null);
  return highest(
    highest(families, amountOf) ?? steps.filter(({ mayFall, isShowery }) => mayFall && !isShowery),
    weight,
  );
}

/**
 * @param {Timeline} timeline
 * @param {number} from
 * @param {number} to
 */
export function spanOf(timeline, from, to) {
  const steps = stepsIn(timeline, from, to);
  const samples = samplesIn(timeline, from, to);
  const [warmest, coldest] = [highest(samples, ({ temp }) => temp), lowest(samples, ({ temp }) => temp)];
  const gustiest = highest(steps, ({ hour }) => hour.gust);
  const windiest = highest(steps, ({ hour }) => hour.wind);
  const sunniest = highest(steps, ({ hour }) => hour.uv);
  const telling = mostTelling(steps);

  /** @param {(step: Step) => boolean} isKnown */
  const covers = (isKnown) =>
    totalOf(steps, (step) => (isKnown(step) ? step.end - step.start : 0), from, to) >= 0.9 * (to - from);

  return {
    start: from,
    end: to,
    high: warmest?.temp ?? null,
    highAt: warmest?.time ?? from,
    low: coldest?.temp ?? null,
    lowAt: coldest?.time ?? from,
    feelsHigh: highest(samples, ({ feels }) => feels)?.feels ?? null,
    feelsLow: lowest(samples, ({ feels }) => feels)?.feels ?? null,
    wind: windiest?.hour.wind ?? null,
    /** That of the strongest wind. */
    windDir: windiest?.hour.windDir ?? null,
    gust: gustiest?.hour.gust ?? null,
    gustAt: Math.max(gustiest?.start ?? from, from),
    uv: sunniest?.hour.uv ?? null,
    chance: highest(steps, ({ chance }) => chance)?.chance ?? null,
    /** Millimetres of what falls as a liquid. */
    rain: totalOf(
      steps,
      (step) => (familyOf(step.fall ?? step.mayFall) === 'snow' ? 0 : step.water),
      from,
      to,
    ),
    /** Centimetres. */
    snow: totalOf(steps, (step) => step.snow, from, to),
    condition: telling?.condition ?? usualSky(steps),
    /** The condition is one that may not come about. */
    isPossible: telling !== undefined && !telling.fall,
    hasTemperatures: covers(({ hour }) => hour.temp !== null),
    hasAmounts: covers(({ water, source }) => water !== null || source === 'current'),
    hasConditions: covers(({ condition }) => condition !== null),
  };
}
