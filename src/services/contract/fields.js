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

/** A time on a wall clock. */
export const timeSchema = z
  .string('must be a time, as "HH:mm"')
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'must be a time from 00:00 to 23:59, as "HH:mm"')
  .transform((time) => time.padStart(5, '0'));

/**
 * A name or some other single line of a user's own.
 * @param {number} longest
 * @param {string} [tooLong]
 */
export const lineSchema = (longest, tooLong) =>
  z
    .string()
    .trim()
    .max(longest, tooLong)
    .regex(/^\P{Cc}*$/u, 'holds a control character')
    .regex(/^\P{Cs}*$/u, 'holds half of a character');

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
