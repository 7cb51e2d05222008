import { useEffect, useRef, useState } from 'react';
import { Banner, SourceBanner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { describeDoubleBilling } from '../../services/account/subscriptionWords';
import { useAccount } from '../../services/account/useAccount';
import { kindOf } from '../../services/api';
import { turnOnLocation, useLocationPermission } from '../../services/places/devicePlace';
import { NoWeather } from '../NoWeather';
import { useNavigator } from '../routes';
import { useWeather } from '../useWeather';
import { BottomBar } from './BottomBar';
import { Forecast } from './Forecast';
import { PlaceBar } from './PlaceBar';
import { PullToRefresh } from './PullToRefresh';
import { useLinkedPlace } from './useLinkedPlace';
import { UnreadWarnings, WarningBanner } from './WarningBanner';

/** @param {{ linkedPlaceId?: string }} props */
export function Home({ linkedPlaceId }) {
  useLinkedPlace(linkedPlaceId);
  const navigation = useNavigator();
  const weather = useWeather();
  const { place, view } = weather;
  const permission = useLocationPermission();
  const entitlement = useAccount()?.entitlement;
  const isInGrace = entitlement?.state === 'grace';
  const doubleBilling = entitlement && describeDoubleBilling(entitlement);
  const [isRefreshing, setRefreshing] = useState(false);
  const openSettings = () => navigation.navigate('Settings');

  // What a push or a link is about stands at the top.
  const scroller = useRef(/** @type {import('react-native').ScrollView | null} */ (null));
  useEffect(() => {
    if (linkedPlaceId) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [linkedPlaceId]);

  function refresh() {
    setRefreshing(true);
    weather.refetch().finally(() => setRefreshing(false));
  }

  return (
    <Screen sky={weather.sky} footer={<BottomBar />}>
      <PlaceBar places={weather.places} selected={place} onSettings={openSettings} />
      <SourceBanner sources={[weather.source]} />
      <PullToRefresh ref={scroller} refreshing={isRefreshing} onRefresh={refresh}>
        {place && <WarningBanner place={place} />}
        {place && <UnreadWarnings place={place} />}
        {isInGrace && (
          <Banner
            message="Your payment did not go through. Update it to keep your forecast."
            action={{ label: 'Update', onPress: openSettings }}
          />
        )}
        {doubleBilling && (
          <Banner message={doubleBilling} action={{ label: 'See both', onPress: openSettings }} />
        )}
        {place?.isDeviceLocation && permission && permission !== 'granted' && (
          <Banner
            message="Location is off on this phone. Allow it to see the weather where you are."
            action={{ label: 'Turn on', onPress: turnOnLocation }}
          />
        )}
        {view ? (
          <Forecast view={view} notes={weather.notes} onRefresh={refresh} />
        ) : (
          <NoWeather
            weather={weather}
            failure={`${kindOf(weather.error) === 'offline' ? 'No connection' : 'No forecast'}, pull to retry`}
            onRetry={refresh}
          />
        )}
      </PullToRefresh>
    </Screen>
  );
}
