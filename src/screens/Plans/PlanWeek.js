/** @import { Plan } from '../../services/contract/plans.js' */
/** @import { WeatherView } from '../../services/weather/types.js' */
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, VERDICT_TONES } from '../../components/theme';
import { dayName, shortDayName } from '../../services/weather/dayWords.js';
import { capitalised } from '../../services/weather/findingWords.js';
import { weekOfPlan } from '../../services/weather/plans/judge.js';
import { formatPlanWindow, reasonOf, VERDICT_NAMES } from '../../services/weather/plans/words.js';
import { readerOf } from '../../services/weather/reader.js';
import { UNKNOWN } from '../../services/weather/units.js';
import { useNavigator } from '../routes';

/**
 * How a plan fares on each of its next seven days, and on the way back. A day opens.
 * @param {{ plan: Plan, view: WeatherView }} props
 */
export function PlanWeek({ plan, view }) {
  const navigation = useNavigator();
  const days = useMemo(() => weekOfPlan(view.outlook, plan), [view.outlook, plan]);
  const reader = readerOf(view);
  // A single window is the one that the card has just told.
  if (days.flatMap(({ turns }) => turns).length < 2) return null;
  return (
    <View role="list" aria-label="Next 7 days" style={styles.days}>
      {days.map(({ date, turns }) => {
        const spoken = turns.map(
          ({ window, verdict }) =>
            `${capitalised(formatPlanWindow(window, reader))}: ${VERDICT_NAMES[verdict.level]}. ${reasonOf(verdict, reader)}`,
        );
        return (
          <View key={date} role="listitem" style={styles.item}>
            <Tap
              onPress={() => navigation.navigate('Day', { date, placeId: plan.placeId })}
              style={styles.day}
            >
              <View role="img" aria-label={spoken.join(' ')} style={styles.words}>
                <Text variant="caption" tone="muted">
                  {shortDayName(dayName(date, reader))}
                </Text>
                {turns.map(({ window, verdict: { level } }) => (
                  <Text key={window.start} variant="label" tone={VERDICT_TONES[level]}>
                    {VERDICT_TONES[level] === 'muted' ? UNKNOWN : VERDICT_NAMES[level]}
                    {window.isBack && ' ↩\ufe0e'}
                  </Text>
                ))}
              </View>
            </Tap>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  item: { flexGrow: 1 },
  day: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    paddingVertical: 5,
    paddingHorizontal: 2,
    borderRadius: 10,
    backgroundColor: colors.track,
  },
  words: { alignItems: 'center' },
});
