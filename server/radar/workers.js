import Tinypool from 'tinypool';
import { MINUTE } from '../../src/services/weather/time.js';

/** @typedef {typeof import('./work/tasks.js')} Tasks */

/** Most of a download is waiting, which must not hold up the tasks behind it. */
const TASKS_AT_ONCE = { nowcasts: 1, others: 64 };

/**
 * A process, and not a thread, whose large arrays would keep the server's garbage collector busy too.
 * @param {number} concurrentTasksPerWorker
 */
const startProcess = (concurrentTasksPerWorker) =>
  new Tinypool({
    filename: new URL('work/tasks.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    // Its low priority holds only for its main thread, so V8's helper threads would compete with requests.
    execArgv: ['--single-threaded-gc'],
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker,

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
     * @returns {Promise<Awaited<ReturnType<Tasks[Name]>>>}
     */
    run(name, task) {
      const pool = name === 'nowcastOfKept' ? 'nowcasts' : 'others';
      return (pools[pool] ??= startProcess(TASKS_AT_ONCE[pool])).run(task, { name });
    },

    close: () => Promise.all(Object.values(pools).map((pool) => pool.destroy())),
  };
}
