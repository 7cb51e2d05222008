import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DENVER, needsRecordings, recording, startServer } from '../../e2e/support/server.js';
import { daysOf } from '../../src/services/weather/outlook/days.js';
import { hoursOf } from '../../src/services/weather/outlook/hours.js';
import { nextTwoHours } from '../../src/services/weather/outlook/nextTwoHours.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { stormRisk } from '../../src/services/weather/outlook/storm.js';
import { addDays, formatClock } from '../../src/services/weather/time.js';

/** Serves recordings through the real adapters. */
async function replay(t, files, now) {
  const server = await startServer(t, { now });
  for (const [provider, [name, status]] of Object.entries(files)) {
    server.standIn.set(provider, { status, body: recording(`${provider}/${name}.json`) });
  }
  const user = await server.signIn();
  async function forecast(place = DENVER) {
    const { status, body } = await user.call('GET', `/v1/places/${(await user.addPlace(place)).id}/forecast`);
    return { status, snapshot: body, outlook: status === 200 && outlookOf(body, server.clock()) };
  }
  const search = async (query) =>
    (await user.call('POST', '/v1/search', { query })).body.results.map(({ name, region, country }) =>
      [name, region, country].join('|'),
    );
  return { ...server, user, forecast, search };
}

const forecastOf = async (t, name, now) => (await replay(t, { forecast: [name] }, now)).forecast();

describe('forecast recordings', needsRecordings, () => {
  test('Sydney', async (t) => {
    const { outlook } = await forecastOf(t, 'sydney-16-days-clock-change', '2026-10-01T21:45+10:00');
    const { temp, condition, isDay, uv } = outlook.present;
    assert.deepEqual(
      { temp, condition, isDay, uv },
      { temp: 19.7, condition: 'overcast', isDay: false, uv: null },
    );
    assert.equal(hoursOf(outlook, 24).length, 24);
    assert.equal(nextTwoHours(outlook).state, 'unknown');
    assert.equal(stormRisk(outlook).peak, null);
    const days = daysOf(outlook);
    assert.deepEqual(
      days.map((day) => day.date),
      Array.from({ length: 16 }, (_, index) => addDays('2026-10-01', index)),
    );
    assert.equal(formatClock(days[3].sunrise, outlook.zone, false), '06:28');
  });

  test('Sydney has no 02:00 on the night of the clock change', async (t) => {
    const { outlook } = await forecastOf(t, 'sydney-16-days-clock-change', '2026-10-04T00:00+10:00');
    assert.deepEqual(
      hoursOf(outlook, 3).map((hour) => formatClock(hour.start, outlook.zone, false)),
      ['00:00', '01:00', '03:00'],
    );
  });

  test('New York: drizzle at −13.8 °C is not plain drizzle', async (t) => {
    const { outlook } = await forecastOf(t, 'new-york-freezing-drizzle', '2026-02-06T16:30-05:00');
    assert.equal(outlook.present.temp, -1.4);
    assert.equal(nextTwoHours(outlook).state, 'unknown');
    const cold = hoursOf(outlook, 24).find((hour) => hour.start === Date.parse('2026-02-07T10:00-05:00'));
    assert.equal(cold.condition, 'coldDrizzle');
    const days = daysOf(outlook);
    assert.deepEqual([days.length, days[1].condition], [7, 'coldDrizzle']);
  });

  test('Enschede, whose hours are all past', async (t) => {
    const { outlook } = await forecastOf(t, 'enschede-null-lifted-index', '2026-10-03T12:30+02:00');
    assert.deepEqual([outlook.present.temp, daysOf(outlook).length], [17.7, 3]);
    assert.deepEqual([hoursOf(outlook, 168), stormRisk(outlook).peak], [[], null]);
  });

  test('Enschede without a lifted index is low, on partial data', async (t) => {
    const { outlook } = await forecastOf(t, 'enschede-null-lifted-index', '2026-10-02T22:00Z');
    const { peak, partial } = stormRisk(outlook);
    assert.deepEqual([peak.level, partial, outlook.present.temp], ['low', true, 11.8]);
  });

  test('a null last day is a failure on that day, and unknown the day before', async (t) => {
    assert.equal((await forecastOf(t, 'enschede-null-last-day', '2026-10-18T20:00Z')).status, 502);
    const { outlook } = await forecastOf(t, 'enschede-null-last-day', '2026-10-17T12:00Z');
    assert.deepEqual(
      daysOf(outlook).map((day) => [day.date, day.high]),
      [
        ['2026-10-17', 18.3],
        ['2026-10-18', null],
      ],
    );
  });

  test('US units are refused, and the cause is logged', async (t) => {
    const server = await replay(t, { forecast: ['toronto-us-units'] }, '2026-03-05T21:00-05:00');
    assert.equal((await server.forecast()).status, 502);
    assert.match(server.logs.join(), /temperature_2m: the unit is not °C/);
  });

  test('a reply for two places fills two rows', async (t) => {
    const { user } = await replay(t, { forecast: ['two-places-current'] }, '2026-10-01T01:30Z');
    await user.addPlace({ name: 'Tokyo', lat: 35.69, lon: 139.69 });
    await user.addPlace({ name: 'Reykjavík', lat: 64.14, lon: -21.9 });
    const { body } = await user.call('GET', '/v1/overviews');
    assert.deepEqual(
      body.map(({ zone, snapshot }) => {
        const { temp, condition } = outlookOf(snapshot, snapshot.fetchedAt).present;
        return [zone.name, temp, condition];
      }),
      [
        ['Asia/Tokyo', 24, 'mostlyClear'],
        ['Atlantic/Reykjavik', 10.7, 'overcast'],
      ],
    );
  });
});

describe('air quality recordings', needsRecordings, () => {
  const GLOBAL = { aqi: 66, source: 'global', agency: null };
  const airOf = async (t, airnow, place) =>
    (await (await replay(t, { airnow, 'air-quality': ['new-york'] })).forecast(place)).snapshot.air;

  test("AirNow's highest pollutant wins, with its agency", async (t) => {
    assert.deepEqual(await airOf(t, ['napa']), {
      aqi: 49,
      source: 'regional',
      agency: 'Bay Area Air District',
    });
  });

  test('Berlin has its pollen by the hour, and only the kinds that it has any of', async (t) => {
    const { hourly } = JSON.parse(recording('air-quality/pollen-berlin.json'));
    const { forecast } = await replay(t, { 'air-quality': ['pollen-berlin'] }, '2026-10-01T08:00Z');
    const { air, airHours } = (await forecast({ name: 'Berlin', lat: 52.52, lon: 13.41 })).snapshot;
    const present = Object.entries(hourly)
      .filter(([name, counts]) => name !== 'time' && counts.some((count) => count >= 0.5))
      .map(([name]) => name.replace('_pollen', ''));
    assert.deepEqual(
      [air, airHours.start, airHours.aqi, Object.keys(airHours.pollen)],
      [null, Date.parse('2026-10-01'), [], present],
    );
  });

  test('no monitor, a bad key or a place abroad gives the global value', async (t) => {
    assert.deepEqual(await airOf(t, ['no-monitors']), GLOBAL);
    assert.deepEqual(await airOf(t, ['bad-key', 401]), GLOBAL);
    assert.deepEqual(await airOf(t, ['napa'], { name: 'Paris', lat: 48.85, lon: 2.35 }), GLOBAL);
  });
});

describe('geocoding recordings', needsRecordings, () => {
  test('London keeps its order, unless the query says which one', async (t) => {
    const { search } = await replay(t, { geocoding: ['london'] });
    assert.equal((await search('London'))[0], 'London|England|United Kingdom');
    assert.equal((await search('london ky'))[0], 'London|Kentucky|United States');
    assert.equal((await search('London, Canada'))[0], 'London|Ontario|Canada');
  });

  test('" London, UK " finds nothing whole, and London by its name', async (t) => {
    const { search, standIn } = await replay(t, {});
    standIn.set('geocoding', ({ query }) => ({
      body: recording(`geocoding/${query.get('name') === 'London' ? 'london' : 'no-results'}.json`),
    }));
    assert.equal((await search(' London, UK '))[0], 'London|England|United Kingdom');
  });

  test('namesakes in one state get their counties', async (t) => {
    const { user } = await replay(t, { geocoding: ['anchorage'] });
    const { results } = (await user.call('POST', '/v1/search', { query: 'Anchorage' })).body;
    const counties = results.filter(({ region }) => region === 'Maryland').map(({ county }) => county);
    assert.deepEqual(counties.map((county) => county.replace(' County', '')).sort(), [
      'Anne Arundel',
      'Talbot',
    ]);
  });

  test('"New" gives ten results', async (t) => {
    assert.equal((await (await replay(t, { geocoding: ['new'] })).search('New')).length, 10);
  });

  test('absent results and fields are empty', async (t) => {
    assert.deepEqual(await (await replay(t, { geocoding: ['no-results'] })).search('Nowhere'), []);
    const { search } = await replay(t, { geocoding: ['missing-fields'] });
    assert.deepEqual(await search('any'), [
      'Antarctica||',
      'Île MacMurdo||',
      'Atlantic Point|Maine|United States',
    ]);
  });
});
