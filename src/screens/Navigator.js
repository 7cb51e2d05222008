/** @import { StackNavigationOptions } from '@react-navigation/stack' */
/** @import { Stage } from '../services/account/useStage' */
/** @import { Routes, ScreenProps } from './routes' */
import { DarkTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { colors } from '../components/theme';
import { usePurchaseListener } from '../services/account/purchases';
import { useAccountChecks } from '../services/account/useAccount';
import { useStage } from '../services/account/useStage';
import { restoreOtherPlaces } from '../services/launch';
import { useFollowDevice } from '../services/places/devicePlace';
import { usePlacesSync } from '../services/places/usePlaces';
import { Home } from './Home/Home';
import { Onboarding } from './Onboarding';
import { Paywall } from './Paywall/Paywall';
import { Places } from './Places/Places';
import { Search } from './Search';
import { Settings } from './Settings/Settings';
import { SignIn } from './SignIn/SignIn';

/**
 * The access gate: a screen exists only in the stages that may see it. The first of each opens the stage.
 * @type {Record<Stage, (keyof Routes)[]>}
 */
const STAGES = {
  signedOut: ['SignIn'],
  paywall: ['Paywall', 'Settings'],
  onboarding: ['Onboarding', 'Search', 'Settings'],
  noPlaces: ['Search', 'Settings'],
  weather: ['Home', 'Places', 'Search', 'Settings'],
};

const Stack = /** @type {ReturnType<typeof createStackNavigator<Routes>>} */ (createStackNavigator());
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };
const documentTitle = { enabled: false };

/** @type {StackNavigationOptions} */
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** @param {ScreenProps} props */
const HomeScreen = ({ navigation }) => (
  <Home isOnScreen={useIsFocused()} onOpen={(name) => navigation.navigate(name)} />
);

/** Functions, so that a screen's libraries start only when it is opened. */
const SCREENS = {
  SignIn: () => SignIn,
  Paywall: () => Paywall,
  Onboarding: () => Onboarding,
  Home: () => HomeScreen,
  Search: () => Search,
  Places: () => Places,
  Settings: () => Settings,
};

/** What runs behind every screen while someone is signed in. @param {{ hasAccess: boolean }} props */
function Background({ hasAccess }) {
  useAccountChecks();
  usePurchaseListener();
  usePlacesSync(hasAccess);
  useFollowDevice(hasAccess);
  useEffect(() => {
    restoreOtherPlaces();
  }, []);
  return null;
}

export function Navigator() {
  const stage = useStage();
  return (
    <>
      <NavigationContainer key={stage} theme={theme} documentTitle={documentTitle}>
        <Stack.Navigator screenOptions={screenOptions}>
          {STAGES[stage].map((name) => (
            <Stack.Screen key={name} name={name} getComponent={SCREENS[name]} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {stage !== 'signedOut' && <Background hasAccess={stage !== 'paywall'} />}
    </>
  );
}
