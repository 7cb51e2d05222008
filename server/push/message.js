/** @import { Source } from '../../src/services/contract/fields.js' */
/** @import { PushData } from '../../src/services/contract/push.js' */
import { SOURCE_WARNINGS } from '../../src/services/weather/sources.js';

/**
 * @typedef {object} Content
 * @property {string} title
 * @property {string} body
 * @property {'loud' | 'plain' | 'quiet'} tone
 * @property {number} expiresAt After this it is of no use, so FCM need not deliver it.
 */

/**
 * The headline comes first, so that a long name cannot push it off a lock screen.
 * @param {{ headline: string, body: string }} text
 * @param {string} placeName
 * @param {Source} source
 */
export const aboutPlace = ({ headline, body }, placeName, source) => ({
  title: `${headline} · ${placeName}`,
  body: source === 'live' ? body : `${body} ${SOURCE_WARNINGS[source]}.`,
});

/**
 * FCM's message, for either kind of phone.
 * @param {{ id: string, kind: PushData['kind'], token: string, placeId?: string, planId?: string | null }} push
 * @param {Content} content
 * @param {number} now
 */
export function toMessage({ id, kind, token, placeId, planId }, { title, body, tone, expiresAt }, now) {
  const isQuiet = tone === 'quiet';
  /** @type {keyof typeof import('../../src/services/contract/limits.js').CHANNELS} */
  const channel = isQuiet ? 'quiet' : kind;
  return {
    token,
    notification: { title, body },
    /** @type {PushData} */
    data: { id, kind, placeId, planId: planId ?? undefined, expiresAt: String(expiresAt) },
    android: {
      priority: 'HIGH',
      ttl: `${Math.ceil((expiresAt - now) / 1000)}s`,
      notification: { tag: id, channel_id: channel, default_sound: !isQuiet },
    },
    apns: {
      headers: {
        'apns-priority': '10',
        'apns-expiration': String(Math.ceil(expiresAt / 1000)),
        'apns-collapse-id': id,
      },
      payload: {
        aps: {
          sound: isQuiet ? undefined : 'default',
          'interruption-level': tone === 'loud' ? 'time-sensitive' : 'active',
        },
      },
    },
  };
}
