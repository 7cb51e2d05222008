/** @import { Message } from '../../../src/services/weather/warningFeed.js' */
/** @import { Agency } from './agency.js' */
/** @import { AgencySettings } from './index.js' */
import { z } from 'zod';
import { ProviderError } from '../../errors.js';
import { countriesNear } from '../../zones.js';
import { createClient, withQuery } from '../http.js';
import {
  FEED_LIMITS,
  feedSchema,
  instantSchema,
  nameSchema,
  readFeatures,
  SEVERITIES,
  shapeSchema,
  textSchema,
} from './agency.js';

const PROVIDER = 'eccc';
const PAGE = 500;
const MAX_PAGES = 20;

/** Canada shares time zones with Arizona and the Caribbean, which lie south of this latitude. */
const SOUTHERNMOST = 41.6;

const featureSchema = z.object({
  geometry: shapeSchema,
  properties: z.object({
    id: z.string().regex(/^[!-~]{1,200}$/),
    alert_code: z.string(),
    alert_type: z.enum(['warning', 'watch', 'advisory', 'statement']).catch('statement'),
    alert_name_en: nameSchema,
    alert_text_en: textSchema,
    alert_name_fr: textSchema.catch(''),
    alert_text_fr: textSchema.catch(''),
    feature_name_fr: textSchema.catch(''),
    feature_id: z.string(),
    feature_name_en: textSchema,
    status_en: z.string().nullish(),
    risk_colour_en: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['yellow', 'orange', 'red']))
      .optional()
      .catch(undefined),
    publication_datetime: instantSchema,
    expiration_datetime: instantSchema,
    validity_datetime: instantSchema.nullish(),
    event_end_datetime: instantSchema.nullish(),
  }),
});

/**
 * Each forecast area of a warning is a feature of its own.
 * @param {z.output<typeof featureSchema>} feature
 * @returns {Message | null}
 */
function toMessage({ geometry, properties: alert }) {
  if (/^test\b/i.test(alert.alert_name_en)) return null;
  const colour = alert.risk_colour_en;
  return {
    id: alert.id,
    event: `${alert.alert_code}.${alert.id.split('_')[0]}`,
    series: `${alert.alert_code} ${alert.feature_id}`,
    isFirst: alert.status_en === 'issued',
    replaces: [],
    isCancel: /^(ended|cancel)/i.test(alert.status_en ?? ''),
    sentAt: alert.publication_datetime,
    expiresAt: alert.expiration_datetime,
    zones: [alert.feature_id],
    shape: geometry,
    translations: alert.alert_text_fr
      ? {
          fr: {
            headline: alert.alert_name_fr,
            text: alert.alert_text_fr,
            instructions: '',
            area: alert.feature_name_fr,
          },
        }
      : {},
    content: {
      name:
        colour && !alert.alert_name_en.toLowerCase().includes(colour)
          ? `${colour} ${alert.alert_name_en}`
          : alert.alert_name_en,
      ...(colour && { colour }),
      level: alert.alert_type,
      severity: colour ? SEVERITIES[colour] : 1,
      start: alert.validity_datetime ?? alert.publication_datetime,
      end: alert.event_end_datetime ?? alert.expiration_datetime,
      isOpen: !alert.event_end_datetime,
      headline: '',
      text: alert.alert_text_en,
      instructions: '',
      area: alert.feature_name_en,
    },
  };
}

/**
 * Environment and Climate Change Canada.
 * @param {AgencySettings} settings
 * @param {() => number} clock
 * @returns {Agency}
 */
export function createEccc({ url, source, userAgent, timeout = FEED_LIMITS.timeout }, clock) {
  const client = createClient({ provider: PROVIDER, ...FEED_LIMITS, timeout, clock });

  return {
    id: PROVIDER,
    name: 'Environment and Climate Change Canada',
    source,
    mayCover: (point) => point.lat > SOUTHERNMOST && countriesNear(point).includes('CA'),

    async readFeed() {
      const all = [];
      for (let page = 0; page < MAX_PAGES; page++) {
        // The address of the next page is made here, so that no reply can send the server elsewhere.
        const address = withQuery(`${url}/collections/weather-alerts/items`, {
          f: 'json',
          limit: PAGE,
          offset: all.length,
        });
        const { features, links } = await client.json(feedSchema, address, {
          headers: { 'user-agent': userAgent },
        });
        all.push(...features);
        if (features.length === 0 || !links.some(({ rel }) => rel === 'next'))
          return readFeatures(all, featureSchema, toMessage);
      }
      throw new ProviderError(PROVIDER, 'feed has too many pages');
    },
  };
}
