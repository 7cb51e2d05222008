/** @import { InsightView } from './view' */
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { WeatherIcon } from '../../components/WeatherIcon';
import { usePhoneOffset } from '../../services/account/settings';
import { useIsHere } from '../../services/places/devicePlace';
import { LAST_KNOWN } from '../../services/places/labels';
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

/** @param {InsightView & { update: Update }} props */
export function Hero({ snapshot, now, preferences, place, update }) {
  const phoneOffset = usePhoneOffset();
  const isHere = useIsHere(place);
  const { zone, fetchedAt } = snapshot;
  const { temp, feels, condition, isDay } = conditionsAt(snapshot, now);
  const today = daysFrom(snapshot, now).find((day) => day.date === localDate(now, zone));
  const degrees = (/** @type {number | null} */ value = null) => formatTemp(value, preferences);
  const isOld = !isFresh(snapshot, now) || update === 'offline' || update === 'failed';
  const notes = [
    place.isDeviceLocation && !isHere && LAST_KNOWN,
    offsetAt(now, zone) !== phoneOffset &&
      `Local time ${formatPlaceClock(now, zone, phoneOffset, preferences.hour12)}`,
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
