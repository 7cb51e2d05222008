import { z } from 'zod';
import { sourceSchema, zoneSchema } from './fields.js';
import { planChangeSchema } from './plans.js';
import { warningSummarySchema } from './warnings.js';

export const alertTypeSchema = z.enum([
  'thunderstorm',
  'hail',
  'freezing_rain',
  'damaging_wind',
  'heavy_rain',
  'heavy_snow',
  'dangerous_heat',
  'dangerous_cold',
]);

/** What the forecast holds of one danger. It has no words, so that it reads in the user's units at any later time. */
const hazardSchema = z.object({
  type: alertTypeSchema,
  start: z.number(),
  end: z.number(),
  /** It has calm breaks. */
  isBroken: z.boolean(),
  /** The forecast does not commit to it. */
  isPossible: z.boolean(),
  /** The storm card's level, where that is high or severe. */
  level: z.enum(['high', 'severe']).nullable(),
  /** It rests on the storm score alone, with no thunder and no rain forecast. */
  isDryRisk: z.boolean(),
  gust: z.number().nullable(),
  rain: z.number(),
  /** Centimetres, for heavy snow. */
  snow: z.number().optional(),
  /** What it feels like at its worst, for heat and cold. */
  feels: z.number().optional(),
  zone: zoneSchema,
  source: sourceSchema,
});

/** `dropped`: no longer forecast, or no longer listed by its agency. `renewed`: a newer entry carries it on. `left`: the device's place moved away. */
const outcomeSchema = z.enum(['dropped', 'renewed', 'left']);

const alertSchema = z.object({
  /** A later entry has a higher one. */
  id: z.int(),
  placeId: z.string(),
  /** For the device's place, what it was called where the hazard was last found. */
  placeName: z.string(),
  createdAt: z.number(),
  /** An entry has exactly one of these three. */
  hazard: hazardSchema.nullable(),
  warning: warningSummarySchema.extend({ zone: zoneSchema }).nullable(),
  planChange: planChangeSchema.extend({ source: sourceSchema }).nullable(),
  outcome: outcomeSchema.nullable(),
});

export const inboxQuery = z.object({ before: z.coerce.number().int().min(1).optional() });

export const inboxSchema = z.object({
  /** Newest first. The first page also holds every older entry that is still in force. */
  alerts: z.array(alertSchema),
  /** The `before` of the next page. */
  next: z.int().nullable(),
  /** When the forecast of each place with alerts on was last checked. A check that is late has been missed. */
  checks: z.array(z.object({ placeId: z.string(), checkedAt: z.number().nullable(), isLate: z.boolean() })),
  /** A push to this phone has been failing for over 2 minutes. */
  arePushesLate: z.boolean(),
});

/** @typedef {z.output<typeof alertTypeSchema>} AlertType */
/** @typedef {z.output<typeof hazardSchema>} Hazard */
/** @typedef {z.output<typeof outcomeSchema>} Outcome */
/** @typedef {z.output<typeof alertSchema>} Alert */
/** @typedef {z.output<typeof inboxSchema>} Inbox */
