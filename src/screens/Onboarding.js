/** @import { ScreenProps } from './routes' */
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Navigation from 'lucide-react-native/icons/navigation';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Banner } from '../components/Banner';
import { Button, IconButton } from '../components/Button';
import { Feature, Pitch } from '../components/Feature';
import { Header, Screen, ScreenScroll } from '../components/Screen';
import { BRAND_SKY, colors } from '../components/theme';
import { messageOf } from '../services/api';
import { useLocationPermission, useSaveDevicePlace } from '../services/places/devicePlace';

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
