import AsyncStorage from '@react-native-async-storage/async-storage';
import Storage from 'react-native-storage';

/** Entries are named `<format>/<user>/<name>`. A new format gets a new prefix and a migration from this one. */
const FORMAT = 'v1';

/** Everything here can be fetched again, so a full or broken disk only costs the next offline start. */
const ignore = () => null;

const storage = new Storage({
  defaultExpires: null,
  enableCache: false,
  storageBackend: {
    // The library also keeps a probe and an index of its own, which plain keys do not need.
    getItem: async (/** @type {string} */ key) => (key.startsWith(FORMAT) ? AsyncStorage.getItem(key) : null),
    setItem: async (/** @type {string} */ key, /** @type {string} */ value) =>
      key.startsWith(FORMAT) ? AsyncStorage.setItem(key, value) : undefined,
  },
});

/** The library keeps underscores for itself. @param {string} userId */
const prefixOf = (userId) => `${FORMAT}/${userId.replaceAll('_', '%5F')}/`;

/** FNV-1a. A damaged entry can still be valid JSON, and would then be shown as weather. @param {string} text */
function checksum(text) {
  let sum = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) sum = Math.imul(sum ^ text.charCodeAt(index), 0x01000193);
  return sum >>> 0;
}

/** Undefined if the entry is absent or damaged. @param {string} userId @param {string} name @returns {Promise<unknown>} */
export async function readEntry(userId, name) {
  const entry = await storage.load({ key: prefixOf(userId) + name }).catch(ignore);
  return entry?.value !== undefined && entry.sum === checksum(JSON.stringify(entry.value))
    ? entry.value
    : undefined;
}

/** @param {string} userId @param {string} name @param {unknown} value */
export const writeEntry = (userId, name, value) =>
  storage
    .save({ key: prefixOf(userId) + name, data: { sum: checksum(JSON.stringify(value)), value } })
    .catch(ignore);

/**
 * Removes other users' entries, and those of this user that `keep` does not want.
 * @param {string} userId
 * @param {(name: string) => boolean} keep
 */
export async function pruneEntries(userId, keep) {
  const prefix = prefixOf(userId);
  const keys = (await AsyncStorage.getAllKeys().catch(ignore)) ?? [];
  const unwanted = keys.filter(
    (key) => key.startsWith(`${FORMAT}/`) && !(key.startsWith(prefix) && keep(key.slice(prefix.length))),
  );
  if (unwanted.length) await AsyncStorage.multiRemove(unwanted).catch(ignore);
}
