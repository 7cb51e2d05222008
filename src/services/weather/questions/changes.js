// Answers about when something starts or stops, and about what has already happened.
/** @import { Query } from '../../contract/questions.js' */
/** @import { Kind } from '../outlook/findings.js' */
/** @import { HourView } from '../outlook/hours.js' */
/** @import { Interval, Outlook } from '../outlook/types.js' */
/** @import { Reader } from '../types.js' */
/** @import { Answer } from './answer.js' */
/** @import { Part } from './spans.js' */
import { groupOf } from '../conditions.js';
import { formatDays } from '../dayWords.js';
import { capitalised, nameOf } from '../findingWords.js';
import { LIMITS } from '../limits.js';
import { WEEK } from '../outlook/dayDetail.js';
import { daysOf } from '../outlook/days.js';
import { findingsOf } from '../outlook/findings.js';
import { hoursBetween } from '../outlook/hours.js';
import { spanOf } from '../outlook/span.js';
import { joined } from '../outlook/spells.js';
import { formatSpan } from '../spanWords.js';
import { DAY, formatMoment, HOUR, spokenTime } from '../time.js';
import {
  compassPoint,
  formatPercent,
  formatPrecip,
  formatSnow,
  formatSpeed,
  formatTemp,
  formatWind,
  isNearPoint,
  wholeTemp,
} from '../units.js';

/** @typedef {{ outlook: Outlook, reader: Reader, query: Query }} Asked */

/** @type {Partial<Record<Query['topic'], [kind: Exclude<Kind, 'gaps'>, name: string]>>} */
const SPELLS = {
  ...{
    wet: ['wet', 'rain or snow'],
    dry: ['wet', 'rain or snow'],
    umbrella: ['wet', 'rain or snow'],
    weather: ['wet', 'rain or snow'],
  },
  ...{
    rain: ['rain', 'rain'],
    snow: ['snow', 'snow'],
    ice: ['ice', 'freezing rain'],
    thunder: ['thunder', 'thunder'],
  },
  ...{ hail: ['hail', 'hail'], fog: ['fog', 'fog'], frost: ['frost', 'frost'] },
};

/**
 * The first two spells of the week, which is what starts or stops next.
 * @param {Asked} asked
 * @param {Interval} week
 * @param {NonNullable<(typeof SPELLS)['wet']>} what
 */
function nextSpells({ outlook, reader }, week, [kind, name]) {
  const found = findingsOf(outlook, week);
  const { spells, certainty } = found(kind);
  if (certainty === 'unknown')
    return `No ${name} shows in the next ${WEEK} days, but part of that forecast is missing.`;
  if (certainty === 'none') return `No ${name} is forecast in the next ${WEEK} days.`;
  const all = joined(spells).sort((a, b) => a.start - b.start);
  // What is only possible must not crowd out the first that is sure.
  const told = [all[0], (all[0].isPossible && all.find(({ isPossible }) => !isPossible)) || all[1]].flatMap(
    (each) => each ?? [],
  );
  const lines = told.map((spell) => {
    const chance = spell.isPossible && spell.chance ? `, ${formatPercent(spell.chance)}` : '';
    return `${nameOf(kind, spell)} ${formatSpan(spell, reader)}${chance}`;
  });
  return `${capitalised(lines.join('. Then '))}.${told[0].isOpen && told[0].start <= outlook.now ? ' Its end is not known yet.' : ''}`;
}

/**
 * What an hour must be like, and what that is called, for the topics that have no spells.
 * @param {Asked} asked
 * @returns {[test: (hour: HourView) => boolean, words: string] | undefined}
 */
function hourlyTestOf({ reader, query: { topic, form, threshold, direction } }) {
  const isEnd = form === 'stops';
  if (direction !== undefined)
    return [
      ({ wind, windDir }) =>
        windDir !== null && Number(wind) >= LIMITS.direction.from && isNearPoint(windDir, direction),
      `the wind is from ${compassPoint(direction)}`,
    ];
  if (threshold && ['wind', 'temp', 'hot', 'warm', 'cold', 'warmer', 'colder'].includes(topic)) {
    const { value, isOver } = threshold;
    const figureOf = (/** @type {HourView} */ { wind, temp }) =>
      topic === 'wind' ? Number(formatSpeed(wind, reader)) : wholeTemp(temp ?? NaN, reader);
    const unit = topic === 'wind' ? formatWind(0, reader).slice(1) : '°';
    return [
      (hour) => (isOver ? figureOf(hour) > value : figureOf(hour) < value),
      `it is ${isOver ? 'above' : 'below'} ${String(value).replace('-', '−')}${unit}`,
    ];
  }
  const gusts = formatWind(LIMITS.gust.blustery, reader);
  if (topic === 'wind')
    return [
      ({ gust }) => gust !== null && gust >= LIMITS.gust.blustery !== isEnd,
      `gusts ${isEnd ? 'are under' : 'reach'} ${gusts}`,
    ];
  if (topic === 'sun' || (topic === 'cloud' && isEnd))
    return [
      ({ isDay, condition }) => isDay && ['clear', 'partly'].includes(groupOf(condition) ?? ''),
      'the sun is out',
    ];
  return undefined;
}

/**
 * The first day whose high is markedly other than today's.
 * @param {Asked} asked
 * @param {1 | -1} sign
 */
function nextChange({ outlook, reader }, sign) {
  const [today, ...later] = daysOf(outlook, WEEK).filter(({ high }) => high !== null);
  if (!today || later.length === 0) return 'The forecast does not have the coming days.';
  const word = sign > 0 ? 'warmer' : 'colder';
  const day = later.find(({ high }) => sign * (Number(high) - Number(today.high)) >= LIMITS.change.marked);
  const highs = later.map(({ high }) => Number(high));
  return day
    ? `It turns ${word} ${formatDays([day.date], reader)}, with a high of ${formatTemp(day.high, reader)} after today’s ${formatTemp(today.high, reader)}.`
    : `It gets little ${word} in the next ${WEEK} days. Highs stay between ${formatTemp(Math.min(...highs), reader)} and ${formatTemp(Math.max(...highs), reader)}.`;
}

/**
 * When something starts or stops. Undefined where the topic's usual answer says that as well.
 * @param {Asked} asked
 * @param {Part[]} parts
 * @returns {Answer | undefined}
 */
export function answerWhen(asked, parts) {
  const { outlook, reader, query } = asked;
  const { topic, form, whens } = query;
  const { now, zone } = outlook;
  const span = { start: Math.max(now, parts[0].start), end: parts[parts.length - 1].end };
  const [test, words] = hourlyTestOf(asked) ?? [];
  if (test) {
    const hour = hoursBetween(outlook, span.start, span.end).find(test);
    if (!hour)
      return {
        text: `The forecast has no hour ${whens.length ? 'then' : `in the next ${WEEK} days`} in which ${words}.`,
      };
    const time = hour.start <= now ? 'now' : `from about ${spokenTime(hour.start, now, zone, reader.hour12)}`;
    return { text: `${capitalised(String(words))} ${time}.` };
  }
  const what = SPELLS[topic];
  if (whens.length > 0) return undefined;
  if (what) return { text: nextSpells(asked, span, what) };
  const sign = /** @type {Record<string, 1 | -1>} */ ({ hot: 1, warm: 1, warmer: 1, cold: -1, colder: -1 })[
    topic
  ];
  const isEnd = form === 'stops' && !topic.endsWith('er');
  const extreme = sign && isEnd && findingsOf(outlook, span)(sign > 0 ? 'heat' : 'cold').spells;
  // A spell that is still to come ends on a day that may be no milder than today.
  if (extreme && extreme.length > 0) {
    const { end } = extreme[extreme.length - 1];
    const name = sign > 0 ? 'great heat' : 'bitter cold';
    const until =
      end > span.end - DAY
        ? `through the next ${WEEK} days`
        : `until about ${spokenTime(end, now, zone, reader.hour12)}`;
    return { text: `There is ${name} ${until}.` };
  }
  return sign && { text: nextChange(asked, isEnd ? /** @type {1 | -1} */ (-sign) : sign) };
}

/**
 * What fell, or how warm it was, as far back as the forecast keeps its hours.
 * @param {Asked} asked
 * @param {Interval} whole
 * @returns {Answer}
 */
export function answerPast({ outlook, reader, query: { topic } }, whole) {
  const { now, zone } = outlook;
  const [start, end] = [Math.max(whole.start, outlook.hours[0].time), Math.min(whole.end, now)];
  const isFall = ['wet', 'rain', 'snow'].includes(topic);
  const span = start < end ? spanOf(outlook, start, end) : null;
  if (!span || !(isFall ? span.hasAmounts : span.hasTemperatures))
    return { text: 'The app keeps only the last 24 hours, and has no records.' };
  const isCut = start > whole.start + HOUR;
  const since = isCut
    ? ` That is since ${formatMoment(start, now, zone, reader.hour12)}; the app keeps no earlier hours.`
    : '';
  const note = 'This is the weather model’s estimate, not a measurement.';
  const temperatures = `It was between ${formatTemp(span.low, reader)} and ${formatTemp(span.high, reader)}.`;
  const amounts = [
    span.rain >= LIMITS.shown.amount && `${formatPrecip(span.rain, reader)} of rain`,
    span.snow >= LIMITS.shown.amount && `${formatSnow(span.snow, reader)} of snow`,
  ].filter(Boolean);
  const fell = amounts.length ? `About ${amounts.join(' and ')} fell.` : 'Nothing fell.';
  if (topic === 'wind') return { text: `Gusts reached ${formatWind(span.gust, reader)}.${since}`, note };
  if (topic === 'weather') return { text: `${temperatures} ${fell}${since}`, note };
  if (['temp', 'hot', 'warm', 'cold', 'frost'].includes(topic)) return { text: temperatures + since, note };
  if (!isFall) return { text: 'Of the past, the app knows only what fell, the wind and how warm it was.' };
  const isSo =
    (topic === 'snow' ? span.snow : topic === 'rain' ? span.rain : span.rain + span.snow) >=
    LIMITS.shown.amount;
  return { so: isSo ? 'yes' : isCut ? undefined : 'no', text: fell + since, note };
}
