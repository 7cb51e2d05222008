/** @import { Facts } from './types.js' */

/** The storm card's own words, for every level. With placeholders. @param {Facts} facts */
export function stormTemplate({ now, figures, outline }) {
  const { level, unstable, windy, rain, hail, partial } = outline.storm;
  const has = (/** @type {string} */ hazard) => outline.hazards.some(({ name }) => name === hazard);
  const hasGust = 'gust' in figures;
  const withGusts = hasGust ? ', with gusts up to {gust}' : '';
  const gusts = hasGust ? ' Gusts reach {gust}.' : '';
  const securing = has('wind') ? ' Secure anything loose outside.' : '';

  if (has('thunder')) {
    const when = 'thunderTime' in figures ? 'forecast from about {thunderTime}' : 'likely now';
    const extras = [hail && 'hail possible', hasGust && 'gusts up to {gust}'].filter(Boolean).join(' and ');
    const advice =
      level === 'low' ? 'The overall risk is low, but keep shelter close.' : 'Keep shelter close.';
    return `Thunderstorms are ${when}${extras && `, with ${extras}`}. ${advice}`;
  }
  if (level === null) return `This forecast lacks the data needed to judge the risk.${gusts}`;
  if (level === 'low') {
    const verdict = partial
      ? 'The available data shows little sign of thunderstorms.'
      : 'Thunderstorms are unlikely.';
    return verdict + gusts;
  }
  if (!unstable) {
    return `${windy ? 'It will be windy' : 'It is windy aloft'}${withGusts}, but thunderstorms are unlikely.${securing}`;
  }

  const when = (figures.peakTime ?? now) > now ? 'around {peakTime}' : 'at any time';
  if (level === 'elevated') {
    return `An isolated storm could form ${when}${withGusts}.${securing || ' Keep an eye on the sky if you are out.'}`;
  }
  const advice =
    rain === 'dry' ? 'No rain is forecast, but keep shelter within reach.' : 'Plan to be near shelter.';
  return `${level === 'severe' ? 'Severe storms' : 'Storms'} could form ${when}${withGusts}. ${advice}`;
}
