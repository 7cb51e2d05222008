import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { z } from 'zod';
import { DEFAULT_MODEL } from './providers/gemini.js';
import { readGoogleAccount } from './providers/googleAccount.js';
import { RATE_LIMITS } from './rateLimits.js';

const text = z.string('is missing').trim();

const file = text.transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue('names a file that cannot be read');
    return z.NEVER;
  }
});

/** For a file that is too large to hold, and is read later. */
const largeFile = text.refine((name) => existsSync(name), 'names a file that cannot be read');

/** @param {RegExp} pattern @param {string} description */
const shaped = (pattern, description) => text.regex(pattern, `must be ${description}`);

const googleAccount = file.transform((bytes, context) => {
  const account = readGoogleAccount(bytes.toString());
  if (!account) context.addIssue("must name a Google service account's JSON key");
  return account ?? z.NEVER;
});

/** As Play Console shows them, or in lower case, or with no colons. */
const fingerprints = text
  .transform((list) =>
    list
      .toUpperCase()
      .replaceAll(':', '')
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .refine(
    (entries) => entries.length > 0 && entries.every((entry) => /^[0-9A-F]{64}$/.test(entry)),
    'must list SHA-256 fingerprints',
  )
  .transform((entries) => entries.map((entry) => entry.replace(/..(?!$)/g, '$&:')));

/** Android needs all of these. With none, the server serves only iPhones. */
const androidSchema = z.object({
  PUBLIC_URL: shaped(/^https:\/\/[a-z0-9.-]+\/?$/i, 'an https:// address with no port or path').transform(
    (url) => url.toLowerCase().replace(/\/$/, ''),
  ),
  APPLE_SERVICES_ID: text,
  ANDROID_PACKAGE: shaped(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'a package name, such as com.example.app'),
  ANDROID_CERTIFICATE_SHA256: fingerprints,
  PLAY_SERVICE_ACCOUNT_FILE: googleAccount,
});
const ANDROID_SETTINGS = androidSchema.keyof().options;

/** The TLS proxy in front of the server stands on one of these, and no user on the internet does. */
const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

/** @param {string} entry An address, with or without a prefix length or netmask. */
function isProxy(entry) {
  const [, address = '', range] = /^([^/]+)(?:\/(.+))?$/.exec(entry) ?? [];
  const bits = { 4: 32, 6: 128 }[isIP(address)];
  if (!bits) return PRIVATE_NETWORKS.includes(entry);
  return range === undefined || isIP(range) === 4 || (/^[1-9]\d*$/.test(range) && Number(range) <= bits);
}

// Fastify would read a count of hops, such as 1, as an address that no proxy has.
const proxies = text
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .refine(
    (entries) => entries.length > 0 && entries.every(isProxy),
    'must list the addresses or ranges of the proxies, such as 10.0.0.0/8',
  );

/** Nothing here names a host of Apple's or Google's, or a root of trust that is not pinned, so no setting can bring in their stand-ins. */
const schema = z.object({
  DATABASE_URL: shaped(/^postgres(ql)?:\/\//, 'a postgres:// URL'),
  OPEN_METEO_API_KEY: text,
  AIRNOW_API_KEY: text,
  GEMINI_API_KEY: text,
  GEMINI_MODEL: text.default(DEFAULT_MODEL),
  APPLE_BUNDLE_ID: text,
  APPLE_APP_ID: shaped(/^\d+$/, 'a number').transform(Number),
  APPLE_TEAM_ID: text,
  APPLE_SIGN_IN_KEY_ID: text,
  APPLE_SIGN_IN_KEY_FILE: file,
  APP_STORE_ISSUER_ID: text,
  APP_STORE_KEY_ID: text,
  APP_STORE_KEY_FILE: file,
  APPLE_ROOT_CERTIFICATE_FILE: file,
  TOKEN_ENCRYPTION_KEY: shaped(/^[0-9a-f]{64}$/i, '64 hexadecimal digits').transform((hex) =>
    Buffer.from(hex, 'hex'),
  ),
  android: androidSchema.optional(),
  PLAY_NOTIFICATION_SENDER: text
    .toLowerCase()
    .pipe(z.email("must be a service account's address"))
    .optional(),
  FCM_SERVICE_ACCOUNT_FILE: googleAccount.optional(),
  RADAR_URL: shaped(/^https?:\/\/[^\s?#]+$/, 'an http:// or https:// address')
    .transform((url) => url.replace(/(\/public\/weather-maps\.json|\/+)$/, ''))
    .optional(),
  RADAR_PROVIDER: text
    .toLowerCase()
    .pipe(z.enum(['librewxr', 'rainviewer'], 'must be librewxr or rainviewer'))
    .optional(),
  BASE_MAP_URL: shaped(
    /^https:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})\S+$/,
    'an https:// address with {z}, {x} and {y}',
  ).optional(),
  BASE_MAP_CREDIT: text.optional(),
  WARNINGS_CONTACT: shaped(/^[!-'*-~]{3,200}$/, 'an email or web address').optional(),
  METEOALARM_AREAS_FILE: largeFile.optional(),
  METEOALARM_ALIASES_FILE: largeFile.optional(),
  BRIEFING_BUDGET: shaped(/^\d{1,9}$/, 'a number')
    .transform(Number)
    .default(RATE_LIMITS.pushedBriefings.points),
  SERVE_RUNS_JOBS: z.stringbool('must be true or false').default(true),
  HOST: text.default('127.0.0.1'),
  PORT: shaped(/^\d+$/, 'a number')
    .transform(Number)
    .pipe(z.number().max(65_535, 'must be at most 65535'))
    .default(8080),
  OPEN_METEO_CONCURRENCY: shaped(/^[1-9]\d{0,2}$/, 'a number from 1 to 999')
    .transform(Number)
    .optional(),
  TRUST_PROXY: proxies.default(PRIVATE_NETWORKS),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

/** The two providers' tiles look alike and mean different things, and a base map may not be shown without its credit. */
const withPairs = schema
  .refine((config) => !config.RADAR_URL || config.RADAR_PROVIDER, {
    path: ['RADAR_PROVIDER'],
    message: 'is missing',
  })
  .refine((config) => !config.BASE_MAP_URL || config.BASE_MAP_CREDIT, {
    path: ['BASE_MAP_CREDIT'],
    message: 'is missing',
  });

/** Names every missing or unusable setting at once, and never a value. @param {NodeJS.ProcessEnv} env */
export function readConfig(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  // Some hosts set PUBLIC_URL by themselves, so it alone does not ask for Android.
  const wantsAndroid = ANDROID_SETTINGS.some((name) => name !== 'PUBLIC_URL' && given[name]);
  const result = withPairs.safeParse({ ...given, android: wantsAndroid ? given : undefined });
  if (result.success) return result.data;
  const { issues } = result.error;
  const missing = issues.filter(({ message }) => message === 'is missing').map(({ path }) => path.at(-1));
  const faults = issues
    .filter(({ message }) => message !== 'is missing')
    .map(({ path, message }) => `${String(path.at(-1))} ${message}`);
  throw new Error(
    [missing.length && `Missing settings: ${missing.join(', ')}`, ...faults].filter(Boolean).join('; '),
  );
}
