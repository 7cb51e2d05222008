import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const libraryTest = createRequire(import.meta.url).resolve(
  '@apple/app-store-server-library/dist/tests/unit-tests/jws_verification.test.js',
);

/** Apple Root CA G3, which the library's own tests carry. */
export const appleRoot = Buffer.from(
  /REAL_APPLE_ROOT_BASE64_ENCODED = "(.+?)"/.exec(readFileSync(libraryTest, 'utf8'))[1],
  'base64',
);
