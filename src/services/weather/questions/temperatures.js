// The topics that are about how warm it is.
/** @import { Asked, So, Tell, Told } from './topics.js' */
import { doubtOf, marginOf } from '../blend/range.js';
import { LIMITS } from '../limits.js';
import { dayOf } from '../outlook/days.js';
import { sampleAt, spanOf } from '../outlook/span.js';
import { describeHighAndLow } from '../temperatureLine.js';
import { DAY, HOUR } from '../time.js';
import { formatTemp, formatTempChange, wholeTemp } from '../units.js';

/** @type {Told} */
const NOT_KNOWN = { so: 'unknown', text: 'The forecast has no temperature for this time', score: null };

/**
 * A moment has one temperature, and a whole day those that its own screen shows.
 * @param {Omit<Asked, 'found'>} asked
 */
function rangeOf({ outlook, part, span }) {
  const { temp, feels } = sampleAt(outlook, span.start);
  if (part.kind === 'moment') return { low: temp, high: temp, feelsLow: feels, feelsHigh: feels };
  const day = part.kind === 'day' && part.start > outlook.now ? dayOf(outlook, part.date) : undefined;
  const { low, high } = day ?? (span.hasTemperatures ? span : { low: null, high: null });
  return { low, high, feelsLow: span.feelsLow, feelsHigh: span.feelsHigh };
}

/**
 * "Between 3° and 8°, feeling as cold as −2°".
 * @param {Omit<Asked, 'found'>} asked
 */
export function temperaturesOf(asked) {
  const { outlook, part, reader } = asked;
  const { low, high, feelsLow, feelsHigh } = rangeOf(asked);
  const [from, to] = [low, high].map((value) => formatTemp(value, reader));
  const colder =
    Number(low) - (feelsLow ?? Infinity) >= LIMITS.change.felt &&
    `, feeling as cold as ${formatTemp(feelsLow, reader)}`;
  const warmer =
    (feelsHigh ?? -Infinity) - Number(high) >= LIMITS.change.felt &&
    `, feeling as warm as ${formatTemp(feelsHigh, reader)}`;
  if (part.kind === 'day' && part.start > outlook.now)
    return `High ${to}, low ${from}${colder || warmer || ''}`;
  const range =
    from === to ? to : `Between ${from} and ${to}${part.start < outlook.now ? ' from now on' : ''}`;
  return `${range}${colder || warmer || ''}`;
}

/**
 * Whether a temperature passes a figure. Within the likely range, it may.
 * @param {Asked} asked
 * @param {number} celsius
 * @param {{ value: number, isOver: boolean }} threshold In the reader's unit.
 * @returns {So}
 */
function passes({ outlook, part, reader }, celsius, { value, isOver }) {
  const margin = part.name === 'now' ? 0 : marginOf(doubtOf(outlook, part.date, isOver ? 'high' : 'low'));
  const [least, most] = [celsius - margin, celsius + margin].map((each) => wholeTemp(each, reader));
  if (least <= value && value <= most) return 'maybe';
  return least > value === isOver ? 'yes' : 'no';
}

/**
 * @param {'hot' | 'warm' | 'cold'} [word] What was asked whether it is.
 * @returns {Tell}
 */
export const temperature = (word) => (asked) => {
  const { outlook, part, reader, query } = asked;
  const { low, high, feelsLow, feelsHigh } = rangeOf(asked);
  if (low === null || high === null) return NOT_KNOWN;
  const score = word === 'cold' ? -(part.kind === 'night' ? low : high) : high;
  const { threshold } = query;
  if (threshold)
    return {
      so: passes(asked, threshold.isOver ? high : low, threshold),
      text: temperaturesOf(asked),
      score,
    };

  const isToday = part.kind === 'day' && part.start <= outlook.now && query.form !== 'whether';
  const today =
    isToday &&
    `${formatTemp(outlook.present.temp, reader)} now. ${describeHighAndLow(outlook, reader).replace(' · ', '. ')}`;
  const isCold = (/** @type {number} */ felt) => felt <= LIMITS.asked.cold;
  // A day is cold if even its warmest hour is. One that is so only for a while may be.
  const cold = isCold(Math.min(feelsHigh ?? high, high))
    ? 'yes'
    : isCold(Math.min(feelsLow ?? low, low))
      ? 'maybe'
      : 'no';
  const so =
    word === 'cold' ? cold : word && (Math.max(feelsHigh ?? high, high) >= LIMITS.asked[word] ? 'yes' : 'no');
  return { so, text: today || temperaturesOf(asked), score };
};

/**
 * Against the same hours of the day before, or for the next hours against now.
 * @param {1 | -1} sign
 * @returns {Tell}
 */
export const warmerThanBefore = (sign) => (asked) => {
  const { outlook, part, span, reader, query } = asked;
  if (query.threshold) return temperature()(asked);
  const { now, present } = outlook;
  const end = part.kind === 'night' ? 'low' : 'high';
  const isToday =
    part.start <= now + HOUR || (part.kind !== 'day' && part.kind !== 'night' && part.end <= now + DAY / 2);
  const figure = rangeOf(asked)[isToday && sign < 0 ? 'low' : end];
  const earlier = spanOf(
    outlook,
    part.start - DAY,
    (part.kind === 'moment' ? part.start + 1 : span.end) - DAY,
  );
  if (part.name === 'now') return { text: temperaturesOf(asked), score: figure && sign * figure };
  const before = isToday ? present.temp : earlier.hasTemperatures ? earlier[end] : null;
  if (figure === null) return NOT_KNOWN;
  if (before === null) return { text: temperaturesOf(asked), score: sign * figure };
  const change = figure - before;
  const [size, than] = [
    formatTempChange(change, reader),
    isToday ? 'now' : part.kind === 'night' ? 'the night before' : 'the day before',
  ];
  const compared =
    size === '0°'
      ? `Much the same as ${than}`
      : `${isToday ? 'Up to ' : ''}${size} ${change > 0 ? 'warmer' : 'colder'} than ${than}`;
  const so =
    sign * change >= LIMITS.change.felt ? 'yes' : sign * change > 0 && size !== '0°' ? 'maybe' : 'no';
  return { so, text: `${compared}. ${temperaturesOf(asked)}`, score: sign * figure };
};

/**
 * What it feels like at the coldest and the warmest, while people are out.
 * @param {Asked} asked
 */
function whileOut(asked) {
  const { outlook, part, span } = asked;
  const [start, end] = [Math.max(span.start, part.start + 7 * HOUR), part.end - 2 * HOUR];
  const out =
    part.kind === 'day' && start < end
      ? {
          ...asked,
          part: { ...part, kind: /** @type {const} */ ('hours') },
          span: spanOf(outlook, start, end),
        }
      : asked;
  const { low, high, feelsLow, feelsHigh } = rangeOf(out);
  return {
    coldest: feelsLow ?? low,
    warmest: feelsHigh ?? high,
    text: temperaturesOf(out).replace(/(?<=and .?\d+°)(?! from)/, out === asked ? '' : ' by day'),
  };
}

/**
 * @param {Asked} asked
 * @param {Told} wet
 * @returns {Told}
 */
export function coat(asked, wet) {
  const { coldest, text } = whileOut(asked);
  if (coldest === null) return NOT_KNOWN;
  const { coat: needed, jacket } = LIMITS.asked;
  const isWet = wet.so === 'yes' || wet.so === 'maybe';
  const so = coldest <= needed || wet.so === 'yes' ? 'yes' : coldest <= jacket || isWet ? 'maybe' : wet.so;
  return { so, text: isWet ? `${text}. ${wet.text}` : text };
}

/**
 * @param {Asked} asked
 * @param {Told} wet
 * @returns {Told}
 */
export function layers(asked, wet) {
  const { coldest, warmest, text } = whileOut(asked);
  if (coldest === null || warmest === null) return NOT_KNOWN;
  const { coat: needed, jacket, warm } = LIMITS.asked;
  /** @type {[boolean, string][]} */
  const outfits = [
    [coldest <= LIMITS.cold.chilly, 'A warm coat, a hat and gloves'],
    [coldest <= jacket && warmest - coldest >= LIMITS.change.big, 'Layers that you can take off'],
    [coldest <= needed, 'A coat'],
    [coldest <= jacket, 'A light jacket or a sweater'],
    [warmest < warm, 'Long sleeves'],
  ];
  const outfit = outfits.find(([isSo]) => isSo)?.[1] ?? 'Light clothes';
  const isWet = wet.so === 'yes' || wet.so === 'maybe';
  return {
    text: `${outfit}${isWet ? ', and something waterproof' : ''}. ${text}${isWet ? `. ${wet.text}` : ''}`,
  };
}
