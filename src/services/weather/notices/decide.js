// The one place that compares what is true with what a phone has been told.
/** @import { Zone } from '../../contract/fields.js' */
/** @import { Notice, NoticePlace, Recipient, Told } from './types.js' */
import { isWithinHours } from '../alerts/rainSoon.js';
import { lowest } from '../outlook/runs.js';
import { addDays, clockOn, DAY, HOUR, localDate, localHour } from '../time.js';
import { isAbout, isAlwaysPushed } from '../warnings.js';
import {
  gradeOf,
  hasSameWeather,
  isClearlyWorse,
  isOneSpell,
  isOpen,
  isSameRegion,
  isSwitchedOn,
  URGENCY,
  urgencyOf,
  VERDICTS,
} from './kinds.js';

/** By the user's own clock. */
const NIGHT = { from: 22, to: 7 };

/** At night, what starts later than this can be read in the morning. */
const SILENT_BEYOND = 3 * HOUR;

/** A separate spell of a hazard waits this long after the last push about it. */
const HAZARD_PAUSE = 6 * HOUR;
const BRIEFING_PAUSE = 3 * HOUR;
const PLANS = { mostADay: 2, wakesWithin: 2 * HOUR };

/** An official warning stands in for our own alert if it leaves no more than this of the hazard uncovered. */
export const MOST_UNCOVERED = HOUR;

/** After its end. It outlasts the gap between two hot days, and a flight into yesterday. */
const REMEMBERED_FOR = 2 * DAY;

const NEVER = Infinity;

/**
 * When the user's night ends, or now if it is day.
 * @param {number} now
 * @param {Zone} zone
 */
function morningAfter(now, zone) {
  const hour = localHour(now, zone);
  if (hour >= NIGHT.to && hour < NIGHT.from) return now;
  return clockOn(addDays(localDate(now, zone), hour < NIGHT.to ? 0 : 1), zone)(NIGHT.to);
}

/**
 * From when a change to a plan may be pushed.
 * @param {number} start The plan's.
 * @param {Zone} zone The user's.
 * @param {number} now
 */
export const planPushTime = (start, zone, now) =>
  Math.max(now, Math.min(morningAfter(now, zone), start - PLANS.wakesWithin));

/**
 * Whether the user wants to hear of it on this phone.
 * @param {Notice} notice
 * @param {NoticePlace} place
 * @param {Recipient} recipient
 * @param {number} now
 */
function isWanted(notice, place, { settings, zone, since }, now) {
  const { source, subject } = notice;
  // Neither is a danger, and someone who has just signed in has the app before them.
  if (source === 'planChange') return notice.createdAt >= since;
  if (source === 'briefing')
    return (
      notice.createdAt >= since && settings[subject === 'morning' ? 'morningTime' : 'eveningTime'] !== null
    );
  // The device's place has moved on, and its source has yet to look at the new position.
  if (notice.revision !== place.revision && !hasSameWeather(notice, place)) return false;
  if (source !== 'rain') return place.alertsEnabled && isSwitchedOn(notice, settings);
  const choice = settings.rainSoon;
  return notice.start > now && choice?.placeId === place.id && isWithinHours(choice, zone, now);
}

/**
 * Whether a push was about the weather at this place.
 * @param {Told} told
 * @param {NoticePlace} place
 * @param {NoticePlace[]} places
 */
function reaches(told, place, places) {
  // A warning has an id of its own, and so is the same one wherever the phone is within it.
  if (told.placeId === place.id) return told.source === 'warning' || isSameRegion(told, place);
  const other = places.find(({ id }) => id === told.placeId);
  if (!other || told.isBorrowed || other.isDeviceLocation === place.isDeviceLocation) return false;
  return hasSameWeather(other.revision === told.revision ? other : told, place);
}

/**
 * When a notice is to be pushed, and the earlier push that has already said it, if one has.
 * @param {Notice} notice
 * @param {NoticePlace} place
 * @param {Recipient} recipient
 * @param {number} now
 * @returns {{ at: number, saidBy?: Told }}
 */
function timing(notice, place, { told, places, zone }, now) {
  const { source, subject, spell } = notice;
  const grade = gradeOf(notice);
  const ofSubject = told.filter((each) => each.source === source && each.subject === subject);

  if (source === 'briefing') {
    const isSaid = ofSubject.some((each) => each.spell === spell || notice.start - each.at < BRIEFING_PAUSE);
    return { at: isSaid ? NEVER : now };
  }
  if (notice.source === 'planChange') {
    const saidBy = ofSubject.findLast((each) => each.spell === spell);
    if (grade.verdict === (saidBy?.grade.verdict ?? VERDICTS.indexOf(notice.facts.seen)))
      return { at: NEVER, saidBy };
    const isAllowedAt = (ofSubject.at(-PLANS.mostADay)?.at ?? -DAY) + DAY;
    return { at: planPushTime(notice.start, zone, Math.max(now, isAllowedAt)) };
  }

  const here = ofSubject.filter((each) => reaches(each, place, places));
  const asBad = here.filter((each) => !isClearlyWorse(grade, each.grade));
  // A start that keeps slipping is not one spell for ever: the time that was told has long passed, with no rain.
  if (source === 'rain') {
    const saidBy = asBad.findLast((each) => isOneSpell(notice, each));
    return { at: saidBy ? NEVER : now, saidBy };
  }
  const isOfSpell = (/** @type {Told} */ each) => each.spell === spell || isOneSpell(notice, each);
  const saidBy = asBad.findLast((each) => each.spell === spell) ?? asBad.findLast(isOfSpell);
  if (saidBy) return { at: NEVER, saidBy };
  if (source !== 'hazard' || here.some(isOfSpell)) return { at: now };
  return { at: Math.max(now, ...asBad.map(({ at }) => at + HAZARD_PAUSE)) };
}

/**
 * Whether an official warning that this phone was told of says all that our own alert would.
 * @param {Notice} notice
 * @param {Notice[]} warnings Those that were told.
 * @param {number} now
 */
function isStoodInFor(notice, warnings, now) {
  if (notice.source !== 'hazard') return false;
  const [start, end] = [Math.max(notice.start, now), notice.end];
  return warnings.some((warning) => {
    if (warning.source !== 'warning' || warning.placeId !== notice.placeId) return false;
    const covered = Math.max(0, Math.min(end, warning.end) - Math.max(start, warning.start));
    return (
      warning.facts.level === 'warning' &&
      isAbout(warning.facts, notice.facts.type) &&
      warning.start < end &&
      warning.end > notice.start &&
      end - start - covered <= MOST_UNCOVERED
    );
  });
}

/**
 * @param {Notice} notice
 * @param {Zone} zone
 * @param {number} now
 * @returns {'loud' | 'plain' | 'quiet'}
 */
function toneOf(notice, zone, now) {
  const { source, facts, start } = notice;
  if (source !== 'hazard' && source !== 'warning') return 'plain';
  if (urgencyOf(notice) === URGENCY.danger) return 'loud';
  if (start - now > SILENT_BEYOND && morningAfter(now, zone) > now) return 'quiet';
  if (source === 'hazard') return facts.isDryRisk ? 'quiet' : 'loud';
  return facts.level === 'warning' || isAlwaysPushed(facts) ? 'loud' : 'plain';
}

/**
 * One push holds all hazards of a place, and all places of a warning.
 * @param {Notice} first
 * @param {Notice} other
 */
const goTogether = (first, other) =>
  first === other ||
  (first.source === other.source &&
    (first.source === 'hazard'
      ? first.placeId === other.placeId
      : first.source === 'warning' && first.subject === other.subject));

/**
 * @typedef {object} Decision
 * @property {{ notices: Notice[], tone: ReturnType<typeof toneOf> } | null} push The most urgent that is due now.
 * @property {{ at: number, urgency: number } | null} next When the first push is due, which may be now.
 * @property {Told[]} told What is to be remembered, that push aside.
 */

/**
 * @param {Notice[]} notices The user's that are open, or have just ended.
 * @param {Recipient} recipient
 * @param {number} now
 * @returns {Decision}
 */
export function decide(notices, recipient, now) {
  const { places, zone } = recipient;
  const judged = places.flatMap((place) =>
    notices
      .filter(({ placeId, outcome }) => placeId === place.id && outcome === null)
      .map((notice) => ({ notice, place, ...timing(notice, place, recipient, now) })),
  );

  let { told } = recipient;
  for (const { notice, saidBy } of judged) {
    if (!saidBy) continue;
    // Tied to the notice itself, it stays told however long that lasts, and wherever it shifts.
    const { placeId, spell, end } = notice;
    const keepUntil = Math.max(saidBy.keepUntil, end + REMEMBERED_FOR);
    const isOwn = saidBy.placeId === placeId && saidBy.spell === spell;
    const isBorrowed = saidBy.isBorrowed || saidBy.placeId !== placeId;
    // Only rain that really falls carries its spell on.
    const kept = { keepUntil, end: notice.source === 'rain' && notice.facts.hasBegun ? end : saidBy.end };
    told = isOwn
      ? told.map((each) => (each === saidBy ? { ...each, ...kept } : each))
      : [...told, { ...saidBy, ...kept, placeId, spell, isBorrowed }];
  }

  const toldWarnings = judged.flatMap(({ notice, saidBy }) => (saidBy ? notice : []));
  const owed = judged
    .filter(({ notice, place, at }) => isOpen(notice, at) && isWanted(notice, place, recipient, now))
    .filter(({ notice }) => !isStoodInFor(notice, toldWarnings, now))
    // A saved place goes first, so that a push which serves two names the one that stays where it is.
    .sort((a, b) => Number(a.place.isDeviceLocation) - Number(b.place.isDeviceLocation))
    .sort((a, b) => urgencyOf(a.notice) - urgencyOf(b.notice));
  const first = lowest(owed, ({ at }) => at);
  const together = owed.flatMap(({ notice, at }) =>
    first && at <= now && goTogether(first.notice, notice) ? notice : [],
  );
  const tones = together.map((notice) => toneOf(notice, zone, now));
  return {
    push: together.length
      ? { notices: together, tone: tones.find((tone) => tone !== 'quiet') ?? 'quiet' }
      : null,
    next: first ? { at: first.at, urgency: urgencyOf(first.notice) } : null,
    told: told.filter(({ keepUntil }) => keepUntil > now),
  };
}

/**
 * What to remember of a notice once FCM has accepted its push.
 * @param {Notice} notice
 * @param {number} now
 * @returns {Told}
 */
export function asTold(notice, now) {
  const { source, subject, spell, placeId, revision, lat, lon, start, end } = notice;
  const kept = { grade: gradeOf(notice), at: now, keepUntil: end + REMEMBERED_FOR };
  return { source, subject, spell, placeId, revision, lat, lon, start, end, ...kept };
}
