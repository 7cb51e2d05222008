// The countries that MeteoAlarm carries.
/** @import { Point } from '../../../src/services/contract/fields.js' */
import { iso1A2Code } from '@rapideditor/country-coder';

/**
 * By how each marks out a warning's area: with a polygon, or with codes of that kind.
 * @type {Record<string, Record<string, string>>}
 */
const FEEDS = {
  polygon: {
    ...{ AD: 'andorra', CH: 'switzerland', EE: 'estonia', GB: 'united-kingdom', IL: 'israel', IS: 'iceland' },
    ...{ LU: 'luxembourg', NO: 'norway', SE: 'sweden', SI: 'slovenia', UA: 'ukraine' },
  },
  EMMA_ID: {
    ...{ AT: 'austria', BA: 'bosnia-herzegovina', CY: 'cyprus', CZ: 'czechia', DE: 'germany', DK: 'denmark' },
    ...{
      ES: 'spain',
      FI: 'finland',
      GR: 'greece',
      HR: 'croatia',
      IT: 'italy',
      LT: 'lithuania',
      LV: 'latvia',
    },
    ...{ MD: 'moldova', ME: 'montenegro', MK: 'republic-of-north-macedonia', MT: 'malta', NL: 'netherlands' },
    ...{ PL: 'poland', PT: 'portugal', RS: 'serbia', SK: 'slovakia' },
  },
  NUTS2: { BE: 'belgium', HU: 'hungary' },
  NUTS3: { BG: 'bulgaria', FR: 'france', RO: 'romania' },
  FIPS: { IE: 'ireland' },
};

/** @typedef {{ code: string, feed: string, codeKind: string | undefined }} Country */

/** @type {Country[]} */
export const COUNTRIES = Object.entries(FEEDS).flatMap(([kind, feeds]) =>
  Object.entries(feeds).map(([code, feed]) => ({
    code,
    feed,
    codeKind: kind === 'polygon' ? undefined : kind,
  })),
);

/** Territories with a code of their own that their country's service warns: Åland, and Ceuta and Melilla. */
const WARNED_BY = /** @type {Record<string, string>} */ ({ AX: 'FI', EA: 'ES' });

/**
 * A time zone cannot tell Europe's countries apart, and a border runs through many of its towns.
 * @param {Point} point
 */
export function countryAt({ lat, lon }) {
  const code = iso1A2Code([lon, lat], { level: 'territory' });
  return code && (WARNED_BY[code] ?? code);
}
