import { Share } from 'react-native';

/**
 * Opens the phone's share sheet.
 * @param {string} message
 */
export const share = (message) => void Share.share({ message }).catch(() => {});
