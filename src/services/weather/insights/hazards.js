/** @import { Hazard, InsightKind, Step } from './types.js' */
import { intensityOf } from '../rainLine.js';

/** What a text may not leave out, most serious first. */
export const HAZARDS = /** @satisfies {Record<string, (step: Step) => unknown>} */ ({
  ice: (step) => step.ice,
  thunder: (step) => step.thunder,
  storms: (step) => step.stormSign,
  wind: (step) => (step.gust ?? 0) >= 75,
  snow: (step) => step.snow && step.fall === 'snow',
  heavyRain: (step) => step.fall === 'rain' && intensityOf(step.rate ?? 0) === 'heavy',
  heat: (step) => (step.temp ?? 0) >= 35 || (step.feels ?? 0) >= 39,
  cold: (step) => (step.temp ?? 0) <= -15 || (step.feels ?? 0) <= -22,
  air: (step) => Math.round(step.aqi ?? 0) > 150,
  uv: (step) => Math.round(step.uv ?? 0) >= 11,
});

export const HAZARD_NAMES = /** @type {Hazard[]} */ (Object.keys(HAZARDS));

/** @type {Hazard[]} */
const STORM_CARD_HAZARDS = ['thunder', 'storms', 'wind'];

/** Each hazard with the step in which it begins. @param {InsightKind} kind @param {Step[]} steps */
export function findHazards(kind, steps) {
  const found = (kind === 'storm' ? STORM_CARD_HAZARDS : HAZARD_NAMES).flatMap((name) => {
    const step = steps.find(HAZARDS[name]);
    return step ? [{ name, step }] : [];
  });
  // Forecast thunder says all that a risk of it would.
  const thunder = found.some(({ name }) => name === 'thunder');
  return found.filter(({ name }) => !(thunder && name === 'storms'));
}
