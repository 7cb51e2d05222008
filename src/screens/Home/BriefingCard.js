/** @import { InsightView } from './view' */
import Sparkles from 'lucide-react-native/icons/sparkles';
import TextIcon from 'lucide-react-native/icons/message-square-text';
import { StyleSheet, View } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { useInsight } from '../../services/forecast/useInsight';
import { formatMoment } from '../../services/weather/time.js';
import { insightNote, InsightText } from './InsightText';

/** @param {InsightView} view */
export function BriefingCard(view) {
  const insight = useInsight('briefing', view);
  const { earlier, isAi } = insight;
  return (
    <Card style={styles.card} testID="briefing">
      <CardTitle icon={isAi ? Sparkles : TextIcon} title={isAi ? 'AI briefing' : 'Briefing'}>
        <Text variant="caption" tone="muted">
          {insightNote(insight, view)}
        </Text>
      </CardTitle>
      <InsightText insight={insight} minLines={3} />
      {earlier && (
        <View style={styles.earlier}>
          <Text variant="label" tone="muted">
            Earlier · {formatMoment(earlier.writtenAt, view.now, view.snapshot.zone, view.preferences.hour12)}
          </Text>
          <Text variant="caption" tone="muted">
            {earlier.text}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
  earlier: { marginTop: 4, paddingTop: 8, borderTopWidth: 1, borderColor: colors.line },
});
