/** @import { Plan } from '../../services/contract/plans.js' */
/** @import { Reader } from '../../services/weather/types.js' */
/** @import { planProblem } from '../../services/weather/plans/windows.js' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips';
import { Options } from '../../components/Options';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { space } from '../../components/theme';
import { TimeRange } from '../../components/TimeField/TimeRange';
import { dateChoice } from '../../services/weather/dayWords.js';
import { addMinutes, lengthOf } from '../../services/weather/plans/windows.js';
import { addDays, localDate, WEEKDAYS } from '../../services/weather/time.js';

const DAYS_OFFERED = 42;

const REPEATS = [
  { value: false, name: 'Once' },
  { value: true, name: 'Every week' },
];

const DAYS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
  value,
  name: WEEKDAYS[value].slice(0, 3),
  spoken: WEEKDAYS[value],
}));

/**
 * The part of the form that says when.
 * @param {{ plan: Plan, reader: Reader, problem: ReturnType<typeof planProblem>, onChange: (changes: Partial<Plan>) => void }} props
 */
export function Schedule({ plan, reader, problem, onChange }) {
  const { date, weekdays, from, to } = plan;
  const today = localDate(reader.now, reader.zone);
  // The date while it is weekly, or the weekdays while it is once, so that switching back loses nothing.
  const [otherKind, setOtherKind] = useState(/** @type {Partial<Plan> | null} */ (null));
  const dates = new Set([
    ...Array.from({ length: DAYS_OFFERED }, (_, index) => addDays(today, index)),
    date ?? today,
  ]);

  /**
   * Windows that were moved from the old schedule have no place in a new one.
   * @param {Partial<Plan>} changes
   */
  function change(changes) {
    onChange({ ...changes, moves: [] });
    if (otherKind) setOtherKind({ ...otherKind, moves: [] });
  }

  /** @param {boolean} isWeekly */
  function repeat(isWeekly) {
    if (isWeekly === (date === null)) return;
    setOtherKind({ date, weekdays, moves: plan.moves });
    const usual = date
      ? { date: null, weekdays: [new Date(date).getUTCDay()] }
      : { date: addDays(today, 1), weekdays: [] };
    onChange(otherKind ?? { ...usual, moves: [] });
  }

  /** @param {number} day */
  const toggle = (day) =>
    change({
      weekdays: weekdays.includes(day) ? weekdays.filter((each) => each !== day) : [...weekdays, day].sort(),
    });

  return (
    <View>
      <Options label="Repeat" role="radio" options={REPEATS} chosen={[date === null]} onPress={repeat} />
      {date ? (
        <View style={styles.edgeToEdge}>
          <Chips
            label="Day"
            choices={[...dates].sort().map((each) => dateChoice(each, today))}
            selectedId={date}
            onSelect={(id) => change({ date: id })}
          />
        </View>
      ) : (
        <Options label="Weekdays" role="checkbox" options={DAYS} chosen={weekdays} onPress={toggle} />
      )}
      <FieldError text={problem?.field === 'days' && problem.message} />
      <View style={styles.times}>
        <TimeRange
          from={{
            label: 'From',
            time: from,
            onChange: (time) => change({ from: time, to: addMinutes(time, lengthOf(plan)) }),
          }}
          to={{ label: 'Until', time: to, onChange: (time) => change({ to: time }) }}
          hour12={reader.hour12}
        >
          {to < from && to !== '00:00' && (
            <Text variant="caption" tone="muted">
              the next day
            </Text>
          )}
        </TimeRange>
      </View>
      <FieldError text={problem?.field === 'time' && problem.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flexDirection: 'row', marginHorizontal: -space.gutter },
  times: { marginVertical: 6 },
});
