import { expect, test } from '@jest/globals';
import { describePlan } from './plans';
import { describeSubscription } from './subscriptionWords';

const MONTH = { unit: 'month', count: 1 };
const monthly = (offer) => describePlan({ id: 'aiweather.monthly', price: '2,99 €', period: MONTH, offer });

test("a plan states the store's price and offer, and only a free offer is called a trial", () => {
  expect(monthly(null)).toMatchObject({
    renewal: '2,99 € / month',
    terms: 'Billed monthly',
    action: 'Subscribe',
  });
  expect(monthly({ price: null, period: { unit: 'day', count: 3 }, periods: 1 })).toMatchObject({
    terms: '3 days free, then billed monthly',
    action: 'Start free trial',
  });
  expect(monthly({ price: '0,99 €', period: MONTH, periods: 3 })).toMatchObject({
    terms: '0,99 € / month for 3 months, then billed monthly',
    action: 'Subscribe',
  });
  expect(monthly({ price: '4,99 €', period: { unit: 'month', count: 6 }, periods: 1 }).terms).toBe(
    '4,99 € for 6 months, then billed monthly',
  );
});

test("a subscription's date is the phone's", () => {
  const entitlement = {
    state: 'active',
    productId: 'aiweather.annual',
    expiresAt: Date.parse('2028-01-01T02:00Z'),
    willRenew: false,
  };
  expect(describeSubscription(entitlement, -420)).toEqual({
    status: 'Active · Annual',
    detail: 'Ends on 31 December 2027',
  });
});
