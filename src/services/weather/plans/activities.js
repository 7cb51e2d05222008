/** @import { Activity } from '../../contract/plans.js' */

/** @typedef {[mixed: number, poor: number]} Limit A plan is Mixed from the first figure on, and Poor from the second. */

/**
 * @typedef {object} Rules
 * @property {string} name
 * @property {string} noun As in "your 17:00 ride".
 * @property {Limit} rain Millimetres an hour, at its heaviest. Any that falls is at least Mixed.
 * @property {Limit | null} snow Centimetres an hour, likewise. Null where snow is welcome.
 * @property {Limit} gust In km/h.
 * @property {Limit} heat What it feels like, in °C.
 * @property {Limit} cold The same, going down.
 * @property {boolean} [mindsFog]
 * @property {boolean} [mindsFrost] Also in the night that follows.
 */

/** @type {Record<Activity, Rules>} */
// prettier-ignore
export const ACTIVITIES = {
  run:     { name: 'Run',           noun: 'run',       rain: [0, 2.5], snow: [0, 1],   gust: [45, 65], heat: [27, 33], cold: [-5, -15] },
  ride:    { name: 'Ride',          noun: 'ride',      rain: [0, 1],   snow: [0, 0],   gust: [35, 50], heat: [30, 35], cold: [2, -8],    mindsFog: true },
  commute: { name: 'Commute',       noun: 'commute',   rain: [0, 4],   snow: [0, 1],   gust: [55, 75], heat: [33, 38], cold: [-10, -20], mindsFog: true },
  walk:    { name: 'Walk',          noun: 'walk',      rain: [0, 2.5], snow: [0, 2],   gust: [45, 65], heat: [30, 35], cold: [-5, -15] },
  event:   { name: 'Outdoor event', noun: 'event',     rain: [0, 1],   snow: [0, 0.5], gust: [40, 60], heat: [31, 35], cold: [8, 0] },
  garden:  { name: 'Garden',        noun: 'gardening', rain: [0, 2.5], snow: [0, 0],   gust: [45, 65], heat: [30, 35], cold: [3, -5],    mindsFrost: true },
  ski:     { name: 'Ski',           noun: 'skiing',    rain: [0, 0.5], snow: null,     gust: [45, 65], heat: [5, 12],  cold: [-15, -25], mindsFog: true },
};

/** @param {{ name: string, activity: Activity }} plan */
export const titleOf = ({ name, activity }) => name || ACTIVITIES[activity].name;
