/** @import { Zone } from '../../services/contract/fields.js' */
/** @import { Plan } from '../../services/contract/plans.js' */
/** @import { Routes } from '../routes' */
import { newId } from '../../services/device/newId';
import { ACTIVITY_LIMITS } from '../../services/weather/limits.js';
import { ACTIVITIES } from '../../services/weather/plans/activities.js';
import { slotOf } from '../../services/weather/plans/windows.js';
import { ceilTo, clockOn, HOUR, MINUTE, offsetAt } from '../../services/weather/time.js';

/**
 * What the empty screen offers.
 * @type {Pick<Plan, 'activity' | 'name' | 'weekdays' | 'from' | 'to'>[]}
 */
export const STARTERS = [
  { activity: 'run', name: 'Morning run', weekdays: [1, 3, 5], from: '06:30', to: '07:30' },
  { activity: 'commute', name: 'Way home', weekdays: [1, 2, 3, 4, 5], from: '17:00', to: '17:45' },
  { activity: 'walk', name: 'Weekend walk', weekdays: [0, 6], from: '10:00', to: '12:00' },
];

/** Where only a day is known. */
const USUAL_HOUR = 10;

/**
 * A new plan, filled in from where it was begun.
 * @param {NonNullable<Routes['Plan']>} origin
 * @param {{ placeId: string, zone: Zone, now: number }} here
 * @returns {Plan}
 */
export function newPlan({ starter = -1, date = '', time = 0, ...asked }, { placeId, zone, now }) {
  const { from = '', to = '' } = asked;
  // A link can hold anything.
  const activity = /** @type {Plan['activity'][]} */ (Object.keys(ACTIVITIES)).find(
    (each) => each === asked.activity,
  );
  const hasTimes = [from, to].every((each) => /^([01]\d|2[0-3]):[0-5]\d$/.test(each));
  const weekdays = [0, 1, 2, 3, 4, 5, 6].filter((day) => asked.weekdays?.includes(String(day)));
  const offset = offsetAt(now, zone) * MINUTE;
  const soon = ceilTo(now + offset + HOUR / 2, HOUR) - offset;
  const example = STARTERS.find((_, index) => index === starter);
  const onThatDay = clockOn(date, zone)(USUAL_HOUR);
  const start = time >= now ? time : onThatDay > soon ? onThatDay : soon;
  return {
    id: newId(),
    placeId,
    zone,
    activity: activity ?? 'run',
    name: '',
    weekdays: [],
    ...slotOf({ start, end: start + HOUR }, zone),
    ...(hasTimes && { from, to }),
    ...(weekdays.length > 0 && { weekdays, date: null }),
    ...(example && { ...example, date: null }),
    moves: [],
    back: null,
    heading: null,
    limits: {},
    directions: [],
    isPaused: false,
    notifies: true,
    change: null,
  };
}

/**
 * The plan as another activity. It keeps what its user has set, as far as the form of that activity still shows it.
 * @param {Plan} plan
 * @param {Plan['activity']} activity
 * @returns {Plan}
 */
export function withActivity(plan, activity) {
  const usual = ACTIVITY_LIMITS[activity];
  const limits = Object.entries(plan.limits).filter(
    ([kind]) => usual[/** @type {keyof Plan['limits']} */ (kind)],
  );
  return {
    ...plan,
    activity,
    limits: Object.fromEntries(limits),
    directions: usual.calm ? plan.directions : [],
    ...(!ACTIVITIES[activity].isJourney && {
      heading: null,
      back: null,
      moves: plan.moves.filter(({ isBack }) => !isBack),
    }),
  };
}
