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

/** A private PostgreSQL server on loopback that ends with this process. */
export async function startCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'ai-weather-pg-'));
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const options = { ...user, cwd: folder };
  const pgCtl = join(dirname(realpathSync(initdb)), 'pg_ctl');
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
  const control = (...words) => ['-D', 'data', '-l', 'log', '-w', '-o', settings, ...words];
  const run = (program, words) => promisify(execFile)(program, words, options);
  const urlOf = (name) => `postgres://postgres@127.0.0.1:${port}/${name}`;

  await run(initdb, ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync']);
  let running = false;
  const start = () => run(pgCtl, control('start')).then(() => (running = true));
  await start();
  process.once('exit', () => {
    if (running) execFileSync(pgCtl, control('stop', '-m', 'immediate'), options);
    rmSync(folder, { recursive: true, force: true });
  });

  return {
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
    /** The URL of a new, empty database. */
    async createDatabase() {
      const name = `test_${randomUUID().slice(0, 8)}`;
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`);
      await client.end();
      return urlOf(name);
    },
  };
}

let shared;

/** The URL of a new, empty database on a server that this process's tests share. */
export const createDatabase = async () => (await (shared ??= startCluster())).createDatabase();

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
