/** @import { Facts, Hazard, Part, Step } from './types.js' */
import { intensityOf } from '../rainLine.js';
import { HAZARDS } from './hazards.js';
import { isTomorrow, PARTS } from './parts.js';

/**
 * @typedef {object} HazardWords
 * @property {string} lead A sentence with advice, for the most serious hazard.
 * @property {string} brief A noun phrase, for any other.
 */

/** @param {string} text */
export const capitalise = (text) => text[0].toUpperCase() + text.slice(1);

/** Whether "drizzle" would understate nothing ahead. @param {Step[]} steps */
export const staysLight = (steps) => steps.every((step) => intensityOf(step.rate ?? 0) === 'light');

/** @param {Step} step @param {string} when @param {Step[]} steps @returns {HazardWords} */
function iceWords({ fall, drizzly }, when, steps) {
  const liquid = drizzly && staysLight(steps) ? 'drizzle' : 'rain';
  const brief = `${fall === 'wintry' ? 'snow or ' : ''}freezing ${liquid} ${when}`;
  const lead =
    fall === 'coldRain'
      ? `${capitalise(liquid)} ${when === 'now' ? 'is falling and' : when} may freeze as it lands, so watch for ice on roads and paths`
      : `${capitalise(brief)} could leave roads and paths icy, so take it slowly`;
  return { lead, brief: fall === 'coldRain' ? `possibly ${brief}` : brief };
}

/** @param {Facts} facts @param {{ name: Hazard, part: Part }} hazard @returns {HazardWords} */
export function hazardWords({ steps, figures, outline, now }, { name, part }) {
  const step = steps.find(HAZARDS[name]) ?? steps[0];
  const isNow = step.time === now;
  const when = isNow ? 'now' : PARTS[part].phrase;
  const day = isTomorrow(part) ? 'tomorrow' : 'today';
  const timed = step.time === figures.rainStart ? 'from about {rainStart}' : when;

  switch (name) {
    case 'ice':
      return iceWords(step, timed, steps);
    case 'thunder': {
      const from = isNow ? 'now' : 'from about {thunderTime}';
      const isHeavy = outline.hazards.some((hazard) => hazard.name === 'heavyRain' && hazard.part === part);
      const extra = outline.storm.hail ? ', with hail possible' : isHeavy ? ', with heavy rain' : '';
      const advice = isNow ? 'stay close to shelter' : 'plan to be indoors by then';
      return {
        lead: `Thunderstorms are ${isNow ? 'likely' : 'forecast'} ${from}${extra}, so ${advice}`,
        brief: `thunderstorms ${from}`,
      };
    }
    case 'storms': {
      const phrase = PARTS[part].phrase;
      return {
        lead: `Storms could form ${phrase}, so keep shelter within reach`,
        brief: `possible storms ${phrase}`,
      };
    }
    case 'wind':
      return {
        lead: `Strong winds ${PARTS[part].phrase} could bring down branches, and gusts may reach {gust}`,
        brief: 'gusts up to {gust}',
      };
    case 'snow':
      return {
        lead: `Snow ${isNow ? 'is falling and' : timed} could slow travel, so allow extra time`,
        brief: `snow ${isNow ? PARTS[part].phrase : timed}`,
      };
    case 'heavyRain':
      return {
        lead: `${isNow ? 'Heavy rain is falling' : `Expect heavy rain ${timed}`}, so take waterproofs and allow extra time on the roads`,
        brief: `heavy rain ${isNow ? PARTS[part].phrase : timed}`,
      };
    case 'heat': {
      const high = day === 'today' ? 'high' : 'tomorrowHigh';
      const figure = high in figures ? `, with a high of {${high}}` : '';
      return {
        lead: `The heat is dangerous ${day}${figure}, so keep to the shade and carry water`,
        brief: `dangerous heat ${day}`,
      };
    }
    case 'cold':
      return {
        lead: `It is bitterly cold ${when}, so cover up and keep trips short`,
        brief: `bitter cold ${PARTS[part].phrase}`,
      };
    case 'air':
      return {
        lead: 'The air is unhealthy, with an AQI of {aqi}, so keep hard exercise indoors',
        brief: 'unhealthy air',
      };
    case 'uv':
      return {
        lead: `UV is extreme ${day}, so wear sunscreen and keep to the shade`,
        brief: `extreme UV ${day}`,
      };
  }
}
