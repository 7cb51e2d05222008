// A server process on PostgreSQL with the stand-ins, to be killed or measured from outside.
// Arguments: the database's URL, and a folder for the Apple stand-in. WEATHER holds provider settings as JSON.
import { pino } from 'pino';
import { startApple } from '../../sandbox/apple/index.js';
import { startProviders } from '../../sandbox/providers.js';
import { buildApp } from '../../server/app.js';
import { openPostgres } from '../../server/database.js';
import { RATE_LIMITS } from '../../server/rateLimits.js';
import { createServices } from '../../server/services.js';
import { startWorker } from '../../server/worker.js';

const [databaseUrl, dir] = process.argv.slice(2);
const clock = Date.now;
const [database, apple, providers] = await Promise.all([
  openPostgres(databaseUrl),
  startApple({ dir, clock }),
  startProviders({ clock }),
]);
const services = createServices({
  database,
  clock,
  apple: apple.settings,
  weather: { ...providers.weather, ...JSON.parse(process.env.WEATHER ?? '{}') },
  gemini: null,
  log: pino({ level: 'warn' }),
  // The limits are counted as usual, but a load must not reach them.
  rateLimits: Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [name, { ...limit, points: 1e9 }]),
  ),
});
await startWorker(services);
const app = buildApp(services);
app.register(apple.routes, { prefix: '/sandbox' });
console.log(`Ready: ${await app.listen({ host: '127.0.0.1', port: 0 })}`);
