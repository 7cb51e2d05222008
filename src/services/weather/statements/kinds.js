/** @import { Kind } from '../../contract/insights.js' */
/** @import { Scene } from './scene.js' */
/** @import { Statement } from './types.js' */
import { DAY, HOUR } from '../time.js';
import { AHEAD } from './catalogue/ahead.js';
import { AIR } from './catalogue/air.js';
import { COLD } from './catalogue/cold.js';
import { DAY_HAZARDS } from './catalogue/dayHazards.js';
import { DAY_NOTE } from './catalogue/dayNote.js';
import { DAY_RAIN } from './catalogue/dayRain.js';
import { DRY } from './catalogue/dry.js';
import { OFFICIAL, OFFICIAL_STORM } from './catalogue/official.js';
import { PLANS } from './catalogue/plans.js';
import { EVENING_FIGURES, MORNING_FIGURES } from './catalogue/pushed.js';
import { PUSHED_RAIN, RAIN } from './catalogue/rain.js';
import { SKY } from './catalogue/sky.js';
import { SNOW_AND_ICE } from './catalogue/snowAndIce.js';
import { STORM_CARD } from './catalogue/stormCard.js';
import { THUNDER_AND_WIND } from './catalogue/thunderAndWind.js';
import { WARMTH } from './catalogue/warmth.js';
import { WEEKEND } from './catalogue/weekend.js';
import { WEEK_HAZARDS } from './catalogue/weekHazards.js';
import { WEEKLY } from './catalogue/weekly.js';

/**
 * @typedef {object} KindOfText
 * @property {string} purpose What the model is told that the text is for.
 * @property {Record<string, Statement<any>>} statements
 * @property {number} reach How far ahead it looks.
 * @property {number} maxStatements What is required may go past this, and past the length.
 * @property {number} maxAdvice
 * @property {number} maxLength In characters.
 * @property {number} usualLength What code aims for.
 * @property {number} life How long a model's composition is reused.
 * @property {boolean} keepsLast Whether an expired composition that is still true stands in when no new one can be had.
 * @property {(scene: Scene) => boolean} isWorthAsking Whether a model has anything to choose.
 */

const BRIEFING = {
  ...OFFICIAL,
  ...PLANS,
  ...THUNDER_AND_WIND,
  ...SNOW_AND_ICE,
  ...RAIN,
  ...DRY,
  ...COLD,
  ...WARMTH,
  ...AIR,
  ...SKY,
  ...AHEAD,
};

/** These would repeat a push's opening figures, or point to a screen. */
const NOT_PUSHED = [
  'nothingMore',
  'sameTomorrow',
  'mildStartTomorrow',
  'coldStartTomorrow',
  'wetStartTomorrow',
];

const PUSHED = {
  ...Object.fromEntries(Object.entries(BRIEFING).filter(([id]) => !NOT_PUSHED.includes(id))),
  ...PUSHED_RAIN,
};

/** The server pays for these, and a lock screen shows about four lines of one. */
const PUSH_LIMITS = {
  reach: DAY,
  maxStatements: 3,
  maxAdvice: 1,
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
    statements: BRIEFING,
    reach: DAY,
    maxStatements: 3,
    maxAdvice: 2,
    maxLength: 280,
    usualLength: 175,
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
    maxAdvice: 1,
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
    statements: { ...OFFICIAL, ...DAY_HAZARDS, ...DAY_RAIN, ...DAY_NOTE },
    reach: DAY,
    maxStatements: 3,
    maxAdvice: 2,
    maxLength: 240,
    usualLength: 170,
    life: 3 * HOUR,
    keepsLast: true,
    isWorthAsking: ({ day }) => day !== undefined,
  },
  weekly: {
    purpose:
      'The summary of seven days, above a list of them. Pick out the days that matter for making plans.',
    statements: { ...OFFICIAL, ...WEEK_HAZARDS, ...WEEKLY, ...WEEKEND },
    reach: 7 * DAY,
    maxStatements: 6,
    maxAdvice: 2,
    maxLength: 460,
    usualLength: 380,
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
