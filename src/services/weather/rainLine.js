/** @import { Fall, RainOutlook, Spell } from './rain.js' */
/** @import { Zone } from '../contract/fields.js' */
import { RAIN_WINDOW } from './rain.js';
import { daySuffix, formatHour, MINUTE } from './time.js';

/** @type {Record<Fall, string>} */
export const FALL_NAMES = {
  rain: 'Rain',
  snow: 'Snow',
  freezingRain: 'Freezing rain',
  coldRain: 'Possibly freezing rain',
  wintry: 'Snow or freezing rain',
};

/** @type {Record<Fall, string>} */
const LIGHT_FALL_NAMES = {
  rain: 'Drizzle',
  snow: 'Light snow',
  freezingRain: 'Freezing drizzle',
  coldRain: 'Freezing drizzle',
  wintry: 'Light snow or freezing drizzle',
};

const LIGHT_BELOW = 2.5;
const HEAVY_ABOVE = 7.6;

/** @param {number} span */
const minutes = (span) => Math.max(1, Math.round(span / MINUTE));

/** @param {Spell} spell @param {number} now */
function duration({ end, wetUntil }, now) {
  const span = wetUntil - now;
  if (end !== null && span <= RAIN_WINDOW) return `the next ${minutes(span)} min`;
  return span >= RAIN_WINDOW ? 'at least the next 2 hours' : `at least the next ${minutes(span)} min`;
}

/**
 * @param {RainOutlook} outlook @param {number} now @param {Zone} zone @param {boolean} hour12
 * @returns {{ headline: string, detail: string | null }}
 */
export function rainLine(outlook, now, zone, hour12) {
  const about = (/** @type {number} */ time) =>
    `about ${formatHour(time, zone, hour12)}${daySuffix(time, now, zone)}`;

  if (outlook.state === 'now' || outlook.state === 'soon') {
    const { fall, start, end, turns } = outlook.spell;
    const when =
      outlook.state === 'now'
        ? `for ${duration(outlook.spell, now)}`
        : `starts in ${minutes(start - now)} min`;
    const details = [
      turns && `Turns to ${FALL_NAMES[turns.fall].toLowerCase()} ${about(turns.time)}`,
      end !== null && `Ends ${about(end)}`,
    ];
    return { headline: `${FALL_NAMES[fall]} ${when}`, detail: details.filter(Boolean).join(' · ') || null };
  }

  const { spell } = outlook;
  let detail = null;
  if (spell) {
    const name = FALL_NAMES[spell.fall];
    if (spell.start <= now) detail = `${name} is forecast this hour`;
    else if (spell.fall === 'rain' || spell.fall === 'snow')
      detail = `Next ${name.toLowerCase()} ${about(spell.start)}`;
    else detail = `${name} from ${about(spell.start)}`;
  }
  if (outlook.state === 'drizzle') return { headline: `${LIGHT_FALL_NAMES[outlook.fall]} possible`, detail };
  return {
    headline: outlook.state === 'dry' ? 'No rain in the next 2 hours' : 'Rain timing unavailable',
    detail,
  };
}

/** @param {number} mmPerHour */
export const intensityOf = (mmPerHour) =>
  mmPerHour < LIGHT_BELOW ? 'light' : mmPerHour > HEAVY_ABOVE ? 'heavy' : 'moderate';

/** A bar's height from 0 to 1: light, moderate and heavy rain take a third each. @param {number} mmPerHour */
export function barHeight(mmPerHour) {
  if (mmPerHour < LIGHT_BELOW) return mmPerHour / LIGHT_BELOW / 3;
  if (mmPerHour <= HEAVY_ABOVE) return (1 + (mmPerHour - LIGHT_BELOW) / (HEAVY_ABOVE - LIGHT_BELOW)) / 3;
  return Math.min(1, (1 + mmPerHour / HEAVY_ABOVE) / 3);
}
