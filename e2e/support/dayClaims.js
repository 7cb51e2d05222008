// What each statement about a day or the week claims, as a test on the oracle's own reading of the reply.
import { HOUR, MINUTE } from './oracle.js';

const DAY = 24 * HOUR;

/** The oracle's account of what is left of a date. */
function read(date, { oracle, now }) {
  const midnight = Date.parse(date);
  const [from, to] = [Math.max(now, midnight), midnight + DAY];
  const quarters = [
    from,
    ...oracle.hoursIn(from, to).flatMap((hour) => [14, 29, 44, 59].map((minute) => hour + minute * MINUTE)),
  ].filter((time) => time >= from);
  /** The provider's summary of the day counts only where its hours have gaps. */
  const inGaps = (hourly, daily) =>
    oracle.hoursIn(from, to).some((hour) => oracle.closing(hourly, hour) === null)
      ? oracle.summary(daily, date)
      : 0;
  const own = (name) => [
    ...oracle.hoursIn(midnight, to).map((stamp) => oracle.stamped(name, stamp)),
    ...(midnight <= now ? oracle.values(name, now, now) : []),
  ];
  const temps = own('temperature_2m');
  return {
    from,
    to,
    some: (test) => quarters.some((time) => test(time)),
    values: (name) => oracle.values(name, from, to),
    mostWater: Math.max(oracle.mostWater(from, to), inGaps('precipitation', 'precipitation_sum')) + 1e-9,
    summaryCode: inGaps('weather_code', 'weather_code'),
    temps: temps.filter((temp) => temp !== null),
    isComplete: !temps.includes(null),
  };
}

/** Each takes the oracle's day, the statement's facts and `{ oracle, now, aqi, current }`. */
const thunders = (day, _, { oracle, current, now }) =>
  day.some(oracle.hasThunderCode) ||
  day.summaryCode >= 95 ||
  (current.cape > 0 && day.from < now + 12 * HOUR);
const mayIce = (day, _, { oracle }) => day.some(oracle.mayFreeze);
const freezes = (day) => day.values('temperature_2m').some((temp) => temp < 0);
const gusts =
  (least) =>
  (day, { gust }) =>
    gust >= least && day.values('wind_gusts_10m').some((each) => each >= least && each <= gust);
const either = (passes) => (day) =>
  ['temperature_2m', 'apparent_temperature'].some((name) => day.values(name).some(passes));
const isHot = either((temp) => temp >= 35);
const isBitter = either((temp) => temp <= -20);
const isDry = (day, _, { oracle }) => !day.some(oracle.isSurelyWet);
const mayRain = (day) => day.mostWater > 0.01;
const snows = (day, _, { oracle }) => day.some(oracle.maySnow);
const hasBadAir = (_day, _, { aqi }) => aqi > 100;
const hasHigh = (high) => (day) => !day.isComplete || day.temps.includes(high);
const topsOutAt =
  (high) =>
  (day, _, { now }) =>
    hasHigh(high)(day) && (day.from === now || day.temps.every((temp) => temp <= high));

const WORDS = {
  stormy: thunders,
  icy: mayIce,
  'very windy': (day) => day.values('wind_gusts_10m').some((gust) => gust >= 90),
  snowy: snows,
  wet: (day) => day.mostWater >= 1,
  unsettled: (day, _, world) =>
    mayRain(day) ||
    thunders(day, _, world) ||
    mayIce(day, _, world) ||
    day.values('precipitation_probability').some((chance) => chance >= 40) ||
    day.values('weather_code').some((code) => code > 50),
  sunny: (day, _, world) => isDry(day, _, world) && day.values('weather_code').some((code) => code <= 1),
  dry: isDry,
  overcast: isDry,
  'partly cloudy': isDry,
  foggy: isDry,
  clear: isDry,
  'mostly clear': isDry,
};

/** Every test holds on every date that the statement names. */
const onEachDate =
  (...tests) =>
  (facts, world) =>
    (facts.dates ?? [facts.date]).every((date) =>
      tests.every((test) => test(read(date, world), facts, world)),
    );
const isCalled = (day, facts, world) => WORDS[facts.word](day, facts, world);
const reachesHigh = (day, facts, world) => topsOutAt(facts.high)(day, facts, world);
const weekFrom = (now) =>
  Array.from({ length: 7 }, (_, day) => new Date(now + day * DAY).toISOString().slice(0, 10));
const allWeek =
  (...tests) =>
  (facts, world) =>
    onEachDate(...tests)({ ...facts, dates: weekFrom(world.now) }, world);
const totalWater = (world) => weekFrom(world.now).reduce((sum, date) => sum + read(date, world).mostWater, 0);
const changesBy = (least) => (day, facts, world) =>
  reachesHigh(day, facts, world) &&
  Math.abs(facts.high - facts.highBefore) >= least - 1e-6 &&
  hasHigh(facts.highBefore)(read(new Date(day.from - DAY).toISOString().slice(0, 10), world));
const isOnWeekend = (day) => [0, 6].includes(new Date(day.from).getUTCDay());

const WEEK_CLAIMS = {
  weekThunder: onEachDate(thunders),
  weekIce: onEachDate(mayIce),
  weekIcyRoads: onEachDate(freezes),
  weekGale: onEachDate(gusts(90)),
  weekHeat: onEachDate(isHot),
  weekCold: onEachDate(isBitter),
  weekFlood: (facts, world) =>
    onEachDate((day) => day.mostWater >= 10)(facts, world) && facts.rain <= totalWater(world),
  weekAir: allWeek(hasBadAir),
  evenWeek: allWeek(
    (day, _, { now }) => day.from === now || day.temps.every((temp) => temp < 35 && temp > -20),
    (day, _, { oracle }) =>
      !day.some((time) => oracle.isSurelyWet(time) && oracle.closing('weather_code', time) >= 95),
  ),
  weekSnow: (facts, world) => onEachDate(snows)(facts, world) && facts.snow <= 0.7 * totalWater(world) + 1e-3,
  wettestDay: onEachDate((day, { rain }) => rain >= 1 && rain <= day.mostWater + 1e-3),
  bestDay: onEachDate(isDry, isCalled, reachesHigh),
  turnsColder: (facts, world) => facts.high < facts.highBefore && onEachDate(changesBy(8))(facts, world),
  turnsWarmer: (facts, world) => facts.high > facts.highBefore && onEachDate(changesBy(8))(facts, world),
  frostNights: onEachDate((day, { low }, { oracle }) =>
    oracle
      .values('temperature_2m', day.to - 6 * HOUR, day.to + 8 * HOUR)
      .some((temp) => temp <= 0 && temp >= low),
  ),
  windyDays: onEachDate(gusts(60)),
  weekendAlike: onEachDate(isOnWeekend, isCalled),
  weekendApart: (facts, world) =>
    [facts, { date: facts.nextDate, word: facts.nextWord, high: facts.nextHigh }].every((each) =>
      onEachDate(isOnWeekend, isCalled, reachesHigh)(each, world),
    ),
  weekendDay: onEachDate(isOnWeekend, isCalled, reachesHigh),
  weekendUnknown: allWeek((day) => !isOnWeekend(day) || !day.isComplete),
  dryWeek: allWeek(isDry),
  wetWeek: ({ rain }, world) =>
    rain <= totalWater(world) + 1e-3 &&
    weekFrom(world.now).filter((date) => read(date, world).mostWater >= 1).length >= 4,
  weekTrend: ({ first, last }, world) =>
    hasHigh(first)(read(weekFrom(world.now)[0], world)) && hasHigh(last)(read(weekFrom(world.now)[6], world)),
};

/** A day's note is about `world.date`. */
const onTheDay =
  (...tests) =>
  (facts, world) =>
    onEachDate(...tests)({ ...facts, date: world.date }, world);
const isDryBetween = (from, to, { oracle }) => !oracle.minutes(from, to).some(oracle.isSurelyWet);
const wetAtBothEnds = (day, { spell }, { oracle }) =>
  !spell ||
  (day.from <= spell.start &&
    spell.end <= day.to &&
    oracle.mayBeWet(spell.start) &&
    oracle.mayBeWet(spell.end - MINUTE));

const NOTE_CLAIMS = {
  dayThunder: onTheDay(
    thunders,
    (day, { when, likelihood }, { oracle }) =>
      likelihood === 'possible' || !when || oracle.hasThunderCode(when.start),
  ),
  dayIce: onTheDay(mayIce),
  dayIcyRoads: onTheDay(freezes),
  dayGale: onTheDay(gusts(90)),
  dayFlood: onTheDay(wetAtBothEnds, (day) => day.mostWater >= 10),
  dayHeat: onTheDay(isHot),
  dayCold: onTheDay(isBitter),
  dayAir: onTheDay(hasBadAir, (day, _, { now }) => day.from === now),
  daySnow: onTheDay(snows, wetAtBothEnds),
  dryUntil: onTheDay(
    (day, { end }, world) => isDryBetween(day.from, end, world) && world.oracle.mayBeWet(end),
  ),
  dryFrom: onTheDay(
    (day, { at }, world) => isDryBetween(at, day.to, world) && world.oracle.mayBeWet(at - MINUTE),
  ),
  dayRain: onTheDay(wetAtBothEnds),
  untimedRain: onTheDay(mayRain),
  dayShowers: onTheDay(
    (day) => day.values('precipitation_probability').some((chance) => chance >= 40) || day.from % DAY > 0,
  ),
  bestOfWeek: onTheDay(isDry),
  staysDry: onTheDay(isDry),
  dayChange: onTheDay((day, facts, world) =>
    changesBy(5)(day, { ...facts, highBefore: facts.before }, world),
  ),
  warmestOfWeek: onTheDay((day, { most }, world) => {
    const sign = most === 'warmest' || most === 'mildest' ? 1 : -1;
    const others = weekFrom(world.now)
      .filter((date) => date !== world.date)
      .slice(1)
      .map((date) => read(date, world));
    const lead = (other) => sign * (Math.max(...day.temps) - Math.max(...other.temps));
    return (
      day.from === world.now ||
      !day.isComplete ||
      others.every((other) => !other.isComplete || lead(other) > 0)
    );
  }),
  wideRange: onTheDay(
    (day, { morning }) => day.temps.includes(morning) && Math.max(...day.temps) >= morning + 12 - 1e-6,
  ),
  feelsColder: onTheDay(
    (day, { feels }) => Math.min(...day.values('apparent_temperature')) <= feels && feels <= 3,
  ),
  blusteryDay: onTheDay(gusts(50)),
  dayFog: onTheDay((day) => day.values('weather_code').includes(45)),
  burningSun: onTheDay(
    (day, { when }, { oracle }) => oracle.stamped('uv_index', when.start) >= 6 && oracle.isSunUp(when.start),
  ),
  frostAfter: onTheDay((day, _, { oracle }) =>
    oracle.values('temperature_2m', day.to - 6 * HOUR, day.to + 8 * HOUR).some((temp) => temp <= 2),
  ),
  // It claims nothing about the weather.
  nothingToAdd: (facts) => Object.keys(facts).length === 0,
};

export const DAY_CLAIMS = { ...WEEK_CLAIMS, ...NOTE_CLAIMS };
