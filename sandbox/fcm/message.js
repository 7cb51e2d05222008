// The part of FCM's message that this app uses, with FCM's and APNs' limits. Like the real one, it refuses unknown fields.
import { z } from 'zod';

const MAX_PAYLOAD_BYTES = 4096;
const MAX_TTL_SECONDS = 28 * 86_400;

/** @param {unknown} value */
const bytesOf = (value) => Buffer.byteLength(JSON.stringify(value));

const androidSchema = z.strictObject({
  priority: z.enum(['NORMAL', 'HIGH']).optional(),
  ttl: z
    .string()
    .regex(/^\d+s$/)
    .refine((ttl) => parseInt(ttl) <= MAX_TTL_SECONDS)
    .optional(),
  notification: z
    .strictObject({ tag: z.string(), channel_id: z.string(), default_sound: z.boolean() })
    .partial()
    .optional(),
});

const apnsSchema = z.strictObject({
  headers: z
    .strictObject({
      'apns-priority': z.enum(['5', '10']),
      'apns-expiration': z.string().regex(/^\d{1,10}$/),
      'apns-collapse-id': z.string().refine((id) => Buffer.byteLength(id) <= 64),
    })
    .partial()
    .optional(),
  payload: z.object({ aps: z.record(z.string(), z.unknown()) }).optional(),
});

const dataKey = z.string().refine((key) => !/^(from$|message_type$|google|gcm)/.test(key));

const messageSchema = z
  .strictObject({
    token: z.string(),
    notification: z.strictObject({ title: z.string(), body: z.string() }),
    data: z.record(dataKey, z.string()).optional(),
    android: androidSchema.optional(),
    apns: apnsSchema.optional(),
  })
  .refine(
    ({ notification, data, apns }) => bytesOf([notification, data, apns?.payload]) <= MAX_PAYLOAD_BYTES,
    'Message is too big',
  );

export const sendSchema = z.strictObject({ message: messageSchema });

/** @typedef {z.output<typeof messageSchema>} Message */
