/** @import { Database } from './database.js' */
/** @import { Rate } from './rateLimits.js' */
import { createHash } from 'node:crypto';
import { and, eq, lte, sql } from 'drizzle-orm';
import { rateLimited } from './errors.js';
import { allowances } from './schema/allowances.js';

/**
 * One count of one payer. `resetsAt` and `keepUntil` apply if this use starts a new period.
 * @typedef {object} Allowance
 * @property {string} payer
 * @property {string} name
 * @property {number} limit
 * @property {number} resetsAt
 * @property {number} [keepUntil] For a count whose last reset still matters after it.
 */

/** @typedef {{ payer: string, name: string, resetsAt: Date }} Taken */

/** Pays for what no user has asked for. */
export const SERVER = 'server';

/**
 * Counts are kept under a hash, because those of a subscription outlive the account that held it.
 * @param {string} id
 */
export const payerOf = (id) => createHash('sha256').update(id).digest('hex');

/**
 * @param {string} payer
 * @param {string} name
 */
const rowOf = (payer, name) => and(eq(allowances.payer, payer), eq(allowances.name, name));

/**
 * @param {Database} db
 * @param {string} payer
 * @param {string} name
 * @returns {Promise<typeof allowances.$inferSelect | undefined>}
 */
export const readAllowance = async (db, payer, name) =>
  (await db.select().from(allowances).where(rowOf(payer, name)))[0];

/**
 * Counts each payer's amount if it fits. It is one statement, so servers that count together cannot pass the limit.
 * @param {Database} db
 * @param {Omit<Allowance, 'payer'>} allowance
 * @param {Map<string, number>} amounts By payer.
 * @param {number} now
 * @returns {Promise<Taken[]>} The counts in which it did fit.
 */
export async function takeEach(db, { name, limit, resetsAt, keepUntil = resetsAt }, amounts, now) {
  const period = { resetsAt: new Date(resetsAt), keepUntil: new Date(keepUntil) };
  // In one order, so that two statements cannot each wait for the other.
  const rows = [...amounts]
    .sort()
    .flatMap(([payer, used]) => (used > limit ? [] : { payer, name, used, ...period }));
  if (rows.length === 0) return [];
  const isOver = lte(allowances.resetsAt, new Date(now));
  const used = sql`case when ${isOver} then 0 else ${allowances.used} end + excluded.used`;
  return db
    .insert(allowances)
    .values(rows)
    .onConflictDoUpdate({
      target: [allowances.payer, allowances.name],
      set: {
        used,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${allowances.resetsAt} end`,
        keepUntil: sql`case when ${isOver} then excluded.keep_until else ${allowances.keepUntil} end`,
      },
      setWhere: sql`${used} <= ${limit}`,
    })
    .returning({ payer: allowances.payer, name: allowances.name, resetsAt: allowances.resetsAt });
}

/**
 * The same for one payer.
 * @param {Database} db
 * @param {Allowance} allowance
 * @param {number} amount
 * @param {number} now
 */
export const take = async (db, allowance, amount, now) =>
  (await takeEach(db, allowance, new Map([[allowance.payer, amount]]), now)).at(0);

/**
 * Gives back what was counted, unless its period has since ended.
 * @param {Database} db
 * @param {Taken} taken
 * @param {number} amount
 */
export async function giveBack(db, { payer, name, resetsAt }, amount) {
  await db
    .update(allowances)
    .set({ used: sql`${allowances.used} - ${amount}` })
    .where(and(rowOf(payer, name), eq(allowances.resetsAt, resetsAt)));
}

/**
 * Counts calls against each of the rates before they are made, or refuses with a 429 and counts none.
 * @param {{ db: Database, clock: () => number }} context
 * @param {Record<string, Rate>} rates By the name of their count.
 * @param {string} message For the refusal.
 * @returns {(payer: string, calls: number) => Promise<(unmade: number) => Promise<void>>} Gives a way to refund.
 */
export const createSpending =
  ({ db, clock }, rates, message) =>
  async (payer, calls) => {
    const now = clock();
    /** @type {Taken[]} */
    const counted = [];
    /** @param {number} unmade */
    async function refund(unmade) {
      if (unmade > 0) await Promise.all(counted.map((taken) => giveBack(db, taken, unmade)));
    }

    for (const [name, { points, duration }] of Object.entries(rates)) {
      const resetsAt = now + duration * 1000;
      const taken = await take(db, { payer, name, limit: points, resetsAt }, calls, now);
      if (!taken) {
        await refund(calls);
        const full = await readAllowance(db, payer, name);
        throw rateLimited(message, (full?.resetsAt.getTime() ?? resetsAt) - now);
      }
      counted.push(taken);
    }
    return refund;
  };

/** @typedef {ReturnType<typeof createSpending>} Spend */

/**
 * @param {Database} db
 * @param {string} payer
 */
export async function eraseAllowances(db, payer) {
  await db.delete(allowances).where(eq(allowances.payer, payer));
}

/**
 * @param {Database} db
 * @param {number} now
 */
export async function sweepAllowances(db, now) {
  await db.delete(allowances).where(lte(allowances.keepUntil, new Date(now)));
}
