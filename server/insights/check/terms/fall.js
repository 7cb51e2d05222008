/** @import { Term } from './kit.js' */
import { words } from '../words.js';
import { dips, graded, mostly, never, some } from './kit.js';

export const RAIN = 'rain(?:s|ing|fall|drops)?|showers?';
const SNOW = 'snow(?:s|ing|fall|flakes)?(?: showers?)?';
const LIGHT =
  'light|lighter|gentle|slight|fine|soft|a little|a bit of|a touch of|spots? of|a few drops of|stray';
const HEAVY = 'heavy|heavier|heavily|torrential|intense|hard|driving|pouring|soaking|drenching';

/** What falls is not snow alone. */
const LIQUID = some('rain');
/** An amount beside a chance of nil means that the chance is not to be trusted. */
const PROBABLE = [some('surelyWet'), some('chance', 50), never('chance')];
const STAYS_LIGHT = never('rate', 2.9);

/** @type {Omit<Term, 'pattern'>} */
const RAINS = {
  yes: [some('notDry'), LIQUID],
  no: [never('notDry')],
  maybe: [some('mayFall'), LIQUID],
  likely: [some('notDry'), PROBABLE, LIQUID],
  surely: [some('surelyWet'), LIQUID],
  covers: ['heavyRain'],
  changes: ['wet', 1],
  family: 'fall',
};

/** @type {Omit<Term, 'pattern'>} */
const SNOWS = {
  yes: [some('snow')],
  atOnset: [some('snow')],
  covers: ['snow'],
  changes: ['snow', 1],
  family: 'fall',
};

/** @type {Term} */
export const PLAIN_RAIN = {
  ...RAINS,
  // "No rain" is true of a day of snow.
  no: [
    [never('notDry'), never('rain')],
    [never('notDry'), some('snow')],
  ],
  quoted: ['rainChance', [[LIQUID, never('mayFall')]]],
  pattern: words(RAIN, 'rainy|showery|puddles?|spray'),
};

/** @type {Term} */
export const LIGHT_RAIN = {
  ...RAINS,
  pattern: words(graded(RAIN, LIGHT), 'drizzl(?:e|es|y|ing)|sprinkl(?:es?|ing)|mizzle|spitting|a few drops'),
  yes: [some('notDry'), LIQUID, STAYS_LIGHT],
  maybe: [some('mayFall'), LIQUID, STAYS_LIGHT],
  likely: [some('notDry'), PROBABLE, LIQUID, STAYS_LIGHT],
  surely: [some('surelyWet'), LIQUID, STAYS_LIGHT],
  covers: [],
};

/** @type {Term} */
export const HEAVY_RAIN = {
  pattern: words(
    graded(RAIN, HEAVY),
    'downpours?|deluges?|cloudbursts?|heavens (?:will )?open|torrential|pour(?:s|ing)|(?<=will )pour|bucket(?:s|ing) down|flood(?:s|ing|ed)?',
    'heav(?:y|ier)(?! (?:coat|jacket|layer|cloud|exer|traffic|frost|dew|fog|air|out|gust|wind|wint))',
  ),
  yes: [some('rate', 6)],
  maybe: [[some('rate', 5), some('stormSign')]],
  covers: ['heavyRain'],
  changes: ['wet', 1],
  family: 'fall',
};

/** @type {Term} */
export const DRY = {
  pattern: words('dry|dryness|rainless'),
  yes: [never('notDry')],
  no: [some('mayFall')],
  family: 'dry',
};

/** @type {Term[]} */
export const FALL_TERMS = [
  {
    pattern: words(
      'snow or freezing (?:rain|drizzle)|sleet(?:s|y|ing)?|wint(?:e)?ry(?: (?:mix|showers?|precipitation))?|ice pellets',
    ),
    yes: [[some('ice'), some('snow')]],
    maybe: [[some('ice'), some('snow'), dips('temp', 1)], some('mayFall')],
    covers: ['ice', 'snow'],
    changes: ['wet', 1],
    family: 'fall',
  },
  {
    pattern: words(
      `(?:freezing|icy) (?:rain|drizzle|showers?|precipitation)|ice storms?|glaz(?:e|ed|ing)`,
      `(?<=(?:rain|drizzle).{1,40})freezes?`,
    ),
    yes: [some('ice')],
    covers: ['ice', 'heavyRain'],
    changes: ['ice', 1],
    family: 'fall',
  },
  {
    pattern: words(
      '(?:black )?ice(?! (?:cream|cold|water))|icy(?! (?:cold|winds?|air|blast|gusts?|chill))|icing|iced (?:over|up)',
    ),
    yes: [[some('ice'), some('snow')]],
    maybe: [[some('ice'), some('snow'), dips('temp', 0)]],
    covers: ['ice'],
  },
  {
    pattern: words('slippery|slippy|slick|treacherous'),
    yes: [[some('ice'), some('snow'), some('wet'), dips('temp', 0)]],
    covers: ['ice'],
  },
  {
    ...SNOWS,
    pattern: words('blizzards?|white outs?|whiteouts?'),
    yes: [some('snow'), some('wind', 50)],
    covers: ['snow', 'wind'],
  },
  {
    ...SNOWS,
    pattern: words(graded(SNOW, `${HEAVY}|deep|thick`), 'snowstorms?|(?:snow|winter) storms?'),
    yes: [some('rate', 1.5), some('snow')],
  },
  {
    ...SNOWS,
    pattern: words(graded(SNOW, LIGHT), 'flurr(?:y|ies)|dusting(?: of snow)?'),
    yes: [some('snow'), never('rate', 2.5)],
  },
  {
    ...SNOWS,
    pattern: words(SNOW, 'snowy|flakes|slush(?:y)?|shovel(?:s|ling|ing)?|sled(?:s|ge|ging|ding)?|snowman'),
  },
  { ...RAINS, pattern: words(graded(RAIN, 'moderate')), yes: [some('rate', 2), LIQUID], covers: [] },
  HEAVY_RAIN,
  LIGHT_RAIN,
  {
    ...RAINS,
    pattern: words('a (?:soaking|soaker|drenching)|soaked|drenched'),
    yes: [some('rate', 1.5)],
    likely: undefined,
  },
  {
    pattern: words('(?:mostly|mainly|largely|generally|almost|nearly|fairly) dry'),
    yes: [mostly('wet', { atMost: 0.25 }), never('rate', 7.6)],
    no: [some('mayFall')],
  },
  {
    pattern: words(
      'dry (?:spells?|stretch(?:es)?|windows?|breaks?|gaps?|intervals?|interludes?|slots?|periods?|patch)',
      '(?:breaks?|gaps?|lulls?) (?:in|between) (?:the )?(?:rain|showers)',
    ),
    yes: [dips('notDry', 0)],
    family: 'dry',
  },
  { pattern: words('dr(?:ier|iest|yer)'), yes: [mostly('wet', { atMost: 0.5 })], family: 'dry' },
  { pattern: words('dry (?:air|heat)'), yes: [never('humidity', 50)] },
  DRY,
  {
    ...RAINS,
    pattern: words('washout|(?:persistent|prolonged|relentless|nonstop|non stop|constant|continuous) rain'),
    yes: [mostly('wet', { atLeast: 0.3 }), LIQUID],
    maybe: undefined,
    likely: undefined,
    surely: undefined,
    no: [mostly('wet', { atMost: 0.5 })],
  },
  {
    ...RAINS,
    pattern: words(`heaviest (?:${RAIN})|(?:${RAIN}) (?:is |are |will be )?(?:at its )?heaviest|heaviest`),
    yes: [some('wet')],
  },
  PLAIN_RAIN,
  {
    ...RAINS,
    pattern: words(
      'wet(?:ter|test)?|damp|soggy|soaking|precipitation|(?:a )?drop(?= (?:of|in sight|falls|all))',
    ),
    yes: [some('notDry')],
    maybe: [some('mayFall')],
    likely: [some('notDry'), PROBABLE],
    surely: [some('surelyWet')],
  },
];
