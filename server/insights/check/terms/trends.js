/** @import { Term } from './kit.js' */
import { words } from '../words.js';
import { graded, mostly, moves, never, some } from './kit.js';

const TEMPERATURE = 'temperatures?|temps|mercury';
const BETTER = 'improv(?:es?|ing|ement)|nicer|better(?! (?:to|off|than|for|idea|bet|time|take|bring))';
const WORSE = 'worse|worsen(?:s|ing)?|deteriorat(?:es?|ing)|downhill';
const STRONGER = `${WORSE}|intensif(?:y|ies|ying)|pick(?:s|ing)? up|ramp(?:s|ing)? up`;
const SHARP = 'big|sharp|steep|dramatic|sudden|large|significant|major';
const SHARPLY = 'sharply|steeply|dramatically|significantly|rapidly';

/** @param {'rise' | 'drop'} take */
const barelyMoves = (take) => ({ of: /** @type {const} */ ('temp'), take, atMost: 4 });

/** How one measure changes. These are read before the measure's own words. @type {Term[]} */
export const TREND_TERMS = [
  // Air quality and humidity are known only for now.
  {
    pattern: words(
      graded(
        'air quality|air|aqi|pollution|smog|humidity',
        `${BETTER}|${WORSE}|drops?|dropping|falls?|falling`,
      ),
    ),
    yes: null,
  },
  {
    pattern: words(graded('rain(?:fall)?|showers|snow(?:fall)?', STRONGER)),
    yes: [moves('rate', 'rise', 1)],
    covers: ['heavyRain'],
    family: 'trend',
  },
  {
    pattern: words(
      graded(TEMPERATURE, 'steady|constant|stable|flat|unchanged|unchanging'),
      `(?:holds?|holding|stay(?:s|ing)?|remain(?:s|ing)?) steady`,
    ),
    yes: [barelyMoves('rise'), barelyMoves('drop')],
  },
  {
    pattern: words(
      `(?:${SHARP}) (?:(?:temperature )?(?:drop|fall|dip)|cooldown)(?: in (?:${TEMPERATURE}))?`,
      `(?:${TEMPERATURE}) (?:will )?(?:(?:drop|fall)(?:s|p?ing)? (?:${SHARPLY})|plung(?:es?|ing)|plummet(?:s|ing)?)`,
    ),
    yes: [moves('temp', 'drop', 5)],
    family: 'trend',
  },
  {
    pattern: words(`(?:drop|fall|dip) in (?:${TEMPERATURE})|temperature drop|cooldown|cold snap`),
    yes: [moves('temp', 'drop', 2)],
    tomorrow: [never('warming', -1)],
    family: 'trend',
  },
  {
    pattern: words(`(?:rise|jump|climb) in (?:${TEMPERATURE})|warmup`),
    yes: [moves('temp', 'rise', 2)],
    tomorrow: [some('warming', 1)],
    family: 'trend',
  },
  { pattern: words('thaw(?:s|ing)?|melt(?:s|ing)?'), yes: [some('temp', 0.5)] },
];

/** How the weather as a whole changes. @type {Term[]} */
export const OUTLOOK_TERMS = [
  {
    pattern: words('relief|respite'),
    yes: [[moves('temp', 'drop', 4), moves('wet', 'drop', 1), moves('wind', 'drop', 15)]],
    tomorrow: [
      [never('warming', -2), some('warming', 3), moves('wet', 'drop', 1), moves('wind', 'drop', 15)],
    ],
    family: 'trend',
  },
  {
    pattern: words(BETTER),
    yes: [
      [
        moves('rate', 'drop', 0.1),
        moves('cloud', 'drop', 1),
        moves('wind', 'drop', 15),
        moves('hazard', 'drop', 1),
      ],
    ],
    tomorrow: [mostly('wet', { atMost: 0.15 })],
    family: 'trend',
  },
  {
    pattern: words(
      WORSE,
      '(?<=(?:keeps?|continues? to|and) )(?:strengthen|intensify)(?:s|ing)?|^(?:strengthen|intensify)ing',
    ),
    yes: [
      [
        moves('rate', 'rise', 0.1),
        moves('cloud', 'rise', 2),
        moves('wind', 'rise', 15),
        moves('hazard', 'rise', 1),
      ],
    ],
    family: 'trend',
  },
];
