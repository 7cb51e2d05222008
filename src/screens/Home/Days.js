/** @import { PlaceView } from '../useWeather' */
import Calendar from 'lucide-react-native/icons/calendar';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { DayRow } from '../../components/DayRow';
import { Text } from '../../components/Text';
import { useSeen } from '../../services/forecast/useSeen';
import { lookOfDay } from '../../services/weather/looks.js';
import { daysOf } from '../../services/weather/outlook/days.js';
import { temperatureSpan } from '../../services/weather/scales.js';
import { useNavigator } from '../routes';

/**
 * It stands apart, so that the rows are not drawn again when it has stored them.
 * @param {{ days: ReturnType<typeof daysOf>, view: PlaceView }} props
 */
function RememberDays({ days, view: { outlook, place } }) {
  const looks = useMemo(() => days.map((day) => lookOfDay(outlook, day)), [outlook, days]);
  useSeen(place, looks, outlook.now);
  return null;
}

/** @param {PlaceView} view */
export function Days(view) {
  const navigation = useNavigator();
  const days = useMemo(() => daysOf(view.outlook), [view.outlook]);
  const isDrawn = useDeferredValue(true, false);
  const span = temperatureSpan(days);
  return (
    <Card style={styles.card} testID="days">
      <CardTitle icon={Calendar} title={days.length > 1 ? `${days.length} days` : 'Days'} />
      {days.length === 0 ? (
        <Text tone="muted" style={styles.empty}>
          Daily forecast unavailable
        </Text>
      ) : (
        <View role="list" aria-label="Daily forecast">
          {days.map((day) => (
            <DayRow
              key={day.date}
              day={day}
              span={span}
              view={view}
              onPress={() => navigation.navigate('Day', { date: day.date })}
            />
          ))}
        </View>
      )}
      {isDrawn && <RememberDays days={days} view={view} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 14, paddingBottom: 4 },
  empty: { paddingBottom: 8 },
});
