// Our tiles have 256 pixels. The provider's have 512, so one of theirs holds four of ours from the next zoom.
/** @import { Point } from '../../src/services/contract/fields.js' */

export const TILE = 256;
export const SCAN = 512;

/** @typedef {{ z: number, x: number, y: number }} Address */

/**
 * Web Mercator, in pixels of our tiles at that zoom.
 * @param {Point} point
 * @param {number} zoom
 */
export function pixelOf({ lat, lon }, zoom) {
  const world = TILE * 2 ** zoom;
  const sine = Math.sin((Math.min(Math.max(lat, -85), 85) * Math.PI) / 180);
  return { x: ((lon + 180) / 360) * world, y: (0.5 - Math.atanh(sine) / (2 * Math.PI)) * world };
}

/**
 * @param {number} x
 * @param {number} y
 * @param {number} zoom
 * @returns {Point}
 */
export function pointOf(x, y, zoom) {
  const world = TILE * 2 ** zoom;
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / world))) * 180) / Math.PI,
    lon: (x / world) * 360 - 180,
  };
}

/**
 * The provider's tile that holds a pixel, and where in it.
 * @param {number} x
 * @param {number} y
 * @param {number} zoom
 */
export function scanAt(x, y, zoom) {
  const [column, row] = [Math.floor(x) % (TILE * 2 ** zoom), Math.floor(y)];
  const scan = { z: zoom - 1, x: Math.floor(column / SCAN), y: Math.floor(row / SCAN) };
  return { scan, left: column % SCAN, top: row % SCAN };
}

/**
 * A region is the square of 512 pixels around a corner of the provider's tiles. The four tiles that meet there
 * therefore hold it with a wide margin, for the rain that is still on its way in.
 * @param {number} x
 * @param {number} y
 * @param {number} zoom
 */
export function regionAt(x, y, zoom) {
  const { scan: region, left, top } = scanAt(x + SCAN / 2, y + SCAN / 2, zoom);
  return { region, left, top };
}

/**
 * A region's four tiles, row by row. Longitude goes round; beyond a pole there is none.
 * @param {Address} region
 * @returns {(Address | null)[]}
 */
export function scansOf({ z, x, y }) {
  const count = 2 ** z;
  return [y - 1, y].flatMap((row) =>
    [x - 1 + count, x].map((column) => (row < 0 || row >= count ? null : { z, x: column % count, y: row })),
  );
}
