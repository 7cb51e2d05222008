import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';

/**
 * Makes one query of the reads that are asked for in the same turn. The busier the server, the more it saves.
 * @template Row
 * @param {{ execute: (values: { keys: readonly string[] }) => Promise<Row[]> }} query Prepared with `isAnyKey`.
 * @param {(row: Row) => unknown} keyOf
 * @returns {(key: string) => Promise<Row[]>}
 */
export function batchReads(query, keyOf) {
  /** @type {DataLoader<string, Row[]>} */
  const loader = new DataLoader(
    async (keys) => {
      const rows = await query.execute({ keys });
      return keys.map((key) => rows.filter((row) => keyOf(row) === key));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key);
}

/** @param {import('drizzle-orm').Column} column */
export const isAnyKey = (column) => sql`${column} = any(${sql.placeholder('keys')})`;
