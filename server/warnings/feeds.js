/** @import { Cover } from '../../src/services/contract/warnings.js' */
/** @import { Context } from '../context.js' */
/** @import { Agency } from '../providers/warnings/agency.js' */
/** @import { Kept } from '../../src/services/weather/warningFeed.js' */
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { and, arrayContains, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { floorTo, MINUTE } from '../../src/services/weather/time.js';
import { hasAccess } from '../billing/subscriptions.js';
import { describeError, ProviderError } from '../errors.js';
import { places } from '../schema/places.js';
import { warningFeeds } from '../schema/warnings.js';
import { createMatcher } from './matcher.js';
import { mergeFeed } from '../../src/services/weather/warningFeed.js';

/** After this long with no read, what is kept may lack new warnings. */
const LATE_AFTER = 5 * MINUTE;

const HEALTHY = { failingSince: null, failure: null };

/** @typedef {ReturnType<typeof createFeed>} Feed */

/**
 * One agency's warnings, which one process reads for all.
 * @param {Context} context
 * @param {Agency} agency
 */
export function createFeed({ db, clock, log }, agency) {
  // With the source in the key, a data folder that held sample warnings never serves them in place of live ones.
  const id = `${agency.id} ${agency.source}`;
  const isOwn = eq(warningFeeds.id, id);

  /** @returns {Promise<Kept[]>} */
  async function readKept() {
    const [row] = await db.select({ gzip: warningFeeds.gzip }).from(warningFeeds).where(isOwn);
    return row?.gzip ? JSON.parse(String(await promisify(gunzip)(row.gzip))) : [];
  }

  /** By the version of what is kept. */
  const matchers = new LRUCache({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: async () => createMatcher(agency, await readKept()),
  });

  async function readState() {
    const { gzip: _messages, ...columns } = getTableColumns(warningFeeds);
    return (await db.select(columns).from(warningFeeds).where(isOwn)).at(0);
  }

  /** Takes this minute's read, if a subscriber has a place that needs it and no other process has taken it. */
  async function claim() {
    const now = clock();
    const state = await readState();
    if (state && state.dueAt.getTime() > now) return false;
    const isWanted = and(arrayContains(places.agencies, [agency.id]), hasAccess(places.userId, now));
    if ((await db.select({ id: places.id }).from(places).where(isWanted).limit(1)).length === 0) {
      // A feed that nobody needs is not late.
      if (state?.readAt || state?.failure)
        await db
          .update(warningFeeds)
          .set({ readAt: null, ...HEALTHY })
          .where(isOwn);
      return false;
    }
    const dueAt = new Date(floorTo(now, MINUTE) + MINUTE);
    const claimed = await db
      .insert(warningFeeds)
      .values({ id, dueAt })
      .onConflictDoUpdate({
        target: warningFeeds.id,
        set: { dueAt },
        setWhere: lte(warningFeeds.dueAt, new Date(now)),
      })
      .returning({ id: warningFeeds.id });
    return claimed.length > 0;
  }

  async function read() {
    const { messages, malformed } = await agency.readFeed();
    if (malformed) log.warn({ agency: agency.id, malformed }, 'warnings not understood');
    // Then it is the feed's form that has changed, and reading it as empty would be an all-clear.
    if (malformed > 1 && messages.length === 0) throw new ProviderError(agency.id, 'no entry could be read');
    const text = JSON.stringify(mergeFeed(await readKept(), messages, clock()));
    const version = createHash('sha256').update(text).digest('base64url');
    const kept = !matchers.has(version) && { version, gzip: await promisify(gzip)(text) };
    await db
      .update(warningFeeds)
      .set({ readAt: new Date(clock()), ...HEALTHY, ...kept })
      .where(isOwn);
  }

  return {
    agency,

    /** @returns {Promise<boolean>} Whether it was this process's turn, whatever came of it. */
    async readIfDue() {
      if (!(await claim())) return false;
      await read().catch(async (error) => {
        log.warn(describeError(error), 'warnings not read');
        const failingSince = sql`coalesce(${warningFeeds.failingSince}, ${new Date(clock())})`;
        await db
          .update(warningFeeds)
          .set({ failingSince, failure: describeError(error).cause })
          .where(isOwn);
      });
      return true;
    },

    /** What is known now, from the last good feed. */
    async current() {
      const { version, readAt, failingSince, failure } = (await readState()) ?? {};
      const isLate = clock() - Number(readAt ?? failingSince ?? clock()) >= LATE_AFTER;
      /** @type {Cover['status']} */
      const status = failure || isLate ? 'failing' : readAt ? 'ok' : 'starting';
      const trouble = isLate
        ? `${agency.name} has not been read for 5 minutes (${failure ?? 'not tried'}).`
        : null;
      return { agency, status, trouble, matcher: await matchers.forceFetch(version ?? 'none') };
    },
  };
}
