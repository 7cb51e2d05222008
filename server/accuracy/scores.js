/** @import { Fit } from '../../src/services/weather/blend/range.js' */
/** @import { Trial } from './trials.js' */
import { FIT, marginOf } from '../../src/services/weather/blend/range.js';

/** An error of more degrees than this is one that people notice. */
const MISS = 3;

/** @param {number[]} values */
const meanOf = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/**
 * @param {Trial[]} trials At least one.
 * @param {(station: string) => Fit} [fitFor] The constants of the range, if not the product's.
 */
export function scoresOf(trials, fitFor = () => FIT) {
  /** @param {'ours' | 'alone'} which */
  function scoreOf(which) {
    const errors = trials.map((trial) => Math.abs(trial[which].figure - trial.observed));
    const margins = trials.map((trial) => marginOf(trial[which].doubt, fitFor(trial.station)));
    return {
      error: meanOf(errors),
      // Rounded, so that floating point cannot make a miss of an exact 3.
      misses: errors.filter((error) => Number(error.toFixed(6)) > MISS).length,
      inside: meanOf(errors.map((error, index) => Number(error <= margins[index]))),
      width: 2 * meanOf(margins),
    };
  }
  const [ours, alone] = [scoreOf('ours'), scoreOf('alone')];
  return { count: trials.length, ours, alone, gain: alone.error && 1 - ours.error / alone.error };
}

/** @param {number} share */
const percent = (share) => `${(100 * share).toFixed(0)}%`;

/**
 * A Markdown table with a row for all the trials, for each lead and for each station.
 * @param {Trial[]} trials At least one.
 * @param {(station: string) => Fit} [fitFor]
 */
export function tableOf(trials, fitFor) {
  /** @param {(trial: Trial) => string} nameOf */
  const groupedBy = (nameOf) =>
    [...new Set(trials.map(nameOf))].sort().map((name) => ({
      name,
      ...scoresOf(
        trials.filter((trial) => nameOf(trial) === name),
        fitFor,
      ),
    }));
  const groups = [
    groupedBy(() => 'All'),
    groupedBy(({ lead }) => `Day ${lead}`),
    groupedBy(({ station }) => station),
  ];
  const rows = groups
    .flat()
    .map(({ name, count, ours, alone, gain }) => [
      ...[name, count, alone.error.toFixed(2), ours.error.toFixed(2), percent(gain)],
      ...[`${alone.misses}; ${ours.misses}`],
      ...[ours, alone].map(({ inside, width }) => `${percent(inside)}, ${width.toFixed(1)}°`),
    ]);
  const head = [
    ...['Of', 'Figures', 'Mean error of `best_match`, °C', 'Ours', 'Gain', `Misses over ${MISS}°, each`],
    ...['Inside our range, and its width', 'The same unblended'],
  ];
  return [head, head.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}
