// Twelve nowcasts read each sheet. Sending it to each would keep the server's garbage collector busy, and requests waiting.
import { LRUCache } from 'lru-cache';
import { nowcastRegion } from './regions.js';

/** @type {LRUCache<string, Uint8Array>} */
const kept = new LRUCache({ maxSize: 64_000_000, sizeCalculation: ({ length }) => length + 200 });

/**
 * A nowcast whose sheets are named by their keys. Only those that this process has not been sent come with it.
 * @param {{ frames: { keys: (string | null)[], age: number }[], cover: (string | null)[] | null, sent: Map<string, Uint8Array> }} task
 * @returns {Uint8Array | null} Nothing if a sheet is not here after all.
 */
export function nowcastOfKept({ frames, cover, sent }) {
  // A copy, since a view would keep the whole message alive.
  sent.forEach((sheet, key) => kept.set(key, new Uint8Array(sheet)));
  const keys = [...frames.flatMap((frame) => frame.keys), ...(cover ?? [])];
  if (keys.some((key) => key && !kept.has(key))) return null;

  /** @param {string | null} key */
  const sheetOf = (key) => (key && kept.get(key)) || null;
  return nowcastRegion({
    frames: frames.map((frame) => ({ sheets: frame.keys.map(sheetOf), age: frame.age })),
    cover: cover && cover.map(sheetOf),
  });
}
