/** @import { ForecastView } from './view' */
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { WeatherIcon } from '../../components/WeatherIcon';
import { phoneOffset } from '../../services/device/locale';
import { CONDITIONS } from '../../services/weather/conditions.js';
import { conditionsAt, daysFrom, isFresh } from '../../services/weather/snapshot.js';
import { formatMoment, formatPlaceClock, localDate, offsetAt } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';

/** How the last attempt to fetch stands. @typedef {'pending' | 'done' | 'offline' | 'failed'} Update */

/** @type {Record<Update, string>} */
const AGE_REASONS = {
  pending: 'Forecast',
  done: 'Forecast',
  offline: 'Offline · forecast',
  failed: 'Could not update · forecast',
};

/** @param {ForecastView & { update: Update }} props */
export function Hero({ snapshot, now, preferences, update }) {
  const { zone, fetchedAt } = snapshot;
  const { temp, feels, condition, isDay } = conditionsAt(snapshot, now);
  const today = daysFrom(snapshot, now).find((day) => day.date === localDate(now, zone));
  const degrees = (/** @type {number | null} */ value = null) => formatTemp(value, preferences);
  const isOld = !isFresh(snapshot, now) || update === 'offline' || update === 'failed';
  const notes = [
    offsetAt(now, zone) !== phoneOffset(now) &&
      `Local time ${formatPlaceClock(now, zone, phoneOffset(now), preferences.hour12)}`,
    isOld && `${AGE_REASONS[update]} from ${formatMoment(fetchedAt, now, zone, preferences.hour12)}`,
  ];

  return (
    <View style={styles.hero} testID="now">
      <View style={styles.row}>
        <Text variant="hero" testID="temperature">
          {degrees(temp)}
        </Text>
        <WeatherIcon condition={condition} isDay={isDay} size={84} />
      </View>
      <Text role="heading" variant="heading">
        {condition ? CONDITIONS[condition].label : 'Conditions unavailable'}
      </Text>
      <Text variant="small" tone="muted">
        {`Feels like ${degrees(feels)} · High ${degrees(today?.max)} · Low ${degrees(today?.min)}`}
      </Text>
      {/* The line is there even when empty, so that nothing moves when it has something to say. */}
      <Text variant="caption" tone="muted">
        {notes.filter(Boolean).join(' · ') || '\u00a0'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingHorizontal: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
