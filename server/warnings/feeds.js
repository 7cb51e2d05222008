/** @import { Cover } from '../../src/services/contract/warnings.js' */
/** @import { Kept } from '../../src/services/weather/warningFeed.js' */
/** @import { Context } from '../context.js' */
/** @import { Agency } from '../providers/warnings/agency.js' */
/** @import { Areas } from './areas.js' */
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { and, arrayOverlaps, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { floorTo, MINUTE } from '../../src/services/weather/time.js';
import { mergeFeed } from '../../src/services/weather/warningFeed.js';
import { isAmong } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { describeError, ProviderError } from '../errors.js';
import { places } from '../schema/places.js';
import { warningFeeds } from '../schema/warnings.js';
import { createMatcher } from './matcher.js';

/** After this long with no read, what is kept may lack new warnings. */
const LATE_AFTER = 5 * MINUTE;

const HEALTHY = { failingSince: null, failure: null };

/**
 * With the source in the key, a data folder that held sample warnings never serves them in place of live ones.
 * @param {Agency} agency
 */
const keyOf = ({ id, source }) => `${id} ${source}`;

/** @typedef {{ added: Kept[], removed: Kept[] }} Changes A message that has changed is among both. */

/**
 * @param {Kept[]} before
 * @param {Kept[]} after
 * @returns {Changes}
 */
function changesBetween(before, after) {
  const markOf = (/** @type {Kept} */ { id, sentAt, cancelledIn, content }) =>
    String([id, sentAt, cancelledIn.length, content.name, content.end]);
  /** @type {(some: Kept[], others: Kept[]) => Kept[]} */
  function onlyIn(some, others) {
    const marks = new Set(others.map(markOf));
    return some.filter((message) => !marks.has(markOf(message)));
  }
  return { added: onlyIn(after, before), removed: onlyIn(before, after) };
}

/**
 * The agencies' warnings, each of which one process reads for all.
 * @param {Context} context
 * @param {Agency[]} agencies
 * @param {Areas} areas
 */
export function createFeeds({ db, clock, log }, agencies, areas) {
  /** @param {Agency} agency */
  const isOf = (agency) => eq(warningFeeds.id, keyOf(agency));

  /**
   * @param {Agency} agency
   * @returns {Promise<Kept[]>}
   */
  async function readKept(agency) {
    const [row] = await db.select({ gzip: warningFeeds.gzip }).from(warningFeeds).where(isOf(agency));
    return row?.gzip ? JSON.parse(String(await promisify(gunzip)(row.gzip))) : [];
  }

  /** For each agency, by the version of what is kept. */
  const matchers = agencies.map(
    (agency) =>
      new LRUCache({
        max: 1,
        ignoreFetchAbort: true,
        fetchMethod: async (version) => createMatcher(agency, version ? await readKept(agency) : []),
      }),
  );

  async function readStates() {
    const { gzip: _messages, ...columns } = getTableColumns(warningFeeds);
    const rows = agencies.length ? await db.select(columns).from(warningFeeds) : [];
    return (/** @type {Agency} */ agency) => rows.find(({ id }) => id === keyOf(agency));
  }

  return {
    /**
     * Takes this minute's read of each feed that a subscriber's place needs, unless another process has taken it.
     * @param {Agency[]} some
     */
    async claim(some) {
      const now = clock();
      const stateOf = await readStates();
      const due = some.filter((agency) => Number(stateOf(agency)?.dueAt ?? 0) <= now);
      if (due.length === 0) return [];
      const isCovered = arrayOverlaps(
        places.agencies,
        due.map(({ id }) => id),
      );
      const rows = await db
        .selectDistinct({ ids: places.agencies })
        .from(places)
        .where(and(isCovered, hasAccess(places.userId, now)));
      const wanted = due.filter(({ id }) => rows.some(({ ids }) => ids?.includes(id)));

      // A feed that nobody needs is not late.
      const idle = due.filter(
        (agency) => !wanted.includes(agency) && (stateOf(agency)?.readAt ?? stateOf(agency)?.failure),
      );
      if (idle.length > 0)
        await db
          .update(warningFeeds)
          .set({ readAt: null, shapeless: 0, ...HEALTHY })
          .where(isAmong(warningFeeds.id, idle.map(keyOf)));
      if (wanted.length === 0) return [];

      const dueAt = new Date(floorTo(now, MINUTE) + MINUTE);
      const claimed = await db
        .insert(warningFeeds)
        .values(wanted.map((agency) => ({ id: keyOf(agency), dueAt })))
        .onConflictDoUpdate({
          target: warningFeeds.id,
          set: { dueAt },
          setWhere: lte(warningFeeds.dueAt, new Date(now)),
        })
        .returning({ id: warningFeeds.id });
      return wanted.filter((agency) => claimed.some(({ id }) => id === keyOf(agency)));
    },

    /**
     * A read that fails leaves the last good warnings.
     * @param {Agency} agency
     * @returns {Promise<Changes>}
     */
    async read(agency) {
      try {
        const before = await readKept(agency);
        const { messages, malformed } = await agency.readFeed(before);
        if (malformed) log.warn({ agency: agency.id, malformed }, 'warnings not understood');
        // Then it is the feed's form that has changed, and reading it as empty would be an all-clear.
        if (malformed > 1 && messages.length === 0)
          throw new ProviderError(agency.id, 'no entry could be read');

        const kept = mergeFeed(before, messages, clock());
        const standingIn = (/** @type {Kept[]} */ all) =>
          all.filter(({ isOver, content }) => !isOver && content.end > clock());
        const standing = standingIn(kept);
        const coded = agency.shapesOf
          ? standing.filter(({ shape, isForWater }) => !shape && !isForWater)
          : [];
        const shapeless = (
          await areas.shapeless(coded.flatMap(({ zones }) => (zones.length ? zones : 'none')))
        ).length;
        const text = JSON.stringify(kept);
        const version = createHash('sha256').update(text).digest('base64url');
        const stored = !matchers[agencies.indexOf(agency)].has(version) && {
          version,
          gzip: await promisify(gzip)(text),
        };
        await db
          .update(warningFeeds)
          .set({ readAt: new Date(clock()), shapeless, ...HEALTHY, ...stored })
          .where(isOf(agency));
        return changesBetween(standingIn(before), standing);
      } catch (error) {
        log.warn(describeError(error), 'warnings not read');
        const failingSince = sql`coalesce(${warningFeeds.failingSince}, ${new Date(clock())})`;
        await db
          .update(warningFeeds)
          .set({ failingSince, failure: describeError(error).cause })
          .where(isOf(agency));
        return { added: [], removed: [] };
      }
    },

    /** What is known of each agency now, from its last good feed. */
    async current() {
      const stateOf = await readStates();
      return Promise.all(
        agencies.map(async (agency, index) => {
          const { version, readAt, failingSince, failure, shapeless = 0 } = stateOf(agency) ?? {};
          const isLate = clock() - Number(readAt ?? failingSince ?? clock()) >= LATE_AFTER;
          // A warning that cannot be placed may hold for any place in its country.
          /** @type {Cover['status']} */
          const status = failure || isLate || shapeless ? 'failing' : readAt ? 'ok' : 'starting';
          const troubles = [
            isLate && `${agency.name} has not been read for 5 minutes (${failure ?? 'not tried'}).`,
            shapeless &&
              `${agency.name} names ${shapeless} area ${shapeless > 1 ? 'codes' : 'code'} with no shape.`,
          ].flatMap((sentence) => sentence || []);
          return { agency, status, troubles, matcher: await matchers[index].forceFetch(version ?? '') };
        }),
      );
    },
  };
}
