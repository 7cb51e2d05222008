/** @import { ReactNode } from 'react' */
/** @import { TimeFieldProps } from './dates' */
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { TimeField } from './TimeField';

/** @typedef {Omit<TimeFieldProps, 'hour12'>} End */

/**
 * "From … to …". Where it needs two lines, each word stays with its time.
 * @param {{ from: End, to: End, hour12: boolean, children?: ReactNode }} props
 */
export const TimeRange = ({ from, to, hour12, children }) => (
  <View style={styles.row}>
    {Object.entries({ From: from, to }).map(([word, end]) => (
      <View key={word} style={[styles.row, styles.end]}>
        <Text variant="small">{word}</Text>
        <TimeField {...end} hour12={hour12} />
      </View>
    ))}
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  end: { maxWidth: '100%' },
});
