// Keeps each inbox in step with the official warnings that hold for its user's places, and pushes the new ones.
/** @import { Alert } from '../../src/services/contract/alerts.js' */
/** @import { Warning } from '../../src/services/contract/warnings.js' */
/** @import { Context } from '../context.js' */
/** @import { Standing, Warnings } from '../warnings/warnings.js' */
/** @import { Place } from './decide.js' */
import { randomUUID } from 'node:crypto';
import { setImmediate as afterThisTurn } from 'node:timers/promises';
import { and, arrayContains, eq, gt, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { warningSummarySchema } from '../../src/services/contract/warnings.js';
import { capitalised, listed } from '../../src/services/weather/dayWords.js';
import { DAY, offsetAt } from '../../src/services/weather/time.js';
import { creditOf, formatWarningTime } from '../../src/services/weather/warnings.js';
import { indexBy, insertAll, replacing } from '../batches.js';
import { hasAccess } from '../billing/subscriptions.js';
import { reachableDevices } from '../push/devices.js';
import { aboutPlace } from '../push/message.js';
import { alerts } from '../schema/alerts.js';
import { places } from '../schema/places.js';
import { pushes } from '../schema/push.js';
import { lockUsers } from '../userLock.js';
import { zoneAround } from '../zones.js';
import { forEachUser, isOpenAt } from './inbox.js';

const PLACES_PER_PAGE = 5000;

/** A lock screen shows no more, and FCM takes at most 4 kB. */
const LONGEST_QUOTE = 400;
const PLACES_NAMED = 2;

/** @typedef {Omit<typeof alerts.$inferInsert, 'warning'> & { warning: NonNullable<Alert['warning']> }} Entry */

/**
 * What an entry must be rewritten for.
 * @param {{ id: string, level: string, end: number }[]} warnings
 */
const signatureOf = (warnings) =>
  warnings
    .map(({ id, level, end }) => `${id} ${level} ${end}`)
    .sort()
    .join();

/** @param {number} now */
const isWarnedAt = (now) => and(isNotNull(alerts.warning), isOpenAt(now));

/**
 * One user's entries that change, and the warnings that they are now to be told of.
 * @param {Place[]} own
 * @param {Entry[]} recent
 * @param {Standing['at']} at
 * @param {number} now
 */
function decide(own, recent, at, now) {
  /** @type {Entry[]} */
  const changed = [];
  /**
   * One push for each warning, however many places it reaches at once.
   * @type {Map<string, { id: string, warning: Warning, places: Place[] }>}
   */
  const news = new Map();

  for (const place of own) {
    const entries = recent.filter(({ placeId }) => placeId === place.id);
    const warnings = at(place);
    for (const entry of entries) {
      if (!entry.outcome && entry.warning.end > now && !warnings.some(({ id }) => id === entry.warning.id))
        changed.push({ ...entry, outcome: entry.revision === place.revision ? 'dropped' : 'left' });
    }

    for (const warning of warnings) {
      const known = entries.find((entry) => entry.warning.id === warning.id);
      if (known && !known.outcome && signatureOf([known.warning]) === signatureOf([warning])) continue;
      let pushId = known?.pushId ?? null;
      if (warning.level === 'warning' && known?.warning.level !== 'warning' && place.alertsEnabled) {
        const push = news.get(warning.id) ?? { id: randomUUID(), warning, places: [] };
        news.set(warning.id, { ...push, places: [...push.places, place] });
        pushId = push.id;
      }
      changed.push({
        ...(known ?? { userId: place.userId, placeId: place.id, createdAt: new Date(now) }),
        placeName: place.name,
        revision: place.revision,
        warning: { ...warningSummarySchema.parse(warning), zone: zoneAround(place.timezone, now) },
        endsAt: new Date(warning.end),
        outcome: null,
        pushId,
      });
    }
  }
  return { changed, news: [...news.values()] };
}

/**
 * The agency's name for it and its own first words, after the time that it ends.
 * @param {{ warning: Warning, places: Place[] }} news
 * @param {{ now: number, hour12: boolean, timezone: string }} reader
 */
function wordPush({ warning, places: reached }, { now, hour12, timezone }) {
  const zone = zoneAround(reached[0].timezone, now);
  const isElsewhere = offsetAt(now, zone) !== offsetAt(now, zoneAround(timezone, now));
  const time =
    capitalised(formatWarningTime(warning, { now, zone, hour12 })) + (isElsewhere ? ' local time' : '');
  const words = [...(warning.headline || warning.text.split('\n')[0]).trim()];
  const quote = words.length > LONGEST_QUOTE ? `${words.slice(0, LONGEST_QUOTE).join('')}…` : words.join('');
  const names = reached.slice(0, PLACES_NAMED).map(({ name }) => name);
  const more = reached.length > PLACES_NAMED ? [`${reached.length - PLACES_NAMED} more`] : [];
  const text = {
    headline: capitalised(warning.name),
    body: `${time}. ${warning.source === 'sample' ? creditOf(warning) : warning.agency}${quote ? `: ${quote}` : '.'}`,
  };
  return aboutPlace(text, listed([...names, ...more]), warning.source);
}

/**
 * Entries and their pushes are written together, under the users' locks, so two workers cannot both find a warning new.
 * @param {Context} context
 * @param {string[]} userIds
 * @param {Warnings} warnings
 */
async function record({ db, clock }, userIds, warnings) {
  const { at } = await warnings.current();
  await db.transaction(async (tx) => {
    const owners = await lockUsers(tx, userIds);
    const now = clock();
    const isRecent = and(
      inArray(alerts.userId, userIds),
      isNotNull(alerts.warning),
      gt(alerts.endsAt, new Date(now - DAY)),
    );
    const recentOf = indexBy(
      /** @type {Entry[]} */ (await tx.select().from(alerts).where(isRecent)),
      (row) => row.userId,
    );
    const own = await tx
      .select()
      .from(places)
      .where(inArray(places.userId, userIds))
      .orderBy(places.position);
    const placesOf = indexBy(own, (row) => row.userId);
    const devicesOf = await reachableDevices(tx, userIds);

    const decided = owners.map((user) => ({
      user,
      ...decide(placesOf(user.id), recentOf(user.id), at, now),
    }));
    const outgoing = decided.flatMap(({ user, news }) =>
      news.flatMap((each) =>
        devicesOf(user.id).map(({ sessionId, hour12 }) => ({
          id: each.id,
          deviceId: sessionId,
          placeId: each.places[0].id,
          kind: /** @type {const} */ ('warning'),
          ...wordPush(each, { now, hour12, timezone: user.timezone }),
          dueAt: new Date(now),
          expiresAt: new Date(each.warning.end),
        })),
      ),
    );

    const changed = decided.flatMap((each) => each.changed);
    const { placeName, revision, warning, endsAt, outcome, pushId } = alerts;
    const set = replacing({ placeName, revision, warning, endsAt, outcome, pushId });
    await insertAll(changed, (rows) =>
      tx.insert(alerts).values(rows).onConflictDoUpdate({ target: alerts.id, set }),
    );
    await insertAll(outgoing, (rows) => tx.insert(pushes).values(rows));
    // A push that is still waiting must not announce what has been called off.
    for (const entry of changed.filter((each) => each.outcome && each.pushId))
      await tx
        .delete(pushes)
        .where(and(eq(pushes.id, String(entry.pushId)), eq(pushes.placeId, entry.placeId)));
  });
}

/**
 * Matches an agency's places against what is in force. Only the users for whom that differs from their inbox are locked.
 * @param {Context} context
 * @param {Warnings} warnings
 * @param {string} agencyId
 */
async function tellWarnings(context, warnings, agencyId) {
  const { db, clock } = context;
  const now = clock();
  const { at } = await warnings.current();
  const open = await db
    .select({
      placeId: alerts.placeId,
      id: sql`${alerts.warning} ->> 'id'`.mapWith(String),
      level: sql`${alerts.warning} ->> 'level'`.mapWith(String),
      end: sql`${alerts.warning} ->> 'end'`.mapWith(Number),
    })
    .from(alerts)
    .where(isWarnedAt(now));
  const toldAt = indexBy(open, ({ placeId }) => placeId);
  const isConcerned = or(
    isNull(places.agencies),
    arrayContains(places.agencies, [agencyId]),
    inArray(places.id, db.select({ id: alerts.placeId }).from(alerts).where(isWarnedAt(now))),
  );

  const { id, userId, lat, lon, zones } = places;
  const done = new Set();
  for (let after; ;) {
    /** @type {{ id: string, userId: string, lat: number, lon: number, zones: string[] | null }[]} */
    const page = await db
      .select({ id, userId, lat, lon, zones })
      .from(places)
      .where(and(after === undefined ? undefined : gt(id, after), isConcerned, hasAccess(userId, now)))
      .orderBy(id)
      .limit(PLACES_PER_PAGE);
    const behind = page.filter(
      (place) => !done.has(place.userId) && signatureOf(at(place)) !== signatureOf(toldAt(place.id)),
    );
    const userIds = [...new Set(behind.map((place) => place.userId))];
    userIds.forEach((each) => done.add(each));
    await forEachUser(context, userIds, (some) => record(context, some, warnings));
    if (page.length < PLACES_PER_PAGE) return;
    after = page[page.length - 1].id;
    // The same process may be serving requests.
    await afterThisTurn();
  }
}

/**
 * @param {Context} context
 * @param {Warnings} warnings
 * @param {string} agencyId
 */
export async function readAndTell(context, warnings, agencyId) {
  if (await warnings.feeds.find(({ agency }) => agency.id === agencyId)?.readIfDue())
    await tellWarnings(context, warnings, agencyId);
}
