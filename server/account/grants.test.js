import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { createGrants, GRANT_LIFETIME } from './grants.js';

const YES = { userId: 'ada', until: Infinity };

function setUp() {
  const state = { now: 1000, loads: [] };
  const load = () => new Promise((resolve, reject) => state.loads.push({ resolve, reject }));
  return Object.assign(state, { grants: createGrants(() => state.now, load) });
}

test('simultaneous misses share one load', async () => {
  const { grants, loads } = setUp();
  const answers = Promise.all([grants.load('key'), grants.load('key'), grants.load('key')]);
  loads[0].resolve(YES);
  assert.deepEqual(await answers, [YES, YES, YES]);
  assert.equal(loads.length, 1);
  assert.equal(grants.cached('key').userId, 'ada');
});

test("a grant's lifetime counts from the start of its load, and not on a clock turned back", async () => {
  const state = setUp();
  const loading = state.grants.load('key');
  state.now += 10_000;
  state.loads[0].resolve(YES);
  await loading;
  const heldAt = (now) => ((state.now = now), Boolean(state.grants.cached('key')));
  assert.deepEqual([999, 1000, 999 + GRANT_LIFETIME, 1000 + GRANT_LIFETIME].map(heldAt), [
    false,
    true,
    true,
    false,
  ]);
});

test('a no is neither kept nor handed to a request that came later', async () => {
  const { grants, loads } = setUp();
  const [first, ...later] = [grants.load('key'), grants.load('key'), grants.load('key')];
  loads[0].resolve(null);
  assert.equal(await first, null);
  assert.equal(grants.cached('key'), undefined);
  await tick();
  loads[1].resolve(YES);
  assert.deepEqual(await Promise.all(later), [YES, YES]);
  assert.equal(loads.length, 2);
});

test('a failed load is tried again', async () => {
  const { grants, loads } = setUp();
  const failing = grants.load('key');
  loads[0].reject(new Error('away'));
  await assert.rejects(failing, /away/);
  const retry = grants.load('key');
  loads[1].resolve(YES);
  assert.equal(await retry, YES);
});

for (const [method, argument] of [
  ['forget', 'key'],
  ['forgetUser', 'ada'],
]) {
  test(`after ${method}, a load that was under way is neither kept nor joined`, async () => {
    const { grants, loads } = setUp();
    const before = grants.load('key');
    grants[method](argument);
    const after = grants.load('key');
    loads[0].resolve(YES);
    await before;
    assert.equal(grants.cached('key'), undefined);
    loads[1].resolve(null);
    assert.equal(await after, null);
  });
}
