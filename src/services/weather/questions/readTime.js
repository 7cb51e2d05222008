// Takes the words about time out of a question.
/** @import { Query, When } from '../../contract/questions.js' */
/** @import { Words } from './words.js' */
import { WEEKDAYS } from '../time.js';

const MONTHS =
  'jan(?:uary)?|feb(?:r[a-z]+)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
const DAYS = WEEKDAYS.join('|').toLowerCase();
const PARTS = 'morning|afternoon|evening|night';
const COUNT = '(\\d+(?:[.,]\\d+| and a half)?|half an?|a couple(?: of)?|a few|few|couple(?: of)?|an?)';
const LENGTH = '(2th|seconds?|minutes|hours|h|days?|nights|weeks?|months?|years?)';
const YEAR = '(?: ((?:19|20)\\d\\d))?';
const CLOCK = '([01]?\\d|2[0-4])(?:[:. ]([0-5]\\d)(?::\\d\\d)?)?(?: (am|pm|oclock|o clock|h))?';
const NO_UNIT = '(?! (?:degrees|%|hours|minutes|days?))';
const FAR =
  'winter|spring|summer|autumn|christmas(?: day| evening)?|xmas|easter|halloween|thanksgiving|ramadan|new years?(?: day| evening)?|' +
  'bank holiday|(?:boxing|groundhog|labou?r|memorial|independence|veterans|valentines?|mothers?|fathers?|presidents?) day';

const MEALS = {
  breakfast: 8,
  brunch: 11,
  lunch: 12.5,
  noon: 12,
  midday: 12,
  meal: 18,
  tea: 17,
  dinner: 18.5,
  supper: 19,
  bedtime: 22,
  midnight: 24,
};
const MINUTES_IN = {
  2: 1 / 60,
  se: 1 / 60,
  mi: 1,
  h: 60,
  ho: 60,
  da: 1440,
  ni: 1440,
  we: 10_080,
  mo: 43_200,
  ye: 525_600,
};

/** @param {string} name */
const monthOf = (name) => MONTHS.split('|').findIndex((month) => month.startsWith(name.slice(0, 3))) + 1;

/** @type {(count: string, unit: string) => number} */
function minutesOf(count, unit) {
  const number = /^half/.test(count)
    ? 0.5
    : /couple/.test(count)
      ? 2
      : /few/.test(count)
        ? 3
        : parseFloat(count.replace(',', '.').replace(' and a half', '.5')) || 1;
  return Math.round(number * MINUTES_IN[/** @type {'h'} */ (unit.replace('2th', '2').slice(0, 2))]);
}

/** @type {(hour: string, minute?: string, half?: string) => { hour: number, isBare: boolean }} */
function clockOf(hour, minute = '0', half = '') {
  const isHalved = half === 'am' || half === 'pm';
  const whole =
    isHalved && Number(hour) <= 12 ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  return {
    hour: whole + Number(minute) / 60,
    isBare: !isHalved && half !== 'h' && whole <= 12 && hour[0] !== '0',
  };
}

/** @type {(field: 'at' | 'from' | 'to') => (groups: string[]) => When} */
const clockAs =
  (field) =>
  ([hour, minute, half]) => {
    const clock = clockOf(hour, minute, half);
    return { [field]: clock.hour, isBare: clock.isBare };
  };

/** @type {(groups: string[]) => When} */
function rangeOf([firstHour, firstMinute, firstHalf, ...second]) {
  const [from, to] = [clockOf(firstHour, firstMinute, firstHalf), clockOf(second[0], second[1], second[2])];
  // In "2 to 4pm" the first hour is in the same half of the day, but not in "11 to 4pm".
  if (from.isBare && !to.isBare && from.hour + 12 < to.hour) from.hour += 12;
  return { from: from.hour, to: to.hour, isBare: from.isBare && to.isBare };
}

/** @type {(date: string, month?: number, year?: string) => When} */
const dateOf = (date, month, year) => ({
  date: parseInt(date),
  ...(month && { month }),
  ...(year && { year: Number(year) + (year.length === 2 ? 2000 : 0) }),
});

/** @type {(groups: string[]) => When} */
function later([count, unit]) {
  const minutes = minutesOf(count, unit);
  return minutes < 1440 || /^h/.test(unit) ? { inMinutes: minutes } : { days: Math.round(minutes / 1440) };
}

/**
 * In order: an earlier rule takes its words from the later ones.
 * @type {[string, (groups: string[], isMonthFirst: boolean) => When][]}
 */
const RULES = [
  [
    `last (?:week|weekend|month|year|${DAYS}|${MONTHS}|${FAR})|this time|\\d+ ${LENGTH} (?:ago|back)`,
    () => ({ isFar: true }),
  ],
  ['(?:the )?day after(?: tomorrow)?', () => ({ days: 2 })],
  [`(?:in )?${COUNT} ${LENGTH} from (?:now|today)`, later],
  [
    `(?:next|coming|following) (?:${COUNT} )?(minutes|hours|h)`,
    ([count = '1', unit]) => ({ forMinutes: minutesOf(count, unit) }),
  ],
  [
    `(?:next|coming|following) ${COUNT} ${LENGTH}`,
    ([count, unit]) => ({ count: Math.ceil(minutesOf(count, unit) / 1440) }),
  ],
  [`in (?:about )?${COUNT} ${LENGTH}`, later],
  ['(\\d+) (?:- )?(days?|weeks?)', ([count, unit]) => ({ count: minutesOf(count, unit) / 1440 })],
  [
    `(${MONTHS}) (?:the )?(\\d\\d?(?:th)?)(?! [ap]m)${YEAR}`,
    ([month, date, year]) => dateOf(date, monthOf(month), year),
  ],
  [
    `(\\d\\d?(?:th)?) (?:of )?(${MONTHS})${YEAR}`,
    ([date, month, year]) => dateOf(date, monthOf(month), year),
  ],
  [
    '(\\d\\d?)/(\\d\\d?)(?:/(\\d\\d(?:\\d\\d)?))?',
    ([one, other, year], isMonthFirst) =>
      Number(other) > 12 || (isMonthFirst && Number(one) <= 12)
        ? dateOf(other, Number(one), year)
        : dateOf(one, Number(other), year),
  ],
  ['(?<=(?:the|on|day) )(\\d\\d?)th(?! (?:snow|frost|rain|time))', ([date]) => dateOf(date)],
  ['(?:half past|half) (\\d\\d?)', ([hour]) => clockAs('at')([hour, '30'])],
  [
    'quarter (past|to) (\\d\\d?)',
    ([way, hour]) => ({ at: Number(hour) + (way === 'to' ? -0.25 : 0.25), isBare: true }),
  ],
  [`between ${CLOCK} and ${CLOCK}`, rangeOf],
  [`(?:from )?${CLOCK} (?:-|to|until) ${CLOCK}${NO_UNIT}`, rangeOf],
  [`(?:after|from) ${CLOCK}${NO_UNIT}`, clockAs('from')],
  [`(?:before|until) ${CLOCK}${NO_UNIT}`, clockAs('to')],
  [`(?<=(?:at|by|around|about|tomorrow|tonight|day) )${CLOCK}${NO_UNIT}`, clockAs('at')],
  [`(?=\\d\\d?:|\\d\\d?(?:[. ]\\d\\d)? (?:am|pm|o ?clock))${CLOCK}`, clockAs('at')],
  [`(${Object.keys(MEALS).join('|')})(?:time)?`, ([meal]) => ({ at: MEALS[/** @type {'noon'} */ (meal)] })],
  ['last night', () => ({ days: -1, part: 'night' })],
  ['yesterday', () => ({ days: -1 })],
  ['tonight|overnight|after (?:dark|sunset)', () => ({ part: 'night' })],
  [
    `(?:(?:late|later|early) )?this (${PARTS})`,
    ([part]) => ({ days: 0, part: /** @type {'night'} */ (part) }),
  ],
  ['(?:later |(?:the )?rest of )?today|(?:the )?rest of the day|this day', () => ({ days: 0 })],
  ['tomorrow', () => ({ days: 1 })],
  [
    `(?:(this|next|coming|this coming) )?(${DAYS})`,
    ([which, day]) => ({ weekday: DAYS.split('|').indexOf(day), isNext: which === 'next' }),
  ],
  [`(?<=(?:on|this|·+ or|·+ and|·+ -) )sun|sun(?= (?:${PARTS}|·))(?<!the sun)`, () => ({ weekday: 0 })],
  [
    '(?:(this|next|coming|this coming|rest of the|rest of this) )?(weekend|week end|weeks?)(?: ahead)?',
    ([which, name]) => ({ stretch: /end/.test(name) ? 'weekend' : 'week', isNext: which === 'next' }),
  ],
  ['weekly|extended', () => ({ count: 7 })],
  ['hourly', () => ({ forMinutes: 24 * 60 })],
  [`(?:(?:late|early) )?(${PARTS})`, ([part]) => ({ part: /** @type {'night'} */ (part) })],
  ['(?<=· )(am|pm)', ([half]) => ({ part: half === 'am' ? 'morning' : 'afternoon' })],
  ['daytime|during the day|all day', () => ({ part: 'daytime' })],
  ['(?:right )?now|at the moment|this hours|atm|rn', () => ({ inMinutes: 0 })],
  [
    `(?:this|next|following) (?:month|year|fall|${MONTHS})|(?:(?:this|next) )?(?:${FAR})(?! (?:coat|jacket|storm|gloves|boots))|(?<=(?:in|for|of|during) )(?:${MONTHS}|(?:19|20)\\d\\d)`,
    () => ({ isFar: true }),
  ],
];

const DAY_FIELDS = /** @type {const} */ (['days', 'weekday', 'stretch', 'date']);

/**
 * Whether a time names its day.
 * @param {When} when
 */
export const hasDay = (when) =>
  DAY_FIELDS.some((field) => field in when) || 'count' in when || 'isFar' in when;

/**
 * @param {Words} words
 * @param {boolean} isMonthFirst How "2/3" is read.
 * @returns {Pick<Query, 'whens' | 'join'> & { typed: string[], isTangled: boolean }} Tangled times have more than one
 *   hour or part, and it is not clear which day each belongs to.
 */
export function readTime(words, isMonthFirst) {
  const found = RULES.flatMap(([source, read]) => {
    const matches = [];
    for (let match; (match = words.take(source));)
      matches.push({ ...match, when: read(match.groups, isMonthFirst) });
    return matches;
  }).sort((a, b) => a.start - b.start);

  /** @type {When[]} */
  const whens = [];
  let joining = '';
  let isTangled = false;
  for (const [index, { when, start }] of found.entries()) {
    const link = words.whole
      .slice(found[index - 1]?.end ?? start, start)
      .match(/\b(or|and|to|until|than|vs)\b|-/)?.[0];
    const last = whens.at(-1);
    const isSame = (/** @type {string} */ field) =>
      last !== undefined && field in last && field in when && field !== 'isBare';
    const isOther =
      last && (link ? hasDay(last) === hasDay(when) || hasDay(when) || 'part' in when : isSame('weekday'));
    if (!last || isOther) whens.push({ ...when });
    else {
      isTangled ||= Object.keys(when).some(
        (field) =>
          isSame(field) &&
          field !== 'isNext' &&
          last[/** @type {'at'} */ (field)] !== when[/** @type {'at'} */ (field)],
      );
      Object.assign(last, when, last.isNext && { isNext: true });
    }
    if (isOther) joining = link ?? 'and';
  }
  // In "Saturday or Sunday morning" and "tomorrow morning or afternoon", what is said once is meant of both.
  const [first, last] = [whens[0], whens[whens.length - 1]];
  const { part, at, from, to, isBare } = last ?? {};
  const shared = whens.map((when) => {
    if (!hasDay(when) && when.part !== 'night') return { ...first, part: undefined, at: undefined, ...when };
    return whens.every(hasDay) && joining !== 'to' && !('part' in when) && !('at' in when)
      ? { part, at, from, to, isBare, ...when }
      : when;
  });
  const join = /^(to|until|-)$/.test(joining) ? 'to' : joining === 'and' ? 'and' : 'or';
  return {
    whens: shared.map((when) =>
      Object.fromEntries(Object.entries(when).filter(([, value]) => value !== undefined)),
    ),
    join: whens.length > 1 ? join : undefined,
    typed: found.map(({ typed }) => typed),
    isTangled,
  };
}

/**
 * How long an activity takes, as in "a 2h run" or "for 45 minutes".
 * @param {Words} words
 */
export function readLength(words) {
  const match = words.take(
    `(?<!(?:in|next|coming|about) )${COUNT} (?:- )?(minutes|hours|h)(?! (?:from|ago))`,
  );
  return match ? minutesOf(match.groups[0], match.groups[1]) : undefined;
}
