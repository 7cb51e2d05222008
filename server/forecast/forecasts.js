/** @import { Place, PlaceGlance, Point, Snapshot } from '../../src/services/weather/types.js' */
/** @import { Context } from '../context.js' */
/** @import { WeatherSettings } from '../providers/settings.js' */
/** @import { Cell } from './cells.js' */
/** @import { Spend } from './spending.js' */
import { gunzipSync, gzipSync } from 'node:zlib';
import { FRESH_FOR } from '../../src/services/weather/limits.js';
import { glanceAt } from '../../src/services/weather/snapshot.js';
import { describeError } from '../errors.js';
import { createForecastProvider } from '../providers/forecast.js';
import { SharedCache } from '../sharedCache.js';
import { zoneAround } from '../zones.js';
import { createAir } from './air.js';
import { cellOf } from './cells.js';
import { FORECAST_COST } from './spending.js';

const MAX_CELLS = 10_000;

/** A snapshot is kept as the bytes that are sent. @typedef {{ fetchedAt: number, gzip: Buffer }} Packed */

/** @param {Snapshot} snapshot @returns {Packed} */
function pack(snapshot) {
  // zlib's result is a view of a 16 kB block, which the cache would keep alive; this copy is not.
  const { buffer } = new Uint8Array(gzipSync(JSON.stringify(snapshot)));
  return { fetchedAt: snapshot.fetchedAt, gzip: Buffer.from(buffer) };
}

/** @param {Packed} packed */
export const unpack = ({ gzip }) => gunzipSync(gzip);

/** @param {Packed} packed @returns {Snapshot} */
const parse = (packed) => JSON.parse(unpack(packed).toString());

/** @typedef {ReturnType<typeof createForecasts>} Forecasts */

/**
 * The forecasts that all users share, one per cell.
 * @param {Context} context
 * @param {WeatherSettings} settings
 * @param {Spend} spend
 */
export function createForecasts(context, settings, spend) {
  const { clock, log } = context;
  const provider = createForecastProvider(settings, clock);
  const airAt = createAir(context, settings);
  /** @type {SharedCache<Packed>} */
  const full = new SharedCache({ max: MAX_CELLS, freshFor: FRESH_FOR, clock });
  /** @type {SharedCache<Packed>} */
  const brief = new SharedCache({ max: MAX_CELLS, freshFor: FRESH_FOR, clock });

  /** @param {string} userId @param {Cell} cell */
  async function refresh(userId, cell) {
    try {
      if (full.needsLoad(cell.key)) await spend(userId, FORECAST_COST);
      return await full.get(cell.key, async () => {
        const [snapshot, air] = await Promise.all([provider.full(cell), airAt(cell)]);
        return pack({ ...snapshot, air });
      });
    } catch (error) {
      const last = full.last(cell.key);
      if (!last) throw error;
      log.warn(describeError(error), 'serving the last good forecast');
      return last;
    }
  }

  /** A fresh forecast, or the last good one with its true age. @param {string} userId @param {Point} place */
  function packed(userId, place) {
    const cell = cellOf(place);
    return full.fresh(cell.key) ?? refresh(userId, cell);
  }

  /** Asks, in one request, for the cells that no cache holds. @param {string} userId @param {Cell[]} cells */
  async function refreshBrief(userId, cells) {
    const stale = [...new Map(cells.map((cell) => [cell.key, cell])).values()].filter(
      ({ key }) => !full.fresh(key),
    );
    const toLoad = () => stale.filter(({ key }) => brief.needsLoad(key));
    if (toLoad().length) await spend(userId, toLoad().length);
    const missing = toLoad();
    const snapshots = missing.length ? provider.brief(missing) : Promise.resolve([]);
    await Promise.all(
      stale.map((cell) =>
        brief.get(cell.key, async () => {
          const snapshot = (await snapshots)[missing.indexOf(cell)];
          return snapshot ? pack(snapshot) : undefined;
        }),
      ),
    );
  }

  return {
    packed,

    /** @param {string} userId @param {Point} place */
    snapshot: async (userId, place) => parse(await packed(userId, place)),

    /**
     * A place whose weather cannot be had keeps its row and its clock.
     * @param {string} userId
     * @param {Place[]} places
     * @returns {Promise<PlaceGlance[]>}
     */
    async glances(userId, places) {
      const cells = places.map((place) => cellOf(place));
      await refreshBrief(userId, cells).catch((error) =>
        log.warn(describeError(error), 'current conditions failed'),
      );
      const now = clock();
      return places.map(({ id, timezone }, index) => {
        const { key } = cells[index];
        // The full forecast comes first, so that a row agrees with Home.
        const entry = full.fresh(key) ?? brief.fresh(key) ?? full.last(key) ?? brief.last(key);
        const snapshot = entry && parse(entry);
        return {
          id,
          zone: snapshot?.zone ?? zoneAround(timezone, now),
          glance: snapshot ? glanceAt(snapshot, now) : null,
        };
      });
    },
  };
}
