// What a statement about a plan or an official warning claims, checked against the reply itself.
import { ACTIVITIES } from '../../src/services/weather/plans/activities.js';

/** Whether the reply has nothing in a window that would rule an activity out. */
export function isFit(activity, { start, end }, { oracle, now, aqi }) {
  const { snow, gust } = ACTIVITIES[activity];
  const isCalm = (time) => oracle.closing('wind_gusts_10m', time) < gust[0];
  const isDry = (time) => !snow || !oracle.isSurelyWet(time);
  const isBreathable = aqi <= 100 || start >= now + 24 * 3_600_000;
  return (
    isBreathable && oracle.minutes(Math.max(start, now), end).every((time) => isCalm(time) && isDry(time))
  );
}

const windowFrom = (start, { plan }) => {
  const length = Date.parse(`1970-01-02T${plan.to}Z`) - Date.parse(`1970-01-01T${plan.from}Z`);
  return { start, end: start + (length % 86_400_000) };
};
const isOnTime = ({ at }, { plan }) => at === Date.parse(`${plan.date}T${plan.from}Z`);
const namesIt = ({ name }, { warning }) => name === warning.name;

export const PLAN_CLAIMS = {
  planIsGood: (facts, world) =>
    isOnTime(facts, world) && isFit(world.plan.activity, windowFrom(facts.at, world), world),
  planCanMove: (facts, world) =>
    isOnTime(facts, world) &&
    facts.better >= world.now &&
    isFit(world.plan.activity, windowFrom(facts.better, world), world),
  planIsStuck: isOnTime,
  officialWarning: namesIt,
  officialStorm: namesIt,
};
