import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { startApple } from '../../sandbox/apple/index.js';
import { passTime } from '../../sandbox/clock.js';
import { asDatabase, openPglite } from '../../sandbox/database.js';
import { startFcm, TOKEN_PREFIX } from '../../sandbox/fcm/index.js';
import { startPlay } from '../../sandbox/play/index.js';
import { perPoint, startProviders } from '../../sandbox/providers.js';
import { buildApp } from '../../server/app.js';
import { openPostgres } from '../../server/database.js';
import { JOBS } from '../../server/jobs.js';
import { RATE_LIMITS } from '../../server/rateLimits.js';
import { createServices } from '../../server/services.js';
import { runJob } from '../../server/worker.js';
import { copyTestDatabase } from './postgres.js';
import { initdb } from './programs.js';

export { needsPostgres, needsRecordings, recording } from './programs.js';

export const DENVER = {
  name: 'Denver',
  region: 'Colorado',
  country: 'United States',
  lat: 39.74,
  lon: -104.98,
};

/** The nth of many places, each in a cell of its own. */
export const placeNumber = (n) => ({
  name: `Place ${n}`,
  lat: 10 + (n % 500) / 10,
  lon: 20 + Math.floor(n / 500) / 10,
});

/** A clock that moves only when told to. */
export function testClock(start) {
  let time = new Date(start).getTime();
  return Object.assign(() => time, {
    advance: (span) => (time += span),
    set: (to) => (time = new Date(to).getTime()),
  });
}

let template;

async function clonePglite() {
  // Cloning is several times faster than a new database.
  template ??= openPglite(null).then(async ({ client }) => {
    const dump = await client.dumpDataDir('none');
    await client.close();
    return { PGlite: client.constructor, dump };
  });
  const { PGlite, dump } = await template;
  return asDatabase(await PGlite.create({ loadDataDir: dump }));
}

/** The provider stand-in, with its calls recorded and its answers under the test's control. */
async function startStandIn(clock) {
  const calls = [];
  const answers = new Map();
  const providers = await startProviders({
    clock,
    async answer(call) {
      calls.push(call);
      // A forecast that a test has constructed is not blended with the sample models.
      const isUnblended = call.provider === 'models' && answers.get('forecast');
      const answer = answers.get(call.provider) ?? (isUnblended ? { status: 404 } : undefined);
      const reply = await (typeof answer === 'function' ? answer(call) : answer);
      // A reply for one place serves each place of a batch.
      if (reply?.body?.latitude !== undefined) return { ...reply, ...perPoint(call.query, () => reply.body) };
      return (
        reply && {
          ...reply,
          body:
            typeof reply.body === 'string' || Buffer.isBuffer(reply.body)
              ? reply.body
              : JSON.stringify(reply.body ?? {}),
        }
      );
    },
  });
  return {
    ...providers,
    /** `answer` is {status?, body, headers?}, a function of the call that gives one, or undefined for sample data. */
    set: (provider, answer) => answers.set(provider, answer),
    answerOf: (provider) => answers.get(provider),
    hang: (provider) => answers.set(provider, () => new Promise(() => {})),
    calls: (provider) => calls.filter((call) => call.provider === provider),
  };
}

/**
 * The real app on real stand-ins, closed when the test ends.
 * - `database`: 'pglite', 'postgres' or a PostgreSQL URL. Without it, PostgreSQL where that is installed.
 * - `gemini`: true, or settings to merge, to use the stand-in as the model.
 * - `push`: true, or settings to merge, to send through the FCM stand-in.
 * - `radar`: true, or settings to merge, to use the stand-in as the radar provider.
 * - `warnings`: what to label the stand-in agencies' warnings as, such as 'replay'. Without it there are none.
 * - `areaFiles`: the paths of MeteoAlarm's shapes and aliases.
 * - `android`: true to serve Android phones, with the stand-in for Google Play.
 * - `beside`: an earlier server, whose PostgreSQL database, clock and stand-ins this one shares.
 * - `prepare`: called with the app before it is ready.
 */
export async function startServer(t, options = {}) {
  const { beside, now = '2027-01-05T20:00Z', rateLimits, gemini, weather, prepare } = options;
  const database = beside?.databaseUrl ?? options.database ?? (initdb ? 'postgres' : 'pglite');
  const copy = database === 'postgres' ? await copyTestDatabase() : null;
  const databaseUrl = copy?.url ?? (database === 'pglite' ? undefined : database);
  const clock = beside?.clock ?? options.clock ?? testClock(now);
  const [store, apple, standIn, fcm, play] = await Promise.all([
    databaseUrl ? openPostgres(databaseUrl, options.databaseTimeout) : clonePglite(),
    beside?.apple ?? startApple({ dir: null, clock }),
    beside?.standIn ?? startStandIn(clock),
    beside?.fcm ?? (options.push ? startFcm(clock) : undefined),
    beside?.play ?? (options.android ? startPlay({ dir: null, clock }) : undefined),
  ]);
  const logs = [];
  const services = createServices({
    database: store,
    clock,
    // A busy machine must not make a healthy provider look slow.
    weather: { ...standIn.weather, patience: 60_000, ...weather },
    apple: { ...apple.settings, ...options.apple },
    android: play?.settings,
    gemini: gemini
      ? { apiKey: 'stand-in-gemini-key', model: 'test-model', baseUrl: standIn.geminiUrl, ...gemini }
      : null,
    push: fcm ? { ...fcm.settings, ...options.push } : null,
    radar: options.radar ? { ...standIn.radar, timeout: 30_000, ...options.radar } : null,
    warnings: options.warnings
      ? { ...standIn.warnings(() => options.warnings, options.warningsTimeout), areaFiles: options.areaFiles }
      : null,
    rateLimits: { ...RATE_LIMITS, ...rateLimits },
    // The stand-in refuses to blend a constructed forecast, which is no fault of the server's.
    log: pino(
      { level: 'trace' },
      { write: (line) => line.includes('"models: HTTP 404"') || logs.push(line) },
    ),
  });
  const app = buildApp(services, options.trustProxy);
  await prepare?.(app, { apple, clock, fcm, play });
  const closers = [];
  t.after(async () => {
    await Promise.all(closers.map((close) => close()));
    // A stand-in that was handed in is closed by whoever started it.
    const own = Object.entries({ standIn, apple, fcm, play }).filter(([name]) => !beside?.[name]);
    await Promise.all(own.map(([, started]) => started?.close()));
    await app.close();
    await services.close();
    await copy?.drop();
  });

  /** Requests with a bearer token, or with none. */
  const callWith = (token) => async (method, url, payload, more) => {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...more };
    const response = await app.inject({ method, url, payload, headers });
    return { status: response.statusCode, headers: response.headers, body: response.body && response.json() };
  };

  async function signIn(signInOptions) {
    const session = await apple.signIn(app, signInOptions);
    const call = callWith(session.token);
    const addPlace = async (place = DENVER) => (await call('POST', '/v1/places', place)).body.place;
    async function allowPush(device) {
      const token = device?.token ?? TOKEN_PREFIX + randomUUID();
      await call('PUT', '/v1/device', { permission: 'granted', hour12: false, token, ...device });
      return token;
    }
    return { ...session, call, addPlace, allowPush };
  }

  /** Runs every job once, as a worker does each minute. */
  async function runJobs() {
    for (const job of JOBS) await runJob(services, job, new AbortController().signal);
  }

  return {
    app,
    services,
    runJobs,
    /** Moves the clock on, running the jobs whenever they have work. */
    pass: (span) => passTime(services, clock.advance, span),
    fcm,
    play,
    db: store.db,
    databaseUrl,
    apple,
    standIn,
    clock,
    logs,
    signIn,
    callWith,
    closers,
  };
}

export const TOKYO = { name: 'Tokyo', region: 'Tokyo', country: 'Japan', lat: 35.69, lon: 139.69 };
export const LISBON = { name: 'Lisbon', region: 'Lisbon', country: 'Portugal', lat: 38.72, lon: -9.13 };
