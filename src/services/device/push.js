/** @import { RemoteMessage } from '@react-native-firebase/messaging' */
/** @import { Device, PushData } from '../contract/push.js' */
import { getApps } from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  isAutoInitEnabled,
  isDeviceRegisteredForRemoteMessages,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  registerDeviceForRemoteMessages,
  setAutoInitEnabled,
  unregisterDeviceForRemoteMessages,
} from '@react-native-firebase/messaging';
import * as Notifications from 'expo-notifications';
import { makeChannels } from './pushChannels';

/** @typedef {PushData & { title: string, body: string }} Push */

/**
 * Android reports "denied" before it has ever asked, so what counts is whether it still may ask.
 * @param {Notifications.NotificationPermissionsStatus} response
 * @returns {Device['permission']}
 */
const toPermission = ({ status, canAskAgain }) =>
  status === 'granted' ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

/** Null in a development build that was made without Firebase's config, which can get no push. */
export const readPushPermission = async () =>
  getApps().length ? toPermission(await Notifications.getPermissionsAsync()) : null;

/** Firebase's own request reports success on Android without asking. */
export async function askPushPermission() {
  // Android shows its prompt only to an app that has a channel.
  await makeChannels();
  return toPermission(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

/** Firebase is first contacted here, once the user has agreed. */
export async function fetchPushToken() {
  await makeChannels();
  await setAutoInitEnabled(getMessaging(), true);
  if (!isDeviceRegisteredForRemoteMessages(getMessaging()))
    await registerDeviceForRemoteMessages(getMessaging());
  return getToken(getMessaging());
}

/**
 * Ends this phone's token, if it has one. That takes a connection. Firebase's own switch stays on until it has worked,
 * and so remembers through a restart that it is still to do.
 */
export async function forgetPushToken() {
  if (!isAutoInitEnabled(getMessaging())) return;
  // This needs no connection, and an iPhone shows no push from then on.
  await unregisterDeviceForRemoteMessages(getMessaging());
  await Notifications.dismissAllNotificationsAsync();
  await deleteToken(getMessaging());
  await setAutoInitEnabled(getMessaging(), false);
}

/**
 * @param {RemoteMessage} message
 * @returns {Push}
 */
const toPush = ({ data, notification }) => ({
  .../** @type {PushData} */ (data),
  title: notification?.title ?? '',
  body: notification?.body ?? '',
});

/** Firebase gives the tap that started the app for as long as the app runs, also to the next account. */
let hasAskedForFirstTap = false;

/**
 * Listens until the returned function is called.
 * @param {object} listeners
 * @param {() => void} listeners.onNewToken
 * @param {(push: Push) => void} listeners.onArrive While the app is open, when the phone itself shows nothing.
 * @param {(push: Push) => void} listeners.onOpen Also for the tap that started the app.
 */
export function listenToPushes({ onNewToken, onArrive, onOpen }) {
  const messaging = getMessaging();
  if (!hasAskedForFirstTap)
    getInitialNotification(messaging).then((message) => message && onOpen(toPush(message)));
  hasAskedForFirstTap = true;
  const stops = [
    onTokenRefresh(messaging, onNewToken),
    onMessage(messaging, (message) => onArrive(toPush(message))),
    onNotificationOpenedApp(messaging, (message) => onOpen(toPush(message))),
  ];
  return () => stops.forEach((stop) => stop());
}
