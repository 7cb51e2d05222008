/** @import { Point, Source } from '../../src/services/contract/fields.js' */
/** @import { Cover, Outline, Warnings as Reply } from '../../src/services/contract/warnings.js' */
/** @import { Context } from '../context.js' */
/** @import { AreaFiles } from '../providers/warnings/areaFiles.js' */
/** @import { Located } from './matcher.js' */
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { indexBy } from '../../src/services/weather/outlook/runs.js';
import { standing } from '../../src/services/weather/warnings.js';
import { describeError } from '../errors.js';
import { places } from '../schema/places.js';
import { zoneAround } from '../zones.js';
import { createAreas } from './areas.js';
import { createFeeds } from './feeds.js';
import { createSurveys } from './surveys.js';

/** How long a request waits for a new place's area codes. The phone asks again soon after. */
const PATIENCE = 1500;

/** @typedef {ReturnType<typeof createWarnings>} Warnings */
/** @typedef {Awaited<ReturnType<Warnings['current']>>} Standing */

/**
 * Official warnings. With no agencies, there are none anywhere.
 * @param {Context} context
 * @param {Omit<Parameters<typeof createSurveys>[1], 'areas'> & { areaFiles?: AreaFiles, sourceAt: (point: Point) => Source }} parts
 *   `sourceAt` says what the forecast at a point is labelled as.
 */
export function createWarnings(context, { agencies, areaFiles, sourceAt, ...forSurveys }) {
  const { db, clock, log } = context;
  const areas = createAreas(context, areaFiles);
  const feeds = createFeeds(context, agencies, areas);
  const surveys = createSurveys(context, { agencies, areas, ...forSurveys });

  /** What is in force now, to be asked about any number of places. */
  async function current() {
    const states = await feeds.current();
    const byId = indexBy(states, ({ agency }) => agency.id);

    /**
     * Until a place has been surveyed, any agency's polygon may hold it.
     * @param {Located} place
     */
    const matchesAt = (place) =>
      (place.agencies?.flatMap(byId) ?? states).flatMap(({ agency, matcher }) =>
        agency.source === 'sample' && sourceAt(place) !== 'sample' ? [] : matcher.at(place, clock()),
      );

    return {
      matchesAt,
      /** A sentence for each thing that keeps an agency's warnings from their places. */
      troubles: states.flatMap(({ troubles }) => troubles),
      all: () => states.flatMap(({ matcher }) => matcher.all.filter(({ warning }) => warning.end > clock())),

      /** @param {Located} place */
      at: (place) =>
        standing(
          matchesAt(place).map(({ warning }) => warning),
          clock(),
        ),

      /**
       * @param {Located} place
       * @returns {Cover | null}
       */
      coverOf(place) {
        const state = states.find(
          ({ agency: { mayCover, needsCode } }) =>
            mayCover(place) &&
            (needsCode === undefined ||
              (place.areaCodes?.some((code) => code.startsWith(needsCode)) ?? true)),
        );
        if (!state) return null;
        // Most of such an agency's warnings cannot be matched until the place's area codes are known.
        const lacksCodes = state.agency.needsCode !== undefined && place.areaCodes === null;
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
      agencies.length ? db.select().from(places).where(eq(places.id, placeId)) : [],
    ]);
    return { state, place: rows.at(0) };
  }

  return {
    agencies,
    feeds,
    current,

    /** @param {AbortSignal} signal */
    async surveyDue(signal) {
      if (agencies.length === 0) return;
      await areas
        .load()
        .catch((error) => log.error(describeError(error), 'METEOALARM_AREAS_FILE or its aliases not loaded'));
      await areas.recallPlaces();
      await surveys.allDue(signal);
    },

    /**
     * @param {string} userId
     * @param {string} language The phone's.
     * @returns {Promise<Reply>}
     */
    async ofUser(userId, language) {
      let own = await placesOf(userId);
      if (own.some(({ surveyAt }) => surveyAt.getTime() === 0) && agencies.length > 0) {
        // What is not done here is left to the worker.
        const surveyed = surveys
          .ofUser(userId)
          .catch((error) => log.warn(describeError(error), 'places not surveyed'));
        await Promise.race([surveyed, sleep(PATIENCE, undefined, { ref: false })]);
        own = await placesOf(userId);
      }
      const { at, matchesAt, coverOf } = await current();
      const found = own.map(at);
      const warnings = [...new Set(found.flat())];
      const translations = new Map(
        own.flatMap(matchesAt).map((match) => [match.warning, match.translations]),
      );
      return {
        warnings: warnings.map((warning) => ({
          ...warning,
          ...translations.get(warning)?.[language],
          quote: warning.quotes?.[language] ?? warning.quote,
        })),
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
