/** @import { Source } from '../../src/services/contract/fields.js' */
/** @import { PushData } from '../../src/services/contract/push.js' */
/** @import { Notice } from '../../src/services/weather/notices/types.js' */
/** @import { Phone } from './recipients.js' */
import { rainSoonText } from '../../src/services/weather/alerts/rainSoon.js';
import { alertText, warningText } from '../../src/services/weather/alerts/words.js';
import { listed } from '../../src/services/weather/dayWords.js';
import { urgencyOf, VERDICTS } from '../../src/services/weather/notices/kinds.js';
import { changeText } from '../../src/services/weather/plans/words.js';
import { SOURCE_WARNINGS } from '../../src/services/weather/sources.js';

const PLACES_NAMED = 2;

/** @typedef {{ headline: string, body: string, source: Source }} Text */

/** @typedef {Phone['recipient']['places'][number]} Place */

/**
 * Reads the forecasts for briefings about some places. What it gives words one of them.
 * @typedef {(places: Place[], now: number) => Promise<(briefing: Notice & { source: 'briefing' }, place: Place, reader: Phone['reader']) => Text>} WordBriefings
 */

/**
 * @param {Notice} notice
 * @param {Phone} phone
 */
export const placeOf = ({ placeId }, { recipient }) =>
  /** @type {Place} */ (recipient.places.find(({ id }) => id === placeId));

/**
 * @param {Notice[]} notices
 * @param {Phone} phone
 * @param {Awaited<ReturnType<WordBriefings>>} wordBriefing
 * @returns {Text & Pick<PushData, 'kind' | 'planId'>}
 */
function textOf(notices, phone, wordBriefing) {
  const [notice] = notices;
  const { reader, recipient } = phone;
  if (notice.source === 'briefing') {
    const kind = notice.subject === 'morning' ? 'morning' : 'evening';
    return { kind, ...wordBriefing(notice, placeOf(notice, phone), reader) };
  }
  const { source } = notice.facts;
  if (notice.source === 'warning') return { kind: 'warning', source, ...warningText(notice.facts, reader) };
  if (notice.source === 'rain') return { kind: 'rain', source, ...rainSoonText(notice.facts, reader) };
  if (notice.source === 'planChange') {
    // What it was is what this phone last heard, which need not be the verdict before this one.
    const last = recipient.told.findLast(
      ({ subject, spell }) => subject === notice.subject && spell === notice.spell,
    );
    const was = last
      ? /** @type {typeof notice.facts.seen} */ (VERDICTS[last.grade.verdict])
      : notice.facts.seen;
    return { kind: 'plan', planId: notice.subject, source, ...changeText({ ...notice.facts, was }, reader) };
  }
  const hazards = notices.flatMap((each) => (each.source === 'hazard' ? each.facts : []));
  return { kind: 'alert', source, ...alertText(hazards, reader) };
}

/**
 * Words a push as it leaves, so that one that had to wait tells what is true by then.
 * @param {Notice[]} notices Those that share it.
 * @param {Phone} phone
 * @param {Awaited<ReturnType<WordBriefings>>} wordBriefing
 */
export function wordPush(notices, phone, wordBriefing) {
  const [first] = notices;
  const { headline, body, source, kind, planId } = textOf(notices, phone, wordBriefing);
  const names = [...new Set(notices.map((notice) => placeOf(notice, phone)))].map(({ name }) => name);
  const more = names.length > PLACES_NAMED ? [`${names.length - PLACES_NAMED} more`] : [];
  const isInInbox = first.source !== 'rain' && first.source !== 'briefing';
  return {
    // The headline comes first, so that a long name cannot push it off a lock screen.
    title: `${headline} · ${listed([...names.slice(0, PLACES_NAMED), ...more])}`,
    body: source === 'live' ? body : `${body} ${SOURCE_WARNINGS[source]}.`,
    /** @type {PushData} */
    data: {
      id: `${first.id}.${first.revision}`,
      kind,
      placeId: first.placeId,
      planId,
      expiresAt: String(Math.max(...notices.map(({ end }) => end))),
      urgency: String(urgencyOf(first)),
      entries: isInInbox ? notices.map(({ id }) => id).join() : undefined,
    },
  };
}
