// Reads a provider's reply for itself, from the rulings alone. It shares no code with the outlook.
export const [MINUTE, QUARTER, HOUR] = [60_000, 900_000, 3_600_000];

const THUNDER = [95, 96, 97, 99];
const FREEZING = [56, 57, 66, 67];
const SNOW = [71, 73, 75, 77, 85, 86];

export function readReply(reply, now) {
  const offset = reply.utc_offset_seconds * 1000;
  const instantOf = (label) => Date.parse(`${label}Z`) - offset;
  const lookUp = (block) => {
    const positions = new Map(reply[block].time.map((label, index) => [instantOf(label), index]));
    return (name, stamp) => reply[block][name][positions.get(stamp)] ?? null;
  };
  const [stamped, slot] = [lookUp('hourly'), lookUp('minutely_15')];
  const slotAround = (time) => slot('precipitation', (Math.floor(time / QUARTER) + 1) * QUARTER);
  const closing = (name, time) => stamped(name, (Math.floor(time / HOUR) + 1) * HOUR);
  const opening = (name, time) => stamped(name, Math.floor(time / HOUR) * HOUR);
  const minutes = (from, to) =>
    Array.from({ length: Math.ceil((to - from) / MINUTE) }, (_, index) => from + index * MINUTE);
  function hoursIn(from, to) {
    const first = Math.floor(from / HOUR);
    const length = from < to ? Math.ceil(to / HOUR) - first : 0;
    return Array.from({ length }, (_, index) => (first + index) * HOUR);
  }
  const isThisHour = (time) => Math.floor(time / HOUR) === Math.floor(now / HOUR);

  /** Whether a light hour has four dry quarters, so that the hour decides. */
  function isFine(time) {
    const quarters = [0, 1, 2, 3].map((n) => slotAround(Math.floor(time / HOUR) * HOUR + n * QUARTER));
    const amount = closing('precipitation', time);
    return amount >= 0.1 && amount < 0.4 && quarters.every((mm) => mm !== null && mm < 0.1);
  }
  const isLikely = (time) => (closing('precipitation_probability', time) ?? 50) >= 50;

  /** Whether the slots have rain at that minute; null where they do not say. */
  function slotsAreWet(time) {
    if (isFine(time)) return isLikely(time);
    const [mm, before] = [slotAround(time), slotAround(time - QUARTER) ?? 0];
    if (mm === null || mm < 0.1) return mm === null ? null : false;
    const delay = before >= 0.1 ? 0 : Math.min(7.5, (15 * (0.1 - before)) / (mm - before));
    return time % QUARTER >= Math.round(delay + 1e-9) * MINUTE;
  }

  /** Every code that could name what happens at that time. */
  const codesNear = (time, reach = 0) => [
    ...[-reach, 0, reach].map((shift) => closing('weather_code', time + shift)),
    ...([-reach, 0, reach].some((shift) => isThisHour(time + shift)) ? [reply.current.weather_code] : []),
  ];
  const temperaturesNear = (time, reach = 0) =>
    [
      opening('temperature_2m', time - reach),
      opening('temperature_2m', time),
      closing('temperature_2m', time),
      closing('temperature_2m', time + reach),
      ...(time < now + 2 * HOUR ? [reply.current.temperature_2m] : []),
    ].filter((each) => each !== null);

  return {
    instantOf,
    dateOf: (time) => new Date(time + offset).toISOString().slice(0, 10),
    /** An hour on today's clock; 30 is 06:00 tomorrow. */
    at: (hour) => Math.floor((now + offset) / (24 * HOUR)) * 24 * HOUR - offset + hour * HOUR,
    minutes,
    hoursIn,
    stamped,
    closing,
    slotsAreWet,
    summary: (name, date) => reply.daily[name][reply.daily.time.indexOf(date)],

    /** Whether any source has something falling at that minute, and no finer one denies it. */
    mayBeWet(time) {
      const bySlots = slotsAreWet(time);
      if (bySlots || isFine(time)) return true;
      if (bySlots === false && time < now + 2 * HOUR) return false;
      const amount = closing('precipitation', time);
      return (
        amount >= 0.1 ||
        (amount === null && closing('weather_code', time) > 50) ||
        (isThisHour(time) && reply.current.weather_code > 50)
      );
    },

    /** Whether the finest source for that minute has something falling, and it is near or likely. */
    isSurelyWet: (time) =>
      (time < now + 2 * HOUR && slotsAreWet(time)) ||
      (isLikely(time) &&
        (slotsAreWet(time) ?? (time >= now + QUARTER && closing('precipitation', time) >= 0.1))),

    /** Whether a later hour without finer data has an amount, or a chance of 40% or more. */
    isOpenToRain: (time) =>
      time >= now + HOUR &&
      slotsAreWet(time) === null &&
      slotsAreWet(time - HOUR) === null &&
      (closing('precipitation', time) >= 0.1 || closing('precipitation_probability', time) >= 40),

    hasThunderCode: (time) => codesNear(time).some((code) => THUNDER.includes(code)),
    mayFreeze: (time) =>
      codesNear(time, HOUR).some((code) => FREEZING.includes(code)) ||
      temperaturesNear(time, HOUR).some((temp) => temp < 0),
    maySnow: (time) =>
      codesNear(time, HOUR).some((code) => SNOW.includes(code)) ||
      temperaturesNear(time).some((temp) => temp < 0),

    /** The values of a variable at the stamps from one time to another, and the current one if now lies between. */
    values: (name, from, to) =>
      [
        ...hoursIn(from - HOUR + 1, to + HOUR).map((stamp) => stamped(name, stamp)),
        ...(from <= now + HOUR ? [reply.current[name]] : []),
      ].filter((value) => value !== null),

    /** The most that the hours and the slots could hold between them. */
    mostWater: (from, to) =>
      hoursIn(from, to).reduce(
        (sum, hour) =>
          sum +
          (closing('precipitation', hour) ?? 0) +
          [0, 1, 2, 3].reduce((mm, n) => mm + (slotAround(hour + n * QUARTER) ?? 0), 0),
        0,
      ),

    isSunUp: (time) =>
      reply.daily.sunrise.some(
        (rise, day) => instantOf(rise) <= time && time < instantOf(reply.daily.sunset[day]),
      ),
  };
}
