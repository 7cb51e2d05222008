import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from './eventually.js';

/** What can become of one request. Each gets the route, and the phone. */
export const MISHAPS = {
  'request lost': (route) => route.abort(),
  'reply lost': (route) => route.fetch().then(() => route.abort()),
  async 'reply late'(route) {
    const response = await route.fetch();
    await sleep(1500);
    await route.fulfill({ response });
  },
  /** As a phone's network layer does when a kept connection breaks. */
  'request repeated': (route) => route.fetch().then(() => route.continue()),
  async 'reply lost, then no connection'(route, phone) {
    await route.fetch();
    await phone.cutOff();
    await route.abort();
    await sleep(1000);
    await phone.reconnect();
  },
};

/**
 * Hands the next request that matches "METHOD /path" and its body to `handle`.
 * The result waits until that has happened.
 */
export async function interceptOnce(phone, pattern, handle) {
  let isUsed = false;
  let isDone = false;
  await phone.page.route('**/v1/**', async (route) => {
    const request = route.request();
    const line = `${request.method()} ${new URL(request.url()).pathname} ${request.postData() ?? ''}`;
    if (isUsed || !pattern.test(line)) return route.fallback();
    isUsed = true;
    await handle(route, phone);
    isDone = true;
  });
  return () => eventually(() => assert.ok(isDone, `no request matched ${pattern}`));
}

/** Holds the next matching request. The result gives its route once it has come. */
export async function hold(phone, pattern) {
  let held;
  await interceptOnce(phone, pattern, (route) => (held = route));
  return () => eventually(() => held ?? assert.fail(`no request matched ${pattern}`));
}
