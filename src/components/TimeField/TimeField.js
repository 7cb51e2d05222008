/** @import { TimeFieldProps } from './dates' */
import DateTimePicker from '@react-native-community/datetimepicker';
import { PICKER_ZONE, toDate, toTime } from './dates';

/**
 * The iPhone's own time button, which opens its wheels.
 * @param {TimeFieldProps} props
 */
export const TimeField = ({ label, time, onChange }) => (
  <DateTimePicker
    aria-label={label}
    mode="time"
    display="compact"
    themeVariant="dark"
    timeZoneName={PICKER_ZONE}
    value={toDate(time)}
    onValueChange={(_event, date) => onChange(toTime(date))}
  />
);
