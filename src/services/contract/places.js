import { z } from 'zod';
import { lineSchema, sourceSchema, zoneNameSchema } from './fields.js';
import { MAX_PLACES, MAX_TEXT_LENGTH, MIN_SEARCH_LENGTH } from './limits.js';

const text = lineSchema(MAX_TEXT_LENGTH);

export const placeParams = z.object({ id: z.uuid().toLowerCase() });

export const positionSchema = z.object({
  name: text.min(1),
  county: text.default(''),
  region: text.default(''),
  country: text.default(''),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  elevation: z.number().min(-500).max(9000).nullable().default(null),
  timezone: zoneNameSchema.optional(),
});

export const pointSchema = positionSchema.pick({ lat: true, lon: true });

export const newPlaceSchema = positionSchema.extend({
  isDeviceLocation: z.boolean().default(false),
  alertsEnabled: z.boolean().default(true),
  mapName: text.default(''),
  /** That of a place which has just been deleted brings it back, with its plans and inbox. */
  id: z.uuid().toLowerCase().optional(),
  index: z.int().min(0).max(MAX_PLACES).optional(),
});

/** An empty name goes back to the one on the map. */
export const placeChangesSchema = z
  .object({ alertsEnabled: z.boolean(), name: text })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'must hold alertsEnabled or name');

const foundPlaceSchema = z.object({
  name: z.string(),
  /** Or a smaller district, where that is what tells namesakes apart. */
  county: z.string(),
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** In metres, and only for a mountain. */
  elevation: z.number().nullable(),
  timezone: z.string(),
});

const placeSchema = foundPlaceSchema.extend({
  id: z.string(),
  isDeviceLocation: z.boolean(),
  alertsEnabled: z.boolean(),
  /** What the map calls it, if the user has given it another name. */
  mapName: z.string(),
  /** How often the place has moved. A forecast belongs to one revision. */
  revision: z.int(),
});

export const placesSchema = z.array(placeSchema);
export const savedSchema = z.object({ place: placeSchema, places: placesSchema });
export const orderSchema = z.object({ ids: z.array(z.uuid().toLowerCase()).max(MAX_PLACES) });

export const searchSchema = z.object({
  query: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_TEXT_LENGTH),
});

export const foundSchema = z.object({
  source: sourceSchema,
  results: z.array(foundPlaceSchema),
  /** The typed words after the name, if they describe none of the results. */
  unmatched: z.string().nullable(),
  /** The words name a state or a country. */
  isArea: z.boolean(),
});

/** @typedef {z.output<typeof positionSchema>} Position */
/** @typedef {z.output<typeof newPlaceSchema>} NewPlace */
/** @typedef {z.input<typeof newPlaceSchema>} PlaceToSave */
/** @typedef {z.output<typeof placeChangesSchema>} PlaceChanges */
/** @typedef {z.output<typeof foundPlaceSchema>} FoundPlace */
/** @typedef {z.output<typeof placeSchema>} Place */
/** @typedef {z.output<typeof savedSchema>} Saved */
/** @typedef {z.output<typeof foundSchema>} Found */
