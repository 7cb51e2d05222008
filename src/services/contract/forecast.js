/** @import { Reading, Source, Zone } from './fields.js' */
import { z } from 'zod';

/**
 * @typedef {'temp' | 'feels' | 'humidity' | 'dewPoint' | 'cloud' | 'wind' | 'windDir' | 'gust' | 'uv'} CurrentField
 * @typedef {'temp' | 'feels' | 'chance' | 'precip' | 'wind' | 'wind80' | 'gust' | 'uv' | 'cape' | 'lifted'
 *   | 'humidity' | 'pressure' | 'visibility'} HourField
 * @typedef {'max' | 'min' | 'precip' | 'chance' | 'uv' | 'sunrise' | 'sunset'} DayField
 */

/**
 * @typedef {object} AirQuality
 * @property {number} aqi US AQI.
 * @property {'regional' | 'global'} source
 * @property {string | null} agency Who measured a regional value.
 */

/**
 * @typedef {'us' | 'european'} AirScale
 * @typedef {'alder' | 'birch' | 'grass' | 'mugwort' | 'olive' | 'ragweed'} Pollen
 */

/**
 * The modelled air by the hour, for four or five days.
 * @typedef {object} AirHours
 * @property {number} start
 * @property {AirScale} scale The index that people go by at the place.
 * @property {Reading[]} aqi On that scale.
 * @property {Partial<Record<Pollen, Reading[]>>} pollen Grains in a cubic metre, of the kinds that have any.
 */

/**
 * `local` is Open-Meteo's best match for the place, and `other` one that it has left unnamed.
 * @typedef {'local' | 'ecmwf' | 'ecmwfAi' | 'icon' | 'other'} Model
 */

/**
 * @typedef {object} Blend
 * @property {number[]} shift The degrees that have been added to each hour of the local model.
 * @property {[model: Model, high: number, low: number][][]} days What each model says of each day.
 */

/**
 * One forecast as it is sent and stored. Series are columns, to keep it small. It has no schema, because the
 * provider's reply is what is validated, and a snapshot is then sent many times as the same bytes.
 * @typedef {object} Snapshot
 * @property {Source} source
 * @property {number} fetchedAt When the provider was asked.
 * @property {Zone} zone
 * @property {(Record<CurrentField | 'code' | 'isDay', Reading> & { time: number }) | null} current
 * @property {{ start: number, precip: Reading[] }} slots Stamps 15 minutes apart; each covers the time before it.
 * @property {Record<HourField | 'snow' | 'windDir' | 'code', Reading[]> & { start: number }} hours
 *   From 24 hours ago to the end of the last day. Each covers the hour after its time; `snow` is in centimetres,
 *   `pressure` in hPa at sea level and `visibility` in metres.
 * @property {Record<DayField, Reading[]> & { start: string, condition: (string | null)[] }} days
 *   Sun times are minutes after the date's UTC midnight.
 * @property {AirQuality | null} air
 * @property {AirHours} [airHours] Absent where the model could not be asked.
 * @property {Blend} [blend] Absent where the temperatures are the local model's alone.
 */

/** With a revision, a request is refused if the place has moved since the caller read it. */
export const revisionQuery = z.object({ revision: z.coerce.number().int().min(0).optional() });

export const forecastQuery = revisionQuery.extend({ forWidget: z.stringbool().optional() });

/**
 * A place's forecast with only what Places compares. Null if it cannot be had.
 * @typedef {{ id: string, revision: number, zone: Zone, snapshot: Snapshot | null }} PlaceOverview
 */

/** @typedef {'dawn' | 'day' | 'dusk' | 'night'} Band */
