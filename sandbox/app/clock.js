import { callStandIn } from './callStandIn';
import { replay } from './replay';

const POLL_EVERY = 700;

let offset = replay?.clockOffset ?? 0;

/** @type {typeof import('../../src/services/device/clock').now} */
export const now = () => Date.now() + offset;

/** Follows a replay's clock when that is moved on. To the app, it is as if it came back from the background. */
async function follow() {
  const { clockOffset = offset } = await callStandIn('/clock').catch(() => ({}));
  if (clockOffset === offset) return;
  offset = clockOffset;
  document.dispatchEvent(new Event('visibilitychange'));
}

if (replay) setInterval(follow, POLL_EVERY);
