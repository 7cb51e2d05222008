/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { Warning } from '../../src/services/contract/warnings.js' */
/** @import { Agency } from '../providers/warnings/agency.js' */
/** @import { Kept } from '../../src/services/weather/warningFeed.js' */
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import { highest, indexBy } from '../../src/services/weather/outlook/runs.js';

/** @typedef {Point & { areaCodes: string[] | null }} Located */
/** @typedef {ReturnType<typeof createMatcher>['all'][number]} Match */

/**
 * @param {number[][]} corners
 * @returns {[west: number, south: number, east: number, north: number]}
 */
function boxOf(corners) {
  const [lons, lats] = [0, 1].map((axis) => corners.map((corner) => corner[axis]).sort((a, b) => a - b));
  return [lons[0], lats[0], lons[lons.length - 1], lats[lats.length - 1]];
}

/**
 * The messages of one agency that are in force, and which of them hold for a place.
 * @param {Pick<Agency, 'name' | 'source'>} agency
 * @param {Kept[]} messages
 */
export function createMatcher({ name, source }, messages) {
  const all = messages
    .filter(({ isOver }) => !isOver)
    .map(({ event, series, content, shape, zones, sentAt, cancelledIn }) => ({
      /** @type {Warning} */
      warning: { ...content, id: event, agency: name, source, hasOutline: shape !== null },
      box: shape && boxOf(shape.flatMap(([outer]) => outer)),
      ...{ series, shape, zones, sentAt, cancelledIn },
    }));
  const inZone = indexBy(
    all.flatMap((match) => (match.shape ? [] : match.zones.map((zone) => ({ zone, match })))),
    ({ zone }) => zone,
  );

  const polygons = all.flatMap((match) => match.shape?.map((coordinates) => ({ match, coordinates })) ?? []);
  const boxes = polygons.length ? new Flatbush(polygons.length) : null;
  for (const { coordinates } of polygons) boxes?.add(...boxOf(coordinates[0]));
  boxes?.finish();

  /** @param {Located} place */
  function at({ lat, lon, areaCodes }) {
    const drawn = (boxes?.search(lon, lat, lon, lat) ?? [])
      .map((index) => polygons[index])
      .filter(({ coordinates }) => booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates }));
    // Of several messages of one warning, the newest speaks for it. A mere repeat cannot shorten it.
    const found = [...drawn, ...(areaCodes ?? []).flatMap(inZone)]
      .map(({ match }) => match)
      .filter(({ cancelledIn }) => !areaCodes?.some((zone) => cancelledIn.includes(zone)))
      .sort((a, b) => b.sentAt - a.sentAt);
    return found.filter(
      (match) =>
        match ===
        highest(
          found.filter(({ warning }) => warning.id === match.warning.id),
          ({ series, warning }) => (series ? 0 : warning.end),
        ),
    );
  }
  return { all, at };
}
