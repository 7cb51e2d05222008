/** @import { PlaceView } from '../useWeather' */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { DayRow } from '../../components/DayRow';
import { Later } from '../../components/Later';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useSeen } from '../../services/forecast/useSeen';
import { lookOfDay } from '../../services/weather/looks.js';
import { WEEK } from '../../services/weather/outlook/dayDetail.js';
import { daysOf } from '../../services/weather/outlook/days.js';
import { temperatureSpan } from '../../services/weather/scales.js';
import { useNavigator } from '../routes';

/** The points that the cards above and Home's bars take at the least. */
const LEAST_ABOVE = 760;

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
  const [isUnfolded, setUnfolded] = useState(false);
  const all = useMemo(() => daysOf(view.outlook), [view.outlook]);
  const days = useMemo(() => (isUnfolded ? all : all.slice(0, WEEK)), [all, isUnfolded]);
  const Chevron = isUnfolded ? ChevronUp : ChevronDown;
  const inView = Math.max(1, Math.ceil((useWindowDimensions().height - LEAST_ABOVE) / space.target));
  // Of all days, so that no bar moves when the list unfolds.
  const span = temperatureSpan(all);
  const rows = days.map((day, index) => (
    <DayRow
      key={day.date}
      day={day}
      span={span}
      view={view}
      isCompact
      hasLineAbove={index > 0}
      onPress={() => navigation.navigate('Day', { date: day.date })}
    />
  ));
  return (
    <Card style={styles.card} testID="days">
      {days.length === 0 ? (
        <Text tone="muted" style={styles.empty}>
          Daily forecast unavailable
        </Text>
      ) : (
        <View role="list" aria-label="Daily forecast">
          {rows.slice(0, inView)}
          <Later>{rows.slice(inView)}</Later>
        </View>
      )}
      {all.length > WEEK && (
        <Tap onPress={() => setUnfolded(!isUnfolded)} aria-expanded={isUnfolded} style={styles.fold}>
          <Text variant="label">Show {isUnfolded ? WEEK : all.length} days</Text>
          <Chevron size={16} color={colors.text} />
        </Tap>
      )}
      <Later>
        <RememberDays days={days} view={view} />
      </Later>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  empty: { paddingVertical: 12 },
});
