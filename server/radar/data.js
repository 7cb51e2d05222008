/** @import { Spend } from '../allowances.js' */
/** @import { Context } from '../context.js' */
/** @import { Frame, RadarIndex, RadarSettings } from '../providers/radar.js' */
/** @import { createFiles } from './files.js' */
/** @import { Address } from './geometry.js' */
/** @import { createWorkers } from './workers.js' */
import { LRUCache } from 'lru-cache';
import { floorTo, HOUR, MINUTE } from '../../src/services/weather/time.js';
import { SERVER, take } from '../allowances.js';
import { ProviderError, ProviderPaused } from '../errors.js';
import { createRadarProvider, RADAR_PROVIDERS } from '../providers/radar.js';
import { sheetsOf } from './geometry.js';

export const STEP = 10 * MINUTE;

/** Rain changes too much in a longer time for its motion to be seen. */
const LONGEST_HISTORY = 40 * MINUTE;

/** Any minute touches at most three of these, so each may have a third of the provider's limit. */
const RATE_WINDOW = MINUTE / 2;

/** @typedef {Frame & { host: string }} Layer */

/**
 * The provider's frames and tiles, and our nowcasts of them, each fetched or computed once for everybody.
 * @param {Context} context
 * @param {RadarSettings} settings
 * @param {{ files: ReturnType<typeof createFiles>, workers: ReturnType<typeof createWorkers>, spend: Spend }} parts
 */
export function createRadarData({ db, clock }, settings, { files, workers, spend }) {
  const provider = createRadarProvider(settings, clock);
  const { hasCoverTiles, callsAMinute } = RADAR_PROVIDERS[settings.provider];

  /**
   * With the source in the key, a data folder that held sample radar never serves it in place of live.
   * @param {(string | number)[]} parts
   */
  const keyOf = (...parts) => [settings.source, settings.provider, ...parts].join(' ');

  async function countCall() {
    const limit = Math.floor((settings.callsAMinute ?? callsAMinute) / 3);
    const allowance = { payer: SERVER, name: 'radar', limit, resetsAt: clock() + RATE_WINDOW };
    if (!(await take(db, allowance, 1, clock()))) throw new ProviderPaused('radar');
  }

  /** The frames of the past two hours. */
  async function index() {
    const now = clock();
    const bytes = await files.shared(keyOf('index', floorTo(now, MINUTE)), async () => {
      await countCall();
      return Buffer.from(JSON.stringify(await provider.index()));
    });
    /** @type {RadarIndex} */
    const { host, past, clouds } = JSON.parse(new TextDecoder().decode(bytes));
    /**
     * @param {Frame[]} frames
     * @param {number} reach
     * @returns {Layer[]}
     */
    const within = (frames, reach) =>
      frames
        .filter(({ time }) => time <= now + MINUTE && time >= now - reach)
        .map((frame) => ({ ...frame, host }));
    return { past: within(past, 2 * HOUR + 2 * STEP), clouds: within(clouds, 3 * HOUR + 2 * STEP) };
  }

  /**
   * @param {'rain' | 'clouds' | 'cover'} kind
   * @param {Layer} layer
   * @param {Address} address
   */
  const keyOfSheet = (kind, { path, time }, { z, x, y }) =>
    keyOf(kind, kind === 'cover' ? floorTo(time, 2 * HOUR) : `${time} ${path}`, z, x, y);

  /**
   * @param {'rain' | 'clouds' | 'cover'} kind
   * @param {Layer} layer
   * @param {Address} address
   * @param {string} [payer]
   */
  function sheet(kind, layer, address, payer) {
    const { host, path } = layer;
    return files.shared(keyOfSheet(kind, layer, address), async () => {
      if (payer) await spend(payer, 1);
      await countCall();
      const result = await workers.run('downloadSheet', {
        url: provider.tileUrls[kind](host, path, address),
        format: kind === 'rain' ? settings.provider : kind,
        timeout: provider.timeout,
        now: clock(),
      });
      if ('failure' in result) throw new ProviderError('radar', result.failure, result.status);
      return result.sheet;
    });
  }

  /**
   * The three frames that a nowcast from that time is made of, if there are any.
   * @param {Layer[]} past
   * @param {number} time
   */
  function historyOf(past, time) {
    const frames = past
      .filter((frame) => frame.time <= time && time - frame.time <= LONGEST_HISTORY)
      .slice(-3);
    return frames.length === 3 && frames[2].time === time ? frames : null;
  }

  /**
   * The sheets that the nowcasts' process has been sent, and so most likely still has.
   * @type {LRUCache<string, true>}
   */
  const sentBefore = new LRUCache({ max: 1500 });

  /**
   * @param {Layer[]} history
   * @param {Address} region
   * @param {string} [payer]
   */
  async function makeNowcast(history, region, payer) {
    /** @type {Map<string, () => Promise<Uint8Array>>} */
    const needed = new Map();
    /**
     * @param {'rain' | 'cover'} kind
     * @param {Layer} layer
     */
    const need = (kind, layer) =>
      sheetsOf(region).map((address) => {
        if (!address) return null;
        const key = keyOfSheet(kind, layer, address);
        needed.set(key, () => sheet(kind, layer, address, payer));
        return key;
      });
    const cover = hasCoverTiles ? need('cover', history[2]) : null;
    const frames = history.map((layer) => ({
      keys: need('rain', layer),
      age: (history[2].time - layer.time) / STEP,
    }));

    /** @param {[string, () => Promise<Uint8Array>][]} sheets */
    async function runWith(sheets) {
      const sent = new Map();
      await Promise.all(sheets.map(async ([key, load]) => sent.set(key, await load())));
      sent.forEach((_bytes, key) => sentBefore.set(key, true));
      return workers.run('nowcastOfKept', { frames, cover, sent });
    }
    const unsent = [...needed].filter(([key]) => !sentBefore.get(key));
    return (await runWith(unsent)) ?? /** @type {Uint8Array} */ (await runWith([...needed]));
  }

  /**
   * @param {Layer[]} history
   * @param {Address} region
   * @param {string} [payer]
   */
  const nowcast = (history, region, payer) =>
    files.shared(keyOf('nowcast', history[2].time, region.z, region.x, region.y), () =>
      makeNowcast(history, region, payer),
    );

  return { index, sheet, historyOf, nowcast };
}
