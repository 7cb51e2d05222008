import { useEffect } from 'react';
import { usePushes } from '../../services/alerts/pushes';
import { say } from '../../services/messages';
import { selectPlace, usePlaces } from '../../services/places/usePlaces';
import { useNavigator } from '../routes';

/**
 * Shows the place that a link or a tapped push names.
 * @param {string | undefined} placeId
 */
export function useLinkedPlace(placeId) {
  const navigation = useNavigator();
  const { places, refetch } = usePlaces();
  const isSaved = places?.some(({ id }) => id === placeId);

  // Home lies under every other screen, so it hears of a tap whichever is open.
  const pushed = usePushes((state) => state.toOpen);
  useEffect(() => {
    if (!pushed) return;
    usePushes.setState({ toOpen: null });
    navigation.navigate('Home', { placeId: pushed.placeId }, { pop: true });
    if (pushed.planId) navigation.navigate('Plans', { planId: pushed.planId });
  }, [pushed, navigation]);

  useEffect(() => {
    if (!placeId) return;
    // Once used, the parameter goes, so that the same link works again after another place was chosen.
    const forget = () => navigation.setParams({ placeId: undefined });
    if (isSaved) {
      selectPlace({ id: placeId });
      forget();
      return;
    }
    // It may have been saved on another phone since this one last asked.
    refetch().then(({ data, isError }) => {
      if (data?.some(({ id }) => id === placeId)) return;
      say({
        topic: 'link',
        text: isError ? 'That place could not be opened' : 'That place is no longer saved',
      });
      forget();
    });
  }, [placeId, isSaved, navigation, refetch]);
}
