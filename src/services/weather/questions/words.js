// A question as plain words, from which each rule takes those that it understands.
import { fold, LETTERS } from '../fold.js';
import { LONG_WORDS, SPELLINGS } from './vocabulary.js';

const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const ORDINALS =
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety hundred';

/** @type {Map<string, string>} */
const PLAIN = new Map(
  [
    ...Object.entries(SPELLINGS).flatMap(([word, others]) => others.split(' ').map((other) => [other, word])),
    ...UNITS.split(' ').map((word, index) => [word, String(index)]),
    ...ORDINALS.split(' ').map((word, index) => [word, `${index}th`]),
    ...TENS.split(' ').map((word, index) => [word, String(20 + 10 * index)]),
    ['thirtieth', '30th'],
  ].map(([word, plain]) => /** @type {const} */ ([word, plain])),
);

const SIGNS = new Map(Object.entries({ '-': '-', '–': '-', '%': '%', '°': 'degrees', '&': 'and' }));

const TOKEN = new RegExp(
  [
    // A dash is a minus only where it cannot stand between two things, as it does in "11-4".
    `(?:(?<![${LETTERS}\\d] ?)[-−]|(?<=[${LETTERS}] )[-−])?\\d+(?:[:.,]\\d+| ?/ ?\\d+)*[${LETTERS}'’]*`,
    '[ap]\\. ?m\\b\\.?',
    `[${LETTERS}][${LETTERS}'’]*(?:/[a-z]\\b)?`,
    `[${[...SIGNS.keys()].join('')}]`,
  ].join('|'),
  'gi',
);

/** Stands where a word has been taken, so that no phrase reaches across the gap. */
const TAKEN = '·';

/**
 * Whether one letter is added, missing, wrong, or swapped with the next. The first two must be right, or "leather" would do.
 * @param {string} word
 * @param {string} meant
 */
function isSlipOf(word, meant) {
  const at = [...word, ''].findIndex((letter, index) => letter !== meant[index]);
  const [typed, right] = [word.slice(at), meant.slice(at)];
  const isSwapped = typed[0] === right[1] && typed[1] === right[0] && typed.slice(2) === right.slice(2);
  return (
    at >= 2 &&
    (typed.slice(1) === right || typed === right.slice(1) || typed.slice(1) === right.slice(1) || isSwapped)
  );
}

/** @param {string} typed */
function plainOf(typed) {
  const [, figure = '', letters] = /** @type {string[]} */ (typed.match(/^([-−]?\d[\d:.,/ ]*)?(.*)$/s));
  const word = SIGNS.get(letters) ?? fold(letters.replace(/['’]s$|(?<=\.) /i, ''));
  const number = figure.replace('−', '-').replaceAll(' ', '');
  if (/^(st|nd|rd|th)$/.test(word) && number) return `${number}th`;
  return (
    PLAIN.get(number + word) ??
    [number, PLAIN.get(word) ?? LONG_WORDS.find((meant) => isSlipOf(word, meant)) ?? word]
      .filter(Boolean)
      .join(' ')
  );
}

/** @param {string} text */
function tokensOf(text) {
  /** @type {{ typed: string, plain: string }[]} */
  const tokens = [];
  for (const [typed] of text.replace(/(?<=ty)-/gi, ' ').matchAll(TOKEN)) {
    const [last, plain] = [tokens.at(-1), plainOf(typed)];
    const [before, number] = [Number(last?.plain), parseInt(plain)];
    const isSpelt = last && !/\d/.test(last.typed + typed);
    // "Twenty one" and "one hundred thirty" are one number, but "seven thirty" is two.
    const isOne =
      number === 100 ? before < 10 : before % 10 === 0 && before > 10 && number < (before < 100 ? 10 : 100);
    if (!isSpelt || !isOne) tokens.push({ typed, plain });
    else {
      last.typed += ` ${typed}`;
      last.plain = plain.replace(/\d+/, String(number === 100 ? before * 100 : before + number));
    }
  }
  return tokens.filter(({ plain }) => plain);
}

/** @type {Map<string, RegExp>} */
const patterns = new Map();

/** @param {string} source */
function patternOf(source) {
  const pattern = patterns.get(source) ?? new RegExp(`(?<![^ ])(?:${source})(?![^ ])`);
  patterns.set(source, pattern);
  return pattern;
}

/**
 * A name as it stands among the plain words.
 * @param {string} name
 */
export const plainName = (name) =>
  tokensOf(name)
    .map(({ plain }) => plain)
    .join(' ');

/** @typedef {ReturnType<typeof wordsOf>} Words */

/** @param {string} text */
export function wordsOf(text) {
  let at = 0;
  const tokens = tokensOf(text).map((token) => {
    const start = at;
    at += token.plain.length + 1;
    return { ...token, start, end: at - 1 };
  });
  const whole = tokens.map(({ plain }) => plain).join(' ');
  let rest = whole;

  /**
   * @param {number} start
   * @param {number} end
   */
  function takeAt(start, end) {
    rest = rest.slice(0, start) + rest.slice(start, end).replace(/[^ ]/g, TAKEN) + rest.slice(end);
    const own = tokens.filter((token) => token.start < end && token.end > start);
    return { start, end, typed: own.map(({ typed }) => typed).join(' ') };
  }

  return {
    whole,
    tokens,
    takeAt,
    /** Whether the question has these words, taken or not. @type {(source: string) => boolean} */
    has: (source) => patternOf(source).test(whole),
    /** @type {(token: { start: number }) => boolean} */
    isLeft: ({ start }) => rest[start] !== TAKEN,

    /**
     * Takes the first match among the words that are left.
     * @param {string} source
     */
    take(source) {
      const match = patternOf(source).exec(rest);
      return (
        match && {
          ...takeAt(match.index, match.index + match[0].length),
          groups: match.slice(1),
          plain: match[0],
        }
      );
    },

    /**
     * Takes a name, which is no pattern.
     * @param {string} name
     */
    takeName(name) {
      const plain = plainName(name);
      const start = plain ? ` ${rest} `.indexOf(` ${plain} `) : -1;
      return start < 0 ? null : takeAt(start, start + plain.length);
    },
  };
}
