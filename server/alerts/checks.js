/** @import { Hazard } from '../../src/services/contract/alerts.js' */
/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { Context } from '../context.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
import { FRESH_FOR } from '../../src/services/contract/limits.js';
import { hazardsOf, LOOK_AHEAD } from '../../src/services/weather/alerts/hazards.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { floorTo, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { batchesOf } from '../batches.js';
import { workOnDue } from '../dueRows.js';
import { describeError } from '../errors.js';
import { cellAt } from '../forecast/cells.js';
import { recordFor } from '../notices/record.js';
import { SCREENED_PER_CALL } from '../providers/alertScreen.js';
import { watches } from '../schema/alerts.js';
import { cellsInForce, markChecked, updateWatches, watchersOf } from './watches.js';

const CHECK_EVERY = 30 * MINUTE;

/** A screening looks far enough ahead to answer the next check too. This keeps its data under an hour old. */
const CALM_FOR = 55 * MINUTE;

/** As fresh as Home's, so that a tap on the push finds the same forecast. */
const NEED = { maxAge: FRESH_FOR, fallbackAge: HOUR };

/** A batch is large enough that the few cells which need a full forecast fill a call. */
const CELLS = { table: watches, batch: 500, retryAfter: 2 * MINUTE };

/**
 * Looks for hazards in every watched cell that is due. A cheap request screens them, and the full forecast decides.
 * @param {Context} context
 * @param {{ isCalm: (cell: Point) => Promise<boolean>, forecasts: Forecasts }} parts
 */
export function createAlertChecks(context, { isCalm, forecasts }) {
  const { db, clock, log } = context;

  /**
   * @param {number[]} cells
   * @returns {Promise<Map<number, boolean>>} Whether each is calm. One that could not be screened is left out.
   */
  async function screen(cells) {
    const calm = new Map();
    for (const batch of batchesOf(cells, SCREENED_PER_CALL)) {
      const results = await Promise.allSettled(
        batch.map(async (cell) => calm.set(cell, await isCalm(cellAt(cell)))),
      );
      const failed = results.filter((result) => result.status === 'rejected');
      if (failed.length)
        log.warn({ cells: failed.length, ...describeError(failed[0].reason) }, 'cells not screened');
    }
    return calm;
  }

  /**
   * @param {Map<number, Hazard[]>} found By cell.
   * @returns {Promise<number[]>} The cells whose every subscriber is up to date.
   */
  async function state(found) {
    const now = clock();
    const watchers = await watchersOf(db, [...found.keys()], now);
    const userIds = [...new Set(watchers.map(({ userId }) => userId))];
    const failed = await recordFor(
      context,
      'hazard',
      userIds,
      async () =>
        ({ cell, alertsEnabled }) =>
          found.get(cell)?.map((facts) => ({
            ...{
              source: /** @type {const} */ ('hazard'),
              subject: facts.type,
              start: facts.start,
              end: facts.end,
              facts,
            },
            onlyFollows: !alertsEnabled || facts.start >= now + LOOK_AHEAD,
          })),
    );
    const behind = watchers.filter(({ userId }) => failed.includes(userId)).map(({ cell }) => cell);
    return [...found.keys()].filter((cell) => !behind.includes(cell));
  }

  /** @param {{ cell: number }[]} batch */
  async function check(batch) {
    const cells = batch.map(({ cell }) => cell).sort((a, b) => a - b);
    const at = floorTo(clock(), MINUTE);
    const open = await cellsInForce(db, cells, clock());
    const calm = await screen(cells.filter((cell) => !open.has(cell)));
    const calmCells = cells.filter((cell) => calm.get(cell));
    await markChecked(db, calmCells, { at, next: at + CALM_FOR });
    const suspects = cells.filter((cell) => open.has(cell) || calm.get(cell) === false);
    const found = await forecasts.forJob(suspects, NEED, (snapshot) =>
      hazardsOf(outlookOf(snapshot, clock())),
    );
    await markChecked(db, await state(found), { at, next: at + CHECK_EVERY });
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async checkDue(signal) {
      await updateWatches(db, clock());
      await workOnDue(context, CELLS, signal, check);
    },
  };
}
