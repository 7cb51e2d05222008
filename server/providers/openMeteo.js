/** @import { ZodType } from 'zod' */
/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { WeatherSettings } from './settings.js' */
import { setImmediate as afterThisTurn } from 'node:timers/promises';
import PQueue from 'p-queue';
import { z } from 'zod';
import { ProviderError } from '../errors.js';
import { createClient, parseReply, withQuery } from './http.js';

/** What the smaller plans run at once. They queue the rest, and that wait would count against our timeouts. */
const DEFAULT_CONCURRENCY = 2;

/** While the provider hangs, the queue would otherwise fill with calls that nobody waits for any more. */
const LONGEST_WAIT = 8000;

const PRIORITIES = { user: 1, job: 0 };

/**
 * Who waits for a call. Users go first.
 * @typedef {keyof typeof PRIORITIES} Caller
 */

/**
 * @typedef {object} Endpoint
 * @property {string} provider Its name in the log.
 * @property {string} url
 * @property {number} timeout
 */

/** @typedef {Record<string, string | number>} Parameters */

/**
 * How many calls Open-Meteo bills for one place.
 * @param {Parameters} parameters
 */
export function priceOf({ current, minutely_15: slots, hourly, daily, models, forecast_days: days = 7 }) {
  const variables = [current, slots, hourly, daily].flatMap((list) => (list ? String(list).split(',') : []));
  const columns = variables.length * String(models).split(',').length;
  return Math.max(1, (columns / 10) * Math.max(1, Number(days) / 14));
}

// One coordinate is answered with an object, several with an array.
const repliesSchema = z.unknown().transform((body) => (Array.isArray(body) ? body : [body]));

/** @typedef {ReturnType<typeof createOpenMeteo>} OpenMeteo */

/**
 * The one queue that all of this process's calls to Open-Meteo pass through.
 * @param {WeatherSettings} settings
 * @param {() => number} clock
 */
export function createOpenMeteo(settings, clock) {
  const concurrency = settings.concurrency ?? DEFAULT_CONCURRENCY;
  const queue = new PQueue({ concurrency });
  // Jobs leave one call free, so that a user never waits behind a batch of theirs.
  const jobs = new PQueue({ concurrency: Math.max(1, concurrency - 1) });

  /** @type {Record<Caller, (turn: () => Promise<void>) => unknown>} */
  const enqueue = {
    user: (turn) => queue.add(turn, { priority: PRIORITIES.user }),
    job: (turn) => jobs.add(() => queue.add(turn, { priority: PRIORITIES.job })),
  };

  /** @param {Endpoint} endpoint */
  return function connect({ provider, url, timeout }) {
    const client = createClient({ provider, timeout: settings.timeout ?? timeout, clock });

    /**
     * @template Reply
     * @param {ZodType<Reply>} schema
     * @param {Parameters} parameters
     * @param {number} queuedAt
     */
    async function send(schema, parameters, queuedAt) {
      if (performance.now() - queuedAt > LONGEST_WAIT)
        throw new ProviderError(provider, 'queued for too long');
      return client.json(schema, withQuery(url, { ...parameters, apikey: settings.apiKey }));
    }

    return {
      /**
       * One call for a user, in its turn.
       * @template Reply
       * @param {ZodType<Reply>} schema
       * @param {Parameters} parameters
       */
      ask(schema, parameters) {
        const queuedAt = performance.now();
        return queue.add(() => send(schema, parameters, queuedAt), { priority: PRIORITIES.user });
      },

      /**
       * Gives a function that asks about one point. Points that wait together are sent in one call.
       * @template Reply
       * @param {ZodType<Reply>} schema Of one point's reply, so that a bad one costs no other.
       * @param {Parameters} parameters
       * @param {number} maxPoints
       * @returns {(point: Point, caller: Caller) => Promise<Reply>}
       */
      batched(schema, parameters, maxPoints) {
        /** @typedef {{ point: Point, queuedAt: number, resolve: (reply: unknown) => void }} Waiting */
        /** @type {Record<Caller, Waiting[]>} */
        const waiting = { user: [], job: [] };

        /**
         * @param {Waiting[]} batch
         * @returns {Promise<unknown[]>} For each point its reply, or the error that refused it alone.
         */
        async function sendBatch(batch) {
          const latitude = batch.map(({ point }) => point.lat).join();
          const longitude = batch.map(({ point }) => point.lon).join();
          try {
            const replies = await send(
              repliesSchema,
              { latitude, longitude, ...parameters },
              batch[batch.length - 1].queuedAt,
            );
            if (replies.length === batch.length) return replies;
            throw new ProviderError(provider, 'reply has the wrong number of places');
          } catch (error) {
            if (batch.length === 1 || !(error instanceof ProviderError) || error.status !== 400)
              return batch.map(() => error);
            // Halve a batch that is refused, so that one bad point cannot block the rest.
            const middle = Math.ceil(batch.length / 2);
            return [...(await sendBatch(batch.slice(0, middle))), ...(await sendBatch(batch.slice(middle)))];
          }
        }

        /**
         * Every point queues one turn. A turn finds nothing to do if an earlier one took its point along.
         * @param {Waiting[]} line
         */
        async function takeTurn(line) {
          // The rest of a list of places arrives in the same turn of the event loop.
          if (line.length) await afterThisTurn();
          const batch = line.splice(0, maxPoints);
          if (batch.length === 0) return;
          const replies = await sendBatch(batch);
          batch.forEach(({ resolve }, index) => resolve(replies[index]));
        }

        return async (point, caller) => {
          const reply = await new Promise((resolve) => {
            waiting[caller].push({ point, queuedAt: performance.now(), resolve });
            enqueue[caller](() => takeTurn(waiting[caller]));
          });
          if (reply instanceof Error) throw reply;
          return parseReply(provider, schema, reply);
        };
      },
    };
  };
}
