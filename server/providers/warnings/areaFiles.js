// The two files in which MeteoAlarm publishes its areas, as the operator has supplied them.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import chain from 'stream-chain';
import { pick } from 'stream-json/filters/pick.js';
import { parser } from 'stream-json/parser.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { z } from 'zod';
import { indexBy } from '../../../src/services/weather/outlook/runs.js';

/** @typedef {{ shapes: string, aliases?: string }} AreaFiles Their paths. */

/** In bytes. Each becomes many objects at once, so small ones keep the worker small. */
const CHUNK = 8192;

const areaSchema = z.object({
  properties: z.object({ code: z.string(), country: z.string() }),
  // The database checks the corners, of which there are too many to copy.
  geometry: z.object({ type: z.enum(['Polygon', 'MultiPolygon']), coordinates: z.array(z.any()) }),
});

/**
 * It changes when either file does.
 * @param {AreaFiles} files
 */
export async function versionOf({ shapes, aliases }) {
  const hash = createHash('sha256');
  for (const path of aliases ? [shapes, aliases] : [shapes])
    for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('base64url').slice(0, 16);
}

/**
 * Each area with all of its codes. The file is read an area at a time, since all of it would take hundreds of megabytes.
 * @param {AreaFiles} files
 */
export async function* readAreas({ shapes, aliases }) {
  // A row holds an area's own code, another code for it, and the kind of that one.
  const options = { bom: true, trim: true, skipEmptyLines: true, delimiter: [',', ';'] };
  const rows = aliases ? parse(await readFile(aliases), options) : [];
  const aliasesOf = indexBy(rows, ([code]) => code);

  const features = chain([
    createReadStream(shapes, { highWaterMark: CHUNK }),
    parser({ streamValues: false }),
    pick({ filter: 'features' }),
    streamArray(),
  ]);
  for await (const { value } of features) {
    const { data } = areaSchema.safeParse(value);
    if (!data) continue;
    const { code, country } = data.properties;
    const { type, coordinates } = data.geometry;
    yield {
      country: country === 'UK' ? 'GB' : country,
      codes: [`EMMA_ID/${code}`, ...aliasesOf(code).map(([, alias, kind]) => `${kind}/${alias}`)],
      /** @type {import('../../../src/services/contract/warnings.js').Shape} */
      shape: type === 'Polygon' ? [coordinates] : coordinates,
    };
  }
}
