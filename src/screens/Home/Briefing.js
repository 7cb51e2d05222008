/** @import { ComingPlan } from '../../services/plans/usePlans' */
/** @import { PlaceView } from '../useWeather' */
import { useMemo } from 'react';
import { Text } from '../../components/Text';
import { TextCard } from '../../components/TextCard';
import { useText } from '../../services/forecast/useText';
import { usePlans } from '../../services/plans/usePlans';
import { useVerdict } from '../../services/plans/useVerdict';
import { otherPlansOf, planSentence } from '../../services/weather/statements/otherPlans.js';

/** @param {Omit<ComingPlan, 'window'> & { isElsewhere: boolean }} props */
function OtherPlan({ plan, place, isElsewhere }) {
  const { judged, view } = useVerdict(plan, place);
  const sentence = judged && view && planSentence(judged, view, isElsewhere ? place.name : null);
  return Boolean(sentence) && <Text>{sentence}</Text>;
}

/** @param {{ view: PlaceView }} props */
export function Briefing({ view }) {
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
    <TextCard name="briefing" text={text} view={view} minLines={others.length ? 1 : 3}>
      {others.map(({ of }) => (
        <OtherPlan key={of.plan.id} {...of} isElsewhere={of.place.id !== id} />
      ))}
    </TextCard>
  );
}
