import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedOutlook, during, eachDay, layers, wet } from '../../../e2e/support/forecasts.js';
import { IMPERIAL, METRIC } from '../../../e2e/support/home.js';
import { afterSeeing, describeChange, lookBefore, lookOfDay } from './looks.js';
import { dayOf } from './outlook/days.js';
import { readerOf } from './reader.js';
import { DAY } from './time.js';

const SATURDAY = '2027-01-09';
const mild = (low = 8, high = 18) => eachDay(() => [low, high]);

/** How Saturday looks on an earlier day of January, with `weather` from 14:00 to 17:00 on it. */
function seenOn(day, temperatures = mild(), weather = {}, clock = '10:00') {
  const from = (9 - day) * 24 + 14;
  const hourly = layers(temperatures, during(from, from + 3, weather));
  const outlook = constructedOutlook({ now: `2027-01-0${day}T${clock}Z`, hourly, slotCount: 0 });
  return { outlook, look: lookOfDay(outlook, dayOf(outlook, SATURDAY)) };
}
const changeFrom = (before, { outlook, look }, preferences = METRIC) =>
  describeChange(before.look[1], look[1], readerOf({ outlook, preferences }));

test('a change is told from 3°, for wet against dry, and for a hazard', () => {
  const [plain, rainy, stormy] = [seenOn(4), seenOn(4, mild(), wet(2)), seenOn(5, mild(), wet(2, 95))];
  assert.deepEqual(
    [
      changeFrom(plain, seenOn(6, mild(8, 20.9))),
      changeFrom(rainy, seenOn(6, mild(8, 21))),
      changeFrom(rainy, seenOn(6, mild(8, 21), wet(2)), IMPERIAL),
      changeFrom(plain, seenOn(5, mild(4, 18), wet(2))),
      changeFrom(plain, seenOn(6, mild(), { wind_gusts_10m: 100 })),
      changeFrom(stormy, seenOn(6)),
    ],
    [
      '',
      '3° warmer and drier than it looked on Monday.',
      '5° warmer than it looked on Monday.',
      '4° colder at its low and wetter than it looked yesterday.',
      'The risk of damaging wind is new since Monday.',
      'The risk of thunderstorms that showed yesterday has gone. Drier than it looked then.',
    ],
  );
});

test('what is only possible, unknown or simply over is no change', () => {
  const stormy = seenOn(8, mild(), wet(2, 95));
  const unknown = { precipitation: null, wind_gusts_10m: null, weather_code: null };
  assert.equal(changeFrom(stormy, seenOn(9, mild(), wet(2, 95), '19:00')), '');
  assert.equal(changeFrom(stormy, seenOn(9, mild(), unknown)), '');
  assert.equal(changeFrom(seenOn(8), seenOn(9, mild(), { ...wet(2), precipitation_probability: 30 })), '');
});

test("the comparison is with an earlier day's last look, however often it is looked at today", () => {
  const looks = [
    [4, 10],
    [5, 11],
    [5, 12],
    [7, 13],
    [7, 14],
  ].map(([day, high]) => seenOn(day, mild(8, high)));
  const seen = looks.reduce((all, { look, outlook }) => afterSeeing(all, [look], outlook.now), {});
  assert.equal(lookBefore(seen, looks[4].look).high, 12);
  assert.equal(lookBefore({}, looks[4].look), undefined);
});

test('what is kept is bounded, and goes once it is over', () => {
  const { outlook, look } = seenOn(5);
  let seen = {};
  for (let key = 0; key < 200; key++) seen = afterSeeing(seen, [[`plan ${key}`, look[1]]], outlook.now);
  assert.deepEqual([Object.keys(seen).length, afterSeeing(seen, [], outlook.now + 6 * DAY)], [60, {}]);
});
