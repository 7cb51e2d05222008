/** @import { Hazard } from '../../src/services/contract/alerts.js' */
/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { Context } from '../context.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
import { FRESH_FOR } from '../../src/services/contract/limits.js';
import { hazardsOf } from '../../src/services/weather/alerts/hazards.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { floorTo, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { batchesOf } from '../batches.js';
import { describeError } from '../errors.js';
import { cellAt } from '../forecast/cells.js';
import { SCREENED_PER_CALL } from '../providers/alertScreen.js';
import { forEachUser, recordHazards } from './inbox.js';
import { cellsInForce, checkAgainAt, claimWatches, updateWatches, watchersOf } from './watches.js';

const CHECK_EVERY = 30 * MINUTE;

/** A screening looks far enough ahead to answer the next check too. This keeps its data under an hour old. */
const CALM_FOR = 55 * MINUTE;

/** As fresh as Home's, so that a tap on the push finds the same forecast. */
const NEED = { maxAge: FRESH_FOR, fallbackAge: HOUR };

/** Enough that the few cells which need a full forecast fill a call. */
const CELLS_PER_ROUND = 500;

/**
 * Looks for hazards in every watched cell that is due. A cheap request screens them, and the full forecast decides.
 * @param {Context} context
 * @param {{ isCalm: (cell: Point) => Promise<boolean>, forecasts: Forecasts, warnings: import('../warnings/warnings.js').Warnings }} parts
 */
export function createAlertChecks(context, { isCalm, forecasts, warnings }) {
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
   * @param {Map<number, Hazard[]>} found
   * @returns {Promise<boolean>} Whether every inbox is up to date.
   */
  async function record(found) {
    const [userIds, official] = await Promise.all([
      watchersOf(db, [...found.keys()], clock()),
      warnings.current(),
    ]);
    return forEachUser(context, userIds, (some) => recordHazards(context, some, found, official.at));
  }

  /** @param {number[]} cells */
  async function check(cells) {
    const minute = floorTo(clock(), MINUTE);
    const open = await cellsInForce(db, cells, clock());
    const unscreened = cells.filter((cell) => !open.has(cell));
    const calm = await screen(unscreened);
    await checkAgainAt(
      db,
      unscreened.filter((cell) => calm.get(cell)),
      minute + CALM_FOR,
    );
    const suspects = cells.filter((cell) => open.has(cell) || calm.get(cell) === false);
    const found = await forecasts.forJob(suspects, NEED, (snapshot) =>
      hazardsOf(outlookOf(snapshot, clock())),
    );
    if (await record(found)) await checkAgainAt(db, [...found.keys()], minute + CHECK_EVERY);
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async checkDue(signal) {
      await updateWatches(db, clock());
      while (!signal.aborted) {
        const cells = await claimWatches(db, clock(), CELLS_PER_ROUND);
        if (cells.length === 0) return;
        await check(cells);
      }
    },
  };
}
