/** @import { Activity } from '../../contract/plans.js' */

/**
 * The noun is as in "your 17:00 ride". What each can bear is in limits.js. A journey can have a heading and a way back.
 * @type {Record<Activity, { name: string, noun: string, isJourney?: boolean }>}
 */
export const ACTIVITIES = {
  run: { name: 'Run', noun: 'run' },
  ride: { name: 'Ride', noun: 'ride', isJourney: true },
  commute: { name: 'Commute', noun: 'commute', isJourney: true },
  walk: { name: 'Walk', noun: 'walk' },
  event: { name: 'Outdoor event', noun: 'event' },
  garden: { name: 'Garden', noun: 'gardening' },
  ski: { name: 'Ski', noun: 'skiing' },
  field: { name: 'Field sports', noun: 'game' },
  sail: { name: 'Sailing', noun: 'sail' },
};

/** @param {{ name: string, activity: Activity }} plan */
export const titleOf = ({ name, activity }) => name || ACTIVITIES[activity].name;
