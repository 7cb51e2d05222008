/** @import { Snapshot } from '../contract/forecast.js' */
/** @import { RadarSeries } from '../contract/radar.js' */
/** @import { Outlook } from '../weather/outlook/types.js' */
import { useDeferredValue, useMemo } from 'react';
import { useNow } from '../useNow';
import { outlookOf } from '../weather/outlook/outlook.js';

/**
 * Screens that stand on top of each other share the outlook of a minute.
 * @type {{ snapshot: Snapshot, now: number, series: RadarSeries | null, outlook: Outlook | null } | undefined}
 */
let latest;

/**
 * @param {Snapshot} snapshot
 * @param {number} now
 * @param {RadarSeries | null} series
 */
function sharedOutlook(snapshot, now, series) {
  if (latest?.snapshot !== snapshot || latest.now !== now || latest.series !== series) {
    latest = { snapshot, now, series, outlook: null };
    try {
      latest.outlook = outlookOf(snapshot, now, series);
    } catch {
      // The screen says so, and leaves the other places and Settings within reach.
    }
  }
  return latest.outlook;
}

/**
 * Null for a snapshot that this version cannot read.
 * @param {Snapshot | undefined} snapshot
 * @param {RadarSeries | null} [series]
 */
export function useOutlook(snapshot, series = null) {
  // A new minute redraws every open screen. Deferred, that gives way to scrolling and taps.
  const now = useDeferredValue(useNow());
  return useMemo(() => snapshot && sharedOutlook(snapshot, now, series), [snapshot, now, series]);
}
