// Made-up radar and clouds, in LibreWXR's colours.
/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { RadarSource } from './provider.js' */
import { SCAN } from '../../server/radar/geometry.js';
import { SNOW, WET, ZERO_DBZ } from '../../server/radar/levels.js';
import { sample } from '../../server/radar/nowcast/grid.js';
import { floorTo, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { CLIMATES } from '../weather/cities.js';
import { cloudOf, HAZARD, hazardOf, rainOf, weatherModel } from '../weather/model.js';
import { citiesAround, moistureAt, SATURATED } from '../weather/moisture.js';

/** The weather is worked out for every few pixels, and filled in between. */
const SPACING = 8;
const KNOTS = SCAN / SPACING + 1;

/**
 * @param {(x: number, y: number) => Point} pointAt
 * @param {(point: Point) => number} valueOf
 */
function fieldOf(pointAt, valueOf) {
  const values = Float32Array.from({ length: KNOTS * KNOTS }, (_, at) =>
    valueOf(pointAt((at % KNOTS) * SPACING, Math.floor(at / KNOTS) * SPACING)),
  );
  return (/** @type {number} */ x, /** @type {number} */ y) =>
    sample(values, KNOTS, KNOTS, x / SPACING, y / SPACING);
}

/**
 * Millimetres in a quarter of an hour. It goes on falling below 0, so that the rain's edge is filled in smoothly.
 * @param {Point} point
 * @param {number} time
 */
function amountAt(point, time) {
  const [near] = citiesAround(point);
  const moisture = moistureAt(point)(time);
  const usual =
    moisture < SATURATED ? 4 * (moisture - SATURATED) : rainOf(moisture, near && CLIMATES[near.city.climate]);
  const storm = near && hazardOf(near.city, time - near.lag)?.slot;
  if (!storm) return usual;
  // An oval that passes over the city, and fades far from it.
  const along = (2 * ((time - near.lag) % HAZARD.lasts)) / HAZARD.lasts - 1;
  const inside = 1 - along ** 2 - (near.north / 80) ** 2 - (near.km / 330) ** 4;
  return Math.max(usual, 1.5 * storm * inside);
}

/**
 * @param {number} now
 * @returns {RadarSource}
 */
export const sampleRadar = (now) => ({
  frames: Array.from({ length: 13 }, (_, index) => floorTo(now, 10 * MINUTE) - (12 - index) * 10 * MINUTE),
  clouds: [3, 2, 1, 0].map((hours) => floorTo(now, HOUR) - hours * HOUR),

  painter(layer, time, pointAt) {
    if (layer === 'satellite') {
      const cloudAt = fieldOf(pointAt, (point) => cloudOf(moistureAt(point)(time)));
      return (x, y) => 0xffffff00 + Math.round(2.3 * cloudAt(x, y));
    }
    const amount = fieldOf(pointAt, (point) => amountAt(point, time));
    /** @type {Map<unknown, boolean>} */
    const isColdAt = new Map();
    const cold = fieldOf(pointAt, (point) => {
      const city = citiesAround(point).at(0)?.city;
      if (!isColdAt.has(city))
        isColdAt.set(
          city,
          city?.hazard !== 'ice' && weatherModel(city ?? point).at(time).temperature_2m < 0.5,
        );
      return Number(isColdAt.get(city));
    });
    return (x, y) => {
      // The forecast rounds this much up to a wet slot.
      if (amount(x, y) < 0.05) return 0;
      const dbz = Math.round(10 * Math.log10(200 * (4 * amount(x, y)) ** 1.6));
      return (Math.max(WET, ZERO_DBZ + dbz) + (cold(x, y) > 0.5 ? SNOW : 0)) * 0x01010100 + 0xff;
    };
  },
});
