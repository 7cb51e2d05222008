import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { now } from './device/clock';
import { floorTo, MINUTE } from './weather/time.js';

/** @type {Set<() => void>} */
const listeners = new Set();
let stopTicking = () => {};

function startTicking() {
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (now() % MINUTE));
    listeners.forEach((listener) => listener());
  }
  tick();
  // Timers sleep in the background.
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** @param {() => void} listener */
function subscribe(listener) {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}

/** The current minute, from one timer that all screens share. */
export const useNow = () => useSyncExternalStore(subscribe, () => floorTo(now(), MINUTE));
