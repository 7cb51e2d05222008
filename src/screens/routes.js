/** @import { StackNavigationProp } from '@react-navigation/stack' */
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Each screen's parameters.
 * @typedef {Record<'SignIn' | 'Paywall' | 'Onboarding' | 'Places' | 'Search' | 'Pin' | 'Settings' | 'Notifications' | 'Week' | 'Alerts' | 'Ask', undefined> & {
 *   Radar: { placeId?: string } | undefined,
 *   Home: { placeId?: string } | undefined,
 *   Hourly: { time?: number, measure?: import('../services/weather/measures.js').MeasureId } | undefined,
 *   Day: { date?: string, placeId?: string } | undefined,
 *   Plans: { planId?: string } | undefined,
 *   Plan: { id?: string, starter?: number, date?: string, time?: number, placeId?: string,
 *     activity?: string, from?: string, to?: string, weekdays?: string } | undefined,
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

/** The place that this screen was opened for, if it is not simply the one on Home. */
export const useRoutePlaceId = () =>
  /** @type {{ placeId?: string } | undefined} */ (useRoute().params)?.placeId;

/** Opens the form for a new plan at this screen's place. */
export function useMakePlan() {
  const navigation = useNavigator();
  const placeId = useRoutePlaceId();
  return useCallback(
    (/** @type {{ date?: string, time?: number }} */ start) =>
      navigation.navigate('Plan', placeId ? { ...start, placeId } : start),
    [navigation, placeId],
  );
}
