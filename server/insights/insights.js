/** @import { Facts, InsightReply } from '../../src/services/weather/insights/types.js' */
/** @import { Context } from '../context.js' */
/** @import { GeminiSettings } from '../providers/gemini.js' */
/** @import { Ask } from './cache.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { isWorthWriting } from '../../src/services/weather/insights/facts.js';
import { describeError } from '../errors.js';
import { createGemini } from '../providers/gemini.js';
import { beginAttempt, endAttempt, isRunning } from './attempts.js';
import { isAboutToChange, lookUp, toInsight } from './cache.js';
import { checkText } from './check/check.js';
import { promptFor } from './prompt.js';
import { limitEnd, readQuota } from './quota.js';

const POLL_EVERY = 100;

/** @type {InsightReply} */
const NOTHING = { status: 'none', insight: null, resetsAt: null };

/**
 * @param {Context} context
 * @param {GeminiSettings | null} settings
 * @returns {(ask: Ask) => Promise<InsightReply>}
 */
export function createInsights({ db, clock, log }, settings) {
  if (!settings) return async () => NOTHING;
  const gemini = createGemini(settings, clock);

  /** @type {Map<string, Promise<InsightReply>>} */
  const inFlight = new Map();

  /** Null if the model fails or its text is refused. @param {Facts} facts */
  async function write(facts) {
    try {
      const verdict = checkText(await gemini.write(promptFor(facts)), facts);
      if (verdict.ok) return toInsight(verdict, facts);
      log.warn({ kind: facts.kind, rule: verdict.rule }, 'insight refused');
    } catch (error) {
      log.warn({ kind: facts.kind, ...describeError(error) }, 'insight failed');
    }
    return null;
  }

  /** What can be answered without a call. @param {Ask} ask @returns {Promise<InsightReply>} */
  async function fromStore(ask) {
    const [{ cached, last }, quota] = await Promise.all([lookUp(db, ask), readQuota(db, ask.userId)]);
    const resetsAt = limitEnd(quota, ask.facts.now);
    if (resetsAt) return { status: 'limit', insight: cached ?? last, resetsAt };
    if (cached) return { status: 'ready', insight: cached, resetsAt };
    return { status: 'failed', insight: ask.facts.kind === 'storm' ? null : last, resetsAt };
  }

  /** @param {Ask} ask @returns {Promise<InsightReply>} */
  async function generate(ask) {
    const attempt = await beginAttempt(db, ask);
    if (attempt === 'busy') {
      for (let waited = 0; waited <= gemini.timeout && (await isRunning(db, ask)); waited += POLL_EVERY) {
        await sleep(POLL_EVERY);
      }
    } else if (attempt !== 'declined') {
      const insight = await write(ask.facts);
      await endAttempt(db, ask, attempt, insight);
      if (insight) return { status: 'ready', insight, resetsAt: null };
    }
    return fromStore(ask);
  }

  return async (ask) => {
    if (!isWorthWriting(ask.facts)) return NOTHING;
    const stored = await fromStore(ask);
    // At the limit, the last reservation may be for this very insight, so that case goes on too.
    if (stored.status === 'ready') return stored;
    // A first text is always written. A replacement waits for the change, and the template serves till then.
    if (stored.status !== 'limit' && isAboutToChange(ask.facts) && (await lookUp(db, ask)).last)
      return NOTHING;
    const key = `${ask.placeId} ${ask.facts.kind}`;
    const pending = inFlight.get(key) ?? generate(ask).finally(() => inFlight.delete(key));
    inFlight.set(key, pending);
    return pending;
  };
}
