// For jobs, which work on many rows at once.
import { sql } from 'drizzle-orm';

/**
 * @template Item
 * @param {Item[]} items
 * @param {number} size
 */
export const batchesOf = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/**
 * The `set` of an upsert that gives these columns their new values, so that one statement can update many rows.
 * @param {Record<string, { name: string }>} columns
 */
export const replacing = (columns) =>
  Object.fromEntries(
    Object.entries(columns).map(([key, { name }]) => [key, sql`excluded.${sql.identifier(name)}`]),
  );

/**
 * Whether a column holds one of many values. They travel as one parameter, which is far cheaper than one each.
 * @param {import('drizzle-orm').Column} column
 * @param {(string | number)[]} values
 */
export const isAmong = (column, values) => sql`${column} = any(${sql.param(values)})`;

/**
 * Rows as a table that a statement can read from.
 * @param {object[]} rows
 * @param {string} shape Its name and columns, such as "result (id uuid)".
 */
export const rowsOf = (rows, shape) =>
  sql`jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as ${sql.raw(shape)}`;
