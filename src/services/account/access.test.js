import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { DAY, HOUR } from '../weather/time.js';
import { accessOf } from './access';

const SERVER = Date.parse('2027-01-05T12:00Z');

/** The access some hours after an answer, on a phone whose clock is `skew` ahead. */
function accessAfter(hours, entitlement, { seen = hours, skew = 0 } = {}) {
  const receivedAt = SERVER + skew;
  return accessOf(
    {
      active: true,
      willRenew: true,
      unconfirmed: false,
      checkedAt: SERVER,
      accessUntil: SERVER + 30 * DAY,
      ...entitlement,
    },
    { receivedAt, latestTime: receivedAt + seen * HOUR, now: receivedAt + hours * HOUR },
  );
}

test('a cached entitlement holds for 24 hours, and then asks to connect', () => {
  expect([0, 24, 24.1].map((hours) => accessAfter(hours))).toEqual(['granted', 'granted', 'unconfirmed']);
});

test('a known expiry inside those hours wins', () => {
  const ending = { willRenew: false, accessUntil: SERVER + 5 * HOUR };
  expect([4.9, 5].map((hours) => accessAfter(hours, ending))).toEqual(['granted', 'denied']);
});

test("with renewal on, the phone keeps the server's bound, and does not offer to buy after it", () => {
  expect([2, 4].map((hours) => accessAfter(hours, { accessUntil: SERVER + 3 * HOUR }))).toEqual([
    'granted',
    'unconfirmed',
  ]);
});

test('a store that could not be asked is not a refusal', () => {
  expect([true, false].map((unconfirmed) => accessAfter(0, { active: false, unconfirmed }))).toEqual([
    'unconfirmed',
    'denied',
  ]);
});

test('property: turning the clock back extends nothing, and a wrong clock changes nothing', () => {
  const hours = fc.integer({ min: 0, max: 60 });
  fc.assert(
    fc.property(
      hours,
      hours,
      hours,
      fc.integer({ min: -400 * DAY, max: 400 * DAY }),
      (seen, back, left, skew) => {
        const entitlement = { accessUntil: SERVER + left * HOUR };
        const honest = accessAfter(seen, entitlement);
        expect(accessAfter(seen, entitlement, { skew })).toBe(honest);
        if (honest !== 'granted') expect(accessAfter(seen - back, entitlement, { seen })).not.toBe('granted');
      },
    ),
    { seed: 81, numRuns: 500 },
  );
});
