/** @import { Term } from './kit.js' */
import { words } from '../words.js';
import { graded, never, some } from './kit.js';

const STORMS =
  'thunderstorms?|thundershowers?|thundery (?:showers?|rain)|storms?|stormy|thunder(?:y|ing|claps?)?|lightning|rumbles?';
const THREAT = 'risks?|threat|chances?|potential|odds|danger|likelihood|outlook';
const RISK = `(?:${STORMS}) (?:${THREAT}|level)|(?:${THREAT}) (?:of|for) (?:an? )?(?:${STORMS})|(?:risk|threat)(?! (?:of|for|to)\\b)`;

const ODDS = 'chances?|odds|likelihood';
const LOW = 'low|minimal|negligible|slim|tiny|remote|limited';

const POINTS_PER_LEVEL = 25;

/** Thunder is forecast, or the air could produce it. */
const COULD_STORM = [
  [some('thunder'), some('unstable')],
  [some('thunder'), some('score', 25)],
];

/** @type {Omit<Term, 'pattern'>} */
const THUNDERS = {
  yes: [some('thunder')],
  likely: [some('stormSign'), [some('thunder'), some('wet')]],
  maybe: COULD_STORM,
  no: [never('stormSign')],
  covers: ['thunder', 'storms', 'heavyRain'],
  changes: ['stormSign', 1],
  family: 'storm',
};

/** @param {number} level @param {string} grades @returns {Term} */
const levelTerm = (level, grades) => ({
  pattern: words(graded(RISK, grades)),
  yes: [{ of: 'level', take: 'max', atLeast: level, atMost: level }, some('score', level * POINTS_PER_LEVEL)],
  no: [never('level', level - 1)],
  covers: level > 0 ? THUNDERS.covers : [],
  family: 'storm',
});

/** @param {number} level @param {string} grades @returns {Term} */
const strengthTerm = (level, grades) => ({
  ...THUNDERS,
  pattern: words(graded(STORMS, grades)),
  yes: [some('thunder'), [some('level', level), some('hail')]],
  likely: [...(THUNDERS.likely ?? []), [some('level', level), some('hail')]],
  maybe: [...COULD_STORM, [some('level', level), some('hail')]],
  no: [never('level', level - 1)],
});

/** @type {Term[]} */
export const STORM_TERMS = [
  levelTerm(3, 'severe|extreme|very high'),
  levelTerm(2, 'high'),
  levelTerm(1, 'elevated|moderate|modest|raised|medium'),
  {
    pattern: words(graded(`(?:${STORMS}) (?:${ODDS})|(?:${ODDS}) of (?:an? )?(?:${STORMS})`, LOW)),
    yes: [never('stormSign'), [never('level'), never('unstable')]],
    family: 'storm',
  },
  {
    ...levelTerm(0, LOW),
    yes: [never('level')],
    inPart: [never('stormSign'), never('score', POINTS_PER_LEVEL - 0.01)],
    no: [some('level', 1)],
  },
  {
    ...levelTerm(2, 'significant|substantial|serious|considerable|major|strong|good|great'),
    yes: [some('level', 2), some('stormSign')],
  },
  {
    ...THUNDERS,
    pattern: words(graded(RISK, 'slight|small')),
    yes: [never('level', 1), some('score', 10)],
    maybe: undefined,
  },
  {
    ...THUNDERS,
    pattern: words(
      graded(STORMS, 'weak|mild|minor|harmless|gentle'),
      '(?<=they (?:\\w+ ){1,3})(?:weak|minor|harmless)',
    ),
    yes: [never('level', 1), never('hail'), ...COULD_STORM],
    likely: undefined,
    maybe: undefined,
  },
  strengthTerm(3, 'severe|violent|destructive|extreme'),
  strengthTerm(2, 'strong|powerful|intense|dangerous|fierce|big|damaging'),
  {
    ...THUNDERS,
    pattern: words('severe(?! (?:cold|heat|frost|gales?|gusts?|winds?|chill))'),
    yes: [some('level', 3)],
    no: [never('level', 2)],
    likely: undefined,
    maybe: undefined,
  },
  {
    ...THUNDERS,
    pattern: words(`(?:${STORMS}) (?:risk|threat)|(?:risk|threat)(?= (?:is|peak|highest|greatest))`),
    yes: [[some('level', 1), some('thunder')]],
    isTopic: true,
    likely: undefined,
    maybe: undefined,
  },
  {
    pattern: words('hail(?:s|ing|stones?|storms?)?'),
    yes: [some('hail')],
    covers: THUNDERS.covers,
    family: 'storm',
  },
  // "No storms are forecast" can be true of air that could still produce one.
  {
    ...THUNDERS,
    pattern: words(`(?:${STORMS})(?= (?:(?:is|are|currently|yet|actually|in|the) )+forecast)`),
    no: [never('thunder')],
  },
  { ...THUNDERS, pattern: words(STORMS) },
  {
    pattern: words('unstable|instability|volatile|primed'),
    yes: [some('unstable')],
    covers: ['storms'],
    family: 'storm',
  },
  { pattern: words('stable'), yes: [never('unstable')] },
  {
    pattern: words('(?:wind )?shear|(?:windy|winds?) (?:aloft|higher up|with height)'),
    yes: [some('shear', 15)],
  },
];

/** What "storm risk is {level}" says: the figure is right by construction. @type {Term} */
export const NAMED_LEVEL = {
  pattern: words('level'),
  yes: [some('level', 1)],
  covers: THUNDERS.covers,
  family: 'storm',
};
