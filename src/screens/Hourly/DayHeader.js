/** @import { WeatherView } from '../../services/weather/types.js' */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { dayFigures, dayName } from '../../services/weather/dayWords.js';
import { dayOf } from '../../services/weather/outlook/days.js';
import { formatDate } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';
import { useNavigator } from '../routes';

export const DayHeader = memo(
  /**
   * A day's name and totals. It opens that day.
   * @param {{ date: string, view: WeatherView, testID?: string }} props
   */
  function DayHeader({ date, view: { outlook, preferences }, testID }) {
    const navigation = useNavigator();
    const day = dayOf(outlook, date);
    const figures = day && [
      `${formatTemp(day.high, preferences)} / ${formatTemp(day.low, preferences)}`,
      ...dayFigures({ ...day, gust: null }, preferences),
    ];
    return (
      <Tap
        testID={testID}
        disabled={!day}
        onPress={() => navigation.navigate('Day', { date })}
        style={styles.header}
      >
        <View style={styles.words}>
          <Text variant="pinned" style={styles.name}>
            {dayName(date, outlook)} {formatDate(date, 'short')}
          </Text>
          <Text variant="ribbon" tone="muted" style={styles.figures}>
            {figures?.join(' · ')}
          </Text>
        </View>
        {day && <ChevronRight size={16} color={colors.muted} />}
      </Tap>
    );
  },
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 4 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { fontWeight: '600' },
  figures: { fontWeight: '400' },
});
