/** @import { Push } from '../services/device/push' */
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../components/announce';
import { IconButton } from '../components/Button';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { colors, space } from '../components/theme';
import { dismissPush, openPush, usePushes } from '../services/alerts/pushes';
import { useNow } from '../services/useNow';

/** @param {{ push: Push }} props */
function PushBanner({ push }) {
  useAnnouncement(`${push.title}. ${push.body}`);
  return (
    <View
      role="alert"
      style={[styles.banner, ['alert', 'warning'].includes(push.kind) && styles.alarm]}
      testID="push"
    >
      <Tap onPress={() => openPush(push)} style={styles.words}>
        <Text variant="pinned" tone="ink" style={styles.title}>
          {push.title}
        </Text>
        <Text variant="pinned" tone="ink">
          {push.body}
        </Text>
      </Tap>
      <IconButton icon={X} label="Dismiss" color={colors.ink} size={20} onPress={() => dismissPush(push)} />
    </View>
  );
}

/** The pushes that came while the app was open, over any screen, for as long as they hold. */
export function PushBanners() {
  const now = useNow();
  const { top } = useSafeAreaInsets();
  const pushes = usePushes((state) => state.arrived).filter(({ expiresAt }) => now < Number(expiresAt));
  if (pushes.length === 0) return null;
  return (
    <ScrollView style={[styles.stack, { top: Math.max(top, 8) }]} contentContainerStyle={styles.content}>
      {pushes.map((push) => (
        <PushBanner key={push.id} push={push} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: space.maxWidth,
    maxHeight: '45%',
  },
  content: { gap: 6, paddingHorizontal: 8 },
  banner: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: 18, backgroundColor: colors.text },
  alarm: { backgroundColor: colors.alarm },
  words: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: space.gutter },
  title: { fontWeight: '700' },
});
