import { z } from 'zod';
import { revisionQuery } from './forecast.js';
import { placeParams } from './places.js';

const kindSchema = z.enum(['briefing', 'storm', 'day', 'weekly']);

export const insightParams = placeParams.extend({ kind: kindSchema });

/**
 * `regenerate` skips the cache, and counts against the quota. `date` is the day that a note is about. `radar` says
 * that the caller's outlook holds the place's radar series.
 */
export const insightQuery = revisionQuery.extend({
  regenerate: z.stringbool().optional(),
  radar: z.stringbool().optional(),
  date: z.iso.date().optional(),
});

/** One statement of a text. A wording is its position in the catalogue's list. */
const lineSchema = z.object({
  id: z.string(),
  wording: z.int(),
  advice: z.object({ id: z.string() }).nullable(),
});

const writtenSchema = z.object({ composition: z.array(lineSchema), writtenAt: z.number() });

export const insightReplySchema = z.object({
  /** `none`: the server has no model, or there is nothing for one to choose. */
  status: z.enum(['ready', 'failed', 'limit', 'none']),
  /** It holds no words: the phone makes those from the forecast that it shows. */
  written: writtenSchema.nullable(),
  /** When a reached limit ends. */
  resetsAt: z.number().nullable(),
});

export const reportSchema = z.object({
  kind: kindSchema,
  reason: z.enum(['wrong', 'harmful']),
  /** As it read on the screen. */
  text: z
    .string()
    .min(1)
    .max(2000)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'holds a control character or half of a character'),
});

/** @typedef {z.output<typeof reportSchema>} Report */
/** @typedef {'morning' | 'evening'} BriefingKind Only the server composes these, to push them. */
/** @typedef {z.output<typeof kindSchema> | BriefingKind} Kind */
/** @typedef {z.output<typeof lineSchema>} Line */
/** @typedef {Line[]} Composition */
/** @typedef {z.output<typeof writtenSchema>} Written */
/** @typedef {z.output<typeof insightReplySchema>} InsightReply */
