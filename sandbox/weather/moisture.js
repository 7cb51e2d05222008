// The made-up weather drifts east as one field, so that the sample radar shows what the sample forecast says.
/** @import { Point } from '../../src/services/contract/fields.js' */
import { DAY, HOUR } from '../../src/services/weather/time.js';
import { CITIES, CLIMATES } from './cities.js';
import { patchesAt, seedOf, waveOf } from './noise.js';

const KM_PER_DEGREE = 111;
const KM_PER_HOUR = 40;

/** How far a city's own weather reaches, in km. */
const REACH = 450;

/** Above this, it rains. */
export const SATURATED = 0.84;

/**
 * The cities whose weather passes over a point, nearest first. `lag` is how much later it does.
 * @param {Point} point
 */
export function citiesAround({ lat, lon }) {
  const near = [];
  for (const city of CITIES) {
    const north = (lat - city.lat) * KM_PER_DEGREE;
    if (Math.abs(north) > REACH) continue;
    const east = (lon - city.lon) * KM_PER_DEGREE * Math.cos((city.lat * Math.PI) / 180);
    const km = Math.hypot(east, north);
    if (km < REACH) near.push({ city, km, north, lag: (east / KM_PER_HOUR) * HOUR });
  }
  return near.sort((a, b) => a.km - b.km);
}

/**
 * About 0 for a clear sky, and over 1 in a downpour.
 * @param {Point} point
 * @returns {(time: number) => number}
 */
export function moistureAt(point) {
  const near = citiesAround(point).map((each) => ({ ...each, pull: 1 / (each.km ** 4 + 1e-9) }));
  const pulls = near.reduce((sum, { pull }) => sum + pull, 0);
  const ownShare = Math.min(1, 2 - (2 * (near[0]?.km ?? REACH)) / REACH);
  // On a line through a city, the weather is that city's alone. To the sides it breaks up into patches.
  const offLine = near.reduce((least, { north }) => Math.min(least, Math.abs(north) / 30), 1);
  const [x, y] = [point.lon * KM_PER_DEGREE * 0.7, point.lat * KM_PER_DEGREE];

  return (time) => {
    const drifted = x - (time / HOUR) * KM_PER_HOUR;
    const patches = 0.7 * patchesAt(drifted / 55, y / 55) + 0.3 * patchesAt(drifted / 19, y / 19) - 0.5;
    let own = 0;
    for (const { city, lag, pull } of near) {
      const wave = (/** @type {number} */ channel, /** @type {number} */ period) =>
        waveOf(seedOf(city), channel, (time - lag) / period);
      own +=
        (pull / pulls) *
        (CLIMATES[city.climate].cloud + 0.55 * wave(1, 1.5 * DAY) + 0.45 * wave(2, 2 * HOUR));
    }
    const elsewhere = 0.15 + 0.75 * patchesAt(drifted / 600, y / 400);
    return ownShare * own + (1 - ownShare) * elsewhere + 0.6 * offLine * patches;
  };
}
