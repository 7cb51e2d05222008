/** @import { Context } from '../context.js' */
/** @import { Database } from '../database.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { ApiError, ProviderError } from '../errors.js';
import { radarFiles } from '../schema/radar.js';

const MEMORY_BYTES = 32_000_000;

/** A frame is on the map for two hours, and a satellite picture for an hour more. */
const KEPT_FOR = 4 * HOUR;

/** What the provider failed to give is not asked for again for this long. */
const FAILURE_LASTS = 15_000;

/** A stopgap is asked for again after this long. */
const STOPGAP_LASTS = MINUTE;

const POLL_EVERY = 100;

const NOW = sql`clock_timestamp()`;
/** After this, the process that claimed a file is taken to have died. */
const CLAIM_ENDS = sql`${NOW} + interval '20 seconds'`;

/** @typedef {() => Promise<Uint8Array>} Make */

/**
 * Gets ready for as long as that takes, and then calls `makeOnce`, which only one process at a time gets through.
 * @typedef {(makeOnce: (make: Make) => Promise<Uint8Array>) => Promise<Uint8Array>} Prepare
 */

/**
 * Bytes that are kept once they are made. However many requests want one, it is made once.
 * @param {Context} context
 */
export function createFiles({ db, clock }) {
  /** @type {LRUCache<string, Uint8Array, Make>} */
  const memory = new LRUCache({
    maxSize: MEMORY_BYTES,
    sizeCalculation: ({ length }) => length + 200,
    ignoreFetchAbort: true,
    ttlResolution: 0,
    perf: { now: clock },
    async fetchMethod(_key, _stale, { context: make }) {
      const bytes = await make();
      // A view of a larger block would keep all of that alive.
      return bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
    },
  });

  /** @type {LRUCache<string, ProviderError>} */
  const failures = new LRUCache({ max: 5000, ttl: FAILURE_LASTS, ttlResolution: 0, perf: { now: clock } });

  // Prepared, because building a query takes longer than most requests do.
  const row = eq(radarFiles.key, sql.placeholder('key'));
  const read = db.select({ bytes: radarFiles.bytes }).from(radarFiles).where(row).prepare('');
  const store = db
    .update(radarFiles)
    .set({ bytes: sql`${sql.placeholder('bytes')}` })
    .where(row)
    .prepare('');
  const claim = db
    .insert(radarFiles)
    .values({
      key: sql.placeholder('key'),
      claimedUntil: CLAIM_ENDS,
      keepUntil: sql.placeholder('keepUntil'),
    })
    .onConflictDoUpdate({
      target: radarFiles.key,
      set: { claimedUntil: CLAIM_ENDS },
      setWhere: and(isNull(radarFiles.bytes), lte(radarFiles.claimedUntil, NOW)),
    })
    .returning({ key: radarFiles.key })
    .prepare('');

  // A region needs 16 files. Begun all at once, their queries and calls would hold up other requests for many milliseconds.
  const starts = new PQueue({ interval: 6, intervalCap: 1 });

  /**
   * @param {string} key
   * @param {Make} make
   */
  async function makeOnce(key, make) {
    while ((await claim.execute({ key, keepUntil: new Date(clock() + KEPT_FOR) })).length === 0) {
      const [stored] = await read.execute({ key });
      if (stored?.bytes) return stored.bytes;
      await sleep(POLL_EVERY);
    }
    try {
      const { buffer, byteOffset, length } = await make();
      const bytes = Buffer.from(buffer, byteOffset, length);
      await store.execute({ key, bytes });
      return bytes;
    } catch (error) {
      if (error instanceof ProviderError) failures.set(key, error);
      await db.update(radarFiles).set({ claimedUntil: NOW }).where(eq(radarFiles.key, key));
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
     * @param {Prepare} prepare
     */
    async shared(key, prepare) {
      let isOwn = false;
      async function readOrMake() {
        isOwn = true;
        await starts.add(() => {});
        const [stored] = await read.execute({ key });
        return stored?.bytes ?? prepare((make) => makeOnce(key, make));
      }
      for (;;) {
        if (failures.has(key)) throw failures.get(key);
        try {
          return await memory.forceFetch(key, { context: readOrMake });
        } catch (error) {
          // Whoever began it may have had no allowance left, which is no reason to refuse this caller.
          if (isOwn || !(error instanceof ApiError)) throw error;
        }
      }
    },

    /**
     * For a shared file that has turned out to be a stopgap.
     * @param {string} key
     */
    async expireSoon(key) {
      if (memory.getRemainingTTL(key) !== Infinity) return;
      memory.set(key, memory.peek(key), { ttl: STOPGAP_LASTS });
      await db.delete(radarFiles).where(eq(radarFiles.key, key));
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
