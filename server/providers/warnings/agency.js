// What every agency's adapter gives. To add an agency, write its adapter and list it in index.js.
/** @import { Point, Source } from '../../../src/services/contract/fields.js' */
/** @import { Message } from '../../../src/services/weather/warningFeed.js' */
import { z } from 'zod';
import { DAY } from '../../../src/services/weather/time.js';

/**
 * @typedef {object} Agency
 * @property {string} id
 * @property {string} name
 * @property {Source} source
 * @property {(point: Point) => boolean} mayCover Calls nobody, and errs toward yes at a border.
 * @property {(before: Message[]) => Promise<{ messages: Message[], malformed: number }>} readFeed All of it, or a
 *   ProviderError. It is given what is kept from earlier reads.
 * @property {string} [needsCode] Unless its warnings have polygons: a place is covered only by an area code that begins so.
 * @property {(point: Point) => Promise<string[]>} [areaCodesAt] Asks the agency for a point's codes, of which there may be none.
 * @property {string} [shapesOf] Or the country whose stored shapes give them.
 */

/** The whole of a national feed is several megabytes on a stormy day. */
export const FEED_LIMITS = { timeout: 20_000, maxBytes: 30_000_000 };

export const instantSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

/** The database can hold neither a zero byte nor half of a character. */
export const textSchema = z
  .string()
  .max(50_000)
  .nullish()
  .transform((text) => (text ?? '').replace(/[\0\p{Cs}]/gu, '\ufffd'));

export const nameSchema = textSchema.pipe(z.string().trim().min(1).max(120));

export const SEVERITIES = { yellow: 2, orange: 3, red: 4 };

export const ringSchema = z
  .array(z.tuple([z.number().min(-360).max(360), z.number().min(-90).max(90)]).rest(z.number()))
  .min(3)
  .transform((ring) => (String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ring[0]]));
const polygonSchema = z.array(ringSchema).min(1);
const areaSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema.transform((polygon) => [polygon]) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

/** Any GeoJSON area, as a list of polygons. */
export const shapeSchema = z.union([
  areaSchema.transform(({ coordinates }) => coordinates),
  z
    .object({ geometries: z.array(areaSchema).min(1) })
    .transform(({ geometries }) => geometries.flatMap(({ coordinates }) => coordinates)),
]);

/** A feed's entries are read one by one, so that a malformed one costs only itself. */
export const feedSchema = z.object({
  features: z.array(z.unknown()),
  links: z.array(z.object({ rel: z.string() })).catch([]),
});

/** A lock screen shows no more, and FCM takes at most 4 kB. */
const LONGEST_QUOTE = 300;

/** An end that is further off only means that none is known. */
const LONGEST_WARNING = 366 * DAY;

/** @param {Pick<Message['content'], 'instructions' | 'text' | 'headline'>} words */
function quoteOf({ instructions, text, headline }) {
  const [paragraph] = (instructions.trim() || text.trim() || headline).split(/\n\s*\n/);
  // A sentence ends at a mark after a whole word, so that "St. Louis" and NWS's "WHAT...Snow" end none.
  const [sentence] = paragraph.replace(/\s+/g, ' ').split(/(?<=[!?]|[\p{L}\d]{3}\.|\b\p{Ll}{2}\.) /u);
  const letters = [...sentence.trim()];
  return letters.slice(0, LONGEST_QUOTE).join('') + (letters.length > LONGEST_QUOTE ? '…' : '');
}

/**
 * A message with its quotes, and with no time that a calendar cannot hold.
 * @template {Message} Some
 * @param {Some} message
 * @returns {Some}
 */
function finished(message) {
  const { content, translations = {}, sentAt } = message;
  const { start, end, isOpen } = content;
  const latest = sentAt + LONGEST_WARNING;
  const times = {
    start: Math.min(start, latest),
    end: Math.min(end, latest),
    isOpen: isOpen || end > latest,
  };
  const quotes = Object.entries(translations).map(([language, words]) => [language, quoteOf(words)]);
  return {
    ...message,
    content: {
      ...content,
      ...times,
      quote: quoteOf(content),
      ...(quotes.length > 0 && { quotes: Object.fromEntries(quotes) }),
    },
  };
}

/**
 * @template Feature
 * @template {Message} Some
 * @param {unknown[]} features
 * @param {z.ZodType<Feature>} schema
 * @param {(feature: Feature) => Some | Some[] | null} toMessages Null for what is not a real warning.
 */
export function readFeatures(features, schema, toMessages) {
  const read = features.flatMap((feature) => schema.safeParse(feature).data ?? []);
  return {
    messages: read.flatMap((feature) => toMessages(feature) ?? []).map(finished),
    malformed: features.length - read.length,
  };
}
