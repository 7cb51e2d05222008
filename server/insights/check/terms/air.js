/** @import { Term } from './kit.js' */
import { words } from '../words.js';
import { always, byDay, CONCERN, dips, graded, mostly, moves, never, some } from './kit.js';

const WIND = 'winds?|gusts?|breezes?';
const UV = 'uv(?: (?:index|levels?|rays))?|ultraviolet';
const AIR = 'air quality|air';
const POLLUTION = 'aqi|(?:air )?pollution';
const FOG = 'fog(?:gy|s)?|mist(?:y|s)?|murk(?:y)?';
const SKY = 'sk(?:y|ies)';
const SUN = 'sun(?:shine|light)?';

/** @type {Pick<Term, 'covers' | 'changes'>} */
const BLOWS = { covers: ['wind'], changes: ['wind', 8] };

/** @type {Term[]} */
export const WIND_TERMS = [
  { ...BLOWS, pattern: words('hurricane force(?: (?:winds?|gusts?))?'), yes: [some('wind', 118)] },
  {
    ...BLOWS,
    pattern: words(
      graded(WIND, 'damaging|destructive|dangerous|violent|severe|ferocious|extreme|howling|storm force'),
      'gale force(?: (?:winds?|gusts?))?|gales?|windstorms?',
    ),
    yes: [some('wind', 62)],
  },
  {
    ...BLOWS,
    pattern: words(
      graded('winds?|gusts?', `strong|high|powerful|fierce|wild|intense|heavy|${CONCERN}`),
      'very (?:windy|gusty)|squall(?:s|y)?',
    ),
    yes: [some('wind', 40)],
  },
  {
    pattern: words(
      graded(WIND, 'light|gentle|soft|slight|weak|low|calm|faint'),
      '(?:a bit of|a little|a touch of|a hint of) (?:a )?(?:wind|breeze)',
    ),
    yes: [never('wind', 36)],
  },
  { pattern: words('(?:barely|hardly) (?:a|any) (?:breeze|wind|breath of wind)'), yes: [never('wind', 25)] },
  { pattern: words(graded(WIND, 'moderate|modest')), yes: [some('wind', 15), never('wind', 55)] },
  {
    ...BLOWS,
    pattern: words(
      `(?:${WIND}) (?:will |really |should )?(?:(?:pick|ramp|crank|kick|whip)(?:s|p?ing)? up|ris(?:es?|ing)|intensif(?:y|ies)|strengthen(?:s|ing)?|build(?:s|ing)?|increas(?:es?|ing)|freshen(?:s|ing)?)`,
      'windier|breezier',
    ),
    yes: [moves('wind', 'rise', 8)],
    family: 'trend',
  },
  {
    ...BLOWS,
    pattern: words(
      '(?:gusty|blustery) winds?|windy|gusty|blustery|blowy|headwinds?|crosswinds?|windswept|hold on(?:to| to) your hat',
    ),
    yes: [[some('wind', 35), some('shear', 30)]],
  },
  {
    pattern: words(graded(WIND, 'brisk|stiff|fresh|strong|lively'), 'breezy'),
    yes: [some('wind', 22), never('wind', 74)],
    changes: BLOWS.changes,
  },
  { pattern: words('calmest'), yes: [dips('wind', 32)] },
  { pattern: words('calmer'), yes: [[moves('wind', 'drop', 8), moves('wet', 'drop', 1)]], family: 'trend' },
  {
    pattern: words('calm|windless|still(?= (?:air|conditions|weather|and)|\\s*$)'),
    yes: [never('wind', 32), never('stormSign')],
  },
  { pattern: words('wind chills?|windchills?'), yes: [dips('feels', 8)], covers: ['cold'] },
  {
    ...BLOWS,
    pattern: words('winds?|gust(?:s|ing)?'),
    yes: [some('wind', 22)],
    quoted: ['gust', []],
    no: [never('wind', 36)],
    isTopic: true,
  },
  { pattern: words('breezes?'), yes: [some('wind', 8), never('wind', 60)], no: [never('wind', 25)] },
];

/** @type {Term[]} */
export const AIR_TERMS = [
  { pattern: words(graded(UV, 'extreme')), yes: [some('uv', 10.5)], covers: ['uv'] },
  { pattern: words(graded(UV, 'very high')), yes: [some('uv', 7.5)], covers: ['uv'] },
  {
    pattern: words(
      graded(UV, `high|strong|intense|harsh|dangerous|elevated|${CONCERN}`),
      graded(SUN, 'strong|intense|harsh|fierce'),
    ),
    yes: [some('uv', 5.5)],
    covers: ['uv'],
  },
  { pattern: words(graded(UV, 'moderate')), yes: [some('uv', 2.5), never('uv', 5.5)] },
  { pattern: words(graded(UV, 'low|weak|minimal|negligible')), yes: [never('uv', 2.9)] },
  { pattern: words(UV), yes: [some('uv', 0)], no: [never('uv', 2.9)], covers: ['uv'], isTopic: true },
  { pattern: words(graded(AIR, 'hazardous|toxic')), yes: [some('aqi', 201)], covers: ['air'] },
  {
    pattern: words(
      graded(AIR, `poor|bad|unhealthy|polluted|dirty|smoky|harmful|unsafe|${CONCERN}`),
      graded(POLLUTION, 'high|heavy|elevated|unhealthy'),
      'smog(?:gy)?|smok(?:e|y)|polluted|unhealthy',
    ),
    yes: [some('aqi', 100.5)],
    changes: ['aqi', 1],
    covers: ['air'],
  },
  {
    pattern: words(graded('air quality|aqi', 'moderate|fair|acceptable')),
    yes: [some('aqi', 40), never('aqi', 100.5)],
  },
  {
    pattern: words(
      graded(AIR, 'good|clean|healthy|excellent|great|fine|pure|safe'),
      graded(POLLUTION, 'low|good'),
      'air is (?:fresh|clear)|^healthy$',
    ),
    yes: [never('aqi', 55)],
  },
  { pattern: words('(?:air )?pollution'), yes: [some('aqi', 51)], covers: ['air'] },
  {
    pattern: words('air quality|aqi'),
    yes: [some('aqi', 0)],
    no: [never('aqi', 100)],
    covers: ['air'],
    isTopic: true,
  },
  { pattern: words(graded('humidity', 'low')), yes: [never('humidity', 50)] },
  {
    pattern: words('humid(?:ity)?|muggy|sticky|steamy|clammy|sultry|oppressive(?! heat)'),
    yes: [[some('dewPoint', 15), some('humidity', 75)]],
  },
];

/** @type {Term[]} */
export const SKY_TERMS = [
  { pattern: words(graded('visibility', 'good|clear|excellent|great')), yes: [never('fog'), never('snow')] },
  { pattern: words('visibility'), yes: [[some('fog'), some('snow'), some('rate', 4), some('aqi', 151)]] },
  { pattern: words(FOG), yes: [some('fog')], changes: ['fog', 1] },
  { pattern: words('haz(?:e|y)'), yes: [[some('fog'), some('aqi', 51)]] },
  {
    pattern: words(
      `part(?:ly|ially) (?:cloudy|sunny|clear)|(?:some|a little|a bit of|hazy|occasional|(?:spells|breaks|glimpses|mix) of) ${SUN}`,
      '(?:sunny|bright|clear) (?:spells?|breaks?|intervals?|periods?)|(?:broken|patchy|scattered) clouds?',
    ),
    yes: [dips('cloud', 2.5)],
  },
  { pattern: words('(?:a few|some|a little) clouds?'), yes: [some('cloud', 1)] },
  {
    pattern: words(
      `bright(?:er|ens?|ening)|sunnier|clearer|${SKY} (?:will )?clear(?:s|ing)?|clearing ${SKY}|${SUN} (?:\\w+ )?(?:returns?|breaks? through|comes? out|appears?)`,
    ),
    yes: [dips('cloud', 2)],
  },
  { pattern: words(`cloudless|(?:unbroken|wall to wall|full|nonstop) ${SUN}`), yes: [never('cloud', 1)] },
  {
    pattern: words(`sunny|${SUN}(?! (?:sets?|rises?|goes|comes up))|blue ${SKY}`),
    yes: [byDay(mostly('cloud', { atMost: 2 }))],
    no: [mostly('cloud', { atLeast: 2 })],
  },
  { pattern: words('bright(?:est)?|sunniest|fair'), yes: [mostly('cloud', { atMost: 2.2 })] },
  { pattern: words('clear|starry|starlit|stars|stargazing'), yes: [mostly('cloud', { atMost: 1.5 })] },
  {
    pattern: words(
      'cloud(?:s|ing)? (?:over|builds?|building|gathers?|increas(?:es?|ing)|thicken(?:s|ing)?)|cloudier',
    ),
    yes: [some('cloud', 2)],
  },
  {
    pattern: words('overcast|gr[ae]y|gloom(?:y)?|dull|dreary|leaden|drab'),
    yes: [mostly('cloud', { atLeast: 2.1 })],
    changes: ['cloud', 1],
  },
  { pattern: words('cloudy'), yes: [mostly('cloud', { atLeast: 1.7 })], changes: ['cloud', 1] },
  {
    pattern: words('clouds?(?: cover)?'),
    yes: [some('cloud', 2)],
    no: [never('cloud', 1)],
    changes: ['cloud', 1],
  },
  {
    pattern: words('settled|quiet|tranquil|peaceful|uneventful|benign'),
    yes: [never('wet'), never('stormSign'), never('wind', 45)],
  },
  { pattern: words('unsettled|changeable'), yes: [[some('mayFall'), some('unstable'), always('wind', 40)]] },
];
