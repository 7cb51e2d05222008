/** @import { RainWatch } from '../contract/account.js' */
import { changeSettings } from '../account/settings';
import { useAccount } from '../account/useAccount';
import { DEFAULT_RAIN_HOURS } from '../contract/limits.js';
import { usePlaces } from '../places/usePlaces';
import { usePreferenceStore } from '../preferences';

/** The rain-soon push's switch, place and hours. It is off once its place is deleted. */
export function useRainSoon() {
  const { places = [], selected } = usePlaces();
  const stored = useAccount()?.rainSoon;
  const unsent = usePreferenceStore((state) => state.unsentSettings.rainSoon);
  const chosen = unsent === undefined ? stored : unsent;
  const watch = chosen && places.some(({ id }) => id === chosen.placeId) ? chosen : null;

  return {
    watch,
    places,
    /** @param {boolean} isOn */
    turn: (isOn) =>
      changeSettings({ rainSoon: isOn && selected ? { placeId: selected.id, ...DEFAULT_RAIN_HOURS } : null }),
    /** @param {Partial<RainWatch>} change */
    change: (change) => watch && changeSettings({ rainSoon: { ...watch, ...change } }),
  };
}
