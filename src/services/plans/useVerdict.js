/** @import { Place } from '../contract/places.js' */
/** @import { Plan } from '../contract/plans.js' */
import { useMemo } from 'react';
import { usePreferences } from '../account/settings';
import { useForecast } from '../forecast/useForecast';
import { useOutlook } from '../forecast/useOutlook';
import { usePlaceRadar } from '../forecast/useRadar';
import { useWarnings } from '../forecast/useWarnings';
import { useNow } from '../useNow';
import { isFresh } from '../weather/age.js';
import { judge } from '../weather/plans/judge.js';
import { nextWindow } from '../weather/plans/windows.js';
import { HOUR } from '../weather/time.js';

/** Radar sees one hour ahead, and a better time can be three hours before the plan. */
const RADAR_MATTERS_WITHIN = 4 * HOUR;

/**
 * A plan's verdict, from the same outlook that Home shows for its place. Offline, that is the stored one.
 * @param {Plan} plan
 * @param {Place} place
 */
export function useVerdict(plan, place) {
  const now = useNow();
  const preferences = usePreferences();
  const { snapshot, error } = useForecast(plan.isPaused ? undefined : place);
  const isSoon = Number(nextWindow(plan, plan.zone, now)?.start) - now < RADAR_MATTERS_WITHIN;
  const series = usePlaceRadar(place, isSoon && !plan.isPaused)?.series;
  const outlook = useOutlook(snapshot, series, useWarnings().warningsAt(place));
  const judged = useMemo(() => outlook && judge(outlook, plan), [outlook, plan]);
  return {
    judged,
    view: outlook && { outlook, preferences },
    reader: { ...preferences, now: outlook?.now ?? now, zone: outlook?.zone ?? plan.zone },
    /** When the forecast is from, if it is old. */
    oldSince: outlook && !isFresh(outlook, now) ? outlook.fetchedAt : null,
    hasFailed: Boolean(error) || outlook === null,
  };
}
