/**
 * The unbroken runs of items that pass a test. A test that gives another name begins another run.
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => unknown} passes
 * @returns {Item[][]}
 */
export function runsOf(items, passes) {
  /** @type {Item[][]} */
  const runs = [];
  let before;
  for (const item of items) {
    const result = passes(item);
    const name = typeof result === 'string' ? result : Boolean(result);
    if (name && name === before) runs[runs.length - 1].push(item);
    else if (name) runs.push([item]);
    before = name;
  }
  return runs;
}

/**
 * The first item with the highest known value.
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => number | null} valueOf
 * @returns {Item | undefined}
 */
export function highest(items, valueOf) {
  let best;
  let most = -Infinity;
  for (const item of items) {
    const value = valueOf(item);
    if (value === null || !(value > most)) continue;
    best = item;
    most = value;
  }
  return best;
}

/**
 * The first item with the lowest known value.
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => number | null} valueOf
 */
export const lowest = (items, valueOf) =>
  highest(items, (item) => {
    const value = valueOf(item);
    return value === null ? null : -value;
  });

/**
 * Adds up an amount of the steps, counting the share of each that lies in the span. The result is rounded, so that
 * floating point cannot leave an exact 5 mm just under its threshold.
 * @template {{ start: number, end: number }} Part
 * @param {Part[]} steps
 * @param {(step: Part) => number | null} amountOf
 * @param {number} from
 * @param {number} to
 */
export function totalOf(steps, amountOf, from, to) {
  let total = 0;
  for (const step of steps) {
    const inside = Math.max(0, Math.min(step.end, to) - Math.max(step.start, from));
    total += ((amountOf(step) ?? 0) * inside) / (step.end - step.start);
  }
  return Math.round(total * 1e4) / 1e4;
}

/**
 * Cuts a part out of an ordered list by halving it, since a screen asks for hundreds of such parts.
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => boolean} hasBegun False for the items before the part, and true from then on.
 * @param {(item: Item) => boolean} hasEnded Likewise, true for the items after it.
 */
export function partOf(items, hasBegun, hasEnded) {
  /** @param {(item: Item) => boolean} passes */
  function firstThat(passes) {
    let [low, high] = [0, items.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (passes(items[middle])) high = middle;
      else low = middle + 1;
    }
    return low;
  }
  return items.slice(firstThat(hasBegun), firstThat(hasEnded));
}

/**
 * @template Item, Key
 * @param {Item[]} items
 * @param {(item: Item) => Key} keyOf
 * @returns {(key: Key) => Item[]} The items with that key.
 */
export function indexBy(items, keyOf) {
  /** @type {Map<Key, Item[]>} */
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return (key) => groups.get(key) ?? [];
}
