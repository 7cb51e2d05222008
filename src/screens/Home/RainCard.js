/** @import { Bar } from '../../services/weather/rain.js' */
/** @import { ForecastView } from './view' */
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { rainOutlook } from '../../services/weather/rain.js';
import { barHeight, intensityOf, rainLine } from '../../services/weather/rainLine.js';

const CHART_HEIGHT = 54;
const AXIS = ['Now', '30 min', '1 h', '90 min', '2 h'];
const SHORT_AXIS = ['Now', '1 h', '2 h'];

/** @param {{ bars: Bar[] }} props */
function Bars({ bars }) {
  const axis = useFontScale() > 1.3 ? SHORT_AXIS : AXIS;
  const peak = intensityOf(Math.max(...bars.map(({ rate }) => rate ?? 0)));
  return (
    <View accessible role="img" aria-label={`Next 2 hours: ${peak} at its strongest`} style={styles.chart}>
      <View style={styles.bars}>
        {[1, 2].map((third) => (
          <View key={third} style={[styles.guide, { bottom: (CHART_HEIGHT * third) / 3 }]} />
        ))}
        {bars.map(({ rate, span }, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { flexGrow: span },
              rate ? { height: Math.max(5, barHeight(rate) * CHART_HEIGHT) } : rate === 0 && styles.dry,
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

/** @param {ForecastView} props */
export function RainCard({ snapshot, now, preferences }) {
  const outlook = rainOutlook(snapshot, now);
  const { headline, detail } = rainLine(outlook, now, snapshot.zone, preferences.hour12);
  return (
    <Card testID="rain">
      <Text variant="heading">{headline}</Text>
      {detail && (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      )}
      {(outlook.state === 'now' || outlook.state === 'soon') && <Bars bars={outlook.bars} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4, marginTop: 4, marginBottom: -4 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 4, height: CHART_HEIGHT },
  guide: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.line, opacity: 0.6 },
  bar: { flexBasis: 0, borderTopLeftRadius: 5, borderTopRightRadius: 5, backgroundColor: colors.water },
  dry: { height: 2, opacity: 0.35 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
