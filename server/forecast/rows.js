/** @import { Database } from '../database.js' */
/** @import { Packed } from './packing.js' */
import { and, inArray, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { DAY } from '../../src/services/weather/time.js';
import { forecasts } from '../schema/forecasts.js';

/** A forecast older than this is no use even when no other can be had. */
export const KEPT_FOR = 2 * DAY;

const NOW = sql`clock_timestamp()`;
/** After this, the process that claimed a cell is taken to have died. */
const CLAIM_ENDS = sql`${NOW} + interval '15 seconds'`;
const IS_UNCLAIMED = lte(forecasts.claimedUntil, NOW);

/**
 * Rows are always written in this order, so that two statements cannot each wait for the other.
 * @template {{ key: string }} Row
 * @param {Row[]} rows
 */
const inKeyOrder = (rows) => rows.toSorted((a, b) => (a.key < b.key ? -1 : 1));

/**
 * @param {Database} db
 * @param {string[]} keys
 * @returns {Promise<Map<string, Packed>>}
 */
export async function readForecasts(db, keys) {
  const rows = await db.select().from(forecasts).where(inArray(forecasts.key, keys));
  return new Map(
    rows.flatMap(({ key, fetchedAt, gzip }) =>
      fetchedAt && gzip ? [[key, { fetchedAt: fetchedAt.getTime(), gzip }]] : [],
    ),
  );
}

/**
 * Claims the cells that nobody else is fetching, and that have no forecast from within the span.
 * @param {Database} db
 * @param {string[]} keys
 * @param {{ after: number, before: number }} span
 * @returns {Promise<string[]>} The keys that this caller must now fetch.
 */
export async function claimForecasts(db, keys, { after, before }) {
  const { fetchedAt } = forecasts;
  const needsFetching = sql`not (${fetchedAt} > ${new Date(after)} and ${fetchedAt} < ${new Date(before)})`;
  const claimed = await db
    .insert(forecasts)
    .values(inKeyOrder(keys.map((key) => ({ key, claimedUntil: CLAIM_ENDS }))))
    .onConflictDoUpdate({
      target: forecasts.key,
      set: { claimedUntil: CLAIM_ENDS },
      setWhere: and(IS_UNCLAIMED, or(isNull(fetchedAt), needsFetching)),
    })
    .returning({ key: forecasts.key });
  return claimed.map(({ key }) => key);
}

/**
 * Ends the claims, storing what was fetched. A cell whose fetch failed keeps its last forecast.
 * @param {Database} db
 * @param {{ key: string, packed: Packed | undefined }[]} results
 */
export async function endClaims(db, results) {
  const rows = results.map(({ key, packed }) => ({
    key,
    fetchedAt: packed && new Date(packed.fetchedAt),
    gzip: packed?.gzip,
    claimedUntil: NOW,
  }));
  await db
    .insert(forecasts)
    .values(inKeyOrder(rows))
    .onConflictDoUpdate({
      target: forecasts.key,
      set: {
        fetchedAt: sql`coalesce(excluded.fetched_at, ${forecasts.fetchedAt})`,
        gzip: sql`coalesce(excluded.gzip, ${forecasts.gzip})`,
        claimedUntil: NOW,
      },
    });
}

/**
 * @param {Database} db
 * @param {number} now
 */
export async function sweepForecasts(db, now) {
  const isOld = or(isNull(forecasts.fetchedAt), lt(forecasts.fetchedAt, new Date(now - KEPT_FOR)));
  const old = db
    .select({ key: forecasts.key })
    .from(forecasts)
    .where(and(isOld, IS_UNCLAIMED))
    .for('update', { skipLocked: true });
  await db.delete(forecasts).where(inArray(forecasts.key, old));
}
