/** @import { Entry, SunEvent } from '../services/weather/outlook/hourList.js' */
/** @import { HourView } from '../services/weather/outlook/hours.js' */
/** @import { MeasureId } from '../services/weather/measures.js' */
/** @import { Reader } from '../services/weather/types.js' */
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isDangerous, labelOf } from '../services/weather/conditions.js';
import { MEASURES } from '../services/weather/measures.js';
import { amountText, describeSun, hourName, spokenHour } from '../services/weather/periodWords.js';
import { formatPercent, formatTemp, UNKNOWN } from '../services/weather/units.js';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors } from './theme';
import { useFontScale } from './typeface';
import { WeatherIcon } from './WeatherIcon';

/** At the usual text size, the widths that a row needs: for its four cells, and for the icon beside the time too. */
const WIDTHS = { fourCells: 315, roomy: 370 };

/** @param {{ hour: HourView, reader: Reader, measure: MeasureId, onPlan: (start: { time: number }) => void }} props */
function Hour({ hour, reader, measure, onPlan }) {
  const scale = useFontScale();
  const width = useWindowDimensions().width / scale;
  const isNarrow = width < WIDTHS.fourCells;
  const isTight = !isNarrow && width < WIDTHS.roomy;
  const cell = isNarrow
    ? { flexGrow: 1, flexBasis: 100 * scale, maxWidth: /** @type {const} */ ('100%') }
    : null;
  const amount = amountText(hour, reader) || (hour.hasAmounts ? '' : UNKNOWN);
  // The last cell has the chart's measure. The temperature has a cell of its own, so it leaves this one to the wind.
  const isWind = measure === 'temp' || measure === 'wind';
  const [figure, note] = MEASURES[isWind ? 'wind' : measure].figures(hour, reader);
  const also = isWind
    ? ''
    : `. ${MEASURES[measure].name}: ${[figure.replace(UNKNOWN, 'unknown'), note].filter(Boolean).join(', ')}`;
  return (
    <Tap
      role="listitem"
      aria-label={spokenHour(hour, reader, { withFeels: true }) + also}
      accessibilityHint="Makes a plan at this hour"
      onPress={() => onPlan({ time: hour.start })}
      style={styles.ruled}
    >
      <View style={styles.cells}>
        <View style={[isTight ? styles.tight : styles.when, cell]}>
          <Text variant={isTight ? 'caption' : 'small'}>{hourName(hour, reader)}</Text>
          <WeatherIcon condition={hour.condition} isDay={hour.isDay} size={22} />
        </View>
        <View style={[styles.cell, cell]}>
          <Text variant="strong">{formatTemp(hour.temp, reader)}</Text>
          <Text variant="caption" tone="muted">
            Feels {formatTemp(hour.feels, reader)}
          </Text>
        </View>
        <View style={[styles.cell, cell]}>
          <Text variant={hour.chance ? 'label' : 'caption'} tone={hour.chance ? 'water' : 'muted'}>
            {formatPercent(hour.chance)}
          </Text>
          {amount !== '' && (
            <Text variant="caption" tone="water">
              {amount}
            </Text>
          )}
        </View>
        <View style={[styles.cell, cell ?? styles.last]}>
          <Text variant="caption">{figure}</Text>
          {note && (
            <Text variant="caption" tone="muted" style={!cell && styles.right}>
              {note}
            </Text>
          )}
        </View>
      </View>
      {isDangerous(hour.condition) && (
        <Text variant="label" tone="alarm">
          {labelOf(hour)}
        </Text>
      )}
    </Tap>
  );
}

/** @param {{ event: SunEvent, reader: Reader }} props */
function Sun({ event, reader }) {
  const Icon = event.kind === 'sunrise' ? Sunrise : Sunset;
  const text = describeSun(event, reader);
  return (
    <View accessible role="listitem" aria-label={text} style={[styles.ruled, styles.cells, styles.sun]}>
      <Icon size={16} color={colors.sun} />
      <Text variant="caption" tone="sun">
        {text}
      </Text>
    </View>
  );
}

export const HourRow = memo(
  /**
   * An hour with all its figures, or a sunrise or sunset between two hours.
   * @param {{ entry: Entry, reader: Reader, measure: MeasureId, onPlan: (start: { time: number }) => void }} props
   */
  function HourRow({ entry, reader, measure, onPlan }) {
    return entry.kind === 'hour' ? (
      <Hour hour={entry.hour} reader={reader} measure={measure} onPlan={onPlan} />
    ) : (
      <Sun event={entry} reader={reader} />
    );
  },
);

const styles = StyleSheet.create({
  ruled: { paddingVertical: 5, borderTopWidth: 1, borderColor: colors.line },
  cells: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  when: {
    flex: 1.15,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 10,
  },
  tight: { flex: 0.9 },
  cell: { flex: 1 },
  last: { flex: 1.5, alignItems: 'flex-end' },
  right: { textAlign: 'right' },
  sun: { columnGap: 8, paddingVertical: 6 },
});
