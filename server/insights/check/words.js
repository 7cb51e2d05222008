/**
 * A pattern for whole words. Each argument is one or more alternatives; a space also matches a hyphen.
 * @param {string[]} alternatives
 */
export const words = (...alternatives) =>
  new RegExp(`(?<![\\w'])(?:${alternatives.join('|').replaceAll(' ', '[\\s-]+')})(?!\\w)`);

/** @typedef {{ start: number, end: number, match: RegExpExecArray }} Found */

/**
 * Hands out the phrases of a clause. Each is blanked once taken, so that "freezing rain" is not read again as
 * "rain", while the positions of the rest stay as they are.
 * @param {string} text
 */
export function createReader(text) {
  let rest = text;
  return {
    /** @param {RegExp} pattern @returns {Found[]} */
    take(pattern) {
      const found = [];
      for (let match = pattern.exec(rest); match; match = pattern.exec(rest)) {
        const [start, end] = [match.index, match.index + match[0].length];
        found.push({ start, end, match });
        rest = rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end);
      }
      return found;
    },
    rest: () => rest,
  };
}

/** @typedef {ReturnType<typeof createReader>} Reader */
