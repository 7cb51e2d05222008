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
  /** @type {LRUCache<string, Allowed & { from: number }>} */
  const cache = new LRUCache({
    max: MAX_ENTRIES,
    // Forgetting a key while it loads must not fail the requests that wait for it. The result is not kept.
    ignoreFetchAbort: true,
    async fetchMethod(key) {
      const from = clock();
      const allowed = await load(key);
      return allowed && { ...allowed, from, until: Math.min(allowed.until, from + REMEMBER_FOR) };
    },
  });

  /**
   * Answers from memory alone, which spares the usual request a promise.
   * @param {string} key
   * @returns {Allowed | undefined}
   */
  function cached(key) {
    const allowed = cache.get(key);
    const now = clock();
    if (!allowed || (allowed.from <= now && now < allowed.until)) return allowed;
    cache.delete(key);
  }

  return {
    cached,

    /**
     * @param {string} key
     * @returns {Promise<Allowed | undefined>}
     */
    async load(key) {
      /** @type {LRUCache.Status<string, Allowed & { from: number }>} */
      const status = {};
      const allowed = cached(key) ?? (await cache.fetch(key, { status }));
      // Do not share a refusal between requests: the user may have paid since it was loaded.
      return !allowed && status.fetch === 'inflight' ? cache.fetch(key) : allowed;
    },

    /** @param {string} key */
    forget: (key) => void cache.delete(key),

    /** Also forgets the loads under way, whose user is not known until they end. */
    forgetAll: () => cache.clear(),
  };
}
