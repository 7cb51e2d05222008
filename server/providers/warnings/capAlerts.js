// Reads one of MeteoAlarm's alerts, which are in the Common Alerting Protocol, as messages.
/** @import { Message } from '../../../src/services/weather/warningFeed.js' */
/** @import { Country } from './countries.js' */
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { indexBy } from '../../../src/services/weather/outlook/runs.js';
import { DAY } from '../../../src/services/weather/time.js';
import { languageOf } from '../../languages.js';
import { instantSchema, ringSchema, SEVERITIES, textSchema } from './agency.js';

/** By the number of an alert's `awareness_type`. The words beside it differ from one country to the next. */
const HAZARDS = /** @type {Record<string, string>} */ ({
  ...{ 1: 'wind', 2: 'snow and ice', 3: 'thunderstorm', 4: 'fog', 5: 'heat', 6: 'cold', 7: 'coastal' },
  ...{
    8: 'forest fire',
    9: 'avalanche',
    10: 'rain',
    12: 'flood',
    13: 'rain and flood',
    14: 'marine',
    15: 'drought',
  },
});

const METRES_A_FOOT = 0.3048;

/** Germany gives this ceiling, 3,000 m, to every warning that has none. */
const NO_CEILING = 9842;

/** Points as "lat,lon", with spaces between. */
const polygonSchema = z
  .string()
  .transform((text) =>
    text
      .trim()
      .split(/\s+/)
      .map((point) => point.split(',').slice(0, 2).map(Number).reverse()),
  )
  .pipe(ringSchema);

const pairsSchema = z
  .array(z.object({ valueName: z.string(), value: z.string() }))
  .nullish()
  .transform((pairs) => pairs ?? []);

const areaSchema = z.object({
  areaDesc: textSchema,
  polygon: z.array(polygonSchema).nullish(),
  geocode: pairsSchema,
  altitude: z.number().nullish(),
  ceiling: z.number().nullish(),
});

const infoSchema = z
  .object({
    language: z.string().catch('en'),
    responseType: z.array(z.string()).catch([]),
    effective: instantSchema.nullish(),
    onset: instantSchema.nullish(),
    expires: instantSchema.nullish(),
    senderName: textSchema,
    event: textSchema,
    headline: textSchema,
    description: textSchema,
    instruction: textSchema,
    parameter: pairsSchema,
    area: z.array(areaSchema).min(1),
  })
  .transform(({ parameter, ...info }) => {
    const valueOf = (/** @type {string} */ name) =>
      parameter.find(({ valueName }) => valueName.toLowerCase() === name)?.value.toLowerCase() ?? '';
    // An alert's `severity` can be a step under its colour, so it is never read.
    const [colour] = /green|yellow|orange|red/.exec(valueOf('awareness_level')) ?? [];
    return { ...info, colour, type: String(parseInt(valueOf('awareness_type'))) };
  });

export const alertSchema = z.object({
  alert: z
    .object({
      identifier: z.string().regex(/^[!-~]{1,300}$/),
      status: z.string(),
      msgType: z.string(),
      sent: instantSchema,
      references: z.string().catch(''),
      info: z.array(infoSchema),
    })
    .refine(({ info }) => info.some(({ colour }) => colour)),
});

/** @typedef {z.output<typeof infoSchema>} Info */
/** @typedef {z.output<typeof areaSchema>} Area */

/**
 * A message with the identifiers that its alert refers to. `isAllClear` ends those at whatever time they were for.
 * @typedef {Message & { refersTo: string[], isAllClear: boolean }} Part
 */

/**
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => string} keyOf
 */
const groupsOf = (items, keyOf) => [...new Set(items.map(keyOf))].map(indexBy(items, keyOf));

/**
 * @param {Area} area
 * @param {Country} country
 */
function codesOf({ geocode }, { code, codeKind }) {
  const own = geocode.filter(({ valueName }) => valueName === codeKind);
  // North Macedonia labels its codes as NUTS3, which they are not.
  return (own.length ? own : geocode).map(
    ({ valueName, value }) => `${code === 'MK' ? codeKind : valueName}/${value.trim()}`,
  );
}

/**
 * @param {Area} area
 * @returns {Message['heights']}
 */
const heightsOf = ({ altitude, ceiling }) =>
  Number(altitude) > 0 || (ceiling && ceiling < NO_CEILING)
    ? {
        ...(Number(altitude) > 0 && { from: Math.round(Number(altitude) * METRES_A_FOOT) }),
        ...(ceiling && ceiling < NO_CEILING && { to: Math.round(ceiling * METRES_A_FOOT) }),
      }
    : undefined;

/**
 * The id of a message begins with this, which is all that a later alert says of it.
 * @param {string} identifier
 * @param {string} type
 */
const labelOf = (identifier, type) => `${identifier} ${type}`;

/** @param {Pick<Message, 'id'>} message */
export const labelIn = ({ id }) => id.slice(0, id.lastIndexOf(' '));

/**
 * An alert has a block for each language, and can hold several warnings. Each gives a message for each group of its areas.
 * @param {z.output<typeof alertSchema>} entry
 * @param {Country} country
 * @returns {Part[]}
 */
export function partsOf({ alert }, country) {
  if (alert.status !== 'Actual') return [];
  const { identifier, sent } = alert;
  const references = alert.references.split(/\s+/).flatMap((reference) => reference.split(',').at(-2) ?? []);

  /**
   * @param {Info[]} languages
   * @param {number[]} positions Of the areas.
   * @returns {Part}
   */
  function partOf(languages, positions) {
    const info = languages.find(({ language }) => languageOf(language) === 'en') ?? languages[0];
    const areas = positions.map((position) => info.area[position]);
    const colour = /** @type {keyof typeof SEVERITIES} */ (info.colour);
    const zones = [...new Set(areas.flatMap((area) => codesOf(area, country)))];
    const rings = areas.flatMap(({ polygon }) => polygon ?? []);
    const [start, end] = [info.onset ?? info.effective ?? sent, info.expires ?? sent + DAY];
    const heights = heightsOf(areas[0]);
    // Some countries give one identifier to several warnings, so it alone cannot be the id.
    const digest = createHash('sha256')
      .update(
        JSON.stringify([identifier, info.type, sent, colour, start, end, zones, rings, heights, info.event]),
      )
      .digest('base64url')
      .slice(0, 16);
    const isAllClear = alert.msgType === 'Cancel' || info.responseType.includes('AllClear');
    const hazard = HAZARDS[info.type] ?? 'weather';

    /** @param {Info} block */
    const wordsOf = ({ senderName, headline, event, description, instruction, area }) => ({
      ...(senderName && { agency: senderName }),
      headline: headline || event,
      text: description,
      instructions: instruction,
      area: [...new Set(positions.map((position) => area[position].areaDesc))].join(', '),
    });

    return {
      id: `${labelOf(identifier, info.type)} ${digest}`,
      event: `${country.code}.${digest}`,
      refersTo: references.map((each) => labelOf(each, info.type)),
      ...{
        series: null,
        isFirst: false,
        replaces: [],
        sentAt: sent,
        expiresAt: end,
        zones,
        heights,
        isAllClear,
      },
      isCancel: isAllClear || info.colour === 'green',
      isForWater: hazard === 'coastal' || hazard === 'marine',
      shape: rings.length ? rings.map((ring) => [ring]) : null,
      translations: Object.fromEntries(
        languages.filter((each) => each !== info).map((each) => [languageOf(each.language), wordsOf(each)]),
      ),
      content: {
        name: `${colour === 'orange' && country.code === 'GB' ? 'amber' : colour} ${hazard} warning`,
        colour,
        level: colour === 'yellow' ? 'advisory' : 'warning',
        severity: SEVERITIES[colour] ?? 0,
        ...{ start, end, isOpen: !info.expires, relay: 'meteoalarm' },
        ...wordsOf(info),
      },
    };
  }

  const termsOf = (/** @type {Info} */ { colour, type, onset, expires, area }) =>
    JSON.stringify([colour, type, onset, expires, area.map(({ areaDesc: _name, ...rest }) => rest)]);
  return groupsOf(
    alert.info.filter(({ colour }) => colour),
    termsOf,
  ).flatMap((blocks) => {
    // Two warnings on the same terms have two blocks in each language.
    const inLanguage = indexBy(blocks, ({ language }) => languageOf(language));
    const turnOf = (/** @type {Info} */ block) =>
      String(inLanguage(languageOf(block.language)).indexOf(block));
    const { area } = blocks[0];
    const kindOf = (/** @type {number} */ position) =>
      JSON.stringify([heightsOf(area[position]), Boolean(area[position].polygon?.length)]);
    return groupsOf(blocks, turnOf).flatMap((languages) =>
      groupsOf([...area.keys()], kindOf).map((positions) => partOf(languages, positions)),
    );
  });
}
