/** Radar's measure of the rain line's 0.4 mm an hour. */
export const WET_DBZ = 17;

/**
 * Millimetres of water an hour, by Marshall and Palmer. Hail reflects far more than its water, so the scale stops at 55.
 * @param {number} dbz
 */
export const rateOf = (dbz) => (10 ** (Math.min(dbz, 55) / 10) / 200) ** (1 / 1.6);

/**
 * The map's colours, each from its dBZ on. Rain turns yellow where the rain line calls it heavy.
 * @type {Record<'rain' | 'snow', [dbz: number, color: string][]>}
 */
export const RADAR_COLORS = {
  rain: [
    [WET_DBZ, '#6FC3F0'],
    [23, '#3D9BE9'],
    [30, '#2A6BE0'],
    [38, '#FFD84D'],
    [44, '#FF9440'],
    [50, '#F5403C'],
    [56, '#D94FE0'],
  ],
  snow: [
    [WET_DBZ, '#F1ECFF'],
    [22, '#CDB8FF'],
    [28, '#A583F7'],
  ],
};
