/** @import { Api } from '../context.js' */
/** @import { Places } from '../places/places.js' */
/** @import { Forecasts } from './forecasts.js' */
import { glancesSchema, revisionQuery } from '../../src/services/contract/forecast.js';
import { placeParams } from '../../src/services/contract/places.js';
import { forScreen } from './forecasts.js';
import { toJson } from './packing.js';

const PLAIN = { 'content-type': 'application/json; charset=utf-8', vary: 'accept-encoding' };
const GZIPPED = { ...PLAIN, 'content-encoding': 'gzip' };

/**
 * @param {Api} api
 * @param {{ places: Places, forecasts: Forecasts }} services
 */
export function addForecastRoutes(api, { places, forecasts }) {
  // The reply was validated and compressed when it was fetched; here it is only copied out.
  api.get(
    '/places/:id/forecast',
    { schema: { params: placeParams, querystring: revisionQuery } },
    async (request, reply) => {
      const place = await places.find(request, request.params.id, request.query.revision);
      const packed = await forecasts.packed(place, forScreen(request.payer));
      const gzip = request.headers['accept-encoding']?.includes('gzip');
      reply.headers(gzip ? GZIPPED : PLAIN);
      return gzip ? packed.gzip : toJson(packed);
    },
  );

  api.get('/glances', { schema: { response: { 200: glancesSchema } } }, async ({ userId, payer }) =>
    forecasts.glances(await places.list(userId), payer),
  );
}
