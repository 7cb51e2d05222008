import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { constructedReply, snapshotOf } from '../../e2e/support/forecasts.js';
import { startServer } from '../../e2e/support/server.js';
import { factsOf } from '../../src/services/weather/insights/facts.js';
import { fill } from '../../src/services/weather/insights/fill.js';
import { insightKey, presentInsight, templateOf } from '../../src/services/weather/insights/present.js';
import { HOUR, SLOT } from '../../src/services/weather/time.js';

const MIDNIGHT = Date.parse('2027-06-10');
const PREFERENCES = { units: 'metric', windUnit: 'kmh', hour12: false };

/** Showers are [start hour, hours, mm an hour]. */
const DAYS = {
  fair: { showers: [], cape: 0 },
  'one front': { showers: [[14, 4, 2.4]], cape: 0 },
  showery: {
    showers: [
      [7, 1, 1.5],
      [11, 0.75, 2.4],
      [14.5, 1.5, 3],
      [19, 1, 1],
      [33, 2, 1],
    ],
    cape: 900,
  },
  stormy: {
    showers: [
      [9, 1, 1.5],
      [15.5, 2, 8],
      [20, 1.5, 3],
    ],
    cape: 2200,
  },
};

/** A forecast in which times, amounts, temperatures, wind and instability all wander from one refresh to the next. */
function wanderingForecast({ showers, cape }, seed) {
  const noise = fc.sample(fc.noBias(fc.integer({ min: -100, max: 100 })), { seed, numRuns: 2000 });
  const drift = {};
  const wander = (name, step) => (drift[name] = (drift[name] ?? 0) * 0.9 + (noise.pop() / 100) * step);

  return (now) => {
    const [warmth, wind, energy, peak] = [
      wander('warmth', 0.5),
      wander('wind', 3),
      wander('energy', 0.08),
      wander('peak', 0.3),
    ];
    const spells = showers.map(([start, length, rate], index) => ({
      from: start + wander(`start ${index}`, 0.2),
      length: length + wander(`length ${index}`, 0.1),
      rate: rate * (1 + wander(`rate ${index}`, 0.1)),
    }));
    const overlap = ({ from, length }, start, end) =>
      Math.max(0, Math.min(end, from + length) - Math.max(start, from));
    const fallen = (start, end) =>
      Math.round(10 * spells.reduce((mm, spell) => mm + spell.rate * overlap(spell, start, end), 0)) / 10;
    const sinceMidnight = (now - MIDNIGHT) / HOUR;
    return constructedReply({
      now,
      days: 3,
      slots: (minutes) => fallen(sinceMidnight + minutes / 60 - 0.25, sinceMidnight + minutes / 60),
      hourly({ hour, day }) {
        const mm = fallen(day * 24 + hour - 1, day * 24 + hour);
        const heating = day ? 0 : Math.exp(-(((hour - 16 - peak) / 4) ** 2)) * (1 + energy);
        const temp = 17 + 6 * Math.cos(((hour - 15) * Math.PI) / 12) + warmth;
        return {
          temperature_2m: temp,
          apparent_temperature: temp,
          precipitation: mm,
          precipitation_probability: mm ? 75 : 10,
          weather_code: mm > 5 ? 95 : mm ? 80 : 2,
          wind_gusts_10m: 27 + wind + 20 * heating + 2 * mm,
          wind_speed_80m: 22 + wind,
          cape: cape * heating,
          lifted_index: 2 - (cape * heating) / 300,
        };
      },
    });
  };
}

const RUNS = [
  ['fair', 7],
  ['one front', 7],
  ['showery', 7],
  ['stormy', 7],
  ['stormy', 10],
  ['stormy', 13],
];

for (const [name, seed] of RUNS) {
  test(`a drifting day spends at most 24 insights: ${name}, seed ${seed}`, async (t) => {
    const { signIn, standIn, clock } = await startServer(t, { gemini: true, now: MIDNIGHT });
    const { call, addPlace } = await signIn();
    const place = await addPlace();
    const forecastAt = wanderingForecast(DAYS[name], seed);
    let cards = 0;
    let written = 0;

    for (let now = MIDNIGHT; now < MIDNIGHT + 24 * HOUR; now += SLOT) {
      clock.set(now);
      const body = forecastAt(now);
      standIn.set('forecast', { body });
      const snapshot = snapshotOf(body, now);
      for (const kind of ['briefing', 'storm'].filter((each) => insightKey(each, snapshot, now))) {
        // The template is a costly model to have: it names the next event, and so expires with it.
        const facts = factsOf(kind, snapshot, now);
        const parts = [{ text: templateOf(facts) }];
        standIn.set('gemini', { body: { candidates: [{ finishReason: 'STOP', content: { parts } }] } });
        const { body: reply } = await call('POST', `/v1/places/${place.id}/insights/${kind}`);
        const shown = presentInsight({ kind, snapshot, now, preferences: PREFERENCES, reply });
        assert.notEqual(reply.status, 'failed', parts[0].text);
        assert.equal(shown.text, fill(reply.insight?.text ?? parts[0].text, facts, PREFERENCES));
        if (shown.isAi) written++;

        cards++;
      }
    }
    const spent = standIn.calls('gemini').length;
    t.diagnostic(`${spent} insights filled ${written} of ${cards} cards`);
    assert.ok(written / cards >= 0.9, 'the saving comes from reuse, not from showing templates');
    assert.ok(spent >= 8 && spent <= 24, `${spent} insights`);
  });
}
