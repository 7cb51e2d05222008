/** @import { Api } from '../context.js' */
/** @import { Places } from '../places/places.js' */
/** @import { Forecasts } from './forecasts.js' */
import { z } from 'zod';
import { CONDITION_NAMES } from '../../src/services/weather/conditions.js';
import { placeParams, sourceSchema } from '../places/schemas.js';
import { unpack } from './forecasts.js';

const placeGlanceSchema = z.object({
  id: z.string(),
  zone: z.object({ name: z.string(), offsets: z.array(z.tuple([z.number(), z.number()])) }),
  glance: z
    .object({
      source: sourceSchema,
      fetchedAt: z.number(),
      temp: z.number().nullable(),
      condition: z.enum(CONDITION_NAMES).nullable(),
      isDay: z.boolean(),
      band: z.enum(['dawn', 'day', 'dusk', 'night']),
    })
    .nullable(),
});

const PLAIN = { 'content-type': 'application/json; charset=utf-8', vary: 'accept-encoding' };
const GZIPPED = { ...PLAIN, 'content-encoding': 'gzip' };

/** @param {Api} api @param {Places} places @param {Forecasts} forecasts */
export function addForecastRoutes(api, places, forecasts) {
  // The reply was validated and compressed when it was fetched; here it is only copied out.
  api.get('/places/:id/forecast', { schema: { params: placeParams } }, async (request, reply) => {
    const place = await places.find(request.userId, request.params.id);
    const packed = await forecasts.packed(request.userId, place);
    const gzip = request.headers['accept-encoding']?.includes('gzip');
    reply.headers(gzip ? GZIPPED : PLAIN);
    return gzip ? packed.gzip : unpack(packed);
  });

  api.get('/glances', { schema: { response: { 200: z.array(placeGlanceSchema) } } }, async ({ userId }) =>
    forecasts.glances(userId, await places.list(userId)),
  );
}
