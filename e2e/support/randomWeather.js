import { constructedReply } from './forecasts.js';

/** Numbers from 0 to 1 that depend only on the seed. */
export function seeded(seed) {
  let state = seed;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    const mixed = Math.imul(state ^ (state >>> 15), state | 1);
    return (((mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61)) ^ mixed) >>> 0) / 2 ** 32;
  };
  return Object.assign(next, {
    pick: (items) => items[Math.floor(next() * items.length)],
    between: (low, high) => low + next() * (high - low),
  });
}

const tenths = (value) => Math.round(value * 10) / 10;
const WET_CODES = [51, 56, 61, 61, 63, 65, 66, 71, 71, 75, 80, 95, 96];
const SKIES = [0, 0, 0, 1, 2, 3, 3, 45];

/** With their January offsets in hours. Seven, so that each meets every hour of the day. */
const ZONES = Object.entries({
  UTC: 0,
  'America/Denver': -7,
  'Asia/Tokyo': 9,
  'Europe/Berlin': 1,
  'Pacific/Auckland': 13,
  'Pacific/Honolulu': -10,
  'America/Sao_Paulo': -3,
});

/**
 * A provider's reply in one of several zones, at any hour and minute. Its codes, slots and current values are often at odds with each
 * other, and some of it may be missing.
 */
export function randomForecast(seed) {
  const random = seeded(seed);
  const [timezone, offset] = ZONES[seed % ZONES.length];
  const midnight = Date.parse('2027-01-05T00:00Z') - offset * 3_600_000;
  const now = midnight + (seed % 24) * 3_600_000 + Math.floor(random() * 60) * 60_000;
  const [mean, swing, drift] = [
    random.pick([-22, -6, -1, 2, 6, 14, 14, 20, 26, 32]),
    random.between(0, 8),
    random.pick([0, 0, 0, -0.7, 0.25]),
  ];
  const [wetness, oddness, gaps] = [
    random.pick([0, 0, 0.02, 0.06, 0.3]),
    random.pick([0, 0, 0.03, 0.3]),
    random.pick([0, 0, 0, 0.05]),
  ];
  const [chill, sunniness, energy] = [
    random.pick([-3, 1, 1, 6]),
    random.pick([0, 9]),
    random.pick([0, 0, 0, 900, 2600]),
  ];
  const maybe = (value) => (random() < gaps ? null : value);
  let [code, amount, chance, sky, gust] = [null, 0, 0, random.pick(SKIES), random.pick([10, 10, 25, 45])];

  const hours = Array.from({ length: 8 * 24 }, (_, index) => {
    if (code === null ? random() < wetness : random() < 0.25) {
      [code, amount] =
        code === null ? [random.pick(WET_CODES), random.pick([0.1, 0.3, 1, 3, 12])] : [null, 0];
      chance = random.pick([90, 90, 90, 50, 30]);
    }
    if (random() < 0.06) sky = random.pick(SKIES);
    if (random() < 0.03) gust = random.pick([10, 10, 25, 45, 70, 100]);
    const temp = tenths(mean + swing * Math.cos(((index - 15) * Math.PI) / 12) + drift * Math.min(index, 40));
    return {
      temperature_2m: maybe(temp),
      apparent_temperature: maybe(temp - chill),
      precipitation: maybe(random() < oddness ? random.pick([0, 0.2, 2]) : amount),
      precipitation_probability: maybe(code ? chance : random.pick([0, 0, 0, 0, 10, wetness ? 60 : 0])),
      weather_code: maybe(random() < oddness ? random.pick([...WET_CODES, ...SKIES]) : (code ?? sky)),
      wind_gusts_10m: maybe(gust),
      wind_speed_80m: gust,
      uv_index: index % 24 >= 11 && index % 24 <= 14 ? sunniness : 0,
      cape: energy,
      lifted_index: energy ? -4 : 5,
    };
  });

  const quarter = Math.floor(now / 900_000) * 900_000;
  const shift = random.pick([0, 0, 2, -3]);
  function slots(minutes) {
    const closing = Math.ceil((quarter + (minutes + 15 * shift) * 60_000 - midnight) / 3_600_000);
    return maybe(
      random() < oddness ? random.pick([0, 0.1, 1.5]) : tenths((hours[closing]?.precipitation ?? 0) / 4),
    );
  }
  const polar = random() < 0.04 && random.pick([0, 1]);
  const dateOf = (day) => `2027-01-${String(5 + day).padStart(2, '0')}T00:00`;
  const reply = constructedReply({
    now,
    timezone,
    hasYesterday: true,
    days: 8,
    slotCount: random.pick([32, 32, 32, 32, 5, 0]),
    hourly: ({ hour, day }) => hours[(day * 24 + hour + hours.length) % hours.length],
    slots,
    daily: (day) => (polar === false ? {} : { sunrise: dateOf(day), sunset: dateOf(day + polar) }),
    current: {
      ...(random() < 0.25 && { weather_code: random.pick([...WET_CODES, ...SKIES]) }),
      ...(polar !== false && { is_day: polar }),
      relative_humidity_2m: random.pick([12, 55, 90]),
      dew_point_2m: random.pick([5, 22]),
    },
  });
  return { reply, now, aqi: random.pick([20, 20, 20, 70, 120, 170, 400]), random };
}
