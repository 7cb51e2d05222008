/** @import { WeatherView } from '../../services/weather/types.js' */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Drawing } from '../../components/Chart/Drawing';
import { layOut, STRIP_ROWS } from '../../components/Chart/geometry';
import { Later } from '../../components/Later';
import { Tap } from '../../components/Tap';
import { BODY_LINE, Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { WeatherIcon } from '../../components/WeatherIcon';
import { hoursOf } from '../../services/weather/outlook/hours.js';
import { sunEvents } from '../../services/weather/outlook/sun.js';
import {
  amountText,
  chanceText,
  describeSun,
  hourName,
  spokenHour,
} from '../../services/weather/periodWords.js';
import { readerOf } from '../../services/weather/reader.js';
import { DAY, floorTo, HOUR } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';
import { useNavigator } from '../routes';

const HOURS = 24;

/**
 * The hours as columns over one curve, on which their temperatures ride.
 * @param {{ hours: ReturnType<typeof hoursOf>, view: WeatherView }} props
 */
function Strip({ hours, view }) {
  const navigation = useNavigator();
  const scale = useFontScale();
  const reader = readerOf(view);
  const hasChances = hours.some((hour) => chanceText(hour.chance));
  const hasAmounts = hours.some((hour) => amountText(hour, reader));
  const width = (hasAmounts ? 60 : 54) * scale;
  const [headHeight, labelHeight] = [20 * scale + 26, BODY_LINE * Math.min(scale, 2.6)];
  const layout = useMemo(
    () => layOut(view.outlook, hours, { width: width * hours.length, isStrip: true }),
    [view.outlook, hours, width],
  );
  const inView = Math.ceil(useWindowDimensions().width / width);
  const columns = layout.points.map(({ hour, y }, index) => (
    // By position, so that another place reuses these columns.
    <View key={index} role="listitem">
      <Tap onPress={() => navigation.navigate('Hourly', { time: hour.start })}>
        <View role="img" aria-label={spokenHour(hour, reader)} style={[styles.hour, { width }]}>
          <View style={[styles.hour, { height: headHeight, gap: 2 }]}>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {hourName(hour, reader)}
            </Text>
            <WeatherIcon condition={hour.condition} isDay={hour.isDay} />
          </View>
          <Text
            variant="strong"
            style={{
              height: labelHeight + STRIP_ROWS.height + 2,
              paddingTop: Math.max(0, (y ?? 0) - 4),
            }}
          >
            {formatTemp(hour.temp, reader)}
          </Text>
          {hasChances && (
            <Text variant="label" tone="water">
              {chanceText(hour.chance) || '\u00a0'}
            </Text>
          )}
          {hasAmounts && (
            <Text variant="caption" tone="water" style={styles.centred}>
              {amountText(hour, reader) || '\u00a0'}
            </Text>
          )}
        </View>
      </Tap>
    </View>
  ));

  return (
    <View style={styles.strip}>
      <View aria-hidden style={[styles.curve, { top: headHeight + labelHeight }]}>
        <Drawing layout={layout} reader={reader} />
      </View>
      <View role="list" aria-label="Hourly forecast" style={styles.columns}>
        {columns.slice(0, inView)}
        <Later>{columns.slice(inView)}</Later>
      </View>
    </View>
  );
}

export const Hours = memo(
  /** @param {WeatherView} view */
  function Hours(view) {
    const navigation = useNavigator();
    const { outlook } = view;
    const reader = readerOf(view);
    const hours = useMemo(() => hoursOf(outlook, HOURS), [outlook]);
    const count = new Set(hours.map(({ start }) => floorTo(start, HOUR))).size;
    const sun = sunEvents(outlook.summaries, reader.now, reader.now + DAY).slice(0, 2);

    return (
      <Card style={styles.card} testID="hours">
        <View style={styles.inset}>
          <CardTitle icon={Clock} title={count > 1 ? `${count} hours` : 'Hours'}>
            {hours.length > 0 && (
              <Tap onPress={() => navigation.navigate('Hourly')} style={styles.more}>
                <Text variant="caption" style={styles.shrink}>
                  Hour by hour
                </Text>
                <ChevronRight size={14} color={colors.text} />
              </Tap>
            )}
          </CardTitle>
          {hours.length === 0 && <Text tone="muted">Hourly forecast unavailable</Text>}
        </View>
        {hours.length > 0 && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Strip hours={hours} view={view} />
          </ScrollView>
        )}
        {sun.length > 0 && (
          <Text variant="caption" tone="muted" style={styles.inset}>
            {sun.map((event) => describeSun(event, reader)).join(' · ')}
          </Text>
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 0, paddingTop: 14, paddingBottom: 12, overflow: 'hidden' },
  inset: { gap: 4, paddingHorizontal: space.gutter },
  // Its target reaches into the space around the title, so that the title stays low.
  more: { flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -13 },
  shrink: { flexShrink: 1 },
  strip: { marginHorizontal: 6 },
  curve: { position: 'absolute' },
  columns: { flexDirection: 'row' },
  hour: { alignItems: 'center' },
  centred: { textAlign: 'center' },
});
