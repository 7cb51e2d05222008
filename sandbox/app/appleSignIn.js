import { callStandIn } from './callStandIn';
import { showSheet } from './sheet';

/** @type {typeof import('../../src/services/device/appleSignIn').authorize} */
export async function authorize(nonce) {
  const choice = await showSheet(
    'Stand-in for Apple sign-in',
    'This is a stand-in. No Apple Account is used.',
    ['Continue', 'Cancel', 'Fail'],
  );
  if (choice === 'Fail') throw new Error('The stand-in was told to fail');
  return choice === 'Cancel' ? null : callStandIn('/apple/authorize', { nonce });
}
