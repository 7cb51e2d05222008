/** @import { Point, Source } from '../../src/services/contract/fields.js' */
import { z } from 'zod';
import { countriesAt } from '../zones.js';
import { createClient } from './http.js';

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
    callsAMinute: 100,
    credit: { text: 'RainViewer', url: 'https://www.rainviewer.com/' },
  },
  librewxr: {
    // Its scheme 2 has other colours than RainViewer's, and this one holds the values themselves.
    scheme: 0,
    hasCoverTiles: false,
    callsAMinute: 3000,
    credit: { text: 'LibreWXR, from NOAA, ECCC, EUMETNET and other agencies', url: 'https://librewxr.net/' },
  },
};

/** Outside these, LibreWXR's tiles hold estimates that look like radar. */
const LIBREWXR_COUNTRIES =
  'US CA JP TW MY PH SV AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO RS SE SI SK'.split(
    ' ',
  );

/** Canada's radars stand in its south. */
const CANADA_COVERED_TO = 56;

/** @param {Point} point */
export const isInLibreWxrCover = (point) =>
  countriesAt(point).some(
    (code) => LIBREWXR_COUNTRIES.includes(code) && (code !== 'CA' || point.lat < CANADA_COVERED_TO),
  );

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
const indexSchema = z
  .object({
    host: z.url({ protocol: /^https?$/ }),
    radar: z.object({ past: framesSchema }),
    satellite: z.object({ infrared: framesSchema }).catch({ infrared: [] }),
  })
  .transform(({ host, radar, satellite }) => ({
    host: host.replace(/\/$/, ''),
    past: radar.past,
    clouds: satellite.infrared,
  }));

/** @typedef {z.output<typeof indexSchema>} RadarIndex */
/** @typedef {z.output<typeof frameSchema>} Frame */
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

  /** @typedef {(host: string, path: string, address: Address) => string} TileUrl */

  return {
    index: () => client.json(indexSchema, `${url}/public/weather-maps.json`),
    timeout,
    /** @type {Record<'rain' | 'clouds' | 'cover', TileUrl>} */
    tileUrls: {
      // Unsmoothed, so that each pixel is one colour of the scheme, and with snow apart.
      rain: (host, path, address) => tile(host + path, address, `${RADAR_PROVIDERS[provider].scheme}/0_1`),
      clouds: (host, path, address) => tile(host + path, address, '0/0_0'),
      cover: (host, _path, address) => tile(`${host}/v2/coverage/0`, address, '0/0_0'),
    },
  };
}
