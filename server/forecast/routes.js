/** @import { Api, Context } from '../context.js' */
/** @import { Places } from '../places/places.js' */
/** @import { Forecasts } from './forecasts.js' */
import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import { COMPACT } from '../../src/services/contract/compact.js';
import { glancesSchema, revisionQuery } from '../../src/services/contract/forecast.js';
import { placeParams } from '../../src/services/contract/places.js';
import { glanceAt } from '../../src/services/weather/outlook/outlook.js';
import { forScreen } from './forecasts.js';
import { plainGzip } from './packing.js';

const PLAIN = { 'content-type': 'application/json; charset=utf-8', vary: 'accept, accept-encoding' };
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
 * @param {{ context: Context, places: Places, forecasts: Forecasts }} services
 */
export function addForecastRoutes(api, { context, places, forecasts }) {
  // The reply was validated and compressed when it was fetched; here it is only copied out.
  api.get(
    '/places/:id/forecast',
    { schema: { params: placeParams, querystring: revisionQuery } },
    async (request, reply) => {
      const place = await places.find(request, request.params.id, request.query.revision);
      const packed = await forecasts.packed(place, forScreen(request.payer));
      const bytes = request.headers.accept?.includes(COMPACT) ? packed.gzip : plainGzip(packed);
      return choosesGzip(request, reply) ? bytes : gunzipSync(bytes);
    },
  );

  /** @param {{ userId: string, payer: string }} caller */
  const overviewsOf = async ({ userId, payer }) => forecasts.overviews(await places.list(userId), payer);

  api.get('/overviews', { schema: {} }, async (request, reply) => {
    const json = JSON.stringify(await overviewsOf(request));
    return choosesGzip(request, reply) ? promisify(gzip)(json) : json;
  });

  // Version 0.1 of the app draws Places from this.
  api.get('/glances', { schema: { response: { 200: glancesSchema } } }, async (request) =>
    (await overviewsOf(request)).map(({ snapshot, ...place }) => ({
      ...place,
      glance: snapshot && glanceAt(snapshot, context.clock()),
    })),
  );
}
