/** @import { Activity } from '../../contract/plans.js' */

/**
 * The noun is as in "your 17:00 ride". What each can bear is in limits.js.
 * @type {Record<Activity, { name: string, noun: string }>}
 */
export const ACTIVITIES = {
  run: { name: 'Run', noun: 'run' },
  ride: { name: 'Ride', noun: 'ride' },
  commute: { name: 'Commute', noun: 'commute' },
  walk: { name: 'Walk', noun: 'walk' },
  event: { name: 'Outdoor event', noun: 'event' },
  garden: { name: 'Garden', noun: 'gardening' },
  ski: { name: 'Ski', noun: 'skiing' },
};

/** @param {{ name: string, activity: Activity }} plan */
export const titleOf = ({ name, activity }) => name || ACTIVITIES[activity].name;
