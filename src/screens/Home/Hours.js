/** @import { Hour } from '../../services/weather/types.js' */
/** @import { ForecastView } from './view' */
import Clock from 'lucide-react-native/icons/clock';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { WeatherIcon } from '../../components/WeatherIcon';
import { isWet } from '../../services/weather/conditions.js';
import { allDays, conditionsAt, hoursFrom } from '../../services/weather/snapshot.js';
import { sunEvents } from '../../services/weather/sun.js';
import { DAY, formatClock, formatHour } from '../../services/weather/time.js';
import { formatTemp, formatWind } from '../../services/weather/units.js';
import { amountText, chanceText, sentence, spokenTemp } from './spoken';

const HOURS = 24;
const SUN_NAMES = { sunrise: 'Sunrise', sunset: 'Sunset' };

/** The first hour agrees with the top of the screen, unless it has rain to show. @param {ForecastView} view @returns {Hour[]} */
function hoursShown({ snapshot, now }) {
  const { temp, condition, isDay } = conditionsAt(snapshot, now);
  const hours = hoursFrom(snapshot, now, HOURS);
  if (hours.every((hour) => hour.temp === null && hour.condition === null && hour.precip === null)) return [];
  return hours.map((hour) =>
    hour.time > now
      ? hour
      : { ...hour, temp, isDay, condition: isWet(hour.condition) ? hour.condition : condition },
  );
}

/** @param {ForecastView} view */
export function Hours(view) {
  const { snapshot, now, preferences } = view;
  const hours = hoursShown(view);
  const hasChances = hours.some((hour) => chanceText(hour.chance));
  const hasAmounts = hours.some((hour) => amountText(hour.precip, preferences));
  const sun = sunEvents(allDays(snapshot), now, now + DAY)
    .slice(0, 2)
    .map(({ kind, time }) => `${SUN_NAMES[kind]} ${formatClock(time, snapshot.zone, preferences.hour12)}`);

  /** @param {Hour} hour */
  function renderHour(hour) {
    const clock = formatHour(hour.time, snapshot.zone, preferences.hour12);
    const isNow = hour.time <= now;
    const figures = [
      spokenTemp(hour.temp, preferences),
      hour.gust === null ? '' : `gusts ${formatWind(hour.gust, preferences)}`,
    ];
    return (
      <View
        key={hour.time}
        accessible
        role="listitem"
        aria-label={sentence(isNow ? `Now, ${clock}` : clock, hour, figures, preferences)}
        style={styles.hour}
      >
        <Text variant="caption" tone="muted">
          {isNow ? 'Now' : clock}
        </Text>
        <WeatherIcon condition={hour.condition} isDay={hour.isDay} />
        <Text variant="strong">{formatTemp(hour.temp, preferences)}</Text>
        <View style={styles.wet}>
          {hasChances && (
            <Text variant="label" tone="water">
              {chanceText(hour.chance) || '\u00a0'}
            </Text>
          )}
          {hasAmounts && (
            <Text variant="caption" tone="muted">
              {amountText(hour.precip, preferences) || '\u00a0'}
            </Text>
          )}
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card} testID="hours">
      <View style={styles.inset}>
        <CardTitle icon={Clock} title={hours.length > 1 ? `${hours.length} hours` : 'Hours'}>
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
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 0, paddingTop: 14, paddingBottom: 10, overflow: 'hidden' },
  inset: { gap: 4, paddingHorizontal: space.gutter },
  strip: { flexDirection: 'row', paddingHorizontal: 4 },
  hour: { alignItems: 'center', gap: 4, minWidth: 56, paddingHorizontal: 6 },
  wet: { alignItems: 'center' },
});
