/** @import { Preferences, Snapshot } from '../../services/weather/types.js' */

/** What every part of Home draws from. @typedef {{ snapshot: Snapshot, now: number, preferences: Preferences }} ForecastView */
/** @typedef {ForecastView & { placeId: string, isOnScreen: boolean }} InsightView */

export {};
