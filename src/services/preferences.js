/** @import { AccountChanges } from './contract/account.js' */
/** @import { Point } from './contract/fields.js' */
/** @import { Device } from './contract/push.js' */
import { create } from 'zustand';
import { readEntry, writeEntry } from './storage';

/** What only this phone knows. Each name is also that of its entry in the phone's store. */
const DEFAULTS = {
  /** The id of the place on Home. */
  selection: /** @type {string | null} */ (null),
  /** The id of the place that the widgets follow, if it is not simply the first. */
  widgetPlaceId: /** @type {string | null} */ (null),
  /** Choices that the server has not confirmed yet. */
  unsentSettings: /** @type {AccountChanges} */ ({}),
  /** A note that has been typed but not saved. */
  noteDraft: /** @type {string | null} */ (null),
  /** The phone's clock style and offset from UTC. Reading them would delay launch, so the last answer serves first. */
  hour12: /** @type {boolean | null} */ (null),
  phoneOffset: /** @type {number | null} */ (null),
  /** The latest time that the phone's clock has shown since the entitlement was checked. */
  latestTime: 0,
  /** As last read from the phone, so that the first screen need not wait for it. */
  pushPermission: /** @type {Device['permission'] | null} */ (null),
  wasOfferedPush: false,
  /** Whether a question that the rules cannot read may go to the model. Null until its user has been asked. */
  maySendQuestions: /** @type {boolean | null} */ (null),
  /** The times that briefings had when they were turned off. */
  lastTimes: /** @type {{ morningTime?: string, eveningTime?: string }} */ ({}),
  /** The same for the rain-soon push. */
  lastRainWatch: /** @type {AccountChanges['rainSoon']} */ (null),
  /** Where this phone last was, while it may use its location. */
  lastFix: /** @type {Point | null} */ (null),
};

const NAMES = /** @type {(keyof typeof DEFAULTS)[]} */ (Object.keys(DEFAULTS));

export const usePreferenceStore = create(() => DEFAULTS);

export const resetPreferences = () => usePreferenceStore.setState(DEFAULTS);

/** @param {string} userId */
export async function restorePreferences(userId) {
  const entries = await Promise.all(
    NAMES.map(async (name) => [name, (await readEntry(userId, name)) ?? DEFAULTS[name]]),
  );
  usePreferenceStore.setState(Object.fromEntries(entries));
}

/**
 * Writes each change to the phone's store, until the returned function is called.
 * @param {string} userId
 */
export const storePreferences = (userId) =>
  usePreferenceStore.subscribe((state, before) => {
    for (const name of NAMES) if (state[name] !== before[name]) writeEntry(userId, name, state[name]);
  });
