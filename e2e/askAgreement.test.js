// An answer against Home, Day and Plans, and against the provider's own reply, over seeded forecasts.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { querySchema } from '../src/services/contract/questions.js';
import { dayDetail } from '../src/services/weather/outlook/dayDetail.js';
import { judge } from '../src/services/weather/plans/judge.js';
import { verdictOf } from '../src/services/weather/plans/verdict.js';
import { instantsOf } from '../src/services/weather/plans/windows.js';
import { reasonOf } from '../src/services/weather/plans/words.js';
import { answerOf } from '../src/services/weather/questions/answer.js';
import { readQuestion } from '../src/services/weather/questions/read.js';
import { readerOf } from '../src/services/weather/reader.js';
import { formatDate } from '../src/services/weather/time.js';
import { formatTemp } from '../src/services/weather/units.js';
import { eachForecast, FORECASTS } from './support/eachForecast.js';
import { IMPERIAL, METRIC } from './support/home.js';
import { anyReply } from './support/model.js';

const subjectOf = (outlook, name = 'Home') => ({ name, outlook, cover: 'checked' });
const SO = { sure: 'yes', possible: 'maybe', none: 'no', unknown: undefined };

describe('answers, over seeded forecasts', { concurrency: true }, () => {
  test('an answer agrees with Home, the day and a plan', async () => {
    const seen = new Set();
    await eachForecast(FORECASTS / 3, ({ outlook, home, date, plan, oracle, now }) => {
      const own = { ...plan, id: 'own', name: 'Club' };
      function ask(text) {
        const { query } = readQuestion(text, { plans: [own] });
        return answerOf(query, [subjectOf(outlook)], { preferences: METRIC, plan: query.planId && own });
      }
      const day = dayDetail(outlook, date);
      const on = `on ${formatDate(date)}`;

      const { so, text } = ask(`will it snow ${on}`);
      seen.add(so);
      assert.equal(so, SO[day.found('snow').certainty], text);
      if (ask(`will it stay dry ${on}`).so === 'yes')
        assert.ok(
          !oracle.minutes(Math.max(now, day.rest.start), day.rest.end).some(oracle.isSurelyWet),
          'dry against the reply',
        );
      if (day.hazards.includes('thunder') || day.hazards.includes('unstable'))
        assert.match(ask(`any storms ${on}`).so, /yes|maybe/);
      if (day.daysAhead > 0 && day.high !== null && day.low !== null)
        assert.ok(
          ask(`temperature ${on}`).text.startsWith(
            `High ${formatTemp(day.high, METRIC)}, low ${formatTemp(day.low, METRIC)}`,
          ),
        );

      const falling = ask('is it wet');
      if (falling.so) assert.ok(falling.text.startsWith(home.rain.split(' · ')[0]), 'the rain line');
      if (['now', 'soon', 'dry'].includes(home.rainState) && falling.so)
        assert.equal(falling.so === 'yes', home.rainState === 'now', falling.text);

      const { verdict } = judge(outlook, own);
      assert.ok(
        ask('is the club ok').text.endsWith(reasonOf(verdict, readerOf({ outlook, preferences: METRIC }))),
        'the plan',
      );
      for (const { slot, level } of ask(`best time for a run ${on}`).rows ?? [])
        assert.equal(
          verdictOf(outlook, { activity: 'run' }, instantsOf(slot, outlook.zone)).level,
          level,
          'a best time as a plan',
        );
    });
    assert.equal(seen.size, 4);
  });

  test('any query that a model may give has an answer in whole words', async () => {
    const { topic, form } = querySchema.shape;
    const whenSchema = querySchema.toJSONSchema().properties.whens.items;
    const NEAR = [
      { inMinutes: 0 },
      { days: -1 },
      { days: 0, at: 9 },
      { part: 'night' },
      { days: 1 },
      { count: 7 },
      { days: 2, from: 9, to: 17 },
      { days: 12 },
    ];
    await eachForecast(FORECASTS / 3, ({ outlook, random }) => {
      const anyField = ([name, { type, minimum, maximum, ...field }]) => [
        name,
        type === 'boolean' ||
          (field.enum
            ? anyReply(field, random)
            : Math.round(random.between(minimum, Math.min(maximum, 2200)))),
      ];
      const anyWhen = () =>
        random() < 0.8
          ? random.pick(NEAR)
          : Object.fromEntries(
              Object.entries(whenSchema.properties)
                .filter(() => random() < 0.15)
                .map(anyField),
            );
      for (let count = 0; count < 12; count++) {
        const maybe = (value) => (random() < 0.2 ? value : undefined);
        const query = querySchema.parse({
          ...{ topic: random.pick(topic.options), form: random.pick(form.options), places: [] },
          whens: Array.from({ length: random.pick([0, 1, 1, 2]) }, anyWhen),
          ...{
            join: random.pick(['or', 'and', 'to']),
            activity: maybe('sail'),
            direction: maybe(90),
            isPast: maybe(true),
          },
          ...{
            threshold: maybe({ value: 5, isOver: random() < 0.5 }),
            unit: maybe(random.pick(['f', 'kn', 'in', 'bft'])),
          },
        });
        const subjects = [subjectOf(outlook), ...(random() < 0.2 ? [subjectOf(outlook, 'Work')] : [])];
        const {
          text,
          note,
          rows = [],
        } = answerOf(query, subjects, { preferences: random.pick([METRIC, IMPERIAL]) });
        for (const sentence of [text, ...(note ? [note] : []), ...rows.map((row) => row.text)]) {
          assert.match(sentence, /^[^a-z. ].*[^.]\.$/, JSON.stringify(query));
          assert.doesNotMatch(sentence, /undefined|null|NaN|Infinity|false|\.\.| {2}/, JSON.stringify(query));
        }
      }
    });
  });
});
