import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors } from './theme';

/**
 * One or two words on a colour.
 * @param {{ label: string, tone: 'alarm' | 'sun' | 'water' | 'ice' | 'good' | 'muted' }} props
 */
export const Badge = ({ label, tone }) => (
  <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
    <Text variant="label" tone="ink">
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 2, borderRadius: 11 },
});
