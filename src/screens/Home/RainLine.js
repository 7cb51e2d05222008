/** @import { Outlook } from '../../services/weather/outlook/types.js' */
/** @import { rainLine } from '../../services/weather/rainLine.js' */
import Radar from 'lucide-react-native/icons/radar';
import UmbrellaOff from 'lucide-react-native/icons/umbrella-off';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { barHeight, familyOf, strengthOf } from '../../services/weather/falls.js';
import { rainBars } from '../../services/weather/outlook/nextTwoHours.js';
import { highest } from '../../services/weather/outlook/runs.js';
import { formatClock } from '../../services/weather/time.js';
import { useNavigator } from '../routes';

const BARS = 24;
const CHART_HEIGHT = 42;
const AXIS = ['Now', '30 min', '1 h', '90 min', '2 h'];
const SHORT_AXIS = ['Now', '2 h'];

/** @param {{ outlook: Outlook }} props */
function Bars({ outlook }) {
  const axis = useFontScale() > 1.3 ? SHORT_AXIS : AXIS;
  const bars = rainBars(outlook, BARS);
  const peak = highest(bars, ({ rate }) => rate);
  const strength = strengthOf(peak?.rate ?? 0, peak?.fall ?? 'rain');
  return (
    <View
      accessible
      role="img"
      aria-label={`Next 2 hours: ${strength} at its strongest`}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {bars.map(({ rate, fall }, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              fall
                ? [
                    styles[familyOf(fall) ?? 'rain'],
                    { height: Math.max(8, barHeight(rate ?? 0, fall) * CHART_HEIGHT) },
                  ]
                : rate === 0 && styles.dry,
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {axis.map((label) => (
          <Text key={label} variant="caption" tone="muted">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

/**
 * Says that radar has timed the rain, and leads to the map that shows it.
 * @param {{ time: string }} props
 */
function RadarLink({ time }) {
  const navigation = useNavigator();
  return (
    <Tap onPress={() => navigation.navigate('Radar')} style={styles.radar}>
      <Radar size={14} color={colors.muted} />
      <Text variant="caption" tone="muted" style={styles.shrink}>
        Radar {time}
      </Text>
    </Tap>
  );
}

/** @param {{ line: ReturnType<typeof rainLine>, outlook: Outlook, hour12: boolean, isSmall: boolean }} props */
export const RainLine = ({ line: { state, headline, details, radarTime }, outlook, hour12, isSmall }) => (
  <View testID="rain" style={[styles.line, isSmall && styles.small]}>
    {isSmall && <UmbrellaOff size={18} color={colors.muted} />}
    <View style={styles.words}>
      <View style={styles.top}>
        <Text variant={isSmall ? 'small' : 'heading'} style={isSmall && styles.bold}>
          {headline}
        </Text>
        {radarTime !== undefined && <RadarLink time={formatClock(radarTime, outlook.zone, hour12)} />}
      </View>
      {details.length > 0 && (
        <Text variant="small" tone="muted">
          {details.join(' · ')}
        </Text>
      )}
      {(state === 'now' || state === 'soon') && <Bars outlook={outlook} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingVertical: 14,
  },
  small: { paddingVertical: 12 },
  words: { flex: 1 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  // Its target reaches into the space around the headline, so that the card stays low.
  radar: { flexDirection: 'row', alignItems: 'center', gap: 4, marginVertical: -12 },
  shrink: { flexShrink: 1 },
  bold: { fontWeight: '600' },
  chart: { gap: 4, marginTop: 2, marginBottom: -2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: CHART_HEIGHT },
  bar: { flex: 1 },
  // Each kind has a shape of its own, for a reader who cannot tell the tints apart.
  rain: { borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.water },
  snow: { borderRadius: 8, backgroundColor: colors.text },
  ice: { borderWidth: 2, borderColor: colors.ice },
  dry: { height: 2, opacity: 0.35, backgroundColor: colors.water },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
