/** @typedef {{ width: number, height: number, values: Float32Array }} Grid */

/**
 * @param {{ width: number, height: number }} size
 * @returns {Grid}
 */
export const emptyGrid = ({ width, height }) => ({ width, height, values: new Float32Array(width * height) });

/**
 * Half as wide and high, each cell the mean of four.
 * @param {Grid} grid
 */
export function halve({ width, height, values }) {
  const half = emptyGrid({ width: (width + 1) >> 1, height: (height + 1) >> 1 });
  const out = half.values;
  for (let y = 0, at = 0; y < height; y += 2) {
    const top = y * width;
    const bottom = y + 1 < height ? top + width : top;
    for (let x = 0; x < width; x += 2) {
      const right = x + 1 < width ? x + 1 : x;
      out[at++] = (values[top + x] + values[top + right] + values[bottom + x] + values[bottom + right]) / 4;
    }
  }
  return half;
}

/**
 * A running mean along each row, written as a column. Twice over, that blurs both ways and turns the grid back.
 * @param {Float32Array} values
 * @param {Float32Array} out
 * @param {number} width
 * @param {number} height
 * @param {number} radius
 */
function blurAndTurn(values, out, width, height, radius) {
  const scale = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let sum = 0;
    for (let x = 0; x < radius && x < width; x++) sum += values[row + x];
    for (let x = 0, at = y; x < width; x++, at += height) {
      if (x + radius < width) sum += values[row + x + radius];
      out[at] = sum * scale;
      if (x >= radius) sum -= values[row + x - radius];
    }
  }
}

/**
 * Two passes of a box, which is close to a Gaussian. Outside the grid counts as 0.
 * @param {Grid} grid
 * @param {number} radius
 */
export function blur(grid, radius) {
  const { width, height } = grid;
  const blurred = emptyGrid(grid);
  const turned = new Float32Array(width * height);
  for (const values of [grid.values, blurred.values]) {
    blurAndTurn(values, turned, width, height, radius);
    blurAndTurn(turned, blurred.values, height, width, radius);
  }
  return blurred;
}

/**
 * The value between cells. Outside the grid it is that of the nearest edge.
 * @param {Float32Array} values
 * @param {number} width
 * @param {number} height
 * @param {number} x
 * @param {number} y
 */
export function sample(values, width, height, x, y) {
  const column = x < 0 ? 0 : x > width - 1.001 ? width - 1.001 : x;
  const row = y < 0 ? 0 : y > height - 1.001 ? height - 1.001 : y;
  const left = column | 0;
  const top = row | 0;
  const across = column - left;
  const at = top * width + left;
  const upper = values[at] + (values[at + 1] - values[at]) * across;
  const lower = values[at + width] + (values[at + width + 1] - values[at + width]) * across;
  return upper + (lower - upper) * (row - top);
}

/**
 * Twice as wide and high, which undoes `halve` but for the detail.
 * @param {Grid} grid
 * @param {{ width: number, height: number }} size
 * @param {number} [factor] Multiplies every value.
 */
export function double({ width, height, values }, size, factor = 1) {
  const doubled = emptyGrid(size);
  const out = doubled.values;
  const line = new Float32Array(width + 2);
  for (let y = 0; y < size.height; y++) {
    // A new cell lies a quarter of the way from its old cell to a neighbour.
    const near = (y >> 1) * width;
    const far = Math.min(Math.max((y >> 1) + (y & 1 ? 1 : -1), 0), height - 1) * width;
    for (let x = 0; x < width; x++) line[x + 1] = factor * (0.75 * values[near + x] + 0.25 * values[far + x]);
    line[0] = line[1];
    line[width + 1] = line[width];
    for (let x = 0, at = y * size.width; x < size.width; x++, at++)
      out[at] = 0.75 * line[(x >> 1) + 1] + 0.25 * line[(x >> 1) + 2 * (x & 1)];
  }
  return doubled;
}

/**
 * For each cell, how far it is from where its weather was.
 * @typedef {{ east: Grid, south: Grid }} Shift
 */

/**
 * Carries a grid along a shift.
 * @param {Grid} grid
 * @param {Shift} shift
 * @param {number} [times]
 */
export function carry(grid, shift, times = 1) {
  const { width, height, values } = grid;
  const carried = emptyGrid(grid);
  const [out, east, south] = [carried.values, shift.east.values, shift.south.values];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++)
      out[at] = sample(values, width, height, x - times * east[at], y - times * south[at]);
  }
  return carried;
}

/**
 * Adds a multiple of one grid to another, in place.
 * @param {Grid} sum
 * @param {Grid} grid
 * @param {number} weight
 */
export function addTo(sum, { values }, weight) {
  const out = sum.values;
  for (let at = 0; at < out.length; at++) out[at] += weight * values[at];
  return sum;
}

/**
 * The mean around each cell of what radar covers there, so that the edge of cover is not read as the edge of the rain.
 * @param {Grid} grid 0 wherever there is no cover.
 * @param {Grid} blurredCover The cover, blurred by the same radius.
 * @param {number} radius
 */
export function blurCovered(grid, blurredCover, radius) {
  const blurred = blur(grid, radius);
  const [out, cover] = [blurred.values, blurredCover.values];
  for (let at = 0; at < out.length; at++) out[at] /= cover[at] + 0.02;
  return blurred;
}
