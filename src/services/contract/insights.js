import { z } from 'zod';
import { sourceSchema } from './fields.js';
import { placeParams } from './places.js';

export const insightParams = placeParams.extend({ kind: z.enum(['briefing', 'storm']) });

const edge = z.union([z.number(), z.string()]);

const testSchema = z.object({
  of: z.string(),
  take: z.enum(['max', 'min', 'mean', 'rise', 'drop']),
  atLeast: z.number().optional(),
  atMost: z.number().optional(),
  from: edge,
  to: edge,
  byDay: z.boolean().optional(),
});

export const insightReplySchema = z.object({
  status: z.enum(['ready', 'failed', 'limit', 'none']),
  insight: z
    .object({
      text: z.string(),
      source: sourceSchema,
      writtenAt: z.number(),
      expiresAt: z.number(),
      figures: z.record(z.string(), z.number()),
      claims: z.array(z.array(testSchema)),
      covers: z.array(z.string()),
    })
    .nullable(),
  resetsAt: z.number().nullable(),
});
