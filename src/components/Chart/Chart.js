/** @import { GestureResponderEvent } from 'react-native' */
/** @import { MeasureId } from '../../services/weather/measures.js' */
/** @import { HourView } from '../../services/weather/outlook/hours.js' */
/** @import { WeatherView } from '../../services/weather/types.js' */
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeShape, MEASURES, measuresIn } from '../../services/weather/measures.js';
import { hourName } from '../../services/weather/periodWords.js';
import { readerOf } from '../../services/weather/reader.js';
import { Chips } from '../Chips';
import { Text } from '../Text';
import { colors, space } from '../theme';
import { KEEP_SIDEWAYS_TOUCH } from '../useSwipe';
import { Drawing } from './Drawing';
import { layOut } from './geometry';

/** A chart stands in a card that is as wide as the screen's content, and has this padding. */
export const CHART_PADDING = 12;

/**
 * @typedef {object} ChartProps
 * @property {string} title
 * @property {HourView[]} hours
 * @property {WeatherView} view
 * @property {MeasureId} [measure]
 * @property {{ start: number, end: number }} [marked] It is framed.
 * @property {(hour: HourView) => number} [band] How far the temperature's likely range reaches to each side.
 */

/**
 * One measure as a line, with the nights shaded, and with temperature what falls. A finger on it reads out that hour.
 * @param {ChartProps} props
 */
export function Chart({ title, hours, view, measure = 'temp', marked, ...props }) {
  const band = measure === 'temp' ? props.band : undefined;
  const { outlook, preferences } = view;
  const width = Math.min(useWindowDimensions().width, space.maxWidth) - 2 * (space.gutter + CHART_PADDING);
  const reader = useMemo(() => readerOf({ outlook, preferences }), [outlook, preferences]);
  const layout = useMemo(
    () => layOut(outlook, hours, { width, measure, band }),
    [outlook, hours, width, measure, band],
  );
  // An hour is remembered by its end, which stays the same while it passes.
  const [touchedEnd, setTouchedEnd] = useState(/** @type {number | null} */ (null));
  const touched = layout.points.find(({ hour }) => hour.end === touchedEnd);
  const readout = touched
    ? [hourName(touched.hour, reader), ...MEASURES[measure].figures(touched.hour, reader)]
    : [];
  const height = layout.rows.floor;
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
        {touched
          ? readout.filter(Boolean).join(' · ')
          : `${title}${band ? ', with range' : measure === 'wind' ? ', with gusts' : ''}`}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${describeShape(measure, hours, reader)}`}
        style={KEEP_SIDEWAYS_TOUCH}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <View aria-hidden style={styles.untouchable}>
          <Drawing layout={layout} reader={reader} />
          {marked && <View testID="marked" style={[styles.marked, layout.boxOf(marked), { height }]} />}
          {touched && <View style={[styles.cursor, { left: touched.x, height }]} />}
          {touched && touched.y !== null && (
            <View style={[styles.dot, { left: touched.x, top: touched.y }]} />
          )}
        </View>
      </View>
    </View>
  );
}

/**
 * The chart with a choice of what it shows, and a sentence on its shape.
 * @param {ChartProps & { measure: MeasureId, onMeasure: (id: MeasureId) => void }} props
 */
export function MeasureChart({ onMeasure, ...props }) {
  const { hours, view, measure } = props;
  const offered = measuresIn(hours);
  // The chosen one keeps its chip on a day that has none of it.
  const choices = /** @type {MeasureId[]} */ (Object.keys(MEASURES))
    .filter((id) => id === measure || offered.includes(id))
    .map((id) => ({ id, name: MEASURES[id].name }));
  return (
    <View style={styles.measures}>
      <View style={styles.chips}>
        <Chips
          label="Chart"
          choices={choices}
          selectedId={measure}
          onSelect={(id) => onMeasure(/** @type {MeasureId} */ (id))}
        />
      </View>
      <Chart {...props} />
      {/* The chart speaks this itself. */}
      <Text aria-hidden variant="caption" tone="muted" testID="shape" style={styles.shape}>
        {describeShape(measure, hours, readerOf(view))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  measures: { gap: 2 },
  chips: { flexDirection: 'row', marginHorizontal: -CHART_PADDING, marginTop: -6 },
  // Two lines, so that the list below stays where it is when the sentence changes.
  shape: { minHeight: 36, paddingHorizontal: space.gutter - CHART_PADDING },
  readout: { paddingHorizontal: space.gutter - CHART_PADDING },
  // A touch's position is then always measured from the chart's own corner.
  untouchable: { pointerEvents: 'none' },
  marked: {
    position: 'absolute',
    top: 0,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.hint,
    backgroundColor: colors.chip,
  },
  cursor: { position: 'absolute', top: 0, width: 1, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    width: 10,
    height: 10,
    margin: -4.5,
    borderRadius: 5,
    backgroundColor: colors.text,
  },
});
