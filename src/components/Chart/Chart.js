/** @import { GestureResponderEvent } from 'react-native' */
/** @import { HourView } from '../../services/weather/outlook/hours.js' */
/** @import { Reader, WeatherView } from '../../services/weather/types.js' */
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { labelOf } from '../../services/weather/conditions.js';
import { highest, lowest } from '../../services/weather/outlook/runs.js';
import { amountText, chanceText, hourName } from '../../services/weather/periodWords.js';
import { readerOf } from '../../services/weather/reader.js';
import { formatTemp } from '../../services/weather/units.js';
import { Text } from '../Text';
import { colors, space } from '../theme';
import { KEEP_SIDEWAYS_TOUCH } from '../useSwipe';
import { Drawing } from './Drawing';
import { layOut, ROWS } from './geometry';

/** A chart stands in a card that is as wide as the screen's content, and has this padding. */
export const CHART_PADDING = 12;

/**
 * @param {HourView} hour
 * @param {Reader} reader
 */
const readoutOf = (hour, reader) =>
  [
    hourName(hour, reader),
    formatTemp(hour.temp, reader),
    chanceText(hour.chance),
    amountText(hour, reader),
    labelOf(hour),
  ]
    .filter(Boolean)
    .join(' · ');

/**
 * @param {HourView[]} hours
 * @param {Reader} reader
 */
function describe(hours, reader) {
  const at = (/** @type {HourView | undefined} */ hour) =>
    hour ? `${formatTemp(hour.temp, reader)} (${hourName(hour, reader)})` : 'unknown';
  const wettest = highest(hours, ({ rain, snow }) => rain + snow || null);
  const falling = wettest ? `, wettest hour ${hourName(wettest, reader)}` : '';
  return `lowest ${at(lowest(hours, ({ temp }) => temp))}, highest ${at(highest(hours, ({ temp }) => temp))}${falling}`;
}

/**
 * Temperature as a line and precipitation as bars, with the nights shaded. A finger on it reads out that hour.
 * @param {{ title: string, hours: HourView[], view: WeatherView, marked?: { start: number, end: number },
 *   band?: (hour: HourView) => number }} props `marked` is framed, and `band` gives the likely range to each side.
 */
export function Chart({ title, hours, view, marked, band }) {
  const { outlook, preferences } = view;
  const width = Math.min(useWindowDimensions().width, space.maxWidth) - 2 * (space.gutter + CHART_PADDING);
  const reader = useMemo(() => readerOf({ outlook, preferences }), [outlook, preferences]);
  const layout = useMemo(() => layOut(outlook, hours, width, band), [outlook, hours, width, band]);
  // An hour is remembered by its end, which stays the same while it passes.
  const [touchedEnd, setTouchedEnd] = useState(/** @type {number | null} */ (null));
  const touched = layout.points.find(({ hour }) => hour.end === touchedEnd);
  const touch = (/** @type {GestureResponderEvent} */ event) =>
    setTouchedEnd(layout.pointAt(event.nativeEvent.locationX).hour.end);

  return (
    <View testID="chart" style={styles.chart}>
      <Text
        variant="ribbon"
        tone={touched ? 'text' : 'muted'}
        numberOfLines={1}
        testID="readout"
        style={styles.readout}
      >
        {touched ? readoutOf(touched.hour, reader) : `${title}${band ? ', with its likely range' : ''}`}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${describe(hours, reader)}`}
        style={KEEP_SIDEWAYS_TOUCH}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <View aria-hidden style={styles.untouchable}>
          <Drawing layout={layout} width={width} reader={reader} />
          {marked && <View testID="marked" style={[styles.marked, layout.boxOf(marked)]} />}
          {touched && <View style={[styles.cursor, { left: touched.x }]} />}
          {touched && touched.y !== null && (
            <View style={[styles.dot, { left: touched.x, top: touched.y }]} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  readout: { paddingHorizontal: space.gutter - CHART_PADDING },
  // A touch's position is then always measured from the chart's own corner.
  untouchable: { pointerEvents: 'none' },
  marked: {
    position: 'absolute',
    top: 0,
    height: ROWS.floor,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.hint,
    backgroundColor: colors.chip,
  },
  cursor: { position: 'absolute', top: 0, width: 1, height: ROWS.floor, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    width: 10,
    height: 10,
    margin: -4.5,
    borderRadius: 5,
    backgroundColor: colors.text,
  },
});
