import { availableParallelism } from 'node:os';
import Tinypool from 'tinypool';
import { MINUTE } from '../../src/services/weather/time.js';

/** @typedef {typeof import('./work/tasks.js')} Tasks */

/** Runs the tasks of `work/` off the event loop. */
export function createThreads() {
  /** @type {Tinypool | undefined} */
  let pool;
  return {
    /**
     * @template {keyof Tasks} Name
     * @param {Name} name
     * @param {Parameters<Tasks[Name]>[0]} task
     * @returns {Promise<ReturnType<Tasks[Name]>>}
     */
    run(name, task) {
      pool ??= new Tinypool({
        filename: new URL('work/tasks.js', import.meta.url).href,
        minThreads: 0,
        // One core is left for requests.
        maxThreads: availableParallelism() > 2 ? 2 : 1,
        idleTimeout: 5 * MINUTE,
      });
      return pool.run(task, { name });
    },

    close: async () => pool?.destroy(),
  };
}
