// Instants are epoch milliseconds. Values are metric: °C, km/h, mm. `null` always means unknown.
import { z } from 'zod';

export const sourceSchema = z.enum(['live', 'sample', 'replay']);

/** Looking a zone up takes a tenth of a millisecond, and a search has a hundred. This list lacks only aliases. */
const USUAL_ZONES = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC']);

/** @param {string} timeZone */
export function isZoneName(timeZone) {
  try {
    return USUAL_ZONES.has(timeZone) || Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const zoneNameSchema = z.string().max(64).refine(isZoneName, 'not an IANA time zone');

/** A time zone with its offset changes, so that the phone needs no zone data. */
export const zoneSchema = z.object({
  name: z.string(),
  /** Pairs of an instant and the minutes ahead of UTC from then on. The first also covers all earlier instants. */
  offsets: z.array(z.tuple([z.number(), z.number()])),
});

/** @typedef {number | null} Reading */
/** @typedef {{ lat: number, lon: number }} Point */
/** @typedef {z.output<typeof sourceSchema>} Source */
/** @typedef {z.output<typeof zoneSchema>} Zone */
