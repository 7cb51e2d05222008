/** @import { DayDetail } from '../../services/weather/outlook/dayDetail.js' */
/** @import { WeatherView } from '../../services/weather/types.js' */
import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { RangeBar } from '../../components/ScaleBar';
import { Text } from '../../components/Text';
import { useFontScale } from '../../components/typeface';
import { describeModels } from '../../services/weather/blend/sureness.js';
import { spokenTemp } from '../../services/weather/periodWords.js';
import { temperatureSpan } from '../../services/weather/scales.js';
import { formatTemp } from '../../services/weather/units.js';

/**
 * What each model says of a day.
 * @param {{ day: DayDetail, view: WeatherView }} props
 */
export function Models({ day, view: { outlook, preferences } }) {
  const scale = useFontScale();
  const models = describeModels(outlook, day, preferences);
  if (!models) return null;
  const { rows, sentence, method } = models;
  const span = temperatureSpan(rows);
  const figure = [styles.figure, { minWidth: 36 * scale }];
  return (
    <Card style={styles.card} testID="models">
      <CardTitle icon={Gauge} title="How sure is it?" />
      <Text>{sentence}</Text>
      {rows.map(({ name, high, low }) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={`${name}: low ${spokenTemp(low, preferences)}, high ${spokenTemp(high, preferences)}`}
          style={styles.row}
        >
          <Text variant="small" tone="muted" style={{ width: 82 * scale }}>
            {name}
          </Text>
          <View style={styles.figures}>
            <Text variant="small" tone="muted" style={figure}>
              {formatTemp(low, preferences)}
            </Text>
            <RangeBar low={low} high={high} span={span} />
            <Text variant="small" style={figure}>
              {formatTemp(high, preferences)}
            </Text>
          </View>
        </View>
      ))}
      {method !== '' && (
        <Text variant="caption" tone="muted">
          {method}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: 6 },
  figure: { textAlign: 'right' },
});
