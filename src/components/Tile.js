/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { ReactNode } from 'react' */
import { StyleSheet, View } from 'react-native';
import { Card, CardTitle } from './Card';
import { Tap } from './Tap';
import { space } from './theme';
import { useFontScale } from './typeface';

/**
 * Lays tiles out two to a row, or one where text is large.
 * @param {{ children: ReactNode }} props
 */
export const Tiles = ({ children }) => <View style={styles.grid}>{children}</View>;

/**
 * A small card about one measure, which a screen reader hears as one sentence. With `onPress` it opens its chart.
 * @param {{ icon: LucideIcon, title: string, spoken: (string | null | undefined)[], onPress?: () => void, children: ReactNode }} props
 */
export function Tile({ icon, title, spoken, onPress, children }) {
  const card = (
    <Card
      accessible={!onPress}
      role="group"
      aria-label={`${title}: ${spoken.filter(Boolean).join(', ')}`}
      style={styles.card}
    >
      <CardTitle icon={icon} title={title} />
      {children}
    </Card>
  );
  const style = [styles.tile, { flexBasis: 130 * useFontScale() }];
  if (!onPress) return <View style={style}>{card}</View>;
  return (
    <Tap onPress={onPress} accessibilityHint="Shows its hours" style={style}>
      {card}
    </Tap>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  card: { flexGrow: 1, gap: 2, minHeight: 104, paddingVertical: 14 },
});
