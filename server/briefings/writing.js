/** @import { Composition } from '../../src/services/contract/insights.js' */
/** @import { Offer } from '../../src/services/weather/statements/types.js' */
/** @import { Preferences } from '../../src/services/weather/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Sources } from './offers.js' */
/** @import { Briefing, Row } from './rows.js' */
import { randomUUID } from 'node:crypto';
import { compose } from '../../src/services/weather/statements/compose.js';
import { isTrue } from '../../src/services/weather/statements/offer.js';
import { textOf } from '../../src/services/weather/statements/words.js';
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { describeError } from '../errors.js';
import { reachableDevices } from '../push/devices.js';
import { aboutPlace } from '../push/message.js';
import { pushes } from '../schema/push.js';
import { offersFor } from './offers.js';
import { changeBriefings, isDueBy, readBriefings } from './rows.js';
import { nextBriefing } from './schedule.js';

/** A briefing that is later than this is skipped. */
const LATEST = HOUR;

/** When there is no forecast. */
const RETRY_AFTER = 2 * MINUTE;

/** More occasions than anyone can be sent while two dates are current. */
const REMEMBERED = 100;

const HEADLINES = { morning: 'Morning briefing', evening: 'Evening briefing' };

/**
 * Words the model's composition if it is still true, and else code's. Neighbours with the same settings share a text.
 * @returns {(offer: Offer, composition: Composition | null, preferences: Preferences) => string}
 */
function createWriter() {
  /** @type {Map<Offer, Record<string, string>>} */
  const written = new Map();
  return (offer, composition, preferences) => {
    const texts = written.get(offer) ?? {};
    written.set(offer, texts);
    return (texts[JSON.stringify([composition, preferences])] ??= textOf(
      composition && isTrue(composition, offer) ? composition : compose(offer),
      offer,
      preferences,
    ));
  };
}

/**
 * @param {Briefing} briefing
 * @param {boolean} wasSent
 * @param {number} now
 * @returns {Row}
 */
function rolledOn({ row, user, place }, wasSent, now) {
  const isRecent = (/** @type {string} */ occasion) => now - Date.parse(occasion.slice(0, 10)) < 72 * HOUR;
  const sent = [...row.sent, ...(wasSent ? [String(row.occasion)] : [])].filter(isRecent).slice(-REMEMBERED);
  const after = Math.max(Number(row.chosenAt), now - LATEST - 1);
  return { ...row, ...nextBriefing(row.kind, user, sent, after), sent, cell: place?.cell ?? row.cell };
}

/**
 * Turns each briefing that is due into pushes, in the transaction that schedules the next.
 * @param {Context} context
 * @param {Sources} sources
 * @param {AbortSignal} signal Ends the run early; the next goes on from there.
 */
export async function writeDueBriefings({ db, clock, log }, sources, signal) {
  while (!signal.aborted) {
    const now = clock();
    const where = isDueBy(now);
    const batch = await readBriefings(db, where, now);
    if (batch.length === 0) return;
    const isInTime = (/** @type {Briefing} */ { row }) => now <= Number(row.chosenAt) + LATEST;
    const offerFor = await offersFor(sources, batch.filter(isInTime), now);
    const write = createWriter();

    await changeBriefings(db, { batch, where, now }, async (current, tx) => {
      const devicesOf = await reachableDevices(
        tx,
        current.map(({ row }) => row.userId),
      );
      /** @type {(typeof pushes.$inferInsert)[]} */
      const outgoing = [];

      /**
       * @param {Briefing} briefing
       * @returns {Row}
       */
      function settle(briefing) {
        const { row, user, place } = briefing;
        if (!place || !isInTime(briefing)) return rolledOn(briefing, false, now);
        const offer = offerFor(briefing);
        if (!offer) return { ...row, dueAt: new Date(now + RETRY_AFTER) };
        // One that leaves late still needs time to reach the phone.
        const expiresAt = new Date(Math.max(Number(row.chosenAt) + LATEST, now + 10 * MINUTE));
        const push = {
          id: randomUUID(),
          kind: row.kind,
          placeId: place.id,
          canWait: true,
          dueAt: new Date(now),
          expiresAt,
        };
        const composition = /** @type {Composition | null} */ (row.composition);
        for (const { sessionId, hour12 } of devicesOf(row.userId)) {
          const body = write(offer, composition, { units: user.units, windUnit: user.windUnit, hour12 });
          const text = aboutPlace(
            { headline: HEADLINES[row.kind], body },
            place.name,
            offer.scene.outlook.source,
          );
          outgoing.push({ ...push, ...text, deviceId: sessionId });
        }
        return rolledOn(briefing, true, now);
      }

      const rows = current.map((briefing) => {
        try {
          return settle(briefing);
        } catch (error) {
          log.error(describeError(error), 'briefing not written');
          // Code's own composition is the likelier to work.
          return { ...briefing.row, composition: null, dueAt: new Date(now + RETRY_AFTER) };
        }
      });
      if (outgoing.length) await tx.insert(pushes).values(outgoing);
      return rows;
    });
  }
}
