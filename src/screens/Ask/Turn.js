/** @import { Place } from '../../services/contract/places.js' */
/** @import { Query } from '../../services/contract/questions.js' */
/** @import { Turn as OneTurn, useConversation } from '../../services/questions/useConversation' */
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { usePhoneOffset, usePreferences } from '../../services/account/settings';
import { describeResult, distinctName } from '../../services/places/labels';
import { usePlaces } from '../../services/places/usePlaces';
import { usePlans } from '../../services/plans/usePlans';
import { useSubjects } from '../../services/questions/useSubjects';
import { useNow } from '../../services/useNow';
import { listed } from '../../services/weather/findingWords.js';
import { DECLINED, partsAsked } from '../../services/weather/questions/answer.js';
import {
  labelOfTime,
  labelOfTopic,
  timeChoices,
  topicChoices,
} from '../../services/weather/questions/choices.js';
import { zoneOfOffset } from '../../services/weather/time.js';
import { Answer, Said } from './Answer';
import { Everywhere } from './Everywhere';
import { Pills } from './Pills';

/** @typedef {{ turn: OneTurn, home: Place, onSettle: ReturnType<typeof useConversation>['settle'] }} Props */

/**
 * How a question was read, as chips that can be changed, and its answer.
 * @param {Props} props
 */
function Reading({ turn, home, onSettle }) {
  const { query, leftOver } = turn;
  const preferences = usePreferences();
  const { places = [] } = usePlaces();
  const own = usePlans().coming?.find(({ plan }) => plan.id === query.planId);
  const { label, place, subjects, trouble, namesakes, retry } = useSubjects(
    query,
    own?.place ?? home,
    turn.town,
  );
  const [now, ownZone] = [useNow(), zoneOfOffset(usePhoneOffset())];
  const clock = { now, zone: subjects?.[0].outlook.zone ?? ownZone, hour12: preferences.hour12 };
  const parts = partsAsked(query, clock, own?.plan);
  const [open, setOpen] = useState(/** @type {'Topic' | 'Place' | 'Time' | null} */ (null));

  /** @param {Parameters<Props['onSettle']>[1]} changes */
  function settle(changes) {
    setOpen(null);
    onSettle(turn.id, changes);
  }

  /** @param {Partial<Query>} where */
  const movedTo = (where) => ({ query: { ...query, isEverywhere: undefined, ...where }, town: undefined });
  const choices = {
    Topic: () => topicChoices(query).map(({ name, ...changes }) => ({ name, changes })),
    Time: () => timeChoices(query, clock).map(({ name, ...changes }) => ({ name, changes })),
    Place: () => [
      ...namesakes.map((each, town) => ({
        name: `${each.name}, ${describeResult(each, namesakes, preferences)}`,
        changes: { town },
      })),
      ...places.map((each) => ({
        name: distinctName(each, places, true),
        changes: movedTo({ places: [each.id] }),
      })),
      ...(places.length > 1
        ? [{ name: 'All my places', changes: movedTo({ places: [], isEverywhere: true }) }]
        : []),
    ],
  };
  const labels = {
    Topic: labelOfTopic(query),
    Place: query.isEverywhere ? 'All my places' : label,
    Time: labelOfTime(query, parts),
  };
  const shown = open ?? (trouble && !retry && leftOver.length === 0 ? 'Place' : null);
  const asked = { turn, parts, plan: own?.plan, labels };

  function body() {
    if (leftOver.length > 0) {
      return (
        <>
          <Said
            text={`I am not sure what ${listed(leftOver.map((words) => `“${words}”`))} means here. Is the reading above what you meant?`}
          />
          <Pills choices={[{ name: 'Yes, answer that', onPress: () => settle({}) }]} />
        </>
      );
    }
    if (query.isEverywhere) return <Everywhere {...asked} places={places} />;
    if (subjects) return <Answer {...asked} subjects={subjects} place={place} />;
    return (
      <>
        <Said text={trouble ?? 'Fetching the forecast…'} />
        {retry && <Pills choices={[{ name: 'Try again', onPress: retry }]} />}
      </>
    );
  }

  return (
    <>
      <Pills
        label="How it was read"
        choices={
          /** @type {const} */ (['Topic', 'Place', 'Time']).map((part) => ({
            name: labels[part],
            spoken: `${part}: ${labels[part]}`,
            isOpen: shown === part,
            onPress: () => setOpen(open === part ? null : part),
          }))
        }
      />
      {shown && (
        <View style={styles.choices}>
          <Pills
            label={`Other ${shown.toLowerCase()}s`}
            choices={choices[shown]().map(({ name, changes }) => ({ name, onPress: () => settle(changes) }))}
          />
        </View>
      )}
      {body()}
    </>
  );
}

export const Turn = memo(
  /** @param {Props} props */
  function Turn(props) {
    const { text, query, waitsFor } = props.turn;
    const line = waitsFor ? 'Reading your question…' : DECLINED[query.topic];
    return (
      <View style={styles.turn} testID="turn">
        <View style={styles.question}>
          <Text>{text}</Text>
        </View>
        <Card style={styles.card} testID="answer">
          {line ? <Said text={line} /> : <Reading {...props} />}
        </Card>
      </View>
    );
  },
  // The callback is new at each keystroke, and always does the same.
  (before, next) => before.turn === next.turn && before.home === next.home,
);

const styles = StyleSheet.create({
  turn: { gap: space.gap },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 20,
    borderBottomRightRadius: 6,
    backgroundColor: colors.bubble,
  },
  card: { gap: 4, paddingVertical: 8, backgroundColor: colors.surface },
  choices: { paddingHorizontal: 8, borderRadius: 14, backgroundColor: colors.track },
});
