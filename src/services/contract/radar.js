import { z } from 'zod';
import { sourceSchema } from './fields.js';

/** What falls on a place in each minute of the hour from a radar frame on. */
const seriesSchema = z.object({
  source: sourceSchema,
  /** When the frame was seen. */
  time: z.number(),
  /** How much later than that the provider stamps its frames here, and so the map's. */
  lag: z.number().optional(),
  /** Reflectivity, 0 where it is dry. */
  dbz: z.array(z.number()),
  isSnow: z.boolean(),
});

export const placeRadarSchema = z.object({
  isCovered: z.boolean(),
  /** Null without cover, or without three recent frames. */
  series: seriesSchema.nullable(),
});

const frameSchema = z.object({ id: z.string(), time: z.number(), isForecast: z.boolean() });

export const radarMapSchema = z.object({
  source: sourceSchema,
  /** Oldest first. None if the provider cannot be reached. */
  frames: z.array(frameSchema),
  clouds: z.array(frameSchema),
  /** A path with a pass that lasts at least 15 minutes. A tile is at `${tiles}/${frame's id}/${z}/${x}/${y}`. */
  tiles: z.string(),
  /** Without one, the ids `land`, `outlines` and `names` give the map's own. */
  baseMap: z.string().nullable(),
  credits: z.array(z.object({ text: z.string(), url: z.string().nullable() })),
  /** Whether the frames show estimates, unmarked, where there is no radar. */
  hasEstimates: z.boolean(),
});

const index = z.coerce.number().int().min(0);

export const tileParams = z.object({ pass: z.string(), id: z.string(), z: index, x: index, y: index });

/** @typedef {z.output<typeof seriesSchema>} RadarSeries */
/** @typedef {z.output<typeof placeRadarSchema>} PlaceRadar */
/** @typedef {z.output<typeof frameSchema>} MapFrame */
/** @typedef {z.output<typeof radarMapSchema>} RadarMap */
