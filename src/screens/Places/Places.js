/** @import { RenderItemParams } from 'react-native-draggable-flatlist' */
/** @import { Place } from '../../services/contract/places.js' */
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Banner, SourceBanner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { NamePrompt } from '../../components/NamePrompt';
import { Header, Screen, useContentStyle } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { usePhoneOffset, usePreferences } from '../../services/account/settings';
import { useBriefingTime } from '../../services/alerts/briefingTimes';
import { usePushPermission } from '../../services/alerts/registration';
import { kindOf } from '../../services/api';
import { useWholeForecasts } from '../../services/forecast/useForecast';
import { useOverviews } from '../../services/forecast/useOverviews';
import { removePlace, renamePlace, renamingOf, reorderPlaces } from '../../services/places/changes';
import { selectPlace, usePlaces } from '../../services/places/usePlaces';
import { useNow } from '../../services/useNow';
import { MAX_PLACES, PLACE_LIMIT_MESSAGE } from '../../services/contract/limits.js';
import { bestAmong, comparedSpan } from '../../services/weather/compare.js';
import { localDate, zoneOfOffset } from '../../services/weather/time.js';
import { useTopic } from '../messages';
import { PlacesNotLoaded } from '../PlacesNotLoaded';
import { CompareChips } from './CompareChips';
import { PlaceRow } from './PlaceRow';
import { weatherNow, weatherThen } from './rowWeather';
import { useGoBack, useNavigator } from '../routes';

/** Leaves sideways movement to the swipe. */
const DRAG_AFTER = 8;

/** Another day changes every row that is drawn, so only those within two screens of the view are. */
const SCREENS_DRAWN = 5;

/** @param {Place} place */
const idOf = (place) => place.id;

/** @type {Place[]} */
const NO_PLACES = [];

/** @param {{ place: Place, onClose: () => void }} props */
const RenamePrompt = ({ place, onClose }) => (
  <NamePrompt
    title="Rename this place"
    initial={place.name}
    placeholder={place.mapName || place.name}
    failure={useTopic(renamingOf(place)).at(-1)?.text}
    onSave={(name) => renamePlace(place, name)}
    onClose={onClose}
  />
);

export function Places() {
  const navigation = useNavigator();
  const goBack = useGoBack();
  const { places = NO_PLACES } = usePlaces();
  const now = useNow();
  const { overviews, isIncomplete, error, refetch } = useOverviews(places, now);
  const viewer = { now, phoneOffset: usePhoneOffset(), preferences: usePreferences() };
  const today = localDate(now, zoneOfOffset(viewer.phoneOffset));
  const [chosenDate, setDate] = useState(/** @type {string | null} */ (null));
  const date = chosenDate && chosenDate < today ? today : chosenDate;
  const [part, setPart] = useState(/** @type {import('../../services/weather/compare.js').Part} */ ('all'));
  const [renamed, setRenamed] = useState(/** @type {Place | null} */ (null));
  const compared = useMemo(
    () =>
      date
        ? overviews.map(({ snapshot, ...rest }) =>
            snapshot ? comparedSpan({ snapshot, ...rest }, now, { date, part }) : null,
          )
        : [],
    [overviews, now, date, part],
  );
  const { best, unsettled, why } = useMemo(() => bestAmong([...compared.entries()]), [compared]);
  useWholeForecasts(unsettled.map((index) => places[index]));
  const [isEditing, setEditing] = useState(false);
  const times = [useBriefingTime('morning').time, useBriefingTime('evening').time];
  const hasBriefings = usePushPermission() !== null && times.some(Boolean);
  const contentStyle = useContentStyle();

  /** @param {number} upper The first of the two neighbours. */
  const swapAt = (upper) =>
    upper < 0 || upper + 1 >= places.length
      ? null
      : () =>
          reorderPlaces(
            places.map(
              (_, index) => places[index === upper ? upper + 1 : index === upper + 1 ? upper : index].id,
            ),
          );

  /** @param {Place} place */
  function open(place) {
    if (date) return navigation.navigate('Day', { date, placeId: place.id });
    selectPlace(place);
    navigation.popTo('Home');
  }

  /** @param {RenderItemParams<Place>} item */
  function renderPlace({ item: place, drag }) {
    const index = places.findIndex(({ id }) => id === place.id);
    // The list can draw a row once more after its place has gone.
    if (index < 0) return null;
    return (
      <PlaceRow
        place={place}
        places={places}
        weather={
          date
            ? weatherThen(overviews[index], compared[index], part, viewer)
            : weatherNow(overviews[index], viewer)
        }
        isComparing={date !== null}
        isBest={best.includes(index)}
        preferences={viewer.preferences}
        isEditing={isEditing}
        hasBriefings={hasBriefings && index === 0 && !date}
        onOpen={() => open(place)}
        onRename={() => setRenamed(place)}
        onDrag={drag}
        onDelete={() => removePlace(place)}
        onMoveUp={swapAt(index - 1)}
        onMoveDown={swapAt(index)}
      />
    );
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Screen>
        <Header title="Places" onBack={goBack}>
          <Tap onPress={() => setEditing(!isEditing)} style={styles.edit}>
            <Text variant="bar" style={styles.editLabel}>
              {isEditing ? 'Done' : 'Edit'}
            </Text>
          </Tap>
          <IconButton
            icon={Plus}
            label="Add a place"
            onPress={() => navigation.navigate('Search')}
            size={26}
          />
        </Header>
        <CompareChips today={today} date={date} part={part} onDate={setDate} onPart={setPart} />
        <SourceBanner sources={overviews.map(({ snapshot }) => snapshot?.source)} />
        {why && (
          <Text variant="caption" tone="muted" style={styles.why}>
            {why}
          </Text>
        )}
        <DraggableFlatList
          testID="places"
          data={places}
          windowSize={SCREENS_DRAWN}
          keyExtractor={idOf}
          renderItem={renderPlace}
          onDragEnd={({ data, from, to }) => from !== to && reorderPlaces(data.map(idOf))}
          activationDistance={DRAG_AFTER}
          containerStyle={styles.fill}
          style={styles.list}
          ListEmptyComponent={<PlacesNotLoaded />}
          ListFooterComponent={
            places.length === 0 ? null : (
              <View style={contentStyle}>
                <Text variant="caption" tone="muted" style={styles.count}>
                  {places.length < MAX_PLACES
                    ? `${places.length} of ${MAX_PLACES} places`
                    : PLACE_LIMIT_MESSAGE}
                </Text>
                <Text variant="caption" tone="muted" style={styles.hint}>
                  {date ? 'Tap a place to see that day.' : 'A place’s bell turns its alerts on or off.'}
                </Text>
              </View>
            )
          }
        />
        {places.length > 0 && isIncomplete && (
          <View style={[contentStyle, styles.below]}>
            <Banner
              message={kindOf(error) === 'offline' ? 'No connection' : 'Some weather is unavailable'}
              action={{ label: 'Retry', onPress: refetch }}
            />
          </View>
        )}
        {renamed && <RenamePrompt place={renamed} onClose={() => setRenamed(null)} />}
      </Screen>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  why: { paddingHorizontal: space.gutter * 2, paddingBottom: 6 },
  fill: { flex: 1 },
  list: { height: '100%' },
  edit: { paddingHorizontal: 10 },
  editLabel: { fontWeight: '400' },
  count: { textAlign: 'center', paddingTop: 8 },
  hint: { textAlign: 'center', paddingBottom: 64 },
  below: { flexGrow: 0, paddingTop: space.gap },
});
