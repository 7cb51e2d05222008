/** @import { BriefingKind } from '../contract/insights.js' */
import { changeSettings, useSetting } from '../account/settings';
import { DEFAULT_TIMES } from '../contract/limits.js';
import { usePreferenceStore } from '../preferences';

/**
 * A briefing's switch and time. One that is turned on again comes back at the time that it had.
 * @param {BriefingKind} kind
 */
export function useBriefingTime(kind) {
  const name = /** @type {const} */ (`${kind}Time`);
  const time = useSetting(name) ?? null;

  /** @param {string | null} chosen */
  const setTime = (chosen) => changeSettings({ [name]: chosen });

  /** @param {boolean} isOn */
  function turn(isOn) {
    const { lastTimes } = usePreferenceStore.getState();
    if (time) usePreferenceStore.setState({ lastTimes: { ...lastTimes, [name]: time } });
    setTime(isOn ? (lastTimes[name] ?? DEFAULT_TIMES[name]) : null);
  }

  return { time, setTime, turn };
}
