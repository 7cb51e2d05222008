// One seeded week against the real server. It ends with an error at the first push that the oracle finds wrong or missing.
// Usage: node e2e/stories/story.js SEED
import assert from 'node:assert/strict';
import { fcmError } from '../../sandbox/fcm/errors.js';
import { GALE, LIVE, THUNDER } from '../support/pushes.js';
import { seeded } from '../support/randomWeather.js';
import { boxAround, nwsFeature, startWarningServer } from '../support/warnings.js';
import { createOracle } from './oracle.js';
import { createWorld, PEOPLE, TOWNS } from './world.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const START = Date.parse('2027-01-05T00:00Z');
const WEEK = 7 * 24 * HOUR;
const UNSTABLE = { cape: 3000, lifted_index: -6 };
const SWITCHES = { pushWind: true, pushThunder: true, pushWarnings: true, pushAdvisories: false };

const random = seeded(Number(process.argv[2]));
const cleanups = [];
const server = await startWarningServer(
  { after: (cleanup) => cleanups.push(cleanup) },
  { ...LIVE, now: START, days: 10, warnings: 'live' },
);
const { clock, fcm } = server;
const world = createWorld(random, clock);

fcm.answer = () => (world.isFcmDown ? fcmError('UNAVAILABLE') : undefined);
server.forecastIs(({ day, hour, lat }) => {
  const stamp = START + (day * 24 + hour) * HOUR;
  const here = world.hazards.filter(
    ({ town, isHidden }) => !isHidden && Math.abs(TOWNS[town].lat - lat) < 0.025,
  );
  const parts = here.map(({ kind, start, end, gust, isSure }) => {
    // A stamp closes the hour of a gust or of rain, and opens that of unstable air.
    if (!isSure) return stamp >= start && stamp < end && UNSTABLE;
    return stamp > start && stamp <= end && (kind === 'gale' ? { ...GALE, wind_gusts_10m: gust } : THUNDER);
  });
  return Object.assign({}, ...parts);
});

function featureOf({ serial, name, towns, start, end, isRaised, isCancelled, changedAt }) {
  const action = isCancelled ? 'CAN' : changedAt === start ? 'NEW' : 'CON';
  const feature = nwsFeature({
    now: changedAt,
    hours: (end - changedAt) / HOUR,
    id: `urn:story:${serial}.${changedAt}`,
    event: name,
    onset: new Date(start).toISOString(),
    instruction: `Take care ${serial}.`,
    vtec: `${action}.KBOU.XX.W.${String(serial).padStart(4, '0')}`,
    geometry: {
      type: 'MultiPolygon',
      coordinates: towns.map((town) => boxAround(TOWNS[town], 0.05).coordinates),
    },
  });
  if (isRaised) feature.properties.parameters.tornadoDamageThreat = ['CATASTROPHIC'];
  return feature;
}

const pointIn = (town, north = 0) => ({
  name: town,
  timezone: 'UTC',
  ...TOWNS[town],
  lat: TOWNS[town].lat + north,
});

const people = [];
for (const { name, saved, visits } of PEOPLE) {
  const device = visits ? [{ ...pointIn(visits[0]), isDeviceLocation: true }] : [];
  const user = await server.subscriber({
    subject: name,
    places: [...saved.map((town) => pointIn(town)), ...device],
  });
  const places = user.places.map(({ id, name: town }) => ({ id, town, bell: true }));
  const person = { name, user, visits, places, switches: { ...SWITCHES }, allowsPushes: true };
  people.push(Object.assign(person, { oracle: createOracle(world, person) }));
}

/** What is off is soon turned on again, so that most of the week is watched. */
const isOnNext = (isOn) => !isOn || random() < 0.6;

const personTurns = [
  function flipSwitch({ user, switches }) {
    for (const name of Object.keys(switches)) switches[name] = isOnNext(switches[name]);
    return user.call('PATCH', '/v1/account', switches);
  },
  async function flipBells({ user, places }) {
    for (const place of places) {
      place.bell = isOnNext(place.bell);
      await user.call('PATCH', `/v1/places/${place.id}`, { alertsEnabled: place.bell });
    }
  },
  function flipPermission(person) {
    person.allowsPushes = isOnNext(person.allowsPushes);
    const permission = person.allowsPushes ? 'granted' : 'denied';
    return person.user.allowPush({ token: person.user.pushToken, permission });
  },
];

function travel() {
  const { user, visits, places } = random.pick(people.filter((person) => person.visits));
  const town = (places.at(-1).town = random.pick(visits));
  return user.call('PUT', '/v1/places/device', pointIn(town, random.pick([0, 0.02])));
}

let judged = 0;

/** Lets time pass with the world as it now is. */
async function live(minutes) {
  const from = clock();
  server.nwsSays(world.warnings.filter(({ end }) => end > from).map(featureOf));
  // The feed is read at the next minute.
  clock.advance(MINUTE);
  await server.pass((minutes - 1) * MINUTE);
  for (const { at, message } of fcm.accepted.slice(judged)) {
    const person = people.find(({ user }) => user.pushToken === message.token);
    assert.ok(person.allowsPushes, `${person.name} was sent a push without permission`);
    person.oracle.hear(message.notification, at);
  }
  judged = fcm.accepted.length;
  for (const { oracle } of people) oracle.judge(from, clock());
}

while (clock() < START + WEEK) {
  const chance = random();
  if (chance < 0.55) world.turnWeather();
  else if (chance < 0.7) await random.pick(personTurns)(random.pick(people));
  else if (chance < 0.8) await travel();
  else {
    // Half of all warnings meet an outage, and change while they wait.
    world.isFcmDown = random() < 0.5;
    world.issueWarning();
    for (let turn = 0; turn < 3; turn++) {
      await live(random.pick([1, 3]));
      await random.pick([world.turnWarning, world.turnWarning, travel])();
    }
    await live(3);
    world.isFcmDown = false;
    await live(5);
  }
  await live(random.pick([10, 30, 60]));
}

assert.deepEqual(
  server.logs.filter((line) => !line.includes('push not sent')),
  [],
);
const count = (kind) => people.reduce((sum, { oracle }) => sum + oracle.heard[kind].length, 0);
console.log(JSON.stringify({ hazards: count('hazards'), warnings: count('warnings') }));
for (const cleanup of cleanups) await cleanup();
