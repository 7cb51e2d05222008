import { PNG } from 'pngjs';
import { COLOR_OF_LEVEL } from '../../sandbox/radar/event.js';
import { radarReply } from '../../sandbox/radar/provider.js';
import { pixelOf, TILE } from '../../server/radar/geometry.js';
import { MINUTE } from '../../src/services/weather/time.js';

export const FRAME = Date.parse('2027-01-05T14:00Z');

/** The times of frames so many minutes before the newest. */
export const framesAt = (...ages) => ages.map((age) => FRAME - age * MINUTE);
const TWO_HOURS = framesAt(120, 110, 100, 90, 80, 70, 60, 50, 40, 30, 20, 10, 0);

/**
 * A round shower, 20 km across the middle, that moves east at 60 km/h. Its edge reaches the place so many minutes after
 * the newest frame. Gives the dBZ at a point and time.
 */
export const showerOver =
  (place, minutes, { radius = 10, core = 42 } = {}) =>
  ({ lat, lon }, time) => {
    const east = (((lon - place.lon + 540) % 360) - 180) * 111.2 * Math.cos((place.lat * Math.PI) / 180);
    const km = Math.hypot(east + radius + minutes - (time - FRAME) / MINUTE, (lat - place.lat) * 111.2);
    return km > radius * 1.3 ? 0 : 16.5 + (core - 16.5) * (1 - (km / radius) ** 2);
  };

/** A constructed provider. `dbzAt(point, time)` gives its echoes; the rest is optional. */
export function radarShowing(dbzAt, options = {}) {
  const { frames = TWO_HOURS, clouds = [], provider = 'librewxr', isSnow, isCovered = () => true } = options;
  return (call) =>
    radarReply(call, {
      frames: typeof frames === 'function' ? frames() : frames,
      clouds,
      painter: (layer, time, pointAt) => {
        const lats = Array.from({ length: 512 }, (_, y) => pointAt(0, y).lat);
        const lons = Array.from({ length: 512 }, (_, x) => pointAt(x, 0).lon);
        return (x, y) => {
          const point = { lat: lats[y], lon: lons[x] };
          if (layer === 'coverage') return isCovered(point) ? 0 : 0xff;
          if (layer === 'satellite') return 0xffffffe0;
          const dbz = Math.round(dbzAt(point, time));
          const level = dbz + 32 + (isSnow ? 128 : 0);
          if (dbz < 7) return 0;
          return provider === 'rainviewer' ? COLOR_OF_LEVEL[level] : level * 0x01010100 + 0xff;
        };
      },
    });
}

/** The colour of our map at a point, as "#RRGGBB"; null where it is blank. */
export async function colorOnMap(app, { tiles }, id, point) {
  const { x, y } = pixelOf(point, 7);
  const response = await app.inject(`${tiles}/${id}/7/${Math.floor(x / TILE)}/${Math.floor(y / TILE)}`);
  if (response.statusCode !== 200) return response.statusCode;
  const at = 4 * ((Math.floor(y) % TILE) * TILE + (Math.floor(x) % TILE));
  const { data } = PNG.sync.read(response.rawPayload);
  return data[at + 3] ? `#${data.toString('hex', at, at + 3).toUpperCase()}` : null;
}

/** A series that is wet, at that dBZ, from one minute after its frame up to another. */
export const seriesOf = (from, to, { dbz = 25, ...rest } = {}) => ({
  source: 'sample',
  time: FRAME,
  isSnow: false,
  dbz: Array.from({ length: 61 }, (_, minute) => (minute >= from && minute < to ? dbz : 0)),
  ...rest,
});
