import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedOutlook, during, layers, stamps, wet } from '../../../../e2e/support/forecasts.js';
import { IMPERIAL, METRIC } from '../../../../e2e/support/home.js';
import { HOUR } from '../time.js';
import { hazardsOf } from './hazards.js';
import { alertText, describeHazard } from './words.js';

const NOW = Date.parse('2027-01-05T12:00Z');
const UNSTABLE = { cape: 2350, lifted_index: -1.7, wind_speed_10m: 10, wind_speed_80m: 15.2 };

const found = (hourly, more) =>
  hazardsOf(constructedOutlook({ now: NOW, slots: () => null, hourly, ...more }));
const typesOf = (hourly) => found(hourly).map(({ type }) => type);

function textOf(hazards, preferences = METRIC, ownOffset = 0) {
  const { headline, body } = alertText(hazards, { ...preferences, now: NOW, ownOffset });
  return `${headline}: ${body.replaceAll('\u00a0', ' ').replace(' This is a forecast, not an official warning.', '')}`;
}

for (const [name, variables, types] of [
  ['code 95', wet(4, 95), ['thunderstorm']],
  ['code 97', wet(9, 97), ['thunderstorm']],
  ['code 96', wet(4, 96), ['thunderstorm', 'hail']],
  ['code 99', wet(4, 99), ['thunderstorm', 'hail']],
  ...[56, 57, 66, 67].map((code) => [`code ${code}`, wet(0.5, code), ['freezing_rain']]),
  ['a gust of 90', { wind_gusts_10m: 90 }, ['damaging_wind']],
]) {
  test(`${name} alerts within 6 hours, and not beyond`, () => {
    assert.deepEqual(typesOf(during(17, 18, variables)), types);
    assert.deepEqual(typesOf(during(18, 19, variables)), []);
    assert.deepEqual(typesOf(during(10, 11, variables)), []);
  });
}

test('just under each threshold there is no alert', () => {
  assert.deepEqual(typesOf(during(13, 16, { wind_gusts_10m: 89.9 })), []);
  assert.deepEqual(typesOf(stamps(13, 16, { ...UNSTABLE, cape: 2340 })), []);
  assert.deepEqual(typesOf(during(13, 16, { ...wet(9, 65), temperature_2m: -1 })), []);
  assert.deepEqual(typesOf(stamps(18, 19, UNSTABLE)), []);
});

test('a score of 50 with no rain says that storms could form, and with rain it is no longer dry', () => {
  const dry = found(stamps(15, 16, UNSTABLE));
  assert.equal(
    textOf(dry),
    'Storms could form: Storms could form from 15:00 to 17:00, with little or no rain. Storm risk is high.',
  );
  const [rainy] = found(layers(stamps(15, 16, UNSTABLE), during(15, 16, wet(3))));
  assert.deepEqual([dry[0].isDryRisk, rainy.isDryRisk, rainy.isPossible], [true, false, true]);
});

test("the text has what, when and how strong, in the reader's units and on the place's clock", () => {
  const gale = found(during(8, 10, { wind_gusts_10m: 95 }), { timezone: 'America/Denver' });
  assert.equal(
    textOf(gale, METRIC, -420),
    'Damaging wind forecast: Damaging wind from 08:00 to 10:00, with gusts to 95 km/h.',
  );
  assert.match(textOf(gale, IMPERIAL), / from 8 AM to 10 AM local time, with gusts to 59 mph\.$/);
  assert.match(textOf(gale, { ...METRIC, windUnit: 'ms' }), /26 m\/s/);
  assert.equal(
    textOf(found(during(14, 16, wet(1, 66)))),
    'Freezing rain forecast: Freezing rain from 14:00 to 16:00, with 2 mm that could glaze roads.',
  );
});

test('several hazards share one text, and hail is only ever possible', () => {
  assert.equal(
    textOf(found(during(15, 16, { ...wet(12, 96), wind_gusts_10m: 101 }))),
    'Thunderstorms, possible hail and damaging wind: Thunderstorms from 15:00 to 16:00, with 12 mm of rain. ' +
      'Hail possible at the same time. Damaging wind at the same time, with gusts to 101 km/h.',
  );
});

test('two storms within the six hours are both covered, since no second push will come', () => {
  const storms = found(
    layers(during(13, 14, wet(2, 95)), during(16, 17, { ...wet(3, 95), wind_gusts_10m: 58 })),
  );
  assert.match(
    textOf(storms),
    /Thunderstorms at times from 13:00 to 17:00, with gusts to 58 km\/h and 5 mm of rain\.$/,
  );
});

test('an entry that ended with its day says midnight', () => {
  const [gale] = found(during(15, 24, { wind_gusts_10m: 95 }));
  const reader = { ...METRIC, hour12: true, now: NOW + 24 * HOUR, ownOffset: 0 };
  assert.match(describeHazard(gale, reader, true), /^From 3 PM to midnight yesterday,/);
});

test('an entry reads from now while it is in force, and with its day once it is over', () => {
  const [gale] = found(during(15, 17, { wind_gusts_10m: 95 }));
  const read = (hours, isOver) =>
    describeHazard(gale, { ...METRIC, now: NOW + hours * HOUR, ownOffset: 0 }, isOver).split(',')[0];
  assert.deepEqual(
    [read(4, false), read(6, true), read(24, true), read(72, true)],
    [
      'Until about 17:00',
      'From 15:00 to 17:00',
      'From 15:00 to 17:00 yesterday',
      'From 15:00 to 17:00 on 5 Jan',
    ],
  );
});

test('a start to the minute is told as an estimate', () => {
  const ice = found(during(12, 13, wet(1, 66)), { slots: (minutes) => (minutes === 45 ? 0.4 : 0) });
  assert.match(textOf(ice), / from about 12:34 to 12:45,/);
});
