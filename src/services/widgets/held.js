// What the widgets are drawn from: all that the phone holds, read outside React, which does not run in the background.
/** @import { Snapshot } from '../contract/forecast.js' */
/** @import { Place } from '../contract/places.js' */
/** @import { PlaceRadar } from '../contract/radar.js' */
/** @import { Held, WidgetData } from '../weather/widgets/timeline.js' */
import { knownPreferences } from '../account/settings';
import { accessEnd } from '../account/useAccount';
import { now } from '../device/clock';
import { phoneOffset } from '../device/locale';
import { knownWarnings } from '../forecast/useWarnings';
import { distinctName } from '../places/labels';
import { knownPlaces, selectedAmong } from '../places/usePlaces';
import { plansResource } from '../plans/usePlans';
import { usePreferenceStore } from '../preferences';
import { queryClient } from '../queryClient';
import { markSession, useSession } from '../session';
import { keys, pointId, restoreQueries } from '../storedQueries';
import { comingPlans, nextPlanOf } from '../weather/plans/coming.js';

const followedPlace = () => selectedAmong(knownPlaces() ?? [], usePreferenceStore.getState().widgetPlaceId);

/** The places whose weather is on a widget now: the one that they follow, and that of the next plan. */
export function placesShown() {
  if (!accessEnd()) return [];
  const next = nextPlanOf(comingPlans(plansResource.known() ?? [], knownPlaces() ?? [], now()));
  return [...new Set([followedPlace(), next?.place])].flatMap((place) => place ?? []);
}

/**
 * @param {Place} place
 * @returns {Snapshot | undefined}
 */
export const heldForecast = (place) => queryClient.getQueryData(keys.forecast(place));

/** A launch reads only the weather of the place on Home from the phone's store. */
export async function restoreWidgetPlaces() {
  const { session } = useSession.getState();
  const planned = plansResource.known()?.map(({ placeId }) => placeId);
  const wanted = (knownPlaces() ?? [])
    .filter((place) => (place === followedPlace() || planned?.includes(place.id)) && !heldForecast(place))
    .flatMap((place) => [keys.forecast(place), keys.radar(place)]);
  if (session) await restoreQueries(session.userId, wanted, markSession());
}

/** @returns {WidgetData | null} */
export function widgetData() {
  const [place, places = [], until] = [followedPlace(), knownPlaces(), accessEnd()];
  if (!place || !until) return null;
  const byPoint = knownWarnings();

  /** @type {(place: Place) => Held} */
  const heldOf = (each) => ({
    warnings: [],
    ...byPoint.get(pointId(each)),
    // A widget is not told where the phone is now.
    name: distinctName(each, places, false),
    snapshot: heldForecast(each),
    series: /** @type {PlaceRadar | undefined} */ (queryClient.getQueryData(keys.radar(each)))?.series,
  });
  const plans = plansResource.known() ?? [];
  return {
    place,
    places,
    plans,
    heldOf,
    preferences: knownPreferences(),
    ownOffset: phoneOffset(now()),
    until,
  };
}
