/** @import { Api } from '../context.js' */
/** @import { Places } from './places.js' */
/** @import { Search } from './search.js' */
import { z } from 'zod';
import { MAX_PLACES, MAX_TEXT_LENGTH, MIN_SEARCH_LENGTH } from '../../src/services/weather/limits.js';
import {
  foundPlaceSchema,
  newPlaceSchema,
  placeParams,
  placeSchema,
  positionSchema,
  sourceSchema,
} from './schemas.js';

const list = { 200: z.array(placeSchema) };
const saved = { 200: z.object({ place: placeSchema, places: z.array(placeSchema) }) };
const order = z.object({ ids: z.array(z.uuid().toLowerCase()).max(MAX_PLACES) });
const query = z.object({ query: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_TEXT_LENGTH) });
const found = { 200: z.object({ source: sourceSchema, results: z.array(foundPlaceSchema) }) };

/**
 * Names and coordinates travel in bodies, never in URLs, which proxies log.
 * @param {Api} api
 * @param {Places} places
 * @param {Search} search
 */
export function addPlaceRoutes(api, places, search) {
  api.get('/places', { schema: { response: list } }, ({ userId }) => places.list(userId));

  api.post('/places', { schema: { body: newPlaceSchema, response: saved } }, ({ userId, body }) =>
    places.add(userId, body),
  );

  api.put('/places/device', { schema: { body: positionSchema, response: saved } }, ({ userId, body }) =>
    places.move(userId, body),
  );

  api.put('/places/order', { schema: { body: order, response: list } }, ({ userId, body }) =>
    places.reorder(userId, body.ids),
  );

  api.delete('/places/:id', { schema: { params: placeParams, response: list } }, ({ userId, params }) =>
    places.remove(userId, params.id),
  );

  api.post('/search', { schema: { body: query, response: found } }, ({ userId, body }) =>
    search(userId, body.query),
  );
}
