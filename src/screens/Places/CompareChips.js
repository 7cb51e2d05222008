/** @import { Part } from '../../services/weather/compare.js' */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips';
import { PARTS } from '../../services/weather/compare.js';
import { dateChoice } from '../../services/weather/dayWords.js';
import { addDays } from '../../services/weather/time.js';

const DAYS_AHEAD = 14;
const NOW = 'now';

const PART_CHOICES = Object.entries(PARTS).map(([id, { name }]) => ({ id, name }));

export const CompareChips = memo(
  /**
   * Without a date, the rows are for now.
   * @param {{ today: string, date: string | null, part: Part, onDate: (date: string | null) => void, onPart: (part: Part) => void }} props
   */
  function CompareChips({ today, date, part, onDate, onPart }) {
    const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, index) =>
      dateChoice(addDays(today, index), today),
    );
    return (
      <View style={styles.chips}>
        <View style={styles.row}>
          <Chips
            label="Day to compare"
            choices={[{ id: NOW, name: 'Now' }, ...days]}
            selectedId={date ?? NOW}
            onSelect={(id) => onDate(id === NOW ? null : id)}
          />
        </View>
        {date && (
          <View style={styles.row}>
            <Chips
              label="Part of the day"
              choices={PART_CHOICES}
              selectedId={part}
              onSelect={(id) => onPart(/** @type {Part} */ (id))}
            />
          </View>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({ chips: { paddingBottom: 6 }, row: { flexDirection: 'row' } });
