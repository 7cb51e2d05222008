import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../../e2e/support/server.js';

async function start(t, options) {
  const server = await startServer(t, options);
  const user = await server.signIn();
  return { ...server, search: (query) => user.call('POST', '/v1/search', { query }) };
}

test('the right city comes first, however it is typed', async (t) => {
  const { search } = await start(t);
  const cases = {
    Maine: [
      'Portland, Maine',
      'portland me',
      'PORTLAND,ME',
      'Portland  maine usa',
      'Portland, Mai',
      'Portland; M.E.',
      'portland，me',
    ],
    Oregon: ['Portland', 'portland or', 'Portland,', 'Portland, Narnia'],
    England: [' London, UK ', 'london england', 'London, U.K.', '\tLondon\u00a0GB\n'],
    Ontario: ['London, ON', 'london canada'],
    'New York': ['new york ny', 'New York, NY, USA'],
    'São Paulo': ['sao paulo', 'Sa\u0303o Paulo, Brazil'],
  };
  for (const [region, queries] of Object.entries(cases)) {
    for (const query of queries) assert.equal((await search(query)).body.results[0]?.region, region, query);
  }
});

test('a cut name brings nothing that was not meant', async (t) => {
  const { search } = await start(t);
  assert.deepEqual((await search('New Atlantis')).body.results, []);
  assert.deepEqual((await search(', ,')).body.results, []);
});

test('a query is text, is cached, and has limits', async (t) => {
  const { search, standIn } = await start(t);
  await search('a&count=1#b');
  await search('A&count=1#B');
  assert.deepEqual(
    standIn.calls('geocoding').map(({ query }) => [query.get('name'), query.getAll('count')]),
    [['a&count=1#b', ['10']]],
  );
  for (const query of [' a ', 'x'.repeat(121)]) assert.match((await search(query)).body.message, /^query: /);
});

test('a provider that hangs, fails or sends rubbish is an error, not an empty result', async (t) => {
  const { search, standIn } = await start(t, { weather: { timeout: 500 } });
  for (const fault of [
    () => new Promise(() => {}),
    { status: 503 },
    { body: '{"results":[{' },
    { body: { results: 'none' } },
    { body: { error: true } },
  ]) {
    standIn.set('geocoding', fault);
    assert.equal((await search('Paris')).status, 502);
  }
  standIn.set('geocoding', undefined);
  assert.equal((await search('Paris')).body.results.length, 1);
});

/** A provider that knows places by these names, as the real one does by their other spellings. */
function knowing(names) {
  return ({ query }) => ({
    body: {
      results: names[query.get('name').toLowerCase()]?.map(([name, admin1, country, more], n) => ({
        name,
        admin1,
        country,
        latitude: n,
        longitude: n,
        ...more,
      })),
    },
  });
}

test('the right city comes first though its stored name is not the typed one', async (t) => {
  const { search, standIn } = await start(t);
  standIn.set(
    'geocoding',
    knowing({
      tromso: [
        ['Tromso', 'Free State', 'South Africa'],
        ['Tromsø', 'Troms', 'Norway'],
      ],
      frankfurt: [
        ['Frankfurt am Main', 'Hesse', 'Germany'],
        ['Frankfurt', 'Bavaria', 'Germany'],
      ],
      newcastle: [
        ['Newcastle', 'New South Wales', 'Australia'],
        ['Newcastle upon Tyne', 'England', 'United Kingdom'],
      ],
      roma: [
        ['Roma', 'Texas', 'United States'],
        ['Rome', 'Lazio', 'Italy'],
      ],
    }),
  );
  const cases = {
    'Tromso Norway': 'Tromsø',
    'Frankfurt Germany': 'Frankfurt am Main',
    'Newcastle England': 'Newcastle upon Tyne',
    'Roma Italy': 'Rome',
    'roma, ITALY': 'Rome',
  };
  for (const [query, name] of Object.entries(cases)) {
    const { results, unmatched } = (await search(query)).body;
    assert.deepEqual([results[0]?.name, unmatched], [name, null], query);
  }
});

test('words that describe none of the results are named', async (t) => {
  const { search } = await start(t);
  for (const query of ['Paris, Texas', 'Paris Texas']) {
    const { results, unmatched } = (await search(query)).body;
    assert.deepEqual([results[0].country, unmatched], ['France', 'Texas']);
  }
  assert.equal((await search('Paris, France')).body.unmatched, null);
});

test('namesakes get the district that tells them apart, and a mountain its height', async (t) => {
  const { search, standIn } = await start(t);
  const twin = (more) => ['Au', 'Tyrol', 'Austria', { elevation: 700, feature_code: 'PPL', ...more }];
  standIn.set(
    'geocoding',
    knowing({
      au: [
        twin({ admin2: 'Imst', admin3: 'Sölden' }),
        twin({ admin2: 'Schwaz', admin3: 'Tux' }),
        twin({ admin2: 'Schwaz', admin3: 'Zell', feature_code: 'MT', elevation: 2100 }),
      ],
    }),
  );
  assert.deepEqual(
    (await search('Au')).body.results.map(({ county, elevation }) => [county, elevation]),
    [
      ['Imst', null],
      ['Tux', null],
      ['Zell', 2100],
    ],
  );
});

test("a state's short form, as a newspaper writes it, is a match", async (t) => {
  const { search } = await start(t);
  const unmatched = async (query) => (await search(query)).body.unmatched;
  assert.deepEqual(
    [await unmatched('denver colo'), await unmatched('Portland, Orgn.'), await unmatched('denver texas')],
    [null, null, 'texas'],
  );
});
