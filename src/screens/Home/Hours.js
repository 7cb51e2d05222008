/** @import { HourView } from '../../services/weather/outlook/hours.js' */
/** @import { Preferences } from '../../services/weather/types.js' */
/** @import { WeatherView } from './view' */
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { WeatherIcon } from '../../components/WeatherIcon';
import { SNOW_CM_PER_MM } from '../../services/weather/falls.js';
import { hoursOf } from '../../services/weather/outlook/hours.js';
import { sunEvents } from '../../services/weather/outlook/sun.js';
import { DAY, floorTo, formatClock, formatHour, HOUR } from '../../services/weather/time.js';
import {
  formatPrecip,
  formatSnow,
  formatTemp,
  formatWind,
  windDirection,
} from '../../services/weather/units.js';
import { chanceText, sentence, spokenTemp } from './spoken';

const HOURS = 24;
const SUN_NAMES = { sunrise: 'Sunrise', sunset: 'Sunset' };

/** What rounds to a tenth of a millimetre. */
const LEAST_SHOWN = 0.05;

/**
 * The larger of the hour's rain and its snow.
 * @param {HourView} hour
 * @param {Preferences} preferences
 */
function amountText({ rain, snow }, preferences) {
  if (snow / SNOW_CM_PER_MM > rain) return `${formatSnow(snow, preferences)} snow`;
  return rain >= LEAST_SHOWN ? formatPrecip(rain, preferences) : '';
}

export const Hours = memo(
  /** @param {WeatherView} view */
  function Hours({ outlook, preferences }) {
    const { now, zone } = outlook;
    const hours = hoursOf(outlook, HOURS);
    const count = new Set(hours.map(({ start }) => floorTo(start, HOUR))).size;
    const hasChances = hours.some((hour) => chanceText(hour.chance));
    const hasAmounts = hours.some((hour) => amountText(hour, preferences));
    const sun = sunEvents(outlook.summaries, now, now + DAY)
      .slice(0, 2)
      .map(({ kind, time }) => `${SUN_NAMES[kind]} ${formatClock(time, zone, preferences.hour12)}`);

    /** @param {HourView} hour */
    function renderHour(hour) {
      const isNow = hour.start === now;
      const clock = formatHour(isNow ? floorTo(now, HOUR) : hour.start, zone, preferences.hour12);
      const direction = hour.windDir === null ? null : windDirection(hour.windDir);
      const wind = formatWind(hour.wind, preferences);
      const amount = amountText(hour, preferences);
      const figures = [
        spokenTemp(hour.temp, preferences),
        hour.wind !== null && `wind ${wind}${direction ? ` ${direction.label.replace('From', 'from')}` : ''}`,
        hour.gust !== null && `gusts ${formatWind(hour.gust, preferences)}`,
        amount,
      ];
      return (
        <View
          key={isNow ? 'now' : hour.start}
          accessible
          role="listitem"
          aria-label={sentence(isNow ? `Now, ${clock}` : clock, hour, figures)}
          style={styles.hour}
        >
          <Text variant="caption" tone="muted">
            {isNow ? 'Now' : clock}
          </Text>
          <WeatherIcon condition={hour.condition} isDay={hour.isDay} />
          <Text variant="strong">{formatTemp(hour.temp, preferences)}</Text>
          <Text variant="caption" tone="muted">
            {direction ? `${direction.glyph} ${wind}` : wind}
          </Text>
          {hasChances && (
            <Text variant="label" tone="water">
              {chanceText(hour.chance) || '\u00a0'}
            </Text>
          )}
          {hasAmounts && (
            <Text variant="caption" tone="water">
              {amount || '\u00a0'}
            </Text>
          )}
        </View>
      );
    }

    return (
      <Card style={styles.card} testID="hours">
        <View style={styles.inset}>
          <CardTitle icon={Clock} title={count > 1 ? `${count} hours` : 'Hours'}>
            <Text variant="caption" tone="muted">
              {sun.join(' · ')}
            </Text>
          </CardTitle>
          {hours.length === 0 && <Text tone="muted">Hourly forecast unavailable</Text>}
        </View>
        {hours.length > 0 && (
          <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
            <View role="list" aria-label="Hourly forecast" style={styles.strip}>
              {hours.map(renderHour)}
            </View>
          </ScrollView>
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 0, paddingTop: 14, paddingBottom: 12, overflow: 'hidden' },
  inset: { gap: 4, paddingHorizontal: space.gutter },
  strip: { flexDirection: 'row', paddingHorizontal: 6 },
  hour: { alignItems: 'center', gap: 3, minWidth: 56, paddingHorizontal: 7 },
});
