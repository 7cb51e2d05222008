import { useMemo } from 'react';
import { PanResponder } from 'react-native';
import { selectPlace, usePlaces } from '../../services/places/usePlaces';

/** In points: when a movement counts as sideways, and when as a swipe. */
const STARTS_AT = 12;
const SWIPE = 60;

/** Handlers that turn a sideways swipe into the next or previous place. The chips do the same by a tap. */
export function useSwipeToPlace() {
  const { places = [], selected } = usePlaces();
  const index = selected ? places.indexOf(selected) : 0;
  const [previous, next] = [places[index - 1], places[index + 1]];
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease(_, { dx }) {
          const place = dx < 0 ? next : previous;
          if (place && Math.abs(dx) >= SWIPE) selectPlace(place);
        },
      }).panHandlers,
    [previous, next],
  );
}
