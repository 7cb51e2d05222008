import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../components/announce';
import { IconButton } from '../components/Button';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { colors, space, TINTS, warningTint } from '../components/theme';
import { dismissPush, openPush, useArrivedPushes } from '../services/alerts/pushes';

/** @param {{ push: ReturnType<typeof useArrivedPushes>[number], waiting: number }} props */
function PushBanner({ push, waiting }) {
  useAnnouncement(`${push.title}. ${push.body}`);
  const { fill, tone } = push.warning
    ? warningTint(push.warning)
    : TINTS[push.kind === 'alert' || push.kind === 'warning' ? 'alarm' : 'plain'];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: fill }]} testID="push">
      <Tap onPress={() => openPush(push)} style={styles.words}>
        <Text variant="pinned" tone={tone} style={styles.title}>
          {push.title}
        </Text>
        <Text variant="pinned" tone={tone}>
          {push.body}
        </Text>
        {waiting > 0 && (
          <Text variant="ribbon" tone={tone}>
            {waiting} more behind this one
          </Text>
        )}
      </Tap>
      <IconButton icon={X} label="Dismiss" color={colors[tone]} size={20} onPress={() => dismissPush(push)} />
    </View>
  );
}

/**
 * Shows the most urgent push that came while the app was open. The screen makes room for it, so it covers nothing.
 * @param {{ children: import('react').ReactNode }} props
 */
export function PushBanners({ children }) {
  const insets = useSafeAreaInsets();
  const [push, ...others] = useArrivedPushes();
  const isShown = push !== undefined;
  const insetsBelow = useMemo(() => (isShown ? { ...insets, top: 0 } : insets), [isShown, insets]);
  return (
    <View style={styles.ground}>
      {push && (
        <ScrollView style={[styles.room, { marginTop: Math.max(insets.top, 8) }]}>
          <PushBanner push={push} waiting={others.length} />
        </ScrollView>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  room: {
    flexGrow: 0,
    flexShrink: 0,
    alignSelf: 'center',
    width: '96%',
    maxWidth: space.maxWidth,
    maxHeight: '28%',
    marginBottom: 8,
    borderRadius: 18,
  },
  banner: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: space.gutter },
  title: { fontWeight: '700' },
});
