/** @import { RainChoice } from '../contract/account.js' */
import { changeSettings, useSetting } from '../account/settings';
import { DEFAULT_RAIN_HOURS } from '../contract/limits.js';
import { usePlaces } from '../places/usePlaces';
import { usePreferenceStore } from '../preferences';

/** The rain-soon push's switch, place and hours. It is off once its place is deleted, and comes back on as it was. */
export function useRainSoon() {
  const { places = [], selected } = usePlaces();
  const chosen = useSetting('rainSoon');
  const choice = chosen && places.some(({ id }) => id === chosen.placeId) ? chosen : null;

  return {
    choice,
    places,
    /** @param {boolean} isOn */
    turn(isOn) {
      if (choice) usePreferenceStore.setState({ lastRainWatch: choice });
      const last = usePreferenceStore.getState().lastRainWatch;
      const place = places.find(({ id }) => id === last?.placeId) ?? selected;
      changeSettings({
        rainSoon: isOn && place ? { ...DEFAULT_RAIN_HOURS, ...last, placeId: place.id } : null,
      });
    },
    /** @param {Partial<RainChoice>} change */
    change: (change) => choice && changeSettings({ rainSoon: { ...choice, ...change } }),
  };
}
