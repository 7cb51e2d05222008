/** @import { Place } from '../../services/contract/places.js' */
/** @import { Asked } from './Answer' */
import { useMemo } from 'react';
import { usePreferences } from '../../services/account/settings';
import { useWholeForecasts } from '../../services/forecast/useForecast';
import { useOverviews } from '../../services/forecast/useOverviews';
import { useCover } from '../../services/questions/useSubjects';
import { useNow } from '../../services/useNow';
import { outlookOver } from '../../services/weather/outlook/outlook.js';
import { answerOf } from '../../services/weather/questions/answer.js';
import { Answer, Said } from './Answer';

/**
 * An answer about all saved places. As in Places, it starts from their brief forecasts.
 * @param {Asked & { places: Place[] }} props
 */
export function Everywhere({ places, ...asked }) {
  const now = useNow();
  const preferences = usePreferences();
  const { overviews, isIncomplete } = useOverviews(places, now);
  const coverOf = useCover(places);
  const [start, end] = [asked.parts.at(0)?.start ?? now, asked.parts.at(-1)?.end ?? now];
  const known = useMemo(
    () =>
      overviews.flatMap(({ place, snapshot, ...data }) =>
        snapshot
          ? {
              place,
              name: place.name,
              id: place.id,
              outlook: outlookOver({ snapshot, ...data }, now, {
                start: Math.max(start, now),
                end: Math.max(end, now),
              }),
            }
          : [],
      ),
    [overviews, now, start, end],
  );
  const subjects = known.map((each) => ({ ...each, cover: coverOf(each.place) }));
  // A brief forecast can hide heat or unstable air, so no place leads until it has its whole one.
  const leaders =
    subjects.length > 0 ? (answerOf(asked.turn.query, subjects, { preferences }).rows ?? []).slice(0, 3) : [];
  const unsettled = subjects.filter(
    ({ id, outlook }) => outlook.isBrief && leaders.some(({ placeId }) => placeId === id),
  );
  const failed = useWholeForecasts(unsettled.map(({ place }) => place)).some(({ error }) => error);

  if (subjects.length === 0 && isIncomplete)
    return <Said text="This phone has no forecasts to compare, and could not fetch them." />;
  if (
    subjects.length === 0 ||
    (subjects.length < places.length && !isIncomplete) ||
    (unsettled.length > 0 && !failed)
  )
    return <Said text="Comparing your places…" />;
  const lacking = [
    subjects.length < places.length && 'Places without a forecast are left out.',
    unsettled.length > 0 && 'Heat, air and storm risk could not be checked.',
  ];
  return <Answer {...asked} subjects={subjects} remarks={lacking.flatMap((each) => each || [])} />;
}
