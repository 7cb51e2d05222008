import { randomUUID } from 'node:crypto';
import { ACTIVITIES } from '../../src/services/weather/plans/activities.js';
import { slotOf } from '../../src/services/weather/plans/windows.js';
import { ceilTo, HOUR, SLOT } from '../../src/services/weather/time.js';

export const RIDE = {
  activity: 'ride',
  name: '',
  date: '2027-01-05',
  weekdays: [],
  from: '17:00',
  to: '17:45',
  moves: [],
  isPaused: false,
};

export const savePlan = (user, place, fields, id = randomUUID()) =>
  user.call('PUT', `/v1/plans/${id}`, { ...RIDE, placeId: place.id, ...fields });

/** A plan that starts within so many hours. */
export function randomPlan(random, { now, zone }, hours) {
  const start = ceilTo(now + random.between(0, hours) * HOUR, SLOT);
  const end = start + random.pick([2, 3, 4, 8, 16]) * SLOT;
  return {
    ...RIDE,
    activity: random.pick(Object.keys(ACTIVITIES)),
    ...slotOf({ start, end }, zone),
  };
}

/** A constructed official warning, as the outlook is given it. */
export const warningOf = (start, end, fields) => ({
  id: 'KBOU.TO.W.0001.2027',
  name: 'Tornado Warning',
  agency: 'National Weather Service',
  level: 'warning',
  severity: 4,
  start: new Date(start).getTime(),
  end: new Date(end).getTime(),
  isOpen: false,
  source: 'replay',
  ...fields,
});
