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
  ['wrong time', 'washout', 'The heaviest rain falls this evening.'],
  ['unknown wording', 'fine', 'Sunny now. Skies darken this afternoon.'],
  ['no fact', 'fine', 'Enjoy yourself out there.'],
  ['omitted hazard', 'ice', 'Cloudy, with a high of {high}.'],
]) {
  test(`${rule}: ${text} (${scenario})`, () => assert.equal(check(scenario, text).rule, rule));
}

test("a low said of the night is given the night's figure", () => {
  assert.equal(check('frosty-night', 'Down to {low} overnight.').text, 'Down to {tonightLow} overnight.');
  assert.equal(check('frosty-night', "Today's low was {low}.").text, "Today's low was {low}.");
});

test("a stated level must be the card's", () => {
  const levels = { fine: 'low', unsettled: 'elevated', shear: 'elevated', loaded: 'high' };
  for (const [scenario, level] of Object.entries(levels)) {
    const facts = scenarioFacts(scenario, 'storm');
    const accepted = ['low', 'elevated', 'high', 'severe'].filter(
      (word) => checkText(`The storm risk is ${word}.`, facts).ok,
    );
    assert.deepEqual(accepted, [level], scenario);
  }
});

test('each phrasing of the high or the low takes only its own placeholder', () => {
  const phrasings = {
    high: [
      'peaking at @',
      'reaching @',
      'never above @',
      '@ at its warmest',
      'with a daytime @',
      'with @ this afternoon',
      'maxing out at @',
      'and @ is the high',
      'getting up to @',
      'with an afternoon best of @',
      'and the highest temperature is @',
      'hitting @',
    ],
    low: [
      'dipping to @',
      'never below @',
      '@ at its coldest',
      'with @ overnight',
      'with @ at dawn',
      'after starting at @',
      'and the lowest is @',
      'as cold as @',
      'with a minimum near @',
      'and @ for the low',
    ],
  };
  for (const [name, phrases] of Object.entries(phrasings)) {
    for (const phrase of phrases) {
      const accepted = ['high', 'low'].filter(
        (each) => check('fine', `Dry, ${phrase.replace('@', `{${each}}`)}.`).ok,
      );
      assert.deepEqual(accepted, [name], phrase);
    }
  }
});

test('a true text is not refused for being long', () => {
  const text =
    'The morning stays dry under an overcast sky, which leaves you plenty of time for whatever needs doing outdoors. ' +
    'Rain then arrives at about {rainStart} and lasts until {rainEnd}, so take an umbrella with you when you leave.';
  assert.equal(check('afternoon-rain', text).ok, true);
});

test('the development texts meet the targets', () => {
  const { passes, misses } = scoreFile(DEVELOPMENT);
  assert.ok(passes && misses.length <= 12, misses.map(({ text }) => text).join('\n'));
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
