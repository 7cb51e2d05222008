/** @import { Clause } from './clauses.js' */
import { SAME } from './timing.js';
import { words } from './words.js';

const TOPICS = words(
  'temperatures?|temps|mercury|sk(?:y|ies)|conditions|weather|things|(?:the|overall) (?:risk|threat)',
);

/** These make a clause about the reader, not the weather. */
const DOINGS = words(
  "you(?:r|rself|'ll|'re)?|plans?|planning|out(?:doors?|side)|in(?:doors?|side)|errands|activit(?:y|ies)|exercise|commut\\w+|travel\\w*|trips?|journeys?|driv\\w+|walk\\w*|roads?|care\\w*|caution|anyone|people|groups",
  'enjoy|take|keep|bring|pack|carry|grab|wear|dress|avoid|limit|allow|leave|head|go|get|make|use|save|finish|do|check|watch|eye|wait|try|aim|schedule|consider|cover|secure|prepared?|ready|handy|worth|needed',
);

/** These say nothing on their own. */
const NEUTRAL = new RegExp(
  words(
    "it(?:'s|'ll|s)?|they|there(?:'s)?|that|this|these|things|is|are|be|been|being|was|will|would|has|have|to|of|in|on|at|for|by|as|from|into|through|up|out|off|over|around|about|well|just|only|more|most|much|still|too|so",
    'expect(?:ed)?|forecast|due|set|going|looks?|looking|seems?|stay(?:s|ing)?|remain(?:s|ing)?|comes?|coming|brings?|follows?|ahead|way|store|times?|hours|parts?|levels?|index|possible|chance|risk|if|any|\\w+ly',
    'peak(?:s|ing)?|highest|greatest|strongest|warmest|coldest|coolest|worst|amount|alone|caused|driven|main|concern|story|factor|blow(?:s|ing)?|changes?|different|another|back',
  ).source,
  'g',
);

/**
 * Whether a clause says something of the weather in words that the check does not know. It could be false, so
 * it cannot pass on the strength of the clauses beside it.
 * @param {Clause} clause
 */
export function isUnread({ text, mentions, times, rest, change, negation, isUnbroken }) {
  if (isUnbroken || /\{/.test(text) || SAME.test(text) || DOINGS.test(text)) return false;
  if (mentions.some(({ term }) => !term.isTopic) || (mentions.length && (change || negation))) return false;
  if (mentions.at(-1)?.end === text.length) return false;
  const hasSubject = mentions.length > 0 || TOPICS.test(rest);
  const stretch = times.find(({ hours }) => hours);
  const isOfTime = stretch && (stretch.start === 0 || /^(it|is|stays?|expect|an?)\b/.test(text));
  return Boolean(hasSubject || isOfTime) && /\w/.test(rest.replace(TOPICS, '').replace(NEUTRAL, ''));
}
