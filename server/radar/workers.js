import Tinypool from 'tinypool';
import { MINUTE } from '../../src/services/weather/time.js';

/** @typedef {typeof import('./work/tasks.js')} Tasks */

/** A process, and not a thread, whose large arrays would keep the server's garbage collector busy too. */
const startProcess = () =>
  new Tinypool({
    filename: new URL('work/tasks.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 15 * MINUTE,
  });

/** Runs the tasks of `work/` off the event loop. Nowcasts have a process of their own, so that no tile waits behind one. */
export function createWorkers() {
  /** @type {{ nowcasts?: Tinypool, others?: Tinypool }} */
  const pools = {};
  return {
    /**
     * @template {keyof Tasks} Name
     * @param {Name} name
     * @param {Parameters<Tasks[Name]>[0]} task
     * @returns {Promise<ReturnType<Tasks[Name]>>}
     */
    run: (name, task) =>
      (pools[name === 'nowcastRegion' ? 'nowcasts' : 'others'] ??= startProcess()).run(task, { name }),

    close: () => Promise.all(Object.values(pools).map((pool) => pool.destroy())),
  };
}
