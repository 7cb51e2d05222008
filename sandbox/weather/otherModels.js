/** @import { Point } from '../../src/services/contract/fields.js' */
import { DAY, HOUR } from '../../src/services/weather/time.js';
import { tenths } from './model.js';
import { seedOf, waveOf } from './noise.js';
import { sampleForecast } from './sample.js';

/** How many days the real models reach. */
const REACH = new Map([['icon_seamless', 7.5]]);
const USUAL_REACH = 15;

/**
 * Open-Meteo's reply for several models' temperatures: the sample weather's, each astray by more with every day.
 * @param {Point} point
 * @param {URLSearchParams} query
 * @param {number} now
 */
export function sampleModels(point, query, now) {
  const { hourly, hourly_units: _units, ...reply } = sampleForecast(point, query, now);
  const { time, temperature_2m: temps } = /** @type {{ time: string[], temperature_2m: number[] }} */ (
    hourly
  );
  const start = Date.parse(`${time[0]}Z`);
  const columns = String(query.get('models'))
    .split(',')
    .map((model, channel) => [
      `temperature_2m_${model}`,
      temps.map((temp, hour) => {
        const days = (hour * HOUR) / DAY;
        const astray = waveOf(seedOf(point), 20 + channel, start / DAY / 2 + days / 2) - 0.5;
        return days < (REACH.get(model) ?? USUAL_REACH) ? tenths(temp + astray * (3 + 0.8 * days)) : null;
      }),
    ]);
  return {
    ...reply,
    hourly_units: Object.fromEntries(columns.map(([name]) => [name, '°C'])),
    hourly: { time, ...Object.fromEntries(columns) },
  };
}
