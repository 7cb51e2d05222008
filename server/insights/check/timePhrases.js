/** @import { Figure } from '../../../src/services/weather/insights/types.js' */
/** @import { Reader } from './words.js' */
import { FIGURE_TYPES } from '../../../src/services/weather/insights/fill.js';
import { words } from './words.js';

/**
 * Hours on the clock. Something "happens" in a part if it touches the wide span, and "holds" if it fills the core.
 * @typedef {[wideFrom: number, coreFrom: number, coreTo: number, wideTo: number]} Hours
 */

/** Longer phrases first. @type {[name: string, pattern: string, hours: Hours][]} */
const STRETCHES = [
  ['smallHours', '(?:early|small) hours', [24, 25, 29, 30]],
  ['morning', 'early morning|first thing|dawn|daybreak|sunrise|breakfast(?: time)?', [4, 6, 8, 9]],
  ['morning', '(?:mid|late) morning|midmorning', [8, 10, 11, 12]],
  ['morning', 'morning', [4, 7, 12, 12]],
  ['midday', 'midday|lunch(?:time)?|middle of the day', [11, 12, 13, 14]],
  ['afternoon', 'early afternoon', [12, 12, 14, 15]],
  ['afternoon', 'mid afternoon|midafternoon', [13, 14, 16, 17]],
  ['afternoon', 'late afternoon|teatime', [15, 16, 17, 19]],
  ['afternoon', 'afternoon', [12, 12, 17, 18]],
  ['evening', 'early evening|dinner(?:time)?', [16, 18, 19, 20]],
  ['evening', 'late evening|bedtime', [20, 21, 23, 24]],
  [
    'evening',
    'evening|dusk|nightfall|sunset|sundown|(?<=(?:after|before|until) )dark|end (?:of|to) the day',
    [17, 18, 22, 24],
  ],
  ['night', 'overnight', [20, 23, 30, 31]],
  ['night', 'tonight|night(?:time)?', [18, 21, 30, 30]],
  ['daylight', '(?:daylight|daytime) hours', [5, 7, 18, 20]],
  ['day', 'today|tomorrow|day(?:time)?', [0, 7, 22, 24]],
];

const RELATIONS = {
  until: 'until|till|til|up to|up until|ahead of|before|to',
  by: 'by',
  after: 'after|past|beyond',
  from: 'from|since',
  throughout: 'all(?: through)?|throughout|(?:for )?(?:the )?(?:whole|entire)|(?:for )?(?:most|much) of',
  at: 'at|around|about|near|towards?|for|in|into|through|during|over|on',
};

/**
 * @typedef {object} TimePhrase
 * @property {keyof typeof RELATIONS} relation
 * @property {string} text
 * @property {number} start
 * @property {Figure} [figure]
 * @property {string} [name] A stretch of the day, or one of the loose phrases.
 * @property {Hours} [hours]
 * @property {'today' | 'tomorrow'} [day] If the phrase itself says.
 */

const LEAD = `(?:(${Object.values(RELATIONS).join('|')}) )?(?:(?:about|around|roughly|approximately|near|just|at least) )?`;
const TIME_FIGURES = Object.entries(FIGURE_TYPES).flatMap(([name, type]) => (type === 'time' ? [name] : []));
const FIGURE_PHRASE = words(`${LEAD}\\{(${TIME_FIGURES.join('|')})\\}`);
const DETERMINER =
  "(?:(?:later|late|early) (?:in |on )?)?(?:(?:the )?(?:rest|remainder) of )?(?:(?:this|the|today's|tomorrow(?:'s)?) )?";
const STRETCH_PHRASES = STRETCHES.map(([name, pattern, hours]) => ({
  name,
  hours,
  pattern: words(`${LEAD}${DETERMINER}(?:${pattern})(?:'s)?(?: (?:long|today|tomorrow))?`),
}));
const LOOSE_PHRASES = Object.entries({
  untilThen: words('(?:until|till|before) (?:then|that)|beforehand|in the meantime'),
  otherwise: words('otherwise|either side|in between|apart from that|the rest of the time'),
  now: words(
    '(?:right |for |just )?now|currently|at the moment|at present|for the (?:moment|time being)|already',
  ),
  first: words(
    'at first|initially|early(?: on)?|to (?:start|begin)(?: with)?(?! (?:again|up|falling|raining))|(?<=\\ban? (?:\\w+,? ){0,4})start|start(?:s|ing)? (?:off|out)|while (?:it lasts|you can)',
  ),
  later: words('later(?: on)?|afterwards?|after that|eventually|thereafter|late'),
});
const RELATION_PATTERNS = Object.entries(RELATIONS).map(([name, pattern]) => ({
  name,
  pattern: new RegExp(`^(?:${pattern})$`),
}));

/** @param {string | undefined} word */
const relationOf = (word = '') =>
  /** @type {TimePhrase['relation']} */ (
    RELATION_PATTERNS.find(({ pattern }) => pattern.test(word))?.name ?? 'at'
  );

/** @param {string} text @returns {TimePhrase['day']} */
const dayOf = (text) =>
  /tomorrow/.test(text) ? 'tomorrow' : /today|this|tonight/.test(text) ? 'today' : undefined;

/** Takes every mention of time from a clause. @param {Reader} reader @returns {TimePhrase[]} */
export function takeTimes(reader) {
  const figures = reader.take(FIGURE_PHRASE).map(({ start, match }) => ({
    start,
    text: match[0],
    relation: relationOf(match[1]),
    figure: /** @type {Figure} */ (match[2]),
  }));
  // The names of the other placeholders are not words of the text.
  reader.take(/\{\w+\}/);
  const stretches = STRETCH_PHRASES.flatMap(({ name, hours, pattern }) =>
    reader.take(pattern).map(({ start, match }) => {
      const text = match[0];
      // "A wet start to the day" does not run until the day.
      return {
        start,
        text,
        name,
        hours,
        relation: match[1] === 'to' ? 'at' : relationOf(match[1]),
        day: dayOf(text),
      };
    }),
  );
  const loose = LOOSE_PHRASES.flatMap(([name, pattern]) =>
    reader.take(pattern).map(({ start, match }) => ({ start, name, text: match[0], relation: relationOf() })),
  );
  return /** @type {TimePhrase[]} */ ([...figures, ...stretches, ...loose]).sort((a, b) => a.start - b.start);
}
