// How the app speaks of the two stores. One account works on both phones, so either may bill its user.
/** @import { Entitlement, StoreName } from '../contract/account.js' */
import { store } from '../device/store';

/** @type {Record<StoreName, { name: string, account: string, restricted: string, terms: string, manageUrl: string }>} */
const STORES = {
  apple: {
    name: 'the App Store',
    account: 'Apple Account',
    restricted: 'Purchases are turned off on this phone. Allow them in Settings, under Screen Time.',
    terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google: {
    name: 'Google Play',
    account: 'Google Account',
    restricted:
      'Google Play cannot take payments on this phone. Update it, and check that you are signed in.',
    terms: 'https://play.google.com/about/play-terms/',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export const phoneStore = () => STORES[store.name];

/**
 * The store that bills a user, or else the one that would.
 * @param {Pick<Entitlement, 'store'> | undefined} entitlement
 */
export function billerOf(entitlement) {
  const id = entitlement?.store ?? store.name;
  const isOnThisPhone = id === store.name;
  // An Android phone has no App Store to open.
  const name = id === 'apple' && !isOnThisPhone ? 'Apple' : STORES[id].name;
  return { name, isOnThisPhone, manageUrl: STORES[id].manageUrl };
}

/**
 * The App Store's own page changes a plan. Google Play leaves that to the app.
 * @param {Entitlement} entitlement
 */
export const canChangePlanHere = (entitlement) =>
  entitlement.active && entitlement.store === 'google' && store.name === 'google';
