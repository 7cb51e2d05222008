/** @import { LayoutChangeEvent } from 'react-native' */
/** @import { Place } from '../../services/contract/places.js' */
import List from 'lucide-react-native/icons/list';
import Navigation from 'lucide-react-native/icons/navigation';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { memo, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useIsHere } from '../../services/places/devicePlace';
import { distinctName } from '../../services/places/labels';
import { selectPlace } from '../../services/places/usePlaces';

/** How much of the chip before the selected one stays in view. */
const PEEK = 56;

const Chip = memo(
  /** @param {{ place: Place, name: string, isSelected: boolean, onPlaced: (id: string, x: number) => void }} props */
  function Chip({ place, name, isSelected, onPlaced }) {
    return (
      <Tap
        role="tab"
        aria-selected={isSelected}
        onPress={() => selectPlace(place)}
        onLayout={(/** @type {LayoutChangeEvent} */ event) => onPlaced(place.id, event.nativeEvent.layout.x)}
      >
        <View style={[styles.chip, isSelected && styles.selected]}>
          {place.isDeviceLocation && <Navigation size={13} color={isSelected ? colors.ink : colors.text} />}
          <Text variant="pinned" tone={isSelected ? 'ink' : 'text'} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      </Tap>
    );
  },
);

/** @param {{ places: Place[], selected: Place | undefined, onPlaces: () => void, onSettings: () => void }} props */
export function PlaceBar({ places, selected, onPlaces, onSettings }) {
  const isHere = useIsHere(places.find((place) => place.isDeviceLocation));
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const layout = useRef({
    selectedId: selected?.id,
    offsets: /** @type {Map<string | undefined, number>} */ (new Map()),
  });

  const reveal = useCallback((/** @type {boolean} */ animated) => {
    const x = layout.current.offsets.get(layout.current.selectedId);
    if (x !== undefined) scroller.current?.scrollTo({ x: Math.max(0, x - PEEK), animated });
  }, []);

  const onPlaced = useCallback(
    (/** @type {string} */ id, /** @type {number} */ x) => {
      layout.current.offsets.set(id, x);
      if (id === layout.current.selectedId) reveal(false);
    },
    [reveal],
  );

  useEffect(() => {
    layout.current.selectedId = selected?.id;
    reveal(true);
  }, [selected?.id, reveal]);

  return (
    <View style={styles.bar}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
        <View role="tablist" aria-label="Saved places" style={styles.chips}>
          {places.map((place) => (
            <Chip
              key={place.id}
              place={place}
              name={distinctName(place, places, isHere)}
              isSelected={place === selected}
              onPlaced={onPlaced}
            />
          ))}
        </View>
      </ScrollView>
      <IconButton icon={List} label="Places" onPress={onPlaces} />
      <IconButton icon={SettingsIcon} label="Settings" onPress={onSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingVertical: 4, paddingRight: 6 },
  scroller: { flex: 1 },
  chips: { flexDirection: 'row', gap: 6, paddingLeft: space.gutter, paddingRight: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 220,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 40,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.text },
  name: { flexShrink: 1, fontWeight: '500' },
});
