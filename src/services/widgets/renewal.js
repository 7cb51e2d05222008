// The requests that are made for the widgets alone.
/** @import { Place } from '../contract/places.js' */
import { accessEnd, accountQuery, accountResource } from '../account/useAccount';
import { WIDGET_AGE } from '../contract/limits.js';
import { now } from '../device/clock';
import { requestAbout } from '../forecast/useForecast';
import { radarQuery } from '../forecast/useRadar';
import { warningsQuery } from '../forecast/useWarnings';
import { placesQuery } from '../places/usePlaces';
import { plansQuery } from '../plans/usePlans';
import { queryClient } from '../queryClient';
import { useSession } from '../session';
import { keys } from '../storedQueries';
import { heldForecast, placesShown, restoreWidgetPlaces } from './held';

/**
 * The server answers a widget with any forecast of the last hours, so the phone's own may be the newer.
 * @param {Place} place
 */
async function renewForecast(place) {
  /** @type {import('../contract/forecast.js').Snapshot} */
  const sent = await requestAbout('GET', place, 'forecast', { forWidget: true });
  if (sent.fetchedAt > (heldForecast(place)?.fetchedAt ?? 0))
    queryClient.setQueryData(keys.forecast(place), sent);
}

/** While the app is open. A screen sees to its own place, which need not be a widget's. */
export function renewOldForecasts() {
  const isOld = (/** @type {Place} */ place) => now() - (heldForecast(place)?.fetchedAt ?? 0) >= WIDGET_AGE;
  const isOnScreen = (/** @type {Place} */ place) =>
    queryClient
      .getQueryCache()
      .find({ queryKey: keys.forecast(place) })
      ?.isActive();
  return Promise.allSettled(
    placesShown().flatMap((place) => (isOld(place) && !isOnScreen(place) ? renewForecast(place) : [])),
  );
}

/** In the background. What cannot be had stays as it was. It never asks where the phone is. */
export async function renewAll() {
  if (!useSession.getState().session) return;
  await queryClient.prefetchQuery(accountQuery);
  if (!accessEnd()) return;
  const { hasWarnings, hasRadar } = accountResource.known() ?? {};
  await Promise.all([
    queryClient.prefetchQuery(placesQuery),
    queryClient.prefetchQuery(plansQuery),
    hasWarnings && queryClient.prefetchQuery(warningsQuery),
  ]);
  await restoreWidgetPlaces();
  await Promise.allSettled(
    placesShown().flatMap((place) => [
      renewForecast(place),
      hasRadar && queryClient.prefetchQuery(radarQuery(place)),
    ]),
  );
}
