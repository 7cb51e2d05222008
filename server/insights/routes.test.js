import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  modelSays,
  quotaOf,
  RAIN_AT_THREE,
  startWithPlace,
  STORM_AT_FOUR,
} from '../../e2e/support/insights.js';
import { DENVER, needsRecordings, recording } from '../../e2e/support/server.js';
import { DAY, HOUR, SLOT } from '../../src/services/weather/time.js';
import { insights } from '../schema/insights.js';

const countOf = async (db) => (await quotaOf(db))?.used ?? 0;

test('a refreshed forecast with the same rounded facts costs no call and no count', async (t) => {
  const { ask, clock, db, setWeather, modelCalls } = await startWithPlace(t);
  const first = await ask();
  assert.equal(first.status, 'ready');
  assert.equal(first.insight.text, 'Dry and mild, with a high of {high}.');

  clock.advance(SLOT);
  setWeather({ hourly: () => ({ temperature_2m: 15.3, wind_gusts_10m: 20.4 }) });
  assert.deepEqual(await ask(), first);
  assert.deepEqual([modelCalls(), await countOf(db)], [1, 1]);

  clock.set(first.insight.writtenAt + 3 * HOUR);
  assert.equal((await ask()).insight.writtenAt, clock());
  assert.deepEqual([modelCalls(), await countOf(db)], [2, 2]);
});

test('a forecast that turns wet gets a new text, and one that turns back gets the old', async (t) => {
  const { ask, clock, standIn, setWeather, modelCalls } = await startWithPlace(t);
  const dry = await ask();
  clock.advance(SLOT);
  setWeather(RAIN_AT_THREE);
  standIn.set('gemini', modelSays('Dry until {rainStart}, then rain.'));
  assert.equal((await ask()).insight.text, 'Dry until {rainStart}, then rain.');
  clock.advance(SLOT);
  setWeather({});
  assert.deepEqual(await ask(), dry);
  assert.equal(modelCalls(), 2);
});

test('a text expires at the first event that it names', async (t) => {
  const { ask, clock, standIn, setWeather } = await startWithPlace(t);
  setWeather({ slots: (minutes) => (minutes === 60 ? 0.1 : minutes === 75 ? 1 : 0) });
  standIn.set('gemini', modelSays('Rain from {rainStart} until {rainEnd}.'));
  assert.equal((await ask()).insight.expiresAt, clock() + HOUR);
});

test('nothing is generated for low storm risk, or without a model', async (t) => {
  const nothing = { status: 'none', insight: null, resetsAt: null };
  const withModel = await startWithPlace(t);
  assert.deepEqual(await withModel.ask('storm'), nothing);
  const without = await startWithPlace(t, { gemini: null });
  assert.deepEqual(await without.ask(), nothing);
  assert.equal(withModel.modelCalls() + without.modelCalls(), 0);
});

test('a failure gives the briefing its last insight and the storm card none', async (t) => {
  const { ask, clock, db, standIn, setWeather } = await startWithPlace(t);
  setWeather(STORM_AT_FOUR);
  standIn.set('gemini', modelSays('Storms could form around {peakTime}.'));
  const briefing = await ask();
  assert.equal((await ask('storm')).status, 'ready');

  clock.advance(3 * HOUR);
  standIn.set('gemini', { status: 500 });
  assert.deepEqual(await ask(), { ...briefing, status: 'failed' });
  assert.deepEqual(await ask('storm'), { status: 'failed', insight: null, resetsAt: null });
  assert.equal(await countOf(db), 2);
});

test('no recorded reply reaches a card, and none is counted', needsRecordings, async (t) => {
  const { ask, clock, db, standIn, modelCalls } = await startWithPlace(t);
  const names = [
    'success',
    'mock-success-with-thought',
    'max-tokens-cut-text',
    'max-tokens-no-text',
    'blocked-answer-safety',
    'mock-blocked-prompt',
    'mock-429',
  ];
  for (const [index, name] of names.entries()) {
    await t.test(name, async () => {
      clock.advance(HOUR);
      standIn.set('gemini', {
        status: name === 'mock-429' ? 429 : 200,
        body: recording(`gemini/${name}.json`),
      });
      assert.deepEqual(await ask(), { status: 'failed', insight: null, resetsAt: null });
      assert.deepEqual([modelCalls(), await countOf(db)], [index + 1, 0]);
    });
  }
});

test('a model that hangs is given up on, and the next request recovers', async (t) => {
  const { ask, standIn } = await startWithPlace(t, { gemini: { timeout: 500 } });
  standIn.hang('gemini');
  assert.equal((await ask()).status, 'failed');
  standIn.set('gemini', modelSays('It stays dry.'));
  assert.equal((await ask()).status, 'ready');
});

test('neither the model nor the log learns the place or the user', async (t) => {
  const { ask, standIn, user, place, logs } = await startWithPlace(t);
  standIn.set('gemini', modelSays('Snow in Denver.'));
  await ask();
  const [{ body, query }] = standIn.calls('gemini');
  const sent = JSON.parse(body).contents[0].parts[0].text;
  assert.match(sent, /\{high\}/);
  assert.doesNotMatch(sent, /\d/);
  assert.match(logs.join(''), /insight refused/);
  for (const secret of [
    DENVER.name,
    DENVER.region,
    '39.7',
    '104.9',
    user.account.id,
    place.id,
    'gemini-key',
  ]) {
    assert.ok(!`${body} ${query} ${logs}`.includes(secret), secret);
  }
});

test('the place or the account may be deleted while the model is answering', async (t) => {
  for (const target of ['place', 'account']) {
    const { standIn, user, place, db } = await startWithPlace(t);
    standIn.set('gemini', async () => {
      await user.call('DELETE', target === 'place' ? `/v1/places/${place.id}` : '/v1/account');
      return modelSays('It stays dry.');
    });
    assert.equal((await user.call('POST', `/v1/places/${place.id}/insights/briefing`)).status, 200);
    assert.equal(await db.$count(insights), 0);
  }
});

test('rows older than a day are dropped', async (t) => {
  const { ask, clock, db } = await startWithPlace(t);
  await ask();
  clock.advance(DAY);
  await ask();
  assert.equal(await db.$count(insights), 1);
});

test("an unknown kind and another user's place are refused", async (t) => {
  const { user, place, signIn, modelCalls } = await startWithPlace(t);
  assert.equal((await user.call('POST', `/v1/places/${place.id}/insights/weekly`)).status, 400);
  const stranger = await signIn({ subject: 'someone else' });
  assert.equal((await stranger.call('POST', `/v1/places/${place.id}/insights/briefing`)).status, 404);
  assert.equal(modelCalls(), 0);
});
