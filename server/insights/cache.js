/** @import { Facts, Insight } from '../../src/services/weather/insights/types.js' */
/** @import { Database } from '../database.js' */
import { createHash } from 'node:crypto';
import { and, desc, eq, lte } from 'drizzle-orm';
import { isTrueNow } from '../../src/services/weather/insights/claims.js';
import { factsKey } from '../../src/services/weather/insights/facts.js';
import { FIGURE_TYPES, figuresIn } from '../../src/services/weather/insights/fill.js';
import { dayClock, isLate, PARTS } from '../../src/services/weather/insights/parts.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { insights } from '../schema/insights.js';

const CACHED_FOR = 3 * HOUR;
const SHORTEST_USEFUL_LIFE = 30 * MINUTE;

/** @typedef {{ userId: string, payer: string, placeId: string, facts: Facts }} Ask */

/** @param {Facts} facts */
export const inputHash = (facts) => createHash('sha256').update(factsKey(facts)).digest('base64url');

/**
 * What the facts amount to. While this stays the same, a text that is still true is not worth replacing. The storm
 * level is no part of it: it flaps at a band's edge, and a text that states it is tested on it anyway.
 * @param {Facts} facts
 */
const gistOf = ({ kind, outline }) =>
  kind === 'storm'
    ? outline.hazards.map(({ name }) => name).join(' ')
    : `${isLate(outline.part) ? 'late' : 'day'} ${outline.rain.strength ? 'wet' : 'dry'}`;

/** Whether a text written now would be overtaken within minutes, by the clock or the weather. @param {Facts} facts */
export function isAboutToChange({ kind, now, zone, figures: { thunderTime, rainStart, rainEnd } }) {
  const at = dayClock(now, zone);
  const events = [
    at(24),
    thunderTime,
    ...(kind === 'storm' ? [] : [at(PARTS.evening.from), rainStart, rainEnd]),
  ];
  return events.some((time = now) => time > now && time - now <= SHORTEST_USEFUL_LIFE);
}

/** @param {Pick<Insight, 'text' | 'claims' | 'covers'>} checked @param {Facts} facts @returns {Insight} */
export function toInsight({ text, claims, covers }, { source, now, zone, figures }) {
  const named = figuresIn(text);
  const events = named.filter((name) => FIGURE_TYPES[name] === 'time').map((name) => figures[name] ?? now);
  // At midnight "today" and "tomorrow" change their meaning.
  const ends = [now + CACHED_FOR, dayClock(now, zone)(24), ...events.filter((time) => time > now)];
  return {
    text,
    claims,
    covers,
    source,
    writtenAt: now,
    expiresAt: Math.min(...ends),
    figures: Object.fromEntries(named.map((name) => [name, figures[name]])),
  };
}

/** @param {Ask} ask */
const rowsOf = ({ placeId, facts }) => and(eq(insights.placeId, placeId), eq(insights.kind, facts.kind));

/** The insight that answers these facts, if any, and the last one written. @param {Database} db @param {Ask} ask */
export async function lookUp(db, ask) {
  const { facts } = ask;
  const rows = await db.select().from(insights).where(rowsOf(ask)).orderBy(desc(insights.createdAt));
  const stored = rows
    .map((row) => ({ ...row, insight: /** @type {Insight} */ (row.content) }))
    .filter(({ insight }) => insight.source === facts.source);
  const [hash, gist] = [inputHash(facts), gistOf(facts)];
  const hit = stored.find(
    (row) => (row.inputHash === hash || row.gist === gist) && isTrueNow(row.insight, facts),
  );
  return { cached: hit?.insight ?? null, last: stored.at(0)?.insight ?? null };
}

/** Stores an insight and drops those that have expired. @param {Database} tx @param {Ask} ask @param {Insight} insight */
export async function store(tx, ask, insight) {
  const { userId, placeId, facts } = ask;
  await tx
    .delete(insights)
    .where(and(rowsOf(ask), lte(insights.createdAt, new Date(facts.now - CACHED_FOR))));
  await tx.insert(insights).values({
    userId,
    placeId,
    kind: facts.kind,
    inputHash: inputHash(facts),
    gist: gistOf(facts),
    createdAt: new Date(facts.now),
    content: insight,
  });
}
