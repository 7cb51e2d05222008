/** @import { Decision } from '../../src/services/weather/notices/decide.js' */
/** @import { WordBriefing } from '../../src/services/weather/notices/words.js' */
/** @import { Context } from '../context.js' */
/** @import { Delivery, Fcm } from '../providers/fcm.js' */
/** @import { Device, Phone } from './recipients.js' */
import { setImmediate as afterThisTurn } from 'node:timers/promises';
import { and, isNull, lte, or, sql } from 'drizzle-orm';
import { asTold, decide } from '../../src/services/weather/notices/decide.js';
import { URGENCY } from '../../src/services/weather/notices/kinds.js';
import { wordPush } from '../../src/services/weather/notices/words.js';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { isAmong, rowsOf } from '../batches.js';
import { workOnDue } from '../dueRows.js';
import { describeError } from '../errors.js';
import { devices } from '../schema/notices.js';
import { forgetTokens } from './devices.js';
import { toMessage } from './message.js';
import { HAS_URGENCY, isLockedBy } from './phones.js';
import { readRecipients } from './recipients.js';

/** @type {import('../dueRows.js').Queue<typeof devices>} */
const PHONES = {
  table: devices,
  batch: 100,
  // Longer than a send can take. If a worker dies in the middle of one, another tries after this long.
  retryAfter: 15_000,
  held: 'heldUntil',
  first: devices.urgency,
  where: (now) => and(HAS_URGENCY, or(isNull(devices.heldUntil), lte(devices.heldUntil, new Date(now)))),
};

/** FCM asks for at least 10 seconds before a retry, and for waits that grow and are spread out. */
const RETRIES = { urgent: { first: 10_000, longest: 30_000 }, other: { first: MINUTE, longest: 4 * MINUTE } };
const SPREAD = 0.2;
const LONGEST_ASKED = HOUR;

/** When to look again at a phone whose owner has no access, or whose push was refused. */
const LOOK_AGAIN = 10 * MINUTE;

/**
 * @param {number} urgency
 * @param {number} tries
 */
function retryWait(urgency, tries) {
  const { first, longest } = urgency <= URGENCY.hazard ? RETRIES.urgent : RETRIES.other;
  return Math.max(first, Math.min(first * 2 ** (tries - 1), longest) * (1 - SPREAD * Math.random()));
}

/**
 * Sends each phone that is due the most urgent push that it is owed. A notice counts as told only once FCM has accepted
 * it, so a crash leads to a resend, which replaces the first on the phone.
 * @param {Context} context
 * @param {{ fcm: Fcm, wordBriefings: (places: Phone['recipient']['places'], now: number) => Promise<WordBriefing> }} parts
 */
export function createSender(context, { fcm, wordBriefings }) {
  const { db, clock, log } = context;
  let acceptedAt = -Infinity;

  /**
   * A phone's row after a look.
   * @param {Phone} phone
   * @param {Decision} decision
   * @param {Delivery | undefined} delivery
   */
  function rowAfter({ device, isPaying, notices, refused, recipient }, decision, delivery) {
    const now = clock();
    const tried = decision.push?.notices ?? [];
    const isRefused = delivery?.result === 'refused';
    const { told, next } =
      delivery?.result === 'sent'
        ? decide(
            notices,
            { ...recipient, told: [...decision.told, ...tried.map((each) => asTold(each, now))] },
            now,
          )
        : decision;
    // With nothing owed, the last look forgets what was told.
    const { at, urgency } = next ?? {
      at: Math.max(...told.map(({ keepUntil }) => keepUntil)),
      urgency: URGENCY.briefing,
    };
    const isFailed = delivery?.result === 'failed';
    const tries = isFailed ? device.tries + 1 : 0;
    const asked = Math.min(delivery?.wait ?? 0, LONGEST_ASKED);
    let dueAt = isFailed ? now + Math.max(retryWait(urgency, tries), asked) : at;
    if (!isPaying || !device.token || device.permission !== 'granted')
      dueAt = Math.max(dueAt, now + LOOK_AGAIN);

    // One bad token is no outage. It is one when FCM refuses all that it is sent.
    const isUnheard = refused.length > 0 && !delivery && device.failure !== null;
    const isFailing = isFailed || ((isRefused || isUnheard) && now - acceptedAt > LOOK_AGAIN);
    if (isFailing && !isFailed) dueAt = Math.min(next ? dueAt : Infinity, now + LOOK_AGAIN);
    return {
      id: device.sessionId,
      lease: device.heldUntil,
      told,
      refused: [...refused, ...(isRefused ? tried : [])].map(({ id }) => id),
      urgency,
      tries,
      due: next || told.length || isFailing ? new Date(dueAt) : null,
      held: isFailed ? new Date(now + Math.max(RETRIES.urgent.first, asked)) : null,
      since: isFailing ? (device.failingSince ?? new Date(now)) : null,
      failure: isFailing ? (delivery?.cause ?? device.failure) : null,
    };
  }

  /** @param {ReturnType<typeof rowAfter>[]} rows */
  async function save(rows) {
    const { sessionId, dueAt, urgency, heldUntil } = devices;
    // News that came during the look has moved the phone's time before the end of the lease.
    const hasNews = sql`${dueAt} < ${heldUntil}`;
    const ids = rows.map(({ id }) => id);
    await db
      .update(devices)
      .set({
        dueAt: sql`least(look.due, case when ${hasNews} then ${dueAt} end)`,
        urgency: sql`least(look.urgency, case when ${hasNews} then ${urgency} end)`,
        ...{ told: sql`look.told`, refused: sql`look.refused`, tries: sql`look.tries` },
        ...{ heldUntil: sql`look.held`, failingSince: sql`look.since`, failure: sql`look.failure` },
      })
      .from(
        rowsOf(
          rows,
          `look (id text, lease timestamptz, told jsonb, refused jsonb, urgency int, tries int, due timestamptz,
            held timestamptz, since timestamptz, failure text)`,
        ),
      )
      .where(
        and(
          sql`${sessionId} = look.id and ${heldUntil} = look.lease`,
          isLockedBy(db, isAmong(sessionId, ids)),
        ),
      );
  }

  /**
   * @param {Phone} phone
   * @param {Decision} decision
   * @param {WordBriefing} wordBriefing
   * @returns {Promise<Delivery | undefined>}
   */
  async function deliver(phone, { push }, wordBriefing) {
    const { token, permission } = phone.device;
    if (!push || !token || permission !== 'granted' || !phone.isPaying) return undefined;
    try {
      const message = toMessage(
        token,
        { ...wordPush(push.notices, phone, wordBriefing), tone: push.tone },
        phone.reader.now,
      );
      return await fcm.send(message);
    } catch (error) {
      // Trying again would keep the phone's other pushes waiting behind this one.
      log.error(describeError(error), 'push not worded');
      return { result: 'refused', cause: 'not worded' };
    }
  }

  /** @param {Device[]} batch */
  async function lookAt(batch) {
    const now = clock();
    const looks = (await readRecipients(db, batch, now)).map((phone) => ({
      phone,
      decision: decide(phone.notices, phone.recipient, now),
    }));
    const briefed = looks.flatMap(({ phone, decision: { push } }) =>
      push?.notices[0].source === 'briefing'
        ? phone.recipient.places.filter(({ id }) => id === push.notices[0].placeId)
        : [],
    );
    const wordBriefing = await wordBriefings(briefed, now);
    const sends = [];
    for (const look of looks) {
      sends.push(deliver(look.phone, look.decision, wordBriefing));
      // A briefing takes some milliseconds to word, and the same process may be serving requests.
      if (briefed.length > 0) await afterThisTurn();
    }
    const deliveries = await Promise.all(sends);
    if (deliveries.some((delivery) => delivery?.result === 'sent')) acceptedAt = clock();

    const gone = looks.filter((_, index) => deliveries[index]?.result === 'unregistered');
    await forgetTokens(
      db,
      gone.map(({ phone }) => String(phone.device.token)),
    );
    await save(looks.map(({ phone, decision }, index) => rowAfter(phone, decision, deliveries[index])));
    const withCause = indexBy(deliveries, (delivery) => delivery?.cause);
    for (const cause of new Set(deliveries.flatMap((delivery) => delivery?.cause ?? [])))
      log.warn({ cause, pushes: withCause(cause).length }, 'push not sent');
  }

  return {
    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    sendDue: (signal) => workOnDue(context, PHONES, signal, lookAt),
  };
}
