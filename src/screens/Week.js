/** @import { Mark } from '../services/weather/notableDays.js' */
/** @import { PlaceView } from './useWeather' */
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { DayRow } from '../components/DayRow';
import { ScreenScroll } from '../components/Screen';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { TextCard } from '../components/TextCard';
import { colors } from '../components/theme';
import { REGENERATE, useText } from '../services/forecast/useText';
import { marksOf } from '../services/weather/notableDays.js';
import { weekOf } from '../services/weather/outlook/week.js';
import { readerOf } from '../services/weather/reader.js';
import { temperatureSpan } from '../services/weather/scales.js';
import { TopicBanners } from './messages';
import { PlaceScreen } from './PlaceScreen';
import { useNavigator } from './routes';
import { useWeather } from './useWeather';

/** @param {{ view: PlaceView }} props */
function Summary({ view }) {
  const text = useText('weekly', view);
  const { regenerate, isRegenerating } = text;
  return (
    <TextCard name="summary" text={text} view={view} minLines={4}>
      <Tap
        onPress={() => regenerate()}
        disabled={isRegenerating}
        aria-busy={isRegenerating}
        style={styles.regenerate}
      >
        <View style={styles.pill}>
          {isRegenerating ? (
            <ActivityIndicator aria-hidden color={colors.text} style={styles.spinner} />
          ) : (
            <RefreshCw size={16} color={colors.text} />
          )}
          <Text variant="pinned">Regenerate</Text>
        </View>
      </Tap>
      <TopicBanners topic={REGENERATE} />
    </TextCard>
  );
}

/** @param {Mark} mark */
const Reason = ({ label, tone, reason }) => (
  <View style={styles.reason}>
    <Badge label={label} tone={tone} />
    <Text variant="caption" style={styles.words}>
      {reason}
    </Text>
  </View>
);

/** @param {{ view: PlaceView }} props */
function Days({ view }) {
  const navigation = useNavigator();
  const week = useMemo(() => weekOf(view.outlook), [view.outlook]);
  const span = temperatureSpan(week);
  if (week.length === 0) {
    return (
      <Card>
        <Text tone="muted">Daily forecast unavailable</Text>
      </Card>
    );
  }
  return (
    <Card role="list" aria-label="Seven days" testID="week" style={styles.days}>
      {week.map((day, index) => {
        const marks = marksOf(day, readerOf(view));
        return (
          <DayRow
            key={day.date}
            day={day}
            span={span}
            view={view}
            hasLineAbove={index > 0}
            alsoSpoken={marks.map(({ label, reason }) => `${label}: ${reason}`)}
            onPress={() => navigation.navigate('Day', { date: day.date })}
          >
            {marks.map((mark) => (
              <Reason key={mark.label} {...mark} />
            ))}
          </DayRow>
        );
      })}
    </Card>
  );
}

export function Week() {
  const weather = useWeather();
  const { view } = weather;
  return (
    <PlaceScreen weather={weather} title="The week">
      {view && (
        <ScreenScroll>
          <Summary key={view.place.id} view={view} />
          <Days view={view} />
        </ScreenScroll>
      )}
    </PlaceScreen>
  );
}

const styles = StyleSheet.create({
  regenerate: { alignSelf: 'flex-start', marginTop: 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 40,
    backgroundColor: colors.card,
  },
  spinner: { width: 16, height: 16 },
  days: { paddingVertical: 6 },
  reason: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingVertical: 3 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
