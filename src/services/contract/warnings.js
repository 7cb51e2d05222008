import { z } from 'zod';
import { sourceSchema, zoneSchema } from './fields.js';

/** What names an official warning, and says when it holds. Every text in it is the agency's own. */
export const warningSummarySchema = z.object({
  /** The same through all of the agency's updates. */
  id: z.string(),
  name: z.string(),
  agency: z.string(),
  level: z.enum(['warning', 'watch', 'advisory', 'statement']),
  /** From 0 to 4, by the agency's own scale. */
  severity: z.int(),
  /** 1: a considerable threat. 2: particularly dangerous, or destructive. 3: an emergency. */
  threat: z.int().optional(),
  /** Where the agency gives its warnings one. */
  colour: z.enum(['yellow', 'orange', 'red']).optional(),
  /** The first sentence of its instruction, or else of its text. */
  quote: z.string().optional(),
  /** The same in the agency's other languages. The server keeps these, and sends a phone only its own. */
  quotes: z.record(z.string(), z.string()).optional(),
  start: z.number(),
  end: z.number(),
  /** The agency names no end, so `end` is only how long its message holds. */
  isOpen: z.boolean(),
  source: sourceSchema,
});

const warningSchema = warningSummarySchema.omit({ quotes: true }).extend({
  issuedAt: z.number().optional(),
  /** Who has passed it on from the agency, and must be credited too. */
  relay: z.literal('meteoalarm').optional(),
  headline: z.string(),
  text: z.string(),
  instructions: z.string(),
  area: z.string(),
  hasOutline: z.boolean(),
});

/** `starting`: the agency has not answered yet. `failing`: it has not for some minutes. */
const coverSchema = z.object({ agency: z.string(), status: z.enum(['ok', 'starting', 'failing']) });

export const warningsSchema = z.object({
  /** Each is sent once, however many places it holds for. */
  warnings: z.array(warningSchema),
  places: z.array(
    z.object({
      id: z.string(),
      revision: z.int(),
      zone: zoneSchema,
      /** Positions in `warnings`, the worst first. */
      warnings: z.array(z.int()),
      /** Null where no agency covers the place. */
      cover: coverSchema.nullable(),
    }),
  ),
});

/** @typedef {z.output<typeof warningSummarySchema>} WarningSummary */
/** @typedef {z.output<typeof warningSchema> & Pick<WarningSummary, 'quotes'>} Warning */
/** @typedef {z.output<typeof coverSchema>} Cover */
/** @typedef {z.output<typeof warningsSchema>} Warnings */

/**
 * Polygons as in GeoJSON: each a list of rings of `[lon, lat]`.
 * @typedef {number[][][][]} Shape
 */

/** @typedef {{ id: string, level: WarningSummary['level'], end: number, shape: Shape }} Outline */
