// How every job takes its work from a table that any number of workers share.
/** @import { SQL } from 'drizzle-orm' */
/** @import { PgColumn, PgTable } from 'drizzle-orm/pg-core' */
/** @import { Context } from './context.js' */
import { and, getTableColumns, getTableName, lte, sql } from 'drizzle-orm';
import { describeError, isDatabaseAway } from './errors.js';

/**
 * Works on many items at once. If that fails, each gets a try alone, so that one item's fault costs the others nothing.
 * @template Item
 * @param {Pick<Context, 'log'>} context
 * @param {string} name What the log calls the items.
 * @param {Item[]} items
 * @param {(items: Item[]) => Promise<unknown>} work
 * @returns {Promise<Item[]>} Those that failed alone.
 */
export async function workApart({ log }, name, items, work) {
  try {
    await work(items);
    return [];
  } catch (error) {
    if (isDatabaseAway(/** @type {Error} */ (error))) throw error;
    if (items.length === 1) log.error({ of: name, ...describeError(error) }, 'row failed');
    if (items.length <= 1) return items;
    const failed = [];
    for (const item of items) failed.push(...(await workApart({ log }, name, [item], work)));
    return failed;
  }
}

/**
 * @template {PgTable} Table
 * @typedef {object} Queue
 * @property {Table} table
 * @property {keyof Table['$inferSelect'] & string} [due] The column that says when a row is due, if not `dueAt`.
 * @property {number} batch
 * @property {number} retryAfter A row is postponed this long when it is taken, so that a failure or a crash leads to
 *   another try. Work that succeeds sets its own next time.
 * @property {(now: number) => SQL | undefined} [where]
 * @property {PgColumn} [first] Rows go in this column's order, and then by their time.
 * @property {keyof Table['$inferSelect'] & string} [held] Another column that is set to the same later time.
 */

/**
 * Takes the rows that are due, batch by batch, until there are none or the signal ends the run.
 * @template {PgTable} Table
 * @param {Context} context
 * @param {Queue<Table>} queue
 * @param {AbortSignal} signal
 * @param {(rows: Table['$inferSelect'][]) => Promise<unknown>} work
 */
export async function workOnDue(context, queue, signal, work) {
  const { db, clock } = context;
  const { due = 'dueAt', batch, retryAfter, where, first, held = due } = queue;
  const table = /** @type {PgTable} */ (queue.table);
  const dueAt = getTableColumns(table)[due];
  while (!signal.aborted) {
    const now = clock();
    // A row's address serves as the key of any table.
    const taken = db
      .select({ address: sql`ctid` })
      .from(table)
      .where(and(lte(dueAt, new Date(now)), where?.(now)))
      .orderBy(...(first ? [first] : []), dueAt)
      .limit(batch)
      .for('no key update', { skipLocked: true });
    const later = new Date(now + retryAfter);
    const rows = await db
      .update(table)
      .set({ [due]: later, [held]: later })
      .where(sql`ctid = any(array${taken})`)
      .returning();
    if (rows.length === 0) return;
    await workApart(context, getTableName(table), rows, work);
  }
}
