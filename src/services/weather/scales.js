/** @import { AirScale } from '../contract/forecast.js' */

/**
 * A range cut into bands: the highest value of each, its word, and what it means for someone outside.
 * @typedef {{ min: number, bands: [upTo: number, word: string, meaning: string][] }} Scale
 */

/** @satisfies {Record<string, Scale>} */
export const SCALES = {
  us: {
    min: 0,
    bands: [
      [50, 'Good', 'Little or no risk to health'],
      [100, 'Moderate', 'Bothers only the most sensitive'],
      [150, 'Unhealthy for sensitive groups', 'A risk with heart or lung trouble'],
      [200, 'Unhealthy', 'Anyone may feel the effects'],
      [300, 'Very unhealthy', 'A health risk for everyone'],
      [500, 'Hazardous', 'A health emergency for everyone'],
    ],
  },
  european: {
    min: 0,
    bands: [
      [20, 'Good', 'Little or no risk to health'],
      [40, 'Fair', 'Fine for being outside'],
      [60, 'Moderate', 'Bothers only the most sensitive'],
      [80, 'Poor', 'A risk with heart or lung trouble'],
      [100, 'Very poor', 'Anyone may feel the effects'],
      [150, 'Extremely poor', 'A health risk for everyone'],
    ],
  },
  visibility: {
    min: 0,
    bands: [
      [1000, 'Very poor', 'Hard to drive in'],
      [4000, 'Poor', 'Misty or hazy'],
      [10_000, 'Moderate', 'The distance is blurred'],
      [30_000, 'Good', 'A clear view'],
    ],
  },
  uv: {
    min: 0,
    bands: [
      [2, 'Low', 'Skin is unlikely to burn now'],
      [5, 'Moderate', 'Fair skin can burn within an hour'],
      [7, 'High', 'Fair skin can burn in half an hour'],
      [10, 'Very high', 'Fair skin can burn in 15 minutes'],
      [13, 'Extreme', 'Skin can burn within minutes'],
    ],
  },
  gust: {
    min: 0,
    bands: [
      [19, 'Light', 'Leaves barely stir'],
      [39, 'Breezy', 'Small branches move'],
      [59, 'Blustery', 'Umbrellas are hard to hold'],
      [89, 'Strong', 'Hard to walk against'],
      [130, 'Damaging', 'Branches can break'],
    ],
  },
  humidity: {
    min: 0,
    bands: [
      [29, 'Low', 'Wet things dry fast'],
      [59, 'Moderate', 'Wet things dry readily'],
      [84, 'High', 'Wet things dry slowly'],
      [100, 'Very high', 'Wet things hardly dry'],
    ],
  },
  cloud: {
    min: 0,
    bands: [
      [19, 'Mostly clear', 'Most of the sky is open'],
      [49, 'Partly cloudy', 'More open sky than cloud'],
      [79, 'Mostly cloudy', 'At least half the sky is covered'],
      [100, 'Overcast', 'Few gaps, if any'],
    ],
  },
  dewPoint: {
    min: -10,
    bands: [
      [4, 'Crisp', 'Far from sticky'],
      [15, 'Comfortable', 'The air does not feel sticky'],
      [20, 'Muggy', 'Sweat dries slowly'],
      [27, 'Oppressive', 'Sweat hardly cools you'],
    ],
  },
};

/**
 * Bands are defined on whole numbers, which is how values are shown. The last has no upper end.
 * @param {Scale} scale
 * @param {number} value
 */
export function bandOf({ bands }, value) {
  const found = bands.findIndex(([upTo]) => Math.round(value) <= upTo);
  const index = found < 0 ? bands.length - 1 : found;
  const [, word, meaning] = bands[index];
  return { index, word, meaning };
}

/**
 * From 0 to 1, with an equal share for each band.
 * @param {Scale} scale
 * @param {number} value
 */
export function positionOn(scale, value) {
  const { index } = bandOf(scale, value);
  const [from, to] = [scale.bands[index - 1]?.[0] ?? scale.min, scale.bands[index][0]];
  return Math.min(1, Math.max(0, (index + (value - from) / (to - from)) / scale.bands.length));
}

export const AIR_INDEXES = { us: 'US AQI', european: 'European AQI' };

/**
 * @param {number} aqi
 * @param {AirScale} [scale]
 */
export const aqiCategory = (aqi, scale = 'us') => bandOf(SCALES[scale], aqi).word;

/**
 * "US AQI 160".
 * @param {number} aqi
 * @param {AirScale} [scale]
 */
export const formatAqi = (aqi, scale = 'us') => `${AIR_INDEXES[scale]} ${aqi}`;

/**
 * The span that all day bars share; null when no temperature is known.
 * @param {{ low: number | null, high: number | null }[]} days
 */
export function temperatureSpan(days) {
  const known = days.flatMap((day) => [day.low, day.high]).filter((value) => value !== null);
  return known.length ? { low: Math.min(...known), high: Math.max(...known) } : null;
}
