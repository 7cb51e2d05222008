import { signInAsync } from 'expo-apple-authentication';

/**
 * Shows Apple's sheet, asking for no name or email. Null if the person cancels.
 * @param {string} nonce
 * @returns {Promise<{ identityToken: string | null, authorizationCode: string } | null>}
 */
export async function authorize(nonce) {
  try {
    const { identityToken, authorizationCode } = await signInAsync({ nonce, requestedScopes: [] });
    return { identityToken, authorizationCode: authorizationCode ?? '' };
  } catch (error) {
    if (/** @type {{ code?: string }} */ (error).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
