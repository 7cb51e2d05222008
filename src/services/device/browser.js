import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

/**
 * Shows a page in the system's browser, and resolves once the app is in front again.
 * @param {string} url
 */
export async function openBrowser(url) {
  await openAuthSessionAsync(url);
}

/**
 * Reports the link that started the app and each later one, until the returned function is called.
 * @param {(link: string) => void} onLink
 */
export function listenToLinks(onLink) {
  Linking.getInitialURL().then((link) => link && onLink(link));
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}
