/** @import { Api } from '../context.js' */
/** @import { Plans } from './plans.js' */
import {
  planChangesSchema,
  planParams,
  plansSchema,
  planToSaveSchema,
} from '../../src/services/contract/plans.js';

const response = { 200: plansSchema };

/**
 * @param {Api} api
 * @param {{ plans: Plans }} services
 */
export function addPlanRoutes(api, { plans }) {
  api.get('/plans', { schema: { response } }, ({ userId }) => plans.list(userId));

  api.put(
    '/plans/:id',
    { schema: { params: planParams, body: planToSaveSchema, response } },
    ({ userId, params, body }) => plans.save(userId, params.id, body),
  );

  api.patch(
    '/plans/:id',
    { schema: { params: planParams, body: planChangesSchema, response } },
    ({ userId, params, body }) => plans.change(userId, params.id, body),
  );

  api.delete('/plans/:id', { schema: { params: planParams, response } }, ({ userId, params }) =>
    plans.remove(userId, params.id),
  );
}
