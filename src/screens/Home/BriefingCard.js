/** @import { InsightView } from './view' */
import Sparkles from 'lucide-react-native/icons/sparkles';
import TextIcon from 'lucide-react-native/icons/message-square-text';
import { StyleSheet } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Text } from '../../components/Text';
import { useInsight } from '../../services/forecast/useInsight';
import { Earlier, insightNote, InsightText } from './InsightText';

/** @param {InsightView} view */
export function BriefingCard(view) {
  const insight = useInsight('briefing', view);
  const { isAi } = insight;
  return (
    <Card style={styles.card} testID="briefing">
      <CardTitle icon={isAi ? Sparkles : TextIcon} title={isAi ? 'AI briefing' : 'Briefing'}>
        <Text variant="caption" tone="muted">
          {insightNote(insight, view)}
        </Text>
      </CardTitle>
      <InsightText insight={insight} minLines={3} />
      <Earlier insight={insight} view={view} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
});
