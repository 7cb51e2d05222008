/** @import { LucideIcon } from 'lucide-react-native' */
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors } from './theme';

/** @param {{ label: string, onPress: () => void, busy?: boolean, disabled?: boolean, quiet?: boolean }} props */
export const Button = ({ label, onPress, busy = false, disabled = false, quiet = false }) => (
  <Tap
    onPress={() => onPress()}
    disabled={busy || disabled}
    aria-busy={busy}
    style={[styles.button, quiet && styles.quiet]}
  >
    {busy && <ActivityIndicator aria-hidden color={quiet ? colors.text : colors.ink} />}
    <Text variant="strong" tone={quiet ? 'text' : 'ink'} style={styles.label}>
      {label}
    </Text>
  </Tap>
);

/** @param {{ icon: LucideIcon, label: string, onPress: () => void, disabled?: boolean, color?: string, size?: number, repeats?: boolean }} props */
export const IconButton = ({ icon: Icon, label, onPress, color = colors.text, size = 22, ...rest }) => (
  <Tap aria-label={label} onPress={() => onPress()} style={styles.centred} {...rest}>
    <Icon size={size} color={color} />
  </Tap>
);

/** @param {{ label: string, onPress: () => void, role?: 'button' | 'link', disabled?: boolean }} props */
export const TextButton = ({ label, onPress, role = 'button', disabled }) => (
  <Tap role={role} onPress={() => onPress()} disabled={disabled}>
    <Text variant="caption" style={styles.underlined}>
      {label}
    </Text>
  </Tap>
);

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 24,
    paddingVertical: 10,
    borderRadius: 27,
    backgroundColor: colors.text,
  },
  quiet: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  label: { flexShrink: 1, textAlign: 'center' },
  centred: { alignItems: 'center' },
  underlined: { textDecorationLine: 'underline', textAlign: 'center' },
});
