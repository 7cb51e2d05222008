// Runs in the web view.
import L from 'leaflet';

/** The server may be waiting for its turn at the provider. */
const RETRIES = [2000, 6000, 15_000, 30_000];

/**
 * A layer whose address is read anew for each tile, so that a new signed address redraws nothing.
 * @param {(address: L.Coords) => string} urlOf
 * @param {L.TileLayerOptions} options
 * @param {() => void} onChange Hears when `state()` may have changed.
 */
export function createLayer(urlOf, options, onChange) {
  const layer = L.tileLayer('', { keepBuffer: 1, updateWhenZooming: false, ...options });
  layer.getTileUrl = urlOf;
  /** @type {Map<HTMLImageElement, number>} */
  const failures = new Map();
  let hasLoaded = false;

  layer.on({
    tileerror({ tile, coords }) {
      const tries = failures.get(tile) ?? 0;
      failures.set(tile, tries + 1);
      const across = 2 ** coords.z;
      const wrapped = Object.assign(L.point((coords.x + across) % across, coords.y), { z: coords.z });
      setTimeout(
        () => failures.has(tile) && (tile.src = urlOf(wrapped)),
        RETRIES[Math.min(tries, RETRIES.length - 1)],
      );
      onChange();
    },
    tileload: ({ tile }) => failures.delete(tile) && onChange(),
    tileunload: ({ tile }) => failures.delete(tile) && onChange(),
    load() {
      hasLoaded = true;
      onChange();
    },
  });

  return {
    layer,
    /** @returns {'loading' | 'ready' | 'failed'} */
    state: () => (!hasLoaded ? 'loading' : failures.size ? 'failed' : 'ready'),
    remove() {
      failures.clear();
      layer.remove();
    },
  };
}

/**
 * The frames of one animation. Each is a layer that stays loaded and is only made visible, so playback cannot flicker.
 * @param {L.Map} map
 * @param {(id: string, address: L.Coords) => string} urlOf
 * @param {L.TileLayerOptions & { opacity: number }} options
 * @param {(states: Record<string, 'ready' | 'failed'>) => void} onStates Of the frames that have finished loading.
 */
export function createAnimation(map, urlOf, options, onStates) {
  /** @type {Map<string, ReturnType<typeof createLayer>>} */
  const frames = new Map();
  let wanted = { ids: /** @type {string[]} */ ([]), shown: /** @type {string | undefined} */ (undefined) };
  let told = '';

  function update() {
    const { ids, shown } = wanted;
    const isLoading = [...frames.values()].some(({ state }) => state() === 'loading');
    // The frame on screen first, then the others one at a time, so that they never hold it up.
    const next = shown && !frames.has(shown) ? shown : !isLoading && ids.find((id) => !frames.has(id));
    if (next) {
      const frame = createLayer((address) => urlOf(next, address), { ...options, opacity: 0 }, update);
      frames.set(next, frame);
      frame.layer.addTo(map);
    }
    frames.forEach(({ layer }, id) => layer.setOpacity(id === shown ? options.opacity : 0));

    const states = [...frames].flatMap(([id, { state }]) => (state() === 'loading' ? [] : [[id, state()]]));
    if (told !== String(states)) onStates(Object.fromEntries(states));
    told = String(states);
  }

  /**
   * @param {string[]} ids In the order in which to load them.
   * @param {string | undefined} shown
   */
  return function show(ids, shown) {
    wanted = { ids, shown };
    for (const [id, frame] of frames) {
      if (ids.includes(id)) continue;
      frames.delete(id);
      frame.remove();
    }
    update();
  };
}
