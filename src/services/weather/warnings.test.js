import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constructedSnapshot } from '../../../e2e/support/forecasts.js';
import { ownText } from '../../../e2e/support/home.js';
import { RIDE, warningOf } from '../../../e2e/support/plans.js';
import { questionFor } from '../../../server/insights/question.js';
import { outlookOf } from './outlook/outlook.js';
import { rainLine } from './rainLine.js';
import { offerOf } from './statements/offer.js';
import { rewrapped } from './warnings.js';

const now = Date.parse('2027-01-05T09:00Z');
const outlookWith = (...warnings) => outlookOf(constructedSnapshot({ now }), now, null, warnings);
const TORNADO = warningOf(now, '2027-01-05T16:37Z');

test('every text about its time leads with a warning, and says nothing cheerful', () => {
  for (const kind of ['briefing', 'storm', 'morning', 'evening', 'day']) {
    const offer = offerOf(kind, outlookWith(TORNADO), { date: '2027-01-05', plans: [RIDE] });
    // Home's banner gives the time.
    const isOnHome = kind === 'briefing' || kind === 'storm';
    assert.match(
      ownText(offer),
      isOnHome ? /^[^.]* official Tornado Warning/ : /^[^.]* Tornado Warning until 16:37/,
    );
    assert.deepEqual(
      offer.statements.filter(({ statement }) => statement.tone !== 'bad' && statement.topic !== 'figures'),
      [],
    );
    assert.doesNotMatch(questionFor(offer, null).facts, /Tornado/);
  }
  assert.match(ownText(offerOf('weekly', outlookWith(TORNADO))), /official Tornado Warning/);
  assert.doesNotMatch(ownText(offerOf('day', outlookWith(TORNADO), { date: '2027-01-06' })), /official/);
});

test('the worst comes first, one that is over is gone, and only one about storms leads the storm card', () => {
  const heat = warningOf(now, '2027-01-07T00:00Z', { name: 'Heat Advisory', level: 'advisory' });
  const outlook = outlookWith(heat, warningOf(0, now, { name: 'Over' }), TORNADO);
  assert.deepEqual(
    outlook.warnings.map(({ name }) => name),
    ['Tornado Warning', 'Heat Advisory'],
  );
  assert.doesNotMatch(ownText(offerOf('storm', outlookWith(heat))), /official/);
});

test("an agency's words stay its own", () => {
  assert.match(
    ownText(offerOf('briefing', outlookWith({ ...TORNADO, name: '{low:temp} $& Warning' }))),
    /official \{low:temp\} \$& Warning/,
  );
  const text =
    'At 352 PM EDT, a severe thunderstorm was located over the town\nof Nanticoke.\n\n* WHAT...Hail that is as large as quarters, and gusts to 60\n* WHERE...Here';
  assert.equal(rewrapped(text), text.replace('town\nof', 'town of'));
});

test('the rain line promises no dry hours under a warning of rain or snow', () => {
  const under = (name) => rainLine(outlookWith({ ...TORNADO, name }), false).headline;
  assert.deepEqual(['Winter Storm Warning', 'Extreme Heat Warning'].map(under), [
    'Dry for now, by our own forecast',
    'No rain in the next 2 hours',
  ]);
});

test('beside a danger to life we give no advice of our own', () => {
  const smoke = constructedSnapshot({ now, air: { aqi: 400 } });
  const under = (fields) =>
    ownText(offerOf('briefing', outlookOf(smoke, now, null, [{ ...TORNADO, ...fields }])));
  assert.match(under({ name: 'Air Quality Alert', level: 'advisory' }), /Stay indoors/);
  assert.equal(
    under({ name: 'Evacuation Immediate' }),
    'Act on the official Evacuation Immediate first. The air is hazardous.',
  );
});
