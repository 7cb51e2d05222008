/** @import { Api } from '../context.js' */
/** @import { Places } from './places.js' */
/** @import { Search } from './search.js' */
import {
  foundSchema,
  newPlaceSchema,
  orderSchema,
  placeChangesSchema,
  placeParams,
  placesSchema,
  positionSchema,
  savedSchema,
  searchSchema,
} from '../../src/services/contract/places.js';

const list = { 200: placesSchema };
const saved = { 200: savedSchema };

/**
 * Names and coordinates travel in bodies, never in URLs, which proxies log.
 * @param {Api} api
 * @param {{ places: Places, search: Search }} services
 */
export function addPlaceRoutes(api, { places, search }) {
  api.get('/places', { schema: { response: list } }, ({ userId }) => places.list(userId));

  api.post('/places', { schema: { body: newPlaceSchema, response: saved } }, ({ userId, body }) =>
    places.add(userId, body),
  );

  api.put('/places/device', { schema: { body: positionSchema, response: saved } }, ({ userId, body }) =>
    places.move(userId, body),
  );

  api.put('/places/order', { schema: { body: orderSchema, response: list } }, ({ userId, body }) =>
    places.reorder(userId, body.ids),
  );

  api.patch(
    '/places/:id',
    { schema: { params: placeParams, body: placeChangesSchema, response: list } },
    ({ userId, params, body }) => places.update(userId, params.id, body),
  );

  api.delete('/places/:id', { schema: { params: placeParams, response: list } }, ({ userId, params }) =>
    places.remove(userId, params.id),
  );

  api.post('/search', { schema: { body: searchSchema, response: { 200: foundSchema } } }, ({ payer, body }) =>
    search(body.query, payer),
  );
}
