/** @import { Spend } from '../allowances.js' */
/** @import { Context } from '../context.js' */
/** @import { Frame, RadarIndex, RadarSettings } from '../providers/radar.js' */
/** @import { createFiles } from './files.js' */
/** @import { Address } from './geometry.js' */
/** @import { createWorkers } from './workers.js' */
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
   * @param {string} [payer]
   */
  function sheet(kind, { host, path, time }, address, payer) {
    const version = kind === 'cover' ? floorTo(time, 2 * HOUR) : `${time} ${path}`;
    return files.shared(keyOf(kind, version, address.z, address.x, address.y), async () => {
      if (payer) await spend(payer, 1);
      await countCall();
      const png = await provider.tiles[kind](host, path, address);
      const values = await workers.run('readSheet', {
        format: kind === 'rain' ? settings.provider : kind,
        png,
      });
      if (!values) throw new ProviderError('radar', 'a tile is corrupt, of the wrong size or not of weather');
      return values;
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
   * @param {Layer[]} history
   * @param {Address} region
   * @param {string} [payer]
   */
  function nowcast(history, region, payer) {
    const { time } = history[2];
    /**
     * @param {'rain' | 'cover'} kind
     * @param {Layer} layer
     */
    const sheets = (kind, layer) =>
      Promise.all(sheetsOf(region).map((each) => each && sheet(kind, layer, each, payer)));

    return files.shared(keyOf('nowcast', time, region.z, region.x, region.y), async () => {
      const [cover, ...frames] = await Promise.all([
        hasCoverTiles ? sheets('cover', history[2]) : null,
        ...history.map(async (layer) => ({
          sheets: await sheets('rain', layer),
          age: (time - layer.time) / STEP,
        })),
      ]);
      return workers.run('nowcastRegion', { frames, cover });
    });
  }

  return { index, sheet, historyOf, nowcast };
}
