import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { endPushOffer, turnOnPushes, usePushPermission } from '../../services/alerts/registration';
import { usePreferenceStore } from '../../services/preferences';
import { WHY_PUSHES } from '../pushParts';

/** Asks once, of someone who has not answered in Onboarding. */
export function PushOffer() {
  const isUnasked = usePushPermission() === 'undetermined';
  const wasOffered = usePreferenceStore((state) => state.wasOfferedPush);
  if (!isUnasked || wasOffered) return null;
  return (
    <Card style={styles.card} testID="push offer">
      <CardTitle icon={BellRing} title="Alerts and briefings" />
      <Text variant="small">{WHY_PUSHES}</Text>
      <View style={styles.answers}>
        <Tap onPress={endPushOffer}>
          <Text variant="strong" tone="muted">
            Not now
          </Text>
        </Tap>
        <Tap onPress={turnOnPushes}>
          <Text variant="strong" tone="water">
            Allow notifications
          </Text>
        </Tap>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 4 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 24 },
});
