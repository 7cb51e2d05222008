/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { PlaceRadar, RadarMap } from '../../src/services/contract/radar.js' */
/** @import { Context } from '../context.js' */
/** @import { RadarSettings } from '../providers/radar.js' */
/** @import { Address } from './geometry.js' */
import { RADAR_FRESH_FOR, ZOOMS } from '../../src/services/contract/limits.js';
import { LIMITS } from '../../src/services/weather/limits.js';
import { createSpending } from '../allowances.js';
import { ApiError, describeError, ProviderError } from '../errors.js';
import { isInLibreWxrCover, RADAR_PROVIDERS } from '../providers/radar.js';
import { createRadarData, STEP } from './data.js';
import { createFiles } from './files.js';
import { pixelOf, regionAt, sheetAt, TILE } from './geometry.js';
import { LEADS } from './nowcast/nowcast.js';
import { createPasses } from './passes.js';
import { createWorkers } from './workers.js';

const OUTLINE_CREDIT = { text: 'Natural Earth, GeoNames', url: 'https://www.geonames.org/' };

/** The drawn layers of a server that has no base map, by their ids. */
const DRAWN = new Map(
  /** @type {const} */ ([
    ['outlines', 'drawOutlines'],
    ['names', 'drawNames'],
  ]),
);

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
  const workers = createWorkers();
  const passes = createPasses(secret, clock);
  const spend = createSpending(
    context,
    { 'radar hour': rateLimits.radarHour },
    'Too much new radar was asked for. Try again later.',
  );
  const data = createRadarData(context, settings, { files, workers, spend });

  /**
   * The frames for a nowcast, unless the newest is too old for one.
   * @param {Awaited<ReturnType<typeof data.index>>['past']} past
   */
  function freshHistory(past, maxAge = RADAR_FRESH_FOR) {
    const time = past.at(-1)?.time ?? 0;
    return clock() - time <= maxAge ? data.historyOf(past, time) : null;
  }

  /**
   * @param {string} id "rain-TIME", "rain-TIME-LEAD" or "clouds-TIME".
   * @param {Address} address
   * @param {string} payer
   */
  async function drawFrame(id, { z, x, y }, payer) {
    const [, kind, time, lead] = /^(rain|clouds)-(\d{1,15})(?:-([1-6]))?$/.exec(id) ?? [];
    const { past, clouds } = await data.index();
    const layer = (kind === 'rain' ? past : clouds).find((frame) => String(frame.time) === time);
    if (!layer || z > ZOOMS.sharpest) throw noSuchTile();
    if (!lead) {
      const { sheet, ...corner } = sheetAt(x * TILE, y * TILE, z);
      const palette = kind === 'rain' ? 'rain' : 'clouds';
      return workers.run('drawSheet', {
        palette,
        sheet: await data.sheet(palette, layer, sheet, payer),
        ...corner,
      });
    }
    // A phone may still be showing the frames that it was given a few minutes ago.
    const history =
      kind === 'rain' && clock() - layer.time <= RADAR_FRESH_FOR + STEP && data.historyOf(past, layer.time);
    if (!history) throw noSuchTile();
    const { region, ...corner } = regionAt(x * TILE, y * TILE, z);
    return workers.run('drawForecast', {
      region: await data.nowcast(history, region, payer),
      lead: Number(lead),
      ...corner,
    });
  }

  return {
    payerOfPass: passes.read,
    close: workers.close,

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
      const latest = freshHistory(past)?.[2].time;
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
      const bytes = await files.local(`${id} ${z} ${x} ${y}`, () =>
        drawn ? workers.run(drawn, address) : drawFrame(id, address, payer),
      );
      return { bytes, type: drawn ? 'image/svg+xml' : 'image/png' };
    },

    /**
     * @param {Point} point
     * @param {string} [payer]
     * @returns {Promise<PlaceRadar>}
     */
    async at(point, payer) {
      if (!hasCoverTiles && !isInLibreWxrCover(point)) return { isCovered: false, series: null };
      const { x, y } = pixelOf(point, ZOOMS.sharpest);
      const { past } = await data.index();
      const latest = past.at(-1);
      if (!latest) throw new ProviderError('radar', 'no recent frame');
      // An older series times nothing, but still says that there was rain.
      const history = freshHistory(past, RADAR_FRESH_FOR + LIMITS.goesOn.radar);

      /** @returns {Promise<PlaceRadar>} */
      const read = async () => {
        if (hasCoverTiles) {
          const { sheet, ...pixel } = sheetAt(x, y, ZOOMS.sharpest);
          const isUncovered = await workers.run('valueInSheet', {
            sheet: await data.sheet('cover', latest, sheet, payer),
            ...pixel,
          });
          if (isUncovered) return { isCovered: false, series: null };
        }
        if (!history) return { isCovered: true, series: null };
        const { region, ...pixel } = regionAt(x, y, ZOOMS.sharpest);
        const minutes = await workers.run('seriesInRegion', {
          region: await data.nowcast(history, region, payer),
          ...pixel,
        });
        return { isCovered: true, series: { ...minutes, source, time: latest.time } };
      };
      const key = `series ${latest.time} ${Boolean(history)} ${Math.floor(x)} ${Math.floor(y)}`;
      return JSON.parse(
        new TextDecoder().decode(
          await files.local(key, async () => Buffer.from(JSON.stringify(await read()))),
        ),
      );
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
