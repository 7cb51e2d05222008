import { setTimeout as sleep } from 'node:timers/promises';

/** Retries an assertion until it holds. */
export async function eventually(check, within = 15_000) {
  for (const deadline = Date.now() + within; ; await sleep(50)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}
