/** @import { Activity, Verdict } from '../services/contract/plans.js' */
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import Footprints from 'lucide-react-native/icons/footprints';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Sprout from 'lucide-react-native/icons/sprout';
import Trees from 'lucide-react-native/icons/trees';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { StyleSheet, View } from 'react-native';
import { VERDICT_NAMES } from '../services/weather/plans/words.js';
import { Badge } from './Badge';
import { Text } from './Text';
import { colors, VERDICT_TONES } from './theme';
import { useFontScale } from './typeface';

/** @type {Record<Activity, import('lucide-react-native').LucideIcon>} */
export const ACTIVITY_ICONS = {
  run: Footprints,
  ride: Bike,
  commute: Bus,
  walk: Trees,
  event: PartyPopper,
  garden: Sprout,
  ski: MountainSnow,
  field: Volleyball,
  sail: Sailboat,
};

/**
 * What a plan is, when it is, and how it will fare. Without a level, the verdict is still to come.
 * @param {{ activity: Activity, title: string, caption: string, level?: Verdict['level'], isPaused?: boolean }} props
 */
export function PlanHeading({ activity, title, caption, level, isPaused }) {
  const Icon = ACTIVITY_ICONS[activity];
  const scale = useFontScale();
  return (
    <View style={styles.row}>
      {scale < 1.5 && <Icon size={24} color={colors.text} strokeWidth={1.8} />}
      <View style={[styles.words, { flexBasis: 120 * scale }]}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
      {isPaused && <Badge label="Paused" tone="muted" />}
      {level && <Badge label={VERDICT_NAMES[level]} tone={VERDICT_TONES[level]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  words: { flexGrow: 1, flexShrink: 1 },
});
