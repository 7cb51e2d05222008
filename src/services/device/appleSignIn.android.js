/** @import { AppleSignIn } from './appleSignIn.ios' */
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { HAND_BACK_PATH } from '../contract/limits.js';
import { listenToLinks, openBrowser } from './browser';
import { keepSignInSecret, takeSignInSecret } from './keychain';

const HAND_BACK = new RegExp(`^https?://[^/]+${HAND_BACK_PATH}\\?(code|error)=([\\w-]+)`);

/**
 * Apple's web flow. The answer is always taken from the link: the browser's own result can say "dismissed" after a
 * success, and Android may have ended the app while the browser was in front.
 * @type {AppleSignIn}
 */
export const appleSignIn = {
  async begin(post) {
    const secret = randomUUID() + randomUUID();
    const secretHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
    const [{ url }] = await Promise.all([post('/auth/web/start', { secretHash }), keepSignInSecret(secret)]);
    await openBrowser(url);
    return null;
  },

  listen: (onAnswer) =>
    listenToLinks((link) => {
      const [, field, value] = HAND_BACK.exec(link) ?? [];
      if (!field) return;
      onAnswer(async () => {
        // Without a secret, the link is an old one, or answers a sign-in that this app did not begin.
        const secret = await takeSignInSecret();
        if (!secret || value === 'cancelled') return null;
        if (field === 'error') throw new Error('Apple did not sign this person in');
        return { path: '/auth/web', fields: { code: value, secret } };
      });
    }),
};
