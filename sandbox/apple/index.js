/** @import { AppleSettings } from '../../server/providers/apple.js' */
import { createAppleId } from './appleId.js';
import { loadKeys } from './keys.js';
import { createLedger } from './ledger.js';
import { listen } from './listener.js';
import { APP_APPLE_ID, BUNDLE_ID, ISSUER, STORE_ISSUER_ID, TEAM_ID } from './names.js';
import { sheetRoutes } from './routes.js';
import { createSignIn } from './signIn.js';
import { createStore } from './store.js';

/**
 * Starts the stand-ins for Sign in with Apple and the App Store.
 * @param {object} options
 * @param {string | null} options.dir Keeps keys and subscriptions. With null they last as long as the process.
 * @param {() => number} options.clock
 */
export async function startApple({ dir, clock }) {
  const keys = await loadKeys(dir);
  const appleId = createAppleId(keys, clock);
  const store = createStore(keys, createLedger(dir, clock), clock);
  const { url, faults, calls, close } = await listen(appleId, store);

  /** @type {AppleSettings} */
  const settings = {
    bundleId: BUNDLE_ID,
    timeout: 4000,
    tokenEncryptionKey: Buffer.from(keys.tokenEncryption, 'base64'),
    signIn: { url, issuer: ISSUER, teamId: TEAM_ID, keyId: 'STANDINSIGNIN', privateKey: keys.signInClient },
    store: {
      urls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
      rootCertificate: Buffer.from(keys.chain[2], 'base64'),
      appAppleId: APP_APPLE_ID,
      issuerId: STORE_ISSUER_ID,
      keyId: 'STANDINSTORE',
      privateKey: keys.storeClient,
      // This store is free to ask, so a change to a subscription shows at the next account read.
      recheckAfter: 0,
    },
  };

  return {
    settings,
    routes: sheetRoutes(appleId, store),
    signIn: createSignIn(appleId, store),
    close,
    appleId,
    store,
    faults,
    calls,
  };
}
