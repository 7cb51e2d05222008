/** @import { Context } from '../context.js' */
/** @import { Frame, RadarIndex, RadarSettings } from '../providers/radar.js' */
/** @import { createFiles } from './files.js' */
/** @import { Address } from './geometry.js' */
/** @import { createHelper } from './helper.js' */
import { floorTo, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { ProviderError } from '../errors.js';
import { createRadarProvider, RADAR_PROVIDERS } from '../providers/radar.js';
import { SCAN, scansOf } from './geometry.js';
import { createTurns } from './turns.js';
import { packBytes } from './work/scans.js';

export const STEP = 10 * MINUTE;

const EMPTY_SIZE = packBytes(new Uint8Array(SCAN * SCAN)).length;

/** @param {Uint8Array} scan */
export const isEmpty = (scan) => scan.length <= EMPTY_SIZE;

/** A few specks of clutter may well stay the same. They add less than this to the size of an empty scan. */
const CLUTTER_SIZE = 200;

/** A frame that the provider has filled with a copy of the one before, because a region's radar was late. */
export class FrameMissing extends ProviderError {
  /** @param {number} time */
  constructor(time) {
    super('radar', 'a frame is a copy of the one before');
    this.time = time;
  }
}

/** @typedef {Frame & { before?: Frame }} Layer */

/**
 * Who a download is for. `pay` counts one, and gives a way to take that back.
 * @typedef {{ isRainLine: boolean, pay: () => Promise<((unmade: number) => Promise<void>) | undefined> }} Asker
 */

/**
 * The provider's frames and scans, and our nowcasts of them, each fetched or computed once for everybody.
 * @param {Context} context
 * @param {RadarSettings} settings
 * @param {{ files: ReturnType<typeof createFiles>, helper: ReturnType<typeof createHelper> }} parts
 */
export function createRadarData(context, settings, { files, helper }) {
  const { clock } = context;
  const provider = createRadarProvider(settings, clock);
  const { hasCoverTiles, callsAMinute, copiesLateFrames } = RADAR_PROVIDERS[settings.provider];
  const turns = createTurns(context, settings.callsAMinute ?? callsAMinute);

  /**
   * With the source in the key, a data folder that held sample radar never serves it in place of live.
   * @param {(string | number)[]} parts
   */
  const keyOf = (...parts) => [settings.source, settings.provider, ...parts].join(' ');

  /** The frames of the past two hours. */
  async function index() {
    const now = clock();
    const key = keyOf('index', floorTo(now, MINUTE));
    turns.hurry(key);
    const bytes = await files.shared(key, async (makeOnce) => {
      await turns.wait(key);
      return makeOnce(async () => Buffer.from(JSON.stringify(await provider.index())));
    });
    /** @type {RadarIndex} */
    const { past, clouds } = JSON.parse(new TextDecoder().decode(bytes));
    /**
     * @param {Frame[]} frames
     * @param {number} reach
     * @returns {Layer[]}
     */
    const within = (frames, reach) =>
      frames
        .map((frame, position) => ({ ...frame, before: frames[position - 1] }))
        .filter(({ time }) => time <= now + MINUTE && time >= now - reach);
    return { past: within(past, 2 * HOUR + 2 * STEP), clouds: within(clouds, 3 * HOUR + 2 * STEP) };
  }

  /**
   * @param {'rain' | 'clouds' | 'cover'} kind
   * @param {Frame} frame
   * @param {Address} address
   */
  const keyOfScan = (kind, { path, time }, { z, x, y }) =>
    keyOf(kind, kind === 'cover' ? floorTo(time, 2 * HOUR) : `${time} ${path}`, z, x, y);

  /**
   * @param {'rain' | 'clouds' | 'cover'} kind
   * @param {Frame} frame
   * @param {Address} address
   * @param {Asker} asker
   */
  function scan(kind, frame, address, { isRainLine, pay }) {
    const key = keyOfScan(kind, frame, address);
    if (isRainLine) turns.hurry(key);
    return files.shared(key, async (makeOnce) => {
      const refund = await pay();
      let isDownloaded = false;
      try {
        await turns.wait(key);
        return await makeOnce(async () => {
          const result = await helper.run('downloadScan', {
            url: provider.tileUrls[kind](frame, address),
            format: kind === 'rain' ? settings.provider : kind,
            timeout: provider.timeout,
            now: clock(),
          });
          if ('failure' in result) throw new ProviderError('radar', result.failure, result.status);
          isDownloaded = true;
          return result.scan;
        });
      } finally {
        if (!isDownloaded) await refund?.(1);
      }
    });
  }

  /**
   * Rain always moves, so a wet scan that equals the one before is a stopgap. It is not kept, since the real one will
   * have the same address.
   * @param {Layer} layer
   * @param {Address} address
   * @param {Asker} asker
   */
  async function rainScan(layer, address, asker) {
    const bytes = await scan('rain', layer, address, asker);
    if (!copiesLateFrames || !layer.before || bytes.length < EMPTY_SIZE + CLUTTER_SIZE)
      return { bytes, isCopy: false };
    const before = await scan('rain', layer.before, address, asker).catch(() => null);
    const isCopy = before !== null && Buffer.compare(bytes, before) === 0;
    if (isCopy) await files.expireSoon(keyOfScan('rain', layer, address));
    return { bytes, isCopy };
  }

  /**
   * @param {Layer[]} history Three frames, oldest first.
   * @param {Address} region
   * @param {Asker} asker
   */
  function nowcast(history, region, asker) {
    const addresses = scansOf(region);
    const latest = history[2];
    // The map may have begun this nowcast, and the rain line then waits for the same scans.
    for (const address of asker.isRainLine ? addresses.flatMap((each) => each ?? []) : []) {
      turns.hurry(keyOfScan('cover', latest, address));
      for (const layer of history) turns.hurry(keyOfScan('rain', layer, address));
    }

    /** @param {(address: Address) => Promise<Uint8Array>} load */
    const loadAll = (load) => Promise.all(addresses.map((address) => address && load(address)));

    /** @param {Layer} layer */
    const observed = async (layer) => ({
      age: (latest.time - layer.time) / STEP,
      scans: await loadAll(async (address) => {
        const { bytes, isCopy } = await rainScan(layer, address, asker);
        if (isCopy) throw new FrameMissing(layer.time);
        return bytes;
      }),
    });

    const key = keyOf('nowcast', ...history.map(({ time }) => time), region.z, region.x, region.y);
    return files.shared(key, async (makeOnce) => {
      const [frames, cover] = await Promise.all([
        Promise.all(history.map(observed)),
        hasCoverTiles ? loadAll((address) => scan('cover', latest, address, asker)) : null,
      ]);
      return makeOnce(() => helper.runLong('nowcastRegion', { frames, cover }));
    });
  }

  return { index, scan, rainScan, nowcast };
}
