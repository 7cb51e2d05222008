/** @import { ComingPlan } from '../services/weather/plans/coming.js' */
/** @import { useVerdict } from '../services/plans/useVerdict' */
import { useMemo } from 'react';
import { PlanHeading } from '../components/PlanHeading';
import { Text } from '../components/Text';
import { usePhoneOffset } from '../services/account/settings';
import { useChange } from '../services/forecast/useSeen';
import { lookOfWindow } from '../services/weather/looks.js';
import { titleOf } from '../services/weather/plans/activities.js';
import { describeNearLimit } from '../services/weather/plans/nearLimit.js';
import { isSameTurn } from '../services/weather/plans/windows.js';
import {
  formatPlanWindow,
  formatWeekdays,
  reasonOf,
  VERDICT_NAMES,
} from '../services/weather/plans/words.js';
import { localTimeMark } from '../services/weather/spanWords.js';
import { formatClock, formatMoment } from '../services/weather/time.js';

/**
 * A plan with its verdict and the reason, as Home, Plans and the form all show it.
 * @param {ComingPlan & { verdict: ReturnType<typeof useVerdict>, isDraft?: boolean }} props
 */
export function PlanSummary({
  plan,
  place,
  window: planned,
  verdict: { judged, view, reader, oldSince, hasFailed },
  isDraft = false,
}) {
  const { now, zone, hour12 } = reader;
  // The forecast can know the place's zone better than the plan yet does.
  const window = judged?.window ?? planned;
  const mark = localTimeMark(zone, { now, ownOffset: usePhoneOffset() });
  const isMoved = plan.moves.some((move) => isSameTurn(move, window));
  const caption = [
    place.name,
    `${window.isBack ? 'way back ' : ''}${formatPlanWindow(window, reader)}${mark}`,
    !plan.date && (isMoved ? 'moved this once' : formatWeekdays(plan.weekdays)),
  ];
  const level = judged?.verdict.level ?? (hasFailed ? 'unknown' : undefined);
  const waiting = hasFailed
    ? 'There is no forecast for this place on the phone yet.'
    : 'Checking the forecast…';
  const outlook = isDraft ? null : view?.outlook;
  const looks = useMemo(
    () => (outlook && judged ? [lookOfWindow(outlook, judged.window)] : []),
    [outlook, judged],
  );
  const remarks = [
    useChange(place, looks, view),
    judged && view && !judged.isEarly && describeNearLimit(view.outlook, judged, reader),
  ].filter(Boolean);
  const notes = [
    judged?.isEarly && level !== 'tooEarly' && 'Early outlook, so this may well change',
    oldSince && `Forecast from ${formatMoment(oldSince, now, zone, hour12)}`,
  ].filter(Boolean);

  return (
    <>
      <PlanHeading
        {...plan}
        title={titleOf(plan)}
        caption={caption.filter(Boolean).join(' · ')}
        level={level}
      />
      {!plan.isPaused && <Text variant="small">{judged ? reasonOf(judged.verdict, reader) : waiting}</Text>}
      {judged?.wayBack && !plan.isPaused && (
        <Text variant="small" tone="sun" testID="way back">
          The way back at {formatClock(judged.wayBack.window.start, zone, hour12)} is{' '}
          {VERDICT_NAMES[judged.wayBack.verdict.level]}. {reasonOf(judged.wayBack.verdict, reader)}
        </Text>
      )}
      {remarks.length > 0 && (
        <Text variant="caption" tone="muted" testID="remarks">
          {remarks.join(' ')}
        </Text>
      )}
      {notes.length > 0 && (
        <Text variant="caption" tone="muted">
          {notes.join(' · ')}
        </Text>
      )}
    </>
  );
}
