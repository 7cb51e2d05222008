/** @import { StackNavigationProp } from '@react-navigation/stack' */
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Each screen's parameters.
 * @typedef {Record<'SignIn' | 'Paywall' | 'Onboarding' | 'Places' | 'Search' | 'Pin' | 'Settings' | 'Notifications' | 'Week' | 'Alerts' | 'Radar', undefined> & {
 *   Home: { placeId?: string } | undefined,
 *   Hourly: { time?: number } | undefined,
 *   Day: { date?: string } | undefined,
 *   Plans: { planId?: string } | undefined,
 *   Plan: { id?: string, starter?: number, date?: string, time?: number } | undefined,
 *   Warning: { placeId?: string, id?: string } | undefined,
 * }} Routes
 */

/** @returns {StackNavigationProp<Routes>} */
export const useNavigator = () => useNavigation();

/** A screen that a link opened may have none behind it. Back then leads to the first screen of the stage. */
export function useGoBack() {
  const navigation = useNavigator();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace(navigation.getState().routeNames[0]);
}

/** Leads to Home once a place has been saved, and passes on whether one was. */
export function useShowHome() {
  const navigation = useNavigator();
  return (/** @type {boolean} */ isOnHome) => {
    // The first place changes the stage, which opens Home by itself. Someone who has left is not fetched back.
    if (isOnHome && navigation.isFocused() && navigation.getState().routeNames.includes('Home'))
      navigation.popTo('Home');
    return isOnHome;
  };
}

/** Opens the form for a new plan that starts at a time. */
export function usePlanAt() {
  const navigation = useNavigator();
  return useCallback((/** @type {number} */ time) => navigation.navigate('Plan', { time }), [navigation]);
}
