/** @import { GoogleAccount } from '../server/providers/googleAccount.js' */
import { createPublicKey, generateKeyPair, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { jwtVerify } from 'jose';

export const PROJECT = 'stand-in';
const ACCOUNT = 'sender@stand-in.example';

/** An RSA key in PEM form. */
export const newRsaKey = async () =>
  (
    await promisify(generateKeyPair)('rsa', {
      modulusLength: 2048,
      privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
      publicKeyEncoding: { type: 'spki', format: 'pem' },
    })
  ).privateKey;

/** @type {Promise<string> | undefined} */
let keyOfThisProcess;

/**
 * Stands in for Google's token service, which knows one service account and gives it one scope.
 * @param {string} scope
 */
export async function createTokenService(scope) {
  const privateKey = await (keyOfThisProcess ??= newRsaKey());
  const publicKey = createPublicKey(privateKey);
  /**
   * As Authorization headers.
   * @type {Set<string>}
   */
  const granted = new Set();

  return {
    granted,

    /**
     * @param {string} tokenUrl
     * @returns {GoogleAccount}
     */
    accountAt: (tokenUrl) => ({ projectId: PROJECT, clientEmail: ACCOUNT, privateKey, tokenUrl }),

    /** @param {URLSearchParams} form */
    async grant(form) {
      const claims = await jwtVerify(form.get('assertion') ?? '', publicKey, {
        algorithms: ['RS256'],
        issuer: ACCOUNT,
        audience: 'https://oauth2.googleapis.com/token',
        requiredClaims: ['exp'],
        maxTokenAge: '1h',
      }).catch(() => null);
      const isGranted =
        form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        claims?.payload.scope === scope;
      if (!isGranted)
        return { status: 400, body: { error: 'invalid_grant', error_description: 'Invalid JWT' } };
      const token = randomUUID();
      granted.add(`Bearer ${token}`);
      return { status: 200, body: { access_token: token, expires_in: 3599, token_type: 'Bearer' } };
    },
  };
}
