/** @import { NavigationAction } from '@react-navigation/native' */
/** @import { Place } from '../../services/contract/places.js' */
/** @import { Activity, Plan } from '../../services/contract/plans.js' */
/** @import { Routes } from '../routes' */
import { usePreventRemove } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, SourceBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Message } from '../../components/Message';
import { Options } from '../../components/Options';
import { Prompt } from '../../components/Paper';
import { ACTIVITY_ICONS } from '../../components/PlanHeading';
import { Header, Screen, ScreenScroll, useContentStyle } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { colors, space } from '../../components/theme';
import { usePhoneOffset } from '../../services/account/settings';
import { useIsPending } from '../../services/changes';
import { MAX_PLANS, PLAN_LIMIT_MESSAGE } from '../../services/contract/limits.js';
import { useForecast } from '../../services/forecast/useForecast';
import { distinctName } from '../../services/places/labels';
import { usePlaces } from '../../services/places/usePlaces';
import { changeOf, isChanged, savePlan } from '../../services/plans/changes';
import { usePlans } from '../../services/plans/usePlans';
import { useVerdict } from '../../services/plans/useVerdict';
import { useNow } from '../../services/useNow';
import { ACTIVITIES } from '../../services/weather/plans/activities.js';
import { movedTo, nextWindow, planProblem } from '../../services/weather/plans/windows.js';
import { zoneOfOffset } from '../../services/weather/time.js';
import { useTopic } from '../messages';
import { PlanSummary } from '../PlanSummary';
import { useGoBack, useNavigator } from '../routes';
import { usePlaceInView } from '../useWeather';
import { BetterTime } from './BetterTime';
import { Directions } from './Directions';
import { newPlan, withActivity } from './drafts';
import { Label } from './Label';
import { Limits } from './Limits';
import { Schedule } from './Schedule';

const ACTIVITY_OPTIONS = /** @type {Activity[]} */ (Object.keys(ACTIVITIES)).map((value) => ({
  value,
  name: ACTIVITIES[value].name,
  icon: ACTIVITY_ICONS[value],
}));

/**
 * Asks before a change is lost to Back.
 * @param {{ isNeeded: boolean }} props
 */
function DiscardPrompt({ isNeeded }) {
  const navigation = useNavigator();
  const [leaving, setLeaving] = useState(/** @type {NavigationAction | null} */ (null));
  usePreventRemove(isNeeded, ({ data }) => setLeaving(data.action));
  const stay = () => setLeaving(null);
  return (
    leaving && (
      <Prompt
        visible
        title="Discard your changes?"
        onDismiss={stay}
        actions={[
          { label: 'Keep editing', onPress: stay },
          { label: 'Discard', onPress: () => navigation.dispatch(leaving), destructive: true },
        ]}
      />
    )
  );
}

/** @param {{ initial: () => Plan, places: Place[], others: number, exists: boolean }} props `others` counts the user's other plans. */
function Form({ initial, places, others, exists }) {
  const navigation = useNavigator();
  const [original] = useState(initial);
  const [draft, setDraft] = useState(original);
  const [isSaved, setSaved] = useState(false);
  const place = places.find(({ id }) => id === draft.placeId) ?? places[0];
  // A paused plan is judged here too, so that its user can see what they are changing.
  const verdict = useVerdict(
    useMemo(() => ({ ...draft, isPaused: false }), [draft]),
    place,
  );
  const { judged, reader, view } = verdict;
  const plan = { ...draft, placeId: place.id, zone: reader.zone };
  const problem = planProblem(plan, reader.zone, reader.now);
  const window = (problem === null || problem.field === 'name') && nextWindow(plan, reader.zone, reader.now);
  const isSaving = useIsPending(changeOf(plan));
  const failure = useTopic(changeOf(plan)).at(-1)?.text;
  const trouble = failure ?? (others >= MAX_PLANS && PLAN_LIMIT_MESSAGE);
  const change = (/** @type {Partial<Plan>} */ changes) => setDraft({ ...draft, ...changes });

  useEffect(() => {
    if (!isSaved) return;
    // Plans is under this screen, or takes its place if the plan was begun from a day or an hour.
    navigation.popTo('Plans', { planId: draft.id });
  }, [isSaved, navigation, draft.id]);

  return (
    <>
      <SourceBanner sources={[view?.outlook.source]} />
      <ScreenScroll>
        <View>
          <Label title="What" />
          <Options
            label="Activity"
            role="radio"
            options={ACTIVITY_OPTIONS}
            chosen={[plan.activity]}
            onPress={(activity) => setDraft(withActivity(draft, activity))}
          />
          {places.length > 1 && (
            <>
              <Label title="Where" />
              <View style={styles.edgeToEdge}>
                <Chips
                  label="Place"
                  choices={places.map((each) => ({ id: each.id, name: distinctName(each, places, true) }))}
                  selectedId={place.id}
                  onSelect={(placeId) => change({ placeId })}
                />
              </View>
            </>
          )}
          <Label title="When" />
          <Schedule plan={plan} reader={reader} problem={problem} onChange={change} />
        </View>
        {window && (
          <Card style={styles.preview} testID="preview">
            <PlanSummary
              plan={{ ...plan, name: '', isPaused: false }}
              place={place}
              window={window}
              verdict={verdict}
              isDraft
            />
            {judged && (
              <BetterTime
                judged={judged}
                reader={reader}
                onAdopt={(slot) => change(movedTo(draft, window, slot))}
              />
            )}
          </Card>
        )}
        <View>
          <Directions plan={plan} onChange={change} />
        </View>
        <Limits plan={plan} preferences={reader} onChange={change} />
        <TextField
          label="Name (optional)"
          value={plan.name}
          onChangeText={(name) => change({ name: name.replace(/\s/g, ' ') })}
          placeholder={ACTIVITIES[plan.activity].name}
          error={problem?.field === 'name' && problem.message}
        />
      </ScreenScroll>
      <View style={[useContentStyle(), styles.below]}>
        {trouble && trouble !== problem?.message && <Banner message={trouble} />}
        <Button
          label="Save plan"
          busy={isSaving}
          disabled={problem !== null}
          onPress={() =>
            savePlan(plan, { before: exists ? original : undefined, onMade: () => setSaved(true) })
          }
        />
      </View>
      <DiscardPrompt isNeeded={!isSaved && isChanged(draft, original)} />
    </>
  );
}

/**
 * Makes a plan, or edits the one with this id.
 * @param {NonNullable<Routes['Plan']>} props
 */
export function PlanForm({ id, ...origin }) {
  const { places = [] } = usePlaces();
  const selected = usePlaceInView();
  const { coming } = usePlans();
  const now = useNow();
  const ownZone = zoneOfOffset(usePhoneOffset());
  const zone = useForecast(selected).snapshot?.zone ?? ownZone;
  // Kept as it was, so that the form stays if the plan ends, or is deleted elsewhere, while it is open.
  const found = coming?.find(({ plan }) => plan.id === id)?.plan;
  const [edited, setEdited] = useState(found);
  if (found && !edited) setEdited(found);

  return (
    <Screen>
      <Header title={id ? 'Edit plan' : 'New plan'} onBack={useGoBack()} />
      {selected && (edited || !id) ? (
        <Form
          initial={() => edited ?? newPlan(origin, { placeId: selected.id, zone, now })}
          places={places}
          exists={found !== undefined}
          others={(coming?.length ?? 0) - (found ? 1 : 0)}
        />
      ) : (
        <Message
          icon={coming && CalendarX}
          title={coming ? 'That plan is no longer saved' : 'Loading plans'}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flexDirection: 'row', marginHorizontal: -space.gutter },
  preview: { gap: 8, backgroundColor: colors.surface },
  below: { flexGrow: 0, paddingTop: space.gap },
});
