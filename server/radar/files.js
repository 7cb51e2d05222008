/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { HOUR } from '../../src/services/weather/time.js';
import { ProviderError } from '../errors.js';
import { radarFiles } from '../schema/radar.js';

const MEMORY_BYTES = 32_000_000;

/** A frame is on the map for two hours, and a satellite picture for an hour more. */
const KEPT_FOR = 4 * HOUR;

/** What the provider failed to give is not asked for again for this long. */
const FAILURE_LASTS = 15_000;

const POLL_EVERY = 100;

const NOW = sql`clock_timestamp()`;
/** After this, the process that claimed a file is taken to have died. */
const CLAIM_ENDS = sql`${NOW} + interval '20 seconds'`;

/** @typedef {() => Promise<Uint8Array>} Make */

/**
 * Bytes that never change once they are made. However many requests want one, it is made once.
 * @param {Context} context
 */
export function createFiles({ db, clock }) {
  /** @type {LRUCache<string, Uint8Array, Make>} */
  const memory = new LRUCache({
    maxSize: MEMORY_BYTES,
    sizeCalculation: ({ length }) => length + 200,
    ignoreFetchAbort: true,
    // Copied, since it can be a view of a much larger block, which the cache would keep alive.
    fetchMethod: async (_key, _stale, { context: make }) => new Uint8Array(await make()),
  });

  /** @type {LRUCache<string, ProviderError>} */
  const failures = new LRUCache({ max: 5000, ttl: FAILURE_LASTS, ttlResolution: 0, perf: { now: clock } });

  /**
   * @param {string} key
   * @param {Make} make
   */
  async function readOrMake(key, make) {
    const row = eq(radarFiles.key, key);
    for (; ; await sleep(POLL_EVERY)) {
      const [stored] = await db.select().from(radarFiles).where(row);
      if (stored?.bytes) return stored.bytes;
      const claimed = await db
        .insert(radarFiles)
        .values({ key, claimedUntil: CLAIM_ENDS, keepUntil: new Date(clock() + KEPT_FOR) })
        .onConflictDoUpdate({
          target: radarFiles.key,
          set: { claimedUntil: CLAIM_ENDS },
          setWhere: and(isNull(radarFiles.bytes), lte(radarFiles.claimedUntil, NOW)),
        })
        .returning({ key: radarFiles.key });
      if (claimed.length) break;
    }
    try {
      const bytes = Buffer.from(await make());
      await db.update(radarFiles).set({ bytes }).where(row);
      return bytes;
    } catch (error) {
      if (error instanceof ProviderError) failures.set(key, error);
      await db.update(radarFiles).set({ claimedUntil: NOW }).where(row);
      throw error;
    }
  }

  return {
    /**
     * For what is cheap enough for each process to make.
     * @param {string} key
     * @param {Make} make
     */
    local: (key, make) => memory.forceFetch(key, { context: make }),

    /**
     * For what only one process should make.
     * @param {string} key
     * @param {Make} make
     */
    async shared(key, make) {
      if (failures.has(key)) throw failures.get(key);
      return memory.forceFetch(key, { context: () => readOrMake(key, make) });
    },
  };
}

/**
 * @param {Database} db
 * @param {number} now
 */
export async function sweepRadarFiles(db, now) {
  await db.delete(radarFiles).where(lte(radarFiles.keepUntil, new Date(now)));
}
