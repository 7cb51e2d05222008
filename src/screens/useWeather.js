/** @import { Place } from '../services/contract/places.js' */
/** @import { WeatherView } from '../services/weather/types.js' */
import { useMemo } from 'react';
import { skyGradient } from '../components/theme';
import { usePhoneOffset, usePreferences } from '../services/account/settings';
import { kindOf } from '../services/api';
import { useForecast } from '../services/forecast/useForecast';
import { useOutlook } from '../services/forecast/useOutlook';
import { usePlaceRadar } from '../services/forecast/useRadar';
import { useWarnings } from '../services/forecast/useWarnings';
import { useIsHere } from '../services/places/devicePlace';
import { distinctName, LAST_KNOWN } from '../services/places/labels';
import { usePlaces } from '../services/places/usePlaces';
import { queryClient } from '../services/queryClient';
import { keys } from '../services/storedQueries';
import { isFresh } from '../services/weather/age.js';
import { backdropOf } from '../services/weather/present.js';
import { localTimeMark } from '../services/weather/spanWords.js';
import { formatMoment, formatPlaceClock } from '../services/weather/time.js';
import { useRoutePlaceId } from './routes';

/** @typedef {WeatherView & { place: Place }} PlaceView */
/** @typedef {ReturnType<typeof useWeather>} Weather */

const WAITING_SKY = skyGradient(null, false, 'night');

/**
 * When the forecast is from, if it is old or could not be renewed.
 * @param {WeatherView} view
 * @param {ReturnType<typeof useForecast>} forecast
 */
function describeAge({ outlook, preferences }, { error, isFetching, hasAsked }) {
  const hasFailed = Boolean(error) && hasAsked && !isFetching;
  if (!hasFailed && isFresh(outlook, outlook.now)) return null;
  const reason = kindOf(error) === 'offline' ? 'Offline' : 'Could not update';
  const time = formatMoment(outlook.fetchedAt, outlook.now, outlook.zone, preferences.hour12);
  return hasFailed ? `${reason} · forecast from ${time}` : `Forecast from ${time}`;
}

/** The place that this screen is about: the one that it was opened for, or else the one on Home. */
export function usePlaceInView() {
  const { places, selected } = usePlaces();
  const placeId = useRoutePlaceId();
  return places?.find(({ id }) => id === placeId) ?? selected;
}

/** This screen's place and its weather. `view` is there once a forecast is; `notes` say how to read it. */
export function useWeather() {
  const list = usePlaces();
  const place = usePlaceInView();
  const forecast = useForecast(place);
  const outlook = useOutlook(
    forecast.snapshot,
    usePlaceRadar(place)?.series,
    useWarnings().warningsAt(place),
  );
  const preferences = usePreferences();
  const phoneOffset = usePhoneOffset();
  const isHere = useIsHere(place);
  const view = useMemo(
    () => (place && outlook ? { outlook, preferences, place } : undefined),
    [outlook, preferences, place],
  );

  const notes = outlook
    ? [
        place?.isDeviceLocation && !isHere && LAST_KNOWN,
        localTimeMark(outlook.zone, { now: outlook.now, ownOffset: phoneOffset }) &&
          `Local time ${formatPlaceClock(outlook.now, outlook.zone, phoneOffset, preferences.hour12)}`,
        describeAge({ outlook, preferences }, forecast),
      ]
    : [];

  return {
    places: list.places ?? [],
    place,
    name: place && distinctName(place, list.places ?? [], isHere),
    view,
    notes: notes.flatMap((note) => note || []),
    sky: outlook ? skyGradient(...backdropOf(outlook)) : WAITING_SKY,
    source: [forecast.snapshot?.source, outlook?.radar?.source].find((each) => each !== 'live'),
    error: forecast.error,
    isUnreadable: outlook === null,
    refetch() {
      if (!place) return list.refetch();
      // Nothing waits for these.
      for (const queryKey of [keys.radar(place), keys.warnings]) queryClient.refetchQueries({ queryKey });
      return forecast.refetch();
    },
  };
}
