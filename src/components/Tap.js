/** @import { PressableProps, StyleProp, ViewStyle } from 'react-native' */
import { Pressable, StyleSheet } from 'react-native';
import { space } from './theme';

/**
 * Anything that can be tapped: large enough for a thumb, and dimmed while pressed.
 * @param {Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }} props
 */
export const Tap = ({ style, ...props }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: space.target, maxWidth: '100%', minHeight: space.target, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
