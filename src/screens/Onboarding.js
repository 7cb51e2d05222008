/** @import { ScreenProps } from './routes' */
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Navigation from 'lucide-react-native/icons/navigation';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Banner } from '../components/Banner';
import { Button, IconButton } from '../components/Button';
import { Feature, Pitch } from '../components/Feature';
import { Header, Screen, ScreenScroll } from '../components/Screen';
import { BRAND_SKY, colors } from '../components/theme';
import { messageOf } from '../services/api';
import { useLocationPermission, useSaveDevicePlace } from '../services/places/devicePlace';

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

/** @param {ScreenProps} props */
export function Onboarding({ navigation }) {
  const { mutate: saveDevicePlace, isPending, error } = useSaveDevicePlace();
  const isRefused = useLocationPermission() === 'denied' && error !== null;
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
        {error && <Banner message={messageOf(error)} />}
        {!isRefused && <Button label="Use my location" onPress={saveDevicePlace} busy={isPending} />}
        <Button label="Search for a place" onPress={() => navigation.navigate('Search')} quiet={!isRefused} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ beacon: { alignItems: 'center' } });
