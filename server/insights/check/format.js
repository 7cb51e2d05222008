/** @import { Facts } from '../../../src/services/weather/insights/types.js' */
import { figuresIn } from '../../../src/services/weather/insights/fill.js';

const MAX_LENGTH = 320;
const MAX_SENTENCES = 2;

/** @typedef {{ rule: string, detail: string }} Refusal */

const NUMBER_WORDS =
  /\b(zero|two|three|four|five|six|seven|eight|nine|tens?|eleven|twelve|\w+teen|teens|(twen|thir|for|fif|six|seven|eigh|nine)t(y|ies)|hundreds?|thousands?|dozens?|(half|quarter) (an?|of|past|to)|twice|double|triple|(single|double|triple)[- ](digits?|figures?)|degrees?|per ?cent|inch(es)?|(milli|centi|kilo)?met(re|er)s?|mm|cm|miles?|mph|kph|km|knots?|celsius|fahrenheit|o'clock|pm|a foot|feet of)\b|(?<!\b(?:wet|dry|hot|cold|warm|cool|chilly|mild|windy|grey|gray|good|fine|nice|sunny|soggy|cloudy|stormy|no|is|it's|this) )\bone\b(?! (?:for|to stay))|\b(?:at|by|until|around|about|from|after|before) one\b/;

const RELATIVE_TIMES =
  /\b((?<!as )soon|shortly|imminent(ly)?|momentarily|about to|any (moment|minute|second)|minutes?|mins?|(an|the|next|this|another|few|several|couple of|coming) (half[- ])?hours?|(in|for|within) hours|in a (bit|while|moment|little)|before long|ago|yesterday|last night|day after|(next|this|the|all) (week|weekend|month)|(few|several|coming|next|for) days|(mon|tues|wednes|thurs|fri|satur|sun)days?)\b/;

/** @type {[rule: string, pattern: RegExp][]} */
const WORD_RULES = [
  ['figure', /\p{N}|[°%]/u],
  ['markup', /[^a-z\s.,;:!'"()—–-]|\w\.\w|^\s*-|\n\s*-|\b(https?|www)\b/],
  ['figure', NUMBER_WORDS],
  ['relative time', RELATIVE_TIMES],
];

/** Evens out what a model may vary without meaning anything by it. @param {string} text */
export const tidy = (text) => text.trim().replace(/[ \t\u00a0]+/g, ' ');

/** Lower case and straight quotes, with placeholders kept as they are. @param {string} text */
export const plain = (text) =>
  text
    .replace(/\{\w+\}|[^{]+/g, (piece) => (piece[0] === '{' ? piece : piece.toLowerCase()))
    .replaceAll('’', "'");

/** The first rule of form that a text breaks. @param {string} text @param {Facts} facts @returns {Refusal | null} */
export function formatFault(text, { figures }) {
  if (text.length > MAX_LENGTH) return { rule: 'length', detail: `${text.length} characters` };
  const unknown = figuresIn(text).find((name) => !Object.hasOwn(figures, name));
  if (unknown) return { rule: 'unknown placeholder', detail: `{${unknown}}` };

  const words = plain(text).replace(/\{\w+\}/g, 'x');
  for (const [rule, pattern] of WORD_RULES) {
    const match = pattern.exec(words);
    if (match) return { rule, detail: match[0] };
  }
  const glued = /\w\{\w+\}|\{\w+\}[\w{]|(?:minus |(?<!\})-)\{\w+\}/.exec(text);
  if (glued) return { rule: 'misused placeholder', detail: glued[0] };

  const sentences = text.split(/[.!]+(?:\s+|$)/).filter(Boolean);
  if (sentences.length > MAX_SENTENCES) return { rule: 'length', detail: `${sentences.length} sentences` };
  const name = sentences
    .map((sentence) => /(?<=[^:]\s|\()(?!UV\b|AQI\b|SPF\b|T-shirt|I\b)[A-Z]\w*/.exec(sentence))
    .find(Boolean);
  return name ? { rule: 'name', detail: name[0] } : null;
}
