import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { usePreferences } from '../../services/account/settings';
import { sendTestPush, usePushPermission } from '../../services/alerts/registration';
import { usePlaces } from '../../services/places/usePlaces';
import { BriefingTimes } from '../notifications';
import { Item, Section } from './parts';
import { RainSoon } from './RainSoon';

export function Notifications() {
  const permission = usePushPermission();
  const { hour12 } = usePreferences();
  const first = usePlaces().places?.at(0);
  const { mutate: sendTest, isPending } = useMutation({ mutationFn: () => sendTestPush(hour12) });
  if (permission === null) return null;
  return (
    <Section title="Notifications">
      <BriefingTimes />
      <Text variant="caption" tone="muted" style={styles.hint}>
        Briefings follow this phone’s clock, and are for the first of your places{first && `, ${first.name}`}.
        Each place has its own alert switch in Places.
      </Text>
      <RainSoon />
      {permission === 'granted' && (
        <Item label="Send a test notification" onPress={sendTest} disabled={isPending} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: 4, paddingBottom: 8 } });
