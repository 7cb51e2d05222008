import { signInAsync } from 'expo-apple-authentication';

/**
 * What the server needs to open a session, and where it takes it.
 * @typedef {{ path: string, fields: object }} Credential
 */

/**
 * @typedef {object} AppleSignIn
 * @property {(post: (path: string, body?: object) => Promise<any>) => Promise<Credential | null>} begin Null if the
 *   person cancels, or if the answer is left to `listen`.
 * @property {(onAnswer: (read: () => Promise<Credential | null>) => void) => () => void} listen Hears of answers that
 *   come by a link, until its result is called.
 */

/**
 * Apple's own sheet, which is asked for no name or email.
 * @type {AppleSignIn}
 */
export const appleSignIn = {
  async begin(post) {
    const { nonce } = await post('/auth/nonce');
    try {
      const { identityToken, authorizationCode } = await signInAsync({ nonce, requestedScopes: [] });
      return { path: '/auth/apple', fields: { identityToken, authorizationCode: authorizationCode ?? '' } };
    } catch (error) {
      if (/** @type {{ code?: string }} */ (error).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
  listen: () => () => {},
};
