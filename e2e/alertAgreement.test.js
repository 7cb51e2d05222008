import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isCalm } from '../server/providers/calmCheck.js';
import { forecastReplySchema } from '../server/providers/forecastReply.js';
import { hazardsOf } from '../src/services/weather/alerts/hazards.js';
import { alertText } from '../src/services/weather/alerts/words.js';
import { outlookOf } from '../src/services/weather/outlook/outlook.js';
import { eachForecast, FORECASTS } from './support/eachForecast.js';
import { IMPERIAL, METRIC } from './support/home.js';
import { HOUR, MINUTE } from './support/oracle.js';

/** The topics under which Home must speak of each. */
const TOPICS = {
  thunderstorm: /thunder/,
  hail: /thunder/,
  freezing_rain: /ice/,
  damaging_wind: /wind|thunder/,
  heavy_rain: /heavy rain|thunder|ice|falling now/,
  heavy_snow: /snow|falling now/,
  dangerous_heat: /heat/,
  dangerous_cold: /cold/,
};

/** Those that are close enough to be told. */
const alertsOf = (outlook) => hazardsOf(outlook).filter(({ start }) => start < outlook.now + 6 * HOUR);

describe('alerts, over seeded forecasts', { concurrency: true }, () => {
  test('every alert is borne out by the reply and told on Home, and none is missed', async () => {
    const seen = new Set();
    await eachForecast(FORECASTS / 2, ({ outlook, home, oracle, now, current, random }) => {
      const hazards = alertsOf(outlook);
      const types = hazards.map(({ type }) => type);
      const said = [...home.offers.briefing.statements].filter(({ isRequired }) => isRequired);

      for (const { type, start, end, gust, level, isPossible } of hazards) {
        seen.add(type);
        assert.ok(now <= start && start < end, type);
        assert.ok(
          said.some(({ statement }) => TOPICS[type].test(statement.topic)),
          `Home is silent on ${type}`,
        );
        if (level) assert.equal(level, home.risk.peak.level);
        if (type === 'freezing_rain') assert.ok(oracle.mayFreeze(start));
        if (type === 'hail' || (type === 'thunderstorm' && !isPossible))
          assert.ok(oracle.hasThunderCode(start));
        if (type !== 'damaging_wind') continue;
        const gusts = oracle.hoursIn(start, end).map((hour) => oracle.closing('wind_gusts_10m', hour));
        assert.equal(gust, Math.max(...gusts, start === now ? current.wind_gusts_10m : 0));
      }

      const ahead = oracle.minutes(now, now + 6 * HOUR);
      const wetCodes = ahead
        .filter((time) => time > now + HOUR && oracle.isSurelyWet(time))
        .map((time) => oracle.closing('weather_code', time));
      if (wetCodes.some((code) => code >= 95)) assert.ok(types.includes('thunderstorm'), 'thunder');
      if (wetCodes.some((code) => code === 96 || code === 99)) assert.ok(types.includes('hail'), 'hail');
      if (wetCodes.some((code) => [56, 57, 66, 67].includes(code)))
        assert.ok(types.includes('freezing_rain'), 'ice');
      if (ahead.some((time) => oracle.closing('wind_gusts_10m', time) >= 90))
        assert.ok(types.includes('damaging_wind'), 'wind');

      if (hazards.length === 0) return;
      const { headline, body } = alertText(hazards, {
        ...random.pick([METRIC, IMPERIAL]),
        now,
        ownOffset: 0,
      });
      assert.doesNotMatch(`${headline} ${body}`, /undefined|null|NaN|[{}—]| {2}| [,.]|\b0\s(mm|in)\b/);
    });
    assert.equal(seen.size, 8);
  });

  test('a cell that the cheap request calls calm has no hazard until it is checked again', async () => {
    let calm = 0;
    await eachForecast(FORECASTS / 2, ({ reply, snapshot, now }) => {
      if (!isCalm(forecastReplySchema.parse(reply), now)) return;
      calm++;
      for (const minutes of [0, 30, 55])
        assert.deepEqual(alertsOf(outlookOf(snapshot, now + minutes * MINUTE)), []);
    });
    assert.ok(calm > FORECASTS / 20);
  });
});
