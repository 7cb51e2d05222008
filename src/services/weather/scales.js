/** @typedef {[upTo: number, label: string][]} Scale */

/** @type {Scale} */
const AQI = [
  [50, 'Good'],
  [100, 'Moderate'],
  [150, 'Unhealthy for sensitive groups'],
  [200, 'Unhealthy'],
  [300, 'Very unhealthy'],
];

/** @type {Scale} */
const UV = [
  [2, 'Low'],
  [5, 'Moderate'],
  [7, 'High'],
  [10, 'Very high'],
];

/** Both indexes are defined on whole numbers. @param {Scale} scale @param {number} value */
const labelOn = (scale, value) => scale.find(([upTo]) => Math.round(value) <= upTo)?.[1];

/** @param {number} aqi */
export const aqiCategory = (aqi) => labelOn(AQI, aqi) ?? 'Hazardous';

/** @param {number} uv */
export const uvCategory = (uv) => labelOn(UV, uv) ?? 'Extreme';

/** How the air feels. @param {number} dewPoint */
export function dewPointComfort(dewPoint) {
  if (dewPoint >= 21) return 'Oppressive';
  if (dewPoint >= 16) return 'Muggy';
  return null;
}

/**
 * The span that all day bars share; null when no temperature is known.
 * @param {{ min: number | null, max: number | null }[]} days
 */
export function temperatureSpan(days) {
  const known = days.flatMap((day) => [day.min, day.max]).filter((value) => value !== null);
  return known.length ? { low: Math.min(...known), high: Math.max(...known) } : null;
}
