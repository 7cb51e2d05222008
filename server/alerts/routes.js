/** @import { Api, Context } from '../context.js' */
import { inboxQuery, inboxSchema } from '../../src/services/contract/alerts.js';
import { languageOfCaller } from '../languages.js';
import { readInbox } from '../notices/inbox.js';
import { isFailing } from '../notices/phones.js';
import { checksOf } from './checkedCells.js';

/**
 * @param {Api} api
 * @param {{ context: Context }} services
 */
export function addAlertRoutes(api, { context }) {
  api.get(
    '/alerts',
    { schema: { querystring: inboxQuery, response: { 200: inboxSchema } } },
    async ({ userId, sessionId, query, headers }) => ({
      ...(await readInbox(context, { userId, language: languageOfCaller({ headers }) }, query.before)),
      checks: await checksOf(context.db, userId, context.clock()),
      arePushesLate: await isFailing(context.db, sessionId, context.clock()),
    }),
  );
}
