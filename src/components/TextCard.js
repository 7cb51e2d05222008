/** @import { ReactNode } from 'react' */
/** @import { WeatherView } from '../services/weather/types.js' */
/** @import { Shown } from './ComposedText' */
import TextIcon from 'lucide-react-native/icons/message-square-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { capitalised } from '../services/weather/findingWords.js';
import { Card, CardTitle } from './Card';
import { ComposedText, noteOf } from './ComposedText';
import { ReportButton } from './ReportButton';
import { Text } from './Text';

/**
 * A composed text under its name, which says "AI" only if a model chose it.
 * @param {{ name: string, text: Shown & { report: import('./ReportButton').OnReport }, view: WeatherView, minLines: number, children?: ReactNode }} props
 */
export const TextCard = ({ name, text, view, minLines, children }) => (
  <Card style={styles.card} testID={name}>
    <CardTitle icon={text.isAi ? Sparkles : TextIcon} title={text.isAi ? `AI ${name}` : capitalised(name)}>
      <View style={styles.end}>
        <Text variant="caption" tone="muted" style={styles.note}>
          {noteOf(text, view)}
        </Text>
        {text.isAi && <ReportButton text={text.text} onReport={text.report} />}
      </View>
    </CardTitle>
    <ComposedText text={text} minLines={minLines} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
  end: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  note: { flexShrink: 1 },
});
