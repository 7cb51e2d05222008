// What each statement on Home claims, as a test on the oracle's own reading of the reply.
import {
  all,
  aqiIn,
  atBothEnds,
  cloudsOver,
  feels,
  freezes,
  gustsOf,
  hasSky,
  isAmong,
  isDryOver,
  isFoggy,
  isLater,
  isNow,
  isSafeOutside,
  isWet,
  mightBeWet,
  reaches,
  snows,
  staysDry,
  stormScoreAt,
  thunders,
} from './claimParts.js';
import { HOUR, MINUTE } from './oracle.js';

const DAY = 24 * HOUR;

/** The test holds at the statement's time. */
const then = (holds) => (facts, world) => holds(facts.at ?? world.now, world);

const water =
  (least, under) =>
  (facts, { oracle }) => {
    const { start, end, water: mm } = facts.spell;
    return mm >= least && mm < under && mm <= oracle.mostWater(start, end) + 1e-3;
  };
const depth = (least, under) =>
  all(
    isWet,
    snows,
    ({ total, snow, spell }) => total >= least && snow < under && snow <= 0.7 * spell.water + 1e-3,
  );
const peaksAt = (least, under) => (facts, world) =>
  gustsOf(least)(facts, world) &&
  facts.gust >= least &&
  facts.gust < under &&
  world.oracle.values('wind_gusts_10m', facts.at, facts.spells.at(-1).end).includes(facts.gust);
const gustThen = (least) => (facts, world) =>
  facts.gust >= least && then(reaches('wind_gusts_10m', (gust) => gust === facts.gust))(facts, world);

const storms = all(thunders, ({ spell, storm }, { oracle }) => {
  const codes = oracle.values('weather_code', spell.start, spell.end);
  return (
    storm.water <= oracle.mostWater(spell.start, spell.end) + 1e-3 && (!storm.hasHail || codes.includes(96))
  );
});
const isRainless = ({ spells }, { oracle }) =>
  !(oracle.closing('precipitation_probability', spells[0].start) >= 20) ||
  oracle.slotsAreWet(spells[0].start) !== null;
const noThunder = (_, { oracle, now }) =>
  !oracle
    .minutes(now, now + 11 * HOUR)
    .some((time) => oracle.isSurelyWet(time) && oracle.closing('weather_code', time) >= 95);
const peakScore = (least, under) => (_, world) => {
  const scores = world.oracle
    .hoursIn(world.now, world.now + 11 * HOUR + 1)
    .map((hour) => stormScoreAt(hour, world));
  return Math.max(...scores) >= least && Math.max(...scores) < under;
};

const isIcy = then(reaches('temperature_2m', (temp) => temp < 0));
const hasRained = ({ at }, { oracle, now }) =>
  oracle.mostWater((at ?? now) - 25 * HOUR, (at ?? now) + HOUR) > 0 || oracle.mayBeWet(now);
const isFrosty = then(reaches('temperature_2m', (temp) => temp <= 0));
const isBitter = atBothEnds(feels((temp) => temp <= -20));
const isHot = all(atBothEnds(feels((temp) => temp >= 35)), ({ highest }) => highest >= 35);
const wakesTo = all(isWet, ({ low }, world) =>
  isAmong(low, 'temperature_2m', world.oracle.at(30), world.oracle.at(33), world),
);
const hasFallen =
  (least, share) =>
  ({ amount }, { oracle, now }) =>
    amount >= least && amount <= share * oracle.mostWater(now - DAY, now) + 1e-3;

const cloudOver = (from, to, world) => cloudsOver(world.oracle.at(from), world.oracle.at(to), world);
const isBright = (from, to) => (_, world) => Math.min(...cloudOver(from, to, world)) <= 1;
const isGrey = (from, to) => (_, world) => Math.max(...cloudOver(from, to, world)) === 3;
const skyToday = ({ sky }, world) => hasSky(sky, world.now, world.oracle.at(21), world);
const tomorrowsHigh = ({ high }, world) =>
  isAmong(high, 'temperature_2m', world.oracle.at(24), world.oracle.at(48), world) &&
  world.oracle
    .hoursIn(world.oracle.at(24), world.oracle.at(48))
    .every((hour) => (world.oracle.stamped('temperature_2m', hour) ?? high) <= high);
const changesBy = (sign) =>
  all(
    tomorrowsHigh,
    ({ high, change }, world) =>
      sign * change >= 6 &&
      isAmong(high - change, 'temperature_2m', world.oracle.at(0), world.oracle.at(24), world),
  );
const isDue =
  (least) =>
  ({ at, amount }, { oracle, now }) =>
    at >= now + DAY && amount >= least && oracle.mayBeWet(at);

export const CLAIMS = {
  thunder: all(
    storms,
    then((time, { oracle }) => oracle.mayBeWet(time)),
  ),
  thunderNearby: all(storms, isNow, (_, { current }) => current.weather_code >= 95),
  laterStorm: all(storms, isLater),
  worseStorm: all(storms, isLater, ({ storm }) => storm.hasHail || storm.water >= 5 || storm.gust >= 60),
  earlierStorm: thunders,
  dryThunder: all(thunders, isRainless),
  thunderPossible: thunders,
  unstableAir: all(noThunder, ({ at }, world) => stormScoreAt(at, world) >= 50),
  damagingWind: peaksAt(90, Infinity),
  strongWind: peaksAt(60, Infinity),
  blustery: gustThen(40),

  freezingRain: all(isWet, freezes),
  rainMayFreeze: all(isWet, freezes),
  icePossible: freezes,
  icyRoads: all(isLater, isIcy, hasRained),
  icyRoadsNow: all(isIcy, hasRained),
  deepSnowNow: all(isNow, depth(8, Infinity)),
  deepSnow: depth(8, Infinity),
  snow: depth(1, 8),
  flurries: depth(0, 1),
  bitterColdNow: all(isNow, isBitter, ({ felt }) => felt <= -20),
  bitterCold: all(isLater, isBitter, ({ lowest }) => lowest <= -20),
  frost: all(isLater, isFrosty),
  frostNow: all(isNow, isFrosty),
  groundFrost: then(reaches('temperature_2m', (temp) => temp > 0 && temp <= 2)),
  coldMorning: then(feels((temp) => temp <= 0)),
  coldStartTomorrow: ({ start }, world) =>
    (start.feels ?? start.temp) <= 3 &&
    isAmong(start.temp, 'temperature_2m', world.oracle.at(30), world.oracle.at(33), world),
  turningColder: ({ temp, low, by }, world) =>
    temp - low >= 6 &&
    isAmong(temp, 'temperature_2m', world.now, world.now + 1, world) &&
    isAmong(low, 'temperature_2m', by, by + 1, world),

  floodingRain: all(isWet, water(10, Infinity)),
  rainNow: all(isNow, isWet, water(1, Infinity)),
  rainGoesOn: all(
    isNow,
    isWet,
    ({ spell }, { oracle, now }) =>
      spell.end < now + HOUR || spell.end >= now + DAY || oracle.closing('precipitation', spell.end) === null,
  ),
  drizzleNow: all(
    isNow,
    isWet,
    water(1, Infinity),
    ({ spell }) => spell.water < (0.4 * (spell.end - spell.start)) / HOUR,
  ),
  lightRainNow: all(isNow, isWet, water(0, 1)),
  rainSoon: all(isLater, isWet, water(1, Infinity)),
  showerSoon: all(isLater, isWet, water(0, 1)),
  dryAfterwards: ({ at }, world) =>
    world.oracle.mayBeWet(at - MINUTE) && staysDry(at, world.oracle.at(24), world),
  wetStartTomorrow: wakesTo,
  wildStartTomorrow: all(wakesTo, ({ gust }) => gust >= 40),
  soakingLater: all(isLater, isWet, water(5, Infinity)),
  brightThenWet: all(isWet, isDryOver(0, 12), isBright(0, 12)),
  rainLater: all(isLater, isWet, water(0, 5)),
  rainPossible: all(mightBeWet, ({ spell, chance }, { oracle }) =>
    oracle.values('precipitation_probability', spell.start, spell.end).includes(chance),
  ),
  rainMayCome: mightBeWet,
  snowFell: hasFallen(2, 0.7),
  rainFell: hasFallen(25, 1),

  heatNow: all(isNow, isHot),
  heat: all(isLater, isHot),
  warmNight: ({ low }, world) =>
    low >= 20 && isAmong(low, 'temperature_2m', world.now, world.oracle.at(32), world),
  muggy: (_, { current }) => current.dew_point_2m >= 21,
  dangerousAir: aqiIn(200, Infinity),
  unhealthyAir: aqiIn(150, 200),
  sensitiveAir: aqiIn(100, 150),
  moderateAir: aqiIn(50, 100),
  fog: isFoggy,
  strongSun: atBothEnds(reaches('uv_index', (uv) => uv >= 5.5)),

  brightening: all(isDryOver(0, 24), isGrey(0, 12), isBright(13, 17)),
  cloudingOver: all(isDryOver(0, 24), isBright(0, 12), isGrey(13, 17)),
  sunnyDay: all(isDryOver(0, 24), skyToday, isBright(0, 21)),
  dryDay: all(isDryOver(0, 24), skyToday),
  dryUntilTomorrow: all(isDryOver(0, 45), tomorrowsHigh, ({ sky }, world) =>
    hasSky(sky, world.oracle.at(30), world.oracle.at(45), world),
  ),
  dryNight: isDryOver(0, 32),
  skyOnly: ({ sky }, world) =>
    hasSky(sky, world.now, world.now + 3 * HOUR, world) || sky.condition === 'overcast',
  tooLittleData: (_, { oracle, now }) => oracle.closing('weather_code', now + HOUR) === null,
  goodForExercise: ({ spell }, world) => isSafeOutside(spell.start, spell.end, world),
  dryCommute: all(isDryOver(7, 9), isDryOver(16, 19)),
  muchWarmer: changesBy(1),
  muchColder: changesBy(-1),
  snowAhead: all(isDue(8), ({ at }, { oracle }) => oracle.maySnow(at)),
  galeAhead: then(reaches('wind_gusts_10m', (gust) => gust >= 90)),
  floodAhead: isDue(25),

  stormOverhead: all(thunders, ({ spells }, { now }) => spells[0].start === now),
  stormForecast: all(thunders, isWet, ({ spells }, { now }) => spells[0].start > now),
  stormMayForm: thunders,
  dryStormMayForm: all(thunders, isRainless),
  primed: all(noThunder, peakScore(50, Infinity)),
  somewhatUnstable: all(noThunder, peakScore(25, 50), (_, { current }) => current.cape > 0),
  windOnly: all(noThunder, peakScore(25, 50), (_, { current }) => !current.cape),
  quiet: all(noThunder, peakScore(0, 25)),
  hail: then(reaches('weather_code', (code) => code === 96)),
  stormGusts: gustThen(35),
  muchEnergy: peakScore(50, Infinity),
};
