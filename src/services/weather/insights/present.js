/** @import { Snapshot } from '../../contract/forecast.js' */
/** @import { Preferences } from '../types.js' */
/** @import { Facts } from './types.js' */
import { briefingTemplate } from './briefingTemplate.js';
import { isTrueNow } from './claims.js';
import { factsKey, factsOf, isWorthWriting } from './facts.js';
import { fill } from './fill.js';
import { stormTemplate } from './stormTemplate.js';

/** @typedef {import('./types.js').InsightKind} InsightKind */
/** @typedef {import('./types.js').InsightReply} InsightReply */

/**
 * @typedef {object} ShownInsight
 * @property {string} text
 * @property {boolean} isAi
 * @property {number | null} writtenAt Set when `text` stands in for one that could not be written.
 * @property {boolean} limitReached
 * @property {{ text: string, writtenAt: number } | null} earlier The last insight, when it is no longer true.
 */

/** @param {Facts} facts */
export const templateOf = (facts) =>
  facts.kind === 'storm' ? stormTemplate(facts) : briefingTemplate(facts);

/**
 * Changes when the server may have something new to say. Null when nothing should be generated.
 * @param {InsightKind} kind @param {Snapshot} snapshot @param {number} now
 */
export function insightKey(kind, snapshot, now) {
  const facts = factsOf(kind, snapshot, now);
  return isWorthWriting(facts) ? factsKey(facts) : null;
}

/**
 * What a card shows. The reply may be old, so its text is tested against this snapshot and takes its figures.
 * @param {{ kind: InsightKind, snapshot: Snapshot, now: number, preferences: Preferences, reply: InsightReply | null }} card
 * @returns {ShownInsight}
 */
export function presentInsight({ kind, snapshot, now, preferences, reply }) {
  const facts = factsOf(kind, snapshot, now);
  const answer = isWorthWriting(facts) ? reply : null;
  const limitReached = answer?.status === 'limit' && now < (answer.resetsAt ?? 0);
  const isFallback = limitReached || answer?.status === 'failed';
  const insight = answer?.insight?.source === snapshot.source ? answer.insight : null;

  if (insight && isTrueNow(insight, facts)) {
    const writtenAt = isFallback ? insight.writtenAt : null;
    return {
      text: fill(insight.text, facts, preferences),
      isAi: true,
      writtenAt,
      limitReached,
      earlier: null,
    };
  }
  let earlier = null;
  if (insight && isFallback) {
    const { text, figures, writtenAt } = insight;
    earlier = { text: fill(text, { figures, now: writtenAt, zone: snapshot.zone }, preferences), writtenAt };
  }
  return {
    text: fill(templateOf(facts), facts, preferences),
    isAi: false,
    writtenAt: null,
    limitReached,
    earlier,
  };
}
