import { StyleSheet, View } from 'react-native';
import { Tap } from './Tap';
import { colors } from './theme';

/**
 * A switch. The platform's own is too small a target.
 * @param {{ label: string, isOn: boolean, onChange: (isOn: boolean) => void }} props
 */
export const Toggle = ({ label, isOn, onChange }) => (
  <Tap role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
    <View style={[styles.track, isOn && styles.on]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  </Tap>
);

const styles = StyleSheet.create({
  track: { width: 51, padding: 3, borderRadius: 16, borderWidth: 1, borderColor: colors.hint },
  on: { alignItems: 'flex-end', borderColor: colors.good, backgroundColor: colors.good },
  thumb: { width: 23, height: 23, borderRadius: 12, backgroundColor: colors.hint },
  thumbOn: { backgroundColor: colors.ink },
});
