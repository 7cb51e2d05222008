/** @import { Api } from '../context.js' */
/** @import { Places } from '../places/places.js' */
/** @import { Forecasts } from './forecasts.js' */
import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import { forecastQuery } from '../../src/services/contract/forecast.js';
import { WIDGET_AGE } from '../../src/services/contract/limits.js';
import { placeParams, pointSchema } from '../../src/services/contract/places.js';
import { forScreen } from './forecasts.js';

const PLAIN = { 'content-type': 'application/json; charset=utf-8', vary: 'accept-encoding' };
const GZIPPED = { ...PLAIN, 'content-encoding': 'gzip' };

/**
 * Sets the reply's headers by what the caller accepts.
 * @param {import('fastify').FastifyRequest} request
 * @param {import('fastify').FastifyReply} reply
 */
function choosesGzip({ headers }, reply) {
  const isAccepted = headers['accept-encoding']?.includes('gzip');
  reply.headers(isAccepted ? GZIPPED : PLAIN);
  return isAccepted;
}

/**
 * @param {Api} api
 * @param {{ places: Places, forecasts: Forecasts }} services
 */
export function addForecastRoutes(api, { places, forecasts }) {
  // The reply was validated and compressed when it was fetched; here it is only copied out.
  api.get(
    '/places/:id/forecast',
    { schema: { params: placeParams, querystring: forecastQuery } },
    async (request, reply) => {
      const place = await places.find(request, request.params.id, request.query.revision);
      const { payer, query } = request;
      const packed = await forecasts.packed(
        place,
        query.forWidget ? { maxAge: WIDGET_AGE, payer } : forScreen(payer),
      );
      return choosesGzip(request, reply) ? packed.gzip : gunzipSync(packed.gzip);
    },
  );

  // The position is in the body, since an address can end up in a proxy's log.
  api.post('/forecast', { schema: { body: pointSchema } }, async (request, reply) => {
    const packed = await forecasts.packed(request.body, forScreen(request.payer));
    return choosesGzip(request, reply) ? packed.gzip : gunzipSync(packed.gzip);
  });

  api.get('/overviews', { schema: {} }, async (request, reply) => {
    const json = JSON.stringify(await forecasts.overviews(await places.list(request.userId), request.payer));
    return choosesGzip(request, reply) ? promisify(gzip)(json) : json;
  });
}
