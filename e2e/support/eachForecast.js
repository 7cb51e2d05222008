import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { offerOf } from '../../src/services/weather/statements/offer.js';
import { snapshotOf } from './forecasts.js';
import { homeOf } from './home.js';
import { HOUR, readReply } from './oracle.js';
import { randomPlan, warningOf } from './plans.js';
import { randomForecast, seeded } from './randomWeather.js';

export const FORECASTS = Number(process.env.FORECASTS ?? 3000);

/** A seeded forecast, with what Home makes of it and the oracle's reading of it. */
function worldOf(seed) {
  const { reply, now, aqi, random } = randomForecast(seed);
  const snapshot = { ...snapshotOf(reply, now), air: { aqi } };
  const outlook = outlookOf(snapshot, now);
  const home = homeOf(outlook);
  const { date } = random.pick(home.days.slice(0, 7));
  const plan = randomPlan(random, outlook, 20);
  const name = random.pick(['Tornado Warning', 'Wind Advisory']);
  const level = name === 'Wind Advisory' ? 'advisory' : 'warning';
  const warning = warningOf(now + random.pick([-1, 3]) * HOUR, now + 5 * HOUR, {
    name,
    level,
    severity: level === 'warning' ? 4 : 2,
  });
  const warned = { ...outlook, warnings: [warning] };
  const offers = () => [
    seed % 4
      ? offerOf('briefing', outlook, { plans: [plan] })
      : offerOf(random.pick(['briefing', 'storm', 'morning']), warned, { plans: [plan] }),
    ...Object.values(home.offers),
    offerOf(seed % 2 ? 'morning' : 'evening', outlook),
    offerOf('weekly', outlook),
    offerOf('day', outlook, { date }),
  ];
  const oracle = readReply(reply, now);
  return {
    home,
    offers,
    date,
    plan,
    warning,
    reply,
    snapshot,
    outlook,
    now,
    aqi,
    current: reply.current,
    oracle,
  };
}

const waiting = new Set();

function runChecks() {
  for (let seed = 1; waiting.size > 0; seed++) {
    const world = worldOf(seed);
    for (const each of waiting) {
      try {
        // Its own random numbers, so that it does the same when it is run alone.
        each.check({ ...world, random: seeded(1e6 + seed) });
        if (seed < each.count) continue;
        each.resolve();
      } catch (cause) {
        const where = `seed ${seed} at ${new Date(world.now).toISOString()}`;
        each.reject(
          new Error(`${where}: ${cause.message}\n${world.home.rain}\n${world.home.briefing}`, { cause }),
        );
      }
      waiting.delete(each);
    }
  }
}

/**
 * Checks seeded forecasts, and names the seed of one that fails. Tests that run at the same time share each forecast,
 * since making it costs as much as checking it.
 */
export const eachForecast = (count, check) =>
  new Promise((resolve, reject) => {
    waiting.add({ count, check, resolve, reject });
    setImmediate(runChecks);
  });
