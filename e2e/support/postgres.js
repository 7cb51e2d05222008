import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { initdb } from './programs.js';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
const user = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : {};

/** For tests that do not stop the server, and so lose nothing if it never waits for its disk. */
const QUICK =
  '-c fsync=off -c synchronous_commit=off -c full_page_writes=off -c autovacuum=off -c max_connections=400';

/** A private PostgreSQL server on loopback that ends with this process. */
export async function startCluster(more = '') {
  const folder = mkdtempSync(join(tmpdir(), 'ai-weather-pg-'));
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const options = { ...user, cwd: folder };
  const pgCtl = join(dirname(realpathSync(initdb)), 'pg_ctl');
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' ${more}`;
  const control = (...words) => ['-D', 'data', '-l', 'log', '-w', '-o', settings, ...words];
  const run = (program, words) => promisify(execFile)(program, words, options);
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;

  await run(initdb, ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync']);
  let running = false;
  const start = () => run(pgCtl, control('start')).then(() => (running = true));
  await start();
  process.once('exit', () => {
    if (running) execFileSync(pgCtl, control('stop', '-m', 'immediate'), options);
    rmSync(folder, { recursive: true, force: true });
  });

  return {
    url,
    start,
    stop: () => run(pgCtl, control('stop', '-m', 'immediate')).then(() => (running = false)),
    /** Stops every process of the server, as a hung machine would, until the returned function is called. */
    freeze() {
      const [postmaster] = readFileSync(join(folder, 'data/postmaster.pid'), 'utf8').split('\n');
      process.kill(Number(postmaster), 'SIGSTOP');
      const signalChildren = (name) => execFileSync('pkill', [`-${name}`, '-P', postmaster]);
      signalChildren('STOP');
      return () => {
        signalChildren('CONT');
        process.kill(Number(postmaster), 'SIGCONT');
      };
    },
    createDatabase: () => createDatabaseAt(url),
  };
}

async function createDatabaseAt(url, name = `test_${randomUUID().slice(0, 8)}`, template = 'template1') {
  await queryAt(url, `create database ${name} template ${template}`);
  return url.replace(/\w+$/, name);
}

let durable;

/** The URL of a new, empty database on a server that is set up as a real one is. */
export const createDatabase = async () => (await (durable ??= startCluster())).createDatabase();

/** Starts the server that `copyTestDatabase` uses, and gives its URL. */
async function startTestCluster() {
  const { url } = await startCluster(QUICK);
  const { openPostgres } = await import('../../server/database.js');
  await (await openPostgres(await createDatabaseAt(url, 'migrated'))).close();
  return url;
}

/** Starts one for every process that this one starts. */
export async function shareTestCluster() {
  if (initdb) process.env.TEST_POSTGRES = await startTestCluster();
}

let shared = process.env.TEST_POSTGRES;

/** A copy of a migrated database, which is many times quicker to make than one of PGlite's. */
export async function copyTestDatabase() {
  const cluster = await (shared ??= startTestCluster());
  const url = await createDatabaseAt(cluster, undefined, 'migrated');
  return { url, drop: () => queryAt(cluster, `drop database ${url.split('/').at(-1)} with (force)`) };
}

/** The rows of a statement, on a connection of its own. */
export async function queryAt(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** Locks a table against everyone, until the returned function is called. */
export async function lockTable(url, table) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`begin; lock table ${table}`);
  return () => client.end();
}

/** A way to a database whose open connections can be made to hang, while new ones work. */
export async function startRelay(t, url) {
  const target = new URL(url);
  const sockets = [];
  const relay = createServer((client) => {
    const server = connect(Number(target.port), target.hostname);
    for (const socket of [client, server]) sockets.push(socket.on('error', () => {}));
    client.pipe(server).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  relay.unref();
  t.after(() => sockets.forEach((socket) => socket.unref()));
  return {
    url: url.replace(`:${target.port}/`, `:${relay.address().port}/`),
    hang: () => sockets.forEach((socket) => socket.unpipe().resume()),
  };
}
