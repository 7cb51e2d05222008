import assert from 'node:assert/strict';
import { generateKeyPairSync, randomBytes, X509Certificate } from 'node:crypto';
import { test } from 'node:test';
import { exportJWK, generateKeyPair } from 'jose';
import { claimsOf, outcome, startAccountServer } from '../../e2e/support/accounts.js';
import { appleRoot } from '../../e2e/support/appleRoot.js';
import { createAppleId } from '../../sandbox/apple/appleId.js';
import { loadKeys } from '../../sandbox/apple/keys.js';
import { createLedger } from '../../sandbox/apple/ledger.js';
import { BUNDLE_ID } from '../../sandbox/apple/names.js';
import { createStore } from '../../sandbox/apple/store.js';
import { PLANS } from '../../src/services/contract/limits.js';
import { createAppleSignIn } from './apple.js';
import { productionApple } from './appleProduction.js';
import { createAppStore } from './appStore.js';

const clock = () => Date.UTC(2027, 0, 5);
const keys = await loadKeys(null);
const standInRoot = Buffer.from(keys.chain[2], 'base64');
// As close to the stand-in as the settings allow.
const credentials = {
  bundleId: BUNDLE_ID,
  appAppleId: 1,
  teamId: 'TEAM',
  signInKeyId: 'KEY1',
  signInPrivateKey: keys.signInClient,
  storeIssuerId: 'issuer',
  storeKeyId: 'KEY2',
  storePrivateKey: keys.storeClient,
  rootCertificate: appleRoot,
  tokenEncryptionKey: randomBytes(32),
};

/** Replaces the network, so that nothing can leave this process. */
const cutOff = (t, reply = () => assert.fail('a request was made')) =>
  t.mock.method(globalThis, 'fetch', reply).mock;

test("only Apple's root is accepted, in either encoding", () => {
  const pem = (der) => String(new X509Certificate(der));
  const rootFrom = (file) =>
    productionApple({ ...credentials, rootCertificate: Buffer.from(file) }).store.rootCertificate;
  for (const file of [appleRoot, pem(appleRoot), pem(appleRoot) + pem(standInRoot)]) {
    assert.deepEqual(rootFrom(file), appleRoot);
  }
  for (const file of [standInRoot, pem(standInRoot) + pem(appleRoot), 'no certificate', '']) {
    assert.throws(() => rootFrom(file), /not Apple Root CA - G3/);
  }
});

test('an unusable key is named', () => {
  const wrongCurve = generateKeyPairSync('ec', { namedCurve: 'P-384' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  for (const key of ['no key', keys.identity, wrongCurve]) {
    assert.throws(
      () => productionApple({ ...credentials, signInPrivateKey: key }),
      /The Sign in with Apple key/,
    );
    assert.throws(() => productionApple({ ...credentials, storePrivateKey: key }), /The App Store key/);
  }
  assert.throws(() => productionApple({ ...credentials, tokenEncryptionKey: randomBytes(16) }), /32 bytes/);
});

test("the store's hosts are the ones in Apple's library", async () => {
  const { AppStoreServerAPIClient: Client } = await import('@apple/app-store-server-library');
  assert.deepEqual(productionApple(credentials).store.urls, {
    Production: Client.PRODUCTION_URL,
    Sandbox: Client.SANDBOX_URL,
  });
});

test('a production server refuses a stand-in identity token, and contacts nobody', async (t) => {
  const network = cutOff(t);
  const { authorize, present } = await startAccountServer(t, { apple: productionApple(credentials) });
  assert.deepEqual(outcome(await present(await authorize())), [401, 'invalid_identity_token']);
  assert.equal(network.callCount(), 0);
});

test("a stand-in token in Apple's name fails against the keys at Apple's address", async (t) => {
  const appleId = createAppleId(keys, clock);
  const otherKey = {
    ...appleId.keySet.keys[0],
    ...(await exportJWK((await generateKeyPair('RS256')).publicKey)),
  };
  const network = cutOff(t, async () => Response.json({ keys: [otherKey] }));
  const token = await appleId.signIdentity({ iss: 'https://appleid.apple.com', sub: 'ada', nonce: 'n' });
  assert.equal(
    await createAppleSignIn(productionApple(credentials), clock).verifyIdentity(token, {
      id: credentials.bundleId,
    }),
    null,
  );
  assert.deepEqual(
    network.calls.map((call) => String(call.arguments[0])),
    ['https://appleid.apple.com/auth/keys'],
  );
});

test('production refuses stand-in transactions for their root alone, and contacts nobody', async (t) => {
  const network = cutOff(t);
  const production = productionApple(credentials);
  const trusting = { ...production, store: { ...production.store, rootCertificate: standInRoot } };
  const store = createStore(keys, createLedger(null, clock), clock);
  const { signedTransaction } = await store.purchase({ productId: PLANS.monthly });
  for (const environment of ['Production', 'Sandbox']) {
    const transaction = await store.sign({ ...claimsOf(signedTransaction), environment });
    assert.equal(await createAppStore(production, clock).readProof(transaction), null);
    assert.ok(await createAppStore(trusting, clock).readProof(transaction));
  }
  assert.equal(network.callCount(), 0);
});
