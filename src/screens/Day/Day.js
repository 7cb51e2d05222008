import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Message } from '../../components/Message';
import { ScreenScroll } from '../../components/Screen';
import { skyGradient, space } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { KEEP_SIDEWAYS_TOUCH, useSwipe } from '../../components/useSwipe';
import { groupOf } from '../../services/weather/conditions.js';
import { dayName, shortDayName } from '../../services/weather/dayWords.js';
import { dayDetail } from '../../services/weather/outlook/dayDetail.js';
import { datesOf } from '../../services/weather/outlook/days.js';
import { formatDate } from '../../services/weather/time.js';
import { PlaceScreen } from '../PlaceScreen';
import { PlanButton } from '../PlanButton';
import { useMakePlan, useNavigator } from '../routes';
import { useWeather } from '../useWeather';
import { DayForecast } from './DayForecast';

/** The width that a weekday's whole name needs between the header's buttons, at the usual text size. */
const FULL_NAME = 360;

/** @param {{ date?: string }} props Without a date, today. */
export function Day(props) {
  const navigation = useNavigator();
  const makePlan = useMakePlan();
  const weather = useWeather();
  const { view } = weather;
  const outlook = view?.outlook;
  const dates = useMemo(() => (outlook ? datesOf(outlook) : []), [outlook]);
  const date = props.date ?? dates[0];
  const day = useMemo(() => outlook && dayDetail(outlook, date), [outlook, date]);
  const [previous, next] = day ? [dates[dates.indexOf(date) - 1], dates[dates.indexOf(date) + 1]] : [];
  const show = useCallback(
    (/** @type {string} */ other) => navigation.setParams({ date: other }),
    [navigation],
  );
  const scroller = useRef(/** @type {import('react-native').ScrollView | null} */ (null));
  const swipe = useSwipe(previous, next, show);

  const isNarrow = useWindowDimensions().width < FULL_NAME * useFontScale();
  const name = outlook && day ? dayName(day.date, outlook) : '';

  const actions = (
    <>
      {!isNarrow && <PlanButton date={date} />}
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        repeats
        disabled={!previous}
        onPress={() => previous && show(previous)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next day"
        repeats
        disabled={!next}
        onPress={() => next && show(next)}
      />
    </>
  );

  return (
    <PlaceScreen
      weather={weather}
      title={day ? `${isNarrow ? shortDayName(name) : name} ${formatDate(date, 'short')}` : 'Day'}
      sky={day && skyGradient(groupOf(day.condition), day.isDay, day.isDay ? 'day' : 'night')}
      actions={day && actions}
      ahead={day && day.daysAhead > 1 ? `in ${day.daysAhead} days` : undefined}
    >
      <ScreenScroll ref={scroller}>
        {view && day ? (
          <View style={[styles.day, KEEP_SIDEWAYS_TOUCH]} testID="day" {...swipe}>
            <DayForecast
              day={day}
              view={view}
              scrollTo={(y) => scroller.current?.scrollTo({ y, animated: false })}
            />
            {isNarrow && <Button label="Make a plan" onPress={() => makePlan({ date })} quiet />}
          </View>
        ) : (
          <Message icon={CalendarX} title="That day is not in the forecast">
            {dates.length > 0 && <Button label="Show today" onPress={() => show(dates[0])} quiet />}
          </Message>
        )}
      </ScreenScroll>
    </PlaceScreen>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.gap },
});
