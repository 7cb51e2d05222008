import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { querySchema } from '../src/services/contract/questions.js';
import { outlookOf } from '../src/services/weather/outlook/outlook.js';
import { presentText } from '../src/services/weather/statements/present.js';
import { HOUR } from '../src/services/weather/time.js';
import { areaFilesOf, capAlert, capPolygon, coded } from './support/europe.js';
import { constructedModels, constructedReply, modelsBeside } from './support/forecasts.js';
import { homeOf, METRIC } from './support/home.js';
import { modelReply } from './support/model.js';
import { DENVER, startServer } from './support/server.js';
import { boxAround, nwsFeature, startWarningServer } from './support/warnings.js';
import { mutationsOf, rateLimits } from './support/mutations.js';

test('no reply of any weather provider or the model gives a 500, or a forecast that the phone cannot read', async (t) => {
  const { standIn, signIn, clock, logs } = await startServer(t, { rateLimits, gemini: true });
  const user = await signIn();
  const { id } = await user.addPlace();
  const valid = {
    'air-quality': { current: { us_aqi: 40 } },
    airnow: [{ nowcastAQI: 49, reportingAgency: 'Agency' }],
    geocoding: {
      results: [
        {
          name: 'Denver',
          latitude: 39.7,
          longitude: -105,
          timezone: 'UTC',
          admin1: 'Colorado',
          country_code: 'US',
        },
      ],
    },
    gemini: modelReply(
      JSON.stringify({
        sunnyDay: {
          position: 1,
          wording: 'sunnyDay.1',
          advice: 'none',
        },
      }),
    ),
  };
  let accepted = 0;

  for (let seed = 0; seed < 300; seed++) {
    const now = clock.advance(HOUR);
    for (const [provider, body] of Object.entries({
      ...valid,
      forecast: constructedReply({ now, days: 3 }),
      models: constructedModels(
        modelsBeside(() => ({}), 1),
        { now, days: 3 },
      ),
    })) {
      standIn.set(provider, { body: fc.sample(mutationsOf(body), { seed, numRuns: 1 })[0] });
    }
    const replies = [
      await user.call('GET', '/v1/overviews'),
      await user.call('GET', `/v1/places/${id}/forecast`),
      await user.call('POST', `/v1/places/${id}/insights/briefing`),
      await user.call('POST', '/v1/search', { query: `Denver ${seed}` }),
    ];
    for (const { status } of replies)
      assert.ok(status === 200 || status === 502, `seed ${seed}: ${status} ${logs.at(-1)}`);
    const snapshot = replies[1].body;
    if (snapshot.fetchedAt !== now) continue;
    accepted++;
    const { rain, storm, offers } = homeOf(outlookOf(snapshot, now));
    const briefing = presentText(offers.briefing, replies[2].body, METRIC).text;
    assert.doesNotMatch([rain, storm, briefing].join(), /NaN|undefined|Infinity|[{}]/);
  }
  assert.ok(accepted > 30, `only ${accepted} replies were accepted`);
  assert.deepEqual(
    logs.filter((line) => line.includes('frames')),
    [],
  );
});

test('no feed of an agency fails a job or a request, or costs the warning beside it', async (t) => {
  const { subscriber, clock, nwsSays, standIn, runJobs, namesFor, logs } = await startWarningServer(t, {
    rateLimits,
  });
  const toronto = { name: 'Toronto', lat: 43.65, lon: -79.38 };
  const ada = await subscriber({ places: [DENVER, toronto] });
  for (let seed = 0; seed < 150; seed++) {
    const now = clock.advance(60_000);
    const mutated = (valid) => JSON.parse(fc.sample(mutationsOf(valid), { seed, numRuns: 1 })[0]);
    const tornado = { now, geometry: boxAround(DENVER), zones: ['forecast/XXZ000'] };
    const [start, end] = [now, now + HOUR].map((time) => new Date(time).toISOString());
    const properties = {
      id: `${seed}_a`,
      alert_code: 'FRW',
      alert_type: 'warning',
      alert_name_en: 'freezing rain warning',
      alert_text_en: 'Ice.',
      feature_id: 'a',
      status_en: 'issued',
      publication_datetime: start,
      expiration_datetime: end,
    };
    nwsSays([
      nwsFeature({ ...tornado, event: 'Sound Warning' }),
      mutated(nwsFeature({ ...tornado, vtec: 'NEW.KBOU.SV.W.0002' })),
    ]);
    standIn.set('eccc', { body: { features: [mutated({ geometry: boxAround(toronto), properties })] } });
    await runJobs();
    assert.match((await namesFor(ada))[0], /Sound Warning/);
  }
  assert.deepEqual(
    logs.filter((line) => line.includes('frames')),
    [],
  );
});

test("no alert of MeteoAlarm, and no reply about a place's height, fails a job or costs the alert beside it", async (t) => {
  const berlin = { name: 'Berlin', lat: 52.52, lon: 13.41 };
  const { subscriber, clock, standIn, runJobs, namesFor, logs } = await startWarningServer(t, {
    rateLimits,
    areaFiles: areaFilesOf({ DE001: boxAround(berlin) }),
  });
  const ada = await subscriber({ places: [berlin] });
  let added;
  for (let seed = 0; seed < 150; seed++) {
    const now = clock.advance(5 * 60_000);
    const mutated = (valid) => JSON.parse(fc.sample(mutationsOf(valid), { seed, numRuns: 1 })[0]);
    const area = coded('DE001', { polygon: [capPolygon(boxAround(berlin))], altitude: 0, ceiling: 9000 });
    const fog = { now, type: '4; Fog', areas: [area], hours: 0.05 };
    const warnings = [
      capAlert({ now, areas: [coded('DE001')], hours: 0.05 }),
      mutated(capAlert({ ...fog, updates: capAlert(fog) })),
    ];
    standIn.set('meteoalarm', { body: { warnings } });
    standIn.set('heights', { body: JSON.stringify(mutated({ elevation: 35 })) });
    if (added) await ada.call('DELETE', `/v1/places/${added.id}`);
    added = await ada.addPlace({ ...berlin, lat: berlin.lat + 0.02 + seed / 1000 });
    await runJobs();
    for (const names of await namesFor(ada)) assert.match(names, /orange wind warning/, `seed ${seed}`);
  }
  assert.ok(standIn.calls('heights').length > 10);
  assert.deepEqual(
    logs.filter((line) => /frames|52\.5|Berlin/.test(line)),
    [],
  );
});

test('no reading of a question by the model gives a 500, or a query that the phone cannot read', async (t) => {
  const { standIn, signIn, clock, logs } = await startServer(t, {
    rateLimits,
    gemini: true,
  });
  const user = await signIn();
  const valid = { topic: 'rain', form: 'whether', places: ['Köln'], whens: [{ days: 1 }] };
  let accepted = 0;
  for (const reading of fc.sample(mutationsOf(valid), { seed: 5, numRuns: 180 })) {
    clock.advance(60_000);
    standIn.set('gemini', { body: modelReply(reading) });
    const { status, body } = await user.call('POST', '/v1/questions', { text: 'Regnet es morgen in Köln?' });
    assert.equal(status, 200, reading);
    if (body.query && querySchema.parse(body.query)) accepted++;
  }
  assert.ok(accepted > 0);
  assert.doesNotMatch(logs.join(), /frames|Regnet|Köln/);
});
