import { z } from 'zod';
import { lineSchema, timeSchema, zoneSchema } from './fields.js';
import { MAX_PLAN_NAME, PLAN_NAME_MESSAGE } from './limits.js';

export const activitySchema = z.enum([
  'run',
  'ride',
  'commute',
  'walk',
  'event',
  'garden',
  'ski',
  'field',
  'sail',
]);
const dateSchema = z.iso.date('must be a date that exists, as "YYYY-MM-DD"');

/** A window on the place's wall clock. If `to` is not after `from`, it is on the next day. */
const slotSchema = z.object({ date: dateSchema, from: timeSchema, to: timeSchema });

/** The figures from which a plan is Mixed and Poor. Which of them make sense is plans/ownLimits.js's to say. */
const limitSchema = z.tuple([z.number(), z.number()]).optional();

/** Those that differ from the activity's. */
const limitsSchema = z.strictObject({
  rain: limitSchema,
  snow: limitSchema,
  gust: limitSchema,
  calm: limitSchema,
  heat: limitSchema,
  cold: limitSchema,
});

/** One of the eight main points of the compass, in degrees. */
const directionSchema = z.int().min(0).max(315).multipleOf(45);

/** What a plan is, wherever it takes place. It has a date if it happens once, and else weekdays. */
export const planFieldsSchema = z.object({
  activity: activitySchema,
  name: lineSchema(MAX_PLAN_NAME, PLAN_NAME_MESSAGE).default(''),
  date: dateSchema.nullable().default(null),
  /** Sunday is 0. */
  weekdays: z
    .array(z.int().min(0).max(6))
    .max(14)
    .transform((days) => [...new Set(days)].sort())
    .default([]),
  from: timeSchema,
  to: timeSchema,
  /** The windows of a weekly plan that take place at another time, each `instead` of its usual date. */
  moves: z
    .array(slotSchema.extend({ instead: dateSchema, isBack: z.boolean().optional() }))
    .max(28)
    .default([]),
  /** The way back, on each of its days. It is on the next if it starts before the way out. */
  back: z.object({ from: timeSchema, to: timeSchema }).nullable().default(null),
  /** Where the way out leads. */
  heading: directionSchema.nullable().default(null),
  limits: limitsSchema.default({}),
  /** Where the wind may come from. With none, it is anywhere. */
  directions: z
    .array(directionSchema)
    .max(16)
    .transform((points) => [...new Set(points)].sort((a, b) => a - b))
    .default([]),
  isPaused: z.boolean().default(false),
  /** Whether a change of verdict is pushed. */
  notifies: z.boolean().default(true),
});

const idSchema = z.uuid().toLowerCase();

export const planParams = z.object({ id: idSchema });
export const planToSaveSchema = planFieldsSchema.extend({ placeId: idSchema });

/** Only what changes. A default would overwrite what is saved. */
export const planChangesSchema = z.strictObject(
  Object.fromEntries(
    Object.entries(planToSaveSchema.shape).map(([name, field]) => [
      name,
      (field instanceof z.ZodDefault ? field.unwrap() : field).optional(),
    ]),
  ),
);

const levelSchema = z.enum(['good', 'mixed', 'poor']);

export const plansSchema = z.array(
  z.object({
    id: z.string(),
    placeId: z.string(),
    activity: activitySchema,
    name: z.string(),
    date: z.string().nullable(),
    weekdays: z.array(z.int()),
    from: z.string(),
    to: z.string(),
    moves: z.array(
      z.object({
        instead: z.string(),
        date: z.string(),
        from: z.string(),
        to: z.string(),
        isBack: z.boolean().optional(),
      }),
    ),
    back: z.object({ from: z.string(), to: z.string() }).nullable(),
    heading: z.number().nullable(),
    limits: limitsSchema,
    directions: z.array(z.number()),
    isPaused: z.boolean(),
    notifies: z.boolean(),
    /** The place's, so that the phone can tell the next window without a forecast. */
    zone: zoneSchema,
    /** The last change that was told, of the window that begins at `start`. */
    change: z.object({ at: z.number(), start: z.number(), was: levelSchema, level: levelSchema }).nullable(),
  }),
);

/** One thing that counts against a plan. `value` is its figure, and `name` what it is called. */
const concernSchema = z.object({
  type: z.string(),
  level: z.enum(['mixed', 'poor']),
  value: z.number().optional(),
  name: z.string().optional(),
  start: z.number().optional(),
  end: z.number().optional(),
  isPossible: z.boolean().optional(),
  /** It goes on only because its data has ended. */
  isAssumed: z.boolean().optional(),
  scale: z.enum(['us', 'european']).optional(),
  fall: z.string().optional(),
  isShowery: z.boolean().optional(),
});

/** It has no words, so that it reads in the user's units at any later time. */
export const verdictSchema = z.object({
  level: z.enum([...levelSchema.options, 'unknown', 'tooEarly']),
  start: z.number(),
  end: z.number(),
  /** The worst first. */
  concerns: z.array(concernSchema),
  isDry: z.boolean(),
  chance: z.number().nullable().optional(),
  rain: z.number().optional(),
  snow: z.number(),
  feels: z.array(z.number()),
  gust: z.number().nullable(),
  /** The strongest wind, for a plan that needs one or has a heading, and which way it then blows. */
  wind: z
    .object({
      speed: z.number(),
      from: z.number().nullable(),
      side: z.enum(['head', 'tail', 'cross']).optional(),
    })
    .optional(),
});

/** What an inbox entry holds of a changed verdict. */
export const planChangeSchema = z.object({
  planId: z.string(),
  activity: activitySchema,
  name: z.string(),
  was: levelSchema,
  verdict: verdictSchema,
  zone: zoneSchema,
});

/** @typedef {z.output<typeof activitySchema>} Activity */
/** @typedef {z.output<typeof limitsSchema>} OwnLimits */
/** @typedef {z.output<typeof levelSchema>} Level */
/** @typedef {z.output<typeof slotSchema>} Slot */
/** @typedef {z.output<typeof planFieldsSchema>} PlanFields */
/** @typedef {z.output<typeof planToSaveSchema>} PlanToSave */
/** @typedef {z.output<typeof plansSchema>[number]} Plan */
/** @typedef {z.output<typeof concernSchema>} Concern */
/** @typedef {z.output<typeof verdictSchema>} Verdict */
/** @typedef {z.output<typeof planChangeSchema>} PlanChange */
