/** @import { ReactNode } from 'react' */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors } from './theme';
import { useFontScale } from './typeface';

/** @param {{ title: string, padded?: boolean, divided?: boolean, children: ReactNode }} props */
export const Section = ({ title, padded = false, divided = false, children }) => (
  <View style={styles.section}>
    <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
      {title}
    </Text>
    <Card style={[styles.card, padded ? styles.padded : styles.rows]}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <View key={index} style={index > 0 && styles.divided}>
              {child}
            </View>
          ))
        : children}
    </Card>
  </View>
);

/**
 * A setting, with its controls at the far end.
 * @param {{ label: string, text?: string, children: ReactNode }} props
 */
export const Row = ({ label, text, children }) => (
  <View style={[styles.item, styles.wrapping, styles.row]}>
    <View style={[styles.rowWords, { flexBasis: 90 * useFontScale() }]}>
      <Text>{label}</Text>
      {text && (
        <Text variant="caption" tone="muted">
          {text}
        </Text>
      )}
    </View>
    <View style={styles.controls}>{children}</View>
  </View>
);

/** @param {{ label: string, text?: string | null, onPress?: () => void, role?: 'button' | 'link', destructive?: boolean, disabled?: boolean }} props */
export function Item({ label, text, onPress, role = 'button', destructive, disabled }) {
  const words = (
    <View style={styles.words}>
      <Text tone={destructive ? 'alarm' : 'text'} variant={onPress ? 'body' : 'strong'}>
        {label}
      </Text>
      {text && (
        <Text variant="caption" tone="muted">
          {text}
        </Text>
      )}
    </View>
  );
  if (!onPress) return <View style={styles.item}>{words}</View>;
  return (
    <Tap role={role} onPress={() => onPress()} disabled={disabled} style={styles.item}>
      {words}
      <ChevronRight size={18} color={colors.muted} />
    </Tap>
  );
}

/**
 * @template {string} Value
 * @param {{ label: string, value: Value, options: [Value, string][], onChange: (value: Value) => void }} props
 */
export const Choice = ({ label, value, options, onChange }) => (
  <View style={[styles.item, styles.wrapping]}>
    <Text>{label}</Text>
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map(([option, name]) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text variant="strong" tone={option === value ? 'ink' : 'text'}>
            {name}
          </Text>
        </Tap>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 6, marginBottom: 8 },
  title: { paddingHorizontal: 16 },
  card: { backgroundColor: colors.surface },
  rows: { paddingVertical: 6 },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  rowWords: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: 10 },
  padded: { gap: 10 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 48,
    paddingVertical: 6,
  },
  row: { paddingVertical: 3 },
  wrapping: { flexWrap: 'wrap' },
  words: { flex: 1 },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    borderRadius: 22,
    backgroundColor: colors.ground,
  },
  segment: { alignItems: 'center', minWidth: 50, paddingHorizontal: 8, borderRadius: 22 },
  chosen: { backgroundColor: colors.text },
});
