/** @import { Kind } from '../../contract/insights.js' */
/** @import { Scene } from './scene.js' */
/** @import { Statement } from './types.js' */
import { DAY, HOUR } from '../time.js';
import { AIR } from './catalogue/air.js';
import { CALM } from './catalogue/calm.js';
import { DAY_NOTE } from './catalogue/day.js';
import { OFFICIAL, OFFICIAL_ON_HOME, OFFICIAL_STORM } from './catalogue/official.js';
import { PLANS } from './catalogue/plans.js';
import { EVENING_FIGURES, MORNING_FIGURES } from './catalogue/pushed.js';
import { PUSHED_RAIN, RAIN } from './catalogue/rain.js';
import { STORM_CARD } from './catalogue/stormCard.js';
import { STORMS } from './catalogue/storms.js';
import { WEEK } from './catalogue/week.js';
import { WINTER } from './catalogue/winter.js';

/**
 * @typedef {object} KindOfText
 * @property {string} purpose What the model is told that the text is for.
 * @property {Record<string, Statement<any>>} statements
 * @property {number} reach How far ahead it looks.
 * @property {number} maxStatements What is required may go past this, and past the length.
 * @property {number} maxLength In characters, without advice.
 * @property {number} usualLength What code aims for.
 * @property {number} life How long a model's composition is reused.
 * @property {boolean} keepsLast Whether an expired composition that is still true stands in when no new one can be had.
 * @property {(scene: Scene) => boolean} isWorthAsking Whether a model has anything to choose.
 */

const WEATHER = { ...PLANS, ...STORMS, ...WINTER, ...RAIN, ...AIR, ...CALM };

/** These would repeat a push's figures, or only fill a card. */
const NOT_PUSHED = ['dryUntilTomorrow', 'coldStartTomorrow', 'warmNight', 'skyOnly', 'tooLittleData'];

const PUSHED = {
  ...OFFICIAL,
  ...Object.fromEntries(Object.entries(WEATHER).filter(([id]) => !NOT_PUSHED.includes(id))),
  ...PUSHED_RAIN,
};

/** The server pays for these, and a lock screen shows about four lines of one. */
const PUSH_LIMITS = {
  reach: DAY,
  maxStatements: 3,
  maxLength: 260,
  usualLength: 200,
  life: 3 * HOUR,
  keepsLast: false,
  isWorthAsking: () => true,
};

/** @type {Record<Kind, KindOfText>} */
export const KINDS = {
  briefing: {
    purpose:
      'The briefing on the main screen. Cards beside it already show the present temperature, the high, the low and ' +
      'the next two hours of rain. Add what they lack: the next time that this person goes out, the biggest event, ' +
      'what changes, and what to do about it.',
    statements: { ...OFFICIAL_ON_HOME, ...WEATHER },
    reach: DAY,
    maxStatements: 3,
    maxLength: 220,
    usualLength: 140,
    life: 3 * HOUR,
    keepsLast: true,
    isWorthAsking: () => true,
  },
  storm: {
    purpose:
      'The storm card, whose title already gives the level and its peak. Say how real the risk is, and why.',
    statements: { ...OFFICIAL_STORM, ...STORM_CARD },
    reach: 12 * HOUR,
    maxStatements: 3,
    maxLength: 260,
    usualLength: 230,
    life: 3 * HOUR,
    keepsLast: false,
    isWorthAsking: ({ storm }) => storm.thunder !== undefined || (storm.peak?.level ?? 'low') !== 'low',
  },
  day: {
    purpose:
      'The note on one day. Its screen already shows the high, the low, amounts, wind, UV and every hour. Say what ' +
      'kind of day it is, how it compares, and how to plan around it.',
    statements: { ...OFFICIAL, ...DAY_NOTE },
    reach: DAY,
    maxStatements: 3,
    maxLength: 240,
    usualLength: 140,
    life: 3 * HOUR,
    keepsLast: true,
    isWorthAsking: ({ day }) => day !== undefined,
  },
  weekly: {
    purpose:
      'The summary of seven days, above a list of them. Pick out the days that matter for making plans.',
    statements: { ...OFFICIAL, ...WEEK },
    reach: 7 * DAY,
    maxStatements: 6,
    maxLength: 380,
    usualLength: 260,
    life: 3 * HOUR,
    keepsLast: true,
    isWorthAsking: ({ week }) => week.length > 0,
  },
  morning: {
    purpose:
      'A notification at the start of the day. After its figures, add what most changes how to spend today.',
    statements: { ...MORNING_FIGURES, ...PUSHED },
    ...PUSH_LIMITS,
  },
  evening: {
    purpose:
      'A notification in the evening. After its figures, add what to prepare for tonight and tomorrow morning.',
    statements: { ...EVENING_FIGURES, ...PUSHED },
    ...PUSH_LIMITS,
  },
};
