/** @import { Place } from '../services/contract/places.js' */
import { Banner } from '../components/Banner';
import { useChecks } from '../services/alerts/checks';
import { useUnchecked } from '../services/forecast/useWarnings';
import { usePlaces } from '../services/places/usePlaces';
import { listed } from '../services/weather/findingWords.js';

/** @param {Place[]} places */
export const namesOf = (places) => listed(places.map(({ name }) => name));

/** Says what is not being watched, wherever a lack of alerts could be taken for calm. */
export function Outages() {
  const unread = useUnchecked(usePlaces().places ?? []);
  const { checks, arePushesLate } = useChecks();
  const late = checks.flatMap(({ place, isLate }) => (isLate ? place : []));
  return [
    arePushesLate && 'Notifications are not reaching this phone just now. We keep trying.',
    unread.length > 0 &&
      `Official warnings for ${namesOf(unread)} could not be checked. There may be some that are not shown.`,
    late.length > 0 && `The forecast for ${namesOf(late)} cannot be checked for alerts just now.`,
  ].map((message) => message && <Banner key={message} message={message} />);
}
