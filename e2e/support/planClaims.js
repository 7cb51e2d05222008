// What a statement about a plan or an official warning claims, checked against the reply itself.
import { aqiIn, feels, reaches, stormScoreAt } from './claimParts.js';
import { HOUR } from './oracle.js';

/** From the manual: the gust, and the feels-like cold and heat, from which an activity is no longer Good. */
const GOOD_UNTIL = {
  run: [45, -5, 27],
  ride: [35, 2, 30],
  commute: [55, -10, 33],
  walk: [45, -5, 30],
  event: [40, 8, 31],
  garden: [45, 3, 30],
  ski: [45, -15, 5],
  field: [45, 0, 29],
  sail: [46, 3, 33],
};

/** Whether the reply has nothing in a window that would keep an activity from being Good. */
export function isFit(activity, { start, end }, world) {
  const { oracle, now, aqi } = world;
  const [gust, cold, heat] = GOOD_UNTIL[activity];
  const isFine = (time) => {
    const felt = time % HOUR === 0 && time > now ? oracle.stamped('apparent_temperature', time) : null;
    // The gust of an hour whose rain has yet to begin comes with that rain.
    const isCalm = oracle.closing('wind_gusts_10m', time) < gust || time < now + HOUR;
    const isDry =
      !(oracle.isSurelyWet(time) || oracle.isOpenToRain(time)) ||
      (activity === 'ski' && oracle.maySnow(time));
    return (
      isCalm && isDry && stormScoreAt(time, world) < 50 && (felt === null || (felt > cold && felt < heat))
    );
  };
  return (aqi <= 100 || start >= now + 72 * HOUR) && oracle.minutes(Math.max(start, now), end).every(isFine);
}

function windowFrom(start, { plan }) {
  const length = Date.parse(`1970-01-02T${plan.to}Z`) - Date.parse(`1970-01-01T${plan.from}Z`);
  return { start, end: start + (length % (24 * HOUR)) };
}

/** The plan is on time, the trouble is in its window, and a start that looks good is so. */
const meets = (trouble) => (facts, world) => {
  const { plan, oracle, now } = world;
  const { start, end } = windowFrom(facts.at, world);
  return (
    start === oracle.instantOf(`${plan.date}T${plan.from}`) &&
    oracle.minutes(Math.max(start, now), end).some((time) => trouble(time, world, facts)) &&
    (!facts.isGoodThen || isFit(plan.activity, windowFrom(facts.move.to, world), world))
  );
};

const isWet = (time, { oracle }) => oracle.mayBeWet(time);
const mightBeWet = (time, { oracle }) =>
  oracle.mayBeWet(time) ||
  oracle.closing('precipitation', time) >= 0.1 ||
  oracle.closing('precipitation_probability', time) >= 40;
const hasItsChance = (time, world, { value }) =>
  mightBeWet(time, world) && world.oracle.closing('precipitation_probability', time) === value;
const thunders = meets(
  (time, { oracle, now }) =>
    oracle.hasThunderCode(time) || (time < now + HOUR / 2 && oracle.hasThunderCode(now)),
);
const freezes = meets((time, { oracle }) => oracle.mayFreeze(time));
const coolsTo = (most) =>
  meets((time, { oracle }) =>
    oracle.values('temperature_2m', time, time + 33 * HOUR).some((temp) => temp <= most),
  );
const namesIt = ({ name }, { warning }) => name === warning.name;

export const PLAN_CLAIMS = {
  planIsGood: (facts, world) => isFit(world.plan.activity, windowFrom(facts.at, world), world),
  rainChanceOnPlan: meets(hasItsChance),
  snowChanceOnPlan: meets(
    (time, world, facts) => hasItsChance(time, world, facts) && world.oracle.maySnow(time),
  ),
  warningOnPlan: meets((time, { warning }) => warning.start <= time && time < warning.end),
  thunderOnPlan: thunders,
  thunderPossibleOnPlan: thunders,
  unstablePossibleOnPlan: meets((time, world) => stormScoreAt(time, world) >= 50),
  iceOnPlan: freezes,
  icePossibleOnPlan: freezes,
  icyRoadsOnPlan: meets(reaches('temperature_2m', (temp) => temp < 0)),
  airOnPlan: aqiIn(100, Infinity),
  airPossibleOnPlan: aqiIn(100, Infinity),
  fogOnPlan: meets(reaches('weather_code', (code) => code === 45)),
  rainOnPlan: meets(isWet),
  rainPossibleOnPlan: meets(mightBeWet),
  snowOnPlan: meets((time, world) => isWet(time, world) && world.oracle.maySnow(time)),
  snowPossibleOnPlan: meets((time, world) => mightBeWet(time, world) && world.oracle.maySnow(time)),
  frostOnPlan: coolsTo(0),
  frostPossibleOnPlan: coolsTo(2),
  calmOnPlan: meets(reaches('wind_speed_10m', (wind) => wind <= 11)),
  gustOnPlan: meets((time, world) =>
    reaches('wind_gusts_10m', (gust) => gust >= GOOD_UNTIL[world.plan.activity][0])(time, world),
  ),
  heatOnPlan: meets((time, world) =>
    feels((temp) => temp >= GOOD_UNTIL[world.plan.activity][2])(time, world),
  ),
  coldOnPlan: meets((time, world) =>
    feels((temp) => temp <= GOOD_UNTIL[world.plan.activity][1])(time, world),
  ),

  officialWarning: namesIt,
  officialStorm: namesIt,
  officialOnly: namesIt,
  officialDanger: (facts, world) => namesIt(facts, world) && facts.name === 'Tornado Warning',
};
