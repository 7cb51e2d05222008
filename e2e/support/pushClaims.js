// What the figures of a pushed briefing claim: they are Home's, and lie within what the reply holds.
import { isAmong } from './claimParts.js';

const isBetween = (temp, from, to, world) =>
  temp === null ||
  isAmong(temp, 'temperature_2m', Math.max(world.now, world.oracle.at(from)), world.oracle.at(to), world);

export const PUSH_CLAIMS = {
  todayFigures: (
    { high, low, odds },
    {
      home: {
        days: [today],
      },
    },
  ) => high === today.high && low === today.low && odds.chance === today.chance,

  restFigures: ({ high, low }, world) => isBetween(high, 0, 24, world) && isBetween(low, 0, 24, world),

  nightAndTomorrow({ date, low, morning, high, odds }, world) {
    const ahead = world.now < world.oracle.at(5) ? 0 : 1;
    const day = world.home.days[ahead];
    return (
      date === day.date &&
      high === day.high &&
      odds.chance === day.chance &&
      isBetween(low, 24 * ahead - 6, 24 * ahead + 8, world) &&
      isBetween(morning.low, 24 * ahead + 7, 24 * ahead + 9, world)
    );
  },
};
