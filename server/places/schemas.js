import { z } from 'zod';
import { MAX_PLACES, MAX_TEXT_LENGTH } from '../../src/services/weather/limits.js';
import { zoneNameSchema } from '../zones.js';

const text = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH)
  .regex(/^\P{Cc}*$/u, 'holds a control character');

export const sourceSchema = z.enum(['live', 'sample', 'replay']);

export const placeParams = z.object({ id: z.uuid() });

export const positionSchema = z.object({
  name: text.min(1),
  region: text.default(''),
  country: text.default(''),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timezone: zoneNameSchema.optional(),
});

export const newPlaceSchema = positionSchema.extend({
  isDeviceLocation: z.boolean().default(false),
  index: z.int().min(0).max(MAX_PLACES).optional(),
});

export const foundPlaceSchema = z.object({
  name: z.string(),
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  timezone: z.string(),
});

export const placeSchema = foundPlaceSchema.extend({ id: z.string(), isDeviceLocation: z.boolean() });

/** @typedef {z.output<typeof positionSchema>} Position */
/** @typedef {z.output<typeof newPlaceSchema>} NewPlace */
