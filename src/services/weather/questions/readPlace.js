// Takes the words that name places out of a question.
/** @import { Words } from './words.js' */
import { FILLERS, TOPICS } from './vocabulary.js';

const IS_FILLER = new Set(FILLERS);
const BEFORE_A_PLACE = /^(in|at|for|near|nearby|around|of|to|or|than|and|about|vs|by|from)$/;
const INSIDE_A_NAME = /^(and|of|the|upon|on|de|la|del|-)$/;

/** A capital does not make these part of a name, if they stand at its end. */
const NEVER_LAST =
  /^(today|tomorrow|tonight|\w+day|this|next|on|in|at|for|i|c|f|please|celsius|fahrenheit|weather|forecast|temperature|now|jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|\w+(uary|ber)|march|april|june|july|august|\d.*)$/;
const TIME_WORD =
  /^(winter|spring|summer|autumn|fall|christmas|easter|ramadan|halloween|thanksgiving|morning|afternoon|evening|night|noon|midnight|weekend|week|the|new|years?|day|bank|holiday)$/;
const WEATHER_WORD = new RegExp(`^(${TOPICS.map(([, words]) => words).join('|')})$`);

/** @param {{ typed: string }} token */
const isCapital = ({ typed }) => typed[0] !== typed[0].toLowerCase();

/**
 * Names with capitals after a word such as "in". They are taken first, since they can hold any word: Hot Springs.
 * @param {Words} words
 */
export function takeNames(words) {
  const { tokens } = words;
  // Capitals say nothing where every word has one.
  if (tokens.length > 3 && tokens.every(({ typed }) => typed[0] === typed[0].toUpperCase())) return [];
  return tokens.flatMap((before, index) => {
    if (!BEFORE_A_PLACE.test(before.plain)) return [];
    const run = [];
    for (const [offset, token] of tokens.slice(index + 1).entries()) {
      const next = tokens[index + offset + 2];
      const isLink = INSIDE_A_NAME.test(token.plain) && next && (isCapital(next) || next.plain === 'the');
      if (!words.isLeft(token) || !(isCapital(token) || isLink)) break;
      run.push(token);
    }
    while (
      run.length &&
      (NEVER_LAST.test(run[run.length - 1].plain) || INSIDE_A_NAME.test(run[run.length - 1].plain))
    )
      run.pop();
    const isKnown = (/** @type {string} */ plain) =>
      TIME_WORD.test(plain) || NEVER_LAST.test(plain) || (run.length === 1 && WEATHER_WORD.test(plain));
    if (run.every(({ plain }) => isKnown(plain))) return [];
    return words.takeAt(run[run[0].plain === 'the' ? 1 : 0].start, run[run.length - 1].end);
  });
}

/**
 * Sorts the words that no rule has taken into those that stand where a place would, and the others.
 * @param {Words} words
 */
export function takeRest(words) {
  const { tokens } = words;
  const isShouted = !/[a-z]/.test(tokens.map(({ typed }) => typed).join(''));
  /** @type {(typeof tokens)[]} */
  const runs = [];
  for (const [index, token] of tokens.entries()) {
    // "IN", "OR" and "ME" are states.
    const isState = !isShouted && /^[A-Z]{2}$/.test(token.typed) && token.plain !== 'ok';
    if (!words.isLeft(token) || token.plain === '-' || (IS_FILLER.has(token.plain) && !isState)) continue;
    const run = runs.at(-1);
    if (run?.at(-1) === tokens[index - 1] && run) run.push(token);
    else runs.push([token]);
  }

  const sorted = runs.map((run) => {
    const index = tokens.indexOf(run[0]);
    const [before, earlier, after] = [tokens[index - 1], tokens[index - 2], tokens[index + run.length]];
    const isNamed = !isShouted && index > 0 && run.some(isCapital);
    const isLed =
      before &&
      (BEFORE_A_PLACE.test(before.plain)
        ? !/^(to|and|of|about|by)$/.test(before.plain) ||
          /^(what|how|weather|forecast|temperature)$/.test(earlier?.plain)
        : false);
    // Short questions leave "in" out: "temperature seattle tonight", "duluth or here".
    const isBare =
      runs.length === 1 &&
      run.length <= 3 &&
      [before, after].every(
        (next) =>
          !next ||
          !words.isLeft(next) ||
          /^(or|it|the|in|like|and|on|for|what|whats|is|will|be)$/.test(next.plain),
      );
    const isWord =
      run.some(({ plain }) => /\d|%|^(after|until|since|without|except|unless|while)$/.test(plain)) ||
      (!isNamed &&
        /(ing|ly|ed)$/.test(run[0].plain) &&
        before?.plain !== 'in' &&
        !/jing$/.test(run[0].plain));
    return {
      ...words.takeAt(run[0].start, run[run.length - 1].end),
      isPlace: !isWord && Boolean(isNamed || isLed || isBare),
    };
  });
  return {
    names: sorted.filter(({ isPlace }) => isPlace),
    others: sorted.filter(({ isPlace }) => !isPlace).map(({ typed }) => typed),
  };
}
