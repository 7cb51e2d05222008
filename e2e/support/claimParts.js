// The tests that claims are made of. Each takes a statement's facts and `{ oracle, now, aqi, current }`.
import { HOUR, MINUTE } from './oracle.js';

export const all =
  (...claims) =>
  (facts, world) =>
    claims.every((claim) => claim(facts, world));

/** The spells that a statement times. */
const spellsOf = ({ spell, spells, when }) => when?.spells ?? spells ?? [spell];

/** Each spell holds at its first and its last minute. */
export const atBothEnds = (holds) => (facts, world) =>
  spellsOf(facts).every(({ start, end }) => holds(start, world) && holds(end - MINUTE, world));

export const isNow = ({ at }, { now }) => at <= now;
export const isLater = ({ at }, { now }) => at > now;

export const staysDry = (from, to, { oracle, now }) =>
  !oracle
    .minutes(Math.max(from, now), to)
    .some((time) => oracle.isSurelyWet(time) || oracle.isOpenToRain(time));

/** Between two hours of today's clock. */
export const isDryOver = (from, to) => (_, world) =>
  staysDry(world.oracle.at(from), world.oracle.at(to), world);

const hasChance = (time, { oracle }) => oracle.closing('precipitation_probability', time) >= 40;
const hasAmount = (time, { oracle }) => oracle.closing('precipitation', time) >= 0.1;

export const isWet = atBothEnds((time, { oracle }) => oracle.mayBeWet(time));
export const mightBeWet = atBothEnds(
  (time, world) => world.oracle.mayBeWet(time) || hasChance(time, world) || hasAmount(time, world),
);
export const thunders = atBothEnds(
  (time, { oracle, now, current }) =>
    oracle.hasThunderCode(time) || (current.weather_code >= 95 && time < now + HOUR / 2),
);
export const freezes = atBothEnds((time, { oracle }) => oracle.mayFreeze(time));
export const snows = atBothEnds((time, { oracle }) => oracle.maySnow(time));

/** A variable passes a test at some stamp around that time. */
export const reaches =
  (variable, passes) =>
  (time, { oracle }) =>
    oracle.values(variable, time, time + MINUTE).some(passes);

export const feels = (passes) => (time, world) =>
  ['temperature_2m', 'apparent_temperature'].some((variable) => reaches(variable, passes)(time, world));

export const isFoggy = atBothEnds(reaches('weather_code', (code) => code === 45));

export const gustsOf = (least) => atBothEnds(reaches('wind_gusts_10m', (gust) => gust >= least));

/** The spec's formula, without its rounding. */
export function stormScoreAt(time, { oracle }) {
  const [cape, lifted, low, high] = ['cape', 'lifted_index', 'wind_speed_10m', 'wind_speed_80m'].map((name) =>
    oracle.stamped(name, Math.floor(time / HOUR) * HOUR),
  );
  const share = (value, full) => Math.min(Math.max(value / full, 0), 1);
  return 40 * share(cape, 2500) + 30 * share(-lifted, 6) + 30 * share(Math.abs(high - low), 40) + 1e-6;
}

/** A figure may lie between two stamps, but not beyond them all. */
export function isAmong(figure, variable, from, to, { oracle }) {
  const values = oracle.values(variable, from, to);
  return Math.min(...values) - 1e-9 <= figure && figure <= Math.max(...values) + 1e-9;
}

const CLOUD = { clear: 0, mostlyClear: 1, partlyCloudy: 2, overcast: 3, fog: 3 };

/** The cloud of each hour of a stretch, from 0 to 3. */
export const cloudsOver = (from, to, { oracle, now }) =>
  oracle
    .hoursIn(Math.max(from, now), to)
    .map((hour) => Math.min(oracle.closing('weather_code', hour) ?? 3, 3))
    .concat(
      from <= now + HOUR ? oracle.values('weather_code', now, now).map((code) => Math.min(code, 3)) : [],
    );

/** The sky that is named lies within those of the stretch, and is a day's only if the sun is up in it. */
export function hasSky({ condition, isDay }, from, to, world) {
  const clouds = cloudsOver(from, to, world);
  const isLight = world.oracle.hoursIn(Math.max(from, world.now), to + HOUR).some(world.oracle.isSunUp);
  return (
    Math.min(...clouds) <= CLOUD[condition] && CLOUD[condition] <= Math.max(...clouds) && (isLight || !isDay)
  );
}

export const aqiIn =
  (low, high) =>
  (_, { aqi }) =>
    aqi > low && aqi <= high;

/** Nothing in it would keep anyone indoors. */
export const isSafeOutside = (from, to, world) =>
  world.aqi <= 100 &&
  staysDry(from, to, world) &&
  world.oracle
    .hoursIn(Math.max(from, world.now), to)
    .every(
      (hour) =>
        world.oracle.closing('wind_gusts_10m', hour) < 60 &&
        stormScoreAt(hour, world) < 50 &&
        (hour < world.now || Math.abs(world.oracle.stamped('temperature_2m', hour) - 7.5) < 27.5),
    );
