/** @import { Place } from '../../services/contract/places.js' */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/announce';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space, warningColor } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { usePreferences } from '../../services/account/settings';
import { useWarnings } from '../../services/forecast/useWarnings';
import { useNow } from '../../services/useNow';
import { creditOf, describeWarning, standing } from '../../services/weather/warnings.js';
import { useNavigator } from '../routes';

/**
 * They need no forecast, so they show even while that cannot be had.
 * @param {{ place: Place }} props
 */
export function WarningBanners({ place }) {
  const navigation = useNavigator();
  const known = useWarnings().knownOf(place);
  const now = useNow();
  const { hour12 } = usePreferences();
  const hasRoomForIcons = useFontScale() < 1.5;
  const shown = known
    ? standing(known.warnings, now).map((warning) => ({
        warning,
        title: describeWarning(warning, { now, hour12, zone: known.zone }),
      }))
    : [];
  useAnnouncement(shown.at(0)?.title ?? false);

  return shown.map(({ warning, title }) => (
    <Tap
      key={warning.id}
      onPress={() => navigation.navigate('Warning', { placeId: place.id, id: warning.id })}
      style={[styles.banner, { backgroundColor: warningColor(warning.level) }]}
      testID="warning"
    >
      {hasRoomForIcons && <TriangleAlert size={24} color={colors.ink} />}
      <View style={styles.words}>
        <Text variant="strong" tone="ink">
          {title}
        </Text>
        <Text variant="caption" tone="ink">
          {creditOf(warning)}
        </Text>
      </View>
      {hasRoomForIcons && <ChevronRight size={18} color={colors.ink} />}
    </Tap>
  ));
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    borderRadius: 18,
  },
  words: { flex: 1 },
});
