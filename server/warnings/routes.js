/** @import { Api } from '../context.js' */
/** @import { Places } from '../places/places.js' */
/** @import { Warnings } from './warnings.js' */
import { revisionQuery } from '../../src/services/contract/forecast.js';
import { placeParams } from '../../src/services/contract/places.js';
import { warningsSchema } from '../../src/services/contract/warnings.js';
import { languageOfCaller } from '../languages.js';

/**
 * @param {Api} api
 * @param {{ places: Places, warnings: Warnings }} services
 */
export function addWarningRoutes(api, { places, warnings }) {
  api.get('/warnings', { schema: { response: { 200: warningsSchema } } }, (request) =>
    warnings.ofUser(request.userId, languageOfCaller(request)),
  );

  // An outline can have thousands of points, so it is sent only to the map.
  api.get(
    '/places/:id/outlines',
    { schema: { params: placeParams, querystring: revisionQuery } },
    async (request) =>
      warnings.outlinesAt((await places.find(request, request.params.id, request.query.revision)).id),
  );
}
