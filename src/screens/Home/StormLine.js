/** @import { StormRisk } from '../../services/weather/outlook/storm.js' */
/** @import { PlaceView } from '../useWeather' */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ComposedText, noteOf } from '../../components/ComposedText';
import { ReportButton } from '../../components/ReportButton';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useText } from '../../services/forecast/useText';
import { capitalised } from '../../services/weather/findingWords.js';
import { STORM_HOURS } from '../../services/weather/outlook/storm.js';
import { formatHour, spokenTime } from '../../services/weather/time.js';
import { isDangerToLife } from '../../services/weather/warnings.js';

const LEVEL_COLORS = { low: colors.muted, elevated: colors.sun, high: colors.alarm, severe: colors.alarm };

/** @param {PlaceView & { hasWarning: boolean }} props */
function Explanation({ hasWarning, ...view }) {
  const text = useText('storm', view);
  const notes = [text.isAi && 'Composed by AI', noteOf(text, view)].filter(Boolean).join(' · ');
  return (
    <View style={styles.body}>
      <ComposedText text={text} minLines={1} />
      <Text variant="caption" tone="muted">
        {hasWarning ? `Our own ${STORM_HOURS}-hour estimate is` : `${STORM_HOURS}-hour estimate,`} not an
        official warning
      </Text>
      {notes !== '' && (
        <View style={styles.notes}>
          <Text variant="caption" tone="muted" style={styles.title}>
            {notes}
          </Text>
          {text.isAi && <ReportButton text={text.text} onReport={text.report} />}
        </View>
      )}
    </View>
  );
}

/** @param {PlaceView & { risk: StormRisk, startsOpen: boolean }} props */
export function StormLine({ risk: { peak, partial, thunder, warning }, startsOpen, ...view }) {
  const [isOpen, setOpen] = useState(startsOpen);
  const { now, zone } = view.outlook;
  const { hour12 } = view.preferences;
  const thunderTime =
    thunder && (thunder.start <= now ? 'now' : spokenTime(thunder.start, now, zone, hour12));
  const ownLevel = peak?.level ?? 'unavailable';
  // Beside a danger to life, any estimate of ours could only play it down.
  const tags = (
    warning && isDangerToLife(warning)
      ? []
      : [
          warning && `our own estimate is ${ownLevel}`,
          // A closed card must not read as calm while thunder is forecast.
          thunder && `thunder ${thunder.isPossible ? 'possible ' : ''}${thunderTime}`,
          peak && peak.level !== 'low' && `peak ${formatHour(peak.time, zone, hour12)}`,
          peak && partial && 'partial data',
        ]
  ).filter(Boolean);
  const level = warning ? 'severe' : (peak?.level ?? 'low');
  // Under a Winter Storm Warning, "Storm risk low" would seem to deny it.
  const subject = view.outlook.warnings.length > 0 ? 'Thunderstorm' : 'Storm';
  const Chevron = isOpen ? ChevronUp : ChevronDown;

  return (
    <View testID="storm">
      <Tap onPress={() => setOpen(!isOpen)} aria-expanded={isOpen} style={styles.line}>
        <Zap size={18} color={thunder && level === 'low' ? colors.sun : LEVEL_COLORS[level]} />
        <Text variant="small" style={styles.title}>
          <Text variant="small" style={styles.level}>
            {warning ? capitalised(warning.name) : `${subject} risk ${ownLevel}`}
          </Text>
          {tags.map((tag) => ` · ${tag}`).join('')}
        </Text>
        <Chevron size={18} color={colors.text} />
      </Tap>
      {isOpen && <Explanation {...view} hasWarning={warning !== undefined} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingVertical: 12,
  },
  title: { flex: 1 },
  notes: { flexDirection: 'row', alignItems: 'center' },
  level: { fontWeight: '600' },
  body: { gap: 4, marginTop: -2, paddingHorizontal: space.gutter, paddingBottom: 14 },
});
