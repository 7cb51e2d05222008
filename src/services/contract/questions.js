import { z } from 'zod';
import { activitySchema } from './plans.js';
import { MAX_QUESTION_LENGTH } from './limits.js';

// The last five are what the app does not know.
// prettier-ignore
const topicSchema = z.enum([
  'weather', 'wet', 'dry', 'rain', 'snow', 'thunder', 'hail', 'frost', 'ice', 'fog', 'sun',
  'cloud', 'wind', 'temp', 'hot', 'warm', 'cold', 'warmer', 'colder', 'humidity', 'uv', 'air',
  'pollen', 'pressure', 'visibility', 'warning', 'sunrise', 'sunset', 'moon', 'umbrella', 'coat', 'sunscreen', 'layers',
  'activity', 'sure', 'changed', 'cyclone', 'climate', 'sea', 'roads', 'other',
]);

/** A time as it was said, before a place's clock makes hours of it. */
const whenSchema = z
  .strictObject({
    days: z.int().min(-999).max(9999).describe('Days from today; -1 is yesterday'),
    weekday: z.int().min(0).max(6).describe('0 is Sunday'),
    stretch: z.enum(['weekend', 'week']),
    isNext: z.boolean().describe('"Next" was said of the weekday or stretch'),
    date: z.int().min(1).max(31),
    month: z.int().min(1).max(12),
    year: z.int().min(1900).max(2200),
    count: z.int().min(1).max(999).describe('So many days, from today or the named day on'),
    part: z.enum(['morning', 'afternoon', 'evening', 'night', 'daytime']),
    at: z.number().min(0).max(24).describe('An hour of the clock; 7.5 is 07:30'),
    from: z.number().min(0).max(24),
    to: z.number().min(0).max(24),
    isBare: z.boolean().describe('The hours could be before or after noon'),
    inMinutes: z.int().min(0).max(1e6).describe('0 is now'),
    forMinutes: z.int().min(1).max(1e6).describe('From now on'),
    isFar: z.boolean().describe('A month, season, year or holiday'),
  })
  .partial();

/** A question as the rules or a model have read it. */
export const querySchema = z.strictObject({
  topic: topicSchema.describe('"wet" is all that falls. "other" is anything that is not about the weather'),
  form: z
    .enum([
      'whether',
      'okay',
      'how',
      'starts',
      'stops',
      'most',
      'least',
      'bestTime',
      'bestDay',
      'eachDay',
      'plan',
    ])
    .describe('"whether" expects yes if the topic occurs, and "okay" if it does not. "plan" states a habit'),
  places: z.array(z.string().min(1).max(120)).max(4).describe('Exactly as they are written in the question'),
  whens: z.array(whenSchema).max(7),
  isEverywhere: z.boolean().optional().describe("It compares all of the asker's places"),
  join: z.enum(['or', 'and', 'to']).optional().describe('How several times are meant'),
  isPast: z.boolean().optional(),
  activity: activitySchema.optional(),
  minutes: z.int().min(5).max(720).optional().describe('How long the activity takes'),
  threshold: z.strictObject({ value: z.number().min(-999).max(9999), isOver: z.boolean() }).optional(),
  unit: z.enum(['c', 'f', 'kmh', 'mph', 'ms', 'kn', 'bft', 'mm', 'cm', 'in', 'hpa', 'inhg']).optional(),
  direction: z.int().min(0).max(359).optional().describe('Where a wind is asked to come from'),
});

export const questionSchema = z.object({ text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH) });

/** Null where the server has no model, the model failed, or the day's calls are used up. */
export const readingSchema = z.object({ query: querySchema.nullable() });

/** @typedef {z.output<typeof topicSchema>} Topic */
/** @typedef {z.output<typeof whenSchema>} When */

/**
 * `planId` is one of the asker's plans, and `isBack` its way back. Only the phone knows those.
 * @typedef {z.output<typeof querySchema> & { planId?: string, isBack?: boolean }} Query
 */
