// The app imports this file at run time. It takes only types from the others, so that zod stays out of its bundle.

export const MAX_PLACES = 50;
export const PLACE_LIMIT_MESSAGE = `Limit of ${MAX_PLACES} places reached`;
export const DUPLICATE_METRES = 500;
export const MOVE_METRES = 1000;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_TEXT_LENGTH = 120;
export const MAX_NOTE_LENGTH = 300;
export const MAX_QUESTION_LENGTH = 200;

export const MAX_PLANS = 20;
export const PLAN_LIMIT_MESSAGE = `Limit of ${MAX_PLANS} plans reached. Delete one to make another.`;
export const MAX_PLAN_NAME = 40;
export const PLAN_NAME_MESSAGE = `A name has at most ${MAX_PLAN_NAME} characters`;

/** How long a forecast is fresh, in milliseconds from the provider's fetch. */
export const FRESH_FOR = 15 * 60_000;

/** A widget makes do with a forecast of this age, since it asks all day and each new one is paid for. */
export const WIDGET_AGE = 3 * 60 * 60_000;

/** How often a subscription may move to another account, and within how many days. */
export const MOVES = { count: 3, days: 30 };

/** The product ids of the two plans, which are the same in both stores. */
export const PLANS = /** @type {const} */ ({ annual: 'aiweather.annual', monthly: 'aiweather.monthly' });

/** @param {string} productId */
export const isPlanId = (productId) => Object.values(PLANS).some((plan) => plan === productId);

/** The App Link by which Apple's web flow returns to the Android app. */
export const HAND_BACK_PATH = '/signed-in';

/** The request header in which the app names its version. */
export const VERSION_HEADER = 'app-version';

export const DEFAULT_TIMES = /** @type {const} */ ({ morningTime: '07:00', eveningTime: '20:00' });

export const DEFAULT_SWITCHES = {
  pushWarnings: true,
  pushAdvisories: false,
  pushThunder: true,
  pushIce: true,
  pushWind: true,
  pushHeavy: true,
  pushExtremes: false,
};

/** How many days an inbox entry is kept. */
export const INBOX_DAYS = 30;

/**
 * Android's notification channels: one for each kind of push, and one for alerts that make no sound. The app makes
 * them, and each push names one.
 */
export const CHANNELS = /** @type {const} */ ({
  warning: { name: 'Official warnings', importance: 'MAX' },
  alert: { name: 'Severe weather', importance: 'HIGH' },
  quiet: { name: 'Alerts without sound', importance: 'LOW' },
  rain: { name: 'Rain soon', importance: 'HIGH' },
  plan: { name: 'Changes to plans', importance: 'DEFAULT' },
  morning: { name: 'Morning briefing', importance: 'DEFAULT' },
  evening: { name: 'Evening briefing', importance: 'DEFAULT' },
  test: { name: 'Test notifications', importance: 'DEFAULT' },
});

/** Radar whose newest frame is older says nothing about now. */
export const RADAR_FRESH_FOR = 20 * 60_000;

/** The map's zooms. Radar has no more detail than at `sharpest`, where a pixel is about 1 km. */
export const ZOOMS = { widest: 5, sharpest: 7, closest: 10 };

export const DEFAULT_RAIN_HOURS = { from: '07:00', to: '22:00' };
