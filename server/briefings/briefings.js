// Fetching and composing are jobs of their own, apart from sending, so that neither a slow provider nor a slow model
// can make a briefing late.
/** @import { Composition } from '../../src/services/contract/insights.js' */
/** @import { Offer } from '../../src/services/weather/statements/types.js' */
/** @import { Context } from '../context.js' */
/** @import { Sources } from './offers.js' */
/** @import { Insights } from '../insights/insights.js' */
/** @import { Briefing } from './rows.js' */
import { setImmediate as afterThisTurn } from 'node:timers/promises';
import { and, eq, gt } from 'drizzle-orm';
import PQueue from 'p-queue';
import { FRESH_FOR } from '../../src/services/contract/limits.js';
import { MINUTE } from '../../src/services/weather/time.js';
import { describeError } from '../errors.js';
import { briefings } from '../schema/briefings.js';
import { readNeeds, readOffers } from './offers.js';
import { changeBriefings, isDueBy, keyOf, readBriefings } from './rows.js';
import { writeDueBriefings } from './writing.js';

/** How early the work begins. The more briefings are coming, the earlier; else late, so that the forecast is fresh. */
export const LEAD = { least: 5 * MINUTE, most: 45 * MINUTE, perBriefing: 60 };

const MODEL_CALLS_AT_ONCE = 16;

/** @param {Briefing[]} batch */
const placesOf = (batch) => batch.flatMap(({ place }) => place ?? []);

/**
 * @param {Context} context
 * @param {Sources & { insights: Insights }} parts
 */
export function createBriefings(context, { insights, ...sources }) {
  const { db, clock, log } = context;

  /**
   * @param {Briefing[]} batch
   * @returns {Promise<Map<string, { note: string | null, composition: Composition | null }>>}
   */
  async function composeBatch(batch) {
    const composed = new Map();
    if (!insights.hasModel) return composed;
    const { offerAt } = await readOffers(sources, placesOf(batch), clock());
    const queue = new PQueue({ concurrency: MODEL_CALLS_AT_ONCE });
    /** @type {Map<Offer, Promise<Composition | null>>} */
    const withoutNote = new Map();

    /** @param {Briefing} briefing */
    async function composeOne(briefing) {
      const { row, user, place } = briefing;
      const offer = place && offerAt(row.kind, place, Number(row.chosenAt));
      if (!offer) return;
      const { note, timezone } = user;
      const ask = () => queue.add(() => insights.forPush({ offer, userId: row.userId, note, timezone }));
      if (!user.note && !withoutNote.has(offer)) withoutNote.set(offer, ask());
      composed.set(keyOf(briefing), {
        note: user.note,
        composition: await (user.note ? ask() : withoutNote.get(offer)),
      });
    }

    const asked = [];
    for (const briefing of batch) {
      asked.push(
        composeOne(briefing).catch((error) => log.warn(describeError(error), 'briefing not composed')),
      );
      // The same process may be serving requests.
      await afterThisTurn();
    }
    await Promise.all(asked);
    return composed;
  }

  return {
    /** @param {AbortSignal} signal */
    writeDue: (signal) => writeDueBriefings(context, sources.forecasts, signal),

    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async fetchAhead(signal) {
      const coming = await db.$count(briefings, isDueBy(clock() + LEAD.most));
      const lead = Math.min(LEAD.least + coming * LEAD.perBriefing, LEAD.most);
      while (!signal.aborted) {
        const now = clock();
        const where = and(eq(briefings.stage, 'waiting'), isDueBy(now + lead));
        const batch = await readBriefings(db, where, now);
        if (batch.length === 0) return;
        const { cells, usersOf } = await readNeeds(sources, placesOf(batch), now + lead);
        await sources.forecasts.fetchAhead(cells, { maxAge: FRESH_FOR, usersOf });
        await changeBriefings(db, { batch, where, now }, (current) =>
          current.map(({ row, place }) => ({ ...row, stage: 'fetched', cell: place?.cell ?? row.cell })),
        );
      }
    },

    /** @param {AbortSignal} signal Ends the run early; the next goes on from there. */
    async composeAhead(signal) {
      while (!signal.aborted) {
        const now = clock();
        const where = and(eq(briefings.stage, 'fetched'), gt(briefings.chosenAt, new Date(now)));
        const batch = await readBriefings(db, where, now);
        if (batch.length === 0) return;
        const composed = await composeBatch(batch);
        await changeBriefings(db, { batch, where, now }, (current) =>
          current.map((briefing) => {
            const { note, composition = null } = composed.get(keyOf(briefing)) ?? {};
            return {
              ...briefing.row,
              stage: 'composed',
              composition: note === briefing.user.note ? composition : null,
            };
          }),
        );
      }
    },
  };
}
