/** @import { ComingPlan } from '../../services/weather/plans/coming.js' */
import { StyleSheet } from 'react-native';
import { Tap } from '../../components/Tap';
import { colors, space } from '../../components/theme';
import { usePlans } from '../../services/plans/usePlans';
import { useVerdict } from '../../services/plans/useVerdict';
import { nextPlanOf } from '../../services/weather/plans/coming.js';
import { PlanSummary } from '../PlanSummary';
import { useNavigator } from '../routes';

/** @param {ComingPlan} props */
function PlanLink(props) {
  const navigation = useNavigator();
  const verdict = useVerdict(props.plan, props.place);
  return (
    <Tap
      onPress={() => navigation.navigate('Plans', { planId: props.plan.id })}
      style={styles.card}
      testID="next plan"
    >
      <PlanSummary {...props} verdict={verdict} />
    </Tap>
  );
}

export function NextPlan() {
  const next = nextPlanOf(usePlans().coming ?? []);
  return next && <PlanLink {...next} />;
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingVertical: 14,
    borderRadius: space.radius,
    backgroundColor: colors.card,
  },
});
