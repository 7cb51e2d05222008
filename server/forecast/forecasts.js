/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { PlaceOverview, Snapshot } from '../../src/services/contract/forecast.js' */
/** @import { Place } from '../../src/services/contract/places.js' */
/** @import { Spend } from '../allowances.js' */
/** @import { Context } from '../context.js' */
/** @import { CallForJob, Calls } from '../paidCalls.js' */
/** @import { Caller, OpenMeteo } from '../providers/openMeteo.js' */
/** @import { WeatherSettings } from '../providers/settings.js' */
/** @import { Need } from './cache.js' */
/** @import { Cell } from './cells.js' */
/** @import { Packed } from './packing.js' */
import { setImmediate as afterThisTurn, setTimeout as sleep } from 'node:timers/promises';
import { FRESH_FOR } from '../../src/services/contract/limits.js';
import { batchesOf } from '../batches.js';
import { describeError } from '../errors.js';
import { callForScreen } from '../paidCalls.js';
import { createForecastProvider } from '../providers/forecast.js';
import { zoneAround } from '../zones.js';
import { createAir } from './air.js';
import { createBlending } from './blending.js';
import { createForecastCache } from './cache.js';
import { cellAt, cellOf } from './cells.js';
import { pack, unpack } from './packing.js';
import { KEPT_FOR } from './rows.js';
import { createWholeForecast } from './wholeForecast.js';

/** How long a fetch may keep someone from an older forecast that would do. A healthy provider needs less. */
const PATIENCE = 600;

/** A job claims this many cells at a time, so that it has fetched them long before the claims run out. */
const CELLS_PER_CLAIM = 50;

/**
 * Someone who is looking at a screen would rather see an old forecast, with its age, than none.
 * @param {string} payer
 * @returns {Need}
 */
export const forScreen = (payer) => ({ maxAge: FRESH_FOR, fallbackAge: KEPT_FOR, payer });

/**
 * Makes one call about each cell, counted against whoever needs it.
 * @typedef {<Result>(need: Need, calls: Omit<Calls<Cell, Result>, 'call'> & { call: (cell: Cell, caller: Caller) => Promise<Result> })
 *   => Promise<(Result | Error)[]>} CallEach
 */

/** @typedef {ReturnType<typeof createForecasts>} Forecasts */

/**
 * The forecasts that all users share, one per cell.
 * @param {Context} context
 * @param {{ settings: WeatherSettings, openMeteo: OpenMeteo, spend: Spend, callForJob: CallForJob }} parts
 */
export function createForecasts(context, { settings, openMeteo, spend, callForJob }) {
  const { clock, log } = context;
  const provider = createForecastProvider(settings, openMeteo, clock);
  const { sourceAt } = settings;
  const patience = () => sleep(settings.patience ?? PATIENCE, undefined, { ref: false });

  /** @type {CallEach} */
  const callEach = ({ payer, usersOf }, { call, ...calls }) =>
    payer
      ? callForScreen(spend, payer, { ...calls, call: (cell) => call(cell, 'user') })
      : callForJob((cell) => usersOf?.(cell.key) ?? [], { ...calls, call: (cell) => call(cell, 'job') });

  const air = createAir(context, { settings, openMeteo, callEach });
  const withBlend = createBlending(context, { settings, openMeteo, callEach });
  const brief = createForecastCache(context, {
    ...{ name: 'brief', sourceAt },
    fetchAll: withBlend((cells, need) => callEach(need, { items: cells, price: 1, call: provider.brief })),
  });
  const full = createForecastCache(context, {
    ...{ name: 'full', sourceAt },
    fetchAll: withBlend(createWholeForecast(context, { settings, provider, air, callEach })),
  });

  /**
   * The forecasts that this process has made fit for a screen.
   * @type {WeakSet<Packed>}
   */
  const completed = new WeakSet();

  /**
   * The cells whose fetch has already outlasted one caller's patience, so that the next need not wait at all.
   * @type {Set<number>}
   */
  const slow = new Set();

  /**
   * @param {Cell} cell
   * @param {Need} need
   * @returns {Promise<Packed>}
   */
  async function load(cell, need) {
    const { maxAge, fallbackAge = maxAge } = need;
    try {
      await full.readShared([cell], maxAge);
      await addMeasuredAir(cell, need);
      const [renewal] = full.renew([cell], need);
      if (!full.held(cell, fallbackAge)) await renewal;
      else await waitBriefly(cell, renewal);
    } catch (error) {
      if (!full.held(cell, fallbackAge)) throw error;
    }
    const held = /** @type {Packed} */ (full.held(cell, Infinity));
    completed.add(held);
    return held;
  }

  /**
   * A job may have had to do without AirNow, and a screen must not.
   * @param {Cell} cell
   * @param {Need} need
   */
  async function addMeasuredAir(cell, need) {
    const held = full.held(cell, need.maxAge);
    if (!held) return;
    const { air: stored, ...rest } = unpack(held);
    if (stored?.source === 'regional') return;
    const adding = air.measured([cell], need).then(([measured]) => {
      if (measured) held.gzip = pack(Object.assign(rest, { air: measured })).gzip;
    });
    await Promise.race([adding, patience()]);
  }

  /**
   * @param {Cell} cell
   * @param {Promise<void>} renewal Goes on after the wait.
   */
  async function waitBriefly({ key }, renewal) {
    const ended = Promise.allSettled([renewal]);
    if (slow.has(key) || (await Promise.race([ended, patience()]))) return;
    slow.add(key);
    ended.then(() => slow.delete(key));
  }

  /**
   * A forecast that meets the need, as the bytes that are sent. Only a miss in memory gives a promise.
   * @param {Point} point
   * @param {Need} need
   */
  function packed(point, need) {
    const cell = cellOf(point);
    const held = full.held(cell, need.maxAge);
    return held && completed.has(held) ? held : load(cell, need);
  }

  /**
   * The full forecast comes first, so that a row agrees with Home.
   * @param {Cell} cell
   */
  function bestForRow(cell) {
    const [whole, lean] = [full.held(cell, KEPT_FOR), brief.held(cell, KEPT_FOR)];
    return full.held(cell, FRESH_FOR) ?? ((lean?.fetchedAt ?? 0) > (whole?.fetchedAt ?? 0) ? lean : whole);
  }

  /**
   * Makes the forecasts of many cells as new as a job needs, as far as the provider allows.
   * @param {number[]} keys
   * @param {Need} need
   */
  async function fetchAhead(keys, need) {
    for (const cells of batchesOf(await full.readShared(keys.map(cellAt), need.maxAge), CELLS_PER_CLAIM))
      await Promise.allSettled(full.renew(cells, need));
  }

  /**
   * When each of many cells was fetched. One that has no forecast this new is left out.
   * @param {number[]} keys
   * @param {number} maxAge
   */
  async function storedTimes(keys, maxAge) {
    // Another process may have fetched a newer one than memory holds.
    await full.readShared(keys.map(cellAt), FRESH_FOR);
    return new Map(
      keys.flatMap((key) => {
        const held = full.held(cellAt(key), maxAge);
        return held ? [[key, held.fetchedAt]] : [];
      }),
    );
  }

  /**
   * Reads many cells without asking the provider. One that has no forecast this new, or cannot be read, is left out.
   * @template Result
   * @param {number[]} keys
   * @param {number} maxAge
   * @param {(snapshot: Snapshot, key: number) => Result} read
   * @returns {Promise<Map<number, Result>>}
   */
  async function stored(keys, maxAge, read) {
    const results = new Map();
    for (const key of (await storedTimes(keys, maxAge)).keys()) {
      const held = full.held(cellAt(key), maxAge);
      try {
        if (held) results.set(key, read(unpack(held), key));
      } catch (error) {
        log.error(describeError(error), 'forecast not read');
      }
      // The same process may be serving requests.
      await afterThisTurn();
    }
    return results;
  }

  return {
    packed,
    fetchAhead,
    storedTimes,
    stored,

    /**
     * Fetches what is too old for a job, and then reads what there is.
     * @template Result
     * @param {number[]} keys
     * @param {Need} need
     * @param {(snapshot: Snapshot, key: number) => Result} read
     */
    async forJob(keys, need, read) {
      await fetchAhead(keys, need);
      return stored(keys, need.fallbackAge ?? need.maxAge, read);
    },

    /**
     * @param {Point} point
     * @param {Need} need
     */
    snapshot: async (point, need) => unpack(await packed(point, need)),

    /**
     * A place whose weather cannot be had keeps its row and its clock.
     * @param {Place[]} places
     * @param {string} payer
     * @returns {Promise<PlaceOverview[]>}
     */
    async overviews(places, payer) {
      const cells = places.map((place) => cellOf(place));
      const missing = await brief.readShared(await full.readShared(cells, FRESH_FOR), FRESH_FOR);
      const renewed = Promise.allSettled(brief.renew(missing, forScreen(payer)));
      await (missing.every(bestForRow) ? Promise.race([renewed, patience()]) : renewed);

      const now = clock();
      return places.map(({ id, revision, timezone }, index) => {
        const entry = bestForRow(cells[index]);
        const snapshot = entry ? unpack(entry) : null;
        const zone = snapshot?.zone ?? zoneAround(timezone, now);
        return { id, revision, zone, snapshot };
      });
    },
  };
}
