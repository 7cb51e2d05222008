import { HOUR } from '../../src/services/weather/time.js';
import { startPushServer } from './pushes.js';

export const ZONES = 'https://api.weather.gov/zones';

export const boxAround = ({ lat, lon }, size = 0.2) => ({
  type: 'Polygon',
  coordinates: [
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([x, y]) => [lon + x * size, lat + y * size]),
  ],
});

let count = 0;

/** A constructed feature of NWS's feed. `vtec` is its action and series, such as "NEW.KBOU.TO.W.0001". */
export function nwsFeature({
  now,
  geometry = null,
  zones = [],
  vtec = 'NEW.KBOU.TO.W.0001',
  hours = 1,
  references = [],
  ...rest
}) {
  const [sent, ends] = [now, now + hours * HOUR].map((time) => new Date(time).toISOString());
  const start = vtec?.startsWith('NEW') ? `${sent.replace(/\D/g, '').slice(2, 8)}T0000Z` : '000000T0000Z';
  return {
    geometry,
    properties: {
      id: `urn:constructed:${++count}`,
      status: 'Actual',
      messageType: 'Alert',
      category: 'Met',
      urgency: 'Immediate',
      severity: 'Extreme',
      event: 'Tornado Warning',
      headline: 'Tornado Warning issued by NWS Denver CO',
      description: 'A tornado was seen.',
      instruction: 'Take cover now!',
      areaDesc: 'Denver, CO',
      affectedZones: zones.map((zone) => `${ZONES}/${zone}`),
      references: references.map((identifier) => ({ identifier })),
      parameters: vtec ? { VTEC: [`/O.${vtec}.${start}-000000T0000Z/`] } : {},
      ...{ sent, onset: sent, expires: ends, ends },
      ...rest,
    },
  };
}

/** A push server with both agencies. `zonesOf` gives a point's zones, such as "county/COC031". */
export async function startWarningServer(t, { zonesOf = () => ['forecast/XXZ000'], ...options } = {}) {
  const server = await startPushServer(t, { warnings: 'replay', ...options });

  /** `feed` is a list of features, or a whole reply. */
  function nwsSays(feed) {
    server.standIn.set('nws', ({ path }) => {
      if (!path.includes('/points/')) return Array.isArray(feed) ? { body: { features: feed } } : feed;
      const [lat, lon] = path.split('/').at(-1).split(',').map(Number);
      const [forecastZone, county] = zonesOf({ lat, lon }).map((zone) => `${ZONES}/${zone}`);
      return forecastZone ? { body: { properties: { forecastZone, county } } } : { status: 404 };
    });
  }
  if (!options.beside) nwsSays([]);

  /** Each of a user's places, with its warnings in full. */
  async function shownTo(user) {
    const { places, warnings } = (await user.call('GET', '/v1/warnings')).body;
    return places.map((place) => ({ ...place, warnings: place.warnings.map((index) => warnings[index]) }));
  }
  const namesFor = async (user) =>
    (await shownTo(user)).map(({ warnings }) => warnings.map(({ name }) => name).join());
  const feedReads = () => server.standIn.calls('nws').filter(({ path }) => path.includes('/alerts/'));
  return { ...server, nwsSays, shownTo, namesFor, feedReads };
}
