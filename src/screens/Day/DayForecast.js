/** @import { DayDetail } from '../../services/weather/outlook/dayDetail.js' */
/** @import { MeasureId } from '../../services/weather/measures.js' */
/** @import { PlaceView } from '../useWeather' */
import Share from 'lucide-react-native/icons/share';
import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { CHART_PADDING, MeasureChart } from '../../components/Chart/Chart';
import { HourRow } from '../../components/HourRow';
import { Later } from '../../components/Later';
import { Sky } from '../../components/Sky';
import { Text } from '../../components/Text';
import { TextCard } from '../../components/TextCard';
import { share } from '../../services/device/share';
import { useText } from '../../services/forecast/useText';
import { bandOf, describeRanges } from '../../services/weather/blend/sureness.js';
import { describeDay } from '../../services/weather/dayWords.js';
import { phaseAt } from '../../services/weather/moon.js';
import { withSunEvents } from '../../services/weather/outlook/hourList.js';
import { hoursOfDate } from '../../services/weather/outlook/hours.js';
import { spokenTemp } from '../../services/weather/periodWords.js';
import { readerOf } from '../../services/weather/reader.js';
import { dayToShare } from '../../services/weather/shareText.js';
import { formatTemp } from '../../services/weather/units.js';
import { useMakePlan } from '../routes';
import { DayTiles } from './DayTiles';
import { Models } from './Models';
import { WhatChanged } from './WhatChanged';

/** @typedef {{ day: DayDetail, view: PlaceView }} Props */

/** @param {Props} props */
function Top({ day, view }) {
  const { preferences } = view;
  const notes = [
    describeRanges(view.outlook, day, preferences),
    day.daysAhead === 0 && 'Sky, rain and wind are for the rest of today',
  ].flatMap((note) => note || []);
  return (
    <View style={styles.top} testID="top">
      <View style={styles.row}>
        <Text
          variant="display"
          role="img"
          aria-label={`High ${spokenTemp(day.high, preferences)}, low ${spokenTemp(day.low, preferences)}`}
        >
          {formatTemp(day.high, preferences)}
          <Text variant="figure" tone="muted" style={styles.low}>
            {' / '}
            {formatTemp(day.low, preferences)}
          </Text>
        </Text>
        {day.condition && (
          <Sky
            condition={day.condition}
            isDay={day.isDay}
            phase={phaseAt(day.rest.end)}
            isSouth={view.place.lat < 0}
            width={110}
          />
        )}
      </View>
      <View style={styles.told}>
        <View style={styles.words}>
          <Text variant="heading">{describeDay(day, readerOf(view))}</Text>
          {notes.map((note) => (
            <Text key={note} variant="small" tone="muted">
              {note}
            </Text>
          ))}
        </View>
        <IconButton
          icon={Share}
          label="Share this day"
          onPress={() => share(dayToShare(day, view.place.name, view))}
        />
      </View>
    </View>
  );
}

/** @param {Props} props */
function Note({ day, view }) {
  return <TextCard name="note" text={useText('day', view, { date: day.date })} view={view} minLines={2} />;
}

const Hours = memo(
  /** @param {{ hours: ReturnType<typeof hoursOfDate>, view: PlaceView, measure: MeasureId }} props */
  function Hours({ hours, view, measure }) {
    const reader = readerOf(view);
    const makePlan = useMakePlan();
    const ahead = hours.filter(({ start }) => start >= reader.now);
    return (
      <Card style={styles.hours} testID="day hours">
        <View role="list" aria-label="Hours" style={styles.list}>
          {withSunEvents(view.outlook, ahead).map((entry, index) => (
            // By position, so that another day reuses these rows.
            <HourRow key={index} entry={entry} reader={reader} measure={measure} onPlan={makePlan} />
          ))}
        </View>
      </Card>
    );
  },
);

/** @param {Props & { scrollTo: (y: number) => void }} props */
export function DayForecast({ day, view, scrollTo }) {
  const [measure, setMeasure] = useState(/** @type {MeasureId} */ ('temp'));
  const chartTop = useRef(0);
  const hours = useMemo(() => hoursOfDate(view.outlook, day.date), [view.outlook, day.date]);
  const band = useMemo(() => bandOf(view.outlook, day), [view.outlook, day]);
  const hasHours = hours.some(({ temp, condition }) => temp !== null || condition !== null);

  /** @param {MeasureId} id */
  function showChart(id) {
    setMeasure(id);
    scrollTo(chartTop.current);
  }

  return (
    <>
      <Top day={day} view={view} />
      <Note key={day.date} day={day} view={view} />
      {hasHours && (
        <Card style={styles.chart} onLayout={({ nativeEvent }) => (chartTop.current = nativeEvent.layout.y)}>
          <MeasureChart
            title="Through the day"
            hours={hours}
            view={view}
            band={band}
            measure={measure}
            onMeasure={setMeasure}
          />
        </Card>
      )}
      <Models day={day} view={view} />
      <WhatChanged day={day} view={view} />
      <Later>
        <DayTiles
          day={day}
          hours={hours}
          reader={readerOf(view)}
          onChart={hasHours ? showChart : undefined}
        />
        {hasHours && <Hours hours={hours} view={view} measure={measure} />}
      </Later>
      {!hasHours && (
        <Card>
          <Text tone="muted">There is no forecast by the hour for this day yet.</Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: 2, paddingHorizontal: 8, paddingBottom: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  told: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -8 },
  words: { flex: 1, gap: 2 },
  low: { fontWeight: '300', letterSpacing: 0 },
  chart: { padding: CHART_PADDING, paddingBottom: 8 },
  hours: { paddingVertical: 0, paddingBottom: 4, overflow: 'hidden' },
  // Hides the line above the first row.
  list: { marginTop: -1 },
});
