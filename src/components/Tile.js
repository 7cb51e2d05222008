/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { ReactNode } from 'react' */
import { StyleSheet, View } from 'react-native';
import { Card, CardTitle } from './Card';
import { space } from './theme';
import { useFontScale } from './typeface';

/**
 * Lays tiles out two to a row, or one where text is large.
 * @param {{ children: ReactNode }} props
 */
export const Tiles = ({ children }) => <View style={styles.grid}>{children}</View>;

/**
 * A small card about one measure, which a screen reader hears as one sentence.
 * @param {{ icon: LucideIcon, title: string, spoken: (string | null | undefined)[], children: ReactNode }} props
 */
export const Tile = ({ icon, title, spoken, children }) => (
  <Card
    accessible
    role="group"
    aria-label={`${title}: ${spoken.filter(Boolean).join(', ')}`}
    style={[styles.tile, { flexBasis: 130 * useFontScale() }]}
  >
    <CardTitle icon={icon} title={title} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  tile: { flexGrow: 1, flexShrink: 1, gap: 2, minWidth: '45%', minHeight: 104, paddingVertical: 14 },
});
