/** @import { ScrollView as Scroller } from 'react-native' */
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, TextInput, View } from 'react-native';
import { SourceBanner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Message } from '../../components/Message';
import { Prompt } from '../../components/Paper';
import { Header, Screen, ScreenScroll, useContentStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { colors, space } from '../../components/theme';
import { typeface } from '../../components/typeface';
import { MAX_QUESTION_LENGTH } from '../../services/contract/limits.js';
import { useConversation } from '../../services/questions/useConversation';
import { suggestionsFor } from '../../services/weather/questions/choices.js';
import { useGoBack } from '../routes';
import { useWeather } from '../useWeather';
import { Pills } from './Pills';
import { Turn } from './Turn';

export function Ask() {
  const { name, place, view, source } = useWeather();
  const { turns, ask, settle, consent } = useConversation();
  const [text, setText] = useState('');
  const scroller = useRef(/** @type {Scroller | null} */ (null));
  const outlook = view?.outlook;
  const suggestions = useMemo(() => (outlook ? suggestionsFor(outlook) : []), [outlook]);
  const excess = text.trim().length - MAX_QUESTION_LENGTH;

  function send() {
    if (!text.trim() || excess > 0) return;
    ask(text.trim());
    setText('');
  }

  return (
    <Screen>
      <Header title="Ask" subtitle={name} onBack={useGoBack()} />
      <SourceBanner sources={[source]} />
      {/* The field stands under the list, so on an iPhone it must be lifted over the keyboard. */}
      <KeyboardAvoidingView behavior={Platform.select({ ios: 'padding' })} style={styles.fill}>
        <ScreenScroll ref={scroller}>
          {turns.length === 0 && (
            <Message
              icon={Sparkles}
              title="What do you want to know?"
              text="Ask in your own words. Each answer shows how it read you, and comes from the forecast."
            />
          )}
          {place &&
            turns.map((turn) => (
              <View
                key={turn.id}
                // The newest question stands at the top, with as much of its answer as fits.
                onLayout={({ nativeEvent: { layout } }) =>
                  turn === turns.at(-1) && scroller.current?.scrollTo({ y: layout.y, animated: false })
                }
              >
                <Turn turn={turn} home={place} onSettle={settle} />
              </View>
            ))}
          <View style={styles.suggestions}>
            <Pills
              choices={suggestions
                .filter((each) => !turns.some((turn) => turn.text === each))
                .map((each) => ({ name: each, onPress: () => ask(each) }))}
            />
          </View>
        </ScreenScroll>
        <View style={[useContentStyle(), styles.below]}>
          <FieldError
            text={
              excess > 0 &&
              `A question has at most ${MAX_QUESTION_LENGTH} characters. This is ${excess} too long.`
            }
          />
          <View style={styles.field}>
            <TextInput
              aria-label="Your question"
              placeholder={turns.length > 0 ? 'Ask, or follow up' : 'Ask about the weather'}
              placeholderTextColor={colors.hint}
              value={text}
              onChangeText={setText}
              onSubmitEditing={send}
              submitBehavior="submit"
              blurOnSubmit={false}
              enterKeyHint="send"
              autoFocus
              autoComplete="off"
              keyboardAppearance="dark"
              maxFontSizeMultiplier={2}
              style={styles.input}
            />
            <IconButton icon={ArrowUp} label="Send" onPress={send} disabled={!text.trim() || excess > 0} />
          </View>
        </View>
      </KeyboardAvoidingView>
      {turns.some(({ waitsFor }) => waitsFor === 'consent') && (
        <Prompt
          visible
          title="Let Gemini read hard questions?"
          actions={[
            { label: 'No thanks', onPress: () => consent(false) },
            { label: 'Allow', onPress: () => consent(true) },
          ]}
        >
          <Text>
            A question that this app cannot read by itself would go to Google’s Gemini as you typed it, with
            nothing else about you. The answer still comes from the forecast. You can change this in Settings.
          </Text>
        </Prompt>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  suggestions: { flexGrow: 1, justifyContent: 'flex-end', marginBottom: -space.gutter },
  below: { flexGrow: 0, gap: 4, paddingTop: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: 26,
    backgroundColor: colors.surface,
  },
  input: {
    ...typeface(17, 22, 2),
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 18,
    borderRadius: 26,
    color: colors.text,
  },
});
