/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { ReactNode } from 'react' */
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors } from './theme';

/** The top of a screen that explains something; it takes the room that the buttons leave. @param {{ title: string, children: ReactNode }} props */
export const Pitch = ({ title, children }) => (
  <View style={styles.pitch}>
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
    {children}
  </View>
);

/** @param {{ icon: LucideIcon, title: string, text: string, color?: string }} props */
export const Feature = ({ icon: Icon, title, text, color = colors.text }) => (
  <View style={styles.feature}>
    <Icon size={28} color={color} strokeWidth={1.8} />
    <View style={styles.words}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, gap: 18, paddingHorizontal: 8, paddingTop: 12, paddingBottom: 20 },
  title: { marginBottom: 8 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1, gap: 2 },
});
