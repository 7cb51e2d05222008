// What each kind of finding is called, and how one is said in a line.
/** @import { Findings, Kind } from './outlook/findings.js' */
/** @import { Spell } from './outlook/spells.js' */
/** @import { Interval } from './outlook/types.js' */
/** @import { Reader } from './types.js' */
import { FALLS } from './falls.js';
import { aqiCategory, formatAqi } from './scales.js';
import { formatSpan, formatSpells } from './spanWords.js';
import { formatPercent, formatPrecip, formatTemp, formatWind } from './units.js';

/** @typedef {'alarm' | 'sun' | 'water' | 'ice' | 'good'} Tone */

/**
 * `mark` and `tone` are for a badge, and `possible` is for a kind that the usual "… possible" does not suit.
 * @type {Record<Exclude<Kind, 'wet' | 'gaps'>, { name: string, possible?: string, mark?: string, tone?: Tone }>}
 */
export const NAMES = {
  warning: { name: 'official warning', mark: 'Official', tone: 'alarm' },
  thunder: { name: 'thunderstorms', possible: 'storms could form', mark: 'Storms', tone: 'sun' },
  unstable: { name: 'thunderstorms', possible: 'storms could form', mark: 'Storms', tone: 'sun' },
  hail: { name: 'hail' },
  ice: { name: 'freezing rain', mark: 'Ice', tone: 'ice' },
  freezingRain: { name: 'freezing rain' },
  icyRoads: { name: 'icy roads', mark: 'Icy roads', tone: 'ice' },
  wind: { name: 'strong wind' },
  gale: { name: 'damaging wind', mark: 'Gale', tone: 'alarm' },
  rain: { name: 'rain' },
  downpour: { name: 'flooding rain', mark: 'Downpour', tone: 'water' },
  heavyRain: { name: 'heavy rain' },
  snow: { name: 'snow' },
  heavySnow: { name: 'heavy snow' },
  heat: { name: 'intense heat', mark: 'Heat', tone: 'alarm' },
  dangerousHeat: { name: 'dangerous heat' },
  cold: { name: 'bitter cold', mark: 'Bitter cold', tone: 'ice' },
  dangerousCold: { name: 'dangerous cold' },
  air: { name: 'bad air', mark: 'Bad air', tone: 'alarm' },
  fog: { name: 'fog' },
  frost: { name: 'frost' },
};

/** @param {string} text */
export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** @param {string[]} words */
export const listed = (words) => [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

/**
 * "rain", "drizzle" or "snow showers".
 * @param {Pick<Spell, 'fall' | 'isFine' | 'isShowery'>} spell
 */
export function nameOfFall({ fall = 'rain', isFine, isShowery }) {
  const { name, lightName, family } = FALLS[fall];
  if (isShowery) return family === 'snow' ? 'snow showers' : 'showers';
  return (isFine ? lightName : name).toLowerCase();
}

/**
 * "freezing rain", "showers possible" or "storms could form".
 * @param {keyof typeof NAMES | 'wet'} kind
 * @param {Pick<Spell, 'fall' | 'isFine' | 'isShowery'> & { isPossible?: boolean }} spell
 */
export function nameOf(kind, spell) {
  const { name, possible } =
    kind === 'wet' || (spell.fall && kind !== 'downpour')
      ? { name: nameOfFall(spell), possible: undefined }
      : NAMES[kind];
  return spell.isPossible ? (possible ?? `${name.replace('possibly ', '')} possible`) : name;
}

/**
 * A kind that a day or window holds, with its times and its figure: "Damaging wind from 15:00 to 17:00, gusts to 95 km/h".
 * @param {keyof typeof NAMES | 'wet'} kind
 * @param {(kind: Kind) => Pick<ReturnType<Findings>, 'spells' | 'worst'>} found
 * @param {Reader} reader
 * @param {{ within: Interval, whole?: string }} [manner]
 */
export function describeFinding(kind, found, reader, manner) {
  const { spells, worst } = found(kind);
  if (!worst) return '';
  const { warning, value, isPossible, water } = worst;
  if (warning)
    return `${capitalised(warning.name)} ${formatSpan(warning, reader, { ...manner, isExact: true })}`;
  const told = spells.filter((spell) => spell.isPossible === isPossible);
  if (kind === 'air') {
    const name = isPossible
      ? `Bad air ${worst.isAssumed ? 'may last' : 'possible'}`
      : `${aqiCategory(value, worst.scale)} air`;
    const when = told.some(({ isAssumed }) => isAssumed) ? '' : formatSpells(told, reader, manner);
    return `${`${name} ${when}`.trim()}, ${formatAqi(value, worst.scale)}`;
  }

  const chances = told.flatMap(({ chance }) => (isPossible && chance) || []);
  const felt = `${isPossible ? 'could feel' : 'feels'} like ${formatTemp(value, reader)}`;
  const figure = {
    gale: `gusts to ${formatWind(value, reader)}`,
    heat: felt,
    cold: felt,
    downpour: formatPrecip(water, reader),
  }[/** @type {string} */ (kind)];
  const name = nameOf(kind, {
    ...worst,
    isShowery: told.every(({ isShowery }) => isShowery),
    isFine: told.every(({ isFine }) => isFine),
  });
  const parts = [
    `${name} ${formatSpells(told, reader, manner)}`.trim(),
    figure,
    chances.length > 0 && formatPercent(Math.max(...chances)),
  ];
  return capitalised(parts.filter(Boolean).join(', '));
}
