/** @import { presentInsight } from '../../services/weather/insights/present.js' */
/** @import { ForecastView } from './view' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { BODY_LINE, Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { formatMoment } from '../../services/weather/time.js';

/** @typedef {ReturnType<typeof presentInsight> & { template: string }} Insight */

/** "14:05 · Daily AI limit reached", or as much of it as applies. @param {Insight} insight @param {ForecastView} view */
export const insightNote = ({ writtenAt, limitReached }, { now, snapshot, preferences }) =>
  [
    writtenAt !== null && formatMoment(writtenAt, now, snapshot.zone, preferences.hour12),
    limitReached && 'Daily AI limit reached',
  ]
    .filter(Boolean)
    .join(' · ');

/**
 * The template sets the height, so nothing moves when the model's text takes its place. A longer text
 * unfolds when asked.
 * @param {{ insight: Insight, minLines: number }} props
 */
export function InsightText({ insight: { text, template, isAi }, minLines }) {
  const line = BODY_LINE * useFontScale();
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const [isOpen, setOpen] = useState(false);
  const isCut = isAi && !isOpen && room > 0 && needed > room + line / 2;

  if (!isAi || isOpen) return <Text style={{ minHeight: minLines * line }}>{text}</Text>;
  return (
    <View>
      <Text
        aria-hidden
        style={[styles.hidden, { minHeight: minLines * line }]}
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        {template}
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

/** The last text, once it is no longer true and no new one can be had. @param {{ insight: Insight, view: ForecastView }} props */
export const Earlier = ({ insight: { earlier }, view }) =>
  earlier && (
    <View style={styles.earlier}>
      <Text variant="label" tone="muted">
        Earlier · {formatMoment(earlier.writtenAt, view.now, view.snapshot.zone, view.preferences.hour12)}
      </Text>
      <Text variant="caption" tone="muted">
        {earlier.text}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  earlier: { marginTop: 4, paddingTop: 8, borderTopWidth: 1, borderColor: colors.line },
  hidden: /** @type {object} */ ({ opacity: 0, visibility: 'hidden' }),
  window: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  whole: { position: 'absolute', top: 0, right: 0, left: 0 },
  more: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, justifyContent: 'flex-end' },
});
