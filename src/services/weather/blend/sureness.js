// What a day's screen says of how sure its temperatures are.
/** @import { Model } from '../../contract/forecast.js' */
/** @import { Day } from '../outlook/days.js' */
/** @import { HourView } from '../outlook/hours.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Preferences } from '../types.js' */
import { capitalised } from '../findingWords.js';
import { boundsOf } from '../outlook/days.js';
import { HOUR } from '../time.js';
import { formatTemp, wholeTemp } from '../units.js';
import { EASING } from './blend.js';
import { doubtOf, marginOf } from './range.js';

/** @type {Record<Model, string>} */
const MODEL_NAMES = {
  local: 'Local',
  ecmwf: 'ECMWF',
  ecmwfAi: 'ECMWF AI',
  icon: 'ICON',
  other: 'Global',
};

/** The models usually lie about as far apart as the margin of one alone. These are shares of that. */
const SPREADS = { close: 0.5, wide: 1.5 };

/** The present is known, and the doubt about what follows grows over this long. */
const DOUBT_GROWS_FOR = 6 * HOUR;

/**
 * The likely range of a day's high and low. One that is past or unknown has none.
 * @param {Outlook} outlook
 * @param {Day} day
 * @returns {{ end: 'high' | 'low', from: number, to: number }[]}
 */
export function likelyRanges(outlook, day) {
  const reached = day.rest.start === outlook.now ? outlook.present.temp : null;
  return /** @type {const} */ (['high', 'low']).flatMap((end) => {
    const figure = day[end];
    if (figure === null || (reached !== null && day.rest[end] !== figure)) return [];
    const margin = marginOf(doubtOf(outlook, day.date, end));
    const [from, to] = [figure - margin, figure + margin];
    // Today's high is at least what it is now, and its low at most that.
    return end === 'high'
      ? { end, from: Math.max(from, reached ?? from), to }
      : { end, from, to: Math.min(to, reached ?? to) };
  });
}

/**
 * "High likely 19° to 25°, low 10° to 14°". Empty if both are past.
 * @param {Outlook} outlook
 * @param {Day} day
 * @param {Preferences} preferences
 */
export function describeRanges(outlook, day, preferences) {
  const parts = likelyRanges(outlook, day).map(({ end, from, to }, index) => {
    const degrees = [...new Set([from, to].map((value) => formatTemp(value, preferences)))].join(' to ');
    return `${end}${index ? '' : ' likely'} ${degrees}`;
  });
  return parts.length ? capitalised(parts.join(', ')) : '';
}

/**
 * How far the band around a day's curve reaches to each side. At the high and the low, it is their own range.
 * @param {Outlook} outlook
 * @param {Day} day
 * @returns {(hour: HourView) => number}
 */
export function bandOf(outlook, { date, high, low }) {
  const [atHigh, atLow] = /** @type {const} */ (['high', 'low']).map((end) =>
    marginOf(doubtOf(outlook, date, end)),
  );
  return ({ start, temp }) => {
    const warmth = (Number(temp) - Number(low)) / (Number(high) - Number(low) || 1);
    const grown = Math.min(Math.max((start - outlook.now) / DOUBT_GROWS_FOR, 0), 1);
    return grown * (atLow + (atHigh - atLow) * Math.min(Math.max(warmth, 0), 1));
  };
}

/**
 * Each model's own figures for a day, and one sentence about them. Null once the day's high and low are both past.
 * @param {Outlook} outlook
 * @param {Day} day
 * @param {Preferences} preferences
 */
export function describeModels(outlook, day, preferences) {
  const [range] = likelyRanges(outlook, day);
  if (!range) return null;
  const opinions = outlook.summaries.find(({ date }) => date === day.date)?.opinions ?? [];
  if (opinions.length < 2)
    return { rows: [], sentence: 'This day rests on one model, so its likely range is wider.', method: '' };

  // The sentence is about whichever the models differ on more, by the figures that the rows show.
  const [{ end, apart }] = likelyRanges(outlook, day)
    .map((each) => {
      const shown = opinions.map((opinion) => wholeTemp(opinion[each.end], preferences));
      return { end: each.end, apart: Math.max(...shown) - Math.min(...shown) };
    })
    .sort((a, b) => b.apart - a.apart);
  const doubt = doubtOf(outlook, day.date, end);
  const share = doubt.spread / marginOf({ ...doubt, models: 1, spread: 0 });
  const differ = `The models’ ${end}s are ${apart}° apart`;
  let sentence = `${differ}, which is usual ${doubt.lead > 1 ? 'this far ahead' : 'even this close'}.`;
  if (apart <= 1 || share < SPREADS.close)
    sentence = `The models agree${apart ? `, to within ${apart}°` : ''}.`;
  else if (share > SPREADS.wide) sentence = `${differ}, so this is less sure than usual.`;

  const isEased = boundsOf(day.date, outlook).start < outlook.fetchedAt + EASING.to;
  return {
    rows: opinions.map(({ model, high, low }) => ({
      name: MODEL_NAMES[model] ?? MODEL_NAMES.other,
      high,
      low,
    })),
    sentence,
    method: isEased
      ? 'We follow the local model for the next hours, and then their average.'
      : 'Our high and low follow their average.',
  };
}
