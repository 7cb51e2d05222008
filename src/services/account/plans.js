/** @import { Entitlement } from '../contract/account.js' */
/** @import { Offer, Period, Plan } from '../device/billing' */
import { PLANS } from '../contract/limits.js';
import { capitalised } from '../weather/findingWords.js';
import { formatDate, localDate } from '../weather/time.js';
import { billerOf } from './stores';

/** @param {string | null} productId */
const planName = (productId) => (productId === PLANS.annual ? 'Annual' : 'Monthly');

/** "7 days". @param {Period} period @param {number} [times] */
const length = ({ unit, count }, times = 1) => `${count * times} ${unit}${count * times === 1 ? '' : 's'}`;

/** "year" or "3 months". @param {Period} period */
const each = (period) => (period.count === 1 ? period.unit : length(period));

/** @param {Offer} offer */
function offerText({ price, period, periods }) {
  if (price === null) return `${length(period, periods)} free`;
  return periods === 1
    ? `${price} for ${length(period)}`
    : `${price} / ${each(period)} for ${length(period, periods)}`;
}

/** Every figure is the store's own. @param {Plan} plan */
export function describePlan({ id, price, period, offer }) {
  const billed = period.count === 1 ? `${period.unit}ly` : `every ${length(period)}`;
  const renewal = `${price} / ${each(period)}`;
  return {
    name: planName(id),
    renewal,
    terms: offer ? `${offerText(offer)}, then billed ${billed}` : `Billed ${billed}`,
    action: offer?.price === null ? 'Start free trial' : 'Subscribe',
    notice: `Renews automatically at ${renewal} until cancelled.`,
  };
}

/** @param {Entitlement} entitlement @param {number} phoneOffset Minutes ahead of UTC. */
export function describeSubscription(entitlement, phoneOffset) {
  const { state, productId, expiresAt, willRenew, unconfirmed, paymentFailed, held } = entitlement;
  if (state === 'none' || expiresAt === null) return { status: 'No subscription', detail: null };
  const day = localDate(expiresAt, { name: '', offsets: [[0, phoneOffset]] });
  const date = `${formatDate(day)} ${day.slice(0, 4)}`;
  if (unconfirmed)
    return {
      status: 'Not confirmed',
      detail: `${capitalised(billerOf(entitlement).name)} could not be reached`,
    };
  if (held)
    return { status: held === 'paused' ? 'Paused' : 'Waiting for payment', detail: 'Your places are kept' };
  if (state === 'expired')
    return { status: paymentFailed ? 'Payment failed' : 'Expired', detail: 'Your places are kept' };
  if (state === 'grace')
    return { status: 'Payment problem', detail: `Update your payment method by ${date}` };
  return {
    status: `${state === 'trial' ? 'Free trial' : 'Active'} · ${planName(productId)}`,
    detail: `${willRenew ? 'Renews' : 'Ends'} on ${date}`,
  };
}
