/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { ForecastReply } from './forecastReply.js' */
import SunCalc from 'suncalc';
import { addDays, DAY, floorTo, HOUR, MINUTE } from '../../src/services/weather/time.js';

/**
 * A daily block with only the sun's times, as Open-Meteo would send it. Asking for them would cost two variables.
 * @param {Point} point
 * @param {ForecastReply} reply
 * @param {{ now: number, days: number }} span
 * @returns {ForecastReply['daily']}
 */
export function sunDays({ lat, lon }, reply, { now, days }) {
  const offset = reply.utc_offset_seconds * 1000;
  const today = new Date(now + offset).toISOString().slice(0, 10);
  const time = Array.from({ length: days }, (_, index) => addDays(today, index));
  const pairs = time.map((date) => {
    const midnight = Date.parse(date);
    const { sunrise, sunset, solarNoon } = SunCalc.getTimes(
      new Date(midnight + 12 * HOUR - offset),
      lat,
      lon,
    );
    if (Number(sunrise)) return [sunrise, sunset].map((event) => floorTo(Number(event), MINUTE) + offset);
    // A polar day lasts from one midnight to the next, and a polar night has no length.
    return [midnight, midnight + (SunCalc.getPosition(solarNoon, lat, lon).altitude > 0 ? DAY : 0)];
  });
  return { time, sunrise: pairs.map(([sunrise]) => sunrise), sunset: pairs.map(([, sunset]) => sunset) };
}
