import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { CHANNELS } from '../contract/limits.js';

/**
 * On Android a push's sound is its channel's, and the user can turn each channel off.
 * @type {typeof import('./pushChannels.ios').makeChannels}
 */
export async function makeChannels() {
  await Promise.all(
    Object.entries(CHANNELS).map(([id, { name, importance }]) =>
      setNotificationChannelAsync(id, { name, importance: AndroidImportance[importance] }),
    ),
  );
}
