/** @import { Point } from '../../../src/services/contract/fields.js' */
/** @import { Message } from '../../../src/services/weather/warningFeed.js' */
/** @import { Agency } from './agency.js' */
/** @import { Part } from './capAlerts.js' */
/** @import { AgencySettings } from './index.js' */
import { z } from 'zod';
import { highest, indexBy } from '../../../src/services/weather/outlook/runs.js';
import { createClient } from '../http.js';
import { FEED_LIMITS, readFeatures } from './agency.js';
import { alertSchema, labelIn, partsOf } from './capAlerts.js';
import { COUNTRIES, countryAt } from './countries.js';

const feedSchema = z.object({ warnings: z.array(z.unknown()) });

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

/**
 * Whether a part speaks of an earlier message whose identifier it names or reuses. Other times and other areas are
 * another warning, whatever the identifier says.
 * @param {Part} part
 * @param {Message} earlier
 */
function speaksOf(part, earlier) {
  const { zones, content } = earlier;
  const isThere = !zones.length || !part.zones.length || zones.some((zone) => part.zones.includes(zone));
  const isThen = content.start < part.content.end && part.content.start < content.end;
  return (
    earlier.sentAt < part.sentAt &&
    isThere &&
    (isThen || (part.isAllClear && part.refersTo.includes(labelIn(earlier))))
  );
}

/** @param {Message} message */
const termsOf = ({ content: { severity, start, end } }) => String([severity, start, end]);

/**
 * Says which earlier messages each part replaces, and leaves out what is replaced or only says that all is calm.
 * @param {Part[]} parts
 * @param {Message[]} before
 * @returns {Message[]}
 */
function linked(parts, before) {
  const naming = indexBy(
    parts.flatMap((part) =>
      [...new Set([labelIn(part), ...part.refersTo])].map((label) => ({ label, part })),
    ),
    ({ label }) => label,
  );
  const replaced = new Set();
  const known = new Map(
    [...before, ...parts.filter(({ isCancel }) => !isCancel)].map((each) => [each.id, each]),
  );
  for (const earlier of known.values()) {
    const later = naming(labelIn(earlier)).flatMap(({ part }) => (speaksOf(part, earlier) ? part : []));
    // If it was split into several warnings, only one carries it on, or the others would be hidden behind that one.
    const heir = highest(
      later.filter(({ isCancel }) => !isCancel),
      ({ content }) => Number(content.severity === earlier.content.severity),
    );
    if (heir) replaced.add(earlier.id);
    for (const part of later)
      if (part.isCancel || (heir && termsOf(part) === termsOf(heir))) part.replaces.push(earlier.id);
  }
  return parts
    .filter(({ id, isCancel, replaces }) => (isCancel ? replaces.length > 0 : !replaced.has(id)))
    .map(({ refersTo: _labels, isAllClear: _isAllClear, ...message }) => message);
}

/**
 * The national weather services of Europe, as one agency for each country.
 * @param {AgencySettings} settings
 * @param {() => number} clock
 * @returns {Agency[]}
 */
export function createMeteoAlarm({ url, source, userAgent, timeout = FEED_LIMITS.timeout }, clock) {
  /**
   * Each agency is asked about the same place in turn.
   * @type {WeakMap<Point, string | null>}
   */
  const countries = new WeakMap();

  return COUNTRIES.map((country) => {
    const id = `meteoalarm-${country.code.toLowerCase()}`;
    const client = createClient({ provider: id, ...FEED_LIMITS, timeout, clock });
    return {
      id,
      name: `MeteoAlarm (${COUNTRY_NAMES.of(country.code)})`,
      source,
      needsCode: country.codeKind && `${country.codeKind}/`,
      shapesOf: country.code,

      mayCover(point) {
        if (!countries.has(point)) countries.set(point, countryAt(point));
        return countries.get(point) === country.code;
      },

      async readFeed(before) {
        const init = { headers: { 'user-agent': userAgent } };
        const { warnings } = await client.json(
          feedSchema,
          `${url}/api/v1/warnings/feeds-${country.feed}`,
          init,
        );
        const { messages, malformed } = readFeatures(warnings, alertSchema, (entry) =>
          partsOf(entry, country),
        );
        return { messages: linked(messages, before), malformed };
      },
    };
  });
}
