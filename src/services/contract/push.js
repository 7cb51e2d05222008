import { z } from 'zod';

export const deviceSchema = z.object({
  /** FCM's. Null while the phone may not be sent anything. */
  token: z
    .string()
    .trim()
    .min(16)
    .max(1024)
    .regex(/^[\w:.-]+$/, 'is not an FCM token')
    .nullable(),
  permission: z.enum(['granted', 'denied', 'undetermined']),
  hour12: z.boolean(),
});

/** @typedef {z.output<typeof deviceSchema>} Device */

/**
 * What a push carries beside its words. FCM allows only strings.
 * @typedef {object} PushData
 * @property {string} id The same for a push that is sent again.
 * @property {'warning' | 'alert' | 'plan' | 'rain' | 'morning' | 'evening' | 'test'} kind
 * @property {string} expiresAt
 * @property {string} [placeId]
 * @property {string} [planId]
 * @property {string} [urgency] From 0, which is danger to life.
 * @property {string} [entries] The ids of the warnings and alerts in the inbox that it tells, with commas between.
 */
