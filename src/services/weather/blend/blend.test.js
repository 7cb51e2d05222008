import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  blendedOutlook,
  constructedOutlook,
  during,
  eachDay,
  layers,
  modelsBeside,
  stamps,
  wet,
} from '../../../../e2e/support/forecasts.js';
import { METRIC } from '../../../../e2e/support/home.js';
import { RIDE } from '../../../../e2e/support/plans.js';
import { seeded } from '../../../../e2e/support/randomWeather.js';
import { hazardsOf } from '../alerts/hazards.js';
import { dayDetail } from '../outlook/dayDetail.js';
import { daysOf } from '../outlook/days.js';
import { judge } from '../plans/judge.js';
import { describeNearLimit } from '../plans/nearLimit.js';
import { reasonOf } from '../plans/words.js';
import { readerOf } from '../reader.js';
import { HOUR } from '../time.js';
import { describeModels, describeRanges, likelyRanges } from './sureness.js';

const now = '2027-01-05T10:00Z';
const TOMORROW = '2027-01-06';
const MILD = eachDay(() => [8, 18]);
const blend = (hourly, models, options) => blendedOutlook({ now, hourly, slotCount: 0, ...options }, models);
const figuresOf = (outlook, from = 1, to = 4) =>
  daysOf(outlook)
    .slice(from, to)
    .map(({ low, high }) => [low, high]);
const only = (hourly, lastHour) => (stamp) =>
  stamp.day * 24 + stamp.hour <= lastHour ? hourly(stamp) : { temperature_2m: null };

describe('the blend', () => {
  test("a day's high and low are the mean of each model's own, in any zone", () => {
    const models = { ...modelsBeside(MILD, 2), icon_seamless: eachDay(() => [4, 26]) };
    for (const timezone of ['UTC', 'Asia/Kolkata', 'America/Denver'])
      assert.deepEqual(
        figuresOf(blend(MILD, models, { timezone }), 2, 4),
        [
          [8, 21],
          [8, 21],
        ],
        timezone,
      );
  });

  test('now and the next 3 hours stay, it is whole from 12 hours on, and feels-like moves with it', () => {
    const { hours, present } = blend(MILD, modelsBeside(MILD, 4));
    const at = (ahead) => hours.find(({ time }) => time === Date.parse(now) + ahead * HOUR);
    assert.deepEqual(
      [-2, 0, 3, 6, 12, 40].map((ahead) => at(ahead).shift),
      [0, 0, 0, 1, 3, 3],
    );
    assert.deepEqual([present.temp, at(29).temp, at(29).feels], [13, 21, 20]);
  });

  test('a model counts only for the days that it covers whole, and leaves no step where it ends', () => {
    const models = {
      ecmwf_ifs025: only(
        eachDay(() => [14, 24]),
        3 * 24 + 20,
      ),
    };
    const outlook = blend(MILD, models);
    assert.deepEqual(figuresOf(outlook, 1, 5), [
      [11, 21],
      [11, 21],
      [8, 18],
      [8, 18],
    ]);
    assert.match(describeModels(outlook, dayDetail(outlook, '2027-01-08'), METRIC).sentence, /one model/);
  });

  test('a flat day takes its shape from the other models', () => {
    const outlook = blend(
      () => ({}),
      modelsBeside(
        eachDay(() => [11, 19]),
        0,
      ),
    );
    assert.deepEqual(figuresOf(outlook, 2, 3), [[12, 18]]);
    assert.equal(new Date(daysOf(outlook)[2].highAt).getUTCHours(), 15);
  });

  test('an impossible or wildly outlying model is left out of that day', () => {
    for (const temperature_2m of [999, 45, -20]) {
      const icon_seamless = layers(MILD, stamps(36, 36, { temperature_2m }));
      const outlook = blend(MILD, { ...modelsBeside(MILD, 3), icon_seamless });
      assert.deepEqual(
        figuresOf(outlook, 1, 3),
        [
          [10, 20],
          [9.5, 19.5],
        ],
        String(temperature_2m),
      );
    }
  });

  test('in any weather it is smooth, nearly meets its targets, and changes no rain or wind', () => {
    const errors = [];
    for (let seed = 0; seed < 150; seed++) {
      const random = seeded(seed);
      const days = Array.from({ length: 18 }, () => [random.between(-8, 4), random.between(4, 14)]);
      const astray = () => eachDay((day) => days[day + 1].map((degrees) => degrees + random.between(-4, 4)));
      const hourly = layers(astray(), during(50, 55, wet(2)));
      const outlook = blend(hourly, { ecmwf_ifs025: astray(), icon_seamless: only(astray(), 180) });
      const steps = outlook.hours
        .slice(1)
        .map(({ shift }, index) => Math.abs(shift - outlook.hours[index].shift));
      assert.ok(Math.max(...steps) <= 1.1, `seed ${seed}: a step of ${Math.max(...steps)}`);
      for (const day of daysOf(outlook).slice(1, 15)) {
        const { opinions } = outlook.summaries.find(({ date }) => date === day.date);
        for (const end of ['high', 'low'])
          errors.push(
            Math.abs(day[end] - opinions.reduce((sum, each) => sum + each[end], 0) / opinions.length),
          );
      }
      const rest = ({ steps: all }) => all.map(({ water, hour }) => [water, hour.gust, hour.wind]);
      assert.deepEqual(rest(outlook), rest(constructedOutlook({ now, hourly, slotCount: 0 })));
    }
    errors.sort((a, b) => a - b);
    assert.ok(errors[Math.floor(errors.length * 0.99)] < 0.2 && errors.at(-1) < 1, String(errors.slice(-50)));
  });
});

describe('what only the local model shows stays as possible', () => {
  const certainties = (hourly, degrees, kind, date = TOMORROW) =>
    [constructedOutlook({ now, hourly, slotCount: 0 }), blend(hourly, modelsBeside(hourly, degrees))].map(
      (outlook) => dayDetail(outlook, date).found(kind).certainty,
    );
  const FREEZING_NIGHTS = eachDay(() => [-1, 7]);

  for (const [kind, hourly, degrees] of [
    ['frost', FREEZING_NIGHTS, 6],
    ['icyRoads', layers(FREEZING_NIGHTS, during(23, 26, wet(1))), 6],
    [
      'freezingRain',
      layers(
        eachDay(() => [-2, -1]),
        during(34, 37, wet(1, 66)),
      ),
      6,
    ],
    ['heat', eachDay(() => [25, 36]), -4],
    ['dangerousHeat', eachDay(() => [30, 42]), -4],
    ['cold', eachDay(() => [-21, -10]), 5],
    ['dangerousCold', eachDay(() => [-31, -20]), 5],
  ])
    test(kind, () => assert.deepEqual(certainties(hourly, degrees, kind), ['sure', 'possible']));

  test('it is still an alert, and keeps a plan from being Good, in words that claim no more', () => {
    const hourly = layers(
      eachDay(() => [-2, -1]),
      during(30, 33, wet(1, 66)),
    );
    assert.deepEqual(
      hazardsOf(blend(hourly, modelsBeside(hourly, 6))).map(({ type, isPossible }) => [type, isPossible]),
      [['freezing_rain', true]],
    );
    const hot = eachDay(() => [25, 36]);
    const outlook = blend(hot, modelsBeside(hot, -8));
    const { verdict } = judge(outlook, {
      ...RIDE,
      activity: 'commute',
      date: TOMORROW,
      from: '14:30',
      to: '15:30',
    });
    assert.equal(verdict.level, 'mixed');
    assert.match(reasonOf(verdict, readerOf({ outlook, preferences: METRIC })), /^Hot: could feel like 36°/);
  });

  test('what falls fits the blended temperature', () => {
    const conditionOf = (degrees, code, by) => {
      const hourly = layers(
        eachDay(() => [degrees, degrees]),
        during(34, 37, wet(1, code)),
      );
      return dayDetail(blend(hourly, modelsBeside(hourly, by)), TOMORROW).condition;
    };
    assert.deepEqual(
      [conditionOf(1, 73, 8), conditionOf(2, 63, -6), conditionOf(-1, 63, 6)],
      ['rain', 'coldRain', 'coldRain'],
    );
  });
});

describe('how sure', () => {
  const widthOf = (outlook, date) => {
    const [{ from, to }] = likelyRanges(outlook, dayDetail(outlook, date));
    return to - from;
  };
  const CHANGEABLE = eachDay((day) => (day % 2 ? [4, 14] : [10, 20]));

  test('the range widens with the lead, the spread and the changeability, and without the other models', () => {
    const usual = widthOf(blend(MILD, modelsBeside(MILD, 1)), '2027-01-08');
    for (const [outlook, date = '2027-01-08'] of [
      [blend(MILD, modelsBeside(MILD, 1)), '2027-01-12'],
      [blend(MILD, modelsBeside(MILD, 4, -3, 1))],
      [blend(CHANGEABLE, modelsBeside(CHANGEABLE, 1))],
      [constructedOutlook({ now, hourly: MILD })],
    ])
      assert.ok(widthOf(outlook, date) > usual + 0.5);
  });

  test('what is past has no range, and the high is never below the present', () => {
    const rangesAt = (time) => {
      const outlook = blend(MILD, modelsBeside(MILD, 0), { now: `2027-01-05T${time}Z` });
      return describeRanges(outlook, dayDetail(outlook, '2027-01-05'), METRIC);
    };
    assert.deepEqual(['02:00', '15:00', '19:00'].map(rangesAt), [
      'High likely 17° to 19°, low 7° to 9°',
      'High likely 18° to 19°',
      '',
    ]);
  });

  test('the sentence gives the difference of the figures that are shown, in either unit', () => {
    const told = (units, ...differences) => {
      const outlook = blend(CHANGEABLE, modelsBeside(CHANGEABLE, ...differences));
      return describeModels(outlook, dayDetail(outlook, '2027-01-09'), { ...METRIC, units }).sentence;
    };
    assert.deepEqual(
      [told('metric', 0.6), told('metric', 2, -2), told('imperial', 2, -2), told('metric', 5, -5)],
      [
        'The models agree, to within 1°.',
        'The models’ highs are 4° apart, which is usual this far ahead.',
        'The models’ highs are 8° apart, which is usual this far ahead.',
        'The models’ highs are 10° apart, so this is less sure than usual.',
      ],
    );
  });

  test('a plan near a limit that would make it worse says so', () => {
    const noteAt = (degrees, gust = 20) => {
      const hourly = layers(
        eachDay(() => [degrees, degrees]),
        () => ({ wind_gusts_10m: gust }),
      );
      const outlook = constructedOutlook({ now, hourly });
      return describeNearLimit(outlook, judge(outlook, { ...RIDE, date: TOMORROW }), METRIC);
    };
    assert.deepEqual(
      [noteAt(15), noteAt(4), noteAt(34.9), noteAt(15, 33), noteAt(15, 60)],
      [
        '',
        'Close to its limit: Mixed if it feels like 2° or less.',
        'Close to its limit: Poor if it feels like 35° or more.',
        'Close to its limit: Mixed if gusts reach 35 km/h.',
        '',
      ],
    );
  });
});
