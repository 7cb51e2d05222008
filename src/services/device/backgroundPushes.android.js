import { getApps } from '@react-native-firebase/app';
import { getMessaging, setBackgroundMessageHandler } from '@react-native-firebase/messaging';

/** @type {typeof import('./backgroundPushes.js').onBackgroundPush} */
export function onBackgroundPush(listener) {
  if (getApps().length) setBackgroundMessageHandler(getMessaging(), listener);
}
