import { useMutation } from '@tanstack/react-query';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Navigation from 'lucide-react-native/icons/navigation';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Button, IconButton } from '../components/Button';
import { Feature, Pitch } from '../components/Feature';
import { Header, Screen, ScreenScroll } from '../components/Screen';
import { BRAND_SKY, colors } from '../components/theme';
import { ADDITIONS } from '../services/places/changes';
import { saveDevicePlace, useLocationPermission } from '../services/places/devicePlace';
import { TopicBanners } from './messages';
import { useNavigator } from './routes';

/** On a shorter phone the picture would push the buttons off the screen. */
const ROOM_FOR_PICTURE = 760;

const Beacon = () =>
  useWindowDimensions().height >= ROOM_FOR_PICTURE && (
    <View style={styles.beacon}>
      <Svg width={168} height={168} viewBox="-84 -84 168 168" aria-hidden>
        {[84, 60, 36].map((radius) => (
          <Circle key={radius} r={radius} fill={colors.water} opacity={0.12} />
        ))}
        <Circle r={14} fill={colors.sun} stroke={colors.text} strokeWidth={4} />
      </Svg>
    </View>
  );

export function Onboarding() {
  const navigation = useNavigator();
  const { mutate: locate, isPending, isSuccess: hasTried } = useMutation({ mutationFn: saveDevicePlace });
  const isRefused = useLocationPermission() === 'denied' && hasTried;
  return (
    <Screen sky={BRAND_SKY}>
      <Header>
        <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigation.navigate('Settings')} />
      </Header>
      <ScreenScroll>
        <Beacon />
        <Pitch title="Start with the weather where you are">
          <Feature
            icon={CloudRain}
            color={colors.water}
            title="Rain is local"
            text="Your location gives the rain timing for your part of town"
          />
          <Feature
            icon={Navigation}
            color={colors.sun}
            title="It follows you"
            text="The forecast moves with you, only while the app is open"
          />
          <Feature
            icon={ShieldCheck}
            title="It stays private"
            text="Location is used only to fetch forecasts and is never sold"
          />
        </Pitch>
        <TopicBanners topic={ADDITIONS} />
        {!isRefused && <Button label="Use my location" onPress={locate} busy={isPending} />}
        <Button label="Search for a place" onPress={() => navigation.navigate('Search')} quiet={!isRefused} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ beacon: { alignItems: 'center' } });
