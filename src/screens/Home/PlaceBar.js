/** @import { Place } from '../../services/contract/places.js' */
import Navigation from 'lucide-react-native/icons/navigation';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { useIsHere } from '../../services/places/devicePlace';
import { distinctName } from '../../services/places/labels';
import { selectPlace } from '../../services/places/usePlaces';

/** @param {string} id */
const select = (id) => selectPlace({ id });

/** @param {{ places: Place[], selected: Place | undefined, onSettings: () => void }} props */
export function PlaceBar({ places, selected, onSettings }) {
  const isHere = useIsHere(places.find((place) => place.isDeviceLocation));
  const choices = places.map((place) => ({
    id: place.id,
    name: distinctName(place, places, isHere),
    icon: place.isDeviceLocation ? Navigation : undefined,
  }));
  return (
    <View style={styles.bar}>
      <Chips isOnSky label="Saved places" choices={choices} selectedId={selected?.id} onSelect={select} />
      <IconButton icon={SettingsIcon} label="Settings" onPress={onSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingVertical: 4, paddingRight: 6 },
});
