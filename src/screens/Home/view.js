/** @import { Snapshot } from '../../services/contract/forecast.js' */
/** @import { Place } from '../../services/contract/places.js' */
/** @import { Preferences } from '../../services/weather/types.js' */

/** What every part of Home draws from. @typedef {{ snapshot: Snapshot, now: number, preferences: Preferences }} ForecastView */
/** @typedef {ForecastView & { place: Place, isOnScreen: boolean }} InsightView */

export {};
