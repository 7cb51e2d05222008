/** @import { Source } from '../../src/services/contract/fields.js' */
/** @import { Context } from '../context.js' */
/** @import { Cell } from './cells.js' */
/** @import { Packed } from './packing.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { ApiError, describeError } from '../errors.js';
import { pack } from './packing.js';
import { claimForecasts, endClaims, readForecasts } from './rows.js';

const MAX_CELLS = 10_000;

/** Part of each stored forecast's key. Raise it when the snapshot's shape changes. */
const FORMAT = 5;

/** How often to look whether another process has finished a fetch. */
const POLL_EVERY = 50;

/**
 * What a caller accepts, and who pays if that takes a fetch.
 * @typedef {object} Need
 * @property {number} maxAge An older forecast is fetched again.
 * @property {number} [fallbackAge] One up to this old will do if the fetch fails or is slow.
 * @property {string} [payer] The subscriber who waits. A job has none, and goes after those who do.
 * @property {(cell: number) => string[]} [usersOf] For a job: the users for whose sake it fetches a cell.
 */

/**
 * @typedef {object} Kind
 * @property {string} name
 * @property {(cell: Cell) => Source} sourceAt
 * @property {(cells: Cell[], need: Need) => Promise<({ fetchedAt: number } | Error)[]>} fetchAll
 */

/**
 * One kind of forecast for every cell: in memory, then in the database, then from the provider. However many
 * requests and processes want a cell, one of them fetches it.
 * @param {Context} context
 * @param {Kind} kind
 */
export function createForecastCache({ db, clock, log }, { name, sourceAt, fetchAll }) {
  // With the source in the key, a data folder that held sample weather never serves it in place of live.
  const keyOf = (/** @type {Cell} */ cell) => `${name} ${FORMAT} ${sourceAt(cell)} ${cell.key}`;

  /** @type {LRUCache<number, Packed>} */
  const memory = new LRUCache({ max: MAX_CELLS });

  /**
   * What this process holds, if it is no older than that.
   * @param {Cell} cell
   * @param {number} maxAge
   */
  function held(cell, maxAge) {
    const packed = memory.get(cell.key);
    return packed && Math.abs(clock() - packed.fetchedAt) < maxAge ? packed : undefined;
  }

  /**
   * Brings what the database has into memory, for the cells that memory has too old or not at all.
   * @param {Cell[]} cells
   * @param {number} maxAge
   * @returns {Promise<Cell[]>} Those that are still too old.
   */
  async function readShared(cells, maxAge) {
    const wanted = cells.filter((cell) => !held(cell, maxAge));
    if (wanted.length === 0) return [];
    const rows = await readForecasts(db, wanted.map(keyOf));
    for (const cell of wanted) {
      const row = rows.get(keyOf(cell));
      if (row && !held(cell, maxAge)) memory.set(cell.key, row);
    }
    return wanted.filter((cell) => !held(cell, maxAge));
  }

  /**
   * @param {Cell[]} cells Claimed by this process.
   * @param {Need} need
   * @param {Map<Cell, Error>} failures Gains those that fail.
   */
  async function fetchClaimed(cells, need, failures) {
    const results = await fetchAll(cells, need).then(
      (values) => values.map((value) => (value instanceof Error ? value : pack(value))),
      (/** @type {Error} */ error) => cells.map(() => error),
    );
    const ended = cells.map((cell, index) => {
      const result = results[index];
      if (result instanceof Error) failures.set(cell, result);
      else memory.set(cell.key, result);
      return { key: keyOf(cell), packed: result instanceof Error ? undefined : result };
    });
    // The forecasts are good even if they cannot be shared, and the claims run out by themselves.
    await endClaims(db, ended).catch((error) => log.warn(describeError(error), 'forecast not shared'));
  }

  /**
   * Fetches the cells that it can claim, and waits for whoever has claimed the others.
   * @param {readonly Cell[]} cells
   * @param {Need} need
   * @returns {Promise<(Error | undefined)[]>}
   */
  async function renewBatch(cells, need) {
    const { maxAge } = need;
    /** @type {Map<Cell, Error>} */
    const failures = new Map();
    for (let waiting = [...cells]; waiting.length > 0;) {
      const span = { after: clock() - maxAge, before: clock() + maxAge };
      const keys = new Set(await claimForecasts(db, waiting.map(keyOf), span));
      const claimed = waiting.filter((cell) => keys.has(keyOf(cell)));
      await (claimed.length ? fetchClaimed(claimed, need, failures) : sleep(POLL_EVERY));
      waiting = await readShared(
        waiting.filter((cell) => !keys.has(keyOf(cell))),
        maxAge,
      );
    }
    const [failure] = failures.values();
    if (failure)
      log.warn({ of: name, cells: failures.size, ...describeError(failure) }, 'forecast not fetched');
    return cells.map((cell) => failures.get(cell));
  }

  /**
   * Merges simultaneous renewals of a cell. They leave their result in `memory`, so it keeps none.
   * @type {LRUCache<number, never, () => Promise<undefined>>}
   */
  const renewals = new LRUCache({
    max: MAX_CELLS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: start }) => start(),
  });

  /**
   * One promise for each cell, which rejects if the cell cannot be made new enough.
   * @param {Cell[]} cells
   * @param {Need} need
   */
  function renew(cells, need) {
    /** @type {DataLoader<Cell, undefined>} */
    const batch = new DataLoader((all) => renewBatch(all, need));
    return cells.map(async (cell) => {
      let isOwn = false;
      function start() {
        isOwn = true;
        return batch.load(cell);
      }
      // Another caller's renewal may not do for this one: it may accept older data, or have no allowance left.
      while (!isOwn && !held(cell, need.maxAge)) {
        await renewals.fetch(cell.key, { context: start }).catch((error) => {
          if (isOwn || !(error instanceof ApiError)) throw error;
        });
      }
    });
  }

  return { held, readShared, renew };
}
