import { useMemo } from 'react';
import { PanResponder } from 'react-native';

/** In points: when a movement counts as sideways, and when as a swipe. */
const STARTS_AT = 12;
const SWIPE = 60;

/** A browser would take a sideways touch for itself. */
export const KEEP_SIDEWAYS_TOUCH = /** @type {import('react-native').ViewStyle} */ ({ touchAction: 'pan-y' });

/**
 * Handlers that turn a sideways swipe into the next or previous item of a list.
 * @template Item
 * @param {Item | undefined} previous
 * @param {Item | undefined} next
 * @param {(item: Item) => void} show
 */
export const useSwipe = (previous, next, show) =>
  useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease(_, { dx }) {
          const item = dx < 0 ? next : previous;
          if (item && Math.abs(dx) >= SWIPE) show(item);
        },
      }).panHandlers,
    [previous, next, show],
  );
