/** @import { StormRisk } from '../../services/weather/storm.js' */
/** @import { InsightView } from './view' */
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useInsight } from '../../services/forecast/useInsight';
import { STORM_HOURS } from '../../services/weather/storm.js';
import { formatHour } from '../../services/weather/time.js';
import { Earlier, insightNote, InsightText } from './InsightText';

const LEVEL_COLORS = { low: colors.muted, elevated: colors.sun, high: colors.alarm, severe: colors.alarm };

/** @param {InsightView & { risk: StormRisk, isUrgent: boolean }} props */
export function StormCard({ risk: { peak, partial, thunderTime }, isUrgent, ...view }) {
  const [isOpen, setOpen] = useState(isUrgent);
  const insight = useInsight('storm', view);
  const clock = (/** @type {number} */ time) => formatHour(time, view.snapshot.zone, view.preferences.hour12);
  const hasPeak = peak !== null && peak.level !== 'low';
  const tags = [
    hasPeak && `peak ${clock(peak.time)}`,
    // A closed card must not read as calm while thunder is forecast.
    !hasPeak && thunderTime !== null && `thunder ${clock(thunderTime)}`,
    peak && partial && 'partial data',
  ].filter(Boolean);
  const notes = [insight.isAi && 'Worded by AI', insightNote(insight, view)];
  const Chevron = isOpen ? ChevronUp : ChevronDown;

  return (
    <Card style={[styles.card, isUrgent && styles.urgent]} testID="storm">
      <Tap onPress={() => setOpen(!isOpen)} aria-expanded={isOpen} style={styles.line}>
        <Zap size={18} color={LEVEL_COLORS[peak?.level ?? 'low']} />
        <Text variant="small" style={styles.title}>
          <Text variant="small" style={styles.level}>
            Storm risk {peak?.level ?? 'unavailable'}
          </Text>
          {tags.map((tag) => ` · ${tag}`).join('')}
        </Text>
        <Chevron size={18} color={colors.text} />
      </Tap>
      {isOpen && (
        <View style={styles.body}>
          <InsightText insight={insight} minLines={hasPeak ? 3 : 1} />
          <Text variant="caption" tone="muted">
            {notes.filter(Boolean).join(' · ') || `${STORM_HOURS}-hour estimate, not an official warning`}
          </Text>
          <Earlier insight={insight} view={view} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  urgent: { borderWidth: 1, borderColor: colors.alarm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingVertical: 14,
  },
  title: { flex: 1 },
  level: { fontWeight: '600' },
  body: { gap: 6, marginTop: -4, paddingHorizontal: space.gutter, paddingBottom: 14 },
});
