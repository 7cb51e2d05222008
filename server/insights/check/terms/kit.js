/** @import { Figure, Hazard, Measure, Test } from '../../../../src/services/weather/insights/types.js' */

/** A test that has no span yet. @typedef {Omit<Test, 'from' | 'to'>} Bound */

/** Every entry must hold; of a nested list, any one. @typedef {(Bound | Bound[])[]} Meaning */

/**
 * A way of saying something about the weather. In a list of terms, the longer phrases come first.
 * @typedef {object} Term
 * @property {RegExp} pattern
 * @property {Meaning | null} yes Null if the forecast can never support it.
 * @property {Meaning} [no] When negated. Without it, the opposite of the first entry of `yes`.
 * @property {Meaning} [maybe] When hedged, if that asks less.
 * @property {Meaning} [likely] When called likely, if that asks less.
 * @property {Meaning} [surely] When promised, if that asks more.
 * @property {Hazard[]} [covers] What it warns of.
 * @property {[measure: Measure, by: number]} [changes] What falls when it ends and rises when it starts.
 * @property {'fall' | 'dry' | 'storm' | 'advice' | 'opinion' | 'trend'} [family]
 * @property {Meaning} [tomorrow] When said of tomorrow, if it then compares with today.
 * @property {Meaning} [inPart] When said of one part of the day, if that asks less.
 * @property {[Figure, Meaning]} [quoted] When the clause gives this figure, which is right by construction.
 * @property {boolean} [isTopic] It only names what the rest of the clause is about.
 * @property {Meaning} [atOnset] What must hold at the very time named as its start.
 */

/** At some time it reaches this. @param {Measure} of @returns {Bound} */
export const some = (of, atLeast = 1) => ({ of, take: 'max', atLeast });

/** It never passes this. @param {Measure} of @returns {Bound} */
export const never = (of, atMost = 0) => ({ of, take: 'max', atMost });

/** At some time it is down to this. @param {Measure} of @param {number} atMost @returns {Bound} */
export const dips = (of, atMost) => ({ of, take: 'min', atMost });

/** It is never under this. @param {Measure} of @param {number} atLeast @returns {Bound} */
export const always = (of, atLeast) => ({ of, take: 'min', atLeast });

/** @param {Measure} of @param {{ atLeast?: number, atMost?: number }} range @returns {Bound} */
export const mostly = (of, range) => ({ of, take: 'mean', ...range });

/** @param {Measure} of @param {'rise' | 'drop'} take @param {number} atLeast @returns {Bound} */
export const moves = (of, take, atLeast) => ({ of, take, atLeast });

/** @param {Bound} bound @returns {Bound} */
export const byDay = (bound) => ({ ...bound, byDay: true });

const ADVERBS =
  'very|quite|fairly|rather|pretty|mostly|mainly|generally|relatively|really|so|too|a bit|still|only|just|also|dangerously|extremely|increasingly|particularly|especially|largely|unusually|noticeably|seriously|exceptionally';
const LINKS = `${ADVERBS}|is|are|be|been|being|will|to|at|a|an|it|looks?|looking|seems?|stay(?:s|ing)?|remain(?:s|ing)?|turn(?:s|ing)?|becom(?:es?|ing)|get(?:s|ting)?|grow(?:s|ing)?|feel(?:s|ing)?|run(?:s|ning)?|sits?|ris(?:es?|ing)|reach(?:es|ing)?|climb(?:s|ing)?|peak(?:s|ing)?|rated|expected|forecast|set|levels?|index|values?|readings?|the|in|on|overall|here|should|continues?|hold(?:s|ing)?|considered|currently|somewhat|slightly|of|main|real|big|biggest`;

export const CONCERN = 'concern|problem|issue|worry';

/** A noun with its adjective on either side: "light winds" or "winds stay light". @param {string} noun @param {string} grades */
export const graded = (noun, grades) =>
  `(?:${grades}) (?:${noun})|(?:${noun})(?:'s)? (?:(?:${LINKS}) ){0,5}(?:${grades})(?! (?:of|near|around)\\b)`;
