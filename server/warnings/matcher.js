/** @import { Warning } from '../../src/services/contract/warnings.js' */
/** @import { Agency } from '../providers/warnings/agency.js' */
/** @import { Kept } from '../../src/services/weather/warningFeed.js' */
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import { indexBy } from '../../src/services/weather/outlook/runs.js';

/** @typedef {Pick<typeof import('../schema/places.js').places.$inferSelect, LocatedBy>} Located */
/** @typedef {'lat' | 'lon' | 'agencies' | 'areaCodes' | 'elevation' | 'height'} LocatedBy */
/** @typedef {ReturnType<typeof createMatcher>['all'][number]} Match */

/**
 * The columns of a place that decide which warnings hold for it.
 * @template {Record<LocatedBy, unknown>} Table
 * @param {Table} table
 * @returns {Pick<Table, LocatedBy>}
 */
export const locationIn = ({ lat, lon, agencies, areaCodes, elevation, height }) => ({
  lat,
  lon,
  agencies,
  areaCodes,
  elevation,
  height,
});

/**
 * @param {number[][]} corners
 * @returns {[west: number, south: number, east: number, north: number]}
 */
export function boxOf(corners) {
  const [lons, lats] = [0, 1].map((axis) => corners.map((corner) => corner[axis]).sort((a, b) => a - b));
  return [lons[0], lats[0], lons[lons.length - 1], lats[lats.length - 1]];
}

/**
 * Where a place's height cannot be found out, it gets the warning, whose text names the heights.
 * @param {Kept['heights']} heights
 * @param {Located} place
 */
function isAtHeight(heights, { agencies, elevation, height }) {
  if (!heights) return true;
  const metres = elevation ?? height;
  // Its survey is seconds away.
  if (metres === null) return agencies !== null;
  return metres >= (heights.from ?? -Infinity) && metres <= (heights.to ?? Infinity);
}

/**
 * The messages of one agency that are in force, and which of them hold for a place.
 * @param {Pick<Agency, 'name' | 'source'>} agency
 * @param {Kept[]} messages
 */
export function createMatcher({ name, source }, messages) {
  const all = messages
    .filter(({ isOver }) => !isOver)
    .map(({ event, series, content, translations, shape, zones, heights, sentAt, cancelledIn }) => ({
      /** @type {Warning} */
      warning: { agency: name, ...content, id: event, issuedAt: sentAt, source, hasOutline: shape !== null },
      ...{ series, translations, shape, zones, heights, sentAt, cancelledIn },
    }));
  const inZone = indexBy(
    all.flatMap((match) => (match.shape ? [] : match.zones.map((zone) => ({ zone, match })))),
    ({ zone }) => zone,
  );

  const polygons = all.flatMap((match) => match.shape?.map((coordinates) => ({ match, coordinates })) ?? []);
  const boxes = polygons.length ? new Flatbush(polygons.length) : null;
  for (const { coordinates } of polygons) boxes?.add(...boxOf(coordinates[0]));
  boxes?.finish();

  /**
   * @param {Located} place
   * @param {number} now
   */
  function at(place, now) {
    const { lat, lon, areaCodes } = place;
    const drawn = (boxes?.search(lon, lat, lon, lat) ?? [])
      .map((index) => polygons[index])
      .filter(({ coordinates }) => booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates }));
    const found = [...drawn, ...(areaCodes ?? []).flatMap(inZone)]
      .map(({ match }) => match)
      .filter(
        ({ cancelledIn, heights }) =>
          isAtHeight(heights, place) && !areaCodes?.some((zone) => cancelledIn.includes(zone)),
      );
    if (found.length < 2) return found;

    // Of several messages of one warning, the newest speaks for it. A mere repeat can neither shorten it nor put it off.
    const inForce = (/** @type {Warning} */ { start, end }) => Number(start <= now && now < end);
    found.sort(
      (a, b) =>
        Number(!a.series) - Number(!b.series) ||
        (a.series ? 0 : inForce(b.warning) - inForce(a.warning) || b.warning.end - a.warning.end) ||
        b.sentAt - a.sentAt,
    );
    return found.filter(
      (match, index) => index === found.findIndex(({ warning }) => warning.id === match.warning.id),
    );
  }
  return { all, at };
}
