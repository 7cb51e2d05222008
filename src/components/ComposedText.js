/** @import { presentText } from '../services/weather/statements/present.js' */
/** @import { WeatherView } from '../services/weather/types.js' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from './Tap';
import { BODY_LINE, Text } from './Text';
import { useFontScale } from './typeface';
import { formatMoment } from '../services/weather/time.js';

/** @typedef {ReturnType<typeof presentText>} Shown */

/**
 * "14:05 · Daily AI limit reached", or as much of it as applies.
 * @param {Shown} shown
 * @param {WeatherView} view
 */
export const noteOf = ({ writtenAt, limitReached }, { outlook: { now, zone }, preferences }) =>
  [
    writtenAt !== null && formatMoment(writtenAt, now, zone, preferences.hour12),
    limitReached && 'Daily AI limit reached',
  ]
    .filter(Boolean)
    .join(' · ');

/**
 * Code's own text sets the height, so nothing moves when the model's takes its place. A longer one unfolds when asked,
 * unless it tells of a hazard.
 * @param {{ text: Shown, minLines: number }} props
 */
export function ComposedText({ text: { text, ownText, isAi, hasHazard }, minLines }) {
  const line = BODY_LINE * useFontScale();
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const [isOpen, setOpen] = useState(false);
  const isCut = isAi && !isOpen && room > 0 && needed > room + line / 2;

  if (!isAi || isOpen || hasHazard) return <Text style={{ minHeight: minLines * line }}>{text}</Text>;
  return (
    <View>
      <Text
        aria-hidden
        style={[styles.hidden, { minHeight: minLines * line }]}
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        {ownText}
      </Text>
      <View style={[styles.window, isCut && { bottom: line }]}>
        <Text style={styles.whole} onLayout={(event) => setNeeded(event.nativeEvent.layout.height)}>
          {text}
        </Text>
      </View>
      {isCut && (
        <Tap onPress={() => setOpen(true)} style={styles.more}>
          <Text variant="strong" tone="water">
            Read more
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: /** @type {object} */ ({ opacity: 0, visibility: 'hidden' }),
  window: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  whole: { position: 'absolute', top: 0, right: 0, left: 0 },
  more: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, justifyContent: 'flex-end' },
});
