import { gunzipSync, gzipSync } from 'node:zlib';

/**
 * A forecast is kept as the bytes that are sent to the app: gzipped JSON.
 * @typedef {{ fetchedAt: number, gzip: Buffer }} Packed
 */

/**
 * @param {{ fetchedAt: number }} value
 * @returns {Packed}
 */
export const pack = (value) => ({
  fetchedAt: value.fetchedAt,
  // zlib's result is a view of a 16 kB block, which a cache would keep alive; this copy is not.
  gzip: Buffer.from(new Uint8Array(gzipSync(JSON.stringify(value))).buffer),
});

/**
 * @template [Value=import('../../src/services/contract/forecast.js').Snapshot]
 * @param {Packed} packed
 * @returns {Value}
 */
export const unpack = ({ gzip }) => JSON.parse(gunzipSync(gzip).toString());
