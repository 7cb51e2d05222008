import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, test } from 'node:test';
import { TOKEN_PREFIX } from '../sandbox/fcm/index.js';
import { JOBS } from '../server/jobs.js';
import { appleRoot } from './support/appleRoot.js';
import { eventually } from './support/eventually.js';
import { createDatabase, queryAt } from './support/postgres.js';
import { callAt, launch, scratchFolder, subscribeAt } from './support/processes.js';
import { needsPostgres, root } from './support/programs.js';
import { DENVER } from './support/server.js';

const readJson = (name) => JSON.parse(readFileSync(join(root, name), 'utf8'));
const manifest = readJson('package.json');

/** The files that npm would pack, outside the checkout, with nothing to import but the declared dependencies. */
function install() {
  const folder = scratchFolder();
  const [{ files }] = JSON.parse(
    execFileSync('npm', ['pack', '--dry-run', '--json', '--ignore-scripts', '--offline'], {
      cwd: root,
      stdio: 'pipe',
    }),
  );
  for (const { path } of files) cpSync(join(root, path), join(folder, path));
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(root, 'node_modules', name), link);
  }
  return join(folder, manifest.bin['ai-weather']);
}

const cli = install();

test('the package answers --help and --version, and pulls in no React Native', async () => {
  assert.match((await launch([cli, '--help'])).output(), /^Usage: ai-weather local/);
  assert.equal((await launch([cli, '--version'])).output(), `${manifest.version}\n`);
  const installed = Object.entries(readJson('package-lock.json').packages).filter(
    ([, { dev, devOptional }]) => !dev && !devOptional,
  );
  assert.deepEqual(
    installed.map(([path]) => path).filter((path) => /node_modules\/(@?react|@?expo)/.test(path)),
    [],
  );
});

test('the package serves the app, a forecast, radar and a push in local mode', async (t) => {
  const server = await launch([cli, 'local', '--offline', '--port', '0'], { cwd: scratchFolder() });
  t.after(() => server.stop());
  const [, script] = /<script src="(.+?)"/.exec(await (await fetch(server.url)).text());
  assert.equal((await fetch(server.url + script)).status, 200);
  const call = callAt(server.url, (await subscribeAt(server.url)).token);
  const { place } = (await call('POST', '/v1/places', DENVER)).body;
  assert.equal((await call('GET', `/v1/places/${place.id}/forecast`)).body.days.condition.length, 16);
  assert.equal((await call('GET', `/v1/places/${place.id}/radar`)).body.series.dbz.length, 61);
  assert.equal(
    (await fetch(`${server.url}${(await call('GET', '/v1/radar')).body.tiles}/names/7/26/48`)).status,
    200,
  );
  await call('PUT', '/v1/device', {
    token: TOKEN_PREFIX + randomUUID(),
    permission: 'granted',
    hour12: false,
  });
  assert.equal((await call('POST', '/v1/device/test')).status, 204);
  const { body: pushes } = await call('GET', '/sandbox/pushes');
  assert.ok(pushes.some(({ message }) => message.data.kind === 'test'));
});

/** Runs a production command with exactly the settings that 0.1 asked for, and any others given. */
async function production(t, command, settings) {
  const folder = scratchFolder();
  const file = (name, content) => (writeFileSync(join(folder, name), content), join(folder, name));
  const key = file(
    'key.p8',
    generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );
  const noNetwork = file(
    'noNetwork.mjs',
    "globalThis.fetch = async () => { console.log('OUTBOUND'); throw new Error(); };",
  );
  const named = [
    'OPEN_METEO_API_KEY',
    'AIRNOW_API_KEY',
    'GEMINI_API_KEY',
    'APPLE_BUNDLE_ID',
    'APPLE_TEAM_ID',
    'APPLE_SIGN_IN_KEY_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
  ];
  const env = {
    ...Object.fromEntries(named.map((name) => [name, 'made-up'])),
    DATABASE_URL: await createDatabase(),
    APPLE_APP_ID: '1',
    APPLE_SIGN_IN_KEY_FILE: key,
    APP_STORE_KEY_FILE: key,
    APPLE_ROOT_CERTIFICATE_FILE: file('root.cer', appleRoot),
    TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('hex'),
    PORT: '0',
    ...settings,
  };
  const started = await launch(['--import', noNetwork, cli, command], { env });
  t.after(() => started.stop());
  return { ...started, databaseUrl: env.DATABASE_URL };
}

describe('in production', needsPostgres, () => {
  test('serve starts with its jobs, calls nobody, offers no sandbox and shuts down gracefully', async (t) => {
    const server = await production(t, 'serve');
    const call = callAt(server.url);
    await eventually(async () => {
      const { status, database, pool, worker } = (await call('GET', '/v1/health')).body;
      assert.deepEqual([status, database, pool.max, worker.status], ['ok', 'ok', 10, 'ok']);
    });
    for (const path of ['/', '/sandbox/store/products']) assert.equal((await call('GET', path)).status, 404);
    assert.equal((await call('GET', '/v1/places')).status, 401);
    assert.equal(await server.stop(), 0);
    assert.doesNotMatch(server.output(), /OUTBOUND|made-up/);
  });

  test('worker runs the jobs and serves nothing', async (t) => {
    const worker = await production(t, 'worker');
    await eventually(async () =>
      assert.equal((await queryAt(worker.databaseUrl, 'table job_runs')).length, JOBS.length),
    );
    assert.equal(await worker.stop(), 0);
    assert.match(
      worker.output(),
      /^.*PLAY_SERVICE_ACCOUNT_FILE is not set.*\n.*FCM_SERVICE_ACCOUNT_FILE is not set.*\n.*RADAR_URL is not set.*\n.*WARNINGS_CONTACT is not set.*\nReady: worker\n$/,
    );
  });

  test('Android, pushes and radar are turned on by their settings, which are checked at start', async (t) => {
    const account = join(scratchFolder(), 'account.json');
    const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    });
    writeFileSync(
      account,
      JSON.stringify({ project_id: 'made-up', client_email: 'a@made-up.example', private_key: key }),
    );
    const settings = {
      FCM_SERVICE_ACCOUNT_FILE: account,
      RADAR_URL: 'https://radar.example/',
      RADAR_PROVIDER: 'LibreWXR',
      WARNINGS_CONTACT: 'ops@weather.example',
      PUBLIC_URL: 'https://Weather.example/',
      APPLE_SERVICES_ID: 'com.example.web',
      ANDROID_PACKAGE: 'com.example.app',
      ANDROID_CERTIFICATE_SHA256: ` ${'ab'.repeat(32)}, ${Array(32).fill('CD').join(':')}`,
      PLAY_SERVICE_ACCOUNT_FILE: account,
    };
    const server = await production(t, 'serve', { ...settings, SERVE_RUNS_JOBS: 'false' });
    assert.doesNotMatch(server.output(), /is not set/);
    assert.equal((await callAt(server.url)('GET', '/v1/radar')).status, 401);
    const [{ target }] = (await callAt(server.url)('GET', '/.well-known/assetlinks.json')).body;
    assert.deepEqual(
      target.sha256_cert_fingerprints,
      ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':')),
    );
    const { url } = (await callAt(server.url)('POST', '/v1/auth/web/start', { secretHash: '0'.repeat(64) }))
      .body;
    assert.match(
      url,
      /^https:\/\/appleid.apple.com\/auth\/authorize\?.*redirect_uri=https%3A%2F%2Fweather.example%2Fauth/,
    );
    assert.deepEqual(
      await queryAt(server.databaseUrl, "select from pg_namespace where nspname = 'pgboss'"),
      [],
    );

    for (const [change, message] of [
      [
        { FCM_SERVICE_ACCOUNT_FILE: join(root, 'package.json') },
        /FCM_SERVICE_ACCOUNT_FILE must name a Google service account/,
      ],
      [{ APPLE_SERVICES_ID: '', PUBLIC_URL: '' }, /Missing settings: PUBLIC_URL, APPLE_SERVICES_ID/],
      [{ PUBLIC_URL: 'http://weather.example' }, /PUBLIC_URL must be an https/],
      [{ RADAR_PROVIDER: '' }, /Missing settings: RADAR_PROVIDER/],
      [{ BASE_MAP_URL: 'https://map.example/{z}/{x}/{y}.png' }, /Missing settings: BASE_MAP_CREDIT/],
    ])
      assert.match((await production(t, 'serve', { ...settings, ...change })).output(), message);
  });

  test("behind a proxy, one client's flood keeps nobody else from signing in", async (t) => {
    const { url } = await production(t, 'serve');
    const statusFor = async (client) =>
      (await fetch(`${url}/v1/auth/nonce`, { method: 'POST', headers: { 'x-forwarded-for': client } }))
        .status;
    // The proxy adds the true address after whatever the client claims.
    for (let n = 0; n < 120; n++) assert.equal(await statusFor(`198.51.100.${n}, 203.0.113.1`), 200);
    assert.deepEqual([await statusFor('203.0.113.1'), await statusFor('203.0.113.2')], [429, 200]);
  });

  test('a TRUST_PROXY that names no proxy is refused', async (t) => {
    for (const TRUST_PROXY of ['1', 'true', '0.0.0.0/0', '10.0.0.0/33', 'proxy.example', ',']) {
      const { code, output } = await production(t, 'serve', { TRUST_PROXY });
      assert.equal(code, 1, TRUST_PROXY);
      assert.match(output(), /TRUST_PROXY must list the addresses/);
    }
    assert.ok((await production(t, 'serve', { TRUST_PROXY: '10.0.0.0/8 , ::1,loopback' })).url);
  });
});
