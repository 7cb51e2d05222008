/** @import { Reading, Source, Zone } from '../../contract/fields.js' */
/** @import { AirQuality, AirScale, Band, CurrentField } from '../../contract/forecast.js' */
/** @import { WarningSummary } from '../../contract/warnings.js' */
/** @import { Condition } from '../conditions.js' */
/** @import { Fall, Strength } from '../falls.js' */

/**
 * The hour that begins at `time`. What falls in it is in its steps.
 * @typedef {Record<'temp' | 'feels' | 'wind' | 'windDir' | 'wind80' | 'gust' | 'uv' | 'cape' | 'lifted' | 'humidity'
 *   | 'pressure' | 'visibility' | 'aqi', Reading> & { pollen: import('../pollen.js').PollenLoad[] | null }
 *   & { time: number, isDay: boolean, shift: number, isIceDoubted: boolean }} Hour `shift` is what the blend has added
 *   to the local model's temperatures. With `isIceDoubted`, it has made that model's freezing rain too warm to be sure.
 */

/**
 * A stretch of an hour or less in which nothing changes. The steps are the timeline: no two overlap, and none is missing.
 * @typedef {object} Step
 * @property {number} start
 * @property {number} end
 * @property {Hour} hour
 * @property {Condition | null} condition
 * @property {Condition | null} sky What it looks like where nothing falls.
 * @property {Fall | null} fall What does fall.
 * @property {Fall | null} mayFall What is only possible.
 * @property {Strength | null} strength
 * @property {boolean} hasThunder With no `fall`, it is only possible.
 * @property {Reading} water Millimetres, whatever their form.
 * @property {Reading} rate Millimetres of water an hour.
 * @property {boolean} [isDoubted] The slots have rain that radar does not see, so it is only possible.
 * @property {boolean} [isLingering] Radar's rain may go on, beyond what radar knows.
 * @property {boolean} [isShowery] There is no amount, but a chance.
 * @property {boolean} [isFine] As light as drizzle.
 * @property {boolean} [isThunderNear] A storm has just been seen, though nothing falls.
 * @property {number} snow Centimetres.
 * @property {Reading} chance
 * @property {'radar' | 'slot' | 'current' | 'hour'} source The finest data that there is for it.
 */

/** @typedef {{ start: number, end: number }} Interval */

/**
 * @typedef {object} SunDay
 * @property {string} date
 * @property {Reading} sunrise Null on a polar day or night.
 * @property {Reading} sunset
 * @property {'day' | 'night' | null} polar
 */

/**
 * A day as the provider sums it up, for where its hours are missing.
 * @typedef {SunDay & Record<'max' | 'min' | 'precip' | 'chance' | 'uv', Reading>
 *   & { condition: Condition | null, opinions: import('../blend/blend.js').Opinion[] }} DaySummary
 */

/**
 * @typedef {Record<CurrentField, Reading> & { condition: Condition | null, isDay: boolean, band: Band, sky: Condition | null,
 *   ending: Fall | null, isThunderNear: boolean }} Present `ending` is what the provider saw falling minutes ago, where no more is near.
 */

/**
 * The one account of a place's weather, as it stands at `now`.
 * @typedef {object} Outlook
 * @property {number} now
 * @property {Zone} zone
 * @property {Source} source
 * @property {number} fetchedAt
 * @property {{ time: number, source: Source, isWet: boolean } | null} radar The frame that has had a say in the timeline,
 *   and whether that frame itself shows rain at the place.
 * @property {Present} present
 * @property {AirScale} airScale That of every AQI in the outlook.
 * @property {AirQuality | null} air
 * @property {{ aqi: number, time: number } | null} lastAir Where what can be trusted of it ends, however long ago.
 * @property {boolean} isAirOverstated A monitor reads much cleaner air than the model.
 * @property {{ score: number, time: number } | null} lastInstability Where its data ends.
 * @property {boolean} isBrief It has only what the Places list needs.
 * @property {Hour[]} hours From up to a day ago, and at least through the next two hours.
 * @property {Step[]} steps The same stretch of time.
 * @property {WarningSummary[]} warnings The official ones that are not over, the worst first.
 * @property {DaySummary[]} summaries
 */

export {};
