/** @import { WeatherView } from '../../services/weather/types.js' */
import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { DayRow } from '../../components/DayRow';
import { Text } from '../../components/Text';
import { daysOf } from '../../services/weather/outlook/days.js';
import { temperatureSpan } from '../../services/weather/scales.js';
import { useNavigator } from '../routes';

/** @param {WeatherView} view */
export function Days(view) {
  const navigation = useNavigator();
  const days = daysOf(view.outlook);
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 14, paddingBottom: 4 },
  empty: { paddingBottom: 8 },
});
