import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { openPostgres } from './database.js';
import { describeError } from './errors.js';
import { keepHeapSmall } from './heap.js';
import { productionApple } from './providers/appleProduction.js';
import { liveWeather } from './providers/settings.js';

/** Starts the production server. @param {NodeJS.ProcessEnv} env */
export async function serve(env) {
  const config = readConfig(env);
  keepHeapSmall();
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
  const database = await openPostgres(config.DATABASE_URL).catch((error) => {
    throw new Error(`The database in DATABASE_URL cannot be opened (${describeError(error).cause})`);
  });
  const app = buildApp({
    db: database.db,
    clock: Date.now,
    apple,
    weather: liveWeather({ openMeteoKey: config.OPEN_METEO_API_KEY, airNowKey: config.AIRNOW_API_KEY }),
    gemini: { apiKey: config.GEMINI_API_KEY, model: config.GEMINI_MODEL },
    logger: { level: config.LOG_LEVEL },
    trustProxy: config.TRUST_PROXY,
  });
  return {
    url: await app.listen({ host: config.HOST, port: config.PORT }),
    async close() {
      await app.close();
      await database.close();
    },
  };
}
