import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, temperatureColor } from './theme';

export const ACROSS = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/**
 * Marks a place on a bar.
 * @param {{ position: number }} props From 0 to 1.
 */
export const Marker = ({ position }) => <View style={[styles.marker, { left: `${100 * position}%` }]} />;

/**
 * Where a value lies between the least and the most that it can be.
 * @param {{ position: number, tints: readonly [string, string, ...string[]] }} props
 */
export const ScaleBar = ({ position, tints }) => (
  <View style={styles.scale}>
    <LinearGradient colors={tints} {...ACROSS} style={styles.bar} />
    <Marker position={position} />
  </View>
);

/** @typedef {{ low: number, high: number } | null} SharedSpan The temperatures that the bars of a list share. */

/**
 * From a low to a high, in the colours of those temperatures.
 * @param {{ low: number | null, high: number | null, span: SharedSpan, current?: number | null }} props
 */
export function RangeBar({ low, high, span, current = null }) {
  if (!span || low === null || high === null) return <View style={styles.track} />;
  const share = (/** @type {number} */ degrees) => degrees / (span.high - span.low || 1);
  return (
    <View style={styles.track}>
      <LinearGradient
        colors={[temperatureColor(low), temperatureColor((low + high) / 2), temperatureColor(high)]}
        {...ACROSS}
        style={[
          styles.range,
          { left: `${100 * share(low - span.low)}%`, width: `${100 * share(high - low)}%` },
        ]}
      />
      {current !== null && <Marker position={share(Math.min(Math.max(current, low), high) - span.low)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, marginLeft: 4, borderRadius: 3, backgroundColor: colors.track },
  range: { position: 'absolute', minWidth: 6, height: 6, borderRadius: 3 },
  scale: { marginVertical: 6 },
  bar: { height: 6, borderRadius: 3 },
  marker: {
    position: 'absolute',
    top: -3,
    width: 12,
    height: 12,
    marginLeft: -6,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});
