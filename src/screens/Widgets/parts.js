// What a widget's view is built from. Each phone turns these parts into its own.
import { colors } from '../../components/theme';
import { unbroken } from '../../services/weather/units.js';

/** @typedef {keyof typeof import('../../components/skyIcons').WEATHER_SHAPES | 'warning' | 'refresh' | 'plan'} IconName */

/**
 * With `grows`, a part takes the room that its neighbours in a row leave. With `isPrivate`, a locked iPhone hides it.
 * @typedef {{ type: 'text', text: string, size: number, weight: 'light' | 'regular' | 'semibold', color: string,
 *   lines: number, fill?: string, isPrivate?: boolean, isRight?: boolean, grows?: boolean }} TextPart
 */

/** @typedef {{ type: 'icon', name: IconName, size: number, color: string, grows?: undefined }} IconPart */

/**
 * @typedef {{ type: 'row' | 'column', children: Part[], gap: number, align: 'start' | 'center' | 'end', grows?: boolean }} Stack
 */

/** @typedef {TextPart | IconPart | Stack | { type: 'space', grows?: undefined }} Part */

/**
 * One widget in one size. The lock screen's have no `sky`. `label` is what a screen reader hears.
 * @typedef {{ body: Part, link: string, label: string, sky?: readonly [string, string] }} WidgetView
 */

/** @typedef {Part | false | '' | null | undefined} Maybe */

/**
 * @param {Stack['type']} type
 * @param {Stack['align']} align
 * @returns {(children: Maybe[], options?: Partial<Stack>) => Stack}
 */
const stack = (type, align) => (children, options) => ({
  type,
  children: children.flatMap((child) => child || []),
  gap: type === 'row' ? 4 : 0,
  align,
  ...options,
});

export const row = stack('row', 'center');
export const column = stack('column', 'start');

/** @type {(words: string, size: number, options?: Partial<TextPart>) => TextPart} */
export const text = (words, size, options) => ({
  type: 'text',
  text: unbroken(words),
  size,
  weight: 'regular',
  color: colors.text,
  lines: 1,
  ...options,
});

/** @type {(name: IconName, size: number, color?: string) => IconPart} */
export const icon = (name, size, color = colors.text) => ({ type: 'icon', name, size, color });

/** @type {Part} */
export const SPACE = { type: 'space' };

/** The margin inside a widget on the home screen. */
export const MARGIN = 12;
