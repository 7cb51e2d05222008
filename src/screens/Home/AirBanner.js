/** @import { AirQuality } from '../../services/contract/forecast.js' */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { LIMITS } from '../../services/weather/limits.js';
import { aqiCategory } from '../../services/weather/scales.js';

/**
 * What to do about it is the briefing's to say.
 * @param {{ air: AirQuality | null }} props
 */
export const AirBanner = ({ air }) =>
  air &&
  air.aqi > LIMITS.aqi.bad && (
    <View role="alert" accessible style={styles.banner} testID="air">
      <TriangleAlert size={24} color={colors.ink} />
      <View style={styles.words}>
        <Text variant="strong" tone="ink">
          {aqiCategory(air.aqi)} air
        </Text>
        <Text variant="caption" tone="ink">
          US AQI {air.aqi}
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
