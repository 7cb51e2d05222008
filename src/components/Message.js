/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { ReactNode } from 'react' */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Text } from './Text';
import { colors } from './theme';

/**
 * What a screen says in place of its content. Without an icon it is waiting.
 * @param {{ icon?: LucideIcon, title: string, text?: string, isFailure?: boolean, children?: ReactNode }} props
 */
export function Message({ icon: Icon, title, text, isFailure = false, children }) {
  useAnnouncement(isFailure && title);
  return (
    <View style={styles.message} aria-live="polite">
      {Icon ? (
        <Icon size={56} strokeWidth={1.3} color={colors.muted} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.muted} />
      )}
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {text && (
        <Text variant="small" tone="muted" style={styles.centred}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingTop: 72, paddingBottom: 24 },
  centred: { textAlign: 'center', maxWidth: '100%' },
});
