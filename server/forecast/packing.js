/** @import { Snapshot } from '../../src/services/contract/forecast.js' */
import { gunzipSync, gzipSync } from 'node:zlib';
import { compact, expand } from '../../src/services/contract/compact.js';

/**
 * A snapshot is kept as the bytes that are sent to the app: compact, and gzipped.
 * @typedef {{ fetchedAt: number, gzip: Buffer }} Packed
 */

/**
 * zlib's result is a view of a 16 kB block, which a cache would keep alive; this copy is not.
 * @param {object} value
 */
const gzipJson = (value) => Buffer.from(new Uint8Array(gzipSync(JSON.stringify(value))).buffer);

/**
 * @param {Snapshot} snapshot
 * @returns {Packed}
 */
export const pack = (snapshot) => ({ fetchedAt: snapshot.fetchedAt, gzip: gzipJson(compact(snapshot)) });

/** @param {Packed} packed */
export const unpack = ({ gzip }) => expand(JSON.parse(gunzipSync(gzip).toString()));

/** @type {WeakMap<Packed, Buffer>} */
const plain = new WeakMap();

/**
 * The bytes for a caller that reads only plain columns, such as version 0.1 of the app.
 * @param {Packed} packed
 */
export function plainGzip(packed) {
  const bytes = plain.get(packed) ?? gzipJson(unpack(packed));
  plain.set(packed, bytes);
  return bytes;
}
