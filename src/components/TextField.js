/** @import { TextInputProps } from 'react-native' */
import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Text } from './Text';
import { colors } from './theme';
import { typeface } from './typeface';

const MAX_SCALE = 2;

/**
 * What is wrong with a form's field, beside it.
 * @param {{ text: string | null | undefined | false }} props
 */
export function FieldError({ text }) {
  useAnnouncement(text || false);
  return text ? (
    <Text role="alert" variant="small" tone="alarm">
      {text}
    </Text>
  ) : null;
}

/**
 * One line of text, with its label and its error.
 * @param {TextInputProps & { label: string, error?: string | null | false }} props
 */
export const TextField = ({ label, error, ...props }) => (
  <View style={styles.field}>
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.hint}
      maxFontSizeMultiplier={MAX_SCALE}
      keyboardAppearance="dark"
      enterKeyHint="done"
      autoComplete="off"
      style={styles.input}
      {...props}
    />
    <FieldError text={error} />
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    ...typeface(17, 22, MAX_SCALE),
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
    color: colors.text,
  },
});
