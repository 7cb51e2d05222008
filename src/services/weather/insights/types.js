/** @import { Fall } from '../rain.js' */
/** @import { StormLevel } from '../storm.js' */
/** @import { Reading, Source, Zone } from '../../contract/fields.js' */

/** @typedef {'briefing' | 'storm'} InsightKind */
/** @typedef {keyof typeof import('./parts.js').PARTS} Part */
/** @typedef {keyof typeof import('./hazards.js').HAZARDS} Hazard */
/** @typedef {keyof typeof import('./fill.js').FIGURE_TYPES} Figure */

/** A figure that the forecast lacks is absent. @typedef {Partial<Record<Figure, number>>} Figures */

/**
 * Yes-or-no measures are 1 or 0, so that every statement about the weather is a bound on a number.
 * @typedef {'wet' | 'notDry' | 'mayFall' | 'surelyWet' | 'rain' | 'snow' | 'ice' | 'thunder' | 'hail' | 'fog' |
 *   'unstable' | 'stormSign' | 'hazard' | 'daylight'} Flag
 * @typedef {Flag | 'rate' | 'chance' | 'cloud' | 'temp' | 'feels' | 'gust' | 'wind' | 'shear' | 'uv' | 'score' |
 *   'aqi' | 'dewPoint' | 'humidity' | 'warming' | 'level' | 'time'} Measure
 * @typedef {Record<Measure, Reading> & { time: number, end: number, fall: Fall, drizzly: boolean }} Step
 *   The weather from `time` to `end`, an hour at most.
 */

/**
 * One testable statement: a summary of a measure over a span lies within bounds.
 * @typedef {object} Test
 * @property {Measure} of
 * @property {'max' | 'min' | 'mean' | 'rise' | 'drop'} take
 * @property {number} [atLeast]
 * @property {number} [atMost]
 * @property {number | Figure} from A named time follows the forecast as it drifts.
 * @property {number | Figure} to
 * @property {boolean} [byDay] Only daylight counts.
 */

/** Holds if any one of its tests does. @typedef {Test[]} Claim */

/**
 * @typedef {object} PartOutline
 * @property {Part} part
 * @property {'dry' | 'possible' | 'wet' | null} rain
 * @property {'clear' | 'partly' | 'cloudy' | null} sky
 * @property {'freezing' | 'cold' | 'cool' | 'mild' | 'warm' | 'hot' | null} warmth
 * @property {'light' | 'breezy' | 'windy' | null} wind
 */

/**
 * The current or next wet spell, as the rain line has it.
 * @typedef {object} RainOutline
 * @property {'now' | 'ahead' | 'drizzle' | 'possible' | 'dry' | 'unknown'} state
 * @property {Fall} fall
 * @property {'light' | 'moderate' | 'heavy' | null} strength
 * @property {Part | null} part
 * @property {boolean} likely
 * @property {boolean} returns More follows this spell.
 */

/**
 * @typedef {object} StormOutline
 * @property {StormLevel | null} level
 * @property {Part | null} peakPart
 * @property {boolean} unstable
 * @property {boolean} windy
 * @property {PartOutline['rain']} rain
 * @property {boolean} hail
 * @property {boolean} partial
 */

/** @typedef {'fog' | 'frost' | 'wind' | 'uv' | 'air' | 'muggy' | 'warmer' | 'cooler'} Note */

/**
 * The facts without their figures. The model sees nothing else.
 * @typedef {object} Outline
 * @property {Part} part The part of the day that it is now.
 * @property {{ name: Hazard, part: Part }[]} hazards Most serious first.
 * @property {RainOutline} rain
 * @property {PartOutline[]} parts
 * @property {{ name: Note, part: Part }[]} notes
 * @property {StormOutline} storm
 */

/**
 * @typedef {object} Facts
 * @property {InsightKind} kind
 * @property {Source} source
 * @property {Zone} zone
 * @property {number} now
 * @property {number} until Where the stretch that this insight is about ends.
 * @property {Step[]} steps From now to the end of tomorrow.
 * @property {Figures} figures
 * @property {Outline} outline
 */

/**
 * A model's text that has passed the check.
 * @typedef {object} Insight
 * @property {string} text With placeholders.
 * @property {Source} source
 * @property {number} writtenAt
 * @property {number} expiresAt
 * @property {Figures} figures As they were when it was written.
 * @property {Claim[]} claims All that it says, to be tested again on each new forecast.
 * @property {Hazard[]} covers The hazards that it would count as a warning of.
 */

/**
 * @typedef {object} InsightReply
 * @property {'ready' | 'failed' | 'limit' | 'none'} status
 * @property {Insight | null} insight The current one if ready, else the last.
 * @property {number | null} resetsAt When a reached limit ends.
 */

export {};
