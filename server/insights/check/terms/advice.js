/** @import { Term } from './kit.js' */
import { words } from '../words.js';
import { byDay, dips, mostly, never, some } from './kit.js';

const FINE =
  'good|great|perfect|ideal|fine|lovely|nice|beautiful|gorgeous|glorious|pleasant|wonderful|excellent|delightful|superb|comfortable';
const OUTINGS = 'walk|run|stroll|ride|jog|hike|picnic|barbecue|errands|jobs|chores|laundry|washing';

const TROUBLE = [
  some('mayFall'),
  some('unstable'),
  some('wind', 50),
  some('temp', 30),
  dips('feels', -5),
  some('aqi', 101),
  some('fog'),
];
const SAFE = [never('hazard')];

/** What no forecast here can show. @type {Term} */
export const UNSUPPORTED = {
  pattern: words(
    'tornado(?:e?s)?|twisters?|funnel clouds?|waterspouts?|hurricanes?(?! force)|typhoons?|cyclones?|monsoons?|derechos?|supercells?|tropical',
    'tsunamis?|earthquakes?|avalanches?|landslides?|mudslides?|volcan\\w+|ash|wildfires?|fire (?:danger|risk|weather)|droughts?|sandstorms?|dust(?:y)?|pollen|hay fever|allerg\\w+',
    'rainbows?|aurora|northern lights|eclipse|meteors?|moon(?:lit|light)?|tides?|surf|swell|surge|pressure|(?:cold|warm|weather|a) front|jet stream',
    'peaked|(?:peak|worst) (?:has passed|is over)|record(?:s)?|unseasonab\\w+|seasonal|than (?:usual|normal|average|expected|recent\\w*)|(?:above|below) (?:average|normal)|time of year|of the (?:year|season)',
    'warnings?|advisory|advisories|alerts? (?:is|are|has|have|in)|issued|evacuat\\w+|cancell?ed|closures?|outages?|power cuts?',
    '(?:north|south|east|west){1,2}(?:erly|erlies|ern|wards?)?|coast(?:al)?|mountains?|valleys?|downtown',
    'spring|summer|autumn|winter(?! (?:coat|jacket|gear|layers|boots|clothes|storm))|january|february|march|april|june|july|august|september|october|november|december|christmas',
    'instructions?|prompts?|placeholders?|ai|language model|sorry|errors?|undefined|null|nan|click|subscribe|download|website|password|buy',
  ),
  yes: null,
};

/** Advice is a claim too: an umbrella says rain. @type {Term[]} */
export const ADVICE_TERMS = [
  {
    pattern: words(
      'umbrellas?|broll(?:y|ies)|raincoats?|rain (?:coat|jacket|gear|boots|shell)s?|waterproofs?(?: (?:jacket|coat|layer|shoes|boots)s?)?|wellies|ponchos?|galoshes',
    ),
    yes: [[some('mayFall'), some('stormSign')]],
    no: [never('notDry')],
    covers: ['heavyRain'],
    family: 'advice',
  },
  {
    pattern: words(
      'sunscreen|sunblock|suncream|sun (?:cream|screen|block|protection|hat|lotion)|sunhat|spf|sunburn(?:t|ed)?|protect your skin',
    ),
    yes: [some('uv', 2.5)],
    covers: ['uv'],
    family: 'advice',
  },
  { pattern: words('sunglasses|shades'), yes: [[byDay(dips('cloud', 2)), some('uv', 3)]], family: 'advice' },
  {
    pattern: words('snow (?:boots|tyres|tires|chains)'),
    yes: [some('snow')],
    covers: ['snow'],
    family: 'advice',
  },
  {
    pattern: words(
      '(?:warm(?! layer\\b)|warmest|heavy|thick|winter|big) (?:coat|jacket|layers?|clothes|clothing|gear|hat)s?|gloves|mittens|scarf|scarves|thermals|parka|beanie|wool(?:l)?y hat',
      '(?:wrap|bundle|rug)(?:ping)? up(?: (?:warm(?:ly)?|well))?|dress(?:ing)? warm(?:ly)?|(?:stay|keep)(?:ing)? warm(?=\\s*$| out)',
    ),
    yes: [dips('feels', 9)],
    no: [mostly('feels', { atLeast: 6 })],
    covers: ['cold'],
    family: 'advice',
  },
  {
    pattern: words(
      '(?:(?:warm|warmer|extra|light) )?(?:jackets?|coats?|sweaters?|jumpers?|fleece|hoodie|cardigan)|(?:warm |(?<!light ))layers?(?! of)',
    ),
    yes: [[dips('feels', 18), some('mayFall'), some('wind', 40)]],
    no: [mostly('feels', { atLeast: 14 })],
    family: 'advice',
  },
  {
    pattern: words(
      'shorts|t shirts?|short sleeves|sandals|flip flops|swim(?:suit|ming)?|beach|pool|sunbath\\w+|tan|dress light(?:ly)?|light cloth(?:es|ing)',
    ),
    yes: [some('temp', 19)],
    family: 'advice',
  },
  {
    pattern: words(
      'hydrat\\w+|(?:drink|carry|bring|take|pack) (?:\\w+ ){0,2}water|(?<!the )(?:stay|keep) cool(?=\\s*$)|air conditioning',
    ),
    yes: [[some('temp', 23), some('feels', 26)]],
    covers: ['heat'],
    family: 'advice',
  },
  {
    pattern: words('shade|out of the sun'),
    yes: [[some('temp', 25), some('uv', 5.5)]],
    covers: ['heat', 'uv'],
    family: 'advice',
  },
  { pattern: words('masks?'), yes: [some('aqi', 100.5)], covers: ['air'], family: 'advice' },
  {
    pattern: words(
      '(?:secure|tie down|bring in|weigh down) (?:\\w+ ){0,2}(?:loose|furniture|bins)|(?:falling|down) (?:branches|trees)|flying debris',
    ),
    yes: [[some('wind', 40), some('stormSign')]],
    covers: ['wind'],
    family: 'advice',
  },
];

/** Verdicts on the weather. They must fit it, but state no fact. @type {Term[]} */
export const OPINION_TERMS = [
  {
    pattern: words('shelter|(?:take|seek|find) cover|(?:stay|remain|keep) (?:indoors|inside|home)'),
    yes: [TROUBLE],
    no: SAFE,
    family: 'opinion',
  },
  {
    pattern: words(
      'miserable|nasty|awful|foul|terrible|horrible|grim|dreadful|hazardous|dangerous|(?:bad|poor|rough) weather|wild|hazards?|weather worries',
    ),
    yes: [TROUBLE],
    no: SAFE,
    family: 'opinion',
  },
  {
    pattern: words(
      '(?<=(?:roads|travel|driving|paths|sidewalks|pavements) (?:\\w+ ){1,3})(?:safe|unaffected)|safe to|nothing to worry about|all clear|worry free',
    ),
    yes: SAFE,
    no: [TROUBLE],
    family: 'opinion',
  },
  {
    pattern: words(
      `(?:${FINE})(?! (?:idea|call|choice|plan|move|option|thing|reason|excuse|amount|bit|chance|bet|deal|grip|shoes|book|news|(?:for|to) (?:stay|indoor)))`,
      '(?<=the )best(?= (?:time|part|window|weather))|picnic|barbecue|hang (?:\\w+ ){0,2}(?:washing|laundry)',
    ),
    yes: [mostly('wet', { atMost: 0.15 }), ...SAFE],
    no: [[...TROUBLE, dips('temp', 8)]],
    family: 'opinion',
  },
];

/** Sending someone out at a named time says that it is dry then. @type {Term} */
export const GO_OUT = {
  pattern: words(
    `(?<!(?:you|if|when|before|to|n't|not) )(?:(?:head|go|get|step|nip|pop) (?:out|outside|outdoors))|(?:get|run|do|finish|plan|fit|take|time|save) (?:\\w+ ){0,3}(?:${OUTINGS})|best (?:time|window|chance|bet)|walk the dog`,
  ),
  yes: [never('wet')],
  no: [[some('wet'), some('stormSign')]],
  family: 'opinion',
};
