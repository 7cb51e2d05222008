/** @import { Point, Source } from '../../src/services/contract/fields.js' */
import { z } from 'zod';
import { MINUTE } from '../../src/services/weather/time.js';
import { countriesAt } from '../zones.js';
import { createClient, parseReply } from './http.js';

/**
 * @typedef {object} RadarSettings
 * @property {keyof typeof RADAR_PROVIDERS} provider
 * @property {string} url Where its index is, without the path.
 * @property {Source} source
 * @property {{ url: string, credit: string } | null} baseMap
 * @property {number} [callsAMinute] Replaces the provider's own limit.
 * @property {number} [timeout] Milliseconds.
 */

export const RADAR_PROVIDERS = {
  rainviewer: {
    scheme: 2,
    hasCoverTiles: true,
    copiesLateFrames: false,
    callsAMinute: 100,
    credit: { text: 'RainViewer', url: 'https://www.rainviewer.com/' },
  },
  librewxr: {
    // Its scheme 2 has other colours than RainViewer's, and this one holds the values themselves.
    scheme: 0,
    hasCoverTiles: false,
    copiesLateFrames: true,
    callsAMinute: 3000,
    credit: { text: 'LibreWXR, from NOAA, ECCC, EUMETNET and other agencies', url: 'https://librewxr.net/' },
  },
};

/**
 * Where LibreWXR has radar; elsewhere its tiles hold estimates that look the same. A country is known only by its time
 * zone, which far-off places can share, so each region has edges too: south, north, west and east.
 */
const LIBREWXR_REGIONS = [
  { countries: 'US PR SV JP TW MY PH', edges: [0, 72, -180, 180] },
  // Canada's radars stand in its south.
  { countries: 'CA', edges: [41, 56, -141, -52] },
  {
    countries:
      'AT BE BG CH CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO RS SE SI SK',
    edges: [35.75, 72, -24.6, 32],
    // Europe's frames are 5 to 10 minutes older than their stamp.
    lag: 7 * MINUTE,
  },
];

/**
 * @param {Point} point
 * @returns {{ lag?: number } | undefined} Nothing where there is no radar.
 */
export const libreWxrRegionAt = ({ lat, lon }) =>
  LIBREWXR_REGIONS.find(
    ({ countries, edges: [south, north, west, east] }) =>
      lat >= south &&
      lat <= north &&
      lon >= west &&
      lon <= east &&
      countriesAt({ lat, lon }).some((code) => countries.includes(code)),
  );

const hostSchema = z.url({ protocol: /^https?$/ });

const frameSchema = z.object({
  time: z.int().transform((seconds) => seconds * 1000),
  path: z.string().regex(/^(\/[\w-]{1,64}){1,8}$/),
});

/** One bad entry costs only itself. */
const framesSchema = z
  .array(frameSchema.nullable().catch(null))
  .max(200)
  .transform((frames) => [
    ...new Map(frames.flatMap((frame) => (frame ? [[frame.time, frame]] : []))).values(),
  ])
  .transform((frames) => frames.sort((a, b) => a.time - b.time));

// Its nowcast frames are never read: ours are used, and LibreWXR gives each the address of the real frame to come.
const indexSchema = z.object({
  host: z.string(),
  radar: z.object({ past: framesSchema }),
  satellite: z.object({ infrared: framesSchema }).catch({ infrared: [] }),
});

/** @typedef {{ time: number, host: string, path: string }} Frame */
/** @typedef {Record<'past' | 'clouds', Frame[]>} RadarIndex */
/** @typedef {{ z: number, x: number, y: number }} Address */

/**
 * RainViewer's index and tiles, which LibreWXR serves too.
 * @param {RadarSettings} settings
 * @param {() => number} clock
 */
export function createRadarProvider({ provider, url, timeout = 5000 }, clock) {
  const client = createClient({ provider: 'radar', timeout, clock });

  /**
   * @param {string} base
   * @param {Address} address
   * @param {string} style
   */
  const tile = (base, { z: zoom, x, y }, style) => `${base}/512/${zoom}/${x}/${y}/${style}.png`;

  return {
    timeout,

    /** @returns {Promise<RadarIndex>} */
    async index() {
      const { host, radar, satellite } = await client.json(indexSchema, `${url}/public/weather-maps.json`);
      // LibreWXR serves its tiles itself, but calls itself localhost unless it has been told its address.
      const base = provider === 'librewxr' ? url : parseReply('radar', hostSchema, host);
      const located = (/** @type {typeof radar.past} */ frames) =>
        frames.map((frame) => ({ ...frame, host: base.replace(/\/$/, '') }));
      return { past: located(radar.past), clouds: located(satellite.infrared) };
    },

    /** @type {Record<'rain' | 'clouds' | 'cover', (frame: Frame, address: Address) => string>} */
    tileUrls: {
      // Unsmoothed, so that each pixel is one colour of the scheme, and with snow apart.
      rain: ({ host, path }, address) =>
        tile(host + path, address, `${RADAR_PROVIDERS[provider].scheme}/0_1`),
      clouds: ({ host, path }, address) => tile(host + path, address, '0/0_0'),
      cover: ({ host }, address) => tile(`${host}/v2/coverage/0`, address, '0/0_0'),
    },
  };
}
