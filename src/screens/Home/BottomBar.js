import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useNavigator } from '../routes';

export const BottomBar = memo(function BottomBar() {
  const navigation = useNavigator();
  const { bottom } = useSafeAreaInsets();
  const buttons = /** @type {const} */ ([
    ['Week', CalendarDays],
    ['Places', List],
  ]);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      {buttons.map(([name, Icon]) => (
        <Tap key={name} onPress={() => navigation.navigate(name)} style={styles.button}>
          <Icon size={22} color={colors.text} strokeWidth={1.8} />
          <Text variant="ribbon" style={styles.label}>
            {name}
          </Text>
        </Tap>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.ground },
  button: { flex: 1, maxWidth: 180, minHeight: space.bar, alignItems: 'center', gap: 2 },
  label: { fontWeight: '500' },
});
