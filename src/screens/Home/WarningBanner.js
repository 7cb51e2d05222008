/** @import { Place } from '../../services/contract/places.js' */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/announce';
import { Banner } from '../../components/Banner';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space, warningTint } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { usePreferences } from '../../services/account/settings';
import { useUnchecked, useWarnings } from '../../services/forecast/useWarnings';
import { useNow } from '../../services/useNow';
import { creditOf, describeWarning, isDangerToLife, standing } from '../../services/weather/warnings.js';
import { useNavigator } from '../routes';

/**
 * The worst official warning, which counts the rest. It needs no forecast, so it shows even while that cannot be had.
 * @param {{ place: Place }} props
 */
export function WarningBanner({ place }) {
  const navigation = useNavigator();
  const known = useWarnings().knownOf(place);
  const now = useNow();
  const { hour12 } = usePreferences();
  const hasRoomForIcons = useFontScale() < 1.5;
  const [warning, ...others] = standing(known?.warnings ?? [], now);
  const title = known && warning ? describeWarning(warning, { now, hour12, zone: known.zone }) : false;
  useAnnouncement(title);
  if (!title) return null;

  const { fill, tone } = warningTint(warning);
  const isDanger = isDangerToLife(warning);
  const Icon = isDanger ? Siren : TriangleAlert;
  return (
    <Tap
      onPress={() => navigation.navigate('Warning', { placeId: place.id, id: warning.id })}
      style={[styles.banner, { backgroundColor: fill }]}
      testID="warning"
    >
      {hasRoomForIcons && <Icon size={24} color={colors[tone]} />}
      <View style={styles.words}>
        <Text variant={isDanger ? 'heading' : 'strong'} tone={tone}>
          {title}
        </Text>
        {isDanger && Boolean(warning.quote) && (
          <Text variant="small" tone={tone}>
            “{warning.quote}”
          </Text>
        )}
        <Text variant="caption" tone={tone}>
          {creditOf(warning)}
          {others.length > 0 && ` · ${others.length} more warning${others.length > 1 ? 's' : ''}`}
        </Text>
      </View>
      {hasRoomForIcons && <ChevronRight size={18} color={colors[tone]} />}
    </Tap>
  );
}

/**
 * Without it, a Home with no warning would read as an all-clear.
 * @param {{ place: Place }} props
 */
export const UnreadWarnings = ({ place }) =>
  useUnchecked([place]).length > 0 && <Banner message="Official warnings cannot be checked just now." />;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    borderRadius: 18,
  },
  words: { flex: 1, gap: 1 },
});
