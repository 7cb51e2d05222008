/** @import { Reading, Source, Zone } from '../../contract/fields.js' */
/** @import { AirQuality, Band, CurrentField } from '../../contract/forecast.js' */
/** @import { WarningSummary } from '../../contract/warnings.js' */
/** @import { Condition } from '../conditions.js' */
/** @import { Fall, Family, Strength } from '../falls.js' */

/**
 * The hour that begins at `time`. What falls in it is in its steps.
 * @typedef {Record<'temp' | 'feels' | 'wind' | 'windDir' | 'wind80' | 'gust' | 'uv' | 'cape' | 'lifted', Reading>
 *   & { time: number, isDay: boolean }} Hour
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
 * @property {Fall | null} mayFall What a coarser source expects, though the finest has nothing.
 * @property {Strength | null} strength
 * @property {boolean} hasThunder With no `fall`, it is only possible.
 * @property {Reading} water Millimetres, whatever their form.
 * @property {Reading} rate Millimetres of water an hour.
 * @property {boolean} [isDoubted] The slots have rain that radar does not see, so it is only possible.
 * @property {boolean} [isCutOff] Radar's hour ends with it, so the next step says nothing of when its rain does.
 * @property {number} snow Centimetres.
 * @property {Reading} chance
 * @property {'radar' | 'slot' | 'current' | 'hour'} source The finest data that there is for it.
 */

/** @typedef {{ start: number, end: number }} Interval */

/**
 * Precipitation that is not over yet.
 * @typedef {object} Spell
 * @property {number} start Now, if it has begun.
 * @property {number} end As far as it is known to last.
 * @property {boolean} isOpen The data ends first, so no end may be named.
 * @property {boolean} isBroken It has dry breaks.
 * @property {Fall} fall At its start.
 * @property {Family} family
 * @property {{ fall: Fall, time: number } | null} turns Its first change of family.
 * @property {Strength} strength At its strongest.
 * @property {number} peakAt
 * @property {number} water Still to come, in millimetres; 0 if unknown.
 * @property {number} snow Still to come, in centimetres.
 * @property {number} snowSoFar
 * @property {Step['source']} source At its start.
 */

/**
 * `thunder` and `ice` are possible where their code comes with no amount. `value` is the highest gust, the highest or
 * lowest feels-like temperature, the night's low, or the AQI; `peakAt` is its time.
 * @typedef {Interval & { type: EventType, isPossible: boolean, value: number, peakAt: number }} WeatherEvent
 * @typedef {'thunder' | 'hail' | 'ice' | 'icyRoads' | 'frost' | 'wind' | 'heat' | 'cold' | 'fog' | 'air'} EventType
 */

/**
 * @typedef {object} SunDay
 * @property {string} date
 * @property {Reading} sunrise Null on a polar day or night.
 * @property {Reading} sunset
 * @property {'day' | 'night' | null} polar
 */

/**
 * A day as the provider sums it up, for where its hours are missing.
 * @typedef {SunDay & Record<'max' | 'min' | 'precip' | 'chance' | 'uv', Reading> & { condition: Condition | null }} DaySummary
 */

/**
 * @typedef {Record<CurrentField, Reading> & { condition: Condition | null, isDay: boolean, band: Band, ending: Fall | null }} Present
 *   `ending` is what the provider saw falling minutes ago, where the timeline is now dry.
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
 * @property {AirQuality | null} air
 * @property {Hour[]} hours From up to a day ago, and at least through the next two hours.
 * @property {Step[]} steps The same stretch of time.
 * @property {Spell[]} spells Each unbroken.
 * @property {WeatherEvent[]} events Those that are not over, by their start.
 * @property {WarningSummary[]} warnings The official ones that are not over, the worst first.
 * @property {DaySummary[]} summaries
 */

/** @typedef {Omit<Outlook, 'spells' | 'events' | 'warnings'>} BareOutlook The timeline, with nothing on it named. */

export {};
