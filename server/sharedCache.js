import { LRUCache } from 'lru-cache';

/** @typedef {string | number} Key */

/**
 * A bounded cache whose entries are loaded once, however many callers wait for them. An entry outlives its
 * freshness, so that callers can fall back on it when a load fails.
 * @template {{ fetchedAt: number }} Entry
 */
export class SharedCache {
  /** @type {Map<Key, Promise<Entry | undefined>>} */
  #loading = new Map();
  /** @type {LRUCache<Key, Entry>} */
  #entries;
  #freshFor;
  #clock;

  /** @param {{ max: number, freshFor: number, clock: () => number }} options */
  constructor({ max, freshFor, clock }) {
    this.#entries = new LRUCache({ max });
    this.#freshFor = freshFor;
    this.#clock = clock;
  }

  /** The last good entry, of any age. @param {Key} key */
  last(key) {
    return this.#entries.get(key);
  }

  /** @param {Key} key */
  fresh(key) {
    const entry = this.#entries.get(key);
    return entry && Math.abs(this.#clock() - entry.fetchedAt) < this.#freshFor ? entry : undefined;
  }

  /** Whether `get` would call its loader. @param {Key} key */
  needsLoad(key) {
    return !this.fresh(key) && !this.#loading.has(key);
  }

  /**
   * @template {Entry | undefined} Loaded
   * @param {Key} key
   * @param {() => Promise<Loaded>} load
   * @returns {Promise<Entry | Loaded>}
   */
  async get(key, load) {
    if (this.needsLoad(key)) {
      const loading = load().then((entry) => {
        if (entry) this.#entries.set(key, entry);
        return entry;
      });
      this.#loading.set(
        key,
        loading.finally(() => this.#loading.delete(key)),
      );
    }
    return (
      /** @type {Promise<Loaded> | undefined} */ (this.#loading.get(key)) ??
      /** @type {Entry} */ (this.last(key))
    );
  }
}
