// What the widgets of both phones show, from now until the data runs out.
/** @import { Zone } from '../../contract/fields.js' */
/** @import { Snapshot } from '../../contract/forecast.js' */
/** @import { Place } from '../../contract/places.js' */
/** @import { Plan } from '../../contract/plans.js' */
/** @import { RadarSeries } from '../../contract/radar.js' */
/** @import { WarningSummary } from '../../contract/warnings.js' */
/** @import { Interval, Outlook } from '../outlook/types.js' */
/** @import { ComingPlan } from '../plans/coming.js' */
/** @import { Preferences, Reader } from '../types.js' */
/** @import { Story } from './story.js' */
import { capitalised } from '../findingWords.js';
import { hoursBetween } from '../outlook/hours.js';
import { outlookOver } from '../outlook/outlook.js';
import { staleAfter } from '../outlook/radar.js';
import { stepsIn } from '../outlook/span.js';
import { sunEvents } from '../outlook/sun.js';
import { chanceText, hourName } from '../periodWords.js';
import { ACTIVITIES, titleOf } from '../plans/activities.js';
import { comingPlans, nextPlanOf } from '../plans/coming.js';
import { isEarlyOutlook, verdictOf } from '../plans/verdict.js';
import { formatPlanWindow, reasonOf, VERDICT_NAMES } from '../plans/words.js';
import { backdropOf, describeSky } from '../present.js';
import { readerOf } from '../reader.js';
import { localTimeMark } from '../spanWords.js';
import { highAndLowOf } from '../temperatureLine.js';
import {
  DAY,
  floorTo,
  formatClock,
  formatHour,
  formatMoment,
  HOUR,
  localDate,
  MINUTE,
  SLOT,
  addDays,
  weekday,
} from '../time.js';
import { formatTemp } from '../units.js';
import { standing } from '../warnings.js';
import { storyOf, warningStory } from './story.js';

/** A widget shows nothing of a forecast that is older. */
export const OUT_OF_DATE_AFTER = 12 * HOUR;

export const NOTICES = {
  invitation: 'Open the app to see your weather.',
  outOfDate: 'Out of date. Tap to update.',
  noPlan: 'No plan ahead. Tap to make one.',
};

const HOURS_SHOWN = 6;

/**
 * What the phone holds of a place.
 * @typedef {{ name: string, snapshot?: Snapshot, series?: RadarSeries | null, warnings: WarningSummary[], zone?: Zone }} Held
 */

/**
 * @typedef {object} WidgetData
 * @property {Place} place The one that the widgets follow.
 * @property {Place[]} places
 * @property {Plan[]} plans
 * @property {(place: Place) => Held} heldOf
 * @property {Preferences} preferences
 * @property {number} ownOffset That of the phone's clock.
 * @property {number} until When the subscription would have to be confirmed again.
 */

/**
 * A `notice` stands in for the figures that cannot be given.
 * @typedef {object} Entry
 * @property {number} time It holds from then until the next.
 * @property {{ placeId?: string, name?: string, story?: Story | null, notice?: string, figures?: ReturnType<typeof figuresOf> }} weather
 * @property {{ notice?: string, next?: ReturnType<typeof headingOf>, verdict?: ReturnType<typeof judgementOf> }} plan
 */

/** @typedef {Reader & { ownOffset: number }} Viewer */

/**
 * A picture can stay on the screen past midnight, where "tomorrow" would be wrong.
 * @param {string} text
 * @param {Pick<Reader, 'now' | 'zone'>} reader
 */
const dated = (text, { now, zone }) =>
  text.replaceAll('tomorrow', weekday(addDays(localDate(now, zone), 1)).slice(0, 3));

/**
 * @param {Outlook} outlook
 * @param {Viewer} viewer
 */
function describeAge({ fetchedAt, source, now, zone }, viewer) {
  const time = formatMoment(fetchedAt, now, zone, viewer.hour12);
  return {
    text: `${source === 'live' ? 'Updated' : 'Not live ·'} ${time}${localTimeMark(zone, viewer)}`,
    clock: formatClock(fetchedAt, zone, viewer.hour12),
  };
}

/**
 * @param {Outlook} outlook
 * @param {Viewer} viewer
 */
function figuresOf(outlook, viewer) {
  const { present, now } = outlook;
  const from = floorTo(now, HOUR) + HOUR;
  return {
    temp: formatTemp(present.temp, viewer),
    sky: describeSky(present),
    condition: present.condition,
    isDay: present.isDay,
    backdrop: backdropOf(outlook),
    highAndLow: highAndLowOf(outlook, viewer),
    hours: hoursBetween(outlook, from, from + HOURS_SHOWN * HOUR).map((hour) => ({
      name: hourName(hour, viewer),
      condition: hour.condition,
      isDay: hour.isDay,
      temp: formatTemp(hour.temp, viewer),
      chance: chanceText(hour.chance),
    })),
    age: describeAge(outlook, viewer),
  };
}

/**
 * @param {ComingPlan} coming
 * @param {string} placeName
 * @param {Viewer} viewer
 */
function headingOf({ plan, window }, placeName, viewer) {
  const { now, zone, hour12 } = viewer;
  const when = dated(formatPlanWindow(window, viewer), viewer) + localTimeMark(zone, viewer);
  return {
    id: plan.id,
    activity: plan.activity,
    title: titleOf(plan),
    when: capitalised(`${window.isBack ? 'way back ' : ''}${when}`),
    placeName,
    /** For the lock screen, which anyone can read. It has no room for a day, so only the coming hours are told. */
    unnamed:
      window.start - now < OUT_OF_DATE_AFTER
        ? `${ACTIVITIES[plan.activity].name} ${formatHour(window.start, zone, hour12)}`
        : '',
  };
}

/**
 * @param {ComingPlan} coming
 * @param {Outlook} outlook
 * @param {Viewer} viewer
 */
function judgementOf({ plan, window }, outlook, viewer) {
  const verdict = verdictOf(outlook, plan, window);
  const isEarly = isEarlyOutlook(window, viewer.now) && verdict.level !== 'tooEarly';
  return {
    level: verdict.level,
    name: VERDICT_NAMES[verdict.level],
    reason: (isEarly ? 'Early outlook. ' : '') + dated(reasonOf(verdict, viewer), viewer),
    age: describeAge(outlook, viewer),
  };
}

/**
 * How a place looks at one time, with the times at which that changes otherwise than on the quarter hour.
 * @param {WidgetData} data
 * @param {Place} place
 * @param {number} now
 * @param {Interval} stretch
 */
function viewAt({ heldOf, preferences, ownOffset }, place, now, stretch) {
  const { name, snapshot, series, warnings, zone } = heldOf(place);
  const changes = warnings.flatMap(({ start, end }) => [start, end]);
  const held = { name, zone, warnings: standing(warnings, now), changes };
  if (!snapshot) return { ...held, notice: NOTICES.invitation };
  if (now >= snapshot.fetchedAt + OUT_OF_DATE_AFTER) return { ...held, notice: NOTICES.outOfDate };

  const outlook = outlookOver({ snapshot, series, warnings }, now, stretch);
  changes.push(
    snapshot.fetchedAt + OUT_OF_DATE_AFTER,
    ...(series ? [floorTo(staleAfter(series), MINUTE) + MINUTE] : []),
    ...stepsIn(outlook, now, now + SLOT).map(({ end }) => end),
    ...sunEvents(outlook.summaries, now, now + SLOT).map(({ time }) => time),
  );
  return { ...held, seen: { outlook, viewer: { ...readerOf({ outlook, preferences }), ownOffset } } };
}

/**
 * @param {WidgetData} data
 * @param {number} now
 * @returns {{ part: Entry['weather'], changes: number[] }}
 */
function weatherAt(data, now) {
  const { name, zone, warnings, changes, ...view } = viewAt(data, data.place, now, {
    start: now,
    end: now + DAY,
  });
  const place = { placeId: data.place.id, name };

  /** @type {(story: Story | null, reader: Pick<Reader, 'now' | 'zone'>) => Story | null} */
  const withDates = (story, reader) =>
    story && {
      ...story,
      title: dated(story.title, reader),
      brief: dated(story.brief, reader),
      detail: dated(story.detail, reader),
    };

  if ('seen' in view) {
    const { outlook, viewer } = view.seen;
    const story = withDates(storyOf(outlook, viewer), viewer);
    return { part: { ...place, story, figures: figuresOf(outlook, viewer) }, changes };
  }
  // As on Home, a warning needs no forecast.
  const reader = zone && warnings.length > 0 && { ...data.preferences, now, zone };
  const story = reader ? withDates(warningStory(warnings, reader), reader) : null;
  return { part: { ...place, story, notice: view.notice }, changes };
}

/**
 * @param {WidgetData} data
 * @param {ComingPlan | undefined} coming
 * @param {number} now
 * @returns {{ part: Entry['plan'], changes: number[] }}
 */
function planAt(data, coming, now) {
  if (!coming) return { part: { notice: NOTICES.noPlan }, changes: [] };
  const { plan, place, window } = coming;
  const view = viewAt(data, place, now, window);
  const changes = [...view.changes, window.start, window.end];
  if (!('seen' in view)) {
    const viewer = { ...data.preferences, ownOffset: data.ownOffset, now, zone: plan.zone };
    return { part: { next: headingOf(coming, view.name, viewer), notice: NOTICES.outOfDate }, changes };
  }
  const { outlook, viewer } = view.seen;
  return {
    part: { next: headingOf(coming, view.name, viewer), verdict: judgementOf(coming, outlook, viewer) },
    changes,
  };
}

/**
 * @param {number} time
 * @param {string} notice
 * @returns {Entry}
 */
const emptyEntry = (time, notice) => ({ time, weather: { notice }, plan: { notice } });

/**
 * An entry for now, and one for each later time at which anything on a widget changes, which it does at least hourly.
 * Each is worked out only when it is asked for.
 * @param {WidgetData | null} data Null without a subscriber or a place.
 * @param {number} now
 * @returns {Generator<Entry, void>}
 */
export function* timelineOf(data, now) {
  if (!data) return yield emptyEntry(now, NOTICES.invitation);
  const planAfter = (/** @type {number} */ time) => nextPlanOf(comingPlans(data.plans, data.places, time));
  let coming = planAfter(now);
  let shown = '';
  for (let time = now; time < data.until;) {
    if (coming && coming.window.end <= time) coming = planAfter(time);
    const [weather, plan] = [weatherAt(data, time), planAt(data, coming, time)];
    const content = JSON.stringify([weather.part, plan.part]);
    if (content !== shown) yield { time, weather: weather.part, plan: plan.part };
    shown = content;
    time = Math.min(
      floorTo(time, SLOT) + SLOT,
      ...[...weather.changes, ...plan.changes].filter((each) => each > time),
    );
  }
  yield emptyEntry(Math.max(now, data.until), NOTICES.outOfDate);
}
