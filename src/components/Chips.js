/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { LayoutChangeEvent } from 'react-native' */
import { memo, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, space } from './theme';

/** How much of the chip before the selected one stays in view. */
const PEEK = 56;

/** @typedef {{ id: string, name: string, spoken?: string, icon?: LucideIcon }} Choice */

const Chip = memo(
  /** @param {Choice & { isSelected: boolean, isOnSky: boolean, onSelect: (id: string) => void, onPlaced: (id: string, x: number) => void }} props */
  function Chip({ id, name, spoken, icon: Icon, isSelected, isOnSky, onSelect, onPlaced }) {
    return (
      <Tap
        role="tab"
        aria-label={spoken}
        aria-selected={isSelected}
        onPress={() => onSelect(id)}
        onLayout={(/** @type {LayoutChangeEvent} */ event) => onPlaced(id, event.nativeEvent.layout.x)}
      >
        <View style={[styles.chip, isOnSky && styles.onSky, isSelected && styles.selected]}>
          {Icon && <Icon size={13} color={isSelected ? colors.ink : colors.text} />}
          <Text variant="pinned" tone={isSelected ? 'ink' : 'text'} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      </Tap>
    );
  },
);

/**
 * A row of choices that scrolls to keep the selected one in view.
 * @param {{ label: string, choices: Choice[], selectedId: string | undefined, onSelect: (id: string) => void, isOnSky?: boolean }} props
 */
export function Chips({ label, choices, selectedId, onSelect, isOnSky = false }) {
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const layout = useRef({ selectedId, offsets: /** @type {Map<string | undefined, number>} */ (new Map()) });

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
    layout.current.selectedId = selectedId;
    reveal(true);
  }, [selectedId, reveal]);

  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="tablist" aria-label={label} style={styles.chips}>
        {choices.map((choice) => (
          <Chip
            key={choice.id}
            {...choice}
            isSelected={choice.id === selectedId}
            isOnSky={isOnSky}
            onSelect={onSelect}
            onPlaced={onPlaced}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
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
    backgroundColor: colors.chip,
  },
  onSky: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.text },
  name: { flexShrink: 1, fontWeight: '500' },
});
