// What each statement claims, as a test on the oracle's own reading of the reply.
import { HOUR, MINUTE } from './oracle.js';

const DAY = 24 * HOUR;
const midnight = (now) => (Math.floor(now / DAY) + 1) * DAY;

/** Each takes the statement's facts and `{ oracle, now, aqi, current }`. */
const wetAtBothEnds = ({ spell }, { oracle }) =>
  oracle.mayBeWet(spell.start) && oracle.mayBeWet(spell.end - MINUTE);
const holdsItsWater = ({ spell }, { oracle }) =>
  spell.water <= oracle.mostWater(spell.start, spell.end) + 1e-3;
const rains = (facts, world) => wetAtBothEnds(facts, world) && holdsItsWater(facts, world);
const snows = (facts, world) =>
  rains(facts, world) &&
  world.oracle.maySnow(facts.spell.start) &&
  Math.abs(facts.snow - 0.7 * facts.spell.water) < 1e-3;
const isNow = ({ spell }, { now }) => spell.start === now;
const isLater = ({ spell }, { now }) => spell.start > now;
const all =
  (...claims) =>
  (facts, world) =>
    claims.every((claim) => claim(facts, world));

const staysDry = (from, to, { oracle }) => !oracle.minutes(from, to).some(oracle.isSurelyWet);
const thunders =
  (name) =>
  (facts, { oracle }) =>
    oracle.hasThunderCode(facts[name].start) && oracle.hasThunderCode(facts[name].end - MINUTE);
const thundersWet = (name) => (facts, world) =>
  thunders(name)(facts, world) && world.oracle.mayBeWet(facts[name].start);
const thundersDry = (name) => (facts, world) =>
  thunders(name)(facts, world) && staysDry(facts[name].start, facts[name].end, world);
const noThunder = (_, { oracle, now }) =>
  !oracle
    .minutes(now, now + 11 * HOUR)
    .some((time) => oracle.isSurelyWet(time) && oracle.closing('weather_code', time) >= 95);

/** The fact is a value that the reply has for that variable around that time. */
const reads =
  (fact, variable, time = 'at', reach = HOUR) =>
  (facts, { oracle, now }) =>
    oracle.values(variable, facts[time] ?? now, (facts[time] ?? now) + reach).includes(facts[fact]);
const reaches =
  (variable, passes, time = 'at', reach = HOUR) =>
  (facts, { oracle, now }) =>
    oracle.values(variable, facts[time] ?? now, (facts[time] ?? now) + reach).some(passes);
const eitherTemperature = (passes, time) => (facts, world) =>
  ['temperature_2m', 'apparent_temperature'].some((variable) =>
    reaches(variable, passes, time)(facts, world),
  );
const lies =
  (fact, variable, time, reach) =>
  (facts, { oracle }) => {
    const values = oracle.values(variable, facts[time], facts[time] + reach);
    return Math.min(...values) - 1e-9 <= facts[fact] && facts[fact] <= Math.max(...values) + 1e-9;
  };
const aqiIn =
  (low, high) =>
  (_, { aqi }) =>
    aqi > low && aqi <= high;
const gustIn = (low, high, time = 'at') =>
  all(reads('gust', 'wind_gusts_10m', time), ({ gust }) => gust >= low && gust < high);
const sunIsUp = (_, { oracle, now }) => oracle.isSunUp(now);
const dryUntil = (hoursAfterMidnight) => (_, world) =>
  staysDry(world.now, midnight(world.now) + hoursAfterMidnight * HOUR, world);

/** Some daylight hour of today's has one of these codes, and none is surely wet. */
const skyHas = (codes) => (_, world) => {
  const light = world.oracle.minutes(world.now, midnight(world.now)).filter(world.oracle.isSunUp);
  const first = light.slice(0, -60);
  return (
    light.some((time) =>
      [time, time + HOUR].some((each) => codes.includes(world.oracle.closing('weather_code', each - HOUR))),
    ) && !first.some(world.oracle.isSurelyWet)
  );
};
const tomorrowsHigh = ({ high }, { oracle, now }) =>
  high ===
    Math.max(
      ...oracle
        .hoursIn(midnight(now), midnight(now) + DAY)
        .map((stamp) => oracle.stamped('temperature_2m', stamp) ?? -99),
    ) ||
  oracle
    .hoursIn(midnight(now), midnight(now) + DAY)
    .some((stamp) => oracle.stamped('temperature_2m', stamp) === null);
const isUnstable = (_, { current }) => current.cape > 0;

export const CLAIMS = {
  floodingRain: all(rains, ({ water }) => water >= 10),
  rainNow: all(rains, isNow),
  lightRainNow: all(rains, isNow),
  rainSoon: all(rains, isLater),
  showerSoon: all(rains, isLater, ({ water }) => water < 1),
  wetStartTomorrow: all(rains, lies('low', 'temperature_2m', 'at', 14 * HOUR)),
  rainTomorrowMorning: all(rains, isLater),
  soakingLater: all(rains, isLater, ({ water }) => water >= 5),
  rainLater: all(rains, isLater),
  showersPossible: reaches('precipitation_probability', (chance) => chance >= 40),
  rainOnRideHome: ({ at }, { oracle }) => oracle.minutes(at, at + 3 * HOUR).some(oracle.mayBeWet),
  dryCommute: (_, world) =>
    [
      [7, 9],
      [16, 19],
    ].every(([from, to]) =>
      staysDry(
        Math.max(world.now, midnight(world.now) - DAY + from * HOUR),
        midnight(world.now) - DAY + to * HOUR,
        world,
      ),
    ),
  dryAfterwards: ({ at }, world) => world.oracle.mayBeWet(at - MINUTE) && staysDry(at, midnight(at), world),
  dryDay: dryUntil(0),
  dryNight: dryUntil(8),

  freezingRain: all(wetAtBothEnds, ({ at }, { oracle }) => oracle.mayFreeze(at)),
  freezingDrizzlePossible: ({ at }, { oracle }) => oracle.mayFreeze(at),
  icyRoads: reaches('temperature_2m', (temp) => temp < 0),
  deepSnowNow: all(snows, isNow, ({ total }) => total >= 8),
  deepSnow: all(snows, ({ total }) => total >= 8),
  snowNow: all(snows, isNow),
  flurriesNow: all(snows, isNow),
  snowComing: all(snows, isLater),
  flurries: all(snows, isLater, ({ snow }) => snow < 1),
  blowingSnow: all(reads('gust', 'wind_gusts_10m', 'at', 7 * DAY), ({ at }, { oracle }) =>
    oracle.maySnow(at),
  ),

  thunderNow: all(thundersWet('storm'), ({ at }, { now }) => at === now),
  thunderComing: all(thundersWet('storm'), ({ at }, { now }) => at > now),
  dryThunder: thundersDry('storm'),
  thunderPossible: thundersDry('storm'),
  unstableAir: all(isUnstable, noThunder),
  damagingWind: gustIn(90, Infinity, 'peakAt'),
  strongWind: gustIn(60, 90, 'peakAt'),
  breezy: gustIn(40, Infinity),
  calm: ({ at }, { oracle }) => (oracle.closing('wind_gusts_10m', at) ?? 0) < 20,

  bitterCold: eitherTemperature((temp) => temp <= -20, 'peakAt'),
  frost: reaches('temperature_2m', (temp) => temp <= 0),
  frostNow: reaches('temperature_2m', (temp) => temp <= 0),
  groundFrost: reaches('temperature_2m', (temp) => temp > 0 && temp <= 2),
  coldMorning: reads('temp', 'temperature_2m'),
  coldStartTomorrow: all(reads('temp', 'temperature_2m', 'at', 3 * HOUR), ({ feels }) => feels <= 4),
  mildStartTomorrow: all(reads('temp', 'temperature_2m', 'at', 3 * HOUR), ({ at }, world) =>
    staysDry(at, at + 3 * HOUR, world),
  ),
  turningColder: all(reads('temp', 'temperature_2m'), reads('low', 'temperature_2m', 'by')),
  windChill: reads('feels', 'apparent_temperature'),
  staysFrozen: ({ at }, { oracle }) =>
    oracle
      .hoursIn(at + HOUR, midnight(at) - 3 * HOUR)
      .every((stamp) => (oracle.stamped('temperature_2m', stamp) ?? -1) < 0),
  coolEvening: lies('low', 'temperature_2m', 'at', 0),

  dangerousHeat: eitherTemperature((temp) => temp >= 35),
  hotDay: reaches('temperature_2m', (temp) => temp >= 29),
  warmNight: ({ at }, { oracle }) =>
    oracle
      .hoursIn(at + HOUR, midnight(at) + 8 * HOUR)
      .every((stamp) => (oracle.stamped('temperature_2m', stamp) ?? 99) >= 21),
  coolNightAfterHeat: reaches('temperature_2m', (temp) => temp <= 17),
  muggy: (_, { current }) => current.dew_point_2m >= 19,
  veryDryAir: (_, { current }) => current.relative_humidity_2m < 20,
  warmsQuickly: reads('noon', 'temperature_2m'),
  bestHours: ({ best }, world) =>
    staysDry(best.start, best.end, world) && world.oracle.isSunUp(best.start) && world.aqi <= 100,
  pleasantNow: (_, world) =>
    staysDry(world.now, world.now + 2 * HOUR, world) && sunIsUp(_, world) && world.aqi <= 100,
  goodForRunning: all(
    reads('feels', 'apparent_temperature'),
    ({ at }, world) => staysDry(at, at + HOUR, world) && world.aqi <= 100,
  ),
  warmerTomorrow: tomorrowsHigh,
  colderTomorrow: tomorrowsHigh,
  sameTomorrow: all(tomorrowsHigh, (_, world) =>
    staysDry(midnight(world.now), midnight(world.now) + DAY, world),
  ),

  dangerousAir: aqiIn(200, Infinity),
  unhealthyAir: aqiIn(150, 200),
  sensitiveAir: aqiIn(100, 150),
  moderateAir: aqiIn(50, 100),
  cleanAir: aqiIn(-1, 50),
  strongSun: all(
    reaches('uv_index', (uv) => uv >= 6),
    ({ at }, { oracle }) => oracle.isSunUp(at),
  ),

  fogNow: reaches('weather_code', (code) => code === 45),
  fogComing: reaches('weather_code', (code) => code === 45),
  sunnyDay: all(sunIsUp, skyHas([0, 1])),
  clearDayAhead: skyHas([0, 1]),
  greyDay: (_, world) => staysDry(world.now, world.now + HOUR, world) || !sunIsUp(_, world),
  mixedSky: all(sunIsUp, skyHas([2])),
  clearing: reaches('weather_code', (code) => code <= 2),
  cloudingOver: reaches('weather_code', (code) => code >= 3),
  darkSoon: ({ at }, { oracle, now }) => oracle.isSunUp(now) && !oracle.isSunUp(at) && at - now <= 3 * HOUR,
  starryNight: (_, world) =>
    staysDry(Math.max(world.now, midnight(world.now) - 3 * HOUR), midnight(world.now), world),
  polarNight: (_, { oracle, now }) => !oracle.isSunUp(midnight(now) - 12 * HOUR),
  midnightSun: (_, { oracle, now }) => oracle.isSunUp(midnight(now) - MINUTE),

  snowAhead: ({ at }, { oracle }) => oracle.mayBeWet(at) && oracle.maySnow(at),
  galeAhead: gustIn(90, Infinity),
  rainAhead: ({ at }, { oracle }) => oracle.mayBeWet(at),
  stormsAhead: ({ at }, { oracle }) => oracle.hasThunderCode(at),
  heatAhead: eitherTemperature((temp) => temp >= 35),
  dryRun: dryUntil(72),
  // It claims nothing about the weather.
  nothingMore: (facts) => Object.keys(facts).length === 0,

  stormOverhead: all(thundersWet('thunder'), ({ thunder }, { now }) => thunder.start === now),
  stormForecast: all(thundersWet('thunder'), ({ thunder }, { now }) => thunder.start > now),
  stormMayForm: thundersDry('thunder'),
  primed: all(isUnstable, noThunder),
  somewhatUnstable: all(isUnstable, noThunder),
  windOnly: all(noThunder, (_, { current }) => !current.cape),
  quiet: noThunder,
  unmeasured: (_, { current }) => current.cape === null,
  hail: reaches('weather_code', (code) => code === 96),
  stormGusts: gustIn(35, Infinity),
  downpour: ({ rain, at }, { oracle }) => rain <= oracle.mostWater(at, at + 7 * DAY),
  muchEnergy: isUnstable,
  littleEnergy: (_, { current }) => current.cape < 1500,
};
