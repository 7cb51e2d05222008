/** @import { Offer, Period, Plan } from '../device/billing' */
import { PLANS } from '../contract/limits.js';

/** @param {string | null} productId */
export const planName = (productId) => (productId === PLANS.annual ? 'Annual' : 'Monthly');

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
