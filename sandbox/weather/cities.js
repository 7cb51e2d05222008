/** @typedef {'sunny' | 'fair' | 'grey' | 'showery' | 'stormy' | 'misty' | 'windy'} Climate */
/** @typedef {'thunder' | 'hail' | 'ice' | 'gale'} SampleHazard It comes every few hours, so that its alert can always be tried. */

/** @type {Record<Climate, { cloud: number, wind: number, heat: number }>} */
export const CLIMATES = {
  sunny: { cloud: -0.38, wind: 8, heat: 0 },
  fair: { cloud: -0.1, wind: 11, heat: 0.2 },
  grey: { cloud: 0.14, wind: 13, heat: 0 },
  showery: { cloud: 0.22, wind: 16, heat: 0.35 },
  stormy: { cloud: 0.16, wind: 17, heat: 1 },
  misty: { cloud: -0.02, wind: 5, heat: 0 },
  windy: { cloud: 0, wind: 36, heat: 0.1 },
};

/**
 * The places that sample search knows. Each has a made-up climate, so that there is always some of everything.
 * @type {[name: string, region: string, countryCode: string, lat: number, lon: number, climate: Climate, hazard?: SampleHazard][]}
 */
const ROWS = [
  ['Tokyo', 'Tokyo', 'JP', 35.69, 139.69, 'sunny'],
  ['New Delhi', 'Delhi', 'IN', 28.61, 77.21, 'misty'],
  ['Mumbai', 'Maharashtra', 'IN', 19.07, 72.88, 'showery'],
  ['São Paulo', 'São Paulo', 'BR', -23.55, -46.64, 'stormy'],
  ['Mexico City', 'Mexico City', 'MX', 19.43, -99.13, 'fair'],
  ['Cairo', 'Cairo', 'EG', 30.06, 31.25, 'sunny'],
  ['New York', 'New York', 'US', 40.71, -74.01, 'fair'],
  ['London', 'England', 'GB', 51.51, -0.13, 'showery'],
  ['Singapore', '', 'SG', 1.29, 103.85, 'stormy'],
  ['Sydney', 'New South Wales', 'AU', -33.87, 151.21, 'fair'],
  ['Nairobi', 'Nairobi County', 'KE', -1.28, 36.82, 'fair'],
  ['Cape Town', 'Western Cape', 'ZA', -33.93, 18.42, 'windy'],
  ['Los Angeles', 'California', 'US', 34.05, -118.24, 'sunny'],
  ['Berlin', 'Berlin', 'DE', 52.52, 13.41, 'grey'],
  ['Dubai', 'Dubai', 'AE', 25.2, 55.27, 'sunny'],
  ['Madrid', 'Madrid', 'ES', 40.42, -3.7, 'sunny'],
  ['Buenos Aires', 'Buenos Aires', 'AR', -34.61, -58.38, 'stormy'],
  ['Toronto', 'Ontario', 'CA', 43.7, -79.42, 'grey'],
  ['Chicago', 'Illinois', 'US', 41.85, -87.65, 'windy'],
  ['Rome', 'Lazio', 'IT', 41.89, 12.51, 'fair'],
  ['Paris', 'Île-de-France', 'FR', 48.85, 2.35, 'grey'],
  ['Montréal', 'Quebec', 'CA', 45.51, -73.59, 'showery'],
  ['Kathmandu', 'Bagmati', 'NP', 27.7, 85.32, 'fair'],
  ['San Francisco', 'California', 'US', 37.77, -122.42, 'misty'],
  ['Seattle', 'Washington', 'US', 47.61, -122.33, 'showery'],
  ['Amsterdam', 'North Holland', 'NL', 52.37, 4.89, 'showery'],
  ['Denver', 'Colorado', 'US', 39.74, -104.98, 'showery'],
  ['Portland', 'Oregon', 'US', 45.52, -122.68, 'grey'],
  ['Oslo', 'Oslo', 'NO', 59.91, 10.75, 'showery'],
  ['Lisbon', 'Lisbon', 'PT', 38.72, -9.13, 'sunny'],
  ['Miami', 'Florida', 'US', 25.77, -80.19, 'stormy'],
  ['London', 'Ontario', 'CA', 42.98, -81.23, 'fair'],
  ['Manchester', 'England', 'GB', 53.48, -2.24, 'showery'],
  ['Wellington', 'Wellington', 'NZ', -41.29, 174.78, 'windy'],
  ['Honolulu', 'Hawaii', 'US', 21.31, -157.86, 'fair'],
  ['Zürich', 'Zurich', 'CH', 47.37, 8.55, 'misty'],
  ['Anchorage', 'Alaska', 'US', 61.22, -149.9, 'grey'],
  ['Reykjavík', 'Capital Region', 'IS', 64.14, -21.9, 'windy'],
  ['Boulder', 'Colorado', 'US', 40.01, -105.27, 'fair'],
  ['Napa', 'California', 'US', 38.3, -122.29, 'sunny'],
  ['Portland', 'Maine', 'US', 43.66, -70.26, 'misty'],
  ['Tromsø', 'Troms', 'NO', 69.65, 18.96, 'showery'],
  ['Kampala', 'Central Region', 'UG', 0.32, 32.58, 'stormy', 'thunder'],
  ['Oklahoma City', 'Oklahoma', 'US', 35.47, -97.52, 'fair', 'hail'],
  ['Iqaluit', 'Nunavut', 'CA', 63.75, -68.52, 'grey', 'ice'],
  ['Punta Arenas', 'Magallanes', 'CL', -53.16, -70.91, 'windy', 'gale'],
];

export const CITIES = ROWS.map(([name, region, countryCode, lat, lon, climate, hazard]) => ({
  name,
  region,
  countryCode,
  lat,
  lon,
  climate,
  hazard,
}));
