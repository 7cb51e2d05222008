// Stands in for the part of expo-apple-authentication that the app uses.
import { callStandIn } from './callStandIn';
import { showSheet } from './sheet';

export const showAppleSheet = () =>
  showSheet('Stand-in for Apple sign-in', 'This is a stand-in. No Apple Account is used.', [
    'Continue',
    'Cancel',
    'Fail',
  ]);

/** @param {{ nonce: string }} options */
export async function signInAsync({ nonce }) {
  const choice = await showAppleSheet();
  if (choice === 'Continue') return callStandIn('/apple/authorize', { nonce });
  const code = choice === 'Cancel' ? 'ERR_REQUEST_CANCELED' : 'ERR_REQUEST_FAILED';
  throw Object.assign(new Error(choice), { code });
}
