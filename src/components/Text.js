/** @import { TextProps, TextStyle } from 'react-native' */
import { Text as NativeText, StyleSheet } from 'react-native';
import { unbroken } from '../services/weather/units.js';
import { colors } from './theme';
import { typeface } from './typeface';

export const BODY_LINE = 22;

/**
 * Size, line height, the most that it grows, and weight. Running text grows without limit. Large type stops sooner,
 * as the phone's own does, and so does what stays on screen while the rest scrolls.
 * @satisfies {Record<string, [number, number, number | undefined, TextStyle?]>}
 */
const VARIANTS = {
  hero: [92, 98, 1.2, { fontWeight: '200', letterSpacing: -3 }],
  display: [64, 72, 1.2, { fontWeight: '200', letterSpacing: -2 }],
  title: [32, 38, 1.4, { fontWeight: '700', letterSpacing: -0.6 }],
  figure: [30, 36, 1.5],
  reading: [24, 32, 1.8, { letterSpacing: -0.4 }],
  heading: [19, 25, 2.2, { fontWeight: '600', letterSpacing: -0.2 }],
  strong: [16, BODY_LINE, 2.6, { fontWeight: '600' }],
  body: [16, BODY_LINE, undefined],
  small: [15, 20, undefined],
  label: [13, 18, undefined, { fontWeight: '600' }],
  caption: [13, 18, undefined],
  bar: [18, 24, 1.4, { fontWeight: '600' }],
  pinned: [15, 20, 1.7],
  ribbon: [13, 18, 1.3, { fontWeight: '600' }],
};

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(VARIANTS).map(([name, [size, line, maxScale, rest]]) => [
      name,
      { ...typeface(size, line, maxScale), maxWidth: '100%', ...rest },
    ]),
  ),
);

const tones = StyleSheet.create({
  text: { color: colors.text },
  muted: { color: colors.muted },
  ink: { color: colors.ink },
  water: { color: colors.water },
  sun: { color: colors.sun },
  good: { color: colors.good },
  alarm: { color: colors.alarm },
});

/** @param {import('react').ReactNode} part */
const keptWhole = (part) => (typeof part === 'string' ? unbroken(part) : part);

/** @param {TextProps & { variant?: keyof typeof VARIANTS, tone?: keyof typeof tones }} props */
export const Text = ({ variant = 'body', tone = 'text', style, children, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={VARIANTS[variant][2]}
    style={[variants[variant], tones[tone], style]}
    {...props}
  >
    {Array.isArray(children) ? children.map(keptWhole) : keptWhole(children)}
  </NativeText>
);
