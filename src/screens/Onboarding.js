import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, IconButton } from '../components/Button';
import { Card, CardTitle } from '../components/Card';
import { Feature, Pitch } from '../components/Feature';
import { Header, Screen, ScreenScroll } from '../components/Screen';
import { Text } from '../components/Text';
import { BRAND_SKY, colors } from '../components/theme';
import { turnOnPushes, usePushPermission } from '../services/alerts/registration';
import { ADDITIONS } from '../services/places/changes';
import { saveDevicePlace, useLocationPermission } from '../services/places/devicePlace';
import { TopicBanners } from './messages';
import { BriefingRow, WHY_PUSHES } from './pushParts';
import { useNavigator } from './routes';

/** On a shorter phone the card would push the buttons off the screen, so it comes after them. */
const ROOM_FOR_ALL = 780;

/** It stands beside the choice of a place, and need not be answered first: Home asks once more. */
function NotificationChoice() {
  const permission = usePushPermission();
  if (permission === null) return null;
  return (
    <Card style={styles.card}>
      <CardTitle icon={BellRing} title="Alerts and briefings" />
      <Text variant="small">{WHY_PUSHES}</Text>
      <BriefingRow kind="morning" />
      <BriefingRow kind="evening" />
      {permission === 'undetermined' ? (
        <Button label="Allow notifications" onPress={turnOnPushes} quiet />
      ) : (
        <Text role="status" variant="label" tone={permission === 'granted' ? 'text' : 'sun'}>
          {permission === 'granted'
            ? 'Notifications are on'
            : 'Notifications are off. You can turn them on in Settings.'}
        </Text>
      )}
    </Card>
  );
}

export function Onboarding() {
  const navigation = useNavigator();
  const { mutate: locate, isPending, isSuccess: hasTried } = useMutation({ mutationFn: saveDevicePlace });
  const isTall = useWindowDimensions().height >= ROOM_FOR_ALL;
  const isRefused = useLocationPermission() === 'denied' && hasTried;
  return (
    <Screen sky={BRAND_SKY}>
      <Header>
        <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigation.navigate('Settings')} />
      </Header>
      <ScreenScroll>
        <Pitch title="Start with the weather where you are">
          <Feature
            icon={CloudRain}
            color={colors.water}
            title="Rain is local"
            text="Your forecast, answers and widgets follow you when you open the app"
          />
          <Feature
            icon={ShieldCheck}
            title="It stays private"
            text="Location is used only to fetch forecasts and is never sold"
          />
        </Pitch>
        {isTall && <NotificationChoice />}
        <TopicBanners topic={ADDITIONS} />
        {!isRefused && <Button label="Use my location" onPress={locate} busy={isPending} />}
        <Button label="Search for a place" onPress={() => navigation.navigate('Search')} quiet={!isRefused} />
        {!isTall && <NotificationChoice />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
