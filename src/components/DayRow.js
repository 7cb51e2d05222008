/** @import { ReactNode } from 'react' */
/** @import { Day } from '../services/weather/outlook/days.js' */
/** @import { WeatherView } from '../services/weather/types.js' */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  dangersOf,
  dateChoice,
  dayFigures,
  dayName,
  shortDayName,
  sureAmountOf,
} from '../services/weather/dayWords.js';
import { chanceText, sentence, spokenTemp } from '../services/weather/periodWords.js';
import { formatDate, localDate } from '../services/weather/time.js';
import { formatTemp } from '../services/weather/units.js';
import { RangeBar } from './ScaleBar';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors } from './theme';
import { useFontScale } from './typeface';
import { WeatherIcon } from './WeatherIcon';

/** The width that one line of a day needs at the usual text size. */
const ONE_LINE = 315;

/**
 * One day of a list. It is the same on every screen, so that no two can disagree.
 * @param {object} props
 * @param {Day} props.day
 * @param {import('./ScaleBar').SharedSpan} props.span The temperatures that the bars of the list share.
 * @param {WeatherView} props.view
 * @param {() => void} props.onPress
 * @param {boolean} [props.hasLineAbove]
 * @param {boolean} [props.isCompact] It leaves the date and harmless figures to the day's own screen.
 * @param {string[]} [props.alsoSpoken] What the children say.
 * @param {ReactNode} [props.children]
 */
export function DayRow({
  day,
  span,
  view,
  onPress,
  hasLineAbove = true,
  isCompact = false,
  alsoSpoken = [],
  children,
}) {
  const { outlook, preferences } = view;
  const scale = useFontScale();
  const isStacked = useWindowDimensions().width < ONE_LINE * scale;
  const name = dayName(day.date, outlook);
  const isToday = name === 'Today';
  const shortDate = dateChoice(day.date, localDate(outlook.now, outlook.zone))
    .name.split(' ')
    .slice(0, 2)
    .join(' ');
  const figures = dayFigures(day, preferences);
  // A list that marks its days names them itself.
  const dangers = children ? [] : dangersOf(day, preferences);
  const temperatures = [
    `low ${spokenTemp(day.low, preferences)}`,
    `high ${spokenTemp(day.high, preferences)}`,
  ];
  const label = sentence(`${name}, ${formatDate(day.date)}`, day, [...temperatures, ...figures, ...dangers]);

  return (
    <View role="listitem" style={hasLineAbove && styles.ruled}>
      <Tap onPress={onPress} style={styles.day}>
        <View role="img" aria-label={[label, ...alsoSpoken].join('. ')}>
          <View style={!isStacked && styles.row}>
            <View style={{ minWidth: (isCompact ? 56 : 54) * Math.min(scale, 3) }}>
              <Text variant="strong">{isCompact ? shortDate : shortDayName(name)}</Text>
              {!isCompact && (
                <Text variant="caption" tone="muted">
                  {formatDate(day.date, 'short')}
                </Text>
              )}
            </View>
            <View style={!isStacked && styles.grow}>
              <View style={[styles.row, isStacked && styles.wrapping]}>
                <WeatherIcon condition={day.condition} isDay={day.isDay} size={22} />
                <Text variant="label" tone="water" style={{ minWidth: (isCompact ? 50 : 36) * scale }}>
                  {(isCompact && sureAmountOf(day, preferences)) || chanceText(day.chance)}
                </Text>
                {isStacked && <View style={styles.lineBreak} />}
                <Text tone="muted" style={[styles.figure, !isStacked && { width: 38 * scale }]}>
                  {formatTemp(day.low, preferences)}
                </Text>
                <RangeBar
                  low={day.low}
                  high={day.high}
                  span={span}
                  current={isToday ? outlook.present.temp : null}
                />
                <Text style={[styles.figure, !isStacked && { width: 38 * scale }]}>
                  {formatTemp(day.high, preferences)}
                </Text>
              </View>
              {dangers.length > 0 && (
                <View style={styles.row}>
                  <TriangleAlert size={14} color={colors.alarm} />
                  <Text variant="label" tone="alarm" style={styles.grow}>
                    {dangers.join(' · ')}
                  </Text>
                </View>
              )}
              {!isCompact && figures.length > 0 && (
                <Text variant="caption" tone="muted">
                  {figures.join(' · ')}
                </Text>
              )}
            </View>
          </View>
          {children}
        </View>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  day: { paddingVertical: 6 },
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  lineBreak: { width: '100%' },
  figure: { textAlign: 'right' },
});
