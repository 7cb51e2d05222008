/** @import { ReactNode } from 'react' */
/** @import { Gradient } from './theme' */
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';
import { PLAIN_SKY, space } from './theme';

/**
 * The sky, and a column that stays clear of the status bar.
 * @param {{ sky?: Gradient, footer?: ReactNode, children?: ReactNode }} props The footer spans the whole width.
 */
export function Screen({ sky = PLAIN_SKY, footer, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient colors={sky} style={styles.fill} testID="sky">
      {/* Android draws the app under its keyboard too. An iPhone's scroll views make room by themselves. */}
      <KeyboardAvoidingView
        role="main"
        behavior={Platform.select({ android: 'padding' })}
        style={[styles.column, { paddingTop: Math.max(top, 8) }]}
      >
        {children}
      </KeyboardAvoidingView>
      {footer}
    </LinearGradient>
  );
}

/** Padding for scrolling content, which ends above the home bar. */
export function useContentStyle() {
  const { bottom } = useSafeAreaInsets();
  return [styles.content, { paddingBottom: Math.max(bottom, space.gutter) }];
}

/** @param {{ ref?: import('react').Ref<ScrollView>, children: ReactNode }} props */
export const ScreenScroll = ({ ref, children }) => (
  <ScrollView
    ref={ref}
    contentContainerStyle={useContentStyle()}
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    automaticallyAdjustKeyboardInsets
  >
    {children}
  </ScrollView>
);

/** @param {{ title?: string, subtitle?: string, onBack?: () => void, children?: ReactNode }} props The children are its actions. */
export const Header = ({ title, subtitle, onBack, children }) => (
  <View style={styles.header}>
    {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} size={26} repeats />}
    <View style={styles.title}>
      {title && (
        <Text role="heading" variant="bar">
          {title}
        </Text>
      )}
      {Boolean(subtitle) && (
        <Text variant="ribbon" tone="muted" numberOfLines={3} style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: space.maxWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.gap, paddingHorizontal: space.gutter },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 6,
  },
  subtitle: { marginBottom: 4, fontWeight: '400' },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});
