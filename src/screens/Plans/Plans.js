/** @import { ScrollView } from 'react-native' */
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, SourceBanner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Message } from '../../components/Message';
import { PlanHeading } from '../../components/PlanHeading';
import { Header, Screen, ScreenScroll } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { usePreferences } from '../../services/account/settings';
import { kindOf } from '../../services/api';
import { MAX_PLANS } from '../../services/contract/limits.js';
import { useSources } from '../../services/forecast/useForecast';
import { usePlans } from '../../services/plans/usePlans';
import { capitalised } from '../../services/weather/findingWords.js';
import { formatWeekdays } from '../../services/weather/plans/words.js';
import { formatHour, zoneOfOffset } from '../../services/weather/time.js';
import { PushesOffBanner } from '../pushParts';
import { useGoBack, useNavigator } from '../routes';
import { STARTERS } from './drafts';
import { PlanCard } from './PlanCard';

/** Enough plans to fill a tall phone. */
const FIRST_DRAWN = 6;

function Starters() {
  const navigation = useNavigator();
  const { hour12 } = usePreferences();
  const clock = (/** @type {string} */ time) =>
    formatHour(Date.parse(`1970-01-01T${time}Z`), zoneOfOffset(0), hour12);
  return (
    <>
      <Message
        icon={CalendarCheck}
        title="Will your plan work?"
        text="Say what and when. We say how it looks, and find a better time if there is one."
      />
      {STARTERS.map(({ activity, name, weekdays, from, to }, starter) => (
        <Tap key={name} onPress={() => navigation.navigate('Plan', { starter })} style={styles.starter}>
          <PlanHeading
            activity={activity}
            title={name}
            caption={`${capitalised(formatWeekdays(weekdays))} · ${clock(from)}–${clock(to)}`}
          />
        </Tap>
      ))}
      <Button label="Make your own" onPress={() => navigation.navigate('Plan')} />
    </>
  );
}

/** @param {{ planId?: string }} props The plan that stands open. Without one it is the first, and with an empty one none. */
export function Plans({ planId }) {
  const navigation = useNavigator();
  const goBack = useGoBack();
  const { coming, error, refetch } = usePlans();
  const sources = useSources(coming?.map(({ place }) => place) ?? []);
  const openId = planId ?? coming?.[0]?.plan.id;
  // Each verdict needs its place's outlook, so the screen does not wait for the plans that are out of sight.
  const drawn = useDeferredValue(MAX_PLANS, planId ? MAX_PLANS : FIRST_DRAWN);
  const cause = kindOf(error) === 'offline' ? 'No connection' : 'The service is not answering';
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);

  // A plan that was opened from elsewhere is brought into view. One that was tapped here is in view already.
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const layout = useRef({ tapped: '', tops: /** @type {Record<string, number>} */ ({}) });
  function reveal() {
    const { tapped, tops } = layout.current;
    if (planId && planId !== tapped && planId in tops)
      scroller.current?.scrollTo({ y: tops[planId], animated: false });
  }
  useEffect(reveal, [planId]);

  /** @param {string} id */
  function toggle(id) {
    layout.current.tapped = id;
    navigation.setParams({ planId: id === openId ? '' : id });
  }

  return (
    <Screen>
      <Header title="Plans" onBack={goBack}>
        <IconButton icon={Plus} size={26} label="Make a plan" onPress={() => navigation.navigate('Plan')} />
      </Header>
      <SourceBanner sources={sources} />
      <ScreenScroll ref={scroller}>
        {coming?.some(({ plan }) => plan.notifies) && <PushesOffBanner />}
        {coming && error && (
          <Banner
            message={`${cause}. These are the plans that this phone last had.`}
            action={{ label: 'Retry', onPress: refetch }}
          />
        )}
        {!coming && !error && <Message title="Loading plans" />}
        {!coming && error && (
          <Message icon={CloudOff} title={cause} text="Your plans could not be loaded." isFailure>
            <Button label="Retry" onPress={refetch} quiet />
          </Message>
        )}
        {coming?.length === 0 && <Starters />}
        {coming?.slice(0, drawn).map((each) => (
          <View
            key={each.plan.id}
            onLayout={({ nativeEvent }) => {
              layout.current.tops[each.plan.id] = nativeEvent.layout.y;
              if (each.plan.id === planId) reveal();
            }}
          >
            <PlanCard {...each} isOpen={each.plan.id === openId} onToggle={() => toggle(each.plan.id)} />
          </View>
        ))}
        {Boolean(coming?.length) && (
          <Text variant="caption" tone="muted" style={styles.count}>
            {coming?.length} of {MAX_PLANS} plans
          </Text>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  starter: { padding: space.gutter, borderRadius: space.radius, backgroundColor: colors.surface },
  // Room for a notice, which would otherwise cover the last plan's buttons.
  count: { textAlign: 'center', paddingBottom: 96 },
});
