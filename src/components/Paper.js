/** @import { ReactNode } from 'react' */
import { StyleSheet, ScrollView, View } from 'react-native';
import { Dialog, MD3DarkTheme, PaperProvider, Portal, Snackbar } from 'react-native-paper';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors } from './theme';

const theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    backdrop: 'rgba(0, 0, 0, 0.6)',
    inverseSurface: colors.text,
    elevation: { ...MD3DarkTheme.colors.elevation, level3: colors.surface },
  },
};

// The app draws its own icons, so Paper needs no icon font.
const settings = { icon: () => null };

/** Wraps a screen that shows a dialog or a notice. @param {{ children: ReactNode }} props */
export const Overlays = ({ children }) => (
  <PaperProvider theme={theme} settings={settings}>
    {children}
  </PaperProvider>
);

/** @typedef {{ label: string, onPress: () => void, destructive?: boolean, disabled?: boolean }} Action */

/** @param {{ visible: boolean, title: string, onDismiss: () => void, actions: Action[], children: ReactNode }} props */
export const Prompt = ({ visible, title, onDismiss, actions, children }) => (
  <Portal>
    <Dialog visible={visible} onDismiss={onDismiss} style={styles.dialog}>
      <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {children}
        <View style={styles.actions}>
          {actions.map(({ label, onPress, destructive, disabled }) => (
            <Tap key={label} onPress={() => onPress()} disabled={disabled}>
              <Text variant="strong" tone={destructive ? 'alarm' : 'water'}>
                {label}
              </Text>
            </Tap>
          ))}
        </View>
      </ScrollView>
    </Dialog>
  </Portal>
);

/** @param {{ notice: { message: string, undo?: () => void } | null, onDismiss: () => void }} props */
export function Notice({ notice, onDismiss }) {
  if (!notice) return null;
  const { message, undo } = notice;
  return (
    <Snackbar
      key={message}
      visible
      duration={Infinity}
      onDismiss={onDismiss}
      style={styles.snackbar}
      contentStyle={styles.bare}
    >
      <View style={styles.notice}>
        <Text variant="small" tone="ink" style={styles.message}>
          {message}
        </Text>
        {undo && (
          <Tap
            onPress={() => {
              onDismiss();
              undo();
            }}
          >
            <Text variant="strong" tone="ink">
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
  content: { gap: 12, paddingHorizontal: 24, paddingBottom: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 24 },
  snackbar: { borderRadius: 16, margin: 16 },
  bare: { marginVertical: 4 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44 },
  message: { flex: 1 },
});
