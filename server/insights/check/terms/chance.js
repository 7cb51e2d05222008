/** @import { Term } from './kit.js' */
import { words } from '../words.js';
import { RAIN } from './fall.js';
import { graded, never, some } from './kit.js';

const ODDS = 'chances?|risk|odds|probability|likelihood';
const FALL = `(?:an? )?(?:(?:light|passing|stray|brief) )?(?:${RAIN}|drizzle|precipitation)`;
const CHANCE = `(?:${ODDS}) of ${FALL}|(?:rain|shower|precipitation) (?:${ODDS})`;

/** How likely rain is said to be. @type {Term[]} */
export const CHANCE_TERMS = [
  {
    pattern: words(`(?:slight|small|outside) (?:${CHANCE})`),
    yes: [{ of: 'chance', take: 'max', atLeast: 5, atMost: 50 }],
  },
  {
    pattern: words(graded(CHANCE, 'low|slim|minimal|negligible|slight|small|tiny|remote')),
    yes: [[never('chance', 40), never('notDry')]],
  },
  {
    pattern: words(graded(CHANCE, 'high|good|strong|significant')),
    yes: [some('chance', 50)],
    covers: ['heavyRain'],
    changes: ['wet', 1],
    family: 'fall',
  },
];
