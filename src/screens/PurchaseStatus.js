import { Banner } from '../components/Banner';
import { PURCHASE, usePurchaseStep } from '../services/account/purchases';
import { TopicBanners } from './messages';

/** What a purchase or Restore is waiting for, or how it ended. */
export function PurchaseStatus() {
  const waiting = usePurchaseStep()?.waiting;
  return (
    <>
      {waiting && <Banner message={waiting} />}
      <TopicBanners topic={PURCHASE} />
    </>
  );
}
