/** @import { Account } from '../../contract/account.js' */
/** @import { Alert, Hazard, Outcome } from '../../contract/alerts.js' */
/** @import { Point, Zone } from '../../contract/fields.js' */
/** @import { Composition } from '../../contract/insights.js' */
/** @import { Level } from '../../contract/plans.js' */
/** @import { RainFacts } from '../alerts/rainSoon.js' */

/**
 * What each source knows of its subject. It has no words, so that it can be worded as it leaves.
 * @typedef {object} FactsOf
 * @property {Hazard} hazard
 * @property {NonNullable<Alert['warning']> & { digest?: string }} warning The digest changes with any of the rest.
 * @property {NonNullable<Alert['planChange']> & { seen: Level }} planChange `seen` is what its user saw in the app.
 * @property {RainFacts} rain
 * @property {{ composition: Composition | null, chosenAt: number }} briefing
 */

/** @typedef {keyof FactsOf} NoticeSource */
/** @typedef {{ [Source in NoticeSource]: { source: Source, facts: FactsOf[Source] } }[NoticeSource]} Content */

/**
 * How bad something is. Each measure is a number that rises as it gets worse.
 * @typedef {Record<string, number>} Grade
 */

/**
 * What a source holds to be true at a place now.
 * @typedef {Content & StatedFields} Stated
 * @typedef {object} StatedFields
 * @property {string} subject A type of hazard, an agency's warning, a plan, rain, or a kind of briefing.
 * @property {string} [spell] Which occurrence of the subject it is. Without one, its time decides that.
 * @property {number} start
 * @property {number} end After this, there is nothing to tell.
 * @property {boolean} [onlyFollows] It keeps a notice up to date, but begins none.
 */

/**
 * What was stated, as it is kept. Those of hazards, warnings and plans are the inbox.
 * @typedef {Content & Point & NoticeFields} Notice
 * @typedef {object} NoticeFields
 * @property {number} id
 * @property {string} userId
 * @property {string} placeId
 * @property {string} placeName With `revision`, `lat` and `lon`: the place as it was when this was last stated.
 * @property {number} revision
 * @property {string} subject
 * @property {string} spell
 * @property {number} start
 * @property {number} end
 * @property {Grade} firstGrade
 * @property {Outcome | null} outcome
 * @property {number} createdAt
 */

/**
 * A notice as it stood when FCM accepted a push about it for one phone.
 * @typedef {Pick<Notice, 'source' | 'subject' | 'spell' | 'placeId' | 'revision' | 'lat' | 'lon' | 'start' | 'end'> & ToldFields} Told
 * @typedef {object} ToldFields
 * @property {Grade} grade
 * @property {number} at
 * @property {number} keepUntil
 * @property {boolean} [isBorrowed] The push was about a place close by.
 */

/**
 * @typedef {Point & { id: string, userId: string, name: string, revision: number, isDeviceLocation: boolean,
 *   alertsEnabled: boolean }} NoticePlace
 */

/**
 * Someone who may be told, on one of their phones.
 * @typedef {object} Recipient
 * @property {Pick<Account, import('../../contract/account.js').Switch | 'morningTime' | 'eveningTime' | 'rainSoon'>} settings
 * @property {Zone} zone Of their own clock.
 * @property {NoticePlace[]} places In their order.
 * @property {number} since When they signed in on this phone.
 * @property {Told[]} told Oldest first.
 */

export {};
