/** @import { Context } from '../context.js' */
/** @import { Kind, Need } from './cache.js' */
/** @import { Cell } from './cells.js' */
import { createForecastCache } from './cache.js';
import { cellOf } from './cells.js';
import { unpack } from './packing.js';

/**
 * Something that a forecast is completed with. It has a request of its own, is shared for longer than the forecast,
 * and never makes that fail.
 * @template Value
 * @param {Context} context
 * @param {Omit<Kind, 'fetchAll'> & { maxAge: number, fallbackAge: number, perDegree?: number,
 *   fetchAll: (cells: Cell[], need: Need) => Promise<(Value | Error)[]> }} extra `perDegree` sets a coarser grid.
 * @returns {(cells: Cell[], need: Need, tooLate?: Promise<unknown>) => Promise<(Value | null)[]>} After `tooLate` it
 *   gives what it has, and the request goes on for the next forecast.
 */
export function createExtra(context, { maxAge, fallbackAge, perDegree, fetchAll, ...kind }) {
  const cache = createForecastCache(context, {
    ...kind,
    async fetchAll(cells, need) {
      const fetchedAt = context.clock();
      return (await fetchAll(cells, need)).map((value) =>
        value instanceof Error ? value : { fetchedAt, value },
      );
    },
  });

  return async (cells, { payer, usersOf }, tooLate) => {
    const coarse = cells.map((cell) => cellOf(cell, perDegree));
    /** @param {number} key */
    const usersIn = (key) =>
      cells.flatMap((cell, index) => (coarse[index].key === key ? (usersOf?.(cell.key) ?? []) : []));
    const distinct = [...new Map(coarse.map((cell) => [cell.key, cell])).values()];
    const missing = await cache.readShared(distinct, maxAge).catch(() => []);
    const renewed = Promise.allSettled(cache.renew(missing, { maxAge, payer, usersOf: usersIn }));
    await Promise.race([renewed, tooLate ?? renewed]);
    return coarse.map((cell) => {
      const held = cache.held(cell, fallbackAge);
      return held ? /** @type {{ value: Value }} */ (unpack(held)).value : null;
    });
  };
}
