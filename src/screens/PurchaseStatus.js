import { PURCHASE, usePurchaseStep } from '../services/account/purchases';
import { PinnedBanners, useTopic } from './messages';

/**
 * What a purchase or Restore is waiting for, or how it ended.
 * @param {{ more?: string | false }} props Another banner of the same screen.
 */
export function PurchaseStatus({ more = false }) {
  return <PinnedBanners texts={[more, usePurchaseStep()?.waiting, useTopic(PURCHASE).at(-1)?.text]} />;
}
