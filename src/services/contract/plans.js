import { z } from 'zod';
import { lineSchema, timeSchema, zoneSchema } from './fields.js';
import { MAX_PLAN_NAME, PLAN_NAME_MESSAGE } from './limits.js';

const activitySchema = z.enum(['run', 'ride', 'commute', 'walk', 'event', 'garden', 'ski']);
const dateSchema = z.iso.date('must be a date that exists, as "YYYY-MM-DD"');

/** A window on the place's wall clock. If `to` is not after `from`, it is on the next day. */
const slotSchema = z.object({ date: dateSchema, from: timeSchema, to: timeSchema });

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
    .array(slotSchema.extend({ instead: dateSchema }))
    .max(14)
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
    moves: z.array(z.object({ instead: z.string(), date: z.string(), from: z.string(), to: z.string() })),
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
  snow: z.number(),
  feels: z.array(z.number()),
  gust: z.number().nullable(),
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
/** @typedef {z.output<typeof levelSchema>} Level */
/** @typedef {z.output<typeof slotSchema>} Slot */
/** @typedef {z.output<typeof planFieldsSchema>} PlanFields */
/** @typedef {z.output<typeof planToSaveSchema>} PlanToSave */
/** @typedef {z.output<typeof plansSchema>[number]} Plan */
/** @typedef {z.output<typeof concernSchema>} Concern */
/** @typedef {z.output<typeof verdictSchema>} Verdict */
/** @typedef {z.output<typeof planChangeSchema>} PlanChange */
