/** @import { HourView } from '../../services/weather/outlook/hours.js' */
/** @import { WeatherView } from '../../services/weather/types.js' */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { WeatherIcon } from '../../components/WeatherIcon';
import { hoursOf } from '../../services/weather/outlook/hours.js';
import { sunEvents } from '../../services/weather/outlook/sun.js';
import {
  amountText,
  chanceText,
  describeSun,
  hourName,
  spokenHour,
  windText,
} from '../../services/weather/periodWords.js';
import { readerOf } from '../../services/weather/reader.js';
import { DAY, floorTo, HOUR } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';
import { useNavigator } from '../routes';

const HOURS = 24;

export const Hours = memo(
  /** @param {WeatherView} view */
  function Hours(view) {
    const navigation = useNavigator();
    const { outlook } = view;
    const reader = readerOf(view);
    const hours = hoursOf(outlook, HOURS);
    const count = new Set(hours.map(({ start }) => floorTo(start, HOUR))).size;
    const hasChances = hours.some((hour) => chanceText(hour.chance));
    const hasAmounts = hours.some((hour) => amountText(hour, reader));
    const sun = sunEvents(outlook.summaries, reader.now, reader.now + DAY).slice(0, 2);

    /** @param {HourView} hour */
    const renderHour = (hour) => (
      <View key={hour.start === reader.now ? 'now' : hour.start} role="listitem">
        <Tap onPress={() => navigation.navigate('Hourly', { time: hour.start })}>
          <View role="img" aria-label={spokenHour(hour, reader)} style={styles.hour}>
            <Text variant="caption" tone="muted">
              {hourName(hour, reader)}
            </Text>
            <WeatherIcon condition={hour.condition} isDay={hour.isDay} />
            <Text variant="strong">{formatTemp(hour.temp, reader)}</Text>
            <Text variant="caption" tone="muted">
              {windText(hour, reader)}
            </Text>
            {hasChances && (
              <Text variant="label" tone="water">
                {chanceText(hour.chance) || '\u00a0'}
              </Text>
            )}
            {hasAmounts && (
              <Text variant="caption" tone="water">
                {amountText(hour, reader) || '\u00a0'}
              </Text>
            )}
          </View>
        </Tap>
      </View>
    );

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
            <View role="list" aria-label="Hourly forecast" style={styles.strip}>
              {hours.map(renderHour)}
            </View>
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
  strip: { flexDirection: 'row', paddingHorizontal: 6 },
  hour: { alignItems: 'center', gap: 3, minWidth: 56, paddingHorizontal: 7 },
});
