import { LRUCache } from 'lru-cache';

/** How long another server may go on allowing what this one has withdrawn. */
export const REMEMBER_FOR = 30_000;
const MAX_ENTRIES = 20_000;

/**
 * Remembers for a short while that something is allowed, and never that it is refused.
 * @template {{ until: number }} Allowed
 * @param {() => number} clock
 * @param {(key: string) => Promise<Allowed | undefined>} load Gives nothing for a refusal.
 */
export function createAccessCache(clock, load) {
  /** @type {LRUCache<string, { allowed: Allowed | undefined, from: number, until: number }>} */
  const cache = new LRUCache({
    max: MAX_ENTRIES,
    // Forgetting a key while it loads must not fail the requests that wait for it. The result is not kept.
    ignoreFetchAbort: true,
    async fetchMethod(key) {
      const from = clock();
      const allowed = await load(key);
      // A refusal is an entry that has run out: the library rejects a forgotten load that gives nothing.
      return { allowed, from, until: Math.min(allowed?.until ?? -Infinity, from + REMEMBER_FOR) };
    },
  });

  /**
   * Answers from memory alone, which spares the usual request a promise.
   * @param {string} key
   * @returns {Allowed | undefined}
   */
  function cached(key) {
    const entry = cache.get(key);
    const now = clock();
    if (!entry || (entry.from <= now && now < entry.until)) return entry?.allowed;
    cache.delete(key);
  }

  /** @param {string} key */
  async function ask(key) {
    /** @type {LRUCache.Status<string, { allowed: Allowed | undefined, from: number, until: number }>} */
    const status = {};
    const { allowed } = await cache.forceFetch(key, { status });
    // Reading it drops a refusal, which must not take the room of what is allowed.
    cached(key);
    return { allowed, wasShared: status.fetch === 'inflight' };
  }

  return {
    cached,

    /**
     * @param {string} key
     * @returns {Promise<Allowed | undefined>}
     */
    async load(key) {
      const known = cached(key);
      if (known) return known;
      const { allowed, wasShared } = await ask(key);
      // Do not share a refusal between requests: the user may have paid since it was loaded.
      return !allowed && wasShared ? (await ask(key)).allowed : allowed;
    },

    /** @param {string} key */
    forget: (key) => void cache.delete(key),

    /** Also forgets the loads under way, whose user is not known until they end. */
    forgetAll: () => cache.clear(),
  };
}
