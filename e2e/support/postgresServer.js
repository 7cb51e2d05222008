// A process on PostgreSQL with the stand-ins, to be killed or measured from outside.
// Arguments: the database's URL, and a folder for the Apple stand-in.
// WEATHER, PUSH, RADAR, GEMINI and WARNINGS hold providers' settings as JSON. ONLY is `http` or `jobs`.
// APPLE holds the settings of a stand-in that runs elsewhere, from `v8.serialize` in base64.
// CLOCK_FILE holds the clock's offset, and is read again on SIGUSR2.
import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { pino } from 'pino';
import { startApple } from '../../sandbox/apple/index.js';
import { startProviders } from '../../sandbox/providers.js';
import { buildApp } from '../../server/app.js';
import { openPostgres } from '../../server/database.js';
import { RATE_LIMITS } from '../../server/rateLimits.js';
import { createServices } from '../../server/services.js';
import { startWorker } from '../../server/worker.js';

const [databaseUrl, dir] = process.argv.slice(2);
const { env } = process;
const {
  WEATHER = '{}',
  PUSH = 'null',
  GEMINI = 'null',
  RADAR = 'null',
  WARNINGS = 'null',
  APPLE,
  ONLY,
  CLOCK_FILE,
} = env;

const readOffset = () => (CLOCK_FILE ? Number(readFileSync(CLOCK_FILE, 'utf8')) : 0);
let offset = readOffset();
process.on('SIGUSR2', () => (offset = readOffset()));
const clock = () => Date.now() + offset;

const [database, apple, providers] = await Promise.all([
  openPostgres(databaseUrl),
  startApple({ dir, clock }),
  startProviders({ clock }),
]);
const { pushedBriefings, ...ofUsers } = RATE_LIMITS;
const services = createServices({
  database,
  clock,
  apple: APPLE ? deserialize(Buffer.from(APPLE, 'base64')) : apple.settings,
  weather: { ...providers.weather, ...JSON.parse(WEATHER) },
  gemini: JSON.parse(GEMINI),
  radar: JSON.parse(RADAR),
  push: JSON.parse(PUSH),
  warnings: JSON.parse(WARNINGS),
  log: pino({ level: 'warn' }),
  rateLimits: {
    pushedBriefings,
    // The limits are counted as usual, but a load must not reach them.
    ...Object.fromEntries(Object.entries(ofUsers).map(([name, limit]) => [name, { ...limit, points: 1e9 }])),
  },
});
if (ONLY !== 'http') await startWorker(services);
const app = buildApp(services);
app.register(apple.routes, { prefix: '/sandbox' });
console.log(`Ready: ${ONLY === 'jobs' ? 'worker' : await app.listen({ host: '127.0.0.1', port: 0 })}`);
