/** @import { Hazard } from '../../src/services/contract/alerts.js' */
/** @import { alerts } from '../schema/alerts.js' */
/** @import { places } from '../schema/places.js' */
import { randomUUID } from 'node:crypto';
import { isInForce } from '../../src/services/weather/alerts/hazards.js';
import { metresBetween } from '../../src/services/weather/geo.js';
import { HOUR } from '../../src/services/weather/time.js';
import { isAbout, warningsDuring } from '../../src/services/weather/warnings.js';

/** One entry and one push for each place and type in this long, counted from the entry. */
export const ONCE_IN = 6 * HOUR;

/** A hazard that has been told, has begun and ends this soon is not told again when the six hours are up. */
const NEARLY_OVER = 3 * HOUR;

/** The device's place and a saved one this close have the same weather, so one push serves both. */
const SAME_WEATHER_METRES = 5000;

/** @typedef {Omit<typeof alerts.$inferSelect, 'hazard' | 'warning' | 'planChange' | 'id'> & { id?: number, hazard: Hazard }} Entry */
/** @typedef {typeof places.$inferSelect} Place */
/** @typedef {(place: Place) => import('../../src/services/contract/warnings.js').WarningSummary[]} WarningsAt */

/**
 * @param {Place} place
 * @param {Hazard} hazard
 */
const foundAt = ({ name, revision }, hazard) => ({
  placeName: name,
  revision,
  hazard,
  endsAt: new Date(hazard.end),
  outcome: null,
});

/**
 * An entry whose hazard is still there, as it now stands.
 * @param {Entry} entry
 * @param {Place} place
 * @param {Hazard} hazard
 * @param {number} now
 * @returns {Entry}
 */
function followed(entry, place, hazard, now) {
  // The outlook starts at now whatever has begun.
  const goesOn = hazard.start <= now && isInForce(entry, now) && entry.hazard.start < hazard.start;
  return { ...entry, ...foundAt(place, goesOn ? { ...hazard, start: entry.hazard.start } : hazard) };
}

/**
 * An entry in force whose hazard is no longer there.
 * @param {Entry} entry
 * @param {Place} place
 * @param {number} now
 * @returns {Entry}
 */
function closed(entry, place, now) {
  if (entry.revision !== place.revision) return { ...entry, outcome: 'left' };
  if (entry.hazard.start >= now) return { ...entry, outcome: 'dropped' };
  return { ...entry, hazard: { ...entry.hazard, end: now }, endsAt: new Date(now) };
}

/**
 * What a check means for one user's inbox.
 * @param {Place[]} places All of the user's.
 * @param {Entry[]} recent Oldest first: those of the last six hours, and those in force.
 * @param {{ found: Map<number, Hazard[]>, warningsAt: WarningsAt }} check `found` is by cell, for the cells that were checked.
 * @param {number} now
 * @returns {Entry[]} The same entries as they now stand, and then the new ones, which have no id.
 */
export function decide(places, recent, { found, warningsAt }, now) {
  const entries = [...recent];
  const isNew = (/** @type {Entry} */ { createdAt }) => now - createdAt.getTime() < ONCE_IN;

  /**
   * @param {Place} place
   * @param {Hazard} hazard
   */
  const isToldNearby = (place, { type }) =>
    entries.some((entry) => {
      if (entry.hazard.type !== type || !entry.pushId || !isNew(entry)) return false;
      const other = places.find(({ id }) => id === entry.placeId);
      if (!other || other.isDeviceLocation === place.isDeviceLocation) return false;
      return metresBetween(place, other) <= SAME_WEATHER_METRES;
    });

  /**
   * @param {Place} place
   * @param {Hazard} hazard
   */
  const isToldOfficially = (place, { type, start, end }) =>
    warningsDuring(warningsAt(place), start, end).some(
      (warning) => warning.level === 'warning' && isAbout(warning, type),
    );

  // A saved place goes first, so that the one push names a place that stays where it is.
  for (const place of places.toSorted((a, b) => Number(a.isDeviceLocation) - Number(b.isDeviceLocation))) {
    const hazards = found.get(place.cell);
    if (!hazards) continue;
    entries.forEach((entry, index) => {
      const isGone = !hazards.some(({ type }) => type === entry.hazard.type);
      if (entry.placeId === place.id && isGone && isInForce(entry, now))
        entries[index] = closed(entry, place, now);
    });

    const pushId = randomUUID();
    for (const hazard of hazards) {
      const index = entries.findLastIndex(
        (each) => each.placeId === place.id && each.hazard.type === hazard.type,
      );
      const last = index < 0 ? null : entries[index];
      const isOpen = last !== null && isInForce(last, now);
      const isNearlyOver = hazard.start <= now && hazard.end - now <= NEARLY_OVER;
      if (last && (isNew(last) || (isOpen && (isNearlyOver || !place.alertsEnabled)))) {
        entries[index] = followed(last, place, hazard, now);
      } else if (place.alertsEnabled) {
        if (isOpen) entries[index] = { ...last, outcome: 'renewed' };
        entries.push({
          ...foundAt(place, hazard),
          userId: place.userId,
          placeId: place.id,
          pushId: isToldNearby(place, hazard) || isToldOfficially(place, hazard) ? null : pushId,
          createdAt: new Date(now),
        });
      }
    }
  }
  return entries;
}
