// Which of an agency's messages are in force, and which warning each belongs to.
/** @import { Shape, Warning } from '../contract/warnings.js' */
import { indexBy } from './outlook/runs.js';
import { HOUR, MINUTE } from './time.js';

/**
 * One entry of a feed. A warning is told in many: for each part of its area, and again with each update.
 * @typedef {object} Message
 * @property {string} id
 * @property {string} event What to call the warning, if this is the first that is seen of it.
 * @property {string | null} series If this continues a warning, earlier messages of it have the same.
 * @property {boolean} isFirst It begins a warning, whatever came before in its series.
 * @property {string[]} replaces The ids of earlier messages.
 * @property {boolean} isCancel It ends the warning in its zones.
 * @property {number} sentAt
 * @property {number} expiresAt When the feed drops it, which can be before the hazard ends.
 * @property {string[]} zones The codes of its areas, under the name that feeds are stored with.
 * @property {Shape | null} shape Where there is one, it alone decides.
 * @property {{ from?: number, to?: number }} [heights] In metres, where it holds only above or below one.
 * @property {boolean} [isForWater] Its areas may lie at sea, where no shape is needed.
 * @property {Omit<Warning, 'id' | 'agency' | 'source' | 'hasOutline'> & Words} content In English, if it was sent in that.
 * @property {Record<string, Words>} [translations] By the language.
 */

/** @typedef {Pick<Warning, 'headline' | 'text' | 'instructions' | 'area'> & { agency?: string }} Words */

/** One empty or partial feed must not end a warning, so one that has gone without a word stands this long. */
export const MISSED_FOR = 10 * MINUTE;

/** A message that is over is still needed to tell which warning a later one continues. */
const REMEMBERED_FOR = 6 * HOUR;

/**
 * A message as it is kept. Its `event` is now that of the warning's first message.
 * @typedef {Message & { cancelledIn: string[], missingSince: number | null, isOver: boolean }} Kept
 */

/**
 * Whether a message that names no earlier one only says again what that did. A warning in other words is a new one.
 * @param {Message} message
 * @param {Kept} earlier
 */
const repeats = ({ content, zones }, earlier) =>
  !earlier.series &&
  !earlier.isOver &&
  earlier.content.name === content.name &&
  earlier.content.start < content.end &&
  content.start < earlier.content.end &&
  // A colour's name, such as "yellow snow and ice warning", stands for several kinds of warning.
  ((content.level !== 'warning' && !content.colour) || earlier.content.text === content.text) &&
  earlier.zones.some((zone) => zones.includes(zone));

/**
 * Gives each message the event of the one that it continues.
 * @param {Kept[]} before
 * @param {Message[]} feed
 * @returns {Kept[]}
 */
function followEvents(before, feed) {
  const byId = new Map(before.map((message) => [message.id, message]));
  const bySeries = new Map(
    [...before].sort((a, b) => a.sentAt - b.sentAt).map((message) => [message.series, message]),
  );
  return [...feed]
    .sort((a, b) => a.sentAt - b.sentAt)
    .map((message) => {
      const { id, series, isFirst, replaces } = message;
      // A warning can replace a watch, so with a series only the series says what is continued.
      const continued = series
        ? !isFirst && bySeries.get(series)
        : (replaces.map((each) => byId.get(each)).find(Boolean) ??
          (!byId.has(id) && [...byId.values()].find((earlier) => repeats(message, earlier))));
      const event = (byId.get(id) || continued || message).event;
      const kept = {
        ...message,
        event,
        cancelledIn: byId.get(id)?.cancelledIn ?? [],
        missingSince: null,
        isOver: false,
      };
      byId.set(id, kept);
      bySeries.set(series, kept);
      return kept;
    });
}

/**
 * What an agency has in force after one more whole feed.
 * @param {Kept[]} before
 * @param {Message[]} feed
 * @param {number} now
 * @returns {Kept[]}
 */
export function mergeFeed(before, feed, now) {
  const listed = followEvents(before, feed);
  const live = listed.filter(({ isCancel }) => !isCancel);
  const listedIds = new Set(listed.map(({ id }) => id));
  const updatesOf = indexBy(live, ({ event }) => event);
  const cancelsOf = indexBy(listed, ({ event, isCancel }) => isCancel && event);

  /** @param {Kept} message */
  function whenMissing(message) {
    const missingSince = message.missingSince ?? now;
    // A feed drops a message when it expires, and that says nothing of the hazard.
    const wasWithdrawn = missingSince < message.expiresAt && now - missingSince >= MISSED_FOR;
    const isUpdated = updatesOf(message.event).some(({ sentAt }) => sentAt > message.sentAt);
    return { ...message, missingSince, isOver: message.isOver || wasWithdrawn || isUpdated };
  }

  return [...live, ...before.filter(({ id }) => !listedIds.has(id)).map(whenMissing)]
    .filter(({ content }) => content.end > now - REMEMBERED_FOR)
    .map((message) => {
      const cancels = cancelsOf(message.event).filter(({ sentAt }) => sentAt > message.sentAt);
      // A cancel that names no zone is for all of them.
      const zones = cancels.flatMap((cancel) => (cancel.zones.length ? cancel.zones : message.zones));
      const cancelledIn = [...new Set([...message.cancelledIn, ...zones])];
      const isCancelled =
        cancelledIn.length + cancels.length > 0 && message.zones.every((zone) => cancelledIn.includes(zone));
      const isReplaced = updatesOf(message.event).some(({ replaces }) => replaces.includes(message.id));
      const isOver = message.isOver || isCancelled || isReplaced;
      // Nothing but its name and times is read once it is over.
      const unread = isOver && {
        shape: null,
        translations: {},
        content: { ...message.content, text: '', instructions: '' },
      };
      return { ...message, cancelledIn, isOver, ...unread };
    });
}
