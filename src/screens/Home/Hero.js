/** @import { WeatherView } from '../../services/weather/types.js' */
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Sky, SKY } from '../../components/Sky';
import { Text } from '../../components/Text';
import { useFontScale } from '../../components/typeface';
import { KEEP_SIDEWAYS_TOUCH, useSwipe } from '../../components/useSwipe';
import { selectPlace, usePlaces } from '../../services/places/usePlaces';
import { phaseAt } from '../../services/weather/moon.js';
import { describeSky } from '../../services/weather/present.js';
import { describeTemperatures, describeYesterday } from '../../services/weather/temperatureLine.js';
import { floorTo, HOUR } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';

/** The room that the screen's margins and one sign of the temperature take, at the usual text size. */
const TAKEN = { margins: 36, sign: 50 };

/** @param {WeatherView & { notes: string[] }} props */
export function Hero({ outlook, preferences, notes }) {
  const { present } = outlook;
  const { places = [], selected } = usePlaces();
  const index = selected ? places.indexOf(selected) : 0;
  const swipe = useSwipe(places[index - 1], places[index + 1], selectPlace);
  const yesterday = describeYesterday(outlook, preferences);
  const temperature = formatTemp(present.temp, preferences);
  const taken = TAKEN.margins + TAKEN.sign * temperature.length * Math.min(useFontScale(), 1.2);
  const room = useWindowDimensions().width - taken;

  return (
    <View style={[styles.hero, KEEP_SIDEWAYS_TOUCH]} testID="now" {...swipe}>
      <View style={styles.row}>
        <Text variant="hero" testID="temperature">
          {temperature}
        </Text>
        {present.condition && room > 0 && (
          <View style={styles.sky}>
            <Sky
              condition={present.condition}
              isDay={present.isDay}
              phase={phaseAt(floorTo(outlook.now, HOUR))}
              isSouth={Number(selected?.lat) < 0}
              width={Math.min(room, SKY.width)}
            />
          </View>
        )}
      </View>
      <Text role="heading" variant="heading">
        {describeSky(present)}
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
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 112 },
  // It reaches into the space around the temperature, but under no text.
  sky: { position: 'absolute', right: -12, top: 0, bottom: -12, justifyContent: 'center' },
});
