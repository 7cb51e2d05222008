import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccess } from '../account/useAccount';
import { usePlaces } from '../places/usePlaces';
import { useNow } from '../useNow';
import { HOUR, MINUTE } from '../weather/time.js';
import { inboxQuery } from './inbox';

/** When the server last checked each place with alerts on. It is kept up to date while its screen is the open one. */
export function useChecks() {
  const { places = [] } = usePlaces();
  const hasAccess = useAccess() === 'granted';
  const { data } = useQuery({ ...inboxQuery, enabled: useIsFocused() && hasAccess, refetchInterval: MINUTE });
  const now = useNow();
  const checks = places
    .filter(({ alertsEnabled }) => alertsEnabled)
    .map((place) => {
      // An inbox that an earlier version stored has none.
      const check = data?.checks?.find(({ placeId }) => placeId === place.id);
      return { place, checkedAt: check?.checkedAt ?? null, isLate: Boolean(check?.isLate) };
    });
  return {
    checks,
    areAllRecent:
      hasAccess &&
      checks.length > 0 &&
      checks.every(({ checkedAt, isLate }) => !isLate && checkedAt !== null && now - checkedAt <= HOUR),
    arePushesLate: Boolean(data?.arePushesLate),
  };
}
