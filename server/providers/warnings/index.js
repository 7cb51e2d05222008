/** @import { Source } from '../../../src/services/contract/fields.js' */
import { createEccc } from './eccc.js';
import { createMeteoAlarm } from './meteoAlarm.js';
import { createNws } from './nws.js';

/**
 * The timeout is in milliseconds, and replaces the adapter's own.
 * @typedef {{ url: string, source: Source, userAgent: string, timeout?: number }} AgencySettings
 */

/**
 * An adapter gives one agency, or several whose ids begin with its own.
 * Where two may cover a place, the one that knows its areas comes first, since its answer is certain.
 */
const ADAPTERS = { nws: createNws, eccc: createEccc, meteoalarm: createMeteoAlarm };

export const ADAPTER_IDS = /** @type {(keyof typeof ADAPTERS)[]} */ (Object.keys(ADAPTERS));

/** @typedef {Record<keyof typeof ADAPTERS, AgencySettings> & { areaFiles?: import('./areaFiles.js').AreaFiles }} WarningSettings */

/** @param {{ METEOALARM_AREAS_FILE?: string, METEOALARM_ALIASES_FILE?: string }} settings */
export const areaFilesIn = ({ METEOALARM_AREAS_FILE: shapes, METEOALARM_ALIASES_FILE: aliases }) =>
  shapes ? { shapes, aliases } : undefined;

/**
 * The real agencies.
 * @param {string} contact NWS asks each caller for a way to reach them.
 * @param {Parameters<typeof areaFilesIn>[0]} files
 * @returns {WarningSettings}
 */
export function liveWarnings(contact, files) {
  const shared = { source: /** @type {const} */ ('live'), userAgent: `ai-weather-forecast (${contact})` };
  return {
    nws: { ...shared, url: 'https://api.weather.gov' },
    eccc: { ...shared, url: 'https://api.weather.gc.ca' },
    meteoalarm: { ...shared, url: 'https://feeds.meteoalarm.org' },
    areaFiles: areaFilesIn(files),
  };
}

/**
 * @param {WarningSettings} settings
 * @param {() => number} clock
 */
export const createAgencies = (settings, clock) =>
  ADAPTER_IDS.flatMap((id) => ADAPTERS[id](settings[id], clock));
