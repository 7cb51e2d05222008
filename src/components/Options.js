/** @import { LucideIcon } from 'lucide-react-native' */
import { StyleSheet, View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors } from './theme';

/**
 * A few choices that are all in view. As radios one is chosen, and as checkboxes any number.
 * @template Value
 * @param {object} props
 * @param {string} props.label
 * @param {'radio' | 'checkbox'} props.role
 * @param {{ value: Value, name: string, spoken?: string, icon?: LucideIcon }[]} props.options
 * @param {Value[]} props.chosen
 * @param {(value: Value) => void} props.onPress
 */
export const Options = ({ label, role, options, chosen, onPress }) => (
  <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.options}>
    {options.map(({ value, name, spoken, icon: Icon }) => {
      const isChosen = chosen.includes(value);
      return (
        <Tap
          key={name}
          role={role}
          aria-label={spoken}
          aria-checked={isChosen}
          onPress={() => onPress(value)}
        >
          <View style={[styles.pill, isChosen && styles.chosen]}>
            {Icon && <Icon size={16} color={isChosen ? colors.ink : colors.text} />}
            <Text variant="pinned" tone={isChosen ? 'ink' : 'text'} style={styles.name}>
              {name}
            </Text>
          </View>
        </Tap>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 40,
    backgroundColor: colors.chip,
  },
  chosen: { backgroundColor: colors.text },
  name: { flexShrink: 1, fontWeight: '500' },
});
