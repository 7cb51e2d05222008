import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { CHANNELS } from '../contract/limits.js';

/**
 * On Android a push's sound is its channel's, and the user can turn each channel off.
 * @type {typeof import('./pushChannels').makeChannels}
 */
export async function makeChannels() {
  await Promise.all([
    setNotificationChannelAsync(CHANNELS.loud, {
      name: 'Severe weather',
      importance: AndroidImportance.HIGH,
    }),
    setNotificationChannelAsync(CHANNELS.quiet, {
      name: 'Storms that could form',
      importance: AndroidImportance.LOW,
    }),
    setNotificationChannelAsync(CHANNELS.plain, { name: 'Briefings', importance: AndroidImportance.DEFAULT }),
  ]);
}
