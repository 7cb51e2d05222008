/** @import { TextProps } from 'react-native' */
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors } from './theme';
import { typeface } from './typeface';

export const BODY_LINE = 22;

/** Display sizes and a header's one line would not fit a small phone at twice the size. @type {Record<string, number>} */
const MAX_SCALE = { hero: 1.2, title: 1.4, figure: 1.5, bar: 1.4 };

const variants = StyleSheet.create({
  hero: { ...typeface(92, 98, MAX_SCALE.hero), fontWeight: '200', letterSpacing: -3 },
  title: { ...typeface(32, 38, MAX_SCALE.title), fontWeight: '700', letterSpacing: -0.6 },
  figure: { ...typeface(30, 36, MAX_SCALE.figure), fontWeight: '400' },
  heading: { ...typeface(19, 25), fontWeight: '600', letterSpacing: -0.2 },
  bar: { ...typeface(18, 24, MAX_SCALE.bar), fontWeight: '600' },
  strong: { ...typeface(16, BODY_LINE), fontWeight: '600' },
  body: typeface(16, BODY_LINE),
  small: typeface(15, 20),
  label: { ...typeface(13, 18), fontWeight: '600' },
  caption: typeface(13, 18),
});

const tones = StyleSheet.create({
  text: { color: colors.text },
  muted: { color: colors.muted },
  ink: { color: colors.ink },
  water: { color: colors.water },
  alarm: { color: colors.alarm },
});

/** @param {TextProps & { variant?: keyof typeof variants, tone?: keyof typeof tones }} props */
export const Text = ({ variant = 'body', tone = 'text', style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_SCALE[variant]}
    style={[variants[variant], tones[tone], style]}
    {...props}
  />
);
