/** @import { Reading } from '../../services/contract/fields.js' */
/** @import { Day } from '../../services/weather/outlook/days.js' */
/** @import { WeatherView } from './view' */
import { LinearGradient } from 'expo-linear-gradient';
import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { ACROSS, Marker } from '../../components/ScaleBar';
import { Text } from '../../components/Text';
import { colors, temperatureColor } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { WeatherIcon } from '../../components/WeatherIcon';
import { dayFigures } from '../../services/weather/dayFigures.js';
import { daysOf } from '../../services/weather/outlook/days.js';
import { temperatureSpan } from '../../services/weather/scales.js';
import { formatDate, localDate, weekday } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';
import { chanceText, sentence, spokenTemp } from './spoken';

/** The width that one line of a day needs at the usual text size. */
const ONE_LINE = 315;

/** @param {{ day: Day, span: { low: number, high: number } | null, current: Reading }} props */
function RangeBar({ day: { low, high }, span, current }) {
  if (!span || low === null || high === null) return <View style={styles.track} />;
  const share = (/** @type {number} */ degrees) => degrees / (span.high - span.low || 1);
  return (
    <View style={styles.track}>
      <LinearGradient
        colors={[temperatureColor(low), temperatureColor((low + high) / 2), temperatureColor(high)]}
        {...ACROSS}
        style={[
          styles.range,
          { left: `${100 * share(low - span.low)}%`, width: `${100 * share(high - low)}%` },
        ]}
      />
      {current !== null && <Marker position={share(Math.min(Math.max(current, low), high) - span.low)} />}
    </View>
  );
}

/** @param {WeatherView} view */
export function Days({ outlook, preferences }) {
  const days = daysOf(outlook);
  const span = temperatureSpan(days);
  const today = localDate(outlook.now, outlook.zone);
  const scale = useFontScale();
  const isStacked = useWindowDimensions().width < ONE_LINE * scale;
  const nameWidth = 54 * Math.min(scale, 3);

  /** @param {Day} day */
  function renderDay(day) {
    const isToday = day.date === today;
    const name = isToday ? 'Today' : weekday(day.date);
    const figures = dayFigures(day, preferences);
    const temperatures = [
      `low ${spokenTemp(day.low, preferences)}`,
      `high ${spokenTemp(day.high, preferences)}`,
    ];
    const label = sentence(`${name}, ${formatDate(day.date)}`, day, [...temperatures, ...figures]);
    return (
      <View
        key={day.date}
        accessible
        role="listitem"
        aria-label={label}
        style={[styles.day, isStacked && styles.stacked]}
      >
        <View style={{ minWidth: nameWidth }}>
          <Text variant="strong">{isToday ? name : name.slice(0, 3)}</Text>
          <Text variant="caption" tone="muted">
            {formatDate(day.date, 'short')}
          </Text>
        </View>
        <View style={!isStacked && styles.grow}>
          <View style={[styles.row, isStacked && styles.wrapping]}>
            <WeatherIcon condition={day.condition} isDay={day.isDay} size={22} />
            <Text variant="label" tone="water" style={{ minWidth: 36 * scale }}>
              {chanceText(day.chance)}
            </Text>
            {isStacked && <View style={styles.lineBreak} />}
            <Text tone="muted" style={[styles.figure, !isStacked && { width: 38 * scale }]}>
              {formatTemp(day.low, preferences)}
            </Text>
            <RangeBar day={day} span={span} current={isToday ? outlook.present.temp : null} />
            <Text style={[styles.figure, !isStacked && { width: 38 * scale }]}>
              {formatTemp(day.high, preferences)}
            </Text>
          </View>
          {figures.length > 0 && (
            <Text variant="caption" tone="muted">
              {figures.join(' · ')}
            </Text>
          )}
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card} testID="days">
      <CardTitle icon={Calendar} title={days.length > 1 ? `${days.length} days` : 'Days'} />
      {days.length === 0 ? (
        <Text tone="muted" style={styles.empty}>
          Daily forecast unavailable
        </Text>
      ) : (
        <View role="list" aria-label="Daily forecast">
          {days.map(renderDay)}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 14, paddingBottom: 4 },
  empty: { paddingBottom: 8 },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  lineBreak: { width: '100%' },
  figure: { textAlign: 'right' },
  track: { flex: 1, height: 6, marginLeft: 4, borderRadius: 3, backgroundColor: colors.track },
  range: { position: 'absolute', minWidth: 6, height: 6, borderRadius: 3 },
});
