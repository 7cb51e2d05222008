/** @import { LucideIcon } from 'lucide-react-native' */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';

/** @typedef {{ name: string, spoken?: string, icon?: LucideIcon, isOpen?: boolean, onPress: () => void }} Pill One with `isOpen` unfolds. */

/**
 * Small buttons that wrap.
 * @param {{ choices: Pill[], label?: string }} props
 */
export const Pills = ({ choices, label }) => (
  <View role="group" aria-label={label} style={styles.row}>
    {choices.map(({ name, spoken, icon: Icon, isOpen, onPress }, index) => (
      <Tap key={index} aria-label={spoken} aria-expanded={isOpen} onPress={() => onPress()}>
        <View style={[styles.pill, isOpen && styles.open]}>
          {Icon && <Icon size={15} color={colors.text} />}
          <Text variant="label" tone={isOpen ? 'ink' : 'text'} style={styles.name}>
            {name}
          </Text>
          {isOpen !== undefined && <ChevronDown size={13} color={isOpen ? colors.ink : colors.text} />}
        </View>
      </Tap>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: 18,
    backgroundColor: colors.chip,
  },
  open: { backgroundColor: colors.text },
  name: { flexShrink: 1, fontWeight: '500' },
});
