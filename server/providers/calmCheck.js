/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { ForecastReply, Variable } from './forecastReply.js' */
/** @import { OpenMeteo } from './openMeteo.js' */
/** @import { WeatherSettings } from './settings.js' */
import { mayBeHazard, mayBeHeavy } from '../../src/services/weather/alerts/suspicion.js';
import { HOUR } from '../../src/services/weather/time.js';
import { forecastReplySchema, hourlyInstantOf, plausible } from './forecastReply.js';

/**
 * An alert looks 6 hours ahead, a calm check stands for one more, an hour's weather is stamped at its end, and what
 * falls can be named by the hour after that.
 */
const HOURS_AHEAD = 9;
const HOURS_BEHIND = 2;

/** A heavy fall is a sum over 6 hours, which may begin in the last of those or end in the first. */
const MORE_FOR_SUMS = 5;

/** Up to ten variables cost one call, which is the least that a place can. */
const REQUEST = {
  current: 'weather_code,wind_gusts_10m',
  hourly:
    'weather_code,wind_gusts_10m,cape,lifted_index,wind_speed_10m,wind_speed_80m,precipitation,apparent_temperature',
  past_hours: HOURS_BEHIND + MORE_FOR_SUMS,
  forecast_hours: HOURS_AHEAD + MORE_FOR_SUMS + 1,
};

export const CHECKED_PER_CALL = 100;

/** @param {(variable: Variable) => number | null | undefined} valueOf */
function readingsOf(valueOf) {
  const read = (/** @type {Variable} */ variable) => plausible(variable, valueOf(variable));
  return {
    code: read('weather_code'),
    gust: read('wind_gusts_10m'),
    cape: read('cape'),
    lifted: read('lifted_index'),
    wind: read('wind_speed_10m'),
    wind80: read('wind_speed_80m'),
    feels: read('apparent_temperature'),
    water: read('precipitation'),
  };
}

/**
 * @param {ForecastReply} reply
 * @param {number} now
 */
export function isCalm(reply, now) {
  const { hourly, current } = reply;
  const hoursWithin = (/** @type {number} */ more) =>
    (hourly?.time ?? []).flatMap((wall, index) => {
      const ahead = (hourlyInstantOf(reply, wall) - now) / HOUR;
      const isWithin = ahead > -HOURS_BEHIND - more && ahead <= HOURS_AHEAD + more;
      return isWithin ? readingsOf((name) => hourly?.[name]?.[index]) : [];
    });
  const hours = hoursWithin(0);
  // A reply with nothing in it does not show that all is well.
  const isKnown = hours.some(({ code, gust }) => code !== null || gust !== null);
  return (
    isKnown &&
    ![...hours, readingsOf((name) => current?.[name])].some(mayBeHazard) &&
    !mayBeHeavy(hoursWithin(MORE_FOR_SUMS))
  );
}

/**
 * The cheap request that says whether a cell is surely free of alerts, so that most need no full forecast.
 * @param {WeatherSettings} settings
 * @param {OpenMeteo} connect
 * @param {() => number} clock
 * @returns {(cell: Point) => Promise<boolean>}
 */
export function createCalmCheck(settings, connect, clock) {
  const endpoint = connect({ provider: 'forecast', url: settings.forecastUrl, timeout: 6000 });
  const ask = endpoint.batched(forecastReplySchema, REQUEST, CHECKED_PER_CALL);
  return async (cell) => isCalm(await ask(cell, 'job'), clock());
}
