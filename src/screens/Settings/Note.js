import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { typeface } from '../../components/typeface';
import { useNote } from '../../services/account/note';
import { MAX_NOTE_LENGTH } from '../../services/contract/limits.js';
import { Section } from '../../components/Section';

const TITLE = 'What matters to you';

const STATUS = {
  none: '',
  saved: 'Saved',
  sending: 'Saving…',
  withdrawing: 'Removing…',
  draft: 'Not saved yet',
};

/** The user's own words, which the model chooses a briefing by. */
export function Note() {
  const { text, status, hasNote, type, save, clear } = useNote();
  const excess = text.trim().length - MAX_NOTE_LENGTH;
  return (
    <Section title={TITLE} padded>
      <TextInput
        aria-label={TITLE}
        placeholder="I cycle to work and grow tomatoes"
        placeholderTextColor={colors.hint}
        value={text}
        onChangeText={type}
        multiline
        keyboardAppearance="dark"
        style={styles.input}
      />
      <View style={styles.status}>
        <Text role="status" variant="caption" tone={excess > 0 ? 'alarm' : 'muted'}>
          {excess > 0 ? `Too long by ${excess}` : STATUS[status]}
        </Text>
        <Text variant="caption" tone="muted">
          {text.trim().length} of {MAX_NOTE_LENGTH}
        </Text>
      </View>
      <Text variant="small" tone="muted">
        Optional. Once saved, this note is sent to Google’s Gemini, which uses it to choose what your
        briefings mention. Clear it, and it is no longer sent or kept.
      </Text>
      {status === 'draft' && excess <= 0 && <Button label="Save note" onPress={save} />}
      {hasNote && <Button label="Clear note" onPress={clear} quiet />}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeface(16, 22),
    minHeight: 112,
    padding: 12,
    borderRadius: 14,
    backgroundColor: colors.ground,
    color: colors.text,
    textAlignVertical: 'top',
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: -4,
  },
});
