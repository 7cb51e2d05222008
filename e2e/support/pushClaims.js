// What the opening figures of a pushed briefing claim: they are Home's, and lie within what the reply holds.
import { HOUR } from './oracle.js';

const DAY = 24 * HOUR;

/** A figure may lie between two stamps, but not beyond them all. */
const isAmong = (temp, values) =>
  temp === null || (Math.min(...values) <= temp && temp <= Math.max(...values));

/** A chance is the day's own, and is left out only where rain or snow is forecast in spite of it. */
function hasChanceOf(day, words) {
  const percent = /(\d+)% chance/.exec(words)?.[1];
  const falls = day.rain + day.snow > 0;
  if (percent) return Number(percent) === Math.round(day.chance) && (!falls || day.chance >= 20);
  return / to come/.test(words) ? falls : day.chance === null;
}

export const PUSH_CLAIMS = {
  todayFigures({ high, low, day, all }, { home, oracle, now }) {
    const [today] = home.days;
    const rest = oracle.values('temperature_2m', now, (Math.floor(now / DAY) + 1) * DAY);
    const areRight =
      day === 'today' ? high === today.high && low === today.low : isAmong(high, rest) && isAmong(low, rest);
    return areRight && hasChanceOf(today, all);
  },

  nightAndTomorrow({ low, early, high, day, later }, { home, oracle, now }) {
    const ahead = day === 'today' ? 0 : 1;
    const midnight = (Math.floor(now / DAY) + ahead) * DAY;
    const between = (from, to) =>
      oracle.values('temperature_2m', Math.max(now, midnight + from * HOUR), midnight + to * HOUR);
    return (
      now % DAY < 5 * HOUR === (day === 'today') &&
      (low === null || low === home.night.low || (now % DAY < 8 * HOUR && day === 'tomorrow')) &&
      isAmong(low, between(-6, 8)) &&
      isAmong(early, between(7, 9)) &&
      high === home.days[ahead].high &&
      hasChanceOf(home.days[ahead], later)
    );
  },
};
