/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { ReactNode } from 'react' */
/** @import { ViewProps } from 'react-native' */
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, space } from './theme';

/** @param {ViewProps} props */
export const Card = ({ style, ...props }) => <View style={[styles.card, style]} {...props} />;

/** @param {{ icon: LucideIcon, title: string, children?: ReactNode }} props The children stand at its far end. */
export const CardTitle = ({ icon: Icon, title, children }) => (
  <View style={styles.row}>
    <View style={styles.title}>
      <Icon size={14} color={colors.muted} />
      <Text variant="label" tone="muted" style={styles.shrink}>
        {title}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: { padding: space.gutter, borderRadius: space.radius, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  shrink: { flexShrink: 1 },
});
