import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { Banner, SourceBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { Screen } from '../../components/Screen';
import { skyGradient } from '../../components/theme';
import { useAccount, usePreferences } from '../../services/account/useAccount';
import { kindOf, messageOf } from '../../services/api';
import { useForecast } from '../../services/forecast/useForecast';
import { usePlaces } from '../../services/places/usePlaces';
import { useNow } from '../../services/useNow';
import { groupOf } from '../../services/weather/conditions.js';
import { glanceAt } from '../../services/weather/snapshot.js';
import { Forecast } from './Forecast';
import { PlaceBar } from './PlaceBar';
import { PullToRefresh } from './PullToRefresh';

const WAITING_SKY = skyGradient(null, false, 'night');

/** @param {{ error: unknown, onRetry: () => void }} props */
function NoForecast({ error, onRetry }) {
  if (!error) return <Message title="Fetching the forecast" />;
  const kind = kindOf(error);
  const reason =
    kind === 'offline'
      ? 'Nothing is stored for this place yet.'
      : kind === 'refused'
        ? messageOf(error)
        : 'The weather service gave no usable forecast.';
  return (
    <Message icon={CloudOff} title="No connection, pull to retry" text={reason}>
      <Button label="Retry" onPress={onRetry} quiet />
    </Message>
  );
}

/** @param {{ isOnScreen: boolean, isFirstFrame?: boolean, onOpen: (screen: 'Places' | 'Settings') => void }} props */
export function Home({ isOnScreen, isFirstFrame = false, onOpen }) {
  const list = usePlaces();
  const place = list.selected;
  const { snapshot, error, isFetching, hasAsked, refetch } = useForecast(place?.id);
  const now = useNow();
  const preferences = usePreferences();
  const isInGrace = useAccount().account?.entitlement.state === 'grace';
  const [isRefreshing, setRefreshing] = useState(false);
  const glance = snapshot && glanceAt(snapshot, now);
  const openSettings = () => onOpen('Settings');

  function refresh() {
    setRefreshing(true);
    (place ? refetch() : list.refetch()).finally(() => setRefreshing(false));
  }

  return (
    <Screen sky={glance ? skyGradient(groupOf(glance.condition), glance.isDay, glance.band) : WAITING_SKY}>
      <PlaceBar
        places={list.places ?? []}
        isWhole={!isFirstFrame}
        selected={place}
        onPlaces={() => onOpen('Places')}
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
        {place && snapshot ? (
          <Forecast
            view={{ snapshot, now, preferences, placeId: place.id, isOnScreen }}
            update={
              isFetching || !hasAsked
                ? 'pending'
                : error
                  ? kindOf(error) === 'offline'
                    ? 'offline'
                    : 'failed'
                  : 'done'
            }
            onRefresh={refresh}
            isFirstFrame={isFirstFrame}
          />
        ) : (
          <NoForecast error={place ? error : list.error} onRetry={refresh} />
        )}
      </PullToRefresh>
    </Screen>
  );
}
