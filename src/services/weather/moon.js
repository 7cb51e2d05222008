import { DAY, HOUR } from './time.js';

/** Noon on 1 January 2000, from which astronomers count. */
const EPOCH = Date.UTC(2000, 0, 1, 12);
const MONTH = 29.5306 * DAY;

const NAMES = ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'];
const TURNS = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];

/** A turn names the moon for this long to each side. */
const NAMED_FOR = 14 * HOUR;

const sine = (/** @type {number} */ degrees) => Math.sin((degrees * Math.PI) / 180);

/**
 * From 0 at new moon through 0.5 at full moon. It is the mean angle from the sun with its four largest corrections,
 * which is right to about an hour.
 * @param {number} time
 */
export function phaseAt(time) {
  const days = (time - EPOCH) / DAY;
  const [mean, sun, moon] = [
    297.8502 + 12.19074912 * days,
    357.5291 + 0.98560028 * days,
    134.9634 + 13.06499295 * days,
  ];
  const angle =
    mean + 6.289 * sine(moon) - 2.1 * sine(sun) + 1.274 * sine(2 * mean - moon) + 0.658 * sine(2 * mean);
  return (((angle / 360) % 1) + 1) % 1;
}

/**
 * The moon's name, the percentage of it that is lit, and its next full or new moon.
 * @param {number} now
 */
export function moonAt(now) {
  const phase = phaseAt(now);
  const turn = Math.round(phase * 4);
  const isAtTurn = Math.abs(phase - turn / 4) * MONTH <= NAMED_FOR;
  // The turn that names the moon now is not also the next.
  const half = isAtTurn ? Math.floor(turn / 2) + 1 : Math.ceil(phase * 2);
  // The moon's pace varies, so a guess from its mean pace is corrected twice.
  const nearer = (/** @type {number} */ time) =>
    time - (((phaseAt(time) - half / 2 + 2.5) % 1) - 0.5) * MONTH;
  const time = nearer(nearer(now + (half / 2 - phase) * MONTH));
  return {
    phase,
    name: isAtTurn ? TURNS[turn % 4] : NAMES[Math.floor(phase * 4)],
    lit: 50 * (1 - Math.cos(2 * Math.PI * phase)),
    next: { name: TURNS[(half % 2) * 2], time },
  };
}
