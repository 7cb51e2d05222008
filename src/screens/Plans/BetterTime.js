/** @import { Slot } from '../../services/contract/plans.js' */
/** @import { Judged } from '../../services/weather/plans/judge.js' */
/** @import { Reader } from '../../services/weather/types.js' */
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { formatPlanWindow, reasonOf } from '../../services/weather/plans/words.js';

/** @param {{ judged: Judged, reader: Reader, onAdopt: (slot: Slot, when: string) => void }} props */
export function BetterTime({ judged: { needsBetter, better, keepsItsDay }, reader, onAdopt }) {
  if (!needsBetter) return null;
  if (!better) {
    return (
      <Text variant="caption" tone="muted">
        No better time within 3 hours{keepsItsDay ? '' : ', or on the next two days'}.
      </Text>
    );
  }
  const when = formatPlanWindow(better, reader);
  return (
    <Tap onPress={() => onAdopt(better, when)} style={styles.offer}>
      <Lightbulb size={18} color={colors.good} />
      <View style={styles.words}>
        <Text variant="strong" tone="good">
          {better.level === 'good' ? 'Move to' : 'Least bad:'} {when}
        </Text>
        <Text variant="caption" tone="muted">
          {reasonOf(better, reader)}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 14,
    backgroundColor: colors.track,
  },
  words: { flex: 1 },
});
