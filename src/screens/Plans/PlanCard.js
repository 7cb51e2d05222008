/** @import { ComingPlan } from '../../services/weather/plans/coming.js' */
/** @import { Interval } from '../../services/weather/outlook/types.js' */
/** @import { WeatherView } from '../../services/weather/types.js' */
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chart, CHART_PADDING } from '../../components/Chart/Chart';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { Toggle } from '../../components/Toggle';
import { share } from '../../services/device/share';
import { movePlan, removePlan, savePlan } from '../../services/plans/changes';
import { useVerdict } from '../../services/plans/useVerdict';
import { hoursBetween } from '../../services/weather/outlook/hours.js';
import { titleOf } from '../../services/weather/plans/activities.js';
import { movedTo } from '../../services/weather/plans/windows.js';
import { planToShare } from '../../services/weather/shareText.js';
import { formatMoment, HOUR } from '../../services/weather/time.js';
import { PlanSummary } from '../PlanSummary';
import { useNavigator } from '../routes';
import { BetterTime } from './BetterTime';
import { PlanWeek } from './PlanWeek';

/** The chart reaches as far as a better time on the same day can. */
const AROUND = 4 * HOUR;

/** @param {{ window: Interval, view: WeatherView, isForWind: boolean }} props */
function WindowChart({ window, view, isForWind }) {
  const { outlook } = view;
  const hours = useMemo(
    () => hoursBetween(outlook, Math.max(outlook.now, window.start - AROUND), window.end + AROUND),
    [outlook, window.start, window.end],
  );
  return (
    hours.some(({ temp }) => temp !== null) && (
      <View style={styles.chart}>
        <Chart
          title="Around that time"
          hours={hours}
          view={view}
          marked={window}
          measure={isForWind ? 'wind' : 'temp'}
        />
      </View>
    )
  );
}

/** @param {ComingPlan & { isOpen: boolean, onToggle: () => void }} props */
export function PlanCard({ isOpen, onToggle, ...coming }) {
  const { plan, place, window } = coming;
  const navigation = useNavigator();
  const verdict = useVerdict(plan, place);
  const { judged, view, reader } = verdict;
  const title = titleOf(plan);
  const { change } = plan;
  const hasChanged = change?.start === window.start && change.level === judged?.verdict.level;

  return (
    <Card style={styles.card} testID="plan">
      <Tap onPress={onToggle} aria-expanded={isOpen} style={styles.summary}>
        <PlanSummary {...coming} verdict={verdict} />
      </Tap>
      {view && <PlanWeek plan={plan} view={view} />}
      {isOpen && view && <WindowChart window={window} view={view} isForWind={Boolean(judged?.limits.calm)} />}
      {hasChanged && (
        <Text variant="caption" tone="muted">
          Changed at {formatMoment(change.at, reader.now, reader.zone, reader.hour12)}: it was {change.was}
        </Text>
      )}
      {judged && (
        <BetterTime
          judged={judged}
          reader={reader}
          onAdopt={(slot, when) => movePlan(plan, movedTo(plan, judged.window, slot), when)}
        />
      )}
      {isOpen && (
        <View style={styles.tools}>
          <View style={styles.notify}>
            <Toggle
              label={`Tell me if ${title} changes`}
              isOn={plan.notifies}
              onChange={(notifies) => savePlan({ ...plan, notifies }, { before: plan })}
            />
            <Text variant="caption" tone="muted" style={styles.shrink}>
              Tell me if it changes
            </Text>
          </View>
          {judged && view && (
            <IconButton
              icon={Share}
              size={19}
              label={`Share ${title}`}
              onPress={() => share(planToShare(judged, { title, placeName: place.name }, view))}
            />
          )}
          <IconButton
            icon={Pencil}
            size={19}
            label={`Edit ${title}`}
            onPress={() => navigation.navigate('Plan', { id: plan.id })}
          />
          <IconButton
            icon={plan.isPaused ? Play : Pause}
            size={19}
            label={`${plan.isPaused ? 'Resume' : 'Pause'} ${title}`}
            onPress={() => savePlan({ ...plan, isPaused: !plan.isPaused }, { before: plan })}
          />
          <IconButton
            icon={Trash}
            size={19}
            color={colors.alarm}
            label={`Delete ${title}`}
            onPress={() => removePlan(plan)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, backgroundColor: colors.surface },
  summary: { gap: 8 },
  chart: { marginHorizontal: CHART_PADDING - space.gutter },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: -8,
    marginRight: -8,
  },
  notify: { flexGrow: 1, flexShrink: 1, flexBasis: 140, flexDirection: 'row', alignItems: 'center', gap: 8 },
  shrink: { flexShrink: 1 },
});
