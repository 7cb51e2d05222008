// Keeps a place's notices in step with what a source states.
/** @import { Notice, NoticePlace, Stated } from './types.js' */
import { gradeOf, isClearlyWorse, isOneSpell, isOpen, isSameRegion, LONGEST_SHIFT } from './kinds.js';

/** @typedef {Omit<Notice, 'id'> & { id?: number }} Followed A new one has no id yet. */

/**
 * A notice is kept for a month, so it holds a position only to about a kilometre.
 * @param {number} degrees
 */
const rounded = (degrees) => Math.round(degrees * 100) / 100;

/**
 * The notices that a statement carries on.
 * @param {Stated} stated
 * @param {Notice[]} notices
 * @param {NoticePlace} place
 */
const carriedOn = (stated, notices, place) =>
  notices.filter(
    (notice) =>
      notice.subject === stated.subject &&
      (stated.spell
        ? notice.spell === stated.spell
        : isSameRegion(notice, place) && isOneSpell(stated, notice)),
  );

/**
 * An open notice that is no longer stated.
 * @param {Notice} notice
 * @param {NoticePlace} place
 * @param {number} now
 * @returns {Notice}
 */
function closed(notice, place, now) {
  if (notice.revision !== place.revision) return { ...notice, outcome: 'left' };
  const hasHappened = notice.start < now && (notice.source === 'hazard' || notice.source === 'rain');
  return hasHappened ? { ...notice, end: now } : { ...notice, outcome: 'dropped' };
}

/**
 * @param {Notice[]} notices The place's recent ones from this source, oldest first.
 * @param {Stated[]} statements All that the source holds to be true there, by their start.
 * @param {NoticePlace} place
 * @param {number} now
 * @returns {Followed[]} Those that are new or were looked at, as they now stand.
 */
export function follow(notices, statements, place, now) {
  const { userId, id: placeId, name: placeName, revision } = place;
  const where = { userId, placeId, placeName, revision, lat: rounded(place.lat), lon: rounded(place.lon) };
  let unclaimed = notices.filter(({ outcome }) => outcome !== 'renewed');

  /**
   * A hazard that has not begun, and is no longer forecast near its own time, has shifted.
   * @param {Stated} stated
   */
  const shiftedTo = (stated) =>
    unclaimed.filter(
      (notice) =>
        notice.source === 'hazard' &&
        notice.subject === stated.subject &&
        notice.start > now &&
        isSameRegion(notice, place) &&
        isOneSpell(stated, notice, LONGEST_SHIFT) &&
        !statements.some((each) => carriedOn(each, [notice], place).length > 0),
    );

  /**
   * @param {Stated} stated
   * @returns {Followed[]}
   */
  function take(stated) {
    const { onlyFollows, ...told } = stated;
    const found = [...shiftedTo(stated), ...carriedOn(stated, unclaimed, place)];
    unclaimed = unclaimed.filter((notice) => !found.includes(notice));
    const last = found.pop();
    const grade = gradeOf(stated);
    const spell = last?.spell ?? stated.spell ?? `${stated.start} ${now}`;
    const fresh = { ...told, ...where, spell, firstGrade: grade, outcome: null, createdAt: now };
    if (!last) return onlyFollows ? [] : [fresh];

    /** @type {(notice: Notice) => Notice} */
    const renewed = (notice) => (isOpen(notice, now) ? { ...notice, outcome: 'renewed' } : notice);
    const merged = found.map(renewed);
    const hasBegun = last.source === 'hazard' && last.outcome === null && last.start < now;
    const isMilder = isClearlyWorse(last.firstGrade, grade);
    // What has happened stays in the inbox as it was, so a storm's mild tail does not replace the storm.
    if (isMilder && hasBegun) return [...merged, { ...last, end: Math.min(last.end, now) }, fresh];
    if (isClearlyWorse(grade, last.firstGrade) || (isMilder && last.source === 'planChange'))
      return [...merged, renewed(last), fresh];

    // The outlook starts at now whatever has begun.
    const start = hasBegun && stated.start <= now ? last.start : stated.start;
    return [...merged, { ...last, ...told, ...where, spell, start, outcome: null }];
  }

  const followed = statements.flatMap(take);
  const gone = unclaimed.filter((notice) => isOpen(notice, now));
  return [...followed, ...gone.map((notice) => closed(notice, place, now))];
}
