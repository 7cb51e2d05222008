/** @import { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core' */
/** @import { ConstructorOptions } from 'pg-boss' */
/** @import { Health } from '../src/services/contract/health.js' */
import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { ApiError } from './errors.js';

/**
 * A connection or a transaction, on either driver.
 * @typedef {PgDatabase<PgQueryResultHKT>} Database
 */

/**
 * @typedef {object} OpenDatabase
 * @property {Database} db
 * @property {() => Health['pool']} pool
 * @property {ConstructorOptions} jobStore How pg-boss reaches the same database.
 * @property {() => Promise<void>} close
 */

export const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

const MIGRATION_LOCK = 7_415_001;
const POOL_SIZE = 10;
const JOB_POOL_SIZE = 3;

/** The longest wait for a connection, and for a statement. */
export const DATABASE_TIMEOUT = 5000;

/** A lost connection fails its query, which is reported there; unheard, the event would end the process. */
const ignoreLostConnection = () => {};

/**
 * Servers that start together take turns at this.
 * @param {string} connectionString
 */
async function migrateInTurn(connectionString) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT });
  client.on('error', ignoreLostConnection);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

/**
 * Drizzle's own version loses the connection when BEGIN fails, and returns it to the pool when ROLLBACK fails,
 * where the next caller's writes would join a transaction that is never committed.
 * @param {pg.Pool} pool
 * @returns {Database['transaction']}
 */
const safeTransactions = (pool) => async (work, config) => {
  const client = await pool.connect();
  try {
    const result = await drizzle(client).transaction(work, config);
    client.release();
    return result;
  } catch (error) {
    // One of our refusals gets here only after a ROLLBACK that worked. Any other error closes the connection.
    client.release(!(error instanceof ApiError));
    throw error;
  }
};

/**
 * Connects and migrates.
 * @param {string} connectionString
 * @param {number} [timeout] Replaces DATABASE_TIMEOUT.
 * @returns {Promise<OpenDatabase>}
 */
export async function openPostgres(connectionString, timeout = DATABASE_TIMEOUT) {
  await migrateInTurn(connectionString);
  const connection = {
    connectionString,
    connectionTimeoutMillis: timeout,
    keepAlive: true,
    // For a database that has stopped answering. The connection is then closed, and a new one is tried.
    query_timeout: timeout + 1000,
  };
  const pool = new pg.Pool({
    ...connection,
    max: POOL_SIZE,
    // PostgreSQL cancels a slow statement itself, so that it cannot take effect after we have reported a failure.
    statement_timeout: timeout,
    // It also frees the locks of a server that has stopped answering.
    idle_in_transaction_session_timeout: 2 * timeout,
  });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));
  return {
    db: Object.assign(drizzle(pool), { transaction: safeTransactions(pool) }),
    pool: () => ({ max: POOL_SIZE, open: pool.totalCount, idle: pool.idleCount, waiting: pool.waitingCount }),
    jobStore: { ...connection, max: JOB_POOL_SIZE },
    close: () => pool.end(),
  };
}
