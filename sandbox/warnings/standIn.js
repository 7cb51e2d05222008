/** @import { Call, Reply } from '../providers.js' */
import { countriesAt } from '../../server/zones.js';
import { floorTo, HOUR } from '../../src/services/weather/time.js';

const LASTS = 6 * HOUR;
const WORDS = {
  headline: 'This is a sample, not a real warning.',
  description:
    'No agency has issued this. It is here so that the screens and the push for a warning can be tried.',
  instruction: 'There is nothing to do.',
};
const ZONES = 'https://nws.invalid/zones';

/** A box around Miami. */
const AREA = [
  [
    [-80.5, 25.5],
    [-80.05, 25.5],
    [-80.05, 26.05],
    [-80.5, 26.05],
    [-80.5, 25.5],
  ],
];

/**
 * A made-up warning in the form of NWS's feed. A new one begins every six hours.
 * @param {number} now
 */
function sampleFeed(now) {
  const start = floorTo(now, LASTS);
  const [sent, ends] = [start, start + LASTS].map((time) => new Date(time).toISOString());
  const properties = {
    id: `sample.${start}`,
    status: 'Actual',
    messageType: 'Alert',
    severity: 'Moderate',
    event: 'Sample Flood Warning',
    areaDesc: 'Around Miami, as a sample',
    ...{ ...WORDS, sent, expires: ends, ends },
  };
  return { features: [{ geometry: { type: 'Polygon', coordinates: AREA }, properties }] };
}

/**
 * The same for Manchester, in the form of MeteoAlarm's.
 * @param {number} now
 */
function sampleAlert(now) {
  const start = floorTo(now, LASTS);
  const [sent, expires] = [start, start + LASTS].map((time) => new Date(time).toISOString());
  const info = {
    ...{ ...WORDS, language: 'en-GB', expires },
    area: [
      {
        areaDesc: 'Around Manchester, as a sample',
        polygon: ['53.3,-2.55 53.3,-1.95 53.65,-1.95 53.65,-2.55 53.3,-2.55'],
      },
    ],
    parameter: [
      { valueName: 'awareness_level', value: '3; orange; Severe' },
      { valueName: 'awareness_type', value: '1; Wind' },
    ],
  };
  return { alert: { identifier: `sample.${start}`, status: 'Actual', msgType: 'Alert', sent, info: [info] } };
}

/**
 * NWS's answer about a point.
 * @param {Call} call
 * @param {string} [zone] The address of the zone that it lies in. Without one, it lies in a zone that no feed names.
 * @returns {Reply}
 */
export function pointReply({ path }, zone = `${ZONES}/forecast/XXZ000`) {
  const [lat, lon] = String(path.split('/').at(-1)).split(',').map(Number);
  const isInside = countriesAt({ lat, lon }).includes('US');
  return isInside
    ? { body: JSON.stringify({ properties: { forecastZone: zone } }) }
    : { status: 404, body: '{}' };
}

/**
 * @param {Call} call
 * @param {number} now
 * @returns {Reply}
 */
export function sampleWarnings(call, now) {
  if (call.path.includes('/points/')) return pointReply(call);
  if (call.provider === 'meteoalarm')
    return {
      body: JSON.stringify({ warnings: call.path.endsWith('united-kingdom') ? [sampleAlert(now)] : [] }),
    };
  return { body: JSON.stringify(call.provider === 'nws' ? sampleFeed(now) : { features: [] }) };
}
