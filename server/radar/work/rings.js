// Areas of the packaged maps, and the part of them that a tile needs.
/** @import { Address } from '../geometry.js' */
import { feature } from 'topojson-client';
import { pixelOf, TILE } from '../geometry.js';

/**
 * In the pixels of zoom 0. One that crosses longitude 180 goes on past the world's edge.
 * @typedef {{ xs: Float32Array, ys: Float32Array, left: number, right: number, top: number, bottom: number }} Ring
 */

/** In pixels: how far past a tile's edge a line can still show in it, and a step that is too small to see. */
const [BLEED, UNSEEN] = [2, 0.7];

/**
 * @param {number[][]} positions
 * @returns {Ring}
 */
function ringOf(positions) {
  const points = positions.map(([lon, lat]) => pixelOf({ lat, lon }, 0));
  for (const [index, point] of points.entries())
    point.x -= index && Math.round((point.x - points[index - 1].x) / TILE) * TILE;
  const [first, last] = [points[0], points[points.length - 1]];
  // Only Antarctica goes all the way round. It is closed below the map.
  if (Math.abs(last.x - first.x) > TILE / 2)
    points.push({ x: last.x, y: 2 * TILE }, { x: first.x, y: 2 * TILE });
  const [xs, ys] = [Float32Array.from(points, ({ x }) => x), Float32Array.from(points, ({ y }) => y)];
  const [[left, right], [top, bottom]] = [xs, ys].map((values) =>
    [Math.min, Math.max].map((pick) => values.reduce((a, b) => pick(a, b))),
  );
  return { xs, ys, left, right, top, bottom };
}

/**
 * @param {Parameters<typeof feature>[0]} topology
 * @param {string} name Of a collection of polygons in it.
 */
export function ringsOf(topology, name) {
  const { features } = /** @type {import('geojson').FeatureCollection} */ (
    feature(topology, topology.objects[name])
  );
  return features
    .flatMap(({ geometry: shape }) =>
      shape?.type === 'Polygon'
        ? shape.coordinates
        : shape?.type === 'MultiPolygon'
          ? shape.coordinates.flat()
          : [],
    )
    .map(ringOf);
}

/**
 * A ring as a path. A corner is left out where it and both its neighbours lie past the same edge of the tile, which
 * changes nothing inside.
 * @param {Ring} ring
 * @param {{ scale: number, left: number, top: number }} tile
 */
function pathOf({ xs, ys }, { scale, left, top }) {
  /** @param {number} index */
  function edgesPassed(index) {
    const [x, y] = [xs[index] * scale - left, ys[index] * scale - top];
    return (x < -BLEED ? 1 : x > TILE + BLEED ? 2 : 0) | (y < -BLEED ? 4 : y > TILE + BLEED ? 8 : 0);
  }
  let path = '';
  for (let index = 0, kept = -1, [before, here] = [0, edgesPassed(0)]; index < xs.length; index++) {
    const after = edgesPassed(index + 1);
    const isUnseen = !here && Math.hypot(xs[index] - xs[kept], ys[index] - ys[kept]) * scale < UNSEEN;
    if (!(before & here & after) && !isUnseen) {
      path += `${path ? 'L' : 'M'}${(xs[index] * scale - left).toFixed(1)} ${(ys[index] * scale - top).toFixed(1)}`;
      [kept, before] = [index, here];
    }
    here = after;
  }
  return `${path}z`;
}

/**
 * One SVG path of all the rings that reach into a tile, from either side of longitude 180.
 * @param {Ring[]} rings
 * @param {Address} tile
 */
export function areasIn(rings, { z, x, y }) {
  const scale = 2 ** z;
  const top = y * TILE;
  const paths = [x - scale, x, x + scale].flatMap((column) => {
    const left = column * TILE;
    return rings
      .filter((ring) => ring.right * scale >= left && ring.left * scale <= left + TILE)
      .filter((ring) => ring.bottom * scale >= top && ring.top * scale <= top + TILE)
      .map((ring) => pathOf(ring, { scale, left, top }));
  });
  return paths.join('');
}
