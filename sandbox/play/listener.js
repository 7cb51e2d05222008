/** @import { Ledger, Purchase } from './ledger.js' */
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { PLAY_SCOPE } from '../../server/providers/play.js';
import { DAY } from '../../src/services/weather/time.js';
import { BUNDLE_ID } from '../apple/names.js';
import { createFaults } from '../faults.js';
import { createTokenService } from '../googleTokens.js';
import { isOver } from './ledger.js';

const FORGOTTEN_AFTER = 60 * DAY;
const PURCHASES = '/androidpublisher/v3/applications/:app/purchases';

/**
 * A purchase as Google's API gives it, with every false field left out.
 * @param {Purchase} purchase
 */
function toReply(purchase) {
  const { state, productId, accountToken, follows } = purchase;
  /** @param {number} time */
  const ifStarted = (time) => (state.startsWith('PENDING') ? undefined : new Date(time).toISOString());
  /** @param {string | undefined} id */
  const identifiers = (id) => (id ? { obfuscatedExternalAccountId: id } : undefined);
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    startTime: ifStarted(purchase.startTime),
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: identifiers(accountToken),
    linkedPurchaseToken: purchase.replaces,
    // Google tells of the expired one only until the new one is acknowledged.
    outOfAppPurchaseContext:
      follows && !purchase.isAcknowledged
        ? {
            expiredPurchaseToken: follows.token,
            expiredExternalAccountIdentifiers: identifiers(follows.accountToken),
          }
        : undefined,
    lineItems: [
      {
        productId,
        expiryTime: ifStarted(purchase.expiryTime),
        autoRenewingPlan: isOver(purchase) || state === 'CANCELED' ? {} : { autoRenewEnabled: true },
        offerDetails: { basePlanId: 'base' },
        offerPhase: purchase.isTrial ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

/**
 * The endpoints that the server calls, on a loopback port.
 * @param {Ledger} ledger
 * @param {object} keySet The keys that sign notifications.
 * @param {() => number} clock
 */
export async function listen(ledger, keySet, clock) {
  const tokens = await createTokenService(PLAY_SCOPE);
  const { faults, calls, endpoint } = createFaults(['keys', 'token', 'store', 'acknowledge']);
  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4096 } });
  app.register(formBody);

  /**
   * @param {number} statusCode
   * @param {string} message
   */
  const refusal = (statusCode, message) => Object.assign(new Error(message), { statusCode });

  /**
   * @param {import('fastify').FastifyRequest} request
   * @param {string} token
   */
  function purchaseFor({ headers, params }, token) {
    if (!tokens.granted.has(String(headers.authorization))) throw refusal(401, 'Invalid Credentials');
    const purchase = ledger.find(token);
    if (!purchase) throw refusal(400, 'Invalid Value');
    if (/** @type {{ app: string }} */ (params).app !== BUNDLE_ID)
      throw refusal(400, 'The purchase token does not match the package name.');
    if (isOver(purchase) && clock() > purchase.expiryTime + FORGOTTEN_AFTER)
      throw refusal(410, 'Expired too long ago');
    return purchase;
  }

  app.get('/certs', endpoint('keys'), async () => keySet);

  app.post('/token', endpoint('token'), async (request, reply) => {
    const { status, body } = await tokens.grant(new URLSearchParams(/** @type {any} */ (request.body)));
    return reply.code(status).send(body);
  });

  app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, endpoint('store'), async (request) =>
    toReply(purchaseFor(request, /** @type {{ token: string }} */ (request.params).token)),
  );

  app.post(
    `${PURCHASES}/subscriptions/:product/tokens/:action`,
    endpoint('acknowledge'),
    async (request, reply) => {
      const { product, action } = /** @type {Record<string, string>} */ (request.params);
      const [token, verb] = action.split(':');
      const purchase = purchaseFor(request, token);
      if (
        verb !== 'acknowledge' ||
        product !== purchase.productId ||
        purchase.state === 'PENDING' ||
        isOver(purchase)
      )
        throw refusal(400, 'The purchase is not in a valid state to perform the desired operation.');
      ledger.acknowledge(purchase);
      return reply.code(204).send();
    },
  );

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, account: tokens.accountAt(`${url}/token`), faults, calls, close: () => app.close() };
}
