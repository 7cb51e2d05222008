/** @import { ReplayOption } from '../bin/options.js' */
/** @import { Point, Source } from '../src/services/contract/fields.js' */
/** @import { Call, Reply } from './providers.js' */
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { cellOf } from '../server/forecast/cells.js';
import { forecastReplySchema, hourlyInstantOf, instantOf } from '../server/providers/forecastReply.js';
import { zoneNameSchema } from '../src/services/contract/fields.js';
import { perPoint, pointsOf } from './providers.js';
import { loadRadarEvent } from './radar/event.js';
import { radarReply } from './radar/provider.js';
import { readCountryFeed, readWarningFeed } from './warnings/replay.js';
import { pointReply } from './warnings/standIn.js';
import { sampleModels } from './weather/otherModels.js';
import { sampleForecast } from './weather/sample.js';

/** An error reply names no place, and still has to be asked for one. */
const ANYWHERE = { latitude: 51.48, longitude: 0 };

const placeSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  timezone: zoneNameSchema.optional().catch(undefined),
});

const timesSchema = z.object({
  utc_offset_seconds: forecastReplySchema.shape.utc_offset_seconds,
  current: forecastReplySchema.shape.current
    .unwrap()
    .unwrap()
    .pick({ time: true })
    .optional()
    .catch(undefined),
  hourly: forecastReplySchema.shape.hourly.unwrap().unwrap().pick({ time: true }).optional().catch(undefined),
});

/** @param {Buffer} body @returns {unknown} */
function parseOrNull(body) {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

/** Where and when a forecast file was recorded, as far as it says. Judging the rest is the adapter's job. @param {ReplayOption & { body: Buffer }} replay */
function readForecast({ file, status, body }) {
  const json = parseOrNull(body);
  if (status === null && (Array.isArray(json) || !body.toString().trim().startsWith('{'))) {
    throw new Error(`--replay: ${file} is not one place's forecast; add @200 to serve it all the same`);
  }
  const { latitude: lat, longitude: lon, timezone } = placeSchema.catch(ANYWHERE).parse(json);
  const { data: times } = timesSchema.safeParse(json);
  const firstHour = times?.hourly?.time.at(0);
  let time = null;
  if (times?.current) time = instantOf(times, times.current.time);
  else if (times && firstHour !== undefined) time = hourlyInstantOf(times, firstHour);
  return { place: { name: 'Replayed place', lat, lon, timezone }, time };
}

/** @typedef {ReturnType<typeof loadReplays>} Replays */

/**
 * @param {ReplayOption[]} options
 * @param {string} [shapesFile] MeteoAlarm's areas.
 */
export function loadReplays(options, shapesFile) {
  /** @type {Map<string, ReplayOption & { body: Buffer }>} */
  const files = new Map(
    options
      .filter(({ provider }) => provider !== 'radar')
      .map((option) => [option.provider, { ...option, body: readFileSync(option.file) }]),
  );
  const radarFolder = options.find(({ provider }) => provider === 'radar')?.file;
  const radar = radarFolder ? loadRadarEvent(radarFolder) : null;
  const forecastFile = files.get('forecast') ?? files.get('models');
  const forecast = forecastFile && readForecast(forecastFile);
  const feedFile = files.get('nws') ?? files.get('eccc');
  const europeFile = files.get('meteoalarm');
  const feed = feedFile
    ? readWarningFeed(parseOrNull(feedFile.body))
    : europeFile && { zone: undefined, ...readCountryFeed(parseOrNull(europeFile.body), shapesFile) };
  const point = radar?.middle ?? feed?.point;
  const place = forecast?.place ?? (point && { name: 'Replayed place', ...point });
  const named = new Set(options.map(({ provider }) => provider));
  const cells = new Set(forecast && [cellOf(forecast.place).key]);
  const isReplayed = (/** @type {Point} */ point) => cells.has(cellOf(point).key);
  let zone = feed?.zone;

  /**
   * A replayed forecast is never blended with sample models.
   * @param {Call} call
   * @param {{ status: number | null, body: Buffer } | undefined} file
   * @param {number} now
   * @returns {Reply | undefined}
   */
  function forecastReply({ provider, query }, file, now) {
    const points = pointsOf(query);
    if (!points.some(isReplayed)) return undefined;
    const status = file?.status ?? 200;
    if (file && (points.length === 1 || status !== 200)) return { status, body: file.body };
    const sampleOf = provider === 'models' ? sampleModels : sampleForecast;
    return perPoint(query, (point) => {
      if (isReplayed(point) && file) return parseOrNull(file.body);
      return isReplayed(point) && files.has('forecast') ? {} : sampleOf(point, query, now);
    });
  }

  return {
    place,
    time: forecast?.time ?? radar?.start ?? feed?.time ?? null,
    has: (/** @type {string} */ provider) => (provider === 'radar' ? radar !== null : named.has(provider)),
    sourceAt: (/** @type {Point} */ point) => /** @type {Source} */ (isReplayed(point) ? 'replay' : 'sample'),

    /**
     * @param {string} provider
     * @param {{ status: number | null, body: Buffer } | null} reply Null goes back to what the command line gave.
     * @returns {{ isRelabelled: boolean, hasNewZone: boolean }} Whether some sample data has become replayed, and
     *   whether the stand-in now puts places into another of NWS's zones.
     */
    replace(provider, reply) {
      const [known, knownZone] = [named.size + cells.size, zone];
      const given = options.find((option) => option.provider === provider && provider !== 'radar');
      const file = reply
        ? { provider, file: '', ...reply }
        : given && { ...given, body: readFileSync(given.file) };
      if (file) files.set(provider, file);
      else files.delete(provider);
      if (reply) named.add(provider);
      const json = reply && parseOrNull(reply.body);
      if (reply && (provider === 'forecast' || provider === 'models')) {
        const { data: own } = placeSchema.safeParse(json);
        for (const each of [place, own && { lat: own.latitude, lon: own.longitude }])
          if (each) cells.add(cellOf(each).key);
      }
      if (provider === 'nws') zone ??= readWarningFeed(json).zone;
      return { isRelabelled: named.size + cells.size > known, hasNewZone: zone !== knownZone };
    },

    /** The file's bytes, or nothing where sample data should answer. @param {Call} call @param {number} now @returns {Reply | undefined} */
    answer(call, now) {
      const { provider, query } = call;
      if (provider === 'radar' && !files.has('radar'))
        return radar ? radarReply(call, radar.at(now)) : undefined;
      const isAboutPoint = provider === 'nws' && call.path.includes('/points/');
      if (isAboutPoint && !files.has('nws-points')) return pointReply(call, zone);
      const file = files.get(isAboutPoint ? 'nws-points' : provider);
      if (provider === 'forecast' || provider === 'models') return forecastReply(call, file, now);
      if (!file) return undefined;
      const reply = { status: file.status ?? 200, body: file.body };
      const isForMany = provider === 'air-quality' && reply.status === 200 && pointsOf(query).length > 1;
      return isForMany ? perPoint(query, () => parseOrNull(file.body)) : reply;
    },
  };
}
