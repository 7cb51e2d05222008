/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { PlaceRadar, RadarMap } from '../../src/services/contract/radar.js' */
/** @import { Context } from '../context.js' */
/** @import { RadarSettings } from '../providers/radar.js' */
/** @import { Asker, Layer } from './data.js' */
/** @import { Address } from './geometry.js' */
import { RADAR_FRESH_FOR, ZOOMS } from '../../src/services/contract/limits.js';
import { LIMITS } from '../../src/services/weather/limits.js';
import { createSpending } from '../allowances.js';
import { ApiError, describeError, ProviderError } from '../errors.js';
import { libreWxrRegionAt, RADAR_PROVIDERS } from '../providers/radar.js';
import { createRadarData, FrameMissing, isEmpty, STEP } from './data.js';
import { createFiles } from './files.js';
import { pixelOf, regionAt, scanAt, TILE } from './geometry.js';
import { createHelper } from './helper.js';
import { LEADS } from './nowcast/nowcast.js';
import { createPasses } from './passes.js';

const OUTLINE_CREDIT = { text: 'Natural Earth, GeoNames', url: 'https://www.geonames.org/' };

/** The drawn layers of a server that has no base map, by their ids. */
const DRAWN = new Map(
  /** @type {const} */ ([
    ['land', 'drawLand'],
    ['outlines', 'drawOutlines'],
    ['names', 'drawNames'],
  ]),
);

/** Rain changes too much in a longer time for its motion to be seen. */
const LONGEST_HISTORY = 4 * STEP;

const UNCOVERED = { isCovered: false, series: null };

/** @param {Layer[]} history */
const timesOf = (history) => history.map(({ time }) => time).join();

const noSuchTile = () => new ApiError(404, 'not_found', 'No such tile.');

/** @typedef {ReturnType<typeof createRadar>} Radar */

/**
 * @param {Context} context
 * @param {RadarSettings} settings
 * @param {Buffer} secret
 */
export function createRadar(context, settings, secret) {
  const { clock, log, rateLimits } = context;
  const { source, baseMap } = settings;
  const { hasCoverTiles, credit } = RADAR_PROVIDERS[settings.provider];
  const files = createFiles(context);
  const helper = createHelper();
  const passes = createPasses(secret, clock);
  const data = createRadarData(context, settings, { files, helper });

  /**
   * The map and the rain line count apart, so that much panning never costs a subscriber their rain line.
   * @param {'map' | 'rain line'} use
   * @param {string} [payer]
   * @returns {Asker}
   */
  function askerOf(use, payer) {
    const rates = { [`radar ${use}`]: rateLimits.radarHour };
    const spend = createSpending(context, rates, 'Too much new radar was asked for. Try again later.');
    return { isRainLine: use === 'rain line', pay: async () => (payer ? spend(payer, 1) : undefined) };
  }

  /**
   * The three frames that a nowcast is made of, unless they are too far apart or the newest is too old.
   * @param {Layer[]} past
   * @param {number} maxAge
   */
  function historyOf(past, maxAge) {
    const time = past.at(-1)?.time ?? 0;
    const frames = past.filter((frame) => time - frame.time <= LONGEST_HISTORY).slice(-3);
    return frames.length === 3 && clock() - time <= maxAge ? frames : null;
  }

  /**
   * Works from the newest frames, leaving out any that turns out to be missing at the place.
   * @template Result
   * @param {Layer[]} past
   * @param {number} maxAge
   * @param {(history: Layer[]) => Promise<Result>} work
   * @returns {Promise<Result | null>}
   */
  async function withHistory(past, maxAge, work) {
    const history = historyOf(past, maxAge);
    try {
      return history && (await work(history));
    } catch (error) {
      if (!(error instanceof FrameMissing)) throw error;
      const others = past.filter(({ time }) => time !== error.time);
      return withHistory(others, maxAge, work);
    }
  }

  /**
   * @param {string} id "rain-TIME", "rain-TIME-LEAD" or "clouds-TIME".
   * @param {Address} address
   * @param {Asker} asker
   */
  async function drawFrame(id, { z, x, y }, asker) {
    const [, kind, time, lead] = /^(rain|clouds)-(\d{1,15})(?:-([1-6]))?$/.exec(id) ?? [];
    const { past, clouds } = await data.index();
    const layer = (kind === 'rain' ? past : clouds).find((frame) => String(frame.time) === time);
    if (!layer || z > ZOOMS.sharpest || (lead && kind !== 'rain')) throw noSuchTile();
    const key = `${id} ${z} ${x} ${y}`;
    if (!lead) {
      const { scan: address, ...corner } = scanAt(x * TILE, y * TILE, z);
      if (kind === 'clouds') {
        const scan = await data.scan(kind, layer, address, asker);
        return files.local(key, () => helper.run('drawScan', { palette: kind, scan, ...corner }));
      }
      // A late frame shows the last picture until its own has come.
      const { bytes: scan, isCopy } = await data.rainScan(layer, address, asker);
      return files.local(`${key} ${isCopy}`, async () => {
        const first = Math.max(0, past.indexOf(layer) - 2);
        const near =
          isEmpty(scan) || isCopy ? [] : past.slice(first, first + 3).filter((each) => each !== layer);
        const found = await Promise.allSettled(near.map((each) => data.scan('rain', each, address, asker)));
        const others = found.flatMap((each) => (each.status === 'fulfilled' ? [each.value] : []));
        return helper.run('drawScan', { palette: 'rain', scan, others, ...corner });
      });
    }
    const { region, ...corner } = regionAt(x * TILE, y * TILE, z);
    const known = past.filter((frame) => frame.time <= layer.time);
    // A phone may still be showing the frames that it was given a few minutes ago.
    const drawn = await withHistory(known, RADAR_FRESH_FOR + STEP, async (history) => {
      const steps = Number(lead) + Math.round((layer.time - history[2].time) / STEP);
      if (steps > LEADS) return null;
      return files.local(`${key} ${timesOf(history)}`, async () =>
        helper.run('drawForecast', {
          region: await data.nowcast(history, region, asker),
          lead: steps,
          ...corner,
        }),
      );
    });
    if (!drawn) throw noSuchTile();
    return drawn;
  }

  /**
   * @template Value
   * @param {string} key
   * @param {() => Promise<Value>} read
   * @returns {Promise<Value>}
   */
  async function remembered(key, read) {
    const bytes = await files.local(key, async () => Buffer.from(JSON.stringify(await read())));
    return JSON.parse(new TextDecoder().decode(bytes));
  }

  return {
    payerOfPass: passes.read,
    close: helper.close,

    /**
     * @param {string} payer
     * @returns {Promise<RadarMap>}
     */
    async map(payer) {
      const { past, clouds } = await data.index().catch((error) => {
        if (!(error instanceof ProviderError)) throw error;
        log.warn(describeError(error), 'radar index not fetched');
        return { past: [], clouds: [] };
      });
      const latest = historyOf(past, RADAR_FRESH_FOR)?.[2].time;
      const ahead = Array.from({ length: latest ? LEADS : 0 }, (_, index) => ({
        id: `rain-${latest}-${index + 1}`,
        time: Number(latest) + (index + 1) * STEP,
        isForecast: true,
      }));
      return {
        source,
        frames: [...past.map(({ time }) => ({ id: `rain-${time}`, time, isForecast: false })), ...ahead],
        clouds: clouds.map(({ time }) => ({ id: `clouds-${time}`, time, isForecast: false })),
        tiles: `/v1/tiles/${passes.issue(payer)}`,
        baseMap: baseMap?.url ?? null,
        credits: [
          ...(source === 'live' ? [credit] : []),
          baseMap ? { text: baseMap.credit, url: null } : OUTLINE_CREDIT,
        ],
        hasEstimates: !hasCoverTiles,
      };
    },

    /**
     * @param {string} id
     * @param {Address} address
     * @param {string} payer
     */
    async tile(id, address, payer) {
      const { z, x, y } = address;
      if (z < ZOOMS.widest || z > ZOOMS.closest || Math.max(x, y) >= 2 ** z) throw noSuchTile();
      const drawn = DRAWN.get(/** @type {'names'} */ (id));
      const bytes = await (drawn
        ? files.local(`${id} ${z} ${x} ${y}`, () => helper.run(drawn, address))
        : drawFrame(id, address, askerOf('map', payer)));
      return { bytes, type: drawn ? 'image/svg+xml' : 'image/png' };
    },

    /**
     * @param {Point} point
     * @param {string} [payer]
     * @returns {Promise<PlaceRadar>}
     */
    async at(point, payer) {
      const cover = hasCoverTiles ? {} : libreWxrRegionAt(point);
      if (!cover) return UNCOVERED;
      const asker = askerOf('rain line', payer);
      const { x, y } = pixelOf(point, ZOOMS.sharpest);
      const spot = `${Math.floor(x)} ${Math.floor(y)}`;
      const { past } = await data.index();
      const latest = past.at(-1);
      if (!latest) throw new ProviderError('radar', 'no recent frame');

      async function isMasked(/** @type {Layer} */ layer) {
        const { scan: address, ...pixel } = scanAt(x, y, ZOOMS.sharpest);
        const scan = await data.scan('cover', layer, address, asker);
        return helper.run('valueInScan', { scan, ...pixel });
      }
      if (hasCoverTiles && (await remembered(`cover ${latest.time} ${spot}`, () => isMasked(latest))))
        return UNCOVERED;

      const { region, ...pixel } = regionAt(x, y, ZOOMS.sharpest);
      const { lag = 0 } = cover;
      // An older series times nothing, but still says that there was rain.
      const series = await withHistory(past, RADAR_FRESH_FOR + LIMITS.goesOn.radar, async (history) => {
        const minutes = await remembered(`series ${timesOf(history)} ${spot}`, async () =>
          helper.run('seriesInRegion', { region: await data.nowcast(history, region, asker), ...pixel }),
        );
        return { ...minutes, source, time: history[2].time - lag, lag };
      });
      return { isCovered: true, series };
    },
  };
}

/**
 * A place's series, or nothing if radar is off or fails, for a caller that can do without.
 * @param {Radar | null} radar
 * @param {Point} point
 * @param {string} [payer]
 */
export const seriesIfAny = async (radar, point, payer) =>
  (await radar?.at(point, payer).catch(() => null))?.series ?? null;
