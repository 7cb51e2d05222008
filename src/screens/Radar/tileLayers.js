// Runs in the web view.
import L from 'leaflet';

/** How long after each failure a tile is asked for again. */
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
  /** @type {Map<HTMLImageElement, { tries: number, coords: L.Coords }>} */
  const failures = new Map();

  /** @param {HTMLImageElement} tile */
  function retry(tile) {
    const coords = failures.get(tile)?.coords;
    if (!coords) return;
    const across = 2 ** coords.z;
    tile.src = urlOf(Object.assign(L.point((coords.x + across) % across, coords.y), { z: coords.z }));
  }

  let hasBegun = false;
  layer.on({
    tileerror({ tile, coords }) {
      const tries = failures.get(tile)?.tries ?? 0;
      failures.set(tile, { tries: tries + 1, coords });
      setTimeout(() => retry(tile), RETRIES[Math.min(tries, RETRIES.length - 1)]);
      onChange();
    },
    tileload: ({ tile }) => failures.delete(tile) && onChange(),
    tileunload: ({ tile }) => failures.delete(tile) && onChange(),
    loading: () => hasBegun && onChange(),
    load() {
      hasBegun = true;
      onChange();
    },
  });

  return {
    layer,
    /** @returns {'loading' | 'ready' | 'failed'} */
    state: () => (!hasBegun || layer.isLoading() ? 'loading' : failures.size ? 'failed' : 'ready'),
    retry: () => [...failures.keys()].forEach(retry),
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

  /** @param {(id: string) => boolean} isKept */
  function keepOnly(isKept) {
    for (const [id, frame] of frames) {
      if (isKept(id)) continue;
      frames.delete(id);
      frame.remove();
    }
  }

  // Else every frame would ask for its new tiles at once, ahead of the one on screen.
  map.on('movestart', () => keepOnly((id) => id === wanted.shown));
  map.on('moveend', update);

  return {
    /**
     * @param {string[]} ids In the order in which to load them.
     * @param {string | undefined} shown
     */
    show(ids, shown) {
      wanted = { ids, shown };
      keepOnly((id) => ids.includes(id));
      update();
    },
    retry: () => frames.forEach((frame) => frame.retry()),
  };
}
