/** @import { IncomingMessage } from 'node:http' */
/** @import { AddressInfo } from 'node:net' */
/** @import { FcmSettings } from '../../server/providers/fcm.js' */
/** @import { Reply } from './errors.js' */
/** @import { Message } from './message.js' */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { FCM_SCOPE } from '../../server/providers/fcm.js';
import { createTokenService, PROJECT } from '../googleTokens.js';
import { fcmError } from './errors.js';
import { sendSchema } from './message.js';

/** The tokens that this stand-in takes for its own begin with this. */
export const TOKEN_PREFIX = 'stand-in:';

/** @typedef {Awaited<ReturnType<typeof startFcm>>} FcmStandIn */

/**
 * Stands in for Google's token service and for FCM, on loopback.
 * @param {() => number} clock
 */
export async function startFcm(clock) {
  const tokens = await createTokenService(FCM_SCOPE);
  const standIn = {
    /** @type {{ at: number, message: Message }[]} */
    accepted: [],
    accessTokens: tokens.granted,
    /** @type {Set<string>} */
    unregistered: new Set(),
    /**
     * Asked about each good message. It may answer in place of the stand-in.
     * @type {(message: Message) => Reply | undefined | Promise<Reply | undefined>}
     */
    answer: () => undefined,
  };

  /**
   * @param {IncomingMessage} request
   * @returns {Promise<Reply>}
   */
  async function respond(request) {
    const body = await text(request);
    if (request.url === '/token') return tokens.grant(new URLSearchParams(body));
    if (request.url !== `/v1/projects/${PROJECT}/messages:send`) return fcmError('NOT_FOUND');
    if (!standIn.accessTokens.has(String(request.headers.authorization))) return fcmError('UNAUTHENTICATED');
    const { data, error } = sendSchema.safeParse(JSON.parse(body));
    if (error) return fcmError('INVALID_ARGUMENT', error.message);
    const { message } = data;
    if (!message.token.startsWith(TOKEN_PREFIX))
      return fcmError('INVALID_ARGUMENT', 'Not a token of this stand-in');
    if (standIn.unregistered.has(message.token)) return fcmError('UNREGISTERED');
    const instead = await standIn.answer(message);
    if (instead) return instead;
    standIn.accepted.push({ at: clock(), message });
    return { status: 200, body: { name: `projects/${PROJECT}/messages/${standIn.accepted.length}` } };
  }

  const server = createServer(async (request, response) => {
    const { status, body, headers } = await respond(request).catch(() => fcmError('INVALID_ARGUMENT'));
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${/** @type {AddressInfo} */ (server.address()).port}`;

  return Object.assign(standIn, {
    /** @type {FcmSettings} */
    settings: { ...tokens.accountAt(`${url}/token`), url },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
