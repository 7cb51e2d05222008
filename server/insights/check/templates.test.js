import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildScenario } from '../../../bench/eval/buildScenario.js';
import { SCENARIOS } from '../../../bench/eval/scenarios.js';
import { isTrueNow } from '../../../src/services/weather/insights/claims.js';
import { factsOf, isWorthWriting } from '../../../src/services/weather/insights/facts.js';
import { fill } from '../../../src/services/weather/insights/fill.js';
import { templateOf } from '../../../src/services/weather/insights/present.js';
import { toInsight } from '../cache.js';
import { checkText } from './check.js';

const PREFERENCES = { units: 'metric', windUnit: 'kmh', hour12: false };

function assertTemplatesPass(scenario) {
  const { snapshot, now } = buildScenario(scenario);
  for (const kind of ['briefing', 'storm']) {
    const facts = factsOf(kind, snapshot, now);
    const template = templateOf(facts);
    assert.doesNotMatch(fill(template, facts, PREFERENCES), /[{}—]|undefined|null|false|NaN/);
    // Without a storm level, the card states no fact about storms.
    if (kind === 'storm' ? !facts.outline.storm.level : !isWorthWriting(facts)) continue;
    const verdict = checkText(template, facts);
    assert.ok(verdict.ok, `${template} -> ${verdict.rule} ${verdict.detail}`);
    assert.ok(isTrueNow(JSON.parse(JSON.stringify(toInsight(verdict, facts))), facts), template);
  }
}

test('the templates of every scenario pass the check at every hour', () => {
  for (const scenario of Object.values(SCENARIOS)) {
    for (let hour = 0.2; hour < 24; hour++) assertTemplatesPass({ ...scenario, hour });
  }
});

test('the template of a drizzle code with a heavy amount below 0 °C passes the check', () => {
  for (const from of [6, 14, 23]) {
    const spells = [[from, from + 3, { code: 51, precip: 12, chance: 80 }]];
    for (let hour = 0.2; hour < 24; hour++) {
      assertTemplatesPass({ hour, temps: [-7, -2], spells });
      assertTemplatesPass({ hour, temps: [-4, 3], spells });
    }
  }
});

const integer = (min, max) => fc.integer({ min, max });
const weather = fc.oneof(
  fc.record({ code: fc.constantFrom(0, 1, 2, 3, 45) }),
  fc.record({
    code: fc.constantFrom(3, 51, 56, 61, 63, 65, 66, 71, 75, 80, 95, 99),
    precip: fc.constantFrom(0, 0.2, 0.4, 1, 3, 12),
    chance: integer(0, 100),
  }),
  fc.record({ gust: integer(0, 120), wind: integer(0, 50), wind80: integer(0, 90) }),
  fc.record({ cape: integer(0, 3500), lifted: integer(-8, 8) }),
  fc.record({ precip: fc.constant(null), code: fc.constant(null) }),
);
const range = fc.tuple(integer(-25, 28), integer(1, 14)).map(([low, span]) => [low, low + span]);
const spell = fc
  .tuple(integer(0, 44), integer(1, 12), weather)
  .map(([from, length, what]) => [from, from + length, what]);

test('the templates of random forecasts pass the check', () => {
  const scenario = fc
    .record({
      hour: integer(0, 287).map((step) => step / 12),
      temps: range,
      change: integer(-9, 9),
      aqi: fc.constantFrom(undefined, 20, 120, 180),
      base: fc.record({ code: integer(0, 3), uv: integer(0, 12), dewPoint: integer(0, 22) }),
      spells: fc.array(spell, { maxLength: 5 }),
    })
    .map((each) => ({ ...each, nextTemps: each.temps.map((temp) => temp + each.change) }));
  fc.assert(fc.property(scenario, assertTemplatesPass), { seed: 4, numRuns: 1500 });
});
