/** @import { Point } from '../../src/services/contract/fields.js' */
/** @import { ForecastReply, Variable } from './forecastReply.js' */
/** @import { OpenMeteo } from './openMeteo.js' */
/** @import { WeatherSettings } from './settings.js' */
import { mayBeHazard } from '../../src/services/weather/alerts/hazards.js';
import { HOUR } from '../../src/services/weather/time.js';
import { forecastReplySchema, hourlyInstantOf, plausible } from './forecastReply.js';

/**
 * An alert looks 6 hours ahead, a screening stands for one more, an hour's weather is stamped at its end, and what
 * falls can be named by the hour after that.
 */
const HOURS_AHEAD = 9;
const HOURS_BEHIND = 2;

/** Up to ten variables cost one call, which is the least that a place can. */
const SCREEN = {
  current: 'weather_code,wind_gusts_10m',
  hourly: 'weather_code,wind_gusts_10m,cape,lifted_index,wind_speed_10m,wind_speed_80m',
  past_hours: HOURS_BEHIND,
  forecast_hours: HOURS_AHEAD + 1,
};

export const SCREENED_PER_CALL = 100;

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
  };
}

/**
 * @param {ForecastReply} reply
 * @param {number} now
 */
export function isCalm(reply, now) {
  const { hourly, current } = reply;
  const hours = (hourly?.time ?? []).flatMap((wall, index) => {
    const ahead = (hourlyInstantOf(reply, wall) - now) / HOUR;
    return ahead > -HOURS_BEHIND && ahead <= HOURS_AHEAD ? readingsOf((name) => hourly?.[name]?.[index]) : [];
  });
  // A reply with nothing in it does not show that all is well.
  const isKnown = hours.some(({ code, gust }) => code !== null || gust !== null);
  return isKnown && ![...hours, readingsOf((name) => current?.[name])].some(mayBeHazard);
}

/**
 * The cheap request that says whether a cell is surely free of alerts, so that most need no full forecast.
 * @param {WeatherSettings} settings
 * @param {OpenMeteo} connect
 * @param {() => number} clock
 * @returns {(cell: Point) => Promise<boolean>}
 */
export function createAlertScreen(settings, connect, clock) {
  const endpoint = connect({ provider: 'forecast', url: settings.forecastUrl, timeout: 6000 });
  const ask = endpoint.batched(forecastReplySchema, SCREEN, SCREENED_PER_CALL);
  return async (cell) => isCalm(await ask(cell, 'job'), clock());
}
