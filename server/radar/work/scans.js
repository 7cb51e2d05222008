// Reads the provider's tiles. A scan is kept as its 512 by 512 bytes, deflated.
import { deflateSync, inflateSync } from 'node:zlib';
import { PNG } from 'pngjs';
import { SCAN } from '../geometry.js';
import { FAINTEST, SNOW, ZERO_DBZ } from '../levels.js';
import { levelOfRainViewer } from './rainViewerColors.js';

const PIXELS = SCAN * SCAN;

/** No weather reflects more than the first, and only the core of a hailstorm reaches the second. */
const IMPOSSIBLE = ZERO_DBZ + 85;
const EXTREME = ZERO_DBZ + 65;

/** @param {Uint8Array} values */
export const packBytes = (values) => deflateSync(values, { level: 3 });

/** @param {Uint8Array} packed */
export const unpackBytes = (packed) => inflateSync(packed, { chunkSize: PIXELS });

/**
 * @param {Uint8Array} bytes
 * @returns {Buffer | null} Four bytes a pixel, or nothing unless it is a whole PNG of the size that was asked for.
 */
function readPixels(bytes) {
  const file = Buffer.from(bytes);
  try {
    // Before anything is unpacked, since a small file can claim a huge picture. An interlaced one is unpacked without limit.
    const isPlain = file.readUInt32BE(16) === SCAN && file.readUInt32BE(20) === SCAN && file[28] === 0;
    return isPlain ? PNG.sync.read(file).data : null;
  } catch {
    return null;
  }
}

/**
 * LibreWXR's scheme 0 is grey, and its grey is our level.
 * @param {number} color
 */
const levelOfGrey = (color) =>
  ((color >>> 8) & 0xffffff) === (color >>> 24) * 0x010101 ? color >>> 24 : undefined;

/**
 * @param {Buffer} pixels
 * @param {(color: number) => number | undefined} levelOf
 * @returns {Uint8Array | null} Nothing for a picture that is not of weather, such as a notice that came in its place.
 */
function readEchoes(pixels, levelOf) {
  const levels = new Uint8Array(PIXELS);
  /** @type {Map<number, number | undefined>} */
  const known = new Map();
  let [echoes, extremes] = [0, 0];
  for (let at = 0; at < PIXELS; at++) {
    if (pixels[4 * at + 3] === 0) continue;
    const color = pixels.readInt32BE(4 * at);
    if (!known.has(color)) known.set(color, levelOf(color >>> 0));
    const level = known.get(color);
    if (level === undefined || level % SNOW > IMPOSSIBLE) return null;
    if (level % SNOW >= FAINTEST) levels[at] = level;
    echoes++;
    if (level % SNOW >= EXTREME) extremes++;
  }
  const isFlat = echoes === PIXELS && known.size <= 2;
  return isFlat || extremes > echoes / 2 ? null : levels;
}

/** @type {Record<string, (pixels: Buffer) => Uint8Array | null>} */
const READERS = {
  rainviewer: (pixels) => readEchoes(pixels, levelOfRainViewer),
  librewxr: (pixels) => readEchoes(pixels, levelOfGrey),
  // 1 where there is no radar.
  cover: (pixels) => new Uint8Array(PIXELS).map((_, at) => Number(pixels[4 * at + 3] > 0)),
  // How much a cloud hides: a bright one is high and thick.
  clouds: (pixels) =>
    new Uint8Array(PIXELS).map((_, at) => ((pixels[4 * at + 3] * pixels[4 * at + 1]) / 255) & 0xf8),
};

/**
 * @param {{ format: 'rainviewer' | 'librewxr' | 'cover' | 'clouds', png: Uint8Array }} task
 * @returns {Uint8Array | null}
 */
export function readScan({ format, png }) {
  const pixels = readPixels(png);
  const values = pixels && READERS[format](pixels);
  return values && packBytes(values);
}

/** @param {{ scan: Uint8Array, left: number, top: number }} task */
export const valueInScan = ({ scan, left, top }) => unpackBytes(scan)[top * SCAN + left];
