/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { Shape, Warning } from '../../src/services/contract/warnings.js' */
/** @import { Agency } from '../providers/warnings/agency.js' */
/** @import { Kept } from './merge.js' */
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import { indexBy } from '../batches.js';

/** @typedef {Point & { zones: string[] | null }} Located */
/** @typedef {{ warning: Warning, shape: Shape | null, sentAt: number, cancelledIn: string[] }} Match */

/**
 * Finds the messages of one agency that hold for a place.
 * @param {Pick<Agency, 'name' | 'source'>} agency
 * @param {Kept[]} messages
 * @returns {(place: Located) => Match[]}
 */
export function createMatcher({ name, source }, messages) {
  const all = messages
    .filter(({ isOver }) => !isOver)
    .map(({ event, content, shape, zones, sentAt, cancelledIn }) => ({
      warning: { ...content, id: event, agency: name, source, hasOutline: shape !== null },
      ...{ shape, zones, sentAt, cancelledIn },
    }));
  const inZone = indexBy(
    all.flatMap((match) => (match.shape ? [] : match.zones.map((zone) => ({ zone, match })))),
    ({ zone }) => zone,
  );

  const polygons = all.flatMap((match) => match.shape?.map((coordinates) => ({ match, coordinates })) ?? []);
  const boxes = polygons.length ? new Flatbush(polygons.length) : null;
  for (const { coordinates } of polygons) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const [lon, lat] of coordinates[0])
      [west, south, east, north] = [
        Math.min(west, lon),
        Math.min(south, lat),
        Math.max(east, lon),
        Math.max(north, lat),
      ];
    boxes?.add(west, south, east, north);
  }
  boxes?.finish();

  return ({ lat, lon, zones }) => {
    const drawn = (boxes?.search(lon, lat, lon, lat) ?? [])
      .map((index) => polygons[index])
      .filter(({ coordinates }) => booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates }));
    const found = [...drawn, ...(zones ?? []).flatMap(inZone)]
      .map(({ match }) => match)
      .filter(({ cancelledIn }) => !zones?.some((zone) => cancelledIn.includes(zone)))
      .sort((a, b) => b.sentAt - a.sentAt);
    // Of several messages of one warning, the newest speaks for it.
    return found.filter(
      ({ warning }, index) => found.findIndex((each) => each.warning.id === warning.id) === index,
    );
  };
}
