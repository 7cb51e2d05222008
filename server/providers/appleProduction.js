/** @import { AppleSettings } from './apple.js' */
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { MINUTE } from '../../src/services/weather/time.js';

const APPLE_ROOT_G3_SHA256 = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';
const APPLE_ID = 'https://appleid.apple.com';

/**
 * @template Value
 * @param {() => Value} parse
 * @returns {Value | null}
 */
function parsedOrNull(parse) {
  try {
    return parse();
  } catch {
    return null;
  }
}

/**
 * Only the pinned certificate's own bytes go on, whatever else the file holds.
 * @param {Buffer} file
 */
function pinnedRoot(file) {
  const certificate = parsedOrNull(() => new X509Certificate(file));
  if (certificate?.fingerprint256.replaceAll(':', '') !== APPLE_ROOT_G3_SHA256) {
    throw new Error(`The root certificate is not Apple Root CA - G3 (SHA-256 ${APPLE_ROOT_G3_SHA256}).`);
  }
  return certificate.raw;
}

/** @param {string | Buffer} pem @param {string} name */
function signingKey(pem, name) {
  const key = parsedOrNull(() => createPrivateKey(pem));
  if (key?.asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
    throw new Error(`The ${name} key is not a P-256 private key in PEM form, as in Apple's .p8 file.`);
  }
  return String(key.export({ type: 'pkcs8', format: 'pem' }));
}

/**
 * The real Apple. Hosts, issuer and root are fixed, so that no setting can make a server trust anyone else.
 * @param {object} credentials
 * @param {string} credentials.bundleId
 * @param {number} credentials.appAppleId
 * @param {string} credentials.teamId
 * @param {string} credentials.signInKeyId
 * @param {string | Buffer} credentials.signInPrivateKey
 * @param {string} credentials.storeIssuerId
 * @param {string} credentials.storeKeyId
 * @param {string | Buffer} credentials.storePrivateKey
 * @param {Buffer} credentials.rootCertificate DER or PEM.
 * @param {Buffer} credentials.tokenEncryptionKey
 * @returns {AppleSettings}
 */
export function productionApple(credentials) {
  const { bundleId, tokenEncryptionKey } = credentials;
  if (tokenEncryptionKey.length !== 32) throw new Error('The token encryption key is not 32 bytes long.');
  return {
    bundleId,
    timeout: 4000,
    tokenEncryptionKey,
    signIn: {
      url: APPLE_ID,
      issuer: APPLE_ID,
      teamId: credentials.teamId,
      keyId: credentials.signInKeyId,
      privateKey: signingKey(credentials.signInPrivateKey, 'Sign in with Apple'),
    },
    store: {
      urls: {
        Production: 'https://api.storekit.apple.com',
        Sandbox: 'https://api.storekit-sandbox.apple.com',
      },
      rootCertificate: pinnedRoot(credentials.rootCertificate),
      appAppleId: credentials.appAppleId,
      issuerId: credentials.storeIssuerId,
      keyId: credentials.storeKeyId,
      privateKey: signingKey(credentials.storePrivateKey, 'App Store'),
      recheckAfter: MINUTE,
    },
  };
}
