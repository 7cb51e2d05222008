/** @import { Report } from '../services/contract/insights.js' */
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Prompt } from './Paper';
import { Text } from './Text';
import { colors } from './theme';

/** @typedef {(text: string, reason: Report['reason']) => void} OnReport */

/**
 * Stands beside a text that a model composed.
 * @param {{ text: string, onReport: OnReport }} props
 */
export function ReportButton({ text, onReport }) {
  // The text as it read at the tap: the card behind the dialog may move on.
  const [reported, setReported] = useState('');
  const close = () => setReported('');

  /** @param {Report['reason']} reason */
  function send(reason) {
    close();
    onReport(reported, reason);
  }
  return (
    <View style={styles.inLine}>
      <IconButton
        icon={Flag}
        label="Report this text"
        size={14}
        color={colors.muted}
        onPress={() => setReported(text)}
      />
      {reported !== '' && (
        <Prompt
          visible
          title="Report this text?"
          onDismiss={close}
          actions={[
            { label: 'It is wrong', onPress: () => send('wrong') },
            { label: 'It is offensive or unsafe', onPress: () => send('harmful') },
            { label: 'Cancel', onPress: close },
          ]}
        >
          <Text>{reported}</Text>
          <Text variant="small" tone="muted">
            We get this text and your reason, and keep them for 90 days.
          </Text>
        </Prompt>
      )}
    </View>
  );
}

// A full-size target that takes only a caption's height, so that nothing moves when it appears.
const styles = StyleSheet.create({
  inLine: { marginVertical: -13, marginRight: -14, marginLeft: -8, zIndex: 1 },
});
