/** @import { PlaceView } from './view' */
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { WeatherIcon } from '../../components/WeatherIcon';
import { usePhoneOffset } from '../../services/account/settings';
import { useIsHere } from '../../services/places/devicePlace';
import { LAST_KNOWN } from '../../services/places/labels';
import { isFresh } from '../../services/weather/age.js';
import { labelOf } from '../../services/weather/conditions.js';
import { FALLS } from '../../services/weather/falls.js';
import { describeTemperatures, describeYesterday } from '../../services/weather/temperatureLine.js';
import { formatMoment, formatPlaceClock, offsetAt } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';
import { useSwipeToPlace } from './useSwipeToPlace';

/**
 * How the last attempt to fetch stands.
 * @typedef {'pending' | 'done' | 'offline' | 'failed'} Update
 */

/** @type {Record<Update, string>} */
const AGE_REASONS = {
  pending: 'Forecast',
  done: 'Forecast',
  offline: 'Offline · forecast',
  failed: 'Could not update · forecast',
};

/** @param {PlaceView & { update: Update }} props */
export function Hero({ outlook, preferences, place, update }) {
  const { now, zone, fetchedAt, present } = outlook;
  const phoneOffset = usePhoneOffset();
  const isHere = useIsHere(place);
  const swipe = useSwipeToPlace();
  const yesterday = describeYesterday(outlook, preferences);
  const isOld = !isFresh(outlook, now) || update === 'offline' || update === 'failed';
  const notes = [
    place.isDeviceLocation && !isHere && LAST_KNOWN,
    offsetAt(now, zone) !== phoneOffset &&
      `Local time ${formatPlaceClock(now, zone, phoneOffset, preferences.hour12)}`,
    isOld && `${AGE_REASONS[update]} from ${formatMoment(fetchedAt, now, zone, preferences.hour12)}`,
  ];

  return (
    <View style={[styles.hero, KEEP_SIDEWAYS_TOUCH]} testID="now" {...swipe}>
      <View style={styles.row}>
        <Text variant="hero" testID="temperature">
          {formatTemp(present.temp, preferences)}
        </Text>
        <WeatherIcon condition={present.condition} isDay={present.isDay} size={84} />
      </View>
      <Text role="heading" variant="heading">
        {present.ending
          ? `${FALLS[present.ending].name} ending`
          : (labelOf(present) ?? 'Conditions unavailable')}
      </Text>
      <Text variant="small" tone="muted">
        {describeTemperatures(outlook, preferences)}
      </Text>
      {yesterday && (
        <Text variant="small" tone="muted">
          {yesterday}
        </Text>
      )}
      {/* The line is there even when empty, so that nothing moves when it has something to say. */}
      <Text variant="caption" tone="muted">
        {notes.filter(Boolean).join(' · ') || '\u00a0'}
      </Text>
    </View>
  );
}

/** A browser would take a sideways swipe for itself. */
const KEEP_SIDEWAYS_TOUCH = /** @type {import('react-native').ViewStyle} */ ({ touchAction: 'pan-y' });

const styles = StyleSheet.create({
  hero: { gap: 2, paddingHorizontal: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
