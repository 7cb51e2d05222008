/** @import { Snapshot } from '../../src/services/contract/forecast.js' */
import { gunzipSync, gzipSync } from 'node:zlib';

/**
 * A snapshot is kept as the bytes that are sent.
 * @typedef {{ fetchedAt: number, gzip: Buffer }} Packed
 */

/**
 * @param {Snapshot} snapshot
 * @returns {Packed}
 */
export function pack(snapshot) {
  // zlib's result is a view of a 16 kB block, which the cache would keep alive; this copy is not.
  const { buffer } = new Uint8Array(gzipSync(JSON.stringify(snapshot)));
  return { fetchedAt: snapshot.fetchedAt, gzip: Buffer.from(buffer) };
}

/** @param {Packed} packed */
export const toJson = ({ gzip }) => gunzipSync(gzip);

/**
 * @param {Packed} packed
 * @returns {Snapshot}
 */
export const unpack = (packed) => JSON.parse(toJson(packed).toString());
