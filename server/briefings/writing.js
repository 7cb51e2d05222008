/** @import { Composition } from '../../src/services/contract/insights.js' */
/** @import { Context } from '../context.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Report } from '../notices/record.js' */
import { HOUR, MINUTE } from '../../src/services/weather/time.js';
import { record } from '../notices/record.js';
import { OLDEST_FORECAST } from './offers.js';
import { changeBriefings, isDueBy, readBriefings } from './rows.js';
import { nextBriefing } from './schedule.js';

/** A briefing that is later than this is skipped. */
const LATEST = HOUR;

/** One that is stated late still needs time to reach the phone. */
const TIME_TO_LEAVE = 10 * MINUTE;

/** When there is no forecast. */
const RETRY_AFTER = 2 * MINUTE;

/**
 * States each briefing that is due, in the transaction that schedules the next.
 * @param {Context} context
 * @param {Forecasts} forecasts
 * @param {AbortSignal} signal Ends the run early; the next goes on from there.
 */
export async function writeDueBriefings({ db, clock }, forecasts, signal) {
  while (!signal.aborted) {
    const now = clock();
    const where = isDueBy(now);
    const batch = await readBriefings(db, where, now);
    if (batch.length === 0) return;
    const cells = batch.flatMap(({ place }) => place?.cell ?? []);
    const fetchedAt = await forecasts.storedTimes(cells, OLDEST_FORECAST);

    await changeBriefings(db, { batch, where, now }, async (current, tx, owners) => {
      /** @type {Report[]} */
      const reports = [];
      const rows = current.map(({ row, user, place }) => {
        const chosenAt = Number(row.chosenAt);
        if (place && now <= chosenAt + LATEST) {
          const usableUntil = Number(fetchedAt.get(place.cell)) + OLDEST_FORECAST;
          if (!(usableUntil > now + MINUTE))
            return { ...row, stage: /** @type {const} */ ('waiting'), dueAt: new Date(now + RETRY_AFTER) };
          const facts = { composition: /** @type {Composition | null} */ (row.composition), chosenAt };
          const end = Math.min(Math.max(chosenAt + LATEST, now + TIME_TO_LEAVE), usableUntil);
          const about = { subject: row.kind, spell: String(row.occasion), start: now, end };
          reports.push({ place, subject: row.kind, statements: [{ source: 'briefing', ...about, facts }] });
        }
        const next = nextBriefing(row.kind, user, Math.max(chosenAt, now - LATEST - 1));
        return { ...row, ...next, cell: place?.cell ?? row.cell };
      });
      await record(tx, { source: 'briefing', owners, reports }, now);
      return rows;
    });
  }
}
