// What the sample and a replayed event share: RainViewer's index and addresses.
/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { Call, Reply } from '../providers.js' */
import { PNG } from 'pngjs';
import { pointOf, SCAN } from '../../server/radar/geometry.js';

/**
 * Gives the colour of each pixel of one tile, as 0xRRGGBBAA.
 * @typedef {(x: number, y: number) => number} Painter
 */

/**
 * @typedef {object} RadarSource
 * @property {number[]} frames
 * @property {number[]} clouds
 * @property {(layer: string, time: number, pointAt: (x: number, y: number) => Point) => Painter} painter
 *   `layer` is "radar", "satellite" or "coverage".
 */

/** @param {Painter} colorAt */
export function drawTile(colorAt, size = SCAN) {
  const data = Buffer.alloc(4 * size * size);
  for (let y = 0, at = 0; y < size; y++)
    for (let x = 0; x < size; x++) at = data.writeUInt32BE(colorAt(x, y) >>> 0, at);
  return PNG.sync.write(/** @type {PNG} */ ({ width: size, height: size, data }), {
    filterType: 0,
    deflateLevel: 1,
  });
}

/**
 * @param {Call} call
 * @param {RadarSource} source
 * @returns {Reply}
 */
export function radarReply({ path, origin }, { frames, clouds, painter }) {
  if (path === '/radar/public/weather-maps.json') {
    const listed = (/** @type {string} */ layer, /** @type {number[]} */ times) =>
      times.map((time) => ({ time: time / 1000, path: `/v2/${layer}/${time / 1000}` }));
    const radar = { past: listed('radar', frames), nowcast: [] };
    return {
      body: JSON.stringify({
        host: `${origin}/radar`,
        radar,
        satellite: { infrared: listed('satellite', clouds) },
      }),
    };
  }
  const [, layer, ...numbers] =
    /^\/radar\/v2\/(\w+)\/(\d+)\/512\/(\d+)\/(\d+)\/(\d+)\/\d\/0_[01]\.png$/.exec(path) ?? [];
  const [seconds, zoom, column, row] = numbers.map(Number);
  const isListed = layer === 'coverage' || (layer === 'radar' ? frames : clouds).includes(seconds * 1000);
  if (!isListed) return { status: 404, body: '{}' };
  const pointAt = (/** @type {number} */ x, /** @type {number} */ y) =>
    pointOf(column * SCAN + x + 0.5, row * SCAN + y + 0.5, zoom + 1);
  return {
    body: drawTile(painter(layer, seconds * 1000, pointAt)),
    headers: { 'content-type': 'image/png' },
  };
}
