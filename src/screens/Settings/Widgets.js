import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips';
import { Item, Section } from '../../components/Section';
import { space } from '../../components/theme';
import { distinctName } from '../../services/places/labels';
import { usePlaces } from '../../services/places/usePlaces';
import { usePreferenceStore } from '../../services/preferences';

const FIRST = { id: 'first', name: 'First place' };

/** @param {string} id */
const choose = (id) => usePreferenceStore.setState({ widgetPlaceId: id === FIRST.id ? null : id });

export function Widgets() {
  const { places = [] } = usePlaces();
  const chosenId = usePreferenceStore((state) => state.widgetPlaceId);
  if (places.length === 0) return null;
  const choices = [
    FIRST,
    ...places.map((place) => ({ id: place.id, name: distinctName(place, places, true) })),
  ];
  return (
    <Section title="Widgets">
      <Item label="Place on this phone’s widgets" text="To add a widget, touch and hold your home screen" />
      <View style={styles.places}>
        <Chips
          label="Place for widgets"
          choices={choices}
          selectedId={(choices.find(({ id }) => id === chosenId) ?? FIRST).id}
          onSelect={choose}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ places: { flexDirection: 'row', marginHorizontal: -space.gutter } });
