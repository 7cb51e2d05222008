/** @import { Place, Snapshot } from '../../src/services/weather/types.js' */
/** @import { Api, Context } from '../context.js' */
/** @import { GeminiSettings } from '../providers/gemini.js' */
import { z } from 'zod';
import { factsOf } from '../../src/services/weather/insights/facts.js';
import { placeParams, sourceSchema } from '../places/schemas.js';
import { createInsights } from './insights.js';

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

const replySchema = z.object({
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

/**
 * @param {Api} api
 * @param {Context} context
 * @param {object} parts
 * @param {{ find: (userId: string, id: string) => Promise<Place> }} parts.places
 * @param {{ snapshot: (userId: string, place: Place) => Promise<Snapshot> }} parts.forecasts
 * @param {GeminiSettings | null} parts.gemini
 */
export function addInsightRoutes(api, context, { places, forecasts, gemini }) {
  const answer = createInsights(context, gemini);

  api.post(
    '/places/:id/insights/:kind',
    {
      schema: {
        params: placeParams.extend({ kind: z.enum(['briefing', 'storm']) }),
        response: { 200: replySchema },
      },
    },
    async ({ userId, params }) => {
      const place = await places.find(userId, params.id);
      const snapshot = await forecasts.snapshot(userId, place);
      return answer({ userId, placeId: place.id, facts: factsOf(params.kind, snapshot, context.clock()) });
    },
  );
}
