/** @import { Facts } from './types.js' */
import { HOUR } from '../time.js';
import { capitalise, staysLight } from './hazardWords.js';
import { dayClock, isLate, PARTS } from './parts.js';

/** Shorter than this, the time before the rain is no use for getting things done. */
const USEFUL_GAP = HOUR;

/** An end too far off is no help in planning. @param {Facts} facts */
const endsInSight = ({ now, zone, figures, outline }) =>
  (figures.rainEnd ?? Infinity) < dayClock(now, zone)(isLate(outline.part) ? 42 : 22);

/** @param {Facts} facts */
export function rainSentence(facts) {
  const { now, steps, figures, outline } = facts;
  const { state, fall, strength, part, likely, returns } = outline.rain;
  if (!part) return null;
  const when = PARTS[part].phrase;
  if (fall !== 'rain') return state === 'possible' ? `Something wintry could fall ${when}` : null;
  const gear = outline.notes.some(({ name }) => name === 'wind') ? 'a raincoat' : 'an umbrella';
  const rain = strength === 'light' ? 'light rain' : 'rain';

  if (state === 'possible') return `There is a chance of rain ${when}, so keep ${gear} handy`;
  if (state === 'drizzle') {
    return `${staysLight(steps) ? 'Drizzle' : 'Rain'} is possible ${when}, so keep ${gear} handy`;
  }
  if (state === 'now') {
    if (!endsInSight(facts)) return `${capitalise(rain)} has set in, so take ${gear} if you go out`;
    if (returns) return `The rain should pause about {rainEnd}, but more follows, so keep ${gear} with you`;
    return `Take ${gear} if you go out before {rainEnd}, when the ${rain} should end`;
  }
  if (figures.rainStart === undefined) return `Expect ${rain} ${when}, so keep ${gear} handy`;
  const before = steps.filter((step) => step.time < (figures.rainStart ?? now));
  const isUsable =
    figures.rainStart - now >= USEFUL_GAP && before.every((step) => step.notDry === 0 && step.daylight);
  const arrives = likely ? 'moves in' : 'could move in';
  if (isUsable && [outline.part, part].every((each) => each === 'morning' || each === 'afternoon')) {
    return `Get outdoor jobs done before {rainStart}, when ${rain} ${arrives}`;
  }
  return `${capitalise(rain)} ${arrives} about {rainStart}, so take ${gear} if you will be out then`;
}

/** Plain rain ahead of a later hazard is what someone going out now will meet. @param {Facts} facts */
export function earlierRainSentence({ figures, outline: { rain } }) {
  if (rain.fall !== 'rain' || rain.state !== 'ahead' || figures.rainStart === undefined) return null;
  return `The first rain ${rain.likely ? 'arrives' : 'could arrive'} about {rainStart}`;
}

/** What follows a spell that has yet to start. @param {Facts} facts */
export function afterRainSentence(facts) {
  const { state, fall, returns } = facts.outline.rain;
  if (state !== 'ahead' || fall !== 'rain' || !endsInSight(facts)) return null;
  if (returns) return 'It should pause about {rainEnd}, but more rain follows';
  const high = !isLate(facts.outline.part) && 'high' in facts.figures ? ', and today’s high is {high}' : '';
  return `It should be over by {rainEnd}${high}`;
}
