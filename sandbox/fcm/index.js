/** @import { IncomingMessage } from 'node:http' */
/** @import { AddressInfo } from 'node:net' */
/** @import { FcmSettings } from '../../server/providers/fcm.js' */
/** @import { Reply } from './errors.js' */
/** @import { Message } from './message.js' */
import { generateKeyPair, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { jwtVerify } from 'jose';
import { fcmError } from './errors.js';
import { sendSchema } from './message.js';

const PROJECT = 'stand-in';
const ACCOUNT = 'sender@stand-in.example';

/** The tokens that this stand-in takes for its own begin with this. */
export const TOKEN_PREFIX = 'stand-in:';

const makeKeys = () => promisify(generateKeyPair)('rsa', { modulusLength: 2048 });

/** @type {ReturnType<typeof makeKeys> | undefined} */
let keys;

/** @typedef {Awaited<ReturnType<typeof startFcm>>} FcmStandIn */

/**
 * Stands in for Google's token service and for FCM, on loopback.
 * @param {() => number} clock
 */
export async function startFcm(clock) {
  const { privateKey, publicKey } = await (keys ??= makeKeys());
  const standIn = {
    /** @type {{ at: number, message: Message }[]} */
    accepted: [],
    /** @type {Set<string>} */
    accessTokens: new Set(),
    /** @type {Set<string>} */
    unregistered: new Set(),
    /**
     * Asked about each good message. It may answer in place of the stand-in.
     * @type {(message: Message) => Reply | undefined | Promise<Reply | undefined>}
     */
    answer: () => undefined,
  };

  /**
   * @param {URLSearchParams} form
   * @returns {Promise<Reply>}
   */
  async function grantToken(form) {
    const claims = await jwtVerify(form.get('assertion') ?? '', publicKey, {
      algorithms: ['RS256'],
      issuer: ACCOUNT,
      audience: 'https://oauth2.googleapis.com/token',
      requiredClaims: ['exp'],
      maxTokenAge: '1h',
    }).catch(() => null);
    const isGranted =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isGranted)
      return { status: 400, body: { error: 'invalid_grant', error_description: 'Invalid JWT' } };
    const token = randomUUID();
    standIn.accessTokens.add(`Bearer ${token}`);
    return { status: 200, body: { access_token: token, expires_in: 3599, token_type: 'Bearer' } };
  }

  /**
   * @param {IncomingMessage} request
   * @returns {Promise<Reply>}
   */
  async function respond(request) {
    const body = await text(request);
    if (request.url === '/token') return grantToken(new URLSearchParams(body));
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
    settings: {
      projectId: PROJECT,
      clientEmail: ACCOUNT,
      privateKey: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
      url,
      tokenUrl: `${url}/token`,
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
