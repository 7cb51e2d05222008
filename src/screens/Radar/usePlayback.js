/** @import { MapFrame } from '../../services/contract/radar.js' */
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const FRAME_LASTS = 450;
const LAST_FRAME_LASTS = 1400;

/**
 * Which frame is shown. Until the user picks one, it is the latest that radar has seen.
 * @param {MapFrame[]} frames
 * @param {(frame: MapFrame) => boolean} hasLoaded Playback waits for a frame that has not.
 * @param {boolean} isOnScreen
 */
export function usePlayback(frames, hasLoaded, isOnScreen) {
  const [time, setTime] = useState(/** @type {number | null} */ (null));
  const [isPlaying, setPlaying] = useState(false);
  if (isPlaying && !isOnScreen) setPlaying(false);

  const latest = frames.findLastIndex(({ isForecast }) => !isForecast);
  // By time, since the list moves on every ten minutes.
  const index =
    time === null
      ? latest
      : Math.max(
          0,
          frames.findLastIndex((frame) => frame.time <= time),
        );
  const next = frames.at((index + 1) % frames.length);
  const nextTime = isPlaying && next && hasLoaded(frames[index]) && hasLoaded(next) ? next.time : null;
  const lasts = index === frames.length - 1 ? LAST_FRAME_LASTS : FRAME_LASTS;

  useEffect(() => {
    if (nextTime === null) return;
    const timer = setTimeout(() => setTime(nextTime), lasts);
    return () => clearTimeout(timer);
  }, [nextTime, lasts]);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && setPlaying(false),
    );
    return () => subscription.remove();
  }, []);

  return {
    index,
    latest,
    isPlaying,
    isWaiting: isPlaying && nextTime === null,
    toggle: () => setPlaying(!isPlaying),
    /** @param {number} chosen */
    scrubTo(chosen) {
      setPlaying(false);
      setTime(chosen === latest ? null : frames[chosen].time);
    },
  };
}
