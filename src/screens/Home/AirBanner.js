/** @import { Outlook } from '../../services/weather/outlook/types.js' */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { LIMITS } from '../../services/weather/limits.js';
import { aqiCategory, formatAqi } from '../../services/weather/scales.js';

/**
 * What to do about it is the briefing's to say.
 * @param {{ outlook: Outlook }} props
 */
export const AirBanner = ({ outlook: { air, airScale } }) =>
  air &&
  air.aqi > LIMITS.aqi[airScale].bad && (
    <View role="alert" accessible style={styles.banner} testID="air">
      <TriangleAlert size={24} color={colors.ink} />
      <View style={styles.words}>
        <Text variant="strong" tone="ink">
          {aqiCategory(air.aqi, airScale)} air
        </Text>
        <Text variant="caption" tone="ink">
          {formatAqi(air.aqi, airScale)}
        </Text>
      </View>
    </View>
  );

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    borderRadius: 18,
    backgroundColor: colors.alarm,
  },
  words: { flex: 1 },
});
