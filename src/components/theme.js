/** @import { Group } from '../services/weather/conditions.js' */
/** @import { Band } from '../services/contract/forecast.js' */
import { isDangerToLife } from '../services/weather/warnings.js';

export const colors = {
  ground: '#0E1422',
  surface: '#1C2538',
  card: 'rgba(8, 14, 28, 0.34)',
  chip: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(4, 8, 18, 0.45)',
  line: 'rgba(255, 255, 255, 0.13)',
  text: '#FFFFFF',
  muted: '#D8E2F0',
  hint: '#97A3B8',
  ink: '#0F2450',
  water: '#A3D8FF',
  sun: '#FFD466',
  ice: '#DCCBFF',
  alarm: '#FFB8AC',
  good: '#8FE3A8',
  bubble: '#1D5AA4',
  destructive: '#B3261E',
};

/** Along a scale, from harmless to dangerous and from dry to wet. */
export const RISK_COLORS = /** @type {const} */ (['#8FE3A8', '#F3DC6B', '#FF9F55', '#FF6B57', '#C98BFF']);
export const WATER_COLORS = /** @type {const} */ (['#F3DC6B', '#8FE3A8', '#7FD6EE', '#8FB8FF']);

/** A `fill` with the `tone` of the text on it, and a `mark` for an icon or outline on a dark ground. */
export const TINTS = /** @type {const} */ ({
  red: { fill: '#C62828', tone: 'text', mark: '#FF6B57' },
  orange: { fill: '#FF9F55', tone: 'ink', mark: '#FF9F55' },
  yellow: { fill: colors.sun, tone: 'ink', mark: colors.sun },
  alarm: { fill: colors.alarm, tone: 'ink', mark: colors.alarm },
  plain: { fill: colors.text, tone: 'ink', mark: colors.text },
});

/**
 * An agency's own colour comes first.
 * @param {import('../services/contract/warnings.js').WarningSummary} warning
 */
export const warningTint = (warning) =>
  TINTS[
    warning.colour ?? (isDangerToLife(warning) ? 'red' : warning.level === 'warning' ? 'alarm' : 'yellow')
  ] ?? TINTS.alarm;

export const VERDICT_TONES = /** @type {const} */ ({
  good: 'good',
  mixed: 'sun',
  poor: 'alarm',
  unknown: 'muted',
  tooEarly: 'muted',
});

export const space = { gutter: 16, gap: 10, radius: 22, target: 44, bar: 56, maxWidth: 560 };

/** @typedef {readonly [top: string, bottom: string]} Gradient */

/** Behind the screens that have no weather of their own. @type {Gradient} */
export const BRAND_SKY = ['#0E2A5C', '#1D5AA4'];

/** @type {Gradient} */
export const PLAIN_SKY = [colors.ground, colors.ground];

/** @type {Record<Group, { day: Gradient, night: Gradient }>} */
const SKIES = {
  clear: { day: ['#12428C', '#1B60B0'], night: ['#0A1030', '#232B60'] },
  partly: { day: ['#1B4278', '#2F5F96'], night: ['#0E1630', '#283456'] },
  cloudy: { day: ['#233650', '#3E5773'], night: ['#121826', '#2A3446'] },
  fog: { day: ['#39444F', '#535F6A'], night: ['#191D25', '#353C47'] },
  rain: { day: ['#1B2C42', '#31506A'], night: ['#0B1422', '#1E3148'] },
  snow: { day: ['#2E4468', '#4B5F84'], night: ['#161E36', '#344064'] },
  ice: { day: ['#24394F', '#3D5C78'], night: ['#111A2C', '#2A3A58'] },
  thunder: { day: ['#231F44', '#453F6B'], night: ['#100D24', '#2B2550'] },
};

/** @type {Partial<Record<Band, Gradient>>} */
const TWILIGHT = { dawn: ['#2A3478', '#94503C'], dusk: ['#35246C', '#91425C'] };

/** How much of a low sun shows through. @type {Partial<Record<Group, number>>} */
const GLOW = { clear: 1, partly: 0.8 };
const VEILED_GLOW = 0.3;

/** @param {string} from @param {string} to @param {number} share */
function mix(from, to, share) {
  const channels = [1, 3, 5].map((at) => {
    const [a, b] = [from, to].map((color) => parseInt(color.slice(at, at + 2), 16));
    return Math.round(a + (b - a) * share);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** @param {Group | null} group @param {boolean} isDay @param {Band} band @returns {Gradient} */
export function skyGradient(group, isDay, band) {
  const base = SKIES[group ?? 'cloudy'][isDay ? 'day' : 'night'];
  const twilight = TWILIGHT[band];
  if (!twilight) return base;
  const share = (GLOW[group ?? 'cloudy'] ?? VEILED_GLOW) * (isDay ? 1 : 0.7);
  return [mix(base[0], twilight[0], share), mix(base[1], twilight[1], share)];
}

/**
 * A sky as it looks through a card, on which coloured text can be read too.
 * @param {Gradient} sky
 * @returns {Gradient}
 */
export const shaded = ([top, bottom]) => [mix(top, '#080E1C', 0.34), mix(bottom, '#080E1C', 0.34)];

const WARMTH = ['#B9A8FF', '#8FB8FF', '#7FD6EE', '#8FE3A8', '#F3DC6B', '#FF9F55', '#FF6B57'];
const COLDEST = -20;
const DEGREES_PER_STOP = 10;

/** The same temperature has the same colour at every place. @param {number} celsius */
export function temperatureColor(celsius) {
  const position = Math.min(Math.max((celsius - COLDEST) / DEGREES_PER_STOP, 0), WARMTH.length - 1);
  return mix(WARMTH[Math.floor(position)], WARMTH[Math.ceil(position)], position % 1);
}
