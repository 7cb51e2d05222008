/** @import { Plan } from '../../services/contract/plans.js' */
/** @import { Reader } from '../../services/weather/types.js' */
/** @import { planProblem } from '../../services/weather/plans/windows.js' */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips';
import { Options } from '../../components/Options';
import { Row } from '../../components/Section';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { space } from '../../components/theme';
import { TimeRange } from '../../components/TimeField/TimeRange';
import { Toggle } from '../../components/Toggle';
import { dateChoice } from '../../services/weather/dayWords.js';
import { ACTIVITIES } from '../../services/weather/plans/activities.js';
import { addMinutes, lengthOf } from '../../services/weather/plans/windows.js';
import { addDays, localDate, WEEKDAYS } from '../../services/weather/time.js';

const DAYS_OFFERED = 42;

const REPEATS = ['Once', 'Weekdays', 'Every week'].map((name) => ({ value: name, name }));
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** How many minutes after the way out a way back is first put. */
const WORKING_DAY = 8 * 60;

const DAYS = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
  value,
  name: WEEKDAYS[value].slice(0, 3),
  spoken: WEEKDAYS[value],
}));

/**
 * @param {string} from
 * @param {Pick<Plan, 'from' | 'to'>} asLongAs
 */
const backAt = (from, asLongAs) => ({ from, to: addMinutes(from, lengthOf(asLongAs)) });

/**
 * The part of the form that says when.
 * @param {{ plan: Plan, reader: Reader, problem: ReturnType<typeof planProblem>, onChange: (changes: Partial<Plan>) => void }} props
 */
export function Schedule({ plan, reader, problem, onChange }) {
  const { date, weekdays, from, to, back } = plan;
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

  // Whoever has asked for "Every week" keeps that chip, also while their days happen to be these.
  const [wantsOwnDays, setWantsOwnDays] = useState(false);
  const isOnWeekdays = !wantsOwnDays && String(weekdays) === String(MONDAY_TO_FRIDAY);

  /** @param {string} choice */
  function repeat(choice) {
    setWantsOwnDays(choice === 'Every week');
    if (choice === 'Weekdays') {
      if (date) setOtherKind({ date, weekdays, moves: [] });
      if (String(weekdays) !== String(MONDAY_TO_FRIDAY))
        onChange({ date: null, weekdays: MONDAY_TO_FRIDAY, moves: [] });
      return;
    }
    if ((choice === 'Once') === (date !== null)) return;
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
      <Options
        label="Repeat"
        role="radio"
        options={REPEATS}
        chosen={[date ? 'Once' : isOnWeekdays ? 'Weekdays' : 'Every week']}
        onPress={repeat}
      />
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
        <Options label="Days of the week" role="checkbox" options={DAYS} chosen={weekdays} onPress={toggle} />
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
      {ACTIVITIES[plan.activity].isJourney && (
        <Row label="Way back">
          <Toggle
            label="Way back"
            isOn={back !== null}
            onChange={(isOn) => change({ back: isOn ? backAt(addMinutes(to, WORKING_DAY), plan) : null })}
          />
        </Row>
      )}
      {back && (
        <TimeRange
          from={{
            label: 'Back from',
            time: back.from,
            onChange: (time) => change({ back: backAt(time, back) }),
          }}
          to={{
            label: 'Back until',
            time: back.to,
            onChange: (time) => change({ back: { ...back, to: time } }),
          }}
          hour12={reader.hour12}
        >
          {back.from < from && (
            <Text variant="caption" tone="muted">
              the next day
            </Text>
          )}
        </TimeRange>
      )}
      <FieldError text={problem?.field === 'back' && problem.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flexDirection: 'row', marginHorizontal: -space.gutter },
  times: { marginVertical: 6 },
});
