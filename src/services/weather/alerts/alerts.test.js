import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedOutlook, during, layers, stamps, wet } from '../../../../e2e/support/forecasts.js';
import { IMPERIAL, METRIC } from '../../../../e2e/support/home.js';
import { HOUR } from '../time.js';
import { hazardsOf } from './hazards.js';
import { mayBeHeavy } from './suspicion.js';
import { alertText, describeHazard } from './words.js';

const NOW = Date.parse('2027-01-05T12:00Z');
const UNSTABLE = { cape: 2350, lifted_index: -1.7, wind_speed_10m: 10, wind_speed_80m: 15.2 };

const snowing = (snowfall) => ({ ...wet(snowfall / 0.7, 75), snowfall, temperature_2m: -4 });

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
  ['30 mm', wet(30, 65), ['heavy_rain']],
  ['10 cm of snow', snowing(10), ['heavy_snow']],
  ['a felt 40°', { apparent_temperature: 40 }, ['dangerous_heat']],
  ['a felt −30°', { apparent_temperature: -30 }, ['dangerous_cold']],
]) {
  test(`${name} is a hazard, until it is over`, () => {
    assert.deepEqual(typesOf(during(17, 18, variables)), types);
    assert.deepEqual(typesOf(during(37, 38, variables)), []);
    assert.deepEqual(typesOf(during(10, 11, variables)), []);
  });
}

test('just under each threshold there is no alert', () => {
  assert.deepEqual(typesOf(during(13, 16, { wind_gusts_10m: 89.9 })), []);
  assert.deepEqual(typesOf(stamps(13, 16, { ...UNSTABLE, cape: 2340 })), []);
  assert.deepEqual(typesOf(during(13, 16, { ...wet(9, 65), temperature_2m: -1 })), []);
  assert.deepEqual(typesOf(during(13, 19, wet(9.9, 65))), []);
  assert.deepEqual(typesOf(during(13, 23, snowing(1.6))), []);
  assert.deepEqual(typesOf(stamps(13, 16, { apparent_temperature: 39.9 })), []);
  assert.deepEqual(typesOf(stamps(13, 16, { apparent_temperature: -29.9 })), []);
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

test('two storms are one spell across a short calm, and two after 2 calm hours', () => {
  const storms = (second) =>
    found(layers(during(13, 14, wet(2, 95)), during(second, second + 1, wet(3, 95))));
  assert.match(textOf(storms(15)), /: Thunderstorms on and off from 13:00 to 16:00, with 5 mm of rain\.$/);
  assert.match(
    textOf(storms(16)),
    /: Thunderstorms from 13:00 to 14:00, .*\. Thunderstorms from 16:00 to 17:00, /,
  );
});

test('heavy falls are timed by their bulk, and heat and cold give what it feels like', () => {
  for (const [hourly, text] of [
    [
      layers(during(12, 20, wet(0.4)), during(14, 17, wet(10, 65))),
      'Heavy rain forecast: Heavy rain from 14:00 to 17:00, with about 30 mm.',
    ],
    [during(14, 20, snowing(2)), 'Heavy snow forecast: Heavy snow from 14:00 to 20:00, with about 12 cm.'],
    [
      stamps(14, 16, { apparent_temperature: 42 }),
      'Dangerous heat forecast: Dangerous heat from 14:00 to 17:00, feeling as hot as 42°.',
    ],
    [
      stamps(14, 16, { apparent_temperature: -34 }),
      'Dangerous cold forecast: Dangerous cold from 14:00 to 17:00, feeling as cold as −34°.',
    ],
  ])
    assert.equal(textOf(found(hourly)), text);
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

test("a start that is near is the rain line's, to the minute", () => {
  const ice = found(during(12, 13, wet(1, 66)), { slots: (minutes) => (minutes === 45 ? 0.4 : 0) });
  assert.match(textOf(ice), / from 12:34 to 12:45,/);
});

test('the calm check asks for a whole forecast near heavy snow, but not for as much cold rain', () => {
  const sixHours = (water, code) => mayBeHeavy(Array(6).fill({ water, code, feels: -2 }));
  assert.deepEqual(
    [sixHours(1.7, 73), sixHours(1.6, 73), sixHours(1.7, 61), sixHours(8, 61)],
    [true, false, false, true],
  );
});
