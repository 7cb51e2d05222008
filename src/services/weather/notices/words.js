// A push is worded as it leaves, so that one that had to wait tells what is true by then.
/** @import { Alert } from '../../contract/alerts.js' */
/** @import { Source } from '../../contract/fields.js' */
/** @import { PushData } from '../../contract/push.js' */
/** @import { AlertReader } from '../alerts/words.js' */
/** @import { Notice, Recipient } from './types.js' */
import { rainSoonText } from '../alerts/rainSoon.js';
import { alertText, warningText } from '../alerts/words.js';
import { listed } from '../findingWords.js';
import { changeText } from '../plans/words.js';
import { SOURCE_WARNINGS } from '../sources.js';
import { urgencyOf, VERDICTS } from './kinds.js';

const PLACES_NAMED = 2;

/** @typedef {{ headline: string, body: string, source: Source }} Text */
/** @typedef {(briefing: Notice & { source: 'briefing' }, reader: AlertReader) => Text} WordBriefing */

/**
 * @param {Text} text
 * @param {string[]} names Of its places.
 */
function asPush({ headline, body, source }, names) {
  const more = names.length > PLACES_NAMED ? [`${names.length - PLACES_NAMED} more`] : [];
  return {
    // The headline comes first, so that a long name cannot push it off a lock screen.
    title: `${headline} · ${listed([...names.slice(0, PLACES_NAMED), ...more])}`,
    body: source === 'live' ? body : `${body} ${SOURCE_WARNINGS[source]}.`,
  };
}

/**
 * @param {Notice[]} notices
 * @param {Recipient} recipient
 * @param {AlertReader} reader
 * @param {WordBriefing} wordBriefing
 * @returns {Text & Pick<PushData, 'kind' | 'planId'>}
 */
function textOf(notices, { told }, reader, wordBriefing) {
  const [notice] = notices;
  if (notice.source === 'briefing')
    return { kind: notice.subject === 'morning' ? 'morning' : 'evening', ...wordBriefing(notice, reader) };
  const { source } = notice.facts;
  if (notice.source === 'warning') return { kind: 'warning', source, ...warningText(notice.facts, reader) };
  if (notice.source === 'rain') return { kind: 'rain', source, ...rainSoonText(notice.facts, reader) };
  if (notice.source === 'planChange') {
    // What it was is what this phone last heard, which need not be the verdict before this one.
    const last = told.findLast(({ subject, spell }) => subject === notice.subject && spell === notice.spell);
    const was = last
      ? /** @type {typeof notice.facts.seen} */ (VERDICTS[last.grade.verdict])
      : notice.facts.seen;
    return { kind: 'plan', planId: notice.subject, source, ...changeText({ ...notice.facts, was }, reader) };
  }
  const hazards = notices.flatMap((each) => (each.source === 'hazard' ? each.facts : []));
  return { kind: 'alert', source, ...alertText(hazards, reader) };
}

/**
 * @param {Notice[]} notices Those that share the push.
 * @param {{ recipient: Recipient, reader: AlertReader }} phone
 * @param {WordBriefing} wordBriefing
 */
export function wordPush(notices, { recipient, reader }, wordBriefing) {
  const [first] = notices;
  const { kind, planId, ...text } = textOf(notices, recipient, reader, wordBriefing);
  const placeIds = [...new Set(notices.map(({ placeId }) => placeId))];
  const names = placeIds.flatMap((id) => recipient.places.find((place) => place.id === id)?.name ?? []);
  return {
    ...asPush(text, names),
    /** @type {PushData} */
    data: {
      id: `${first.id}.${first.revision}`,
      kind,
      placeId: first.placeId,
      planId,
      expiresAt: String(Math.max(...notices.map(({ end }) => end))),
      urgency: String(urgencyOf(first)),
      entries: kind === 'warning' || kind === 'alert' ? notices.map(({ id }) => id).join() : undefined,
    },
  };
}

/**
 * What a push about these inbox entries would say now.
 * @param {Alert[]} entries One warning at its places, or the hazards of one place.
 * @param {AlertReader} reader
 */
export function wordEntries(entries, reader) {
  const [{ warning }] = entries;
  const hazards = entries.flatMap(({ hazard }) => hazard ?? []);
  const text = warning ? warningText(warning, reader) : alertText(hazards, reader);
  const names = [...new Set(entries.map(({ placeName }) => placeName))];
  return asPush({ ...text, source: (warning ?? hazards[0]).source }, names);
}
