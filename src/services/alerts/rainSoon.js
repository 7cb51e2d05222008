/** @import { RainWatch } from '../contract/account.js' */
import { changeSettings, useSetting } from '../account/settings';
import { DEFAULT_RAIN_HOURS } from '../contract/limits.js';
import { usePlaces } from '../places/usePlaces';
import { usePreferenceStore } from '../preferences';

/** The rain-soon push's switch, place and hours. It is off once its place is deleted, and comes back on as it was. */
export function useRainSoon() {
  const { places = [], selected } = usePlaces();
  const chosen = useSetting('rainSoon');
  const watch = chosen && places.some(({ id }) => id === chosen.placeId) ? chosen : null;

  return {
    watch,
    places,
    /** @param {boolean} isOn */
    turn(isOn) {
      if (watch) usePreferenceStore.setState({ lastRainWatch: watch });
      const last = usePreferenceStore.getState().lastRainWatch;
      const place = places.find(({ id }) => id === last?.placeId) ?? selected;
      changeSettings({
        rainSoon: isOn && place ? { ...DEFAULT_RAIN_HOURS, ...last, placeId: place.id } : null,
      });
    },
    /** @param {Partial<RainWatch>} change */
    change: (change) => watch && changeSettings({ rainSoon: { ...watch, ...change } }),
  };
}
