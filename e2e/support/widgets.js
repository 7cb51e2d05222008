import { timelineOf } from '../../src/services/weather/widgets/timeline.js';
import { METRIC } from './home.js';

const DAY = 24 * 3_600_000;

/** The widgets' timeline for one place, from the moment that its forecast was fetched. */
export function entriesFor({
  snapshot,
  series,
  warnings = [],
  plans = [],
  name = 'Denver',
  zone = snapshot.zone,
  now = snapshot.fetchedAt,
  ...rest
}) {
  const place = { id: 'home' };
  const data = {
    place,
    places: [place],
    plans: plans.map((plan, index) => ({ id: `plan-${index}`, placeId: place.id, zone, ...plan })),
    heldOf: () => ({ name, snapshot, series, warnings, zone }),
    preferences: METRIC,
    ownOffset: zone.offsets[0][1],
    until: now + DAY,
    ...rest,
  };
  return [...timelineOf(data, now)];
}

/** The entry that a phone shows at a time. */
export const entryAt = (entries, time) => entries.findLast((entry) => entry.time <= new Date(time).getTime());
