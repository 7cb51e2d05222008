/** @import { RenderItemParams } from 'react-native-draggable-flatlist' */
/** @import { Place } from '../../services/contract/places.js' */
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Banner, SourceBanner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Header, Screen, useContentStyle } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { usePreferences } from '../../services/account/settings';
import { useBriefingTime } from '../../services/alerts/briefingTimes';
import { usePushPermission } from '../../services/alerts/registration';
import { kindOf } from '../../services/api';
import { useGlances } from '../../services/forecast/useGlances';
import { removePlace, reorderPlaces } from '../../services/places/changes';
import { selectPlace, usePlaces } from '../../services/places/usePlaces';
import { useNow } from '../../services/useNow';
import { MAX_PLACES, PLACE_LIMIT_MESSAGE } from '../../services/contract/limits.js';
import { PlacesNotLoaded } from '../PlacesNotLoaded';
import { PlaceRow } from './PlaceRow';
import { useGoBack, useNavigator } from '../routes';

/** Leaves sideways movement to the swipe. */
const DRAG_AFTER = 8;

/** @param {Place} place */
const idOf = (place) => place.id;

export function Places() {
  const navigation = useNavigator();
  const goBack = useGoBack();
  const { places = [] } = usePlaces();
  const now = useNow();
  const glances = useGlances(places, now);
  const preferences = usePreferences();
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

  /** @param {RenderItemParams<Place>} item */
  const renderPlace = ({ item: place, drag }) => (
    <PlaceRow
      place={place}
      places={places}
      weather={glances.glanceOf(place)}
      now={now}
      preferences={preferences}
      isEditing={isEditing}
      hasBriefings={hasBriefings && place.id === places[0].id}
      onOpen={() => {
        selectPlace(place);
        navigation.popTo('Home');
      }}
      onDrag={drag}
      onDelete={() => removePlace(place)}
      onMoveUp={swapAt(places.indexOf(place) - 1)}
      onMoveDown={swapAt(places.indexOf(place))}
    />
  );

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
        <SourceBanner sources={places.map((place) => glances.glanceOf(place)?.glance?.source)} />
        <DraggableFlatList
          data={places}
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
                  A place’s bell turns its alerts on or off.
                </Text>
              </View>
            )
          }
        />
        {places.length > 0 && glances.isIncomplete && (
          <View style={[contentStyle, styles.below]}>
            <Banner
              message={kindOf(glances.error) === 'offline' ? 'No connection' : 'Some weather is unavailable'}
              action={{ label: 'Retry', onPress: glances.refetch }}
            />
          </View>
        )}
      </Screen>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { height: '100%' },
  edit: { paddingHorizontal: 10 },
  editLabel: { fontWeight: '400' },
  count: { textAlign: 'center', paddingTop: 8 },
  hint: { textAlign: 'center', paddingBottom: 64 },
  below: { flexGrow: 0, paddingTop: space.gap },
});
