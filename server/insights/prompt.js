/** @import { Facts, Figure, Hazard, Note, PartOutline } from '../../src/services/weather/insights/types.js' */
/** @import { Prompt } from '../providers/gemini.js' */
import { PARTS } from '../../src/services/weather/insights/parts.js';
import { FALL_NAMES } from '../../src/services/weather/rainLine.js';

const INSTRUCTIONS = `You write one card in a weather app, for someone about to go out.
Say what the facts mean for them: what to take, when to go, what to watch for. The facts are ranked, so lead with the first.
- Write at most two short sentences of plain English, about 120 characters in all. No markup, emoji, greeting or question.
- Mention every HAZARD. Say nothing that the facts do not say, and never call an unknown dry or calm.
- Write no number, in digits or in words. Use the listed placeholders, braces included, each only for what it stands for. They come with their units.
- Name no place, weekday, month or season.
- Say when with a placeholder or a part of the day, never with "soon", "in an hour" or the like.
- Where the facts say "could" or "possible", so do you.
- Use everyday weather words. No figures of speech.`;

/** @type {Record<Figure, string>} */
const MEANINGS = {
  temp: 'the temperature now',
  feelsLike: 'what it feels like now',
  high: "today's high",
  low: "today's low, which may have passed",
  tonightLow: "the coming night's low",
  tomorrowHigh: "tomorrow's high",
  tomorrowLow: "tomorrow's low",
  gust: 'the strongest gust',
  uv: 'the highest UV index',
  aqi: 'the air quality index now',
  rainChance: 'the highest chance of rain or snow',
  rainStart: 'when the next rain or snow starts',
  rainEnd: 'when that spell, or the one under way, ends',
  dryStart: 'when the first dry daylight stretch after it starts',
  dryEnd: 'when that dry daylight stretch ends',
  sunrise: 'the next sunrise',
  sunset: 'the next sunset',
  thunderTime: 'when the forecast thunder starts',
  peakTime: 'when the storm risk peaks',
  level: 'the storm risk level, as a word',
};

/** @type {Figure[]} */
const STORM_FIGURES = ['level', 'peakTime', 'thunderTime', 'gust'];

/** @type {Record<Hazard, string>} */
const HAZARD_FACTS = {
  ice: 'freezing rain or drizzle could make surfaces icy',
  thunder: 'thunderstorms are forecast',
  storms: 'storms could form, though none is forecast',
  wind: 'very strong gusts',
  snow: 'snow',
  heavyRain: 'heavy rain',
  heat: 'dangerous heat',
  cold: 'bitter cold',
  air: 'unhealthy air',
  uv: 'extreme UV',
};

/** @type {Record<Note, (when: string) => string>} */
const NOTE_FACTS = {
  fog: (when) => `Fog ${when}.`,
  wind: (when) => `Windy ${when}.`,
  frost: (when) => `At or below freezing ${when}.`,
  air: () => 'Air quality is poor.',
  uv: (when) => `UV is high from ${when}.`,
  warmer: () => 'Tomorrow is much warmer than today.',
  cooler: () => 'Tomorrow is much cooler than today.',
  muggy: () => 'The air is muggy.',
};

/** @param {PartOutline} outline */
function partLine({ part, rain, sky, warmth, wind }) {
  const words = [
    rain
      ? { dry: 'dry', possible: 'precipitation possible', wet: 'some precipitation' }[rain]
      : 'precipitation unknown',
    sky && { clear: 'mostly clear', partly: 'partly cloudy', cloudy: 'mostly cloudy' }[sky],
    warmth,
    wind === 'light' ? 'light wind' : (wind ?? 'wind unknown'),
  ];
  return `Weather ${PARTS[part].phrase}: ${words.filter(Boolean).join(', ')}.`;
}

/** @param {Facts} facts */
function rainFact({ outline, figures }) {
  const { state, fall, strength, part, likely, returns } = outline.rain;
  if (!part) return null;
  const what = FALL_NAMES[fall];
  if (state === 'possible' || state === 'drizzle') return `${what} is possible ${PARTS[part].phrase}.`;
  const at = 'rainStart' in figures ? ', at {rainStart}' : '';
  const start =
    state === 'now' ? 'is falling now' : `${likely ? 'starts' : 'could start'} ${PARTS[part].phrase}${at}`;
  const end = 'rainEnd' in figures ? 'It ends at {rainEnd}' : 'No end is known';
  return `${what}, ${strength} at its worst, ${start}. ${end}${returns ? ', and more follows' : ''}.`;
}

/** @param {Facts} facts */
const briefingLines = (facts) => [
  rainFact(facts),
  'dryStart' in facts.figures && 'The next dry daylight runs from {dryStart} to {dryEnd}.',
  ...facts.outline.notes.map(({ name, part }) => NOTE_FACTS[name](PARTS[part].phrase)),
  ...facts.outline.parts.map(partLine),
];

/** @param {Facts} facts */
function stormLines({ outline }) {
  const { level, peakPart, unstable, windy, rain } = outline.storm;
  const thunder = outline.hazards.some(({ name }) => name === 'thunder');
  const cause = unstable
    ? 'The air is unstable, so storms could form, but none is forecast.'
    : `The risk comes from wind alone: it is windy${windy ? '' : ' aloft'}, and thunderstorms are unlikely.`;
  return [
    `Storm risk is ${level}, peaking ${PARTS[peakPart ?? outline.part].phrase} at {peakTime}.`,
    !thunder && cause,
    rain &&
      { dry: 'No rain is forecast.', possible: 'Rain is possible.', wet: 'Precipitation is forecast.' }[rain],
  ];
}

/** Built from the outline alone: no figure, date, place or user is in it. @param {Facts} facts @returns {Prompt} */
export function promptFor(facts) {
  const { kind, outline, figures } = facts;
  const isStorm = kind === 'storm';
  const offered = /** @type {Figure[]} */ (Object.keys(figures)).filter((name) =>
    isStorm ? STORM_FIGURES.includes(name) : name !== 'level' && name !== 'peakTime',
  );
  const lines = [
    ...outline.hazards.map(({ name, part }) => `HAZARD, first ${PARTS[part].phrase}: ${HAZARD_FACTS[name]}.`),
    outline.storm.hail && 'Hail is possible.',
    ...(isStorm ? stormLines(facts) : briefingLines(facts)),
  ];
  const sheet = [
    `Card: ${isStorm ? 'storm risk, explained' : 'briefing'}. It is read ${PARTS[outline.part].phrase}.`,
    'Facts:',
    ...lines.filter(Boolean).map((line) => `- ${line}`),
    'Placeholders:',
    ...offered.map((name) => `- {${name}}: ${MEANINGS[name]}`),
  ];
  return { instructions: INSTRUCTIONS, sheet: sheet.join('\n') };
}
