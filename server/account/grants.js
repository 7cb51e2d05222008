import { LRUCache } from 'lru-cache';

/** How long another server may go on honouring what this one has withdrawn. */
export const GRANT_LIFETIME = 30_000;
const MAX_GRANTS = 20_000;

/** @typedef {{ userId: string, until: number }} Grant */

/**
 * Remembers a yes for a short while, and never a no.
 * @param {() => number} clock
 * @param {(key: string) => Promise<Grant | null>} load
 */
export function createGrants(clock, load) {
  /** @type {LRUCache<string, Grant & { from: number }>} */
  const granted = new LRUCache({ max: MAX_GRANTS });
  /** @type {Map<string, Promise<Grant | null>>} */
  const loading = new Map();

  /** @param {string} key */
  function startLoad(key) {
    const from = clock();
    /** @type {Promise<Grant | null>} */
    const pending = load(key)
      .then((grant) => {
        // A load that was forgotten on its way may have read what has since been withdrawn.
        if (grant && loading.get(key) === pending) {
          granted.set(key, {
            userId: grant.userId,
            from,
            until: Math.min(grant.until, from + GRANT_LIFETIME),
          });
        }
        return grant;
      })
      .finally(() => {
        if (loading.get(key) === pending) loading.delete(key);
      });
    loading.set(key, pending);
    return pending;
  }

  return {
    /** @param {string} key @returns {Grant | undefined} */
    cached(key) {
      const grant = granted.get(key);
      const now = clock();
      return grant && grant.from <= now && now < grant.until ? grant : undefined;
    },

    /** @param {string} key */
    async load(key) {
      const earlier = loading.get(key);
      // An earlier load's no may predate a purchase, so only its yes is shared.
      return (earlier && (await earlier)) ?? loading.get(key) ?? startLoad(key);
    },

    /** @param {string} key */
    forget(key) {
      granted.delete(key);
      loading.delete(key);
    },

    /** @param {string} userId */
    forgetUser(userId) {
      for (const [key, grant] of [...granted.entries()]) if (grant.userId === userId) granted.delete(key);
      // A load does not know its user until it ends.
      loading.clear();
    },
  };
}
