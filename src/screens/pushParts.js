// The parts about notifications that Onboarding, Home, Alerts, Settings and Notifications share.
/** @import { BriefingKind } from '../services/contract/insights.js' */
import { Banner } from '../components/Banner';
import { Row } from '../components/Section';
import { TimeField } from '../components/TimeField/TimeField';
import { Toggle } from '../components/Toggle';
import { usePreferences } from '../services/account/settings';
import { useBriefingTime } from '../services/alerts/briefingTimes';
import { turnOnPushes, usePushPermission } from '../services/alerts/registration';

export const WHY_PUSHES =
  'Get a warning before thunder, ice, damaging wind or a heavy fall, and a briefing each morning and evening.';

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
export function BriefingRow({ kind }) {
  const { time, setTime, turn } = useBriefingTime(kind);
  const { hour12 } = usePreferences();
  return (
    <Row label={NAMES[kind]}>
      {time && <TimeField label={`${NAMES[kind]} time`} time={time} hour12={hour12} onChange={setTime} />}
      <Toggle label={NAMES[kind]} isOn={time !== null} onChange={turn} />
    </Row>
  );
}
