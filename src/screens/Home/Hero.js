/** @import { WeatherView } from '../../services/weather/types.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { KEEP_SIDEWAYS_TOUCH, useSwipe } from '../../components/useSwipe';
import { WeatherIcon } from '../../components/WeatherIcon';
import { selectPlace, usePlaces } from '../../services/places/usePlaces';
import { labelOf } from '../../services/weather/conditions.js';
import { FALLS } from '../../services/weather/falls.js';
import { describeTemperatures, describeYesterday } from '../../services/weather/temperatureLine.js';
import { formatTemp } from '../../services/weather/units.js';

/** @param {WeatherView & { notes: string[] }} props */
export function Hero({ outlook, preferences, notes }) {
  const { present } = outlook;
  const { places = [], selected } = usePlaces();
  const index = selected ? places.indexOf(selected) : 0;
  const swipe = useSwipe(places[index - 1], places[index + 1], selectPlace);
  const yesterday = describeYesterday(outlook, preferences);

  return (
    <View style={[styles.hero, KEEP_SIDEWAYS_TOUCH]} testID="now" {...swipe}>
      <View style={styles.row}>
        <Text variant="hero" testID="temperature">
          {formatTemp(present.temp, preferences)}
        </Text>
        <WeatherIcon condition={present.condition} isDay={present.isDay} size={84} />
      </View>
      <Text role="heading" variant="heading">
        {present.isThunderNear
          ? 'Thunder nearby'
          : present.ending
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
        {notes.join(' · ') || '\u00a0'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingHorizontal: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
