import { z } from 'zod';
import { zoneNameSchema } from '../zones.js';

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  windUnit: z.enum(['kmh', 'mph', 'ms']),
  timezone: zoneNameSchema,
});

export const accountSchema = settingsSchema.extend({
  id: z.string(),
  appAccountToken: z.string(),
  timezone: z.string(),
  onboarded: z.boolean(),
  entitlement: z.object({
    active: z.boolean(),
    state: z.enum(['none', 'trial', 'active', 'grace', 'expired']),
    productId: z.string().nullable(),
    expiresAt: z.number().nullable(),
    willRenew: z.boolean(),
    accessUntil: z.number().nullable(),
    unconfirmed: z.boolean(),
    checkedAt: z.number(),
  }),
});

export const signInSchema = z.object({
  identityToken: z.string().max(8192),
  authorizationCode: z.string().max(1024),
  settings: settingsSchema,
});

export const purchaseSchema = z.object({ signedTransaction: z.string().max(16_384), restore: z.boolean() });
