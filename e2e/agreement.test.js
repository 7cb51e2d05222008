// Thousands of seeded forecasts, many at odds with themselves, against an oracle that is written apart from the outlook.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { questionFor } from '../server/insights/question.js';
import { groupOf, isWet } from '../src/services/weather/conditions.js';
import { familyOf } from '../src/services/weather/falls.js';
import { rainBars } from '../src/services/weather/outlook/nextTwoHours.js';
import { dayDetail } from '../src/services/weather/outlook/dayDetail.js';
import { hoursOfDate } from '../src/services/weather/outlook/hours.js';
import { presentRow } from '../src/services/weather/compare.js';
import { weekOf } from '../src/services/weather/outlook/week.js';
import { KINDS } from '../src/services/weather/statements/kinds.js';
import { isTrue } from '../src/services/weather/statements/offer.js';
import { fit, textOf } from '../src/services/weather/statements/words.js';
import { CLAIMS } from './support/claims.js';
import { DAY_CLAIMS } from './support/dayClaims.js';
import { eachForecast, FORECASTS } from './support/eachForecast.js';
import { IMPERIAL, METRIC } from './support/home.js';
import { anyReply } from './support/model.js';
import { HOUR, MINUTE } from './support/oracle.js';
import { PLAN_CLAIMS } from './support/planClaims.js';
import { PUSH_CLAIMS } from './support/pushClaims.js';

const clockOf = (time) => new Date(time).toISOString().slice(11, 16);
const familyNamed = (text) =>
  /^(Light s|S)now/.test(text) ? 'snow' : /freezing/i.test(text) ? 'ice' : 'rain';

describe('Home and its texts, over seeded forecasts', { concurrency: true }, () => {
  test('no two things on Home disagree about whether, when or what falls', async () => {
    const states = new Set();
    await eachForecast(FORECASTS, ({ home, snapshot, outlook, now, oracle }) => {
      const { present, rain, hours, days, risk, offers, rainState } = home;
      const told = offers.briefing.statements
        .filter(({ facts }) => facts.spell?.fall && !facts.spell.isPossible)
        .map(({ facts }) => facts.spell);
      const window = oracle.minutes(now, now + 2 * HOUR);
      const firstSaid = window.find((time) => oracle.slotsAreWet(time) !== false);
      states.add(rainState);

      // Whether it is falling now.
      const isFalling = isWet(present.condition);
      assert.equal(isFalling, oracle.slotsAreWet(now) ?? isFalling, 'the top against the slots');
      assert.equal(isWet(hours[0]?.condition ?? present.condition), isFalling, 'the first hour');
      assert.equal(/ for (at least )?the next| now$/.test(rain), isFalling, 'the rain line');
      assert.equal(
        presentRow({ snapshot }, now, { units: 'metric' }).condition,
        present.condition,
        'the row in Places',
      );
      assert.equal(rainBars(outlook, 24)[0].fall !== null, isFalling, 'the first bar');
      if (!isFalling)
        assert.ok(
          told.every(({ start }) => start > now),
          'the briefing',
        );
      assert.equal(
        groupOf(present.condition) === 'thunder' || present.isThunderNear,
        Boolean(risk.thunder && !risk.thunder.isPossible && risk.thunder.start === now),
        'thunder now',
      );

      // When it starts.
      if (firstSaid > now && oracle.slotsAreWet(firstSaid)) {
        assert.match(rain, new RegExp(` starts in ${(firstSaid - now) / MINUTE} min`));
        assert.ok(
          told.every(({ start }) => start >= firstSaid),
          'the briefing starts earlier',
        );
        const firstWet = hours.find(({ condition, isPossible }) => isWet(condition) && !isPossible);
        if (hours.length > 3)
          assert.ok(
            firstWet.start <= firstSaid && firstSaid < firstWet.end,
            `the hours, against ${clockOf(firstSaid)}`,
          );
        if (risk.thunder && !risk.thunder.isPossible && !present.isThunderNear)
          assert.ok(risk.thunder.start >= firstSaid, 'the thunder starts earlier');
      }
      if (firstSaid !== undefined && oracle.slotsAreWet(firstSaid) === null)
        assert.equal(rainState, 'unknown');
      if (firstSaid === undefined && !oracle.slotsAreWet(now + 2 * HOUR))
        assert.doesNotMatch(rain, /starts in| for the| for at least the/);

      // "No rain" is believed everywhere.
      if (rainState === 'dry') {
        const near = hours.filter(({ end }) => end <= now + 2 * HOUR);
        assert.ok(
          near.every(
            ({ condition, chance, rain: mm, snow }) => !isWet(condition) && chance < 40 && !mm && !snow,
          ),
          'the hours under "No rain"',
        );
        assert.ok(
          told.every(({ start }) => start >= now + 2 * HOUR),
          'the briefing under "No rain"',
        );
      }

      // What falls.
      if (rainState === 'now') {
        const group = groupOf(present.condition);
        if (group !== 'thunder')
          assert.equal(familyNamed(rain.split(' · ')[0]), group, 'the top against the rain line');
        for (const spell of told.filter(({ start }) => start === now))
          assert.equal(familyOf(spell.fall), familyNamed(rain.split(' · ')[0]));
      }

      // Today's row shows what the hours do.
      const today = hours.filter(({ start }) => oracle.dateOf(start) === oracle.dateOf(now));
      if (today.some(({ condition, isPossible }) => isWet(condition) && !isPossible))
        assert.ok(isWet(days[0].condition), "today's icon");
      const isComplete = oracle
        .hoursIn(now, today.at(-1)?.end ?? now)
        .every((hour) => oracle.closing('precipitation', hour) !== null);
      if (isComplete && hours.length >= 24) {
        const total = today.reduce((sum, hour) => sum + hour.rain + hour.snow, 0);
        assert.ok(Math.abs(total - days[0].rain - days[0].snow) < 0.01, "today's amount");
      }
    });
    assert.deepEqual([...states].sort(), ['dry', 'ending', 'now', 'possible', 'soon', 'unknown']);
  });

  test("a day's hours, windows, totals, row on Home and row in the week agree", async () => {
    await eachForecast(FORECASTS, ({ home, outlook, now, date }) => {
      const day = dayDetail(outlook, date);
      const figuresOf = ({ high, low, rain, snow, chance, gust, condition }) => ({
        high,
        low,
        rain,
        snow,
        chance,
        gust,
        condition,
      });
      for (const rows of [home.days, weekOf(outlook)])
        assert.deepEqual(figuresOf(rows.find((row) => row.date === date)), figuresOf(day));

      const hours = hoursOfDate(outlook, date).filter(({ start }) => start >= now);
      assert.ok(
        hours.every(({ temp }) => temp === null || (day.low <= temp && temp <= day.high)),
        'temperatures',
      );
      const { spells } = day.found('wet');
      const wetHours = hours.filter(({ condition, isPossible }) => isWet(condition) && !isPossible);
      assert.ok(
        wetHours.every((hour) => spells.some(({ start, end }) => start < hour.end && end > hour.start)),
        'a wet hour outside every window',
      );
      if (!day.rest.hasAmounts) return;
      for (const name of ['rain', 'snow']) {
        const listed = hours.reduce((sum, hour) => sum + hour[name], 0);
        assert.ok(Math.abs(listed - day[name]) < 0.01, `the hours' ${name}`);
      }
      assert.ok(
        Math.abs(spells.reduce((sum, { snow }) => sum + snow, 0) - day.snow) < 0.01,
        "the windows' snow",
      );
    });
  });

  test('every offered statement holds, and every hazard is required', async () => {
    const seen = new Set();
    await eachForecast(FORECASTS, (world) => {
      const { home, offers, oracle, now, aqi } = world;
      for (const { statements } of offers()) {
        for (const { id, facts } of statements) {
          seen.add(id);
          if (!(CLAIMS[id] ?? DAY_CLAIMS[id] ?? PUSH_CLAIMS[id] ?? PLAN_CLAIMS[id])(facts, world))
            assert.fail(`${id} does not hold: ${JSON.stringify({ ...facts, days: undefined })}`);
        }
      }

      const required = home.offers.briefing.statements
        .filter(({ isRequired }) => isRequired)
        .map(({ statement }) => statement.topic);
      const ahead = oracle.hoursIn(now, now + 23 * HOUR);
      const wetAhead = oracle.minutes(now, now + 23 * HOUR).filter(oracle.isSurelyWet);
      if (wetAhead.some((time) => oracle.closing('weather_code', time) >= 95))
        assert.ok(required.includes('thunder'), 'thunder');
      if (wetAhead.some((time) => time > now + HOUR && oracle.closing('weather_code', time) === 66))
        assert.ok(required.includes('ice'), 'ice');
      if (ahead.some((hour) => oracle.closing('wind_gusts_10m', hour) >= 90))
        assert.ok(required.includes('wind') || required.includes('thunder'), 'wind');
      if (aqi > 100) assert.ok(required.includes('air'), 'air');
      assert.equal(home.offers.storm.statements.filter(({ statement }) => statement.leads).length, 1);
    });
    // The seeds never give these. They have constructed weather in wordings.test.js.
    const ONLY_WHEN_BLENDED = /^(heat|cold|bitterCold|icyRoads)Possible/;
    const ids = new Set(Object.values(KINDS).flatMap(({ statements }) => Object.keys(statements)));
    assert.deepEqual(
      [...ids].filter((id) => !seen.has(id) && !ONLY_WHEN_BLENDED.test(id)),
      [
        'directionOnPlan',
        'drizzleNow',
        'brightThenWet',
        ...[
          'airMayLast',
          'airAhead',
          'airAheadPossible',
          'highPollen',
          'somePollen',
          'pressureFalls',
          'pressureRises',
        ],
        'tooLittleData',
        'unmeasured',
        'wetAtNight',
        'warmerInWeek',
      ],
    );
  });

  const ROOM_FOR_ADVICE = 110;
  const SENTENCE = /^[A-Z][^.]*[^\s.,:]\.$/;

  test('any composition that the schema allows is accepted, true, grammatical and within its length', async () => {
    await eachForecast(FORECASTS / 3, ({ offers, random }) => {
      for (const offer of offers()) {
        const question = questionFor(offer, null);
        const schema = question.jsonSchema();
        for (let round = 0; round < 3; round++) {
          const composition = question.read(JSON.stringify(anyReply(schema, random)));
          assert.ok(composition && isTrue(composition, offer));
          const text = textOf(composition, offer, random.pick([METRIC, IMPERIAL]));

          assert.doesNotMatch(
            text,
            /undefined|null|NaN|Infinity|[{}—]|\[object| {2}| [,.:]|,,|\b(\w+) \1\b|[−-]0°|\b0\s(mm|cm|in)\b/,
            text,
          );
          for (const sentence of text.replace(/(\d)\.(\d)/g, '$1$2').split(/(?<=\.) /)) {
            assert.match(sentence, SENTENCE);
            assert.doesNotMatch(sentence, /, so /);
          }

          // Only what must be said can take a text past its limits.
          const shown = fit(composition, offer);
          const required = offer.statements.filter(({ isRequired }) => isRequired);
          const { maxLength, maxStatements } = KINDS[offer.kind];
          assert.ok(required.every(({ id }) => shown.some((line) => line.id === id)));
          assert.ok(shown.length <= Math.max(maxStatements, required.length));
          const hazards = required.filter(({ statement }) => statement.isHazard).map(({ id }) => id);
          assert.ok(
            shown.slice(0, hazards.length).every(({ id }) => hazards.includes(id)),
            text,
          );
          assert.ok(shown.filter(({ advice }) => advice).length <= (hazards.length > 1 ? 2 : 1), text);
          assert.ok(
            text.length <=
              ROOM_FOR_ADVICE +
                (shown.length > required.length ? maxLength : Math.max(maxLength, 115 * required.length)),
            text,
          );
        }
      }
    });
  });
});
