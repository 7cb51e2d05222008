import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedSnapshot } from '../../../../e2e/support/forecasts.js';
import { NOON, PREFERENCES, RAIN_AT_THREE, STORM_AT_FOUR } from '../../../../e2e/support/insights.js';
import { inputHash, toInsight } from '../../../../server/insights/cache.js';
import { checkText } from '../../../../server/insights/check/check.js';
import { HOUR, MINUTE, SLOT } from '../time.js';
import { factsOf } from './facts.js';
import { insightKey, presentInsight } from './present.js';

const now = Date.parse(NOON);
const forecast = (options) => constructedSnapshot({ now, ...options });
const fair = forecast();
const wet = forecast(RAIN_AT_THREE);

/** What the server would answer if the model wrote this, as the phone would store it. */
function replyTo(text, snapshot, kind = 'briefing') {
  const facts = factsOf(kind, snapshot, now);
  const verdict = checkText(text, facts);
  assert.ok(verdict.ok, verdict.detail);
  return JSON.parse(JSON.stringify({ status: 'ready', insight: toInsight(verdict, facts), resetsAt: null }));
}

const show = (card) =>
  presentInsight({ kind: 'briefing', snapshot: fair, now, preferences: PREFERENCES, reply: null, ...card });

test('the template shows at once and is never labelled as AI', () => {
  const { text, ...labels } = show({});
  assert.match(text, /dry.*15°/);
  assert.deepEqual(labels, { isAi: false, writtenAt: null, limitReached: false, earlier: null });
  assert.deepEqual(show({ reply: { status: 'failed', insight: null, resetsAt: null } }), show({}));
});

test('the key and the hash stay the same for the same rounded facts', () => {
  const refreshed = forecast({ now: now + SLOT, hourly: () => ({ temperature_2m: 15.3 }) });
  assert.equal(insightKey('briefing', refreshed, now + SLOT), insightKey('briefing', fair, now));
  assert.equal(
    inputHash(factsOf('briefing', refreshed, now + SLOT)),
    inputHash(factsOf('briefing', fair, now)),
  );
  assert.notEqual(insightKey('briefing', wet, now), insightKey('briefing', fair, now));
});

test('there is no key for low or unavailable storm risk, or a forecast that has run out', () => {
  assert.equal(insightKey('storm', fair, now), null);
  assert.equal(
    insightKey('storm', forecast({ hourly: () => ({ cape: null, lifted_index: null }) }), now),
    null,
  );
  assert.notEqual(insightKey('storm', forecast(STORM_AT_FOUR), now), null);
  assert.equal(insightKey('briefing', fair, now + 500 * HOUR), null);
  assert.match(show({ now: now + 500 * HOUR }).text, /not enough forecast data/);
});

test('switching units changes the text at once', () => {
  const reply = replyTo('Dry until {rainStart}, with a high of {high} and gusts to {gust}.', wet);
  assert.equal(
    show({ snapshot: wet, reply }).text,
    'Dry until 15:00, with a high of 15° and gusts to 20 km/h.',
  );
  assert.equal(
    show({ snapshot: wet, reply, preferences: { units: 'imperial', windUnit: 'mph', hour12: true } }).text,
    'Dry until 3 PM, with a high of 59° and gusts to 12 mph.',
  );
});

test('"Dry until 15:00" is not current at 16:00, and nothing is after three hours', () => {
  const reply = replyTo('Dry until {rainStart}.', wet);
  assert.equal(show({ snapshot: wet, reply, now: now + 2 * HOUR }).isAi, true);
  assert.equal(show({ snapshot: wet, reply, now: now + 4 * HOUR }).isAi, false);
  const timeless = replyTo('It stays dry.', fair);
  assert.equal(show({ reply: timeless, now: now + 3 * HOUR - MINUTE }).isAi, true);
  assert.equal(show({ reply: timeless, now: now + 3 * HOUR }).isAi, false);
});

test('a text takes the figures of the forecast on screen', () => {
  const reply = replyTo('Dry until {rainStart}, with a high of {high}.', wet);
  const drifted = forecast({
    slots: (minutes) => (minutes === 45 ? 0.4 : 0),
    daily: () => ({ temperature_2m_max: 18 }),
  });
  assert.equal(show({ snapshot: drifted, reply }).text, 'Dry until 12:34, with a high of 18°.');
});

test('a text that the forecast on screen contradicts gives way to the template', () => {
  const gale = forecast({ hourly: () => ({ wind_gusts_10m: 95 }) });
  const severe = forecast({ hourly: () => ({ cape: 2500, lifted_index: -6, wind_speed_80m: 50 }) });
  const cards = [
    { snapshot: wet, reply: replyTo('It stays dry.', fair) },
    { snapshot: fair, reply: replyTo('Rain from {rainStart}.', wet) },
    { snapshot: gale, reply: replyTo('It stays dry.', fair) },
    {
      kind: 'storm',
      snapshot: severe,
      reply: replyTo('Storm risk is high.', forecast(STORM_AT_FOUR), 'storm'),
    },
  ];
  for (const card of cards) assert.deepEqual(show(card), show({ ...card, reply: null }));
});

test('after a failure, a last insight that is still true shows with its time', () => {
  const reply = { ...replyTo('It stays dry.', fair), status: 'failed' };
  assert.deepEqual(show({ reply, now: now + HOUR }), {
    text: 'It stays dry.',
    isAi: true,
    writtenAt: now,
    limitReached: false,
    earlier: null,
  });
});

test('one that is no longer true stands under the template, with the figures it had', () => {
  const reply = { ...replyTo('Dry, with a high of {high}.', fair), status: 'failed' };
  const snapshot = forecast({ ...RAIN_AT_THREE, daily: () => ({ temperature_2m_max: 19 }) });
  assert.deepEqual(show({ snapshot, reply }), {
    ...show({ snapshot }),
    earlier: { text: 'Dry, with a high of 15°.', writtenAt: now },
  });
});

test('the limit note lasts until the quota resets', () => {
  const reply = { ...replyTo('It stays dry.', fair), status: 'limit', resetsAt: now + HOUR };
  assert.deepEqual([show({ reply }).limitReached, show({ reply }).writtenAt], [true, now]);
  assert.equal(show({ reply, now: now + HOUR }).limitReached, false);
});

test('a text about sample weather never shows over live weather', () => {
  const reply = { ...replyTo('It stays dry.', fair), status: 'failed' };
  assert.deepEqual(show({ snapshot: { ...fair, source: 'live' }, reply }), show({}));
});

test('a time on the next day says so, once', () => {
  const snapshot = forecast({
    hourly: ({ hour, day }) => (day === 1 && hour === 9 ? { precipitation: 2 } : {}),
  });
  const shown = (text) => show({ snapshot, reply: replyTo(text, snapshot) }).text;
  assert.equal(shown('Rain from {rainStart} to {rainEnd}.'), 'Rain from 08:00 tomorrow to 09:00.');
  assert.equal(shown('Rain tomorrow from {rainStart}.'), 'Rain tomorrow from 08:00.');
});
