import { z } from 'zod';
import { timeSchema, zoneNameSchema } from './fields.js';
import { MAX_NOTE_LENGTH } from './limits.js';

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  windUnit: z.enum(['kmh', 'mph', 'ms', 'kn', 'bft']),
  // Without one, each of these goes with `units`.
  rainUnit: z.enum(['mm', 'in']).nullish(),
  pressureUnit: z.enum(['hpa', 'inhg', 'mmhg']).nullish(),
  timezone: zoneNameSchema,
});

/** An empty note is no note. */
const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH)
  .regex(/^[\t\r\n\P{Cc}]*$/u, 'holds a control character')
  .regex(/^\P{Cs}*$/u, 'holds half of a character')
  .transform((note) => note || null)
  .nullable();

/** The place whose rain is pushed, and the hours in which it may be. They can run past midnight. */
const rainChoiceSchema = z.object({ placeId: z.uuid().toLowerCase(), from: timeSchema, to: timeSchema });

/** Which kinds of warning and alert are pushed. Danger to life has no switch. */
const switchesSchema = z.object({
  pushWarnings: z.boolean(),
  pushAdvisories: z.boolean(),
  pushThunder: z.boolean(),
  pushIce: z.boolean(),
  pushWind: z.boolean(),
  pushHeavy: z.boolean(),
  pushExtremes: z.boolean(),
});

export const accountChangesSchema = settingsSchema
  .extend({
    ...switchesSchema.shape,
    note: noteSchema,
    // Null turns each of these off.
    morningTime: timeSchema.nullable(),
    eveningTime: timeSchema.nullable(),
    rainSoon: rainChoiceSchema.nullable(),
    alertsReadThrough: z.int().min(0),
  })
  .partial();

export const storeNameSchema = z.enum(['apple', 'google']);

const subscriptionSchema = z.object({
  active: z.boolean(),
  state: z.enum(['none', 'trial', 'active', 'grace', 'expired']),
  /** The store that bills it. */
  store: storeNameSchema.nullable(),
  productId: z.string().nullable(),
  /** The end of the paid period, trial or grace period. */
  expiresAt: z.number().nullable(),
  willRenew: z.boolean(),
  /** The last instant of access if the store is never heard from again. */
  accessUntil: z.number().nullable(),
  /** Access ran out because the store could not be asked, not because it said so. */
  unconfirmed: z.boolean(),
  /** A renewal could not be charged, and the store is still trying. */
  paymentFailed: z.boolean(),
  /** It gives no access now, but will: its user has paused it, or its first payment is still to come. */
  held: z.enum(['paused', 'pending']).nullable(),
  /** The server's time of this answer. */
  checkedAt: z.number(),
});

/** The subscription that gives the most, and beside it the other store's if that is not over. */
const entitlementSchema = subscriptionSchema.extend({ second: subscriptionSchema.nullable() });

export const accountSchema = settingsSchema.extend({
  ...switchesSchema.shape,
  /** Apple's subject. It is the same for an account that is deleted and made again. */
  id: z.string(),
  /** Random, and new for each account. Purchases carry it. */
  appAccountToken: z.string(),
  timezone: z.string(),
  /** True from the first saved place on. */
  onboarded: z.boolean(),
  /** What matters to the user, for the model to choose by. */
  note: z.string().nullable(),
  /** Whether this server has a model to compose texts. */
  hasModel: z.boolean(),
  /** Whether this server can send pushes. */
  hasPush: z.boolean(),
  /** Whether this server has a radar provider. */
  hasRadar: z.boolean(),
  /** Whether this server reads official warnings. */
  hasWarnings: z.boolean(),
  rainSoon: z.object({ placeId: z.string(), from: z.string(), to: z.string() }).nullable(),
  morningTime: z.string().nullable(),
  eveningTime: z.string().nullable(),
  /** The id of the newest inbox entry that has been seen. */
  alertsReadThrough: z.int(),
  entitlement: entitlementSchema,
});

export const nonceSchema = z.object({ nonce: z.string() });

export const signInSchema = z.object({
  identityToken: z.string().max(8192),
  authorizationCode: z.string().max(1024),
  settings: settingsSchema,
});

export const webStartSchema = z.object({
  secretHash: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 in hexadecimal'),
});

export const webFlowSchema = z.object({ url: z.string() });

export const webSignInSchema = z.object({
  code: z.string().max(256),
  secret: z.string().min(32).max(256),
  settings: settingsSchema,
});

export const signedInSchema = z.object({ token: z.string(), account: accountSchema });

export const purchaseSchema = z
  .object({
    signedTransaction: z.string().max(16_384).optional(),
    purchaseToken: z.string().max(2048).optional(),
    restore: z.boolean(),
  })
  .refine(
    ({ signedTransaction, purchaseToken }) =>
      (signedTransaction === undefined) !== (purchaseToken === undefined),
    "must hold either Apple's signedTransaction or Google's purchaseToken",
  );

export const existenceQuerySchema = z.object({ appAccountToken: z.uuid() });
export const existenceSchema = z.object({ exists: z.boolean() });

/** @typedef {z.output<typeof settingsSchema>} Settings */
/** @typedef {z.output<typeof accountChangesSchema>} AccountChanges */
/** @typedef {z.output<typeof subscriptionSchema>} Subscription */
/** @typedef {z.output<typeof entitlementSchema>} Entitlement */
/** @typedef {z.output<typeof accountSchema>} Account */
/** @typedef {z.output<typeof nonceSchema>} Nonce */
/** @typedef {z.output<typeof storeNameSchema>} StoreName */
/** @typedef {z.output<typeof signedInSchema>} SignedIn */
/** @typedef {z.output<typeof purchaseSchema>} Purchase */
/** @typedef {z.output<typeof existenceSchema>} Existence */
/** @typedef {z.output<typeof rainChoiceSchema>} RainChoice */
/** @typedef {keyof z.output<typeof switchesSchema>} Switch */
