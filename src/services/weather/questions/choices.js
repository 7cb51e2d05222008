// What the chips of a reading say and offer, and the questions that are suggested.
/** @import { Query, Topic, When } from '../../contract/questions.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Reader } from '../types.js' */
import { formatLength } from '../dayWords.js';
import { capitalised } from '../findingWords.js';
import { LIMITS } from '../limits.js';
import { WEEK } from '../outlook/dayDetail.js';
import { findingsAhead } from '../outlook/findings.js';
import { ACTIVITIES } from '../plans/activities.js';
import { formatWeekdays } from '../plans/words.js';
import { pollenIn } from '../pollen.js';
import { DAY, localHour, MINUTE } from '../time.js';
import { labelOfParts, otherMeanings, spansOf } from './spans.js';
import { TOPICS } from './topics.js';

/** @type {Partial<Record<Topic, string>>} */
const OTHER_NAMES = { warning: 'Warnings', cyclone: 'Warnings', sure: 'How sure', changed: 'What changed' };

const UNIT_NAMES = {
  ...{ c: '°C', f: '°F', kmh: 'km/h', mph: 'mph', ms: 'm/s', kn: 'kn', bft: 'Bft' },
  ...{ mm: 'mm', cm: 'cm', in: 'in', hpa: 'hPa', inhg: 'inHg' },
};

/** @type {Topic[]} */
const OFFERED = [
  'weather',
  'rain',
  'temp',
  'wind',
  'snow',
  'thunder',
  'frost',
  'ice',
  'fog',
  'sun',
  'uv',
  'air',
  'pollen',
  'pressure',
  'warning',
];

/** @param {Pick<Query, 'topic' | 'activity' | 'minutes' | 'threshold' | 'unit' | 'planId'>} query */
export function labelOfTopic({ topic, activity, minutes, threshold, unit, planId }) {
  if (topic === 'activity')
    return [
      planId ? 'Your plan' : ACTIVITIES[activity ?? 'walk'].name,
      minutes && formatLength(minutes * MINUTE),
    ]
      .filter(Boolean)
      .join(', ');
  const name = TOPICS[topic]?.name ?? OTHER_NAMES[topic] ?? 'Choose a topic';
  if (!threshold) return name;
  if (topic === 'pressure' && threshold.value === 0)
    return `${name} ${threshold.isOver ? 'rising' : 'falling'}`;
  return `${name} ${threshold.isOver ? 'over' : 'under'} ${String(threshold.value).replace('-', '−')}${unit ? ` ${UNIT_NAMES[unit]}` : ''}`;
}

/**
 * @param {Query} query
 * @param {import('./spans.js').Part[]} parts
 */
export function labelOfTime({ topic, form, whens, join }, parts) {
  if (whens.length === 0 && (topic === 'sunrise' || topic === 'sunset')) return 'Next';
  if (whens.length === 0 && parts.length === WEEK) return `Next ${WEEK} days`;
  const weekdays = form === 'plan' ? whens.flatMap((when) => when.weekday ?? []) : [];
  return weekdays.length > 0 ? capitalised(formatWeekdays(weekdays.sort())) : labelOfParts(parts, join);
}

/**
 * @param {Query} query
 * @returns {{ name: string, query: Query }[]}
 */
export const topicChoices = (query) =>
  OFFERED.map((topic) => ({
    name: labelOfTopic({ topic }),
    query: {
      ...query,
      topic,
      form: 'how',
      threshold: undefined,
      direction: undefined,
      activity: undefined,
      minutes: undefined,
    },
  }));

/**
 * The other time that the words can mean comes first.
 * @param {Query} query
 * @param {Pick<Reader, 'now' | 'zone' | 'hour12'>} clock
 * @returns {{ name: string, query: Query }[]}
 */
export function timeChoices(query, clock) {
  /** @type {When[]} */
  const usual = [
    { inMinutes: 0 },
    { days: 0 },
    { part: 'night' },
    ...[1, 2, 3, 4, 5, 6].map((days) => ({ days })),
    { count: 7 },
  ];
  const all = [...otherMeanings(query, clock), ...usual].map((when) => {
    const changed = { ...query, whens: [when], join: undefined, isPast: undefined };
    return { name: labelOfParts(spansOf(changed, clock), undefined), query: changed };
  });
  return all.filter(({ name }, index) => all.findIndex((each) => each.name === name) === index);
}

/**
 * Three questions that fit the weather.
 * @param {Outlook} outlook
 */
export function suggestionsFor(outlook) {
  const { now, zone, hours } = outlook;
  const found = findingsAhead(outlook);
  const isAhead = (/** @type {Parameters<typeof found>[0]} */ kind) =>
    found(kind).spells.some(({ start }) => start < now + DAY);
  const [wet] = found('wet').spells;
  const falls = found('snow').spells[0]?.start === wet?.start ? 'snow' : 'rain';
  const day = localHour(now, zone) < 16 ? 'today' : 'tomorrow';
  const next = hours.filter(({ time }) => time > now && time < now + DAY);
  /** @type {[unknown, string][]} */
  const all = [
    [isAhead('thunder'), 'When are the thunderstorms?'],
    [isAhead('wet'), wet?.start <= now ? `When does the ${falls} stop?` : `When will it ${falls}?`],
    [isAhead('ice') || isAhead('icyRoads'), `Any ice ${day}?`],
    [isAhead('frost'), 'Any frost tonight?'],
    [isAhead('wind'), `How windy is it ${day}?`],
    [pollenIn(next).length, `How is the pollen ${day}?`],
    [next.some(({ uv }) => Number(uv) >= LIMITS.highUv), `Do I need sunscreen ${day}?`],
    [true, `Best time for a walk ${day}?`],
    [true, 'Will it rain this weekend?'],
    [true, `What should I wear ${day}?`],
  ];
  return all.flatMap(([fits, text]) => (fits ? text : [])).slice(0, 3);
}
