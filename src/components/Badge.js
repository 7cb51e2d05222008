import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, TINTS } from './theme';

/**
 * One or two words on a colour.
 * @param {{ label: string, tone: 'alarm' | 'sun' | 'water' | 'ice' | 'good' | 'muted' | ReturnType<typeof import('./theme').warningTint> }} props
 */
export function Badge({ label, tone }) {
  const tint = typeof tone === 'string' ? { ...TINTS.plain, fill: colors[tone] } : tone;
  return (
    <View style={[styles.badge, { backgroundColor: tint.fill }]}>
      <Text variant="label" tone={tint.tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 2, borderRadius: 11 },
});
