// The only code that knows what earlier versions left in the phone's store.
import { DEFAULT_SWITCHES, DEFAULT_TIMES } from '../contract/limits.js';
import { pruneEntries, readEntry, writeEntry } from '../storage';
import { keys } from '../storedQueries';

/** The entry of this name says which migration a store has had. */
const VERSION = { name: 'version', value: 4 };

/** What an earlier version did not store starts from these, until the server has been asked. */
const DEFAULTS = {
  place: { county: '', mapName: '', elevation: null, revision: 0, alertsEnabled: true },
  account: {
    ...{ ...DEFAULT_SWITCHES, ...DEFAULT_TIMES, note: null, rainSoon: null, alertsReadThrough: 0 },
    ...{ hasModel: false, hasPush: false, hasRadar: false, hasWarnings: false },
  },
  entitlement: { store: 'apple', paymentFailed: false, held: null, second: null },
  hours: { snow: [], windDir: [], humidity: [], pressure: [], visibility: [] },
  plan: { limits: {}, directions: [], heading: null, back: null },
};

/** @param {{ hours: object }} snapshot */
const withAllColumns = (snapshot) => ({ ...snapshot, hours: { ...DEFAULTS.hours, ...snapshot.hours } });

/**
 * Brings a user's entries up to date. It does no harm if it is cut short, or runs twice.
 * @param {string} userId
 */
export async function migrateStore(userId) {
  if ((await readEntry(userId, VERSION.name)) === VERSION.value) return;

  /**
   * @param {string} name
   * @param {(stored: any) => unknown} change
   * @returns {Promise<any>}
   */
  async function rewrite(name, change) {
    const stored = await readEntry(userId, name);
    const changed = stored && change(stored);
    if (changed) await writeEntry(userId, name, changed);
    return changed;
  }

  /** @type {import('../contract/places.js').Place[]} */
  const places =
    (await rewrite('places', (/** @type {object[]} */ all) =>
      all.map((each) => ({ ...DEFAULTS.place, ...each })),
    )) ?? [];
  await Promise.all([
    rewrite('selection', (id) => id === 'device' && places.find((place) => place.isDeviceLocation)?.id),
    rewrite('account', ({ account, receivedAt }) => ({
      receivedAt,
      account: {
        ...DEFAULTS.account,
        ...account,
        entitlement: { ...DEFAULTS.entitlement, ...account.entitlement },
      },
    })),
    rewrite('plans', (/** @type {object[]} */ all) => all.map((each) => ({ ...DEFAULTS.plan, ...each }))),
    rewrite('overviews', (/** @type {any[]} */ all) =>
      all.map((each) => ({ ...each, snapshot: each.snapshot && withAllColumns(each.snapshot) })),
    ),
    ...places.map((place) => rewrite(keys.forecast(place).join('/'), withAllColumns)),
    pruneEntries(userId, (name) => name !== 'glances'),
  ]);
  await writeEntry(userId, VERSION.name, VERSION.value);
}
