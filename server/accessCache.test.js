import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { createAccessCache, REMEMBER_FOR } from './accessCache.js';

const YES = { userId: 'ada', until: Infinity };

function setUp() {
  const state = { now: 1000, loads: [] };
  const load = () => new Promise((resolve, reject) => state.loads.push({ resolve, reject }));
  return Object.assign(state, { cache: createAccessCache(() => state.now, load) });
}

test('simultaneous misses share one load', async () => {
  const { cache, loads } = setUp();
  const answers = Promise.all([cache.load('key'), cache.load('key'), cache.load('key')]);
  loads[0].resolve(YES);
  assert.deepEqual(await answers, [YES, YES, YES]);
  assert.equal(loads.length, 1);
  assert.equal(cache.cached('key').userId, 'ada');
});

test("an answer's lifetime counts from the start of its load, and not on a clock turned back", async () => {
  const state = setUp();
  const loading = state.cache.load('key');
  state.now += 10_000;
  state.loads[0].resolve({ until: Infinity });
  await loading;
  const heldAt = (now) => ((state.now = now), Boolean(state.cache.cached('key')));
  assert.deepEqual([1000, 999 + REMEMBER_FOR, 1000 + REMEMBER_FOR].map(heldAt), [true, true, false]);

  const again = state.cache.load('key');
  state.loads[1].resolve({ until: Infinity });
  await again;
  assert.equal(heldAt(state.now - 1), false);
});

test('a refusal is neither kept nor handed to a request that came later', async () => {
  const { cache, loads } = setUp();
  const [first, ...later] = [cache.load('key'), cache.load('key'), cache.load('key')];
  loads[0].resolve(undefined);
  assert.equal(await first, undefined);
  assert.equal(cache.cached('key'), undefined);
  await tick();
  loads[1].resolve(YES);
  assert.deepEqual(await Promise.all(later), [YES, YES]);
  assert.equal(loads.length, 2);
});

test('a failed load is tried again', async () => {
  const { cache, loads } = setUp();
  const failing = cache.load('key');
  loads[0].reject(new Error('away'));
  await assert.rejects(failing, /away/);
  const retry = cache.load('key');
  loads[1].resolve(YES);
  assert.deepEqual(await retry, YES);
});

for (const [method, argument] of [['forget', 'key'], ['forgetAll']]) {
  test(`after ${method}, a load that was under way is neither kept nor joined`, async () => {
    const { cache, loads } = setUp();
    const before = cache.load('key');
    cache[method](argument);
    const after = cache.load('key');
    loads[0].resolve(YES);
    await before;
    assert.equal(cache.cached('key'), undefined);
    loads[1].resolve(undefined);
    assert.equal(await after, undefined);
  });

  test(`a refusal that was under way during ${method} is still a refusal, and no error`, async () => {
    const { cache, loads } = setUp();
    const loading = cache.load('key');
    cache[method](argument);
    loads[0].resolve(undefined);
    assert.equal(await loading, undefined);
  });
}
