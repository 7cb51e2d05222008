/** @import { Place } from '../../services/contract/places.js' */
/** @import { Outlook } from '../../services/weather/outlook/types.js' */
/** @import { Preferences } from '../../services/weather/types.js' */

/**
 * What every part of Home draws from.
 * @typedef {{ outlook: Outlook, preferences: Preferences }} WeatherView
 * @typedef {WeatherView & { place: Place, isOnScreen: boolean }} PlaceView
 */

export {};
