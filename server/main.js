import { pino } from 'pino';
import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { openPostgres } from './database.js';
import { describeError } from './errors.js';
import { productionApple } from './providers/appleProduction.js';
import { productionFcm } from './providers/fcm.js';
import { productionPlay } from './providers/play.js';
import { liveWeather } from './providers/settings.js';
import { liveWarnings } from './providers/warnings/index.js';
import { RATE_LIMITS } from './rateLimits.js';
import { createServices } from './services.js';
import { startWorker } from './worker.js';

/**
 * Starts a production process: the jobs, and for `serve` the HTTP app too.
 * @param {'serve' | 'worker'} command
 * @param {NodeJS.ProcessEnv} env
 */
export async function startProduction(command, env) {
  const config = readConfig(env);
  const apple = productionApple({
    bundleId: config.APPLE_BUNDLE_ID,
    appAppleId: config.APPLE_APP_ID,
    teamId: config.APPLE_TEAM_ID,
    signInKeyId: config.APPLE_SIGN_IN_KEY_ID,
    signInPrivateKey: config.APPLE_SIGN_IN_KEY_FILE.toString(),
    storeIssuerId: config.APP_STORE_ISSUER_ID,
    storeKeyId: config.APP_STORE_KEY_ID,
    storePrivateKey: config.APP_STORE_KEY_FILE.toString(),
    rootCertificate: config.APPLE_ROOT_CERTIFICATE_FILE,
    tokenEncryptionKey: config.TOKEN_ENCRYPTION_KEY,
  });

  /**
   * @param {unknown} error
   * @returns {never}
   */
  function cannotOpen(error) {
    throw new Error(`The database in DATABASE_URL cannot be opened (${describeError(error).cause})`);
  }
  const database = await openPostgres(config.DATABASE_URL).catch(cannotOpen);
  const log = pino({ level: config.LOG_LEVEL });
  const android = config.android && {
    publicUrl: config.android.PUBLIC_URL,
    servicesId: config.android.APPLE_SERVICES_ID,
    packageName: config.android.ANDROID_PACKAGE,
    certificates: config.android.ANDROID_CERTIFICATE_SHA256,
    play: productionPlay(config.android.PLAY_SERVICE_ACCOUNT_FILE, config.PLAY_NOTIFICATION_SENDER),
  };
  if (!android) log.warn('PLAY_SERVICE_ACCOUNT_FILE is not set, so Android phones cannot sign in or pay.');
  const push = config.FCM_SERVICE_ACCOUNT_FILE ? productionFcm(config.FCM_SERVICE_ACCOUNT_FILE) : null;
  if (!push)
    log.warn('FCM_SERVICE_ACCOUNT_FILE is not set, so no push is sent. Alerts reach only the inbox.');
  const { RADAR_URL: url, RADAR_PROVIDER: provider, BASE_MAP_URL, BASE_MAP_CREDIT = '' } = config;
  if (!url) log.warn('RADAR_URL is not set, so there is no radar. Rain is timed by the forecast alone.');
  const contact = config.WARNINGS_CONTACT;
  if (!contact) log.warn('WARNINGS_CONTACT is not set, so there are no official warnings.');
  else if (!config.METEOALARM_AREAS_FILE || !config.METEOALARM_ALIASES_FILE)
    log.warn(
      'METEOALARM_AREAS_FILE and METEOALARM_ALIASES_FILE are not both set, so part of Europe has no official warnings.',
    );
  const baseMap = BASE_MAP_URL ? { url: BASE_MAP_URL, credit: BASE_MAP_CREDIT } : null;
  const services = createServices({
    database,
    clock: Date.now,
    log,
    push,
    radar: url && provider ? { url, provider, baseMap, source: 'live' } : null,
    warnings: contact ? liveWarnings(contact, config) : null,
    rateLimits: {
      ...RATE_LIMITS,
      pushedBriefings: { ...RATE_LIMITS.pushedBriefings, points: config.BRIEFING_BUDGET },
    },
    apple,
    android,
    weather: {
      ...liveWeather({ openMeteoKey: config.OPEN_METEO_API_KEY, airNowKey: config.AIRNOW_API_KEY }),
      concurrency: config.OPEN_METEO_CONCURRENCY,
    },
    gemini: { apiKey: config.GEMINI_API_KEY, model: config.GEMINI_MODEL },
  });

  const runsJobs = command === 'worker' || config.SERVE_RUNS_JOBS;
  const stopWorker = runsJobs ? await startWorker(services).catch(cannotOpen) : null;
  const app = command === 'serve' ? buildApp(services, config.TRUST_PROXY) : null;
  return {
    ready: (await app?.listen({ host: config.HOST, port: config.PORT })) ?? 'worker',
    async close() {
      await Promise.all([app?.close(), stopWorker?.()]);
      await services.close();
    },
  };
}
