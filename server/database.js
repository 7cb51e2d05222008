/** @import { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core' */
import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

/** A connection or a transaction, on either driver. @typedef {PgDatabase<PgQueryResultHKT>} Database */

export const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

const MIGRATION_LOCK = 7_415_001;

/** A lost connection fails its query, which is reported there; unheard, the event would end the process. */
const ignoreLostConnection = () => {};

/**
 * Connects and migrates. Servers that start together take turns at the migration.
 * @param {string} connectionString @returns {Promise<{ db: Database, close: () => Promise<void> }>}
 */
export async function openPostgres(connectionString) {
  const migrator = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  migrator.on('error', ignoreLostConnection);
  await migrator.connect();
  try {
    await migrator.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(migrator), { migrationsFolder });
  } finally {
    await migrator.end();
  }

  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000, query_timeout: 10_000 });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));
  return { db: drizzle(pool), close: () => pool.end() };
}
