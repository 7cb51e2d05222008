/** @import { Reading } from '../../services/contract/fields.js' */
/** @import { Day } from '../../services/weather/types.js' */
/** @import { ForecastView } from './view' */
import { LinearGradient } from 'expo-linear-gradient';
import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, temperatureColor } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { WeatherIcon } from '../../components/WeatherIcon';
import { temperatureSpan } from '../../services/weather/scales.js';
import { conditionsAt, daysFrom } from '../../services/weather/snapshot.js';
import { daysBetween, formatDate, localDate, weekday } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';
import { chanceText, sentence, spokenTemp } from './spoken';

const WEEK = 7;

/** The width that one line of a day needs at the usual text size. */
const ONE_LINE = 315;
const ACROSS = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** @param {{ day: Day, span: { low: number, high: number } | null, current: Reading }} props */
function RangeBar({ day: { min, max }, span, current }) {
  if (!span || min === null || max === null) return <View style={styles.track} />;
  const percent = (/** @type {number} */ degrees) =>
    /** @type {const} */ (`${(100 * degrees) / (span.high - span.low || 1)}%`);
  return (
    <View style={styles.track}>
      <LinearGradient
        colors={[temperatureColor(min), temperatureColor((min + max) / 2), temperatureColor(max)]}
        {...ACROSS}
        style={[styles.range, { left: percent(min - span.low), width: percent(max - min) }]}
      />
      {current !== null && (
        <View style={[styles.dot, { left: percent(Math.min(Math.max(current, min), max) - span.low) }]} />
      )}
    </View>
  );
}

/** @param {ForecastView} props */
export function Days({ snapshot, now, preferences }) {
  const days = daysFrom(snapshot, now);
  const span = temperatureSpan(days);
  const today = localDate(now, snapshot.zone);
  const { temp } = conditionsAt(snapshot, now);
  const scale = useFontScale();
  const isStacked = useWindowDimensions().width < ONE_LINE * scale;

  /** @param {Day} day */
  function renderDay(day) {
    const ahead = daysBetween(today, day.date);
    const name = ahead === 0 ? 'Today' : weekday(day.date);
    const figures = [`low ${spokenTemp(day.min, preferences)}`, `high ${spokenTemp(day.max, preferences)}`];
    const label = sentence(`${name}, ${formatDate(day.date)}`, day, figures, preferences);
    return (
      <View
        key={ahead}
        accessible
        role="listitem"
        aria-label={label}
        style={[styles.day, isStacked && styles.stacked]}
      >
        <View style={styles.group}>
          <View style={{ width: 52 * scale }}>
            <Text variant="strong">{ahead === 0 ? name : name.slice(0, 3)}</Text>
            {ahead >= WEEK && (
              <Text variant="caption" tone="muted">
                {formatDate(day.date, 'short')}
              </Text>
            )}
          </View>
          <WeatherIcon condition={day.condition} isDay={day.polar !== 'night'} size={22} />
          <Text variant="label" tone="water" style={{ width: 36 * scale }}>
            {chanceText(day.chance)}
          </Text>
        </View>
        <View style={[styles.group, styles.grow]}>
          <Text tone="muted" style={[styles.figure, { width: 38 * scale }]}>
            {formatTemp(day.min, preferences)}
          </Text>
          <RangeBar day={day} span={span} current={ahead === 0 ? temp : null} />
          <Text style={[styles.figure, { width: 38 * scale }]}>{formatTemp(day.max, preferences)}</Text>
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
    minHeight: 46,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 8 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  grow: { flexGrow: 1 },
  figure: { textAlign: 'right' },
  track: { flex: 1, height: 6, marginLeft: 4, borderRadius: 3, backgroundColor: colors.track },
  range: { position: 'absolute', minWidth: 6, height: 6, borderRadius: 3 },
  dot: {
    position: 'absolute',
    top: -2,
    width: 10,
    height: 10,
    marginLeft: -5,
    borderRadius: 5,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});
