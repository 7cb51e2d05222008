/** @import { PushData } from '../../src/services/contract/push.js' */
import { DAY } from '../../src/services/weather/time.js';

/** FCM refuses a message that is to be kept for longer. */
const LONGEST_KEPT = 28 * DAY;

const INTERRUPTIONS = { loud: 'time-sensitive', plain: 'active', quiet: 'passive' };

/**
 * FCM's message, for either kind of phone. A phone replaces a push with a later one of the same id.
 * @param {string} token
 * @param {{ title: string, body: string, tone: keyof typeof INTERRUPTIONS, data: PushData }} push
 * @param {number} now
 */
export function toMessage(token, { title, body, tone, data }, now) {
  const isQuiet = tone === 'quiet';
  const expiresAt = Math.min(Number(data.expiresAt), now + LONGEST_KEPT);
  /** @type {keyof typeof import('../../src/services/contract/limits.js').CHANNELS} */
  const channel = isQuiet ? 'quiet' : data.kind;
  return {
    token,
    notification: { title, body },
    data,
    android: {
      priority: 'HIGH',
      ttl: `${Math.ceil((expiresAt - now) / 1000)}s`,
      notification: { tag: data.id, channel_id: channel, default_sound: !isQuiet },
    },
    apns: {
      headers: {
        'apns-priority': '10',
        'apns-expiration': String(Math.ceil(expiresAt / 1000)),
        'apns-collapse-id': data.id,
      },
      payload: { aps: { sound: isQuiet ? undefined : 'default', 'interruption-level': INTERRUPTIONS[tone] } },
    },
  };
}
