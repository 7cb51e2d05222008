/** @import { Source } from '../services/contract/fields.js' */
import { StyleSheet, View } from 'react-native';
import { SOURCE_WARNINGS } from '../services/weather/sources.js';
import { useAnnouncement } from './announce';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, space } from './theme';

/** @param {{ message: string, action?: { label: string, onPress: () => void } }} props */
export function Banner({ message, action }) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.banner}>
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tap onPress={() => action.onPress()}>
          <Text variant="strong" tone="water">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

/** Stays for as long as anything on screen is not live. @param {{ sources: (Source | undefined)[] }} props */
export function SourceBanner({ sources }) {
  const source = sources.find((each) => each !== undefined && each !== 'live');
  if (!source) return null;
  return (
    <View style={styles.source}>
      <Text variant="ribbon" tone="ink" style={styles.centred}>
        {SOURCE_WARNINGS[source] ?? 'Not a live forecast'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: space.gutter,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.sun,
    backgroundColor: colors.surface,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: 12 },
  source: {
    marginHorizontal: space.gutter,
    marginBottom: 6,
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: 12,
    backgroundColor: colors.sun,
  },
  centred: { textAlign: 'center' },
});
