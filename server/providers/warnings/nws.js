/** @import { Message } from '../../../src/services/weather/warningFeed.js' */
/** @import { Agency } from './agency.js' */
/** @import { AgencySettings } from './index.js' */
import { z } from 'zod';
import { PROTECTIVE_ORDER, THREATS } from '../../../src/services/weather/warnings.js';
import { countriesNear } from '../../zones.js';
import { createClient, parseJson } from '../http.js';
import {
  FEED_LIMITS,
  feedSchema,
  instantSchema,
  nameSchema,
  readFeatures,
  shapeSchema,
  textSchema,
} from './agency.js';

const PROVIDER = 'nws';
const COUNTRIES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

/** The feed also relays police notices, such as of a missing child. */
const NOT_HAZARDS = ['Rescue', 'Security', 'Other'];
const SEVERITIES = ['Unknown', 'Minor', 'Moderate', 'Severe', 'Extreme'];

/** A code such as /O.NEW.KBGM.SV.W.0113.260715T1952Z-260715T2030Z/: its class, action, series and start. */
const VTEC = /^\/([A-Z])\.([A-Z]{3})\.([A-Z]{4}\.[A-Z]{2}\.[A-Z]\.\d{4})\.(\d\d)(\d\d)/;
const ENDING_ACTIONS = ['CAN', 'UPG', 'EXP'];

/** A county and a forecast zone can have the same code, so a zone is named by its type too. */
const zoneSchema = z.string().transform((url) => url.split('/').slice(-2).join('/'));

const parameterSchema = z.array(z.string()).catch([]);

const featureSchema = z.object({
  geometry: shapeSchema.nullish(),
  properties: z.object({
    id: z.string().regex(/^[!-~]{1,200}$/),
    status: z.string(),
    messageType: z.string(),
    category: z.string().nullish(),
    urgency: z.string().nullish(),
    severity: z.string().nullish(),
    event: nameSchema,
    headline: textSchema,
    description: textSchema,
    instruction: textSchema,
    areaDesc: textSchema,
    sent: instantSchema,
    onset: instantSchema.nullish(),
    expires: instantSchema,
    ends: instantSchema.nullish(),
    affectedZones: z.array(zoneSchema).catch([]),
    references: z.array(z.object({ identifier: z.string() })).catch([]),
    parameters: z.record(z.string(), parameterSchema).catch({}),
  }),
});

const pointSchema = z.object({
  properties: z.object({
    forecastZone: zoneSchema.nullish(),
    county: zoneSchema.nullish(),
    fireWeatherZone: zoneSchema.nullish(),
  }),
});

/**
 * @param {string} name
 * @param {number} severity
 * @returns {Message['content']['level']}
 */
function levelOf(name, severity) {
  const named = /** @type {const} */ (['warning', 'watch', 'advisory']).find((level) =>
    name.toLowerCase().endsWith(level),
  );
  // Such as "Evacuation Immediate" and "Local Area Emergency".
  return (
    named ??
    (severity === SEVERITIES.length - 1 || /emergency|immediate/i.test(name) || PROTECTIVE_ORDER.test(name)
      ? 'warning'
      : 'statement')
  );
}

/**
 * NWS keeps the event's name for its worst warnings, and says what they are in tags and in their text.
 * @param {z.output<typeof featureSchema>['properties']} alert
 * @returns {{ name: string, threat?: number }}
 */
function rankOf({ event, parameters, description }) {
  const tag = ['tornado', 'flashFlood', 'thunderstorm']
    .flatMap((kind) => parameters[`${kind}DamageThreat`] ?? [])
    .join();
  const words = [...(parameters.NWSheadline ?? []), description].join(' ').replace(/\s+/g, ' ');
  const [, hazard] = /^(Tornado|Flash Flood) Warning$/.exec(event) ?? [];
  if (hazard && (/catastrophic/i.test(tag) || words.includes(`${hazard.toUpperCase()} EMERGENCY FOR`)))
    return { name: `${hazard} Emergency`, threat: THREATS.emergency };
  if (/destructive/i.test(tag))
    return { name: `Destructive ${event}`, threat: THREATS.particularlyDangerous };
  const isConsiderable = /considerable/i.test(tag);
  if (/this is a particularly dangerous situation/i.test(words) || (isConsiderable && hazard === 'Tornado'))
    return { name: `${event} (Particularly Dangerous Situation)`, threat: THREATS.particularlyDangerous };
  return isConsiderable
    ? { name: `${event} (considerable damage threat)`, threat: THREATS.considerable }
    : { name: event };
}

/**
 * @param {z.output<typeof featureSchema>} feature
 * @returns {Message | null}
 */
function toMessage({ geometry, properties: alert }) {
  const codes = (alert.parameters.VTEC ?? []).flatMap((text) => {
    const [, productClass, action, series, year, month] = VTEC.exec(text) ?? [];
    return series ? { productClass, action, series, year: month === '00' ? null : `20${year}` } : [];
  });
  // An upgrade carries two codes: one ends the old warning, and one begins the new.
  const code = codes.find(({ action }) => !ENDING_ACTIONS.includes(action)) ?? codes.at(0);
  const isHazard = !NOT_HAZARDS.includes(alert.category ?? '') || PROTECTIVE_ORDER.test(alert.event);
  if (alert.status !== 'Actual' || code?.productClass === 'T' || !isHazard) return null;

  const severity = Math.max(0, SEVERITIES.indexOf(alert.severity ?? ''));
  const replaces = alert.references.map(({ identifier }) => identifier);
  return {
    id: alert.id,
    event: code ? `${code.series}.${code.year ?? new Date(alert.sent).getUTCFullYear()}` : alert.id,
    series: code?.series ?? null,
    isFirst: code?.action === 'NEW',
    replaces,
    isCancel:
      alert.messageType === 'Cancel' ||
      alert.urgency === 'Past' ||
      ENDING_ACTIONS.includes(code?.action ?? ''),
    sentAt: alert.sent,
    expiresAt: alert.expires,
    zones: alert.affectedZones,
    shape: geometry ?? null,
    content: {
      ...rankOf(alert),
      level: levelOf(alert.event, severity),
      severity,
      start: alert.onset ?? alert.sent,
      end: alert.ends ?? alert.expires,
      isOpen: !alert.ends,
      headline: alert.headline,
      text: alert.description,
      instructions: alert.instruction,
      area: alert.areaDesc,
    },
  };
}

/**
 * The US National Weather Service.
 * @param {AgencySettings} settings
 * @param {() => number} clock
 * @returns {Agency}
 */
export function createNws({ url, source, userAgent, timeout }, clock) {
  const init = { headers: { 'user-agent': userAgent, accept: 'application/geo+json' } };
  const feed = createClient({
    provider: PROVIDER,
    ...FEED_LIMITS,
    timeout: timeout ?? FEED_LIMITS.timeout,
    clock,
  });
  // A client of its own, so that being told to slow down here never delays the feed.
  const points = createClient({ provider: PROVIDER, timeout: timeout ?? 5000, clock });

  return {
    id: PROVIDER,
    name: 'National Weather Service',
    source,
    needsCode: '',
    mayCover: (point) => countriesNear(point).some((country) => COUNTRIES.includes(country)),

    async readFeed() {
      const { features } = await feed.json(feedSchema, `${url}/alerts/active?status=actual`, init);
      return readFeatures(features, featureSchema, toMessage);
    },

    async areaCodesAt({ lat, lon }) {
      // To about 100 m. The middle of a 1 km cell can lie in the next county, or in the sea.
      const reply = await points.send(
        `${url}/points/${[lat, lon].map((angle) => Number(angle.toFixed(3)))}`,
        init,
      );
      if (reply.status === 404) return [];
      return Object.values(parseJson(PROVIDER, pointSchema, reply).properties).flatMap((zone) => zone ?? []);
    },
  };
}
