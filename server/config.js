import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { DEFAULT_MODEL } from './providers/gemini.js';

const text = z.string('is missing').trim();

const file = text.transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue('names a file that cannot be read');
    return z.NEVER;
  }
});

/** @param {RegExp} pattern @param {string} description */
const shaped = (pattern, description) => text.regex(pattern, `must be ${description}`);

/** Nothing here names a host or a root of trust that is not pinned, so no setting can bring in a stand-in. */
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
  HOST: text.default('127.0.0.1'),
  PORT: shaped(/^\d+$/, 'a number')
    .transform(Number)
    .pipe(z.number().max(65_535, 'must be at most 65535'))
    .default(8080),
  TRUST_PROXY: text.optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

/** Names every missing or unusable setting at once, and never a value. @param {NodeJS.ProcessEnv} env */
export function readConfig(env) {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim())),
  );
  if (result.success) return result.data;
  const { issues } = result.error;
  const missing = issues.filter(({ message }) => message === 'is missing').map(({ path }) => path[0]);
  const faults = issues
    .filter(({ message }) => message !== 'is missing')
    .map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(
    [missing.length && `Missing settings: ${missing.join(', ')}`, ...faults].filter(Boolean).join('; '),
  );
}
