/** @import { PlaceView } from './view' */
import Sparkles from 'lucide-react-native/icons/sparkles';
import TextIcon from 'lucide-react-native/icons/message-square-text';
import { StyleSheet } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Text } from '../../components/Text';
import { useText } from '../../services/forecast/useText';
import { ComposedText, noteOf } from './ComposedText';

/** @param {PlaceView} view */
export function BriefingCard(view) {
  const text = useText('briefing', view);
  const { isAi } = text;
  return (
    <Card style={styles.card} testID="briefing">
      <CardTitle icon={isAi ? Sparkles : TextIcon} title={isAi ? 'AI briefing' : 'Briefing'}>
        <Text variant="caption" tone="muted">
          {noteOf(text, view)}
        </Text>
      </CardTitle>
      <ComposedText text={text} minLines={3} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
});
