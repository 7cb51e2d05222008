import { SNOW, ZERO_DBZ } from '../levels.js';

/**
 * RainViewer's scheme 2 is made of straight ramps: the first dBZ and colour of each, and the last.
 * @type {Record<'rain' | 'snow', [from: number, first: number, to: number, last: number][]>}
 */
const RAMPS = {
  rain: [
    [-10, 0x63615914, 5, 0x92887164],
    [5, 0x92887164, 10, 0xcec08796],
    [10, 0xcec08796, 14, 0xded097be],
    [15, 0x88ddeeff, 20, 0x00a3e0ff],
    [20, 0x00a3e0ff, 25, 0x0077aaff],
    [25, 0x0077aaff, 30, 0x005588ff],
    [30, 0x005588ff, 34, 0x004768ff],
    [35, 0xffee00ff, 40, 0xffaa00ff],
    [40, 0xffaa00ff, 44, 0xff8100ff],
    [45, 0xff4400ff, 50, 0xc10000ff],
    [50, 0xc10000ff, 54, 0x5d0000ff],
    [55, 0xffaaffff, 64, 0xff4effff],
    [65, 0xffffffff, 65, 0xffffffff],
    [75, 0x00ff00ff, 75, 0x00ff00ff],
  ],
  snow: [
    [-9, 0xceffff0c, 10, 0xbfffffff],
    [10, 0xbfffffff, 25, 0x5f9fffff],
    [25, 0x5f9fffff, 55, 0x003fffff],
    [55, 0x003fffff, 75, 0x0000ffff],
  ],
};

/** The published colours are rounded in another way than ours. */
const TOLERANCE = 2;

/** @param {number} color */
const channelsOf = (color) => [24, 16, 8, 0].map((shift) => (color >>> shift) & 255);

/** Each level with its red, green, blue and alpha. */
export const RAINVIEWER_COLORS = Object.entries(RAMPS).flatMap(([kind, ramps]) =>
  ramps.flatMap(([from, first, to, last]) =>
    Array.from({ length: to - from + 1 }, (_, step) => ({
      level: ZERO_DBZ + from + step + (kind === 'snow' ? SNOW : 0),
      channels: channelsOf(first).map(
        (value, index) => value + ((channelsOf(last)[index] - value) * step) / (to - from || 1),
      ),
    })),
  ),
);

/**
 * @param {number} color As 0xRRGGBBAA.
 * @returns {number | undefined} Nothing for a colour that is not in the scheme.
 */
export function levelOfRainViewer(color) {
  const channels = channelsOf(color);
  let [best, least] = [/** @type {number | undefined} */ (undefined), TOLERANCE];
  for (const each of RAINVIEWER_COLORS) {
    const distance = Math.max(...channels.map((value, index) => Math.abs(value - each.channels[index])));
    if (distance < least) [best, least] = [each.level, distance];
  }
  return best;
}
