/** @import { Point, Source } from '../../src/services/contract/fields.js' */
/** @import { Cover, Outline, Warnings as Reply } from '../../src/services/contract/warnings.js' */
/** @import { Context } from '../context.js' */
/** @import { Agency } from '../providers/warnings/agency.js' */
/** @import { Located } from './matcher.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { standing } from '../../src/services/weather/warnings.js';
import { describeError } from '../errors.js';
import { places } from '../schema/places.js';
import { zoneAround } from '../zones.js';
import { createFeed } from './feeds.js';
import { createSurveys } from './surveys.js';

/** How long a request waits for a new place's area codes. The phone asks again soon after. */
const PATIENCE = 1500;

/** @typedef {ReturnType<typeof createWarnings>} Warnings */
/** @typedef {Awaited<ReturnType<Warnings['current']>>} Standing */

/**
 * Official warnings. With no agencies, there are none anywhere.
 * @param {Context} context
 * @param {Agency[]} agencies
 * @param {(point: Point) => Source} sourceAt What the forecast at a point is labelled as.
 */
export function createWarnings(context, agencies, sourceAt) {
  const { db, clock, log } = context;
  const feeds = agencies.map((agency) => createFeed(context, agency));
  const surveys = createSurveys(context, agencies);

  /** What is in force now, to be asked about any number of places. */
  async function current() {
    const states = await Promise.all(feeds.map((feed) => feed.current()));

    /** @param {Located} place */
    const matchesAt = (place) =>
      states.flatMap(({ agency, matcher }) =>
        agency.source === 'sample' && sourceAt(place) !== 'sample' ? [] : matcher.at(place),
      );

    return {
      matchesAt,
      /** A sentence for each agency that has gone unread. */
      troubles: states.flatMap(({ trouble }) => trouble ?? []),
      all: () => states.flatMap(({ matcher }) => matcher.all.filter(({ warning }) => warning.end > clock())),

      /** @param {Located} place */
      at: (place) =>
        standing(
          matchesAt(place).map(({ warning }) => warning),
          clock(),
        ),

      /**
       * @param {Located & { agencies: string[] | null }} place
       * @returns {Cover | null}
       */
      coverOf(place) {
        const state = states.find(
          ({ agency }) => agency.mayCover(place) && (!agency.areaCodesAt || place.areaCodes?.length !== 0),
        );
        if (!state) return null;
        // Most of such an agency's warnings cannot be matched until the place's area codes are known.
        const lacksCodes = state.agency.areaCodesAt && place.areaCodes === null;
        return {
          agency: state.agency.name,
          status: lacksCodes ? (place.agencies ? 'failing' : 'starting') : state.status,
        };
      },
    };
  }

  /** @param {string} userId */
  const placesOf = (userId) =>
    db.select().from(places).where(eq(places.userId, userId)).orderBy(places.position);

  /** @param {string} placeId */
  async function located(placeId) {
    const [state, rows] = await Promise.all([
      current(),
      feeds.length ? db.select().from(places).where(eq(places.id, placeId)) : [],
    ]);
    return { state, place: rows.at(0) };
  }

  return {
    feeds,
    current,

    /** @param {AbortSignal} signal */
    surveyDue: async (signal) => feeds.length > 0 && surveys.allDue(signal),

    /**
     * @param {{ userId: string }} caller
     * @returns {Promise<Reply>}
     */
    async ofUser(caller) {
      let own = await placesOf(caller.userId);
      if (own.some(({ surveyAt }) => surveyAt.getTime() === 0) && feeds.length > 0) {
        // What is not done here is left to the worker.
        const surveyed = surveys
          .ofUser(caller.userId)
          .catch((error) => log.warn(describeError(error), 'places not surveyed'));
        await Promise.race([surveyed, sleep(PATIENCE, undefined, { ref: false })]);
        own = await placesOf(caller.userId);
      }
      const { at, coverOf } = await current();
      const found = own.map(at);
      const warnings = [...new Set(found.flat())];
      return {
        warnings,
        places: own.map((place, index) => ({
          id: place.id,
          revision: place.revision,
          zone: zoneAround(place.timezone, clock()),
          warnings: found[index].map((warning) => warnings.indexOf(warning)),
          cover: coverOf(place),
        })),
      };
    },

    /** @param {string} placeId */
    async atPlace(placeId) {
      const { state, place } = await located(placeId);
      return place ? state.at(place) : [];
    },

    /**
     * @param {string} placeId
     * @returns {Promise<Outline[]>}
     */
    async outlinesAt(placeId) {
      const { state, place } = await located(placeId);
      return (place ? state.matchesAt(place) : []).flatMap(({ warning: { id, level, end }, shape }) =>
        shape && end > clock() ? [{ id, level, end, shape }] : [],
      );
    },
  };
}
