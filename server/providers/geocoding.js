/** @import { FoundPlace } from '../../src/services/contract/places.js' */
/** @import { OpenMeteo } from './openMeteo.js' */
/** @import { WeatherSettings } from './settings.js' */
import { z } from 'zod';
import { isZoneName } from '../../src/services/contract/fields.js';
import { positionSchema } from '../../src/services/contract/places.js';
import { MAX_TEXT_LENGTH } from '../../src/services/contract/limits.js';
import { zoneNameAt } from '../zones.js';

/**
 * Its districts run from the county to the smallest.
 * @typedef {Omit<FoundPlace, 'county'> & { countryCode: string, districts: string[] }} Candidate
 */

/** GeoNames' codes for a mountain, range, peak, volcano, hill and pass. */
const MOUNTAIN_CODES = ['MT', 'MTS', 'PK', 'PKS', 'VLC', 'HLL', 'PASS'];

const text = z
  .string()
  .nullish()
  .transform((value) =>
    (value ?? '')
      .replace(/\p{Cc}/gu, ' ')
      .trim()
      .slice(0, MAX_TEXT_LENGTH),
  );

const resultSchema = z.object({
  name: text.pipe(z.string().min(1)),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  timezone: text,
  admin1: text,
  admin2: text,
  admin3: text,
  admin4: text,
  feature_code: text,
  // An unknown height is sent as 9999.
  elevation: positionSchema.shape.elevation.catch(null),
  country: text,
  country_code: text,
});

// One unusable result does not cost the others.
const replySchema = z.object({
  results: z.array(resultSchema.nullable().catch(null)).nullish(),
  error: z.never().optional(),
});

/**
 * Open-Meteo's place search.
 * @param {WeatherSettings} settings
 * @param {OpenMeteo} connect
 * @returns {(name: string, count: number) => Promise<Candidate[]>}
 */
export function createGeocoder(settings, connect) {
  const endpoint = connect({ provider: 'geocoding', url: settings.geocodingUrl, timeout: 4000 });
  return async (name, count) => {
    const { results } = await endpoint.ask(replySchema, { name, count });
    return (results ?? [])
      .filter((result) => result !== null)
      .map(({ latitude: lat, longitude: lon, ...result }) => ({
        name: result.name,
        districts: [result.admin2, result.admin3, result.admin4],
        region: result.admin1,
        country: result.country,
        countryCode: result.country_code,
        lat,
        lon,
        elevation: MOUNTAIN_CODES.includes(result.feature_code) ? result.elevation : null,
        timezone: isZoneName(result.timezone) ? result.timezone : zoneNameAt({ lat, lon }),
      }));
  };
}
