/** @import { Api, Context } from '../context.js' */
/** @import { Places } from '../places/places.js' */
/** @import { Radar } from './radar.js' */
import { revisionQuery } from '../../src/services/contract/forecast.js';
import { placeParams } from '../../src/services/contract/places.js';
import { placeRadarSchema, radarMapSchema, tileParams } from '../../src/services/contract/radar.js';
import { ApiError } from '../errors.js';
import { createLimiter } from '../rateLimits.js';

/**
 * @param {Api} api
 * @param {{ context: Context, places: Places, radar: Radar | null }} services
 */
export function addRadarRoutes(api, { context: { rateLimits }, places, radar }) {
  if (!radar) return;
  const limitTiles = createLimiter(rateLimits.tiles);
  const limitAddress = createLimiter(rateLimits.anonymous);

  api.get('/radar', { schema: { response: { 200: radarMapSchema } } }, ({ payer }) => radar.map(payer));

  api.get(
    '/places/:id/radar',
    { schema: { params: placeParams, querystring: revisionQuery, response: { 200: placeRadarSchema } } },
    async (request) =>
      radar.at(await places.find(request, request.params.id, request.query.revision), request.payer),
  );

  api.get(
    '/tiles/:pass/:id/:z/:x/:y',
    { config: { access: 'pass' }, schema: { params: tileParams } },
    async (request, reply) => {
      const { pass, id, ...address } = request.params;
      const payer = radar.payerOfPass(pass);
      await (payer ? limitTiles(payer) : limitAddress(request.ip));
      if (!payer)
        throw new ApiError(403, 'invalid_pass', 'This address has expired. Ask for the radar again.');
      const { bytes, type } = await radar.tile(id, address, payer);
      return reply.type(type).header('cache-control', 'private, max-age=900').send(bytes);
    },
  );
}
