/** Letters that Unicode does not treat as a plain letter with an accent, but that people type as one. */
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' };

/**
 * The letters of every script, for a character class. `\p{L}` is more exact, but each use of it adds over 10 kB to the app.
 */
export const LETTERS = 'a-z\\u00c0-\\u1fff\\u3040-\\ud7ff';

const ACCENTS = /[\u0300-\u036f\u064b-\u065f.'’]/g;
const OTHER_SIGNS = new RegExp(`[^${LETTERS}\\d]+`, 'g');

/**
 * Lower case, without accents or punctuation.
 * @param {string} text
 */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(/[øłđðıßæœþ]/g, (letter) => PLAIN_LETTERS[/** @type {keyof typeof PLAIN_LETTERS} */ (letter)])
    .replace(OTHER_SIGNS, ' ')
    .trim();
