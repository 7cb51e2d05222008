/** @import { Snapshot } from '../contract/forecast.js' */
/** @import { RadarSeries } from '../contract/radar.js' */
/** @import { Warning } from '../contract/warnings.js' */
/** @import { Outlook } from '../weather/outlook/types.js' */
import { useDeferredValue, useMemo } from 'react';
import { useNow } from '../useNow';
import { outlookOf } from '../weather/outlook/outlook.js';

/**
 * Screens that stand on top of each other, and plans at one place, share the outlook of a minute.
 * @type {WeakMap<Snapshot, { inputs: unknown[], outlook: Outlook | null }>}
 */
const latest = new WeakMap();

/**
 * @param {Snapshot} snapshot
 * @param {[now: number, series: RadarSeries | null, warnings: Warning[]]} inputs
 */
export function sharedOutlook(snapshot, ...inputs) {
  const known = latest.get(snapshot);
  if (known?.inputs.every((input, index) => input === inputs[index])) return known.outlook;
  let outlook = null;
  try {
    outlook = outlookOf(snapshot, ...inputs);
  } catch {
    // The screen says so, and leaves the other places and Settings within reach.
  }
  latest.set(snapshot, { inputs, outlook });
  return outlook;
}

/**
 * Null for a snapshot that this version cannot read.
 * @param {Snapshot | undefined} snapshot
 * @param {RadarSeries | null | undefined} series
 * @param {Warning[]} warnings
 */
export function useOutlook(snapshot, series, warnings) {
  // A new minute redraws every open screen. Deferred, that gives way to scrolling and taps.
  const now = useDeferredValue(useNow());
  return useMemo(
    () => snapshot && sharedOutlook(snapshot, now, series ?? null, warnings),
    [snapshot, now, series, warnings],
  );
}
