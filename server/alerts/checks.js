/** @import { Hazard } from '../../src/services/contract/alerts.js' */
/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { Context } from '../context.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { CallForJob } from '../paidCalls.js' */
import { FRESH_FOR } from '../../src/services/contract/limits.js';
import { hazardsOf, LOOK_AHEAD } from '../../src/services/weather/alerts/hazards.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { floorTo, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { batchesOf } from '../batches.js';
import { workOnDue } from '../dueRows.js';
import { describeError } from '../errors.js';
import { cellAt, cellsOf } from '../forecast/cells.js';
import { recordFor } from '../notices/record.js';
import { CHECKED_PER_CALL } from '../providers/calmCheck.js';
import { checkedCells } from '../schema/alerts.js';
import {
  cellsInForce,
  keepSchedule,
  markChecked,
  subscribersIn,
  updateCheckedCells,
} from './checkedCells.js';

const CHECK_EVERY = 30 * MINUTE;

/** The cheap request looks far enough ahead to answer the next check too. This keeps its data under an hour old. */
const CALM_FOR = 55 * MINUTE;

/** As fresh as Home's, so that a tap on the push finds the same forecast. */
const NEED = { maxAge: FRESH_FOR, fallbackAge: HOUR };

/** A batch is large enough that the few cells which need a full forecast fill a call. */
const CELLS = { table: checkedCells, batch: 500, retryAfter: 2 * MINUTE };

/**
 * Looks for hazards in every cell that is due. A cheap request clears the calm ones, and the full forecast decides
 * the rest.
 * @param {Context} context
 * @param {{ isCalm: (cell: Point) => Promise<boolean>, forecasts: Forecasts, callForJob: CallForJob }} parts
 */
export function createAlertChecks(context, { isCalm, forecasts, callForJob }) {
  const { db, clock, log } = context;

  /**
   * @param {number[]} cells
   * @param {(cell: number) => string[]} usersOf
   * @returns {Promise<Map<number, boolean | Error>>} Whether each is calm.
   */
  async function askIfCalm(cells, usersOf) {
    const answers = new Map();
    for (const items of batchesOf(cells, CHECKED_PER_CALL)) {
      const results = await callForJob(usersOf, { items, price: 1, call: (cell) => isCalm(cellAt(cell)) });
      results.forEach((result, index) => answers.set(items[index], result));
      const failures = results.filter((result) => result instanceof Error);
      if (failures.length)
        log.warn({ cells: failures.length, ...describeError(failures[0]) }, 'cells not checked');
    }
    return answers;
  }

  /**
   * @param {Map<number, Hazard[]>} found By cell.
   * @returns {Promise<number[]>} The cells in which some subscriber could not be told.
   */
  async function state(found) {
    const now = clock();
    const subscribers = await subscribersIn(db, [...found.keys()], now);
    const userIds = [...new Set(subscribers.map(({ userId }) => userId))];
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
    return subscribers.filter(({ userId }) => failed.includes(userId)).map(({ cell }) => cell);
  }

  /** @param {import('../../src/services/contract/forecast.js').Snapshot} snapshot */
  const hazardsIn = (snapshot) => hazardsOf(outlookOf(snapshot, clock()));

  /**
   * A place that joins a cell between two checks is told what the last one found, which takes no call.
   * @param {number[]} cells
   */
  async function repeat(cells) {
    const behind = await state(await forecasts.stored(cells, NEED.fallbackAge, hazardsIn));
    const done = cells.filter((cell) => !behind.includes(cell));
    await keepSchedule(db, done);
  }

  /** @param {{ cell: number, owedAt: Date }[]} batch */
  async function check(batch) {
    const now = clock();
    const early = batch.flatMap(({ cell, owedAt }) => (Number(owedAt) > now ? cell : []));
    if (early.length) await repeat(early);

    const owed = batch.flatMap(({ cell }) => (early.includes(cell) ? [] : cell)).sort((a, b) => a - b);
    const { usersOf } = cellsOf(await subscribersIn(db, owed, now));
    const at = floorTo(now, MINUTE);
    const open = await cellsInForce(db, owed, now);
    const others = owed.filter((cell) => !open.has(cell));
    const calm = await askIfCalm(others, usersOf);
    const calmCells = others.filter((cell) => calm.get(cell) === true);
    await markChecked(db, calmCells, { at, next: at + CALM_FOR });
    const suspects = owed.filter((cell) => open.has(cell) || calm.get(cell) === false);
    const found = await forecasts.forJob(suspects, { ...NEED, usersOf }, hazardsIn);
    const behind = await state(found);
    const checked = [...found.keys()].filter((cell) => !behind.includes(cell));
    await markChecked(db, checked, { at, next: at + CHECK_EVERY });
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async checkDue(signal) {
      await updateCheckedCells(db, clock());
      await workOnDue(context, CELLS, signal, check);
    },
  };
}
