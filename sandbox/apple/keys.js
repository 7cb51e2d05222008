import { generateKeyPair, KeyObject, randomBytes, webcrypto } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readJson, writeJson } from '../folder.js';

/**
 * Private keys are PKCS #8 PEM; the rest is base64.
 * @typedef {object} Keys
 * @property {string} identity Signs identity tokens.
 * @property {string} transactions The key of the chain's leaf.
 * @property {string[]} chain Leaf, intermediate and root.
 * @property {string} signInClient The server's key for the token endpoints.
 * @property {string} storeClient The server's key for the App Store Server API.
 * @property {string} tokenEncryption
 */

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** The verifier looks for these marks of an App Store chain. */
const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const DER_NULL = Uint8Array.of(5, 0);
/** A replay can set the clock anywhere. */
const VALIDITY = { notBefore: new Date('1970-01-01'), notAfter: new Date('2100-01-01') };

/** @param {KeyObject} key */
const toPem = (key) => String(key.export({ type: 'pkcs8', format: 'pem' }));
const newEcPair = () => webcrypto.subtle.generateKey(ECDSA, true, ['sign', 'verify']);
const newEcPem = async () => toPem(KeyObject.from((await newEcPair()).privateKey));

async function createAuthority() {
  // Slow to load, and needed only once for each data folder. The polyfill must come first.
  await import('reflect-metadata');
  const { BasicConstraintsExtension, Extension, X509CertificateGenerator } = await import('@peculiar/x509');
  const authority = new BasicConstraintsExtension(true, undefined, true);
  const levels = [
    { subject: 'CN=Stand-in root', extensions: [authority] },
    {
      subject: 'CN=Stand-in intermediate',
      extensions: [authority, new Extension(INTERMEDIATE_MARK, false, DER_NULL)],
    },
    { subject: 'CN=Stand-in store', extensions: [new Extension(LEAF_MARK, false, DER_NULL)] },
  ];

  const chain = [];
  const pairs = await Promise.all(levels.map(newEcPair));
  for (const [depth, level] of levels.entries()) {
    const above = Math.max(depth - 1, 0);
    const certificate = await X509CertificateGenerator.create({
      ...level,
      ...VALIDITY,
      issuer: levels[above].subject,
      publicKey: pairs[depth].publicKey,
      signingKey: pairs[above].privateKey,
      signingAlgorithm: ECDSA,
    });
    chain.unshift(certificate.toString('base64'));
  }
  return { chain, transactions: toPem(KeyObject.from(pairs[2].privateKey)) };
}

/** @returns {Promise<Keys>} */
export async function createKeys() {
  const [identity, authority] = await Promise.all([
    promisify(generateKeyPair)('rsa', { modulusLength: 2048 }),
    createAuthority(),
  ]);
  return {
    ...authority,
    identity: toPem(identity.privateKey),
    signInClient: await newEcPem(),
    storeClient: await newEcPem(),
    tokenEncryption: randomBytes(32).toString('base64'),
  };
}

/** @type {Promise<Keys> | undefined} */
let keysOfThisProcess;

/** @param {string | null} dir @returns {Promise<Keys>} */
export async function loadKeys(dir) {
  if (dir === null) return (keysOfThisProcess ??= createKeys());
  const path = join(dir, 'keys.json');
  if (!readJson(path)) writeJson(path, await createKeys());
  return readJson(path);
}
