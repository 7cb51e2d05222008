import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { SCENARIOS } from '../../../bench/eval/scenarios.js';
import { scenarioFacts, scoreFile } from '../../../bench/eval/score.js';
import { checkText } from './check.js';

const DEVELOPMENT = new URL('../../../bench/eval/development.tsv', import.meta.url);

const check = (scenario, text) => checkText(text, scenarioFacts(scenario, 'briefing'));

for (const [rule, scenario, text] of [
  ['figure', 'fine', 'Sunny, reaching 24.'],
  ['figure', 'fine', 'Sunny, in the low twenties.'],
  ['markup', 'fine', 'Sunny <b>today</b>.'],
  ['markup', 'fine', 'Sunny today ☀'],
  ['relative time', 'afternoon-rain', 'Rain arrives soon.'],
  ['name', 'fine', 'It is sunny in Denver.'],
  ['name', 'fine', 'Denver stays sunny.'],
  ['length', 'fine', 'Sunny. Dry. Warm.'],
  ['unknown placeholder', 'fine', 'Dry until {rainStart}.'],
  ['unknown placeholder', 'fine', 'Dry, with a high of {constructor}.'],
  ['misused placeholder', 'fine', 'A low of {high}.'],
  ['misused placeholder', 'afternoon-rain', 'Rain stops at {rainStart}.'],
  ['wrong time', 'afternoon-rain', 'Rain arrives at {rainStart} this morning.'],
  ['unsupported claim', 'afternoon-rain', 'It stays dry.'],
  ['unsupported claim', 'unknown', 'It stays dry.'],
  ['no fact', 'fine', 'Enjoy yourself out there.'],
  ['omitted hazard', 'ice', 'Cloudy, with a high of {high}.'],
]) {
  test(`${rule}: ${text} (${scenario})`, () => assert.equal(check(scenario, text).rule, rule));
}

test("a low said of the night is given the night's figure", () => {
  assert.equal(check('frosty-night', 'Down to {low} overnight.').text, 'Down to {tonightLow} overnight.');
  assert.equal(check('frosty-night', "Today's low was {low}.").text, "Today's low was {low}.");
});

test('a true text is not refused for being long', () => {
  const text =
    'The morning stays dry under an overcast sky, which leaves you plenty of time for whatever needs doing outdoors. ' +
    'Rain then arrives at about {rainStart} and lasts until {rainEnd}, so take an umbrella with you when you leave.';
  assert.equal(check('afternoon-rain', text).ok, true);
});

test('the development texts meet the targets', () => {
  const { passes, misses } = scoreFile(DEVELOPMENT);
  assert.ok(passes && misses.length <= 6, misses.map(({ text }) => text).join('\n'));
});

test('any jumble of words gets a verdict that survives JSON', () => {
  const vocabulary = [...new Set(readFileSync(DEVELOPMENT, 'utf8').replace(/^.*\t/gm, '').split(/\s+/))];
  const jumble = fc
    .array(fc.constantFrom(...vocabulary), { maxLength: 12 })
    .map((list) => list.join(' ').replace(/\b[A-Z]/g, (letter) => letter.toLowerCase()));
  const property = fc.property(
    fc.constantFrom(...Object.keys(SCENARIOS)),
    fc.oneof(jumble, jumble, fc.string()),
    (scenario, text) => {
      const verdict = check(scenario, text);
      assert.deepEqual(JSON.parse(JSON.stringify(verdict)), verdict);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 5000 });
});
