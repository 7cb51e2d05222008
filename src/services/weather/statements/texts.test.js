import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedOutlook, during, layers, temperatures, wet } from '../../../../e2e/support/forecasts.js';
import { homeOf, IMPERIAL, METRIC, ownText } from '../../../../e2e/support/home.js';
import { addDays, HOUR } from '../time.js';
import { compose } from './compose.js';
import { KINDS } from './kinds.js';
import { offerOf } from './offer.js';
import { presentText } from './present.js';
import { fit, textOf } from './words.js';

const at = (clock) => `2027-01-05T${clock}Z`;
const home = (options) => homeOf(constructedOutlook(options));
const offer = (options, readAt) => offerOf('briefing', constructedOutlook(options, readAt));
const COLD = temperatures({ 0: -4 });

/** Every way in which code can word this forecast. */
const allTexts = (options) =>
  [0, 1, 2, 3, 4, 5].map((rewording) => ownText(offer(options), METRIC, rewording));

test('two cards never give the same advice', () => {
  const adviceOf = ({ statements }) =>
    Object.values(statements).flatMap(({ advice = {} }) =>
      Object.entries(advice).flatMap(([name, { says }]) => [name, says]),
    );
  assert.deepEqual(
    adviceOf(KINDS.storm).filter((each) => adviceOf(KINDS.briefing).includes(each)),
    [],
  );
});

test('rain that is falling now and a later hazard are both said', () => {
  const options = {
    slots: (minutes) => (minutes <= 30 ? 0.2 : 0),
    hourly: during(21, 23, { wind_gusts_10m: 100 }),
  };
  for (const text of allTexts(options))
    assert.match(text, /^Damaging gusts of up to 100 km\/h.* It is damp out/);
});

test('of a light shower and 8 mm later, the larger is timed', () => {
  const options = {
    now: at('07:00'),
    slots: (minutes) => (minutes === 75 ? 0.2 : 0),
    hourly: during(17, 19, wet(4)),
  };
  for (const text of allTexts(options))
    assert.match(text, /8 mm.*from 17:00 to 19:00|from 17:00 to 19:00.*8 mm/);
});

test('of two soakings, the flood comes first and the other is timed too', () => {
  const hourly = layers(during(10, 14, wet(10)), during(19, 21, wet(4)));
  for (const text of allTexts({ now: at('07:00'), hourly }))
    assert.match(text, /^About 40 mm of rain from 10:00 to 14:00, .*(8 mm.* from 19:00|from 19:00 .*8 mm)/);
});

test('a storm that may come before the one that is sure is told too', () => {
  const hourly = layers(during(10, 11, { weather_code: 95 }), during(17, 19, wet(2, 95)));
  for (const text of allTexts({ now: at('07:00'), hourly }))
    assert.match(text, /from 17:00 to 19:00\. Storms could also form earlier, from 10:00 to 11:00\./);
});

test('rain that lasts over a day says on which day it starts', () => {
  for (const text of allTexts({ now: at('07:00'), hourly: during(18, 43, wet(2)) }))
    assert.match(text, /from 18:00 today to 19:00 tomorrow/);
});

test("the morning's cold is said, with what it feels like", () => {
  const options = { now: at('05:45'), hourly: temperatures({ 6: 2, 14: 19 }, 6) };
  for (const text of allTexts(options)) assert.match(text, /2° that feels like −4°/);
});

test('in the evening, tomorrow morning comes before tomorrow afternoon', () => {
  const hourly = layers(during(29, 32, wet(1)), during(38, 40, wet(4)));
  for (const text of allTexts({ now: at('20:30'), hourly })) assert.match(text, /05:00.*14:00/);
});

test('the evening push times a wet morning, and gives its temperature once', () => {
  const outlook = constructedOutlook({ now: at('20:00'), hourly: during(29, 33, wet(1)) });
  const text = ownText(offerOf('evening', outlook), METRIC);
  assert.match(text, /rain from 05:00 to 09:00/);
  assert.doesNotMatch(text, /starts wet|wake to/);
});

test('a hazard comes first whatever the model chose, and no good news is offered beside it', () => {
  const stormy = offer({
    now: at('10:00'),
    hourly: layers(during(20, 22, wet(2, 95)), during(12, 14, { wind_gusts_10m: 45 })),
  });
  assert.deepEqual(
    stormy.statements.filter(({ statement }) => statement.tone === 'good'),
    [],
  );
  const lines = ['blustery', 'thunder'].map((id) => ({ id, wording: 0, advice: null }));
  assert.match(textOf(lines, stormy, METRIC), /^Thunderstorms .*\. Blustery/);
});

test('a text holds one piece of advice, or two for two hazards', () => {
  const adviceIn = (hourly) => {
    const made = offer({ now: at('10:00'), air: { aqi: 250 }, hourly });
    const lines = made.statements.map(({ id, advice }) => ({
      id,
      wording: 0,
      advice: advice[0] ? { id: advice[0] } : null,
    }));
    return fit(lines, made).filter(({ advice }) => advice).length;
  };
  const [soaking, gale, heat] = [
    during(15, 17, wet(4)),
    during(20, 22, { wind_gusts_10m: 99 }),
    () => ({ apparent_temperature: 41 }),
  ];
  assert.deepEqual([soaking, layers(soaking, gale), layers(gale, heat)].map(adviceIn), [1, 2, 2]);
});

test('nothing is sunny after sunset or in a polar night', () => {
  const polar = (day) => ({
    sunrise: `${addDays('2027-01-05', day)}T00:00`,
    sunset: `${addDays('2027-01-05', day)}T00:00`,
  });
  for (const options of [{ now: at('20:00') }, { now: at('11:00'), daily: polar, current: { is_day: 0 } }]) {
    for (const text of allTexts(options)) assert.doesNotMatch(text, /sunny(?! tomorrow)/);
  }
});

test('there is no invitation outside with a hazard, poor air or a chance of 40%', () => {
  const invitations = (options) =>
    offer({ now: at('10:00'), ...options }).statements.filter(
      ({ statement, advice }) => statement.topic === 'outside' || advice.includes('laundry'),
    );
  assert.ok(invitations({}).length > 0);
  assert.deepEqual(invitations({ air: { aqi: 101 } }), []);
  assert.deepEqual(invitations({ hourly: () => ({ precipitation_probability: 40 }) }), []);
  assert.deepEqual(invitations({ hourly: () => ({ wind_gusts_10m: 95 }) }), []);
});

test('twelve hours of heavy snow and a flurry have different words and different advice', () => {
  const [heavy, flurry] = [during(17, 29, wet(2.5, 75)), during(17, 18, wet(0.2, 71))].map(
    (snow) => compose(offer({ hourly: layers(COLD, snow) }))[0],
  );
  assert.deepEqual([heavy.id, flurry.id], ['deepSnow', 'flurries']);
  assert.deepEqual([heavy.advice, flurry.advice], [{ id: 'slowRoads' }, null]);
});

test("the briefing does not repeat the rain card's start, or the high", () => {
  const slots = (minutes) => (minutes > 45 && minutes <= 90 ? 0.5 : 0);
  const soon = offer({ slots, hourly: temperatures({ 6: 10, 15: 23, 30: 12, 39: 20 }) });
  for (const rewording of [0, 1]) {
    const lines = compose(soon, rewording).map((line) => ({ ...line, advice: null }));
    const { text } = presentText(
      soon,
      { status: 'ready', written: { composition: lines, writtenAt: soon.scene.now } },
      METRIC,
    );
    assert.doesNotMatch(text, /14:48|23°/);
  }
});

test('a time over 2 hours away is rounded as people say it', () => {
  const { briefing, rain } = home({
    now: at('07:00'),
    slots: (minutes) => (minutes > 210 && minutes <= 240 ? 2 : 0),
    hourly: during(10, 11, wet(4)),
  });
  for (const text of [briefing, rain]) assert.match(text, /10:30/);
});

test('the wording changes with the date, and is steady within a day', () => {
  const on = (date, clock) => ownText(offer({ now: `${date}T${clock}Z`, hourly: during(20, 22, wet(4)) }));
  const dates = Array.from({ length: 10 }, (_, index) => addDays('2027-01-05', index));
  assert.ok(new Set(dates.map((date) => on(date, '09:00'))).size > 1);
  for (const date of dates) assert.equal(on(date, '09:00'), on(date, '15:00'));
});

test('with no model, a rewording gives other words for the same statements', () => {
  assert.notEqual(ownText(offer({}), METRIC, 1), ownText(offer({})));
});

const RAIN_LATER = { now: at('10:00'), hourly: during(15, 17, wet(4)) };
const written = { composition: compose(offer(RAIN_LATER), 1), writtenAt: Date.parse(at('10:00')) };
const shown = (status, options, clock, preferences = METRIC, kind = 'briefing') => {
  const current = offerOf(kind, constructedOutlook({ ...options, now: at(clock) }));
  return presentText(current, { status, written, resetsAt: Date.parse(at('23:59')) }, preferences);
};

test("a model's composition is worded from the forecast on screen, in the reader's units", () => {
  assert.match(shown('ready', RAIN_LATER, '10:00').text, /8\smm/);
  assert.match(shown('ready', RAIN_LATER, '10:00', IMPERIAL).text, /0\.31\sin/);
  const heavier = shown('ready', { hourly: during(15, 17, wet(5)) }, '10:30');
  assert.deepEqual([heavier.isAi, /10\smm/.test(heavier.text)], [true, true]);
});

test('it ends when a statement stops being true, a hazard appears or 3 hours pass', () => {
  const withHazard = { hourly: layers(RAIN_LATER.hourly, during(20, 21, wet(1, 95))) };
  for (const text of [shown('ready', {}, '10:30'), shown('ready', withHazard, '10:30')]) {
    assert.deepEqual([text.isAi, text.text], [false, text.ownText]);
  }
  const later = offer({ ...RAIN_LATER, now: at('10:30') });
  const old = { ...written, writtenAt: later.scene.now - 3 * HOUR };
  assert.equal(presentText(later, { status: 'ready', written: old }, METRIC).isAi, false);
});

test('when AI fails or the limit is reached, the last text stands with its time for as long as it is true', () => {
  const failed = shown('failed', RAIN_LATER, '10:30');
  assert.deepEqual([failed.isAi, failed.writtenAt, failed.limitReached], [true, written.writtenAt, false]);
  const untrue = shown('limit', {}, '10:30');
  assert.deepEqual([untrue.isAi, untrue.writtenAt, untrue.limitReached], [false, null, true]);
});

test('ids that this version does not know put no word on screen', () => {
  const current = offer({});
  for (const change of [{ id: 'sandstorm' }, { wording: 99 }, { advice: { id: 'constructor' } }]) {
    const [first, ...rest] = compose(current);
    const reply = {
      status: 'ready',
      written: { composition: [{ ...first, ...change }, ...rest], writtenAt: current.scene.now },
    };
    assert.equal(presentText(current, reply, METRIC).isAi, false);
  }
});

test('a pushed briefing always opens with its figures, and they never mislead', () => {
  const opening = (kind, options) =>
    ownText(offerOf(kind, constructedOutlook({ now: at('07:00'), ...options })));
  const warmMidnight = temperatures({ 0: 18, 5: 2, 23: 0 });
  assert.match(
    opening('morning', { hourly: warmMidnight }),
    /^The rest of today has a high of 2°, a low of 0° and/,
  );
  const rainOver = layers(during(2, 4, wet(3)), during(15, 16, { precipitation_probability: 80 }));
  assert.match(opening('morning', { hourly: during(2, 4, wet(3)) }), / and a 0% chance of rain\./);
  assert.match(opening('morning', { hourly: rainOver }), / and an 80% chance of rain\./);
  assert.match(
    opening('morning', { slots: (minutes) => (minutes === 45 ? 1 : 0) }),
    / and some rain to come\./,
  );
  assert.match(
    opening('morning', { hourly: layers(COLD, during(12, 15, wet(1, 73))) }),
    / a 90% chance of snow\./,
  );
  assert.match(
    opening('evening', { now: at('20:00'), days: 1 }),
    /^Tonight has an unknown low\. Tomorrow starts at an unknown temperature, and has an unknown high and an unknown chance/,
  );
  assert.match(
    opening('evening', { now: at('04:00') }),
    /^Tonight has a low of 15°\. Today starts clear at 15°/,
  );
});
