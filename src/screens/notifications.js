// The parts about notifications that Onboarding, Home, Alerts and Settings share.
/** @import { BriefingKind } from '../services/contract/insights.js' */
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { Text } from '../components/Text';
import { TimeField } from '../components/TimeField/TimeField';
import { Toggle } from '../components/Toggle';
import { usePreferences } from '../services/account/settings';
import { useBriefingTime } from '../services/alerts/briefingTimes';
import { turnOnPushes, usePushPermission } from '../services/alerts/registration';

export const WHY_PUSHES =
  'Get a warning before thunder, hail, freezing rain or damaging wind, and a briefing each morning and evening.';

/** Shows while this phone cannot be sent a push. */
export function PushesOffBanner() {
  const permission = usePushPermission();
  if (permission === null || permission === 'granted') return null;
  return (
    <Banner
      message="Notifications are off. Alerts reach only the inbox, and no briefing is sent to this phone."
      action={{ label: permission === 'denied' ? 'Open settings' : 'Turn on', onPress: turnOnPushes }}
    />
  );
}

const NAMES = { morning: 'Morning briefing', evening: 'Evening briefing' };

/** @param {{ kind: BriefingKind }} props */
function BriefingRow({ kind }) {
  const { time, setTime, turn } = useBriefingTime(kind);
  const { hour12 } = usePreferences();
  return (
    <View style={styles.row}>
      <Text variant="small" style={styles.name}>
        {NAMES[kind]}
      </Text>
      <View style={styles.controls}>
        {time && <TimeField label={`${NAMES[kind]} time`} time={time} hour12={hour12} onChange={setTime} />}
        <Toggle label={NAMES[kind]} isOn={time !== null} onChange={turn} />
      </View>
    </View>
  );
}

export const BriefingTimes = () => (
  <View>
    <BriefingRow kind="morning" />
    <BriefingRow kind="evening" />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingVertical: 4 },
  name: { flexGrow: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: 10 },
});
