/** @import { Facts, InsightReply } from '../../src/services/weather/insights/types.js' */
/** @import { Context } from '../context.js' */
/** @import { GeminiSettings } from '../providers/gemini.js' */
/** @import { Ask } from './cache.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { isWorthWriting } from '../../src/services/weather/insights/facts.js';
import { describeError, ProviderPaused } from '../errors.js';
import { createGemini } from '../providers/gemini.js';
import { beginAttempt, endAttempt, isRunning } from './attempts.js';
import { isAboutToChange, lookUp, toInsight } from './cache.js';
import { checkText } from './check/check.js';
import { promptFor } from './prompt.js';
import { limitEnd } from './quota.js';

const POLL_EVERY = 100;

/** @type {InsightReply} */
const NOTHING = { status: 'none', insight: null, resetsAt: null };

/**
 * @param {Context} context
 * @param {GeminiSettings | null} settings
 * @returns {(ask: Ask) => Promise<InsightReply>}
 */
export function createInsights(context, settings) {
  const { db, clock, log } = context;
  if (!settings) return async () => NOTHING;
  const gemini = createGemini(settings, clock);

  /** @param {Facts} facts */
  async function write(facts) {
    try {
      const verdict = checkText(await gemini.write(promptFor(facts)), facts);
      if (verdict.ok) return toInsight(verdict, facts);
      log.warn({ kind: facts.kind, rule: verdict.rule }, 'insight refused');
    } catch (error) {
      if (error instanceof ProviderPaused) return 'notCalled';
      log.warn({ kind: facts.kind, ...describeError(error) }, 'insight failed');
    }
    return 'failed';
  }

  /** What can be answered without a call. @param {Ask} ask @returns {Promise<InsightReply>} */
  async function fromStore(ask) {
    const [{ cached, last }, resetsAt] = await Promise.all([
      lookUp(db, ask),
      limitEnd(db, ask.payer, ask.facts.now),
    ]);
    if (resetsAt) return { status: 'limit', insight: cached ?? last, resetsAt };
    if (cached) return { status: 'ready', insight: cached, resetsAt };
    return { status: 'failed', insight: ask.facts.kind === 'storm' ? null : last, resetsAt };
  }

  /** @param {Ask} ask @returns {Promise<InsightReply>} */
  async function generate(ask) {
    const attempt = await beginAttempt(context, ask);
    if (attempt === 'busy') {
      for (let waited = 0; waited <= gemini.timeout && (await isRunning(db, ask)); waited += POLL_EVERY) {
        await sleep(POLL_EVERY);
      }
    } else if (attempt !== 'declined') {
      const insight = await write(ask.facts);
      await endAttempt(db, ask, attempt, insight);
      if (typeof insight !== 'string') return { status: 'ready', insight, resetsAt: null };
    }
    return fromStore(ask);
  }

  /**
   * Merges simultaneous requests for one text.
   * @type {LRUCache<string, InsightReply, Ask>}
   */
  const running = new LRUCache({
    max: 10_000,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: ask }) => generate(ask),
  });

  return async (ask) => {
    if (!isWorthWriting(ask.facts)) return NOTHING;
    const stored = await fromStore(ask);
    // At the limit, the last reservation may be for this very insight, so that case goes on too.
    if (stored.status === 'ready') return stored;
    // A first text is always written. A replacement waits for the change, and the template serves till then.
    if (stored.status !== 'limit' && isAboutToChange(ask.facts) && (await lookUp(db, ask)).last)
      return NOTHING;
    return running.forceFetch(`${ask.placeId} ${ask.facts.kind}`, { context: ask, forceRefresh: true });
  };
}
