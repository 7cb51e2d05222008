/** @import { StackNavigationProp } from '@react-navigation/stack' */
import { useNavigation } from '@react-navigation/native';

/**
 * Each screen's parameters.
 * @typedef {Record<'SignIn' | 'Paywall' | 'Onboarding' | 'Places' | 'Search' | 'Settings' | 'Week' | 'Alerts' | 'Radar', undefined>
 *   & { Home: { placeId?: string } | undefined, Hourly: { time?: number } | undefined, Day: { date?: string } | undefined }} Routes
 */

/** @returns {StackNavigationProp<Routes>} */
export const useNavigator = () => useNavigation();

/** A screen that a link opened may have none behind it. Back then leads to the first screen of the stage. */
export function useGoBack() {
  const navigation = useNavigator();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace(navigation.getState().routeNames[0]);
}
