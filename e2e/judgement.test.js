// What must hold of any judgement, whatever the limits are. Each property is tried on seeded weather in several zones.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findingsAhead } from '../src/services/weather/outlook/findings.js';
import { outlookOf } from '../src/services/weather/outlook/outlook.js';
import { judge } from '../src/services/weather/plans/judge.js';
import { rainLine } from '../src/services/weather/rainLine.js';
import { eachForecast, FORECASTS } from './support/eachForecast.js';
import { constructedOutlook, snapshotOf } from './support/forecasts.js';
import { HOUR, MINUTE } from './support/oracle.js';
import { randomPlan } from './support/plans.js';
import { seeded } from './support/randomWeather.js';

const ZONES = ['UTC', 'America/Denver', 'Asia/Kolkata', 'Asia/Kathmandu', 'Australia/Sydney', 'Europe/Oslo'];

test('weather that is the same in every hour has no better time', () => {
  const levels = new Set();
  for (let seed = 1; seed <= FORECASTS / 5; seed++) {
    const random = seeded(seed);
    const [precipitation, weather_code] = random.pick([
      [0, 0],
      [0, 3],
      [0, 45],
      [0, 95],
      [0.2, 51],
      [0.8, 61],
      [4, 63],
      [2, 73],
      [2, 95],
    ]);
    const temp = random.pick([-25, -3, 1, 8, 15, 15, 31, 38]);
    const hour = {
      ...{ precipitation, weather_code, temperature_2m: temp, apparent_temperature: temp },
      precipitation_probability: random.pick([0, 30, 45, 90]),
      wind_gusts_10m: random.pick([10, 10, 38, 70, 100]),
      ...random.pick([{}, {}, { cape: 3500, lifted_index: -8 }]),
    };
    // It spans the changes of the clocks in Oslo and Sydney.
    const now = Date.parse('2027-03-25T00:00Z') + Math.floor(random.between(0, 10 * 24 * 60)) * MINUTE;
    const outlook = constructedOutlook({
      ...{ now, timezone: ZONES[seed % ZONES.length], days: 8, hasYesterday: true, hourly: () => hour },
      slots: () => Math.floor(precipitation * 2.5) / 10,
      air: { aqi: random.pick([20, 20, 120, 300]) },
    });
    const { verdict, better } = judge(outlook, randomPlan(random, outlook, 60));
    levels.add(verdict.level);
    assert.equal(better, null, `seed ${seed}: ${JSON.stringify(hour)}`);
  }
  assert.deepEqual([...levels].sort(), ['good', 'mixed', 'poor']);
});

const more = (by) => (value) => (value === null ? null : value + by);

/** Each makes one hourly variable worse. */
const WORSE = {
  wind_gusts_10m: more(15),
  cape: more(1500),
  lifted_index: more(-5),
  precipitation_probability: (chance) => (chance === null ? null : Math.min(100, chance + 25)),
  precipitation: (mm) => mm && mm * 2,
};
const RANKS = { good: 0, mixed: 1, unknown: 1, poor: 2 };

describe('judgement, over seeded forecasts', { concurrency: true }, () => {
  test('no verdict gets better when one input gets worse', async () => {
    let worsened = 0;
    await eachForecast(FORECASTS, ({ reply, snapshot, outlook, now, aqi, random }) => {
      const plan = randomPlan(random, outlook, 48);
      const name = random.pick([...Object.keys(WORSE), 'aqi']);
      const column = reply.hourly[name]?.map((value) => (random() < 0.6 ? WORSE[name](value) : value));
      const worse = column
        ? { ...snapshotOf({ ...reply, hourly: { ...reply.hourly, [name]: column } }, now), air: snapshot.air }
        : { ...snapshot, air: { aqi: aqi + 60 } };
      const [before, after] = [outlook, outlookOf(worse, now)].map((each) => judge(each, plan).verdict.level);
      assert.ok(RANKS[after] >= RANKS[before], `more ${name} makes a ${before} ${plan.activity} ${after}`);
      worsened += Number(RANKS[after] > RANKS[before]);
    });
    assert.ok(worsened > FORECASTS / 50);
  });

  test('as the clock moves on with the same forecast, no start moves further away', async () => {
    await eachForecast(FORECASTS / 2, ({ snapshot, outlook, now, random }) => {
      const later = outlookOf(snapshot, now + Math.ceil(random.between(0, 180)) * MINUTE);
      for (const kind of ['wet', 'thunder', 'gale', 'heat', 'cold']) {
        const coming = findingsAhead(outlook)(kind).spells.find(
          ({ start, isPossible }) => !isPossible && start > later.now,
        );
        if (!coming || coming.start > now + 24 * HOUR) continue;
        const { spells } = findingsAhead(later)(kind);
        assert.ok(
          spells.some(({ start, end }) => start <= coming.start && end > coming.start),
          `${kind} at ${new Date(coming.start).toISOString()} is gone at ${new Date(later.now).toISOString()}: ${rainLine(later, false).headline}`,
        );
      }
    });
  });
});
