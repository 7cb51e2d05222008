// A folder of grey frames with an event.json, served in RainViewer's colours and with its cover tiles.
/** @import { RadarSource } from './provider.js' */
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { PNG } from 'pngjs';
import { z } from 'zod';
import { NO_COVER, SNOW } from '../../server/radar/levels.js';
import { RAINVIEWER_COLORS } from '../../server/radar/work/rainViewerColors.js';

const eventSchema = z.object({
  width: z.int().min(1),
  height: z.int().min(1),
  bounds: z
    .object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
    .refine(({ south, north, west, east }) => south < north && west !== east, 'hold no area'),
  frames: z
    .array(z.object({ time: z.iso.datetime({ offset: true }).transform(Date.parse), file: z.string() }))
    .min(1),
});

const OPAQUE_BLACK = 0xff;

/** The colour of each level. Where RainViewer has one colour for several, it is that of the lowest. */
export const COLOR_OF_LEVEL = Uint32Array.from({ length: 256 }, (_, level) => {
  const known = RAINVIEWER_COLORS.findLast(
    (each) => each.level <= level && each.level > SNOW === level > SNOW,
  );
  return known && level !== NO_COVER
    ? known.channels.reduce((color, value) => color * 256 + Math.round(value), 0)
    : 0;
});

/** @param {string} folder */
function readEvent(folder) {
  try {
    const event = eventSchema.parse(JSON.parse(readFileSync(join(folder, 'event.json'), 'utf8')));
    return { ...event, frames: event.frames.toSorted((a, b) => a.time - b.time) };
  } catch (error) {
    const [issue] = error instanceof z.ZodError ? error.issues : [];
    const cause = issue ? `${issue.path.join('.')}: ${issue.message}` : 'it is missing or not JSON';
    throw new Error(`--replay: cannot use the event.json of ${folder}: ${cause}`);
  }
}

/** @param {string} folder */
export function loadRadarEvent(folder) {
  const { width, height, bounds, frames } = readEvent(folder);
  const { south, north, west } = bounds;
  // The bounds may cross longitude 180.
  const degreesEast = (/** @type {number} */ lon) => (lon - west + 720) % 360;
  const span = degreesEast(bounds.east);

  /** @param {number} time */
  function levelsAt(time) {
    const { file } = frames.findLast((frame) => frame.time <= time) ?? frames[0];
    const picture = PNG.sync.read(readFileSync(join(folder, basename(file))));
    if (picture.width !== width || picture.height !== height) throw new Error(`${file} has the wrong size`);
    return picture.data;
  }

  return {
    middle: { lat: (south + north) / 2, lon: ((west + span / 2 + 540) % 360) - 180 },
    /** With two hours behind it, if the event is long enough to leave some ahead. */
    start: frames[Math.min(frames.length - 1, Math.max(2, Math.min(12, frames.length - 7)))].time,

    /**
     * @param {number} now
     * @returns {RadarSource}
     */
    at: (now) => ({
      frames: frames.flatMap(({ time }) => (time <= now ? time : [])).slice(-13),
      clouds: [],
      painter(layer, time, pointAt) {
        const pixels = levelsAt(layer === 'coverage' ? now : time);
        const columns = Array.from({ length: 512 }, (_, x) =>
          Math.floor((degreesEast(pointAt(x, 0).lon) / span) * width),
        );
        const rows = Array.from({ length: 512 }, (_, y) =>
          Math.floor(((north - pointAt(0, y).lat) / (north - south)) * height),
        );
        return (x, y) => {
          const isInside = columns[x] < width && rows[y] >= 0 && rows[y] < height;
          const level = isInside ? pixels[4 * (rows[y] * width + columns[x])] : NO_COVER;
          if (layer === 'coverage') return level === NO_COVER ? OPAQUE_BLACK : 0;
          return COLOR_OF_LEVEL[level];
        };
      },
    }),
  };
}
