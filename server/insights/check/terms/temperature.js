/** @import { Term } from './kit.js' */
import { words } from '../words.js';
import { always, dips, graded, mostly, moves, never, some } from './kit.js';

const TEMPERATURE = 'temperatures?|temps|mercury';

/** @param {number} atMost */
const noWarmerThan = (atMost) => [mostly('temp', { atMost }), mostly('feels', { atMost: atMost - 2 })];

/** @param {number} atLeast */
const reaches = (atLeast) => [some('temp', atLeast), some('feels', atLeast + 2)];

/** @type {Term[]} */
export const TEMPERATURE_TERMS = [
  { pattern: words('above freezing'), yes: [always('temp', 0)] },
  {
    pattern: words('(?:stay(?:s|ing)?|remain(?:s|ing)?) (?:well )?below freezing'),
    yes: [never('temp', 0.5)],
    covers: ['cold'],
  },
  { pattern: words('(?:near|around|close to|towards?) freezing'), yes: [dips('temp', 3), some('temp', -3)] },
  { pattern: words('below freezing|subzero|subfreezing'), yes: [dips('temp', 0.4)], covers: ['cold'] },
  {
    pattern: words(
      '(?:bitter(?:ly)?|dangerous(?:ly)?|extreme(?:ly)?|brutal(?:ly)?|severe(?:ly)?|biting|intense(?:ly)?) (?:cold|chill)',
      'bitter|frigid|arctic|polar|frostbite|hypothermia|bone chilling|deep freeze|perishing',
    ),
    yes: [[dips('temp', -3), dips('feels', -5)]],
    covers: ['cold'],
  },
  { pattern: words('frost(?:s|y)?|scrape|scraper|de ice'), yes: [dips('temp', 2)], maybe: [dips('temp', 4)] },
  {
    pattern: words('freez(?:es?|ing)(?: cold)?|frozen|ic[ey](?: cold)?(?! cream)'),
    yes: [[dips('temp', 1), dips('feels', -1)]],
    covers: ['cold'],
  },
  {
    pattern: words('(?:much|far|a lot|sharply|noticeably) (?:warmer|hotter|milder)'),
    yes: [moves('temp', 'rise', 4)],
    tomorrow: [some('warming', 3)],
    family: 'trend',
  },
  {
    pattern: words('(?:much|far|a lot|sharply|noticeably) (?:cooler|colder|chillier)'),
    yes: [moves('temp', 'drop', 4)],
    tomorrow: [never('warming', -3)],
    family: 'trend',
  },
  {
    pattern: words('warmer|hotter|milder'),
    yes: [moves('temp', 'rise', 2)],
    tomorrow: [some('warming', 1)],
    family: 'trend',
  },
  {
    pattern: words('cooler|colder|chillier|fresher'),
    yes: [moves('temp', 'drop', 2)],
    tomorrow: [never('warming', -1)],
    family: 'trend',
  },
  {
    pattern: words(
      `warm(?:s|ing)|(?:warm|heat(?:s|ing)?) up|(?:${TEMPERATURE}) (?:will )?(?:ris(?:es?|ing)|climb(?:s|ing)?|soar(?:s|ing)?)`,
    ),
    yes: [moves('temp', 'rise', 1)],
    family: 'trend',
  },
  {
    pattern: words(
      `cool(?:s|ing)|cool (?:down|off)|(?:${TEMPERATURE}) (?:will )?(?:fall(?:s|ing)?|drop(?:s|ping)?|dip(?:s|ping)?|tumbl(?:es?|ing))`,
    ),
    yes: [moves('temp', 'drop', 1)],
    family: 'trend',
  },
  {
    pattern: words(
      '(?:dangerous(?:ly)?|extreme(?:ly)?|brutal(?:ly)?|intense(?:ly)?|severe|fierce(?:ly)?|oppressive(?:ly)?|very) (?:heat|hot)',
      graded('heat', 'dangerous|extreme|brutal|intense'),
      'scorch(?:ing|er)|swelter(?:ing|s)?|blistering|baking|boiling|roasting|searing|sizzling|blazing|stifling|heat waves?|heatwaves?|heatstroke',
    ),
    yes: [reaches(30)],
    covers: ['heat'],
  },
  {
    pattern: words('hot(?! (?:drink|chocolate|tea|coffee|cocoa))|heat|hottest', graded(TEMPERATURE, 'high')),
    yes: [reaches(26)],
    covers: ['heat'],
    changes: ['temp', 3],
  },
  { pattern: words('warm|warmth|balmy|summery|toasty'), yes: [reaches(18), never('temp', 37)] },
  {
    pattern: words('mild|temperate', graded(TEMPERATURE, 'comfortable|moderate|pleasant')),
    yes: [mostly('temp', { atLeast: 8, atMost: 25 }), never('temp', 29)],
  },
  {
    pattern: words('cold|raw|biting', graded(TEMPERATURE, 'low')),
    yes: [noWarmerThan(11)],
    covers: ['cold'],
  },
  { pattern: words('chilly|chill|crisp|nippy|brisk(?! (?:walk|run))'), yes: [noWarmerThan(14)] },
  { pattern: words('cool|fresh(?! air)'), yes: [mostly('temp', { atMost: 19 }), some('temp', -3)] },
];
