// What each statement about a day or the week claims, as a test on the oracle's own reading of the reply.
import {
  all,
  aqiIn,
  atBothEnds,
  feels,
  freezes,
  gustsOf,
  hasSky,
  isAmong,
  isFoggy,
  isSafeOutside,
  isWet,
  mightBeWet,
  reaches,
  staysDry,
  stormScoreAt,
  thunders,
} from './claimParts.js';
import { HOUR, MINUTE } from './oracle.js';

const DAY = 24 * HOUR;

/** What is left of a date, and the instant of an hour on its clock. */
function dayOn(date, { oracle, now }) {
  const at = (hour) => oracle.instantOf(`${date}T00:00`) + hour * HOUR;
  return { at, from: Math.max(now, at(0)), to: at(24) };
}

/** Each test takes the day, the facts and the world, and holds on every date that the statement is about. */
const onEachDate =
  (...tests) =>
  (facts, world) =>
    (facts.dates ?? [facts.date ?? world.date]).every((date) =>
      tests.every((test) => test(dayOn(date, world), facts, world)),
    );

const sometime =
  (holds) =>
  ({ from, to }, _, world) =>
    [
      from,
      ...world.oracle
        .hoursIn(from, to)
        .flatMap((hour) => [14, 29, 44, 59].map((minute) => hour + minute * MINUTE)),
    ].some((time) => time >= from && holds(time, world));
const mostWater = ({ from, to }, { oracle }) =>
  Math.max(
    oracle.mostWater(from, to),
    hasGaps({ from, to }, 'precipitation', oracle)
      ? oracle.summary('precipitation_sum', oracle.dateOf(from))
      : 0,
  ) + 1e-3;
const hasGaps = ({ from, to }, name, oracle) =>
  oracle.hoursIn(from, to + 1).some((hour) => oracle.stamped(name, hour) === null);

const hasThunder = (time, { oracle }) => oracle.hasThunderCode(time);
const isUnstable = (time, world) => stormScoreAt(time, world) >= 50;
const mayFreeze = (time, { oracle }) => oracle.mayFreeze(time);
const isBelowZero = reaches('temperature_2m', (temp) => temp < 0);
const [isHot, isBitter] = [feels((temp) => temp >= 35), feels((temp) => temp <= -20)];
const floods = (day, _, world) => mostWater(day, world) >= 10;
const isDry = ({ from, to }, _, world) => staysDry(from, to, world);
const isDryAwake = ({ at }, _, world) => staysDry(at(6), at(23), world);
const hasItsSky = ({ from, to }, { sky }, world) => hasSky(sky, from, to, world);
const frostAfter = ({ at }, _, { oracle }) =>
  oracle.values('temperature_2m', at(18), at(32)).some((temp) => temp <= 0);
const isOnWeekend = ({ from }, _, { oracle }) => [0, 6].includes(new Date(oracle.dateOf(from)).getUTCDay());

/** Null where a gap could hide it. */
function highOn({ at }, { oracle, now }) {
  const temps = oracle.hoursIn(at(0), at(24)).map((hour) => oracle.stamped('temperature_2m', hour));
  return temps.includes(null) || at(0) <= now ? null : Math.max(...temps);
}
const changes =
  (sign, least) =>
  (day, { change }, world) => {
    const [high, before] = [highOn(day, world), highOn({ at: (hour) => day.at(hour - 24) }, world)];
    return (
      sign * change >= least - 1e-6 &&
      (high === null || before === null || Math.abs(high - before - change) < 1e-5)
    );
  };

const wetFor = (least, under) =>
  all(
    isWet,
    ({ length, spells }) =>
      length >= least * HOUR && length < under * HOUR && length <= spells.at(-1).end - spells[0].start,
  );

const NOTE_CLAIMS = {
  thunderOnDay: thunders,
  thunderPossibleOnDay: thunders,
  unstablePossibleOnDay: atBothEnds(isUnstable),
  iceOnDay: all(isWet, freezes),
  icePossibleOnDay: freezes,
  icyRoadsOnDay: ({ at }, world) => isBelowZero(at, world),
  galeOnDay: gustsOf(90),
  downpourOnDay: all(isWet, onEachDate(floods)),
  downpourPossibleOnDay: all(mightBeWet, onEachDate(floods)),
  heatOnDay: all(atBothEnds(isHot), ({ value }) => value >= 35),
  coldOnDay: all(atBothEnds(isBitter), ({ value }) => value <= -20),
  airOnDay: all(aqiIn(100, Infinity), ({ at }, { now }) => at < now + DAY / 2),
  airPossibleOnDay: all(aqiIn(100, Infinity), ({ at }, { now }) => at < now + 3 * DAY),
  deepSnowOnDay: onEachDate((day, { snow }, world) => snow >= 8 && snow <= 0.7 * mostWater(day, world)),
  dryThenWet: all(
    wetFor(0, 13),
    onEachDate(({ at }, facts, world) => staysDry(at(6), facts.at, world)),
  ),
  wetThenDry: all(
    isWet,
    onEachDate(({ at }, { end }, world) => staysDry(end, at(23), world)),
  ),
  wetDay: wetFor(11, 25),
  partlyWet: wetFor(0, 11),
  mayBeWet: mightBeWet,
  wetAtNight: onEachDate(
    isDryAwake,
    sometime((time, { oracle }) => oracle.mayBeWet(time)),
  ),
  dryAllDay: onEachDate(isDry, hasItsSky),
  fogOnDay: isFoggy,
  fogOnFineDay: all(isFoggy, onEachDate(isDry, hasItsSky)),
  windyDay: gustsOf(60),
  snowFellToday: onEachDate(
    ({ at }, { snow }, { oracle, now }) => snow >= 1 && snow <= 0.7 * oracle.mostWater(at(0), now) + 1e-3,
  ),
  warmerDay: onEachDate(changes(1, 6)),
  colderDay: onEachDate(changes(-1, 6)),
  frostAfter: onEachDate(frostAfter),
  mostlySky: onEachDate(
    (day, facts, world) => facts.sky.condition === 'overcast' || hasItsSky(day, facts, world),
  ),
  // It claims nothing about the weather.
  littleKnown: (facts) => Object.keys(facts).length === 0,
};

const weekFrom = ({ oracle, now }) => Array.from({ length: 7 }, (_, day) => oracle.dateOf(now + day * DAY));
const allWeek =
  (...tests) =>
  (facts, world) =>
    onEachDate(...tests)({ ...facts, dates: weekFrom(world) }, world);
const hasDryWeekend = ({ at: start }, world) => {
  const saturday = weekFrom(world).find((date) => new Date(date).getUTCDay() === 6);
  const { at } = dayOn(saturday, world);
  return start < at(24) && staysDry(at(6), at(23), world) && staysDry(at(30), at(47), world);
};
const isEven = allWeek(
  (day, facts, world) =>
    !sometime((time, { oracle }) => oracle.isSurelyWet(time) && oracle.closing('weather_code', time) >= 95)(
      day,
      facts,
      world,
    ),
  (day, { highs }, world) =>
    highOn(day, world) === null || (highs.includes(highOn(day, world)) && highOn(day, world) < 35),
);

const WEEKEND_DAY = {
  dry: onEachDate(
    isOnWeekend,
    isDryAwake,
    ({ at }, { high }, world) => high === null || isAmong(high, 'temperature_2m', at(0), at(24), world),
  ),
  wet: all(onEachDate(isOnWeekend), isWet),
  unsettled: onEachDate(
    isOnWeekend,
    ({ from, to }, _, world) =>
      world.oracle
        .hoursIn(from, to)
        .some(
          (hour) =>
            isUnstable(hour, world) ||
            hasThunder(hour, world) ||
            mayFreeze(hour, world) ||
            world.oracle.closing('precipitation_probability', hour) >= 40,
        ) || mostWater({ from, to }, world) > 0.01,
  ),
  unknown: onEachDate(isOnWeekend, (day, _, { oracle }) => hasGaps(day, 'precipitation', oracle)),
};

const WEEK_CLAIMS = {
  thunderInWeek: onEachDate(sometime(hasThunder)),
  thunderPossibleInWeek: onEachDate(sometime(hasThunder)),
  unstablePossibleInWeek: onEachDate(sometime(isUnstable)),
  iceInWeek: onEachDate(sometime(mayFreeze)),
  icePossibleInWeek: onEachDate(sometime(mayFreeze)),
  icyRoadsInWeek: onEachDate(sometime(isBelowZero)),
  galeInWeek: onEachDate(sometime(reaches('wind_gusts_10m', (gust) => gust >= 90))),
  downpourInWeek: onEachDate(floods),
  downpourPossibleInWeek: onEachDate(floods),
  heatInWeek: onEachDate(sometime(isHot)),
  coldInWeek: onEachDate(sometime(isBitter)),
  airInWeek: aqiIn(100, Infinity),
  ...Object.fromEntries(
    Object.entries(WEEKEND_DAY).flatMap(([state, claim]) =>
      ['First', 'Second'].map((day) => [`${state}Weekend${day}`, claim]),
    ),
  ),
  dryWeekend: hasDryWeekend,
  weekendUnknown: allWeek(
    (day, facts, world) => !isOnWeekend(day, facts, world) || hasGaps(day, 'precipitation', world.oracle),
  ),
  snowInWeek: onEachDate(sometime((time, { oracle }) => oracle.maySnow(time))),
  wettest: onEachDate((day, { rain }, world) => rain >= 1 && rain <= mostWater(day, world)),
  warmerInWeek: onEachDate(changes(1, 8)),
  colderInWeek: onEachDate(changes(-1, 8)),
  frostInWeek: onEachDate(frostAfter),
  bestDay: onEachDate(({ from, to }, _, world) =>
    isSafeOutside(from, to, { ...world, aqi: from < world.now + 3 * DAY ? world.aqi : 0 }),
  ),
  evenToDryWeekend: all(isEven, hasDryWeekend),
  evenWeek: isEven,
};

export const DAY_CLAIMS = { ...WEEK_CLAIMS, ...NOTE_CLAIMS };
