/** @import { Source } from '../../../src/services/contract/fields.js' */
import { createEccc } from './eccc.js';
import { createNws } from './nws.js';

/**
 * The timeout is in milliseconds, and replaces the adapter's own.
 * @typedef {{ url: string, source: Source, userAgent: string, timeout?: number }} AgencySettings
 */

/** Where two may cover a place, the one that knows its areas comes first, since its answer is certain. */
const ADAPTERS = { nws: createNws, eccc: createEccc };

export const AGENCY_IDS = /** @type {(keyof typeof ADAPTERS)[]} */ (Object.keys(ADAPTERS));

/** @typedef {Record<keyof typeof ADAPTERS, AgencySettings>} WarningSettings */

/**
 * The real agencies.
 * @param {string} contact NWS asks each caller for a way to reach them.
 * @returns {WarningSettings}
 */
export function liveWarnings(contact) {
  const shared = { source: /** @type {const} */ ('live'), userAgent: `ai-weather-forecast (${contact})` };
  return {
    nws: { ...shared, url: 'https://api.weather.gov' },
    eccc: { ...shared, url: 'https://api.weather.gc.ca' },
  };
}

/**
 * @param {WarningSettings} settings
 * @param {() => number} clock
 */
export const createAgencies = (settings, clock) => AGENCY_IDS.map((id) => ADAPTERS[id](settings[id], clock));
