/** Letters that Unicode does not treat as a plain letter with an accent, but that people type as one. */
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' };

/**
 * Lower case, without accents or punctuation.
 * @param {string} text
 */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}.'’]/gu, '')
    .toLowerCase()
    .replace(/[øłđðıßæœþ]/g, (letter) => PLAIN_LETTERS[/** @type {keyof typeof PLAIN_LETTERS} */ (letter)])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
