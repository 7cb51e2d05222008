// Instants are epoch milliseconds. Values are metric: °C, km/h, mm. `null` always means unknown.

/** @typedef {number | null} Reading */
/** @typedef {{ lat: number, lon: number }} Point */
/** @typedef {'live' | 'sample' | 'replay'} Source */
/** @typedef {'dawn' | 'day' | 'dusk' | 'night'} Band */
/** @typedef {import('./conditions.js').Condition} Condition */

/**
 * A time zone with its offset changes, so that the phone needs no zone data.
 * @typedef {object} Zone
 * @property {string} name IANA name.
 * @property {[from: number, minutes: number][]} offsets Ascending. The first also covers all earlier instants.
 */

/**
 * @typedef {object} Preferences
 * @property {'metric' | 'imperial'} units
 * @property {'kmh' | 'mph' | 'ms'} windUnit
 * @property {boolean} hour12
 */

/**
 * A place never moves: when the device does, its place is replaced by one with a new id.
 * @typedef {object} Place
 * @property {string} id
 * @property {string} name
 * @property {string} region
 * @property {string} country
 * @property {number} lat
 * @property {number} lon
 * @property {string} timezone
 * @property {boolean} isDeviceLocation
 */

/** @typedef {Omit<Place, 'id' | 'isDeviceLocation'>} FoundPlace */

/**
 * @typedef {'temp' | 'feels' | 'humidity' | 'dewPoint' | 'cloud' | 'wind' | 'windDir' | 'gust' | 'uv'} CurrentField
 * @typedef {'temp' | 'feels' | 'chance' | 'precip' | 'wind' | 'wind80' | 'gust' | 'uv' | 'cape' | 'lifted'} HourField
 * @typedef {'max' | 'min' | 'precip' | 'chance' | 'uv' | 'sunrise' | 'sunset'} DayField
 */

/**
 * @typedef {object} AirQuality
 * @property {number} aqi US AQI.
 * @property {'regional' | 'global'} source
 * @property {string | null} agency Who measured a regional value.
 */

/**
 * One forecast as it is sent and stored. Series are columns, to keep it small: read them through snapshot.js.
 * @typedef {object} Snapshot
 * @property {Source} source
 * @property {number} fetchedAt When the provider was asked.
 * @property {Zone} zone
 * @property {(Record<CurrentField | 'code' | 'isDay', Reading> & { time: number }) | null} current
 * @property {{ start: number, precip: Reading[] }} slots Stamps 15 minutes apart; each covers the time before it.
 * @property {Record<HourField | 'code', Reading[]> & { start: number }} hours Each covers the hour after its time.
 * @property {Record<DayField, Reading[]> & { start: string, condition: (Condition | null)[] }} days
 *   Sun times are minutes after the date's UTC midnight.
 * @property {AirQuality | null} air
 */

/**
 * @typedef {Record<CurrentField, Reading> & { condition: Condition | null, isDay: boolean }} Conditions
 * @typedef {Record<HourField, Reading> & { time: number, condition: Condition | null, isDay: boolean }} Hour
 * @typedef {Record<DayField, Reading> & { date: string, condition: Condition | null, polar: 'day' | 'night' | null }} Day
 *   Sun times are instants, and null on a polar day or night.
 */

/**
 * What one row of the Places list shows.
 * @typedef {object} Glance
 * @property {Source} source
 * @property {number} fetchedAt
 * @property {Reading} temp
 * @property {Condition | null} condition
 * @property {boolean} isDay
 * @property {Band} band
 */

/** @typedef {{ id: string, zone: Zone, glance: Glance | null }} PlaceGlance */

/**
 * @typedef {object} Entitlement
 * @property {boolean} active
 * @property {'none' | 'trial' | 'active' | 'grace' | 'expired'} state
 * @property {string | null} productId
 * @property {number | null} expiresAt End of the paid period, trial or grace period.
 * @property {boolean} willRenew
 * @property {number | null} accessUntil The last instant of access if the store is never heard from again.
 * @property {boolean} unconfirmed Access ran out because the store could not be asked, not because it said so.
 * @property {number} checkedAt The server's time of this answer.
 */

/**
 * @typedef {object} Account
 * @property {string} id Apple's subject.
 * @property {string} appAccountToken
 * @property {Preferences['units']} units
 * @property {Preferences['windUnit']} windUnit
 * @property {string} timezone
 * @property {boolean} onboarded True from the first saved place on.
 * @property {Entitlement} entitlement
 */

export {};
