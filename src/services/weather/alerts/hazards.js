/** @import { AlertType, Hazard } from '../../contract/alerts.js' */
/** @import { Spell } from '../outlook/spells.js' */
/** @import { Outlook } from '../outlook/types.js' */
import { findingsAhead } from '../outlook/findings.js';
import { spanOf } from '../outlook/span.js';
import { joined } from '../outlook/spells.js';
import { stormRisk } from '../outlook/storm.js';
import { DAY, HOUR } from '../time.js';

/** A hazard is told once it starts this soon. */
export const LOOK_AHEAD = 6 * HOUR;

/** One that was told is followed this far, should it shift. */
const FOLLOWED_FOR = DAY;

/** A calm of this long parts two spells. For heat and cold it is a whole day that stays short of the limit. */
export const SPELL_GAPS = { usual: 2 * HOUR, daily: 30 * HOUR };

/** @param {string} type */
export const spellGapOf = (type) =>
  type === 'dangerous_heat' || type === 'dangerous_cold' ? SPELL_GAPS.daily : SPELL_GAPS.usual;

/** The finding behind each type of alert. */
export const ALERT_KINDS = /** @type {const} */ ({
  thunderstorm: 'thunder',
  hail: 'hail',
  freezing_rain: 'freezingRain',
  damaging_wind: 'gale',
  heavy_rain: 'heavyRain',
  heavy_snow: 'heavySnow',
  dangerous_heat: 'dangerousHeat',
  dangerous_cold: 'dangerousCold',
});

/**
 * Each spell of each danger that begins within a day. They are findings, so Home tells the same story.
 * @param {Outlook} outlook
 * @returns {Hazard[]}
 */
export function hazardsOf(outlook) {
  const { now, zone, source } = outlook;
  const found = findingsAhead(outlook);
  const risk = stormRisk(outlook);

  /**
   * @param {AlertType} type
   * @param {Spell} spell
   * @param {boolean} isScoreAlone
   * @returns {Hazard}
   */
  function toHazard(type, { start, end, isBroken = false, isPossible, value }, isScoreAlone) {
    const { gust, rain, snow } = spanOf(outlook, start, end);
    // It is the storm card's, so that a push names no other.
    const level = type === 'thunderstorm' && start < risk.window.end && risk.peak?.level;
    return {
      type,
      start,
      end,
      isBroken,
      isPossible,
      gust,
      rain,
      zone,
      source,
      level: level === 'high' || level === 'severe' ? level : null,
      isDryRisk: isScoreAlone && rain === 0,
      ...(type === 'heavy_snow' && { snow }),
      ...((type === 'dangerous_heat' || type === 'dangerous_cold') && { feels: value }),
    };
  }

  /**
   * What is less sure gives way to a surer spell beside it, once that is close enough to be told.
   * @param {AlertType} type
   */
  function spellsOf(type) {
    const gap = spellGapOf(type);
    const own = found(ALERT_KINDS[type]).spells;
    const bySureness = [
      own.filter(({ isPossible }) => !isPossible),
      own.filter(({ isPossible }) => isPossible),
      type === 'thunderstorm' ? found('unstable').spells : [],
    ].map((each) => joined(each, gap));
    return bySureness
      .flatMap((spells, doubt) => {
        const surer = bySureness.slice(0, doubt).flat();
        const isOutdone = (/** @type {Spell} */ { start, end }) =>
          surer.some(
            (each) => each.start < now + LOOK_AHEAD && each.start - end < gap && start - each.end < gap,
          );
        return spells
          .filter((spell) => spell.start < now + FOLLOWED_FOR && !isOutdone(spell))
          .map((spell) => toHazard(type, spell, spells === bySureness[2]));
      })
      .sort((a, b) => a.start - b.start);
  }

  return /** @type {AlertType[]} */ (Object.keys(ALERT_KINDS)).flatMap(spellsOf);
}

/**
 * Whether an inbox entry is about a danger that is not over. A change to a plan is only ever news.
 * @param {{ hazard: { end: number } | null, warning?: { end: number } | null, outcome: string | null }} alert
 * @param {number} now
 */
export const isInForce = ({ hazard, warning, outcome }, now) =>
  outcome === null && now < ((hazard ?? warning)?.end ?? 0);
