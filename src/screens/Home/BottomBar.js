import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import Radar from 'lucide-react-native/icons/radar';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useAccount } from '../../services/account/useAccount';
import { useUnreadCount } from '../../services/alerts/inbox';
import { useNavigator } from '../routes';

export const BottomBar = memo(function BottomBar() {
  const navigation = useNavigator();
  const { bottom } = useSafeAreaInsets();
  const hasRadar = useAccount()?.hasRadar;
  const unread = useUnreadCount();
  const buttons = /** @type {const} */ ([
    ['Radar', Radar],
    ['Week', CalendarDays],
    ['Plans', CalendarCheck],
    ['Alerts', Bell],
    ['Places', List],
  ]).filter(([name]) => name !== 'Radar' || hasRadar);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      {buttons.map(([name, Icon]) => (
        <Tap
          key={name}
          aria-label={name === 'Alerts' && unread ? `Alerts, ${unread} unread` : name}
          onPress={() => navigation.navigate(name)}
          style={styles.button}
        >
          <View>
            <Icon size={22} color={colors.text} strokeWidth={1.8} />
            {name === 'Alerts' && unread > 0 && <View style={styles.dot} />}
          </View>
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
  dot: {
    position: 'absolute',
    top: -2,
    right: -4,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.alarm,
  },
  label: { fontWeight: '500' },
});
