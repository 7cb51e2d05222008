/** @import { ReactNode } from 'react' */
import { StyleSheet, ScrollView, View } from 'react-native';
import { Dialog, PaperProvider, Portal, Snackbar } from 'react-native-paper';
import { useAnnouncement } from './announce';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, space } from './theme';

// These are all the colours that a dialog and a notice use. Importing one of Paper's themes would bundle all of Paper.
const theme = {
  dark: true,
  colors: {
    backdrop: 'rgba(0, 0, 0, 0.6)',
    inverseSurface: colors.text,
    elevation: { level3: colors.surface },
  },
};

// The app draws its own icons, so Paper needs no icon font.
const settings = { icon: () => null };

/**
 * Stands at the root, so that any screen can show a dialog or a notice.
 * @param {{ children: ReactNode }} props
 */
export const PaperRoot = ({ children }) => (
  <PaperProvider theme={theme} settings={settings}>
    {children}
  </PaperProvider>
);

/** @typedef {{ label: string, onPress: () => void, destructive?: boolean }} Action */

/** @param {{ visible: boolean, title: string, onDismiss?: () => void, actions: Action[], hasField?: boolean, children?: ReactNode }} props */
export const Prompt = ({ visible, title, onDismiss, actions, hasField, children }) => (
  <Portal>
    <Dialog
      visible={visible}
      dismissable={Boolean(onDismiss)}
      onDismiss={onDismiss}
      style={[styles.dialog, hasField && styles.aboveKeyboard]}
    >
      <View role="dialog" aria-label={title} style={styles.frame}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} tabIndex={0}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map(({ label, onPress, destructive }) => (
            <Tap key={label} onPress={() => onPress()}>
              <Text variant="strong" tone={destructive ? 'alarm' : 'water'}>
                {label}
              </Text>
            </Tap>
          ))}
        </View>
      </View>
    </Dialog>
  </Portal>
);

/** Paper's own timer is not used: a notice ends with its message. */
const ignore = () => {};

/** @param {{ text: string, onUndo?: () => void }} props */
export function Notice({ text, onUndo }) {
  useAnnouncement(onUndo ? `${text}. Undo is available.` : text);
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={ignore}
      style={styles.snackbar}
      contentStyle={styles.bare}
    >
      <View style={styles.notice}>
        <Text variant="pinned" tone="ink" style={styles.message}>
          {text}
        </Text>
        {onUndo && (
          <Tap onPress={() => onUndo()}>
            <Text variant="pinned" tone="ink" style={styles.undo}>
              Undo
            </Text>
          </Tap>
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', maxWidth: 440, width: '88%', alignSelf: 'center' },
  aboveKeyboard: { marginTop: 24, marginBottom: 'auto' },
  frame: { flexShrink: 1, paddingBottom: 12 },
  content: { gap: 12, paddingHorizontal: 24, paddingBottom: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 24,
    paddingHorizontal: 24,
  },
  // It stands above Home's bottom bar.
  snackbar: {
    borderRadius: 16,
    margin: 16,
    marginBottom: space.bar + 8,
    maxWidth: 528,
    width: '92%',
    alignSelf: 'center',
  },
  undo: { fontWeight: '700' },
  bare: { marginVertical: 4 },
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', paddingVertical: 12 },
});
