import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors } from './theme';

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

const styles = StyleSheet.create({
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
