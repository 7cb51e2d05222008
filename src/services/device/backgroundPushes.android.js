import { getApps } from '@react-native-firebase/app';
import { getMessaging, setBackgroundMessageHandler } from '@react-native-firebase/messaging';

/** @type {(() => Promise<unknown>)[]} */
const listeners = [];

/** @type {typeof import('./backgroundPushes.js').onBackgroundPush} */
export function onBackgroundPush(listener) {
  // Firebase takes one handler.
  if (listeners.push(listener) === 1 && getApps().length)
    setBackgroundMessageHandler(getMessaging(), () => Promise.all(listeners.map((each) => each())));
}
