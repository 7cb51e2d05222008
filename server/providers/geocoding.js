/** @import { FoundPlace } from '../../src/services/weather/types.js' */
/** @import { WeatherSettings } from './settings.js' */
import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../../src/services/weather/limits.js';
import { isZoneName, zoneNameAt } from '../zones.js';
import { createClient, withQuery } from './http.js';

/** @typedef {FoundPlace & { countryCode: string, county: string }} Candidate */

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
  country: text,
  country_code: text,
});

// One unusable result does not cost the others.
const replySchema = z.object({
  results: z.array(resultSchema.nullable().catch(null)).nullish(),
  error: z.never().optional(),
});

/** Open-Meteo's place search. @param {WeatherSettings} settings @param {() => number} clock */
export function createGeocoder(settings, clock) {
  const client = createClient({ provider: 'geocoding', timeout: settings.timeout ?? 4000, clock });

  /** @param {string} name @param {number} count @returns {Promise<Candidate[]>} */
  return async (name, count) => {
    const url = withQuery(settings.geocodingUrl, { name, count, apikey: settings.apiKey });
    const { results } = await client.json(replySchema, url);
    return (results ?? [])
      .filter((result) => result !== null)
      .map(({ latitude: lat, longitude: lon, ...result }) => ({
        name: result.name,
        region: result.admin1,
        country: result.country,
        countryCode: result.country_code,
        county: result.admin2,
        lat,
        lon,
        timezone: isZoneName(result.timezone) ? result.timezone : zoneNameAt({ lat, lon }),
      }));
  };
}
