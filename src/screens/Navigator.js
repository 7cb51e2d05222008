/** @import { StackNavigationOptions } from '@react-navigation/stack' */
/** @import { Stage } from '../services/account/useStage' */
/** @import { Routes } from './routes' */
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { Screen } from '../components/Screen';
import { colors } from '../components/theme';
import { useSession } from '../services/account/session';
import { useStage } from '../services/account/useStage';
import { Home } from './Home/Home';

/** @typedef {typeof import('./deferred')} Deferred */

/**
 * The access gate: a screen exists only in the stages that may see it. The first of each opens the stage.
 * @type {Record<Stage | 'signedOut', (keyof Routes)[]>}
 */
const SCREENS = {
  signedOut: ['SignIn'],
  paywall: ['Paywall', 'Settings'],
  onboarding: ['Onboarding', 'Search', 'Settings'],
  noPlaces: ['Search', 'Settings'],
  weather: ['Home', 'Places', 'Search', 'Settings'],
};

const Stack = /** @type {ReturnType<typeof createStackNavigator<Routes>>} */ (createStackNavigator());
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };
const documentTitle = { formatter: () => 'Ai Weather Forecast' };

/** @type {StackNavigationOptions} */
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** The other screens, loaded once the first frame is out. @param {boolean} hasLaunched */
function useDeferred(hasLaunched) {
  const [deferred, setDeferred] = useState(/** @type {Deferred | null} */ (null));
  useEffect(() => {
    if (!hasLaunched) return;
    const frame = requestAnimationFrame(() => setTimeout(() => import('./deferred').then(setDeferred)));
    return () => cancelAnimationFrame(frame);
  }, [hasLaunched]);
  return deferred;
}

const Blank = () => <Screen />;

/** @param {{ stage: keyof typeof SCREENS, deferred: Deferred | null }} props */
const Screens = ({ stage, deferred }) => (
  <NavigationContainer key={stage} theme={theme} documentTitle={documentTitle}>
    <Stack.Navigator screenOptions={screenOptions}>
      {SCREENS[stage].map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={name === 'Home' ? Home : (deferred?.[name] ?? Blank)}
        />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);

/** @param {{ userId: string, deferred: Deferred | null }} props */
function SignedIn({ userId, deferred }) {
  const stage = useStage();
  return (
    <>
      <Screens stage={stage} deferred={deferred} />
      {deferred && <deferred.Background userId={userId} />}
    </>
  );
}

export function Navigator() {
  const { session } = useSession();
  const deferred = useDeferred(session !== undefined);
  if (session === undefined) return <Blank />;
  if (session === null) return <Screens stage="signedOut" deferred={deferred} />;
  return <SignedIn key={session.token} userId={session.userId} deferred={deferred} />;
}
