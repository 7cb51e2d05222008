/** @import { AlertType, Hazard } from '../../contract/alerts.js' */
/** @import { Interval, Outlook, Step } from '../outlook/types.js' */
import { familyOf } from '../falls.js';
import { LIMITS } from '../outlook/events.js';
import { runsOf, totalOf } from '../outlook/runs.js';
import { spanOf, stepsIn } from '../outlook/span.js';
import { stormProneSpans, stormRisk } from '../outlook/storm.js';
import { DAY, HOUR } from '../time.js';

/** A hazard is told once it starts this soon. */
export const LOOK_AHEAD = 6 * HOUR;

/** One that was told is followed this far, should it shift. */
const FOLLOWED_FOR = DAY;

/** So many millimetres of rain, or centimetres of snow, within so long. */
export const HEAVY = { rain: { amount: 30, within: 3 * HOUR }, snow: { amount: 10, within: 6 * HOUR } };

/** A calm of this long parts two spells. For heat and cold it is a whole day that stays short of the limit. */
export const SPELL_GAPS = { usual: 2 * HOUR, daily: 30 * HOUR };

/** @param {string} type */
export const spellGapOf = (type) =>
  type === 'dangerous_heat' || type === 'dangerous_cold' ? SPELL_GAPS.daily : SPELL_GAPS.usual;

/** @typedef {Interval & { isPossible: boolean }} Stretch */
/** @typedef {Interval & { isBroken: boolean }} HazardSpell */

/**
 * @param {Outlook} outlook
 * @param {(step: Step) => boolean} passes
 * @param {(step: Step) => unknown} [isSure]
 * @returns {Stretch[]}
 */
const stepRuns = ({ steps, now }, passes, isSure = () => true) =>
  runsOf(steps, (step) => step.end > now && passes(step)).map((run) => ({
    start: Math.max(run[0].start, now),
    end: run[run.length - 1].end,
    isPossible: !run.some(isSure),
  }));

/**
 * When the bulk of a heavy fall comes. The drizzle before and after it is no part of that.
 * @param {Outlook} outlook
 * @param {{ amount: number, within: number }} limit
 * @param {(step: Step) => number | null} amountOf
 */
function heavyRuns(outlook, { amount, within }, amountOf) {
  const isStrong = (/** @type {Step} */ step) =>
    Number(amountOf(step)) / (step.end - step.start) >= amount / within / 2;
  const heavy = new Set(
    outlook.steps.flatMap((first) => {
      const window = amountOf(first) ? stepsIn(outlook, first.start, first.start + within) : [];
      return totalOf(window, amountOf, first.start, first.start + within) >= amount
        ? window.filter(isStrong)
        : [];
    }),
  );
  return stepRuns(outlook, (step) => heavy.has(step));
}

/**
 * Joins the stretches that only a short calm parts.
 * @param {Interval[]} stretches By their start.
 * @param {number} gap
 */
function joined(stretches, gap) {
  /** @type {HazardSpell[]} */
  const spells = [];
  for (const { start, end } of stretches) {
    const last = spells.at(-1);
    if (last && start - last.end < gap) Object.assign(last, { end, isBroken: true });
    else spells.push({ start, end, isBroken: false });
  }
  return spells;
}

/**
 * Each spell of each danger that begins within a day. They are read from the outlook, so Home tells the same story.
 * @param {Outlook} outlook
 * @returns {Hazard[]}
 */
export function hazardsOf(outlook) {
  const { now, zone, source, events, present } = outlook;
  const storm = stormRisk(outlook);

  /**
   * What is less sure gives way to a surer spell beside it, once that is close enough to be told.
   * @param {AlertType} type
   * @param {Stretch[]} stretches
   * @param {Interval[]} [byScore] When only the storm score speaks for it.
   * @returns {Hazard[]}
   */
  function spellsOf(type, stretches, byScore = []) {
    const gap = spellGapOf(type);
    const bySureness = [
      stretches.filter(({ isPossible }) => !isPossible),
      stretches.filter(({ isPossible }) => isPossible),
      byScore,
    ].map((each) => joined(each, gap));
    return bySureness
      .flatMap((spells, doubt) => {
        const surer = bySureness.slice(0, doubt).flat();
        const isOutdone = (/** @type {Interval} */ { start, end }) =>
          surer.some(
            (each) => each.start < now + LOOK_AHEAD && each.start - end < gap && start - each.end < gap,
          );
        return spells
          .filter((spell) => spell.start < now + FOLLOWED_FOR && !isOutdone(spell))
          .map((spell) => toHazard(type, spell, doubt > 0, spells === bySureness[2]));
      })
      .sort((a, b) => a.start - b.start);
  }

  /**
   * @param {AlertType} type
   * @param {HazardSpell} spell
   * @param {boolean} isPossible
   * @param {boolean} isScoreAlone
   * @returns {Hazard}
   */
  function toHazard(type, spell, isPossible, isScoreAlone) {
    const { gust, rain, snow } = spanOf(outlook, spell.start, spell.end);
    const felt = stepsIn(outlook, spell.start, spell.end).flatMap((step) => feelsOf(step) ?? []);
    const level = type === 'thunderstorm' && spell.start < storm.window.end ? storm.peak?.level : undefined;
    return {
      ...{ type, ...spell, isPossible, gust, rain, zone, source },
      level: level === 'high' || level === 'severe' ? level : null,
      isDryRisk: isScoreAlone && rain === 0,
      ...(type === 'heavy_snow' && { snow }),
      ...(type === 'dangerous_heat' && { feels: Math.max(...felt) }),
      ...(type === 'dangerous_cold' && { feels: Math.min(...felt) }),
    };
  }

  /**
   * The temperatures of an hour that has begun are past; the present ones take their place.
   * @param {Step} step
   */
  function feelsOf({ hour }) {
    const { feels, temp } = hour.time <= now ? present : hour;
    return feels ?? temp;
  }

  const named = (/** @type {string} */ type) => events.filter((each) => each.type === type);
  const freezing = stepRuns(
    outlook,
    ({ fall, mayFall }) => (fall ?? mayFall) === 'freezingRain',
    ({ fall }) => fall,
  );
  const gales = stepRuns(outlook, ({ hour }) => (hour.gust ?? 0) >= LIMITS.damagingGust);
  const downpours = heavyRuns(outlook, HEAVY.rain, ({ fall, water }) =>
    familyOf(fall) === 'snow' ? 0 : water,
  );
  const snowfalls = heavyRuns(outlook, HEAVY.snow, ({ snow }) => snow);
  const heat = stepRuns(outlook, (step) => (feelsOf(step) ?? 0) >= LIMITS.dangerousHeat);
  const cold = stepRuns(outlook, (step) => (feelsOf(step) ?? 0) <= LIMITS.dangerousCold);
  return [
    ...spellsOf('thunderstorm', named('thunder'), stormProneSpans(outlook)),
    ...spellsOf('hail', named('hail')),
    ...spellsOf('freezing_rain', freezing),
    ...spellsOf('damaging_wind', gales),
    ...spellsOf('heavy_rain', downpours),
    ...spellsOf('heavy_snow', snowfalls),
    ...spellsOf('dangerous_heat', heat),
    ...spellsOf('dangerous_cold', cold),
  ];
}

/**
 * Whether an inbox entry is about a danger that is not over. A change to a plan is only ever news.
 * @param {{ hazard: { end: number } | null, warning?: { end: number } | null, outcome: string | null }} alert
 * @param {number} now
 */
export const isInForce = ({ hazard, warning, outcome }, now) =>
  outcome === null && now < ((hazard ?? warning)?.end ?? 0);
