/** @import { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native' */
import { useEffect, useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { space } from './theme';

/** A tap this soon after another, and this close to it in points, is the second half of a double tap. */
const DOUBLE_TAP = { within: 400, near: 24 };

/** What a tap removes on a slow connection can go seconds later, just as the user tries again. */
const SLOWEST_ANSWER = 5000;

/** A second tap on one of these is harmless, or meant. */
const CHOICES = ['switch', 'checkbox', 'radio', 'tab'];

const lastTap = { id: '', x: NaN, y: NaN, time: 0, repeats: false };

/**
 * A double tap counts once, so that its second half never repeats an action or lands on what slid under the finger.
 * @param {{ id: string, repeats: boolean, isChoice: boolean }} target
 * @param {GestureResponderEvent} [event]
 */
function isMeant({ id, repeats, isChoice }, event) {
  const { pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
  const time = performance.now();
  const isSecond =
    time - lastTap.time < DOUBLE_TAP.within && Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.near;
  if (isSecond && !(repeats && lastTap.repeats) && !(isChoice && id === lastTap.id)) return false;
  Object.assign(lastTap, { id, x, y, time, repeats });
  return true;
}

/** @param {string} id Of a target that has gone, and so made room for another. */
function noteGone(id) {
  if (id === lastTap.id && performance.now() - lastTap.time < SLOWEST_ANSWER)
    lastTap.time = performance.now();
}

/**
 * Anything that can be tapped: large enough for a thumb, dimmed while pressed, and safe from a double tap.
 * @param {Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle>, repeats?: boolean }} props `repeats` is for
 *   what people tap quickly on purpose, such as Zoom in.
 */
export function Tap({ style, role = 'button', repeats = false, onPress, ...props }) {
  const id = useId();
  useEffect(() => () => noteGone(id), [id]);
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      onPress={(event) =>
        isMeant({ id, repeats, isChoice: CHOICES.includes(role) }, event) && onPress?.(event)
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: space.target, maxWidth: '100%', minHeight: space.target, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
