/** @import { ViewToken } from '@shopify/flash-list' */
/** @import { MeasureId } from '../../services/weather/measures.js' */
/** @import { WeatherView } from '../../services/weather/types.js' */
/** @import { Item } from './items' */
import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { CHART_PADDING, MeasureChart } from '../../components/Chart/Chart';
import { Chips } from '../../components/Chips';
import { HourRow } from '../../components/HourRow';
import { Message } from '../../components/Message';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { dayName, shortDayName } from '../../services/weather/dayWords.js';
import { hoursOf, hoursOfDate } from '../../services/weather/outlook/hours.js';
import { readerOf } from '../../services/weather/reader.js';
import { formatDate, localDate } from '../../services/weather/time.js';
import { useMakePlan } from '../routes';
import { DayHeader } from './DayHeader';
import { indexAt, itemsOf } from './items';

/** From this height on, at the usual text size, the chart stays above the list. Else each day's is in the list. */
const TALL = 780;

/** The least that each is high: what stands above the list with and without the chart, and an hour's row. */
const LEAST = { withChart: 400, withoutChart: 150, row: 50 };

/** By itself the list draws its first rows two at a time, and lays the screen out again for each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };

const AT_THE_TOP = { itemVisiblePercentThreshold: 10, minimumViewTime: 0 };

/** @param {{ date: string, view: WeatherView, measure: MeasureId, onMeasure: (id: MeasureId) => void }} props */
function DayChart({ date, view, ...choice }) {
  const { outlook } = view;
  const isToday = date === localDate(outlook.now, outlook.zone);
  const hours = useMemo(
    () => (isToday ? hoursOf(outlook, 24) : hoursOfDate(outlook, date)),
    [outlook, date, isToday],
  );
  const title = isToday ? 'Next 24 hours' : 'Through the day';
  return hours.length > 0 && <MeasureChart title={title} hours={hours} view={view} {...choice} />;
}

/** @param {{ view: WeatherView, opensAt: number, opensWith: MeasureId }} props */
export function HourList({ view, opensAt, opensWith }) {
  const { outlook } = view;
  const [measure, setMeasure] = useState(opensWith);
  const { height } = useWindowDimensions();
  const isTall = height >= TALL * useFontScale();
  const { bottom } = useSafeAreaInsets();
  const reader = useMemo(() => readerOf(view), [view]);
  const items = useMemo(() => itemsOf(outlook, !isTall), [outlook, isTall]);
  const [opening, setOpening] = useState(() => ({ count: 0, index: indexAt(items, opensAt) }));
  const [dateAtTop, setDateAtTop] = useState(items[opening.index]?.under);

  const onViewableItemsChanged = useCallback(
    (/** @type {{ viewableItems: ViewToken<Item>[] }} */ { viewableItems }) => {
      if (viewableItems.length) setDateAtTop(viewableItems[0].item.under);
    },
    [],
  );

  // Scrolling to a far row lands on an estimate of where it is. Opening the list anew at that row is exact.
  const jumpTo = useCallback(
    (/** @type {string} */ date) => {
      setOpening(({ count }) => ({
        count: count + 1,
        index: items.findIndex(({ under }) => under === date),
      }));
      setDateAtTop(date);
    },
    [items],
  );

  const makePlan = useMakePlan();
  const renderItem = useCallback(
    (/** @type {{ item: Item }} */ { item }) => (
      <View role={item.type === 'row' ? undefined : 'listitem'} style={styles[item.type]}>
        {item.type === 'row' && (
          <HourRow entry={item.entry} reader={reader} measure={measure} onPlan={makePlan} />
        )}
        {item.type === 'day' && <DayHeader date={item.date} view={view} />}
        {item.type === 'chart' && (
          <DayChart date={item.date} view={view} measure={measure} onMeasure={setMeasure} />
        )}
      </View>
    ),
    [reader, view, measure, makePlan],
  );

  const dates = [...new Set(items.map(({ date }) => date))];
  const lastDay = items.filter(({ under, type }) => under === dates.at(-1) && type === 'row');
  // So that the last day can reach the top too, however few hours it has.
  const listHeight = height - (isTall ? LEAST.withChart : LEAST.withoutChart);
  const room = Math.max(0, listHeight - (lastDay.length - 2) * LEAST.row);
  const footer = useMemo(
    () => (
      <View
        role="listitem"
        style={[styles.footer, { minHeight: room, paddingBottom: bottom + space.gutter }]}
      >
        <Text variant="caption" tone="muted">
          For later hours, open a day.
        </Text>
      </View>
    ),
    [room, bottom],
  );

  if (items.length === 0) return <Message icon={CloudOff} title="Hourly forecast unavailable" />;
  // The day at the top is gone once midnight has passed.
  const date = dates.includes(dateAtTop) ? dateAtTop : dates[0];
  const choices = dates.map((id) => {
    const name = dayName(id, outlook);
    const short = shortDayName(name);
    return { id, name: short, spoken: `${short}, ${formatDate(id)}` };
  });

  return (
    <>
      <View style={styles.chips}>
        <Chips isOnSky label="Days" choices={choices} selectedId={date} onSelect={jumpTo} />
      </View>
      {isTall && (
        <Card style={styles.pinned}>
          <DayChart date={date} view={view} measure={measure} onMeasure={setMeasure} />
        </Card>
      )}
      <Card style={styles.panel}>
        <View style={styles.row}>
          <DayHeader date={date} view={view} testID="day at top" />
        </View>
        <FlashList
          key={opening.count}
          testID="hourly"
          role="list"
          aria-label="Hours"
          tabIndex={0}
          data={items}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          initialScrollIndex={opening.index || undefined}
          drawDistance={150}
          overrideProps={FIRST_DRAW}
          viewabilityConfig={AT_THE_TOP}
          onViewableItemsChanged={onViewableItemsChanged}
          ListFooterComponent={footer}
        />
      </Card>
    </>
  );
}

/** @param {Item} item */
const keyOf = ({ key }) => key;

/** @param {Item} item */
const typeOf = (item) => (item.type === 'row' ? item.entry.kind : item.type);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', marginBottom: 4 },
  pinned: {
    marginHorizontal: space.gutter,
    marginBottom: space.gap,
    padding: CHART_PADDING,
    paddingBottom: 8,
  },
  panel: {
    flex: 1,
    marginHorizontal: space.gutter,
    padding: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    overflow: 'hidden',
  },
  row: { paddingHorizontal: space.gutter },
  day: { paddingHorizontal: space.gutter, backgroundColor: colors.card },
  chart: { padding: CHART_PADDING },
  footer: { padding: space.gutter },
});
