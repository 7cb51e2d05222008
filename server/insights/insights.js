/** @import { Composition, InsightReply } from '../../src/services/contract/insights.js' */
/** @import { Offer } from '../../src/services/weather/statements/types.js' */
/** @import { Context } from '../context.js' */
/** @import { GeminiSettings } from '../providers/gemini.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { KINDS } from '../../src/services/weather/statements/kinds.js';
import { isCurrentText } from '../../src/services/weather/statements/present.js';
import { describeError, ProviderPaused, unauthorized } from '../errors.js';
import { createGemini } from '../providers/gemini.js';
import { users } from '../schema/account.js';
import { claimCall, endCall, readComposition } from './compositions.js';
import { questionFor } from './question.js';
import { limitEnd, refund, reserve } from './quota.js';

/** How often to look whether another request has finished the same call. */
const POLL_EVERY = 50;

/** @typedef {{ userId: string, payer: string, offer: Offer, regenerate?: boolean }} Ask */
/** @typedef {ReturnType<typeof questionFor>} Question */

/**
 * @param {Context} context
 * @param {GeminiSettings | null} settings
 * @returns {(ask: Ask) => Promise<InsightReply>}
 */
export function createInsights({ db, clock, log }, settings) {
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

  return async ({ userId, payer, offer, regenerate = false }) => {
    if (!gemini || !KINDS[offer.kind].isWorthAsking(offer.scene))
      return { status: 'none', written: null, resetsAt: null };
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (!user) throw unauthorized();
    const question = questionFor(offer, user.note);
    const { hash } = question;

    // Each round ends with an answer, unless another request is making the same call.
    for (let mayUseStored = !regenerate; ; mayUseStored = true) {
      const { written, isPaused } = await readComposition(db, hash, clock());
      const current = isCurrentText(written, offer) ? written : null;
      if (current && mayUseStored) return { status: 'ready', written: current, resetsAt: null };

      if (
        !isPaused &&
        !(await claimCall(db, { hash, userId: user.note && userId, seen: written }, clock()))
      ) {
        await sleep(POLL_EVERY);
        continue;
      }
      const reserved = !isPaused && (await reserve(db, { payer, timezone: user.timezone }, clock()));
      const result = reserved ? await callModel(gemini, question, offer.kind) : 'notCalled';
      const now = clock();
      if (reserved && typeof result === 'string')
        await refund(db, reserved, { wasCalled: result === 'failed', now });
      if (!isPaused) await endCall(db, hash, result, now);

      if (typeof result !== 'string')
        return { status: 'ready', written: { composition: result, writtenAt: now }, resetsAt: null };
      const resetsAt = await limitEnd(db, payer, now);
      return { status: resetsAt ? 'limit' : 'failed', written: current, resetsAt };
    }
  };
}
