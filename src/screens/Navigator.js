/** @import { StaticScreenProps } from '@react-navigation/native' */
/** @import { Stage } from '../services/app/useStage' */
/** @import { Routes } from './routes' */
import { createStaticNavigation, DarkTheme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createContext, lazy, Suspense, use } from 'react';
import { Later } from '../components/Later';
import { Screen } from '../components/Screen';
import { colors } from '../components/theme';
import { Alerts } from './Alerts/Alerts';
import { Ask } from './Ask/Ask';
import { Day } from './Day/Day';
import { Home } from './Home/Home';
import { Hourly } from './Hourly/Hourly';
import { Notifications } from './Notifications/Notifications';
import { Onboarding } from './Onboarding';
import { Paywall } from './Paywall/Paywall';
import { PlanForm } from './Plans/PlanForm';
import { Plans } from './Plans/Plans';
import { Search } from './Search/Search';
import { Settings } from './Settings/Settings';
import { SignIn } from './SignIn/SignIn';
import { Warning } from './Warning';
import { Week } from './Week';

// Its drag and swipe libraries are most of the app's code, so a browser gets them as a file of their own.
const Places = lazy(async () => ({ default: (await import('./Places/Places')).Places }));

// The same goes for the map.
const Radar = lazy(async () => ({ default: (await import('./Radar/screens')).Radar }));
const Pin = lazy(async () => ({ default: (await import('./Radar/screens')).Pin }));

/**
 * An empty sky until a screen's code is there. It is not left to Suspense's fallback, which React shows for at least
 * 300 ms.
 * @param {{ children: import('react').ReactNode }} props
 */
const OnceLoaded = ({ children }) => (
  <Suspense fallback={<Screen />}>
    <Later meanwhile={<Screen />}>{children}</Later>
  </Suspense>
);

const StageContext = createContext(/** @type {Stage} */ ('signedOut'));

// Metro loads a module when it is first used. Naming each screen only inside a function therefore keeps it, and its
// libraries, unloaded until it is opened.
const SCREENS = {
  SignIn: { screen: () => <SignIn />, linking: 'sign-in' },
  Paywall: { screen: () => <Paywall />, linking: 'subscribe' },
  Onboarding: { screen: () => <Onboarding />, linking: 'welcome' },
  Home: {
    screen: (/** @type {StaticScreenProps<Routes['Home']>} */ { route }) => (
      <Home linkedPlaceId={route.params?.placeId} />
    ),
    linking: { path: '', alias: ['place/:placeId'] },
  },
  Hourly: {
    screen: (/** @type {StaticScreenProps<Routes['Hourly']>} */ { route }) => <Hourly {...route.params} />,
    linking: { path: 'hourly', parse: { time: Number } },
  },
  Day: {
    screen: (/** @type {StaticScreenProps<Routes['Day']>} */ { route }) => <Day date={route.params?.date} />,
    linking: 'day/:date?',
  },
  Ask: { screen: () => <Ask />, linking: 'ask' },
  Week: { screen: () => <Week />, linking: 'week' },
  Radar: {
    screen: () => (
      <OnceLoaded>
        <Radar />
      </OnceLoaded>
    ),
    linking: 'radar',
  },
  Pin: {
    screen: () => (
      <OnceLoaded>
        <Pin />
      </OnceLoaded>
    ),
    linking: 'pin',
  },
  Plans: {
    screen: (/** @type {StaticScreenProps<Routes['Plans']>} */ { route }) => (
      <Plans planId={route.params?.planId} />
    ),
    linking: 'plans',
  },
  Plan: {
    screen: (/** @type {StaticScreenProps<Routes['Plan']>} */ { route }) => <PlanForm {...route.params} />,
    linking: { path: 'plan', parse: { time: Number, starter: Number } },
  },
  Warning: {
    screen: (/** @type {StaticScreenProps<Routes['Warning']>} */ { route }) => <Warning {...route.params} />,
    linking: 'warning',
  },
  Alerts: { screen: () => <Alerts />, linking: 'alerts' },
  Places: {
    screen: () => (
      <OnceLoaded>
        <Places />
      </OnceLoaded>
    ),
    linking: 'places',
  },
  Search: { screen: () => <Search />, linking: 'search' },
  Settings: { screen: () => <Settings />, linking: 'settings' },
  Notifications: { screen: () => <Notifications />, linking: 'notifications' },
};

/**
 * @template {keyof Routes} Name
 * @param {Stage} stage
 * @param {Name[]} names
 */
const screensOf = (stage, names) => ({
  if: function useIsStage() {
    return use(StageContext) === stage;
  },
  screens: /** @type {Pick<typeof SCREENS, Name>} */ (
    Object.fromEntries(names.map((name) => [name, SCREENS[name]]))
  ),
});

const Stack = createStackNavigator({
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  // A link that arrives while the entitlement is being checked opens once that is done.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  // The access gate: a screen exists only in the stages that may see it. The first of each opens the stage.
  groups: {
    signedOut: screensOf('signedOut', ['SignIn']),
    paywall: screensOf('paywall', ['Paywall', 'Settings', 'Notifications']),
    onboarding: screensOf('onboarding', ['Onboarding', 'Search', 'Settings', 'Notifications']),
    noPlaces: screensOf('noPlaces', ['Search', 'Settings', 'Notifications']),
    weather: screensOf('weather', [
      'Home',
      'Hourly',
      'Day',
      'Week',
      'Ask',
      'Radar',
      'Plans',
      'Plan',
      'Alerts',
      'Warning',
      'Pin',
      'Places',
      'Search',
      'Settings',
      'Notifications',
    ]),
  },
});

const Navigation = createStaticNavigation(Stack);
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };
/** `aiweather://place/ID`, `aiweather://settings` and so on. Home stands behind the screen that a link opens. */
const linking = { prefixes: ['aiweather://'], config: { initialRouteName: 'Home' } };
const documentTitle = { enabled: false };

/** @param {{ stage: Stage, onReady: () => void }} props */
export const Navigator = ({ stage, onReady }) => (
  <StageContext value={stage}>
    <Navigation theme={theme} linking={linking} documentTitle={documentTitle} onReady={onReady} />
  </StageContext>
);
