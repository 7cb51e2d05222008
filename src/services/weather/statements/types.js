/** @import { DayDetail } from '../outlook/dayDetail.js' */
/** @import { Scene } from './scene.js' */

/**
 * What a statement found: figures, times and ids, and never words. `at` is when it happens, if not now.
 * @typedef {{ at?: number } & Record<string, unknown>} Facts
 */

/**
 * What to do about a statement, where that changes what someone does.
 * @template {Facts} Found
 * @typedef {object} Advice
 * @property {string} says A sentence.
 * @property {(facts: Found, scene: Scene) => unknown} [when] Without it, whenever the statement is true.
 * @property {string} [audience] Only a model that has been told of such a reader picks it.
 */

/**
 * Something that can be true of the weather. Each wording is whole, and must hold whenever `find` gives facts.
 * `{low:temp}` stands for a fact in one of the formats of fill.js.
 * @template {Facts} Found
 * @typedef {object} Statement
 * @property {string} topic A text says one thing about each topic, besides what is required.
 * @property {number} rank From 0 to 100: how much it matters to a reader of whom nothing is known.
 * @property {'good' | 'bad' | 'plain'} tone Good news is not offered beside a hazard.
 * @property {(scene: Scene) => Found | false | 0 | null | undefined} find
 * @property {string[]} says
 * @property {Record<string, Advice<Found>>} [advice] The first that applies is the default.
 * @property {boolean} [isHazard] It must be said, and first.
 * @property {(facts: Found, scene: Scene) => unknown} [isRequired] It must be said.
 * @property {boolean} [doubtsStorms] It is never said beside an official warning of one.
 * @property {boolean} [leads] It must be said, and before all but hazards.
 * @property {string} [audience]
 */

/**
 * A statement that is true now, with the advice that applies.
 * @typedef {object} Offered
 * @property {string} id
 * @property {Statement<any>} statement
 * @property {Facts} facts
 * @property {boolean} isRequired
 * @property {string[]} advice
 */

/**
 * All that a text of one kind may say, by falling rank.
 * @typedef {{ kind: import('../../contract/insights.js').Kind, scene: Scene, statements: Offered[] }} Offer
 */

/**
 * Lets the type checker infer each statement's own facts.
 * @template {Facts} Found
 * @param {Statement<Found>} rule
 */
export const statement = (rule) => rule;

/**
 * @template {Facts} Found
 * @param {Omit<Statement<Found>, 'tone'>} rule
 * @returns {Statement<Found>}
 */
export const hazard = (rule) => ({ ...rule, tone: 'bad', isHazard: true });

/**
 * A statement about the day that a note is for.
 * @template {Facts} Found
 * @param {Omit<Statement<Found>, 'find'> & { find: (day: DayDetail, scene: Scene) => Found | false | 0 | null | undefined }} rule
 * @returns {Statement<Found>}
 */
export const dayStatement = (rule) => ({
  ...rule,
  find: (scene) => scene.day && rule.find(scene.day, scene),
});

export const always = () => true;
