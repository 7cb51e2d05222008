/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { Climate, SampleHazard } from './cities.js' */
import SunCalc from 'suncalc';
import { DAY, HOUR, SLOT } from '../../src/services/weather/time.js';
import { CITIES, CLIMATES } from './cities.js';
import { moistureAt, SATURATED } from './moisture.js';
import { random, seedOf, waveOf } from './noise.js';

const STORM = { cape: 2400, lifted_index: -6, precipitation_probability: 90, wind_gusts_10m: 65 };

/**
 * What each hazard puts in a slot, and in place of the other variables.
 * @type {Record<SampleHazard, { slot?: number, variables: Record<string, number> }>}
 */
const HAZARDS = {
  thunder: { slot: 1.2, variables: { ...STORM, weather_code: 95 } },
  hail: { slot: 1.5, variables: { ...STORM, weather_code: 96 } },
  ice: { slot: 0.2, variables: { weather_code: 66, precipitation_probability: 90, snowfall: 0 } },
  gale: { variables: { wind_speed_10m: 66, wind_speed_80m: 84, wind_gusts_10m: 104 } },
};

/** The month of each kind's peak, counted from 0, and its count then. */
const POLLEN_SEASONS = {
  alder: [1.5, 250],
  birch: [3.5, 500],
  olive: [4.5, 40],
  grass: [5.5, 160],
  mugwort: [7.3, 30],
  ragweed: [8.2, 25],
};

/** A hazard fills the last hours of each such stretch. */
export const HAZARD = { every: 6 * HOUR, lasts: 2 * HOUR };

/** @param {number} value @param {number} low @param {number} high */
const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** @param {number} value */
export const tenths = (value) => Math.round(value * 10) / 10;

/**
 * A city's hazard, if it fills the time before a stamp.
 * @param {{ hazard?: SampleHazard } | undefined} city
 * @param {number} time
 */
export const hazardOf = (city, time) =>
  city?.hazard && (time - 1) % HAZARD.every >= HAZARD.every - HAZARD.lasts ? HAZARDS[city.hazard] : undefined;

/**
 * Millimetres in a quarter of an hour.
 * @param {number} moisture
 * @param {{ heat: number }} [climate]
 */
export const rainOf = (moisture, { heat } = CLIMATES.fair) =>
  Math.max(0, moisture - SATURATED) * (4 + 8 * heat);

/**
 * In percent.
 * @param {number} moisture
 */
export const cloudOf = (moisture) => clamp((moisture - 0.25) * 190, 0, 100);

/**
 * Made-up weather for a point, as a smooth function of time, so that every request agrees with the last.
 * @param {Point} point
 */
export function weatherModel({ lat, lon }) {
  const seed = seedOf({ lat, lon });
  const city = CITIES.find((each) => Math.abs(each.lat - lat) < 0.15 && Math.abs(each.lon - lon) < 0.15);
  const names = /** @type {Climate[]} */ (Object.keys(CLIMATES));
  const name = city?.climate ?? names[Math.floor(random(seed, 1) * names.length)];
  const climate = CLIMATES[name];

  /** @type {(channel: number, time: number, period: number) => number} */
  const wave = (channel, time, period) => waveOf(seed, channel, time / period);
  const moisture = moistureAt({ lat, lon });

  /** Millimetres in the 15 minutes before a stamp. @param {number} time */
  const slot = (time) => hazardOf(city, time)?.slot ?? tenths(rainOf(moisture(time - SLOT / 2), climate));

  /** @param {number} time */
  const hourBefore = (time) =>
    tenths(slot(time) + slot(time - SLOT) + slot(time - 2 * SLOT) + slot(time - 3 * SLOT));

  /** The provider's variables at an instant. @param {number} time @param {number} [precip] Millimetres an hour. */
  function at(time, precip = hourBefore(time)) {
    const damp = moisture(time);
    const sun = Math.sin(SunCalc.getPosition(new Date(time), lat, lon).altitude);
    const afternoon = Math.cos(2 * Math.PI * (time / DAY + lon / 360 - 15 / 24));
    const summer = -Math.cos(2 * Math.PI * (time / (365.25 * DAY) - 0.05)) * lat * 0.2;
    const usualTemp =
      28 - lat * lat * 0.0062 + summer + 10 * (wave(3, time, 3 * DAY) - 0.5) + afternoon * (6 - 3 * damp);
    const temp = city?.hazard === 'ice' ? afternoon - 2 : usualTemp;
    const cloud = cloudOf(damp);
    const wind = climate.wind * (0.4 + 1.1 * wave(4, time, 7 * HOUR));

    const energy = climate.heat * clamp(temp / 26, 0, 1) * (0.6 + 0.4 * afternoon) * (0.4 + damp);
    const foggy = name === 'misty' && afternoon < -0.6;
    const humidity = foggy ? 99 : clamp(38 + 50 * damp - 12 * afternoon, 12, 99);

    let code = foggy ? 45 : [12, 40, 80].filter((bound) => cloud >= bound).length;
    if (precip >= 0.1 && temp < 0.5) code = precip < 1 ? 71 : 73;
    else if (precip >= 0.1)
      code = energy > 0.6 && precip > 1 ? 95 : precip < 0.5 ? 51 : precip < 7.6 ? 63 : 65;

    return {
      temperature_2m: tenths(temp),
      apparent_temperature: tenths(temp - wind / 9 + Math.max(0, temp - 20) * (humidity / 160)),
      relative_humidity_2m: Math.round(humidity),
      dew_point_2m: tenths(temp - (100 - humidity) / 5),
      cloud_cover: Math.round(cloud),
      wind_speed_10m: tenths(wind),
      wind_speed_80m: tenths(wind * (1.35 + energy)),
      wind_gusts_10m: tenths(wind * (1.6 + energy)),
      wind_direction_10m: Math.round(150 + 200 * wave(5, time, DAY)),
      uv_index: Math.round(Math.max(0, sun) ** 2 * (230 - cloud * 1.4)) / 20,
      precipitation: precip,
      snowfall: temp < 0.5 ? Math.round(precip * 70) / 100 : 0,
      precipitation_probability: Math.round(
        clamp((moisture(time - HOUR / 2) - 0.72) * 330, precip ? 40 : 0, 95),
      ),
      cape: Math.round(energy * 240) * 10,
      lifted_index: tenths(4 - 9 * energy),
      weather_code: code,
      is_day: Number(sun > -0.0145),
      pressure_msl: tenths(1028 - 22 * wave(7, time, 1.5 * DAY) - 10 * damp),
      visibility: foggy ? 300 : Math.round((precip ? 90 : 380) - 250 * damp * (precip ? 0.2 : 1)) * 100,
      ...hazardOf(city, time)?.variables,
    };
  }

  /**
   * The variables of the air-quality service, which has pollen only for Europe.
   * @param {number} time
   * @returns {Record<string, number | null>}
   */
  function airAt(time) {
    const aqi = (name === 'misty' ? 50 : 15) + 50 * wave(6, time, DAY);
    const afternoon = 0.6 + 0.4 * Math.cos(2 * Math.PI * (time / DAY + lon / 360 - 14 / 24));
    const month = ((time / (365.25 * DAY)) % 1) * 12;
    const isInEurope = lat > 30 && lon > -25 && lon < 45;
    const pollen = Object.entries(POLLEN_SEASONS).map(([kind, [peak, count]]) => [
      `${kind}_pollen`,
      isInEurope
        ? tenths(count * Math.max(0, 1 - Math.abs(month - peak) / 1.7) * afternoon * (1.2 - moisture(time)))
        : null,
    ]);
    return { us_aqi: Math.round(aqi), european_aqi: Math.round(aqi * 0.55), ...Object.fromEntries(pollen) };
  }

  return { at, airAt, slot };
}
