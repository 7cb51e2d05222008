/** @import { Facts } from '../../../src/services/weather/insights/types.js' */
import { figuresIn } from '../../../src/services/weather/insights/fill.js';
import { TERMS } from './clauses.js';
import { words } from './words.js';

const MAX_LENGTH = 320;
const MAX_SENTENCES = 2;

/** @typedef {{ rule: string, detail: string }} Refusal */

const QUANTITIES = words(
  'zero|two|three|four|five|six|seven|eight|nine|tens?|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|teens',
  '(?:twen|thir|for|fif|six|seven|eigh|nine)t(?:y|ies)|hundreds?|thousands?|dozens?|twice|double|triple|single (?:digit|figure)s?',
  '(?:half|quarter) (?:an?|past|to)|a (?:third|quarter) of|(?<=(?:at|by|until|around|about|from|after|before|minus|of|to|only|just) )one|one in',
  'degrees?|percent|per cent|inch(?:es)?|(?:milli|centi|kilo)?met(?:re|er)s?|mm|cm|miles?|mph|kph|km|knots?|celsius|fahrenheit|(?:a|one) foot|feet of',
  "o'clock|noon|midnight|pm",
);

const RELATIVE_TIMES = words(
  '(?<!as )soon|shortly|imminent(?:ly)?|momentarily|about to|any (?:moment|second)|minutes?|mins?|before long|ago|earlier',
  '(?:an|one|the|next|this|another|few|several|couple of|coming|half) hours?|(?:in|for|within) hours|in a (?:bit|while|moment|little)',
  'yesterday|last night|day after|week(?:end)?s?|months?|days|(?:mon|tues|wednes|thurs|fri|satur|sun)days?',
);

/** A capital inside a sentence. */
const NAME = /(?<=[^:]\s|\()(?!UV\b|AQI\b|SPF\b|T-shirt|I\b)[A-Z]\w*/;

/** A sentence's first word is capital anyway, so it counts as a name if the weather is said of it. */
const FIRST_WORD_AS_SUBJECT =
  /^([a-z]+)(?:'s\b|:| (?:is|will|stays|remains|looks|gets|sees|has|should|faces|enjoys|can expect|wakes|turns|residents)\b)/;
const EVERYDAY_SUBJECTS = words(
  'it|they|these|those|both|we|each|some|neither|there|that|this|here|you|what|let|everything|nothing|anyone|everyone|now|today|tonight|tomorrow|morning|afternoon|evening|night|midday|lunchtime',
  'rain\\w*|drizzle|snow\\w*|sleet|hail|ice|frost|fog|mist|haze|smog|smoke|sun\\w*|clouds?|sk(?:y|ies)|winds?|gusts?|showers?|(?:thunder)?storms?|thunder|lightning',
  'heat|cold|warmth|air|uv|aqi|humidity|visibility|weather|conditions|things|temperatures?|temps|highs?|lows?|risk|instability|shear|pollution|precipitation',
  'travel|roads|pavements|sidewalks|paths|surfaces|daylight|dawn|dusk|shade|shelter|water|layers|gloves|umbrellas?|waterproofs|care|caution|outdoors|outside|outlook|forecast|exercise|commuters|drivers|daytime|overnight|protection|activity|chances|odds|energy|most|much|all|none|warning|note|tip|dry|wet|\\w{3,}ing',
);

/** @type {[rule: string, pattern: RegExp][]} */
const WORD_RULES = [
  ['figure', /\p{N}|[°%]/u],
  ['markup', /[^a-z\s.,;:!'"()—–-]|\w\.\w|^-|[.!] -|\b(https?|www)\b/],
  ['figure', QUANTITIES],
  ['relative time', RELATIVE_TIMES],
];

/** Evens out what a model may vary without meaning anything by it. @param {string} text */
export const tidy = (text) => text.trim().replace(/\s+/g, ' ');

/** Lower case and straight quotes, with placeholders kept as they are. @param {string} text */
export const plain = (text) =>
  text
    .replace(/\{\w+\}|[^{]+/g, (piece) => (piece[0] === '{' ? piece : piece.toLowerCase()))
    .replaceAll('’', "'");

/** @param {string} sentence */
function nameIn(sentence) {
  const subject = FIRST_WORD_AS_SUBJECT.exec(plain(sentence))?.[1];
  const isEveryday =
    !subject || EVERYDAY_SUBJECTS.test(subject) || TERMS.some(({ pattern }) => pattern.test(subject));
  return !isEveryday ? subject : NAME.exec(sentence)?.[0];
}

/** The first rule of form that a text breaks. @param {string} text @param {Facts} facts @returns {Refusal | null} */
export function formatFault(text, { figures }) {
  if (text.length > MAX_LENGTH) return { rule: 'length', detail: `${text.length} characters` };
  const unknown = figuresIn(text).find((name) => !Object.hasOwn(figures, name));
  if (unknown) return { rule: 'unknown placeholder', detail: `{${unknown}}` };

  const prose = plain(text).replace(/\{\w+\}/g, 'x');
  for (const [rule, pattern] of WORD_RULES) {
    const match = pattern.exec(prose);
    if (match) return { rule, detail: match[0] };
  }
  const glued = /\w\{\w+\}|\{\w+\}[\w{]|(?:minus |(?<!\})-)\{\w+\}/.exec(text);
  if (glued) return { rule: 'misused placeholder', detail: glued[0] };

  const sentences = text.split(/[.!]+(?:\s+|$)/).filter(Boolean);
  if (sentences.length > MAX_SENTENCES) return { rule: 'length', detail: `${sentences.length} sentences` };
  const name = sentences.map(nameIn).find(Boolean);
  return name ? { rule: 'name', detail: name } : null;
}
