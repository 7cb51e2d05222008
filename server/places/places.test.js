import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DENVER, needsPostgres, placeNumber, startServer } from '../../e2e/support/server.js';

async function start(t, options) {
  const server = await startServer(t, options);
  const user = await server.signIn();
  const add = (place) => user.call('POST', '/v1/places', place);
  const names = async () => (await user.call('GET', '/v1/places')).body.map((place) => place.name);
  const fill = async (count) => {
    for (let n = 0; n < count; n++) await add(placeNumber(n));
  };
  return { server, ...user, add, names, fill };
}

const DEVICE = { name: 'My location', lat: 40.5, lon: -105.5, isDeviceLocation: true };

test('the 51st place is refused, before any duplicate is looked for; the device counts', async (t) => {
  const { add, names, fill } = await start(t);
  await fill(50);
  for (const place of [DENVER, placeNumber(0), DEVICE]) {
    const { status, body } = await add(place);
    assert.deepEqual([status, body.message], [409, 'Limit of 50 places reached']);
  }
  assert.equal((await names()).length, 50);
});

test('ten simultaneous adds at 49 places, through two servers, make 50', needsPostgres, async (t) => {
  const { server, token, names, fill } = await start(t, { database: 'postgres' });
  const servers = [server, await startServer(t, { beside: server })];
  await fill(49);
  const replies = await Promise.all(
    Array.from({ length: 10 }, (_, n) =>
      servers[n % 2].callWith(token)('POST', '/v1/places', placeNumber(100 + n)),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...Array(9).fill(409)]);
  assert.equal((await names()).length, 50);
});

test('a point within 500 m is refused by the name of the saved place, also across longitude 180', async (t) => {
  const { add, names } = await start(t);
  await add(DENVER);
  await add({ name: 'Taveuni', lat: -16.8, lon: 179.999 });
  assert.equal(
    (await add({ ...DENVER, name: 'Near', lat: DENVER.lat + 0.0027 })).body.message,
    'Already saved as Denver',
  );
  assert.equal(
    (await add({ name: 'Across', lat: -16.8, lon: -179.999 })).body.message,
    'Already saved as Taveuni',
  );
  await add({ ...DENVER, name: 'Further', lat: DENVER.lat + 0.005 });
  assert.deepEqual(await names(), ['Denver', 'Taveuni', 'Further']);
});

test('there is one device place, and it may move onto a saved place', async (t) => {
  const { add, call, names } = await start(t);
  await add(DEVICE);
  await add(DENVER);
  assert.equal((await call('PUT', '/v1/places/device', { ...DENVER, name: 'Downtown' })).status, 200);
  assert.deepEqual(await names(), ['Downtown', 'Denver']);
  await add(DEVICE);
  assert.deepEqual(await names(), ['My location', 'Denver']);
});

test('a move of over 1 km changes coordinates, name, zone and forecast together, under the same id', async (t) => {
  const { addPlace, call } = await start(t);
  const before = await addPlace(DEVICE);
  await call('GET', `/v1/places/${before.id}/forecast`);
  const move = async (position) => (await call('PUT', '/v1/places/device', position)).body.place;
  assert.deepEqual(await move({ ...DEVICE, name: 'Next door', lat: DEVICE.lat + 0.008 }), before);

  const after = await move({ name: 'Tokyo', lat: 35.69, lon: 139.69 });
  assert.deepEqual(
    [after.name, after.lat, after.timezone, after.isDeviceLocation],
    ['Tokyo', 35.69, 'Asia/Tokyo', true],
  );
  assert.equal((await call('GET', `/v1/places/${after.id}/forecast`)).body.zone.name, 'Asia/Tokyo');
  assert.deepEqual([after.id, after.revision], [before.id, before.revision + 1]);
  const late = await call('GET', `/v1/places/${before.id}/forecast?revision=${before.revision}`);
  assert.deepEqual([late.status, late.body.code], [409, 'place_moved']);
});

test("another server never sends a moved place its old point's forecast", needsPostgres, async (t) => {
  const here = await startServer(t, { database: 'postgres' });
  const there = await startServer(t, { beside: here });
  const user = await here.signIn();
  const { id } = await user.addPlace(DEVICE);
  const zoneThere = async (query) =>
    (await there.callWith(user.token)('GET', `/v1/places/${id}/forecast${query}`)).body.zone.name;
  assert.equal(await zoneThere('?revision=0'), 'America/Denver');
  await user.call('PUT', '/v1/places/device', { name: 'Tokyo', lat: 35.69, lon: 139.69 });
  assert.equal(await zoneThere('?revision=1'), 'Asia/Tokyo');
  await user.call('PUT', '/v1/places/device', DENVER);
  assert.equal(await zoneThere(''), 'America/Denver');
});

test('a late move does not revive a deleted device place', async (t) => {
  const { addPlace, call, names } = await start(t);
  await call('DELETE', `/v1/places/${(await addPlace(DEVICE)).id}`);
  assert.equal((await call('PUT', '/v1/places/device', DENVER)).status, 404);
  assert.deepEqual(await names(), []);
});

test('a reorder from a stale list loses and revives nothing', async (t) => {
  const { add, call, names, fill } = await start(t);
  await fill(3);
  const stale = (await call('GET', '/v1/places')).body.map((place) => place.id);
  await call('DELETE', `/v1/places/${stale[1]}`);
  await add(DENVER);
  await call('PUT', '/v1/places/order', { ids: stale.reverse() });
  assert.deepEqual(await names(), ['Place 2', 'Place 0', 'Denver']);
});

test('a place can be put back where it was', async (t) => {
  const { add, names, fill } = await start(t);
  await fill(2);
  await add({ ...DENVER, index: 1 });
  assert.deepEqual(await names(), ['Place 0', 'Denver', 'Place 1']);
});

test('a bad request names its field, and text stays text', async (t) => {
  const { add, call, names } = await start(t);
  for (const [field, value] of [
    ['lat', 91],
    ['lon', '5'],
    ['name', ' '],
    ['name', 'a\0b'],
    ['region', 'x'.repeat(121)],
    ['timezone', 'Mars/Olympus'],
  ]) {
    const { status, body } = await add({ ...DENVER, [field]: value });
    assert.equal(status, 400);
    assert.match(body.message, new RegExp(`^${field}: `));
  }
  assert.match((await call('DELETE', '/v1/places/denver')).body.message, /^id: /);
  assert.equal((await add({ ...DENVER, padding: 'x'.repeat(40_000) })).status, 413);
  const name = `<b>"O'Fallon"</b>; drop table places`;
  await add({ ...DENVER, name });
  assert.deepEqual(await names(), [name]);
});
