/** @import { Switch } from '../../services/contract/account.js' */
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header, Screen, ScreenScroll } from '../../components/Screen';
import { Row, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { Toggle } from '../../components/Toggle';
import { changeSettings, usePreferences, useSetting, useUnsentNote } from '../../services/account/settings';
import { useAccount } from '../../services/account/useAccount';
import { useChecks } from '../../services/alerts/checks';
import { sendTestPush, usePushPermission } from '../../services/alerts/registration';
import { DEFAULT_SWITCHES } from '../../services/contract/limits.js';
import { usePlaces } from '../../services/places/usePlaces';
import { PinnedBanners } from '../messages';
import { Outages } from '../Outages';
import { BriefingRow, PushesOffBanner } from '../pushParts';
import { useGoBack } from '../routes';
import { RainSoon } from './RainSoon';

/** @param {{ name: Switch, label: string, text?: string }} props */
function Kind({ name, label, text }) {
  const isOn = useSetting(name) ?? DEFAULT_SWITCHES[name];
  return (
    <Row label={label} text={text}>
      <Toggle label={label} isOn={isOn} onChange={(value) => changeSettings({ [name]: value })} />
    </Row>
  );
}

/** It says nothing unless all is well. What is not has a banner at the top. */
function AllChecked() {
  const { places = [] } = usePlaces();
  const { checks, areAllRecent } = useChecks();
  if (!areAllRecent) return null;
  const count = checks.length;
  const all = count > 1 ? `${count === 2 ? 'Both' : `All ${count}`} places` : 'Your place';
  return (
    <View style={[styles.note, styles.checked]}>
      <Check size={16} color={colors.good} />
      <Text variant="caption" tone="muted" style={styles.shrink}>
        {all} {count < places.length && 'with alerts on '}
        {count > 1 ? 'were' : 'was'} checked in the last hour.
      </Text>
    </View>
  );
}

export function Notifications() {
  const permission = usePushPermission();
  const hasWarnings = useAccount()?.hasWarnings;
  const { hour12 } = usePreferences();
  const first = usePlaces().places?.at(0);
  const { mutate: sendTest, isPending } = useMutation({ mutationFn: () => sendTestPush(hour12) });
  return (
    <Screen>
      <Header title="Notifications" onBack={useGoBack()} />
      <ScreenScroll>
        <PushesOffBanner />
        <Outages />
        {hasWarnings && (
          <Section title="Official" divided>
            <Row label="Danger to life" text="Tornado, flash flood, evacuation, red warnings">
              <Text variant="caption" tone="muted">
                Always on
              </Text>
            </Row>
            <Kind name="pushWarnings" label="Other warnings" text="Silent at night until they are near" />
            <Kind name="pushAdvisories" label="Watches and advisories" text="Tornado watches always come" />
          </Section>
        )}
        <Section title="From the forecast" divided>
          <Kind name="pushThunder" label="Thunderstorms and hail" />
          <Kind name="pushIce" label="Freezing rain" />
          <Kind name="pushWind" label="Damaging wind" />
          <Kind name="pushHeavy" label="Heavy rain or snow" />
          <Kind name="pushExtremes" label="Dangerous heat or cold" />
        </Section>
        <Section title="Every day" divided>
          <BriefingRow kind="morning" />
          <BriefingRow kind="evening" />
          {first && <RainSoon />}
        </Section>
        <AllChecked />
        <Text variant="caption" tone="muted" style={styles.note}>
          Alerts lists every kind, also those that are off. A place’s bell in Places silences all of its
          warnings and alerts. Briefings follow this phone’s clock, and are for the first of your places
          {first && `, ${first.name}`}.
        </Text>
        {permission === 'granted' && (
          <Button label="Send a test notification" onPress={sendTest} busy={isPending} quiet />
        )}
      </ScreenScroll>
      <PinnedBanners texts={[useUnsentNote()]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.gutter },
  checked: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
});
