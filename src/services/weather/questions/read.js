// Turns a question into a query, by the tables of vocabulary.js.
/** @import { Activity, Plan } from '../../contract/plans.js' */
/** @import { Query, Topic } from '../../contract/questions.js' */
/** @import { Words } from './words.js' */
import { takeNames, takeRest } from './readPlace.js';
import { hasDay, readLength, readTime } from './readTime.js';
import * as VOCABULARY from './vocabulary.js';
import { wordsOf } from './words.js';

/** Stands among a query's places for the one on Home. */
export const HERE = 'here';

/**
 * @typedef {object} Asker
 * @property {string[]} [placeNames] Of the saved places.
 * @property {Pick<Plan, 'id' | 'name' | 'activity' | 'back' | 'from'>[]} [plans] The soonest first.
 * @property {Query} [last] The question before.
 * @property {boolean} [isMonthFirst]
 */

/**
 * @typedef {object} Reading
 * @property {Query} query
 * @property {boolean} isAboutWeather If not, the query's topic is `other`.
 * @property {string[]} leftOver Words that could change the meaning. With any, the reading is not sure.
 * @property {Record<'place' | 'time' | 'topic', string[]>} typed The words that each part was read from.
 */

const ACTIVITIES = /** @type {[Activity, string][]} */ (Object.entries(VOCABULARY.ACTIVITY_WORDS));
const UNITS = /** @type {[NonNullable<Query['unit']>, string][]} */ (Object.entries(VOCABULARY.UNIT_WORDS));
const NUMBER = '(minus )?(-?\\d+(?:[.,]\\d+)?|an?(?= (?:inch|cm)))';
const OVER =
  'above|over|more than|(?:higher|warmer|hotter|stronger) than|at least|reach|hit|exceed|top|up to';
const UNDER = 'below|under|(?:less|lower|colder|cooler) than|down to';

/** What a unit is a measure of, for a question that names nothing else. */
const TOPIC_OF_UNIT = {
  ...{ c: 'temp', f: 'temp', kmh: 'wind', mph: 'wind', ms: 'wind', kn: 'wind', bft: 'wind' },
  ...{ mm: 'rain', cm: 'snow', in: 'wet', hpa: 'pressure', inhg: 'pressure' },
};

/**
 * One of the asker's plans, by its name or as in "my ride home".
 * @param {Words} words
 * @param {NonNullable<Asker['plans']>} plans
 */
function readPlan(words, plans) {
  const isHomeward = words.has('(way|ride|cycle|walk|drive|commute|trip|run) (home|back)');
  const named = plans.find(({ name }) => name && words.takeName(name));
  if (named) return { planId: named.id, isBack: (isHomeward && Boolean(named.back)) || undefined };

  const phrase = words.has('my (way|trip|journey) (home|back|in|to work)') ? 'way|trip|journey' : undefined;
  const activity = ACTIVITIES.find(([, source]) =>
    words.has(`my (?:${source})|days .*(?:${source}) (?:in|to work)`),
  );
  const fitting = plans.filter((plan) =>
    phrase ? ['commute', 'ride'].includes(plan.activity) : plan.activity === activity?.[0],
  );
  // Without a way back, the way home is the plan that is latest in the day.
  const plan = isHomeward
    ? (fitting.find(({ back }) => back) ?? fitting.find(({ from }) => from >= '12:00'))
    : fitting[0];
  const taken =
    (plan || phrase) && words.take(`my (?:${phrase ?? activity?.[1]})(?: home| back| in| to work)?`);
  if (plan)
    return {
      planId: plan.id,
      isBack: isHomeward ? Boolean(plan.back) || undefined : words.has('to work|in$') ? false : undefined,
    };
  return { missing: taken ? taken.typed : undefined };
}

/** @param {Words} words */
function readThreshold(words) {
  const match = words.take(
    `(?:(${OVER})|(${UNDER})|(?:around|about|be|to)(?= -?\\d+ (?:in )?(?:degrees|celsius|fahrenheit)| (?:[3-9]|1\\d)\\d)) (?:force )?${NUMBER}${words.has('humid(ity)?') ? '(?: %)?' : ''}(?! [ap]m| hours| days?)`,
  );
  if (!match) return {};
  const [over, under, minus, figure] = match.groups;
  const value = (parseFloat(figure.replace(',', '.')) || Number(figure !== '0')) * (minus ? -1 : 1);
  // "Around 20" asks for the figure.
  return { typed: match.typed, threshold: over || under ? { value, isOver: Boolean(over) } : undefined };
}

/**
 * Every topic that is named, in the order of the table.
 * @param {Words} words
 */
function readTopics(words) {
  return VOCABULARY.TOPICS.flatMap(([topic, source, strength]) => {
    const matches = [];
    for (let match; (match = words.take(source));)
      matches.push({ ...match, topic, isStrong: strength === 'strong' });
    return matches;
  });
}

/** What is answered together by the first of each list, and so is no second question. */
const KINDRED = /** @type {Topic[][]} */ ([
  ['wet', 'rain', 'snow', 'umbrella', 'dry'],
  ['layers', 'coat', 'temp', 'hot', 'warm', 'cold', 'warmer', 'colder', 'frost'],
  ['weather', 'sun', 'cloud', 'rain', 'temp'],
]);

/**
 * The one topic that answers all that are named. Several that have nothing in common are answered by the weather.
 * @param {Topic[]} named
 * @returns {Topic | undefined}
 */
function topicOf(named) {
  const distinct = [...new Set(named)];
  const [first, ...others] = distinct.filter(
    (topic) => topic !== 'weather' && (topic !== 'temp' || distinct.length < 2),
  );
  if (!first) return distinct.includes('temp') ? 'temp' : distinct[0];
  if (others.length === 0 || ['sure', 'changed', 'sea', 'warning', 'cyclone'].includes(first)) return first;
  const kin = KINDRED.find((list) => [first, ...others].every((topic) => list.includes(topic)));
  return kin && ['umbrella', 'coat', 'frost'].includes(first) ? first : (kin?.[0] ?? 'weather');
}

/**
 * Places in the order in which they were said. Two that nothing divides, or only "in", are a town and its region.
 * @param {Words} words
 * @param {{ start: number, end: number, typed: string, isOwn?: boolean }[]} names
 */
function placesOf(words, names) {
  /** @type {string[]} */
  const places = [];
  const sorted = [...names].sort((a, b) => a.start - b.start);
  for (const [index, { start, typed, isOwn }] of sorted.entries()) {
    const before = sorted[index - 1];
    const isRegion = before && !isOwn && /^ (in )?$/.test(words.whole.slice(before.end, start));
    if (isRegion) places[places.length - 1] += ` ${typed}`;
    else places.push(isOwn ? typed : typed.replace(/['’]s$/, ''));
  }
  return places;
}

/**
 * The question before, with the parts that this one names.
 * @param {Query} last
 * @param {Partial<Query> & Pick<Query, 'places' | 'whens'>} named
 * @returns {Query}
 */
function followUp(last, named) {
  const { topic, places, whens } = named;
  const [before] = last.whens;
  const keepsDay =
    before &&
    whens.length === 1 &&
    !hasDay(whens[0]) &&
    ('at' in whens[0] || 'from' in whens[0] || (whens[0].part ?? 'night') !== 'night');
  const { days, weekday, isNext, stretch, date, month } = before ?? {};
  const day = Object.fromEntries(
    Object.entries({ days, weekday, isNext, stretch, date, month }).filter(
      ([, value]) => value !== undefined,
    ),
  );
  const isOtherTopic = topic !== undefined && topic !== last.topic;
  return {
    ...last,
    ...(isOtherTopic && {
      threshold: undefined,
      unit: undefined,
      direction: undefined,
      form: last.form === 'whether' ? 'whether' : 'how',
    }),
    ...(places.length > 0 && { isEverywhere: undefined, planId: undefined }),
    ...(whens.length > 0 && { join: undefined, isPast: undefined }),
    ...Object.fromEntries(Object.entries(named).filter(([, value]) => value !== undefined)),
    places: places.length > 0 || named.planId ? places : last.places,
    whens: whens.length === 0 ? last.whens : keepsDay ? [{ ...day, ...whens[0] }] : whens,
  };
}

/**
 * @param {string} text
 * @param {Asker} [asker]
 * @returns {Reading}
 */
export function readQuestion(text, { placeNames = [], plans = [], last, isMonthFirst = false } = {}) {
  const words = wordsOf(text);
  const { missing, ...own } = readPlan(words, plans);
  // The weather on a trip that starts now is that of where it starts.
  words.take('(?:get|go|walk|ride|cycle|drive) (?:to )?(?:work|school|home)(?= .*leave)');
  const saved = [...placeNames]
    .sort((a, b) => b.length - a.length)
    .flatMap((name) => {
      const match = words.takeName(name) ?? words.takeName(name.replace(/['’]/g, ''));
      return match ? { ...match, typed: name, isOwn: true } : [];
    });
  const names = takeNames(words);
  const here = words.take(VOCABULARY.HERE);
  words.take(VOCABULARY.EVERYDAY_SPOTS);
  words.take('(?<=chang\\w+ .*)since (?:yesterday|this morning|earlier|last night)');

  const activities = ACTIVITIES.filter(([, source]) => words.has(source));
  const isHabit =
    activities.length > 0 &&
    words.has(
      `^(?:(?:i|we) (?:usually |always |normally )?(?:go (?:for )?(?:an? )?)?(?:${activities[0][1]})|(?:make|add|create|new) (?:an? )?plan|plan)`,
    );
  const everyDay = isHabit && words.take('every ?day|daily') ? [0, 1, 2, 3, 4, 5, 6] : undefined;
  const weekdays =
    isHabit && words.take('(?:every )?weekdays?|monday (?:to|-) friday') ? [1, 2, 3, 4, 5] : everyDay;
  if (isHabit)
    for (const source of ['usually|always|normally', '(?:make|add|create|new) (?:an? )?plan|plan', 'every'])
      words.take(source);
  const minutes = activities.length > 0 ? readLength(words) : undefined;
  const { threshold, typed: thresholdWords } = readThreshold(words);
  const unit = UNITS.find(
    ([name, source]) => words.take(source) || (name === 'bft' && words.has(source)),
  )?.[0];
  const { typed: timeWords, isTangled, ...time } = readTime(words, isMonthFirst);
  const direction = VOCABULARY.DIRECTIONS.findLastIndex((source) =>
    words.has(
      `(?:round|veers?|backs?|turns?|swings?|from|shifts?) (?:to )?(?:the )?${source}(?:erly)?(?! east| west)`,
    ),
  );
  if (direction >= 0)
    words.take(
      `(?:(?:veers?|backs?|swings?|shifts?) (?:to )?(?:the )?)?${VOCABULARY.DIRECTIONS[direction]}(?:erly)?`,
    );
  const unknown = VOCABULARY.UNKNOWNS.find(([, source]) => words.take(source))?.[0];
  const topics = readTopics(words);
  const activity = activities.find(([, source]) => words.take(source))?.[0];
  const isEverywhere = Boolean(words.take(VOCABULARY.EVERYWHERE)) && saved.length + names.length === 0;
  const rest = takeRest(words);

  const towns = [...names, ...rest.names];
  const places = placesOf(words, [
    ...saved,
    ...towns,
    ...(here && saved.length + towns.length > 0 && words.has('or|than|vs')
      ? [{ ...here, typed: HERE, isOwn: true }]
      : []),
  ]);
  const form = isHabit ? 'plan' : VOCABULARY.FORMS.find(([, source]) => words.has(source))?.[0];
  const isPast =
    words.has(
      'did|fell|fallen|rained|snowed|so far|was it|(?:what|how) was|(has|have) (it|we) (had|got)|since',
    ) && !words.has('chang\\w+');
  const isChoice = places.length > 1 || time.join === 'or' || isEverywhere;

  // In "when does the fog clear", that word is no topic of its own.
  const meant = topicOf(
    topics.filter(({ plain }) => topics.length < 2 || !/^clear/.test(plain)).map((each) => each.topic),
  );

  /** @type {[unknown, Topic | undefined][]} */
  const implied = [
    [topics.length && (meant !== 'weather' || !activity), meant],
    [direction >= 0, 'wind'],
    [unit && (thresholdWords || words.has('how|what')), unit && /** @type {Topic} */ (TOPIC_OF_UNIT[unit])],
    [activity ?? own.planId, 'activity'],
    [!last && words.has('(?:it|get|be|go) (?:get |go |be )?(?:above|below|over|under) -?\\d+'), 'temp'],
    [words.has('(?:does|will) it (?:stop|start|end|let up)|how much did we get'), 'wet'],
    [!last && isChoice && time.whens.length > 0 && saved.length + Number(Boolean(here)) > 0, 'weather'],
  ];
  const topic = implied.find(([isSo]) => isSo)?.[1];
  // "Is it raining?" is about now, and "is it going to rain?" is not.
  const isPresent =
    time.whens.length === 0 &&
    !own.planId &&
    !isPast &&
    words.has(
      '^(?:is it|how \\w+ is it|what(?:s| is)? the current)(?! (?:going|gonna|supposed|likely|expected|to|a))',
    ) &&
    !words.has('will|going to|gonna|forecast');
  if (isPresent && topic !== 'activity') time.whens.push({ inMinutes: 0 });
  if (isPresent && (topic === 'warmer' || topic === 'colder') && places.length === 1) places.push(HERE);
  if (time.whens.length === 0 && words.has('in the forecast|on the way|coming'))
    time.whens.push({ count: 7 });
  const whens = weekdays ? weekdays.map((weekday) => ({ ...time.whens[0], weekday })) : time.whens;
  const named = {
    ...{
      ...own,
      topic,
      places,
      whens,
      join: weekdays ? /** @type {const} */ ('and') : time.join,
      activity,
      minutes,
      threshold,
      unit,
    },
    ...{
      direction: direction < 0 ? undefined : direction * 45,
      isEverywhere: isEverywhere || undefined,
      isPast: isPast || undefined,
    },
  };

  const leftOver = [
    ...rest.others,
    ...(missing && time.whens.length === 0 ? [missing] : []),
    ...(isTangled ? timeWords : []),
  ];
  const hasParts = Boolean(topic || places.length || whens.length || unit || threshold || here);
  const isFollowUp =
    last &&
    last.topic !== 'other' &&
    hasParts &&
    (!topic || topic === 'sure' || topic === 'changed' || words.has('^(?:and|what about|how about)'));
  // A word that can be meant otherwise needs a question that holds nothing else: "cold brew near me" is not about the weather.
  const isClean =
    rest.others.length === 0 &&
    (rest.names.length === 0 || words.has('in|near|around|it|or|be|bring|pack')) &&
    (topic !== 'activity' || isHabit || own.planId || words.has(VOCABULARY.ABOUT_GOING_OUT));
  const isPlacedWarmth =
    /^(hot|warm|cold|sun)/.test(topic ?? '') &&
    towns.length + whens.length > 0 &&
    rest.others.length < 2 &&
    words.has('^(?:will|is|how|what|when|would)');
  const isWeather =
    (isFollowUp ||
      topics.some(({ isStrong }) => isStrong) ||
      words.has('weather|forecast') ||
      isPlacedWarmth ||
      (topic && isClean) ||
      (topics.length > 0 && words.has(VOCABULARY.ABOUT_THE_WEATHER)) ||
      words.has(VOCABULARY.ABOUT_THE_CLIMATE)) &&
    (isHabit || !words.has(VOCABULARY.COMMANDS));
  const isAsked = words.has('^(?:and |what about |how about )') || !form ? undefined : form;

  /** @type {Query} */
  const query = isFollowUp
    ? followUp(here && places.length === 0 ? { ...last, places: [] } : last, {
        ...named,
        form: topic && isAsked,
      })
    : { ...named, topic: topic ?? 'other', form: form ?? (text.includes('?') ? 'whether' : 'how') };
  // A yes would be to any warning, and not to the kind that was named.
  if (query.topic === 'warning' && words.has('flood|tornado|storm|fire|heat|wind|hurricane|snow|ice'))
    query.form = 'how';
  if (unknown || words.has(VOCABULARY.ABOUT_THE_CLIMATE)) query.topic = unknown ?? 'climate';
  if (!isWeather) query.topic = 'other';
  if (query.topic === 'pressure' && words.has('dropping|drops?|falling|fall'))
    query.threshold ??= { value: 0, isOver: false };
  if (query.topic === 'pressure' && words.has('rising|rises?'))
    query.threshold ??= { value: 0, isOver: true };

  const described = topics.filter(
    (each) =>
      !/^(weather|forecast|temperature|degrees|highs?|lows?|conditions|outlook|sun ?(rise|set)|.*like.*)$/.test(
        each.plain,
      ),
  );
  return {
    query,
    leftOver: isWeather ? leftOver : [],
    isAboutWeather: Boolean(isWeather),
    typed: {
      place: [...saved, ...towns].map(({ typed }) => typed),
      time: timeWords,
      topic: [...described.map(({ typed }) => typed), ...(thresholdWords ? [thresholdWords] : [])],
    },
  };
}
