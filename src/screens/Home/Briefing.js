/** @import { ComingPlan } from '../../services/weather/plans/coming.js' */
/** @import { PlaceView } from '../useWeather' */
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { TextCard } from '../../components/TextCard';
import { colors } from '../../components/theme';
import { useText } from '../../services/forecast/useText';
import { usePlans } from '../../services/plans/usePlans';
import { useVerdict } from '../../services/plans/useVerdict';
import { otherPlansOf, planSentence } from '../../services/weather/statements/otherPlans.js';
import { useNavigator } from '../routes';

/** @param {Omit<ComingPlan, 'window'> & { isElsewhere: boolean }} props */
function OtherPlan({ plan, place, isElsewhere }) {
  const { judged, view } = useVerdict(plan, place);
  const sentence = judged && view && planSentence(judged, view, isElsewhere ? place.name : null);
  return Boolean(sentence) && <Text>{sentence}</Text>;
}

/** @param {{ view: PlaceView }} props */
export function Briefing({ view }) {
  const navigation = useNavigator();
  const { coming } = usePlans();
  const { id } = view.place;
  const plans = useMemo(() => coming?.flatMap(({ plan }) => (plan.placeId === id ? plan : [])), [coming, id]);
  const others = otherPlansOf(
    coming?.map(({ plan, place }) => ({ ...plan, of: { plan, place } })) ?? [],
    id,
    view.outlook.now,
  );
  const text = useText('briefing', view, { plans });
  return (
    <TextCard name="briefing" text={text} view={view} minLines={others.length ? 1 : 2}>
      {others.map(({ of }) => (
        <OtherPlan key={of.plan.id} {...of} isElsewhere={of.place.id !== id} />
      ))}
      <Tap onPress={() => navigation.navigate('Ask')} style={styles.ask} testID="ask">
        <Sparkles size={18} color={colors.sun} />
        <Text tone="muted" style={styles.shrink}>
          Ask about the weather
        </Text>
      </Tap>
    </TextCard>
  );
}

const styles = StyleSheet.create({
  ask: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    marginTop: 4,
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: colors.card,
  },
  shrink: { flexShrink: 1 },
});
