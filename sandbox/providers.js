/** @import { AddressInfo } from 'node:net' */
/** @import { RadarSettings } from '../server/providers/radar.js' */
/** @import { WeatherSettings } from '../server/providers/settings.js' */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { radarReply } from './radar/provider.js';
import { sampleRadar } from './radar/sample.js';
import { sampleWarnings } from './warnings/standIn.js';
import { sampleAirQuality, sampleForecast, sampleSearch } from './weather/sample.js';
import { sampleModels } from './weather/otherModels.js';

/** @typedef {{ status?: number, body: string | Buffer, headers?: Record<string, string> }} Reply */
/** @typedef {{ provider: string, origin: string, path: string, query: URLSearchParams, body: string, userAgent?: string }} Call */

/** @param {URLSearchParams} query */
export function pointsOf(query) {
  const longitudes = String(query.get('longitude')).split(',');
  return String(query.get('latitude'))
    .split(',')
    .map((lat, index) => ({ lat: Number(lat), lon: Number(longitudes[index]) }));
}

/**
 * Answers as Open-Meteo does: with an object for one point, and an array for several.
 * @param {URLSearchParams} query
 * @param {(point: { lat: number, lon: number }) => unknown} replyFor
 * @returns {Reply}
 */
export function perPoint(query, replyFor) {
  const replies = pointsOf(query).map(replyFor);
  return { body: JSON.stringify(replies.length === 1 ? replies[0] : replies) };
}

const SAMPLE_HEIGHT = 100;

/**
 * The other models and the ground's height are asked for at the forecast's address, but are answered on their own.
 * @param {URL} url
 */
function providerOf({ pathname, searchParams: query }) {
  const [, first] = pathname.split('/');
  if (query.get('models')?.includes(',')) return 'models';
  return first === 'forecast' && !query.has('hourly') && !query.has('timezone') ? 'heights' : first;
}

/** @param {Call} call @param {number} now @returns {Reply} */
function sampleReply(call, now) {
  const { provider, query } = call;
  if (provider === 'radar') return radarReply(call, sampleRadar(now));
  if (['nws', 'eccc', 'meteoalarm'].includes(provider)) return sampleWarnings(call, now);
  if (provider === 'heights') return perPoint(query, () => ({ elevation: SAMPLE_HEIGHT }));
  if (provider === 'geocoding') return { body: JSON.stringify(sampleSearch(query.get('name') ?? '')) };
  if (provider === 'airnow')
    return { body: JSON.stringify({ WebServiceError: [{ Message: 'No sample monitors' }] }) };
  if (provider === 'air-quality') return perPoint(query, (point) => sampleAirQuality(point, query, now));
  if (provider === 'forecast') return perPoint(query, (point) => sampleForecast(point, query, now));
  if (provider === 'models') return perPoint(query, (point) => sampleModels(point, query, now));
  return { status: 404, body: '{}' };
}

/**
 * Stands in for the weather, radar and warning providers and Gemini on loopback, so that the real adapters run. It answers with
 * sample weather wherever `answer` has nothing to say.
 * @param {{ clock: () => number, answer?: (call: Call) => Reply | undefined | Promise<Reply | undefined> }} options
 */
export async function startProviders({ clock, answer }) {
  const server = createServer(async (request, response) => {
    try {
      const url = new URL(request.url ?? '/', 'http://127.0.0.1');
      const call = {
        provider: providerOf(url),
        origin: `http://127.0.0.1:${request.socket.localPort}`,
        path: url.pathname,
        query: url.searchParams,
        body: await text(request),
        userAgent: request.headers['user-agent'],
      };
      const { status = 200, body, headers } = (await answer?.(call)) ?? sampleReply(call, clock());
      response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(body);
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${/** @type {AddressInfo} */ (server.address()).port}`;

  /** @type {WeatherSettings} */
  const weather = {
    forecastUrl: `${url}/forecast`,
    geocodingUrl: `${url}/geocoding`,
    airQualityUrl: `${url}/air-quality`,
    airNow: { url: `${url}/airnow`, apiKey: 'stand-in-airnow-key' },
    sourceAt: () => 'sample',
    searchSource: 'sample',
  };
  return {
    weather,
    /** @type {RadarSettings} */
    radar: { provider: 'librewxr', url: `${url}/radar`, source: 'sample', baseMap: null },
    /**
     * @param {(agency: string) => import('../src/services/contract/fields.js').Source} sourceOf
     * @param {number} [timeout]
     * @returns {import('../server/providers/warnings/index.js').WarningSettings}
     */
    warnings: (sourceOf, timeout) => ({
      nws: { url: `${url}/nws`, source: sourceOf('nws'), userAgent: 'stand-in', timeout },
      eccc: { url: `${url}/eccc`, source: sourceOf('eccc'), userAgent: 'stand-in', timeout },
      meteoalarm: {
        url: `${url}/meteoalarm`,
        source: sourceOf('meteoalarm'),
        userAgent: 'stand-in',
        timeout,
      },
    }),
    geminiUrl: `${url}/gemini`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
