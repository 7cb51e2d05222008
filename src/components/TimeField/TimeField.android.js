import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import { formatClock, zoneOfOffset } from '../../services/weather/time.js';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors } from '../theme';
import { PICKER_ZONE, toDate, toTime } from './dates';

/** @type {typeof import('./TimeField').TimeField} */
export function TimeField({ label, time, hour12, onChange }) {
  const shown = formatClock(toDate(time).getTime(), zoneOfOffset(0), hour12);
  const open = () =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: !hour12,
      timeZoneName: PICKER_ZONE,
      value: toDate(time),
      onValueChange: (_event, date) => onChange(toTime(date)),
    });
  return (
    <Tap aria-label={`${label}, ${shown}`} onPress={open} style={styles.field}>
      <Text variant="strong">{shown}</Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 12, borderRadius: 12, backgroundColor: colors.track },
});
