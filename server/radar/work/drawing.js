// Our own tiles, in one palette whatever the provider.
import { PNG } from 'pngjs';
import { RADAR_COLORS } from '../../../src/services/weather/reflectivity.js';
import { SCAN, TILE } from '../geometry.js';
import { NO_COVER, SNOW, ZERO_DBZ } from '../levels.js';
import { withoutSpecks } from '../nowcast/specks.js';
import { cellValue, KEPT, KEPT_WIDTH, readRegion } from './regions.js';
import { unpackBytes } from './scans.js';

/** @param {(value: number) => string | undefined} colorOf As "#RRGGBBAA". */
const paletteOf = (colorOf) =>
  Uint32Array.from({ length: 256 }, (_, value) => parseInt(colorOf(value)?.slice(1) ?? '0', 16));

const PALETTES = {
  rain: paletteOf((level) => {
    const step = RADAR_COLORS[level > SNOW ? 'snow' : 'rain'].findLast(
      ([dbz]) => dbz <= (level % SNOW) - ZERO_DBZ,
    );
    return step && level !== NO_COVER ? `${step[1]}FF` : undefined;
  }),
  clouds: paletteOf((thickness) => `#FFFFFF${thickness.toString(16).padStart(2, '0')}`),
};

/**
 * @param {Uint32Array} palette
 * @param {(x: number, y: number) => number} valueAt
 */
function draw(palette, valueAt) {
  const data = Buffer.alloc(4 * TILE * TILE);
  for (let y = 0, at = 0; y < TILE; y++)
    for (let x = 0; x < TILE; x++) at = data.writeUInt32BE(palette[valueAt(x, y)], at);
  const picture = /** @type {PNG} */ ({ width: TILE, height: TILE, data });
  return PNG.sync.write(picture, { filterType: 0, deflateLevel: 6, deflateStrategy: 0 });
}

/**
 * With the same scan of two other frames, clutter is left out as the rain line leaves it out.
 * @param {{ palette: keyof typeof PALETTES, scan: Uint8Array, others?: Uint8Array[], left: number, top: number }} task
 */
export function drawScan({ palette, scan, others = [], left, top }) {
  const values = unpackBytes(scan);
  const frames = others.length === 2 ? [...others.map(unpackBytes), values] : [];
  const strengths = frames.map((levels) => ({ levels: levels.map((level) => level % SNOW) }));
  const kept = frames.length ? withoutSpecks(strengths, { width: SCAN })[2].levels : values;
  return draw(PALETTES[palette], (x, y) => {
    const at = (top + y) * SCAN + left + x;
    return kept[at] && values[at];
  });
}

/** @param {{ region: Uint8Array, lead: number, left: number, top: number }} task */
export function drawForecast({ region, lead, left, top }) {
  const { frames, snow } = readRegion(region);
  const levels = unpackBytes(frames[lead]);
  return draw(PALETTES.rain, (x, y) => {
    const level = levels[(KEPT + top + y) * KEPT_WIDTH + KEPT + left + x];
    return level && level !== NO_COVER && cellValue(snow, left + x, top + y) > 0 ? level + SNOW : level;
  });
}
