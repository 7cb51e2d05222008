// Every threshold for wet, safe or dangerous. The linter lets a reading be compared with no other figure.
// The units are °C, km/h, millimetres of water, centimetres of snow, percent, hPa and metres.
/** @import { Activity } from '../contract/plans.js' */
import { DAY, HOUR } from './time.js';

export const LIMITS = {
  /** The least amount that makes a quarter hour or an hour wet. */
  wet: 0.1,
  /** Less than this in an hour is drizzle, and can have four quarters that each round to nothing. */
  drizzle: 0.4,
  /** An amount is sure from one chance on. With no amount, rain is possible from the other. */
  sureChance: 50,
  possibleChance: 40,
  /** Under this, thunder comes with little rain. A better time needs a chance that is lower by as much. */
  littleChance: 20,
  /** What rounds to a tenth, and the least chance that a narrow column shows. */
  shown: { amount: 0.05, chance: 10 },

  /** Water an hour from which a fall is moderate, and over which it is heavy. */
  rates: { rain: { moderate: 2.5, heavy: 7.6 }, snow: { moderate: 0.8, heavy: 2 } },
  /** What names daylight hours, is worth a figure, soaks, and floods: in a heavy spell, or in any. */
  rain: { trace: 0.5, some: 1, soaking: 5, downpour: 10, flood: 25 },
  /** What is worth a figure, covers a road, names a day, and closes roads. */
  snow: { some: 0.1, cover: 1, names: 2, deep: 8 },
  /** So much within so long makes an alert. */
  heavy: { rain: { amount: 30, within: 3 * HOUR }, snow: { amount: 10, within: 6 * HOUR } },
  tooWarmForSnow: 6,
  /** Freezing rain that the blend has warmed past this is only possible. */
  tooWarmForIce: 1,

  gust: { gentle: 25, notable: 35, blustery: 40, spoiling: 50, strong: 60, damaging: 90, nearShare: 0.9 },

  /** `hot` and `bitter` go by what it feels like or by the temperature, whichever is further out. */
  heat: { warmNight: 20, muggyDewPoint: 21, hot: 35, dangerous: 40 },
  cold: { chilly: 3, bitter: -20, dangerous: -30 },
  /** On a clear, calm night the ground gets colder than the air. */
  groundFrost: { low: 2, wind: 15 },
  /** Wet roads freeze if it drops below 0 °C this soon after rain, and stay icy for at most so long. */
  icyRoads: { within: 6 * HOUR, lasts: 18 * HOUR },
  /** Differences that people feel, notice from hour to hour, and plan for from day to day. */
  change: { felt: 3, marked: 6, big: 8 },
  idealHigh: 22,
  /** What makes a question's yes: by what it feels like, the UV that can burn, and the shares of sun between four skies. */
  asked: { hot: 28, warm: 20, jacket: 16, coat: 11, cold: 8, someUv: 2.5, sunShares: [0.15, 0.35, 0.65] },

  /** On each index, what the air is over. The steps of both stand for about the same advice. */
  aqi: {
    us: { moderate: 50, poor: 100, bad: 150, dangerous: 200 },
    european: { moderate: 40, poor: 60, bad: 80, dangerous: 100 },
  },
  /** A monitor and the model that are so many points of the US AQI apart do not see the same air. */
  airApart: 50,
  /** The last count of each kind that is low, moderate and high. After MeteoSwiss, with its ash for the olive. */
  pollen: {
    alder: [10, 69, 249],
    birch: [10, 69, 299],
    grass: [19, 49, 149],
    mugwort: [5, 14, 49],
    olive: [10, 99, 349],
    ragweed: [5, 10, 39],
  },
  /** A change in three hours that is a trend, and a fast one. Over a day, what is worth telling, and what people feel. */
  pressure: { trend: 1, fast: 3.6, marked: 3, felt: 8 },
  /** In fog, one sees no further than this. */
  fogVisibility: 1000,
  /** From this speed on a wind's direction matters. It is with or against within one angle, and goes round by the other. */
  direction: { from: 8, along: 56, turn: 45 },
  /** The index that rounds to the first of "High". */
  highUv: 5.5,

  /** Scores. Under `unstable` points from CAPE and lift, the air is too stable for storms whatever the shear adds. */
  storm: { unstable: 10, elevated: 25, high: 50, severe: 75 },

  /** A hazard does not end where its data does. It goes on as possible for this long. */
  goesOn: { air: 3 * DAY, instability: 3 * DAY, radar: HOUR },

  /** What makes the cheap request for alerts err toward yes. A millimetre of water usually makes 0.7 cm of snow. */
  suspicion: { someCape: 100, worstLift: -6, degreesBetweenHours: 2, shareOfHeavy: 0.8, snowPerWater: 1 },
};

/** @typedef {[mixed: number, poor: number]} Limit A plan is Mixed from the first figure on, and Poor from the second. */

/**
 * @typedef {object} ActivityLimits
 * @property {Limit} rain An hour, at its heaviest. From 0, any that falls is at least Mixed.
 * @property {Limit | null} snow Likewise. Null where snow is welcome.
 * @property {Limit} gust
 * @property {Limit} [calm] The wind at its lightest, going down.
 * @property {Limit} heat What it feels like.
 * @property {Limit} cold The same, going down.
 * @property {boolean} [mindsFog]
 * @property {boolean} [mindsFrost] Also in the night that follows.
 */

/** @type {Record<Activity, ActivityLimits>} */
// prettier-ignore
export const ACTIVITY_LIMITS = {
  run:     { rain: [0, 2.5], snow: [0, 1],   gust: [45, 65], heat: [27, 33], cold: [-5, -15] },
  ride:    { rain: [0, 1],   snow: [0, 0],   gust: [35, 50], heat: [30, 35], cold: [2, -8],    mindsFog: true },
  commute: { rain: [0, 4],   snow: [0, 1],   gust: [55, 75], heat: [33, 38], cold: [-10, -20], mindsFog: true },
  walk:    { rain: [0, 2.5], snow: [0, 2],   gust: [45, 65], heat: [30, 35], cold: [-5, -15] },
  event:   { rain: [0, 1],   snow: [0, 0.5], gust: [40, 60], heat: [31, 35], cold: [8, 0] },
  garden:  { rain: [0, 2.5], snow: [0, 0],   gust: [45, 65], heat: [30, 35], cold: [3, -5],    mindsFrost: true },
  ski:     { rain: [0, 0.5], snow: null,     gust: [45, 65], heat: [5, 12],  cold: [-15, -25], mindsFog: true },
  field:   { rain: [0, 4],   snow: [0, 1],   gust: [45, 65], heat: [29, 34], cold: [0, -10],   mindsFog: true },
  sail:    { rain: [0, 7.5], snow: [0, 0.5], gust: [46, 61], heat: [33, 38], cold: [3, -5],    mindsFog: true, calm: [11, 6] },
};

/**
 * The least and the most that a user may make each limit. No choice lets dangerous weather pass as less than Poor.
 * @type {Record<keyof import('../contract/plans.js').OwnLimits, [least: number, most: number]>}
 */
export const LIMIT_RANGES = {
  rain: [0, LIMITS.rates.rain.heavy],
  snow: [0, 3],
  gust: [10, LIMITS.gust.damaging],
  calm: [1, 60],
  heat: [-5, LIMITS.heat.dangerous],
  cold: [LIMITS.cold.dangerous, 25],
};
