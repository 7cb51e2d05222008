/** @import { Composition, InsightReply, Written } from '../../src/services/contract/insights.js' */
/** @import { Offer } from '../../src/services/weather/statements/types.js' */
/** @import { Context } from '../context.js' */
/** @import { GeminiSettings } from '../providers/gemini.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { KINDS } from '../../src/services/weather/statements/kinds.js';
import { isCurrentText } from '../../src/services/weather/statements/present.js';
import { giveBack, SERVER, take } from '../allowances.js';
import { payersOf } from '../billing/subscriptions.js';
import { describeError, ProviderPaused, unauthorized } from '../errors.js';
import { createGemini } from '../providers/gemini.js';
import { users } from '../schema/account.js';
import { claimCall, endCall, readComposition } from './compositions.js';
import { questionFor } from './question.js';
import { promptFor, queryIn } from './reading.js';
import { limitEnd, QUOTAS, refund, reserve } from './quota.js';

/** How often to look whether another request has finished the same call. */
const POLL_EVERY = 50;

/**
 * Who pays for a call. `reserve` counts one if it may be made, and gives a way to take that back.
 * @typedef {() => Promise<((wasCalled: boolean) => Promise<unknown>) | undefined>} Reserve
 */

/** @typedef {{ userId: string, note: string | null, offer: Offer }} Ask */
/** @typedef {ReturnType<typeof createInsights>} Insights */
/** @typedef {ReturnType<typeof questionFor>} Question */

/**
 * @param {Context} context
 * @param {GeminiSettings | null} settings
 */
export function createInsights({ db, clock, log, rateLimits }, settings) {
  const gemini = settings && createGemini(settings, clock);

  /**
   * @param {NonNullable<typeof gemini>} model
   * @param {Question} question
   * @param {string} kind
   * @returns {Promise<Composition | 'failed' | 'notCalled'>}
   */
  async function callModel(model, question, kind) {
    try {
      const composition = question.read(await model.choose({ ...question, schema: question.jsonSchema() }));
      if (composition) return composition;
      log.warn({ kind }, 'composition refused');
    } catch (error) {
      if (error instanceof ProviderPaused) return 'notCalled';
      log.warn({ kind, ...describeError(error) }, 'composition failed');
    }
    return 'failed';
  }

  /**
   * The stored composition, or else a new one. Without either, the stored one that a regeneration passed over.
   * @param {NonNullable<typeof gemini>} model
   * @param {Ask & { regenerate?: boolean }} ask
   * @param {Reserve} reserveCall
   * @returns {Promise<{ isReady: boolean, written: Written | null }>}
   */
  async function choose(model, { userId, note, offer, regenerate = false }, reserveCall) {
    const question = questionFor(offer, note);
    const { hash } = question;

    // Each round ends with an answer, unless another request is making the same call.
    for (let mayUseStored = !regenerate; ; mayUseStored = true) {
      const { written, isPaused } = await readComposition(db, hash, clock());
      const current = isCurrentText(written, offer) ? written : null;
      if (current && mayUseStored) return { isReady: true, written: current };
      if (isPaused) return { isReady: false, written: current };

      if (!(await claimCall(db, { hash, userId: note && userId, seen: written }, clock()))) {
        await sleep(POLL_EVERY);
        continue;
      }
      const undo = await reserveCall();
      const result = undo ? await callModel(model, question, offer.kind) : 'notCalled';
      const now = clock();
      if (typeof result === 'string') await undo?.(result === 'failed');
      await endCall(db, hash, result, now);
      return typeof result === 'string'
        ? { isReady: false, written: current }
        : { isReady: true, written: { composition: result, writtenAt: now } };
    }
  }

  /**
   * @param {{ name: string, limit: number }} quota
   * @param {{ payer: string, timezone: string }} user
   * @returns {ReturnType<Reserve>}
   */
  async function reserveIn(quota, user) {
    const reserved = await reserve(db, user, quota, clock());
    return reserved && ((wasCalled) => refund(db, reserved, { wasCalled, now: clock() }));
  }

  return {
    hasModel: gemini !== null,

    /**
     * A text on a screen, which counts against its reader's quota.
     * @param {Omit<Ask, 'note'> & { payer: string, regenerate?: boolean }} ask
     * @returns {Promise<InsightReply>}
     */
    async forScreen({ payer, ...ask }) {
      if (!gemini || !KINDS[ask.offer.kind].isWorthAsking(ask.offer.scene))
        return { status: 'none', written: null, resetsAt: null };
      const [user] = await db.select().from(users).where(eq(users.id, ask.userId));
      if (!user) throw unauthorized();
      const { isReady, written } = await choose(gemini, { ...ask, note: user.note }, () =>
        reserveIn(QUOTAS.screens, { payer, timezone: user.timezone }),
      );
      if (isReady) return { status: 'ready', written, resetsAt: null };
      const resetsAt = await limitEnd(db, payer, clock());
      return { status: resetsAt ? 'limit' : 'failed', written, resetsAt };
    },

    /**
     * Has the model read a question, for one of its asker's daily calls. Nothing of it is kept or logged.
     * @param {{ userId: string, payer: string, text: string }} question
     */
    async read({ userId, payer, text }) {
      if (!gemini) return null;
      const [user] = await db.select({ timezone: users.timezone }).from(users).where(eq(users.id, userId));
      if (!user) throw unauthorized();
      const undo = await reserveIn(QUOTAS.screens, { payer, timezone: user.timezone });
      if (!undo) return null;
      try {
        const query = queryIn(await gemini.choose(promptFor(text)), text);
        if (query) return query;
        log.warn('reading refused');
        await undo(true);
      } catch (error) {
        log.warn(describeError(error), 'reading failed');
        await undo(!(error instanceof ProviderPaused));
      }
      return null;
    },

    /**
     * A pushed text, which counts against its reader and against the server's own budget. Failed calls stay in that.
     * @param {Ask & { timezone: string }} ask
     */
    async forPush({ timezone, ...ask }) {
      if (!gemini) return null;
      const { points, duration } = rateLimits.pushedBriefings;
      const { written } = await choose(gemini, ask, async () => {
        const [payer] = await payersOf(db, [ask.userId], clock());
        const undo = payer && (await reserveIn(QUOTAS.pushes, { payer, timezone }));
        if (!undo) return undefined;
        const budget = {
          payer: SERVER,
          name: 'briefings',
          limit: points,
          resetsAt: clock() + duration * 1000,
        };
        const taken = await take(db, budget, 1, clock());
        if (!taken) return void (await undo(false));
        return (wasCalled) => Promise.all([undo(wasCalled), wasCalled || giveBack(db, taken, 1)]);
      });
      return written?.composition ?? null;
    },
  };
}
