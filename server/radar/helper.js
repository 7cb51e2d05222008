import PQueue from 'p-queue';
import { Tinypool } from 'tinypool';
import { MINUTE } from '../../src/services/weather/time.js';

/** @typedef {typeof import('./work/tasks.js')} Tasks */

/**
 * @typedef {<Name extends keyof Tasks>(name: Name, task: Parameters<Tasks[Name]>[0])
 *   => Promise<Awaited<ReturnType<Tasks[Name]>>>} Run
 */

/** A process, and not a thread, whose large arrays would keep the server's garbage collector busy too. */
const startProcess = () =>
  new Tinypool({
    filename: new URL('work/tasks.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    // Its low priority holds only for its main thread, so V8's helper threads would compete with requests.
    execArgv: ['--single-threaded-gc'],
    minThreads: 0,
    maxThreads: 1,
    // Most of a download is waiting, which must not hold up the tasks behind it.
    concurrentTasksPerWorker: 64,
    idleTimeout: 15 * MINUTE,
  });

/** Runs the tasks of `work/` in a process of their own. */
export function createHelper() {
  /** @type {Tinypool | undefined} */
  let pool;
  const longTasks = new PQueue({ concurrency: 1 });

  /** @type {Run} */
  const run = (name, task) => (pool ??= startProcess()).run(task, { name });

  return {
    run,

    /**
     * Long tasks are sent one at a time, so that a short one never waits behind more than one of them.
     * @type {Run}
     */
    runLong: (name, task) => longTasks.add(() => run(name, task)),

    close: async () => pool?.destroy(),
  };
}
