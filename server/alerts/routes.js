/** @import { Api, Context } from '../context.js' */
import { inboxQuery, inboxSchema } from '../../src/services/contract/alerts.js';
import { readInbox } from './inbox.js';

/**
 * @param {Api} api
 * @param {{ context: Context }} services
 */
export function addAlertRoutes(api, { context }) {
  api.get(
    '/alerts',
    { schema: { querystring: inboxQuery, response: { 200: inboxSchema } } },
    ({ userId, query }) => readInbox(context, userId, query.before),
  );
}
