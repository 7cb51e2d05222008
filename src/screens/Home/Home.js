import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, useState } from 'react';
import { Banner, SourceBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { Screen } from '../../components/Screen';
import { skyGradient } from '../../components/theme';
import { usePreferences } from '../../services/account/settings';
import { useAccount } from '../../services/account/useAccount';
import { codeOf, kindOf, messageOf } from '../../services/api';
import { useForecast } from '../../services/forecast/useForecast';
import { turnOnLocation, useLocationPermission } from '../../services/places/devicePlace';
import { usePlaces } from '../../services/places/usePlaces';
import { useNow } from '../../services/useNow';
import { groupOf, isWet } from '../../services/weather/conditions.js';
import { LIMITS } from '../../services/weather/outlook/events.js';
import { outlookOf } from '../../services/weather/outlook/outlook.js';
import { Crash } from '../Crash';
import { PlacesNotLoaded } from '../PlacesNotLoaded';
import { useNavigator } from '../routes';
import { Forecast } from './Forecast';
import { PlaceBar } from './PlaceBar';
import { PullToRefresh } from './PullToRefresh';
import { useLinkedPlace } from './useLinkedPlace';

const WAITING_SKY = skyGradient(null, false, 'night');

/**
 * Air that is bad enough for a banner is a haze, whatever the clouds do.
 * @param {import('../../services/weather/outlook/types.js').Outlook} outlook
 */
function skyOf({ present: { condition, isDay, band }, air }) {
  const isHazy = air !== null && air.aqi > LIMITS.badAir && !isWet(condition);
  return skyGradient(isHazy ? 'fog' : groupOf(condition), isDay, band);
}

/** @param {{ error: unknown, onRetry: () => void }} props */
function NoForecast({ error, onRetry }) {
  if (!error) return <Message title="Fetching the forecast" />;
  let reason = 'The service is not answering.';
  if (kindOf(error) === 'offline') reason = 'Nothing is stored for this place yet.';
  else if (kindOf(error) === 'refused') reason = messageOf(error);
  else if (codeOf(error) === 'provider_failed') reason = 'The weather service gave no usable forecast.';
  return (
    <Message icon={CloudOff} title="No connection, pull to retry" text={reason} isFailure>
      <Button label="Retry" onPress={onRetry} quiet />
    </Message>
  );
}

/**
 * @param {{ error: unknown, isFetching: boolean, hasAsked: boolean }} forecast
 * @returns {import('./Hero').Update}
 */
function updateOf({ error, isFetching, hasAsked }) {
  if (isFetching || !hasAsked) return 'pending';
  if (!error) return 'done';
  return kindOf(error) === 'offline' ? 'offline' : 'failed';
}

/**
 * Null for a snapshot that this version cannot read. That leaves the other places and Settings within reach.
 * @param {import('../../services/contract/forecast.js').Snapshot} snapshot
 * @param {number} now
 */
function outlookOrFault(snapshot, now) {
  try {
    return outlookOf(snapshot, now);
  } catch {
    return null;
  }
}

/** @param {{ linkedPlaceId?: string }} props */
export function Home({ linkedPlaceId }) {
  useLinkedPlace(linkedPlaceId);
  const navigation = useNavigator();
  const isOnScreen = useIsFocused();
  const list = usePlaces();
  const place = list.selected;
  const forecast = useForecast(place);
  const { snapshot, error, refetch } = forecast;
  const permission = useLocationPermission();
  const now = useNow();
  const preferences = usePreferences();
  const isInGrace = useAccount()?.entitlement.state === 'grace';
  const [isRefreshing, setRefreshing] = useState(false);
  const outlook = useMemo(() => snapshot && outlookOrFault(snapshot, now), [snapshot, now]);
  const openSettings = () => navigation.navigate('Settings');

  function refresh() {
    setRefreshing(true);
    (place ? refetch() : list.refetch()).finally(() => setRefreshing(false));
  }

  return (
    <Screen sky={outlook ? skyOf(outlook) : WAITING_SKY}>
      <PlaceBar
        places={list.places ?? []}
        selected={place}
        onPlaces={() => navigation.navigate('Places')}
        onSettings={openSettings}
      />
      <SourceBanner sources={[snapshot?.source]} />
      <PullToRefresh refreshing={isRefreshing} onRefresh={refresh}>
        {isInGrace && (
          <Banner
            message="Your payment did not go through. Update it to keep your forecast."
            action={{ label: 'Update', onPress: openSettings }}
          />
        )}
        {place?.isDeviceLocation && permission && permission !== 'granted' && (
          <Banner
            message="Location is off on this phone. Allow it to see the weather where you are."
            action={{ label: 'Turn on', onPress: turnOnLocation }}
          />
        )}
        {!place && <PlacesNotLoaded />}
        {place && !snapshot && <NoForecast error={error} onRetry={refresh} />}
        {outlook === null && <Crash />}
        {place && outlook && (
          <Forecast
            view={{ outlook, preferences, place, isOnScreen }}
            update={updateOf(forecast)}
            onRefresh={refresh}
          />
        )}
      </PullToRefresh>
    </Screen>
  );
}
