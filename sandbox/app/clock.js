import { callStandIn } from './callStandIn';
import { replay } from './replay';

const POLL_EVERY = 700;

let offset = replay?.clockOffset ?? 0;
let wasMoving = false;

/** @type {typeof import('../../src/services/device/clock').now} */
export const now = () => Date.now() + offset;

/** Follows a replay's clock when that is moved on. To the app, it is as if it came back from the background. */
async function follow() {
  const { clockOffset = offset } = await callStandIn('/clock').catch(() => ({}));
  const isMoving = clockOffset !== offset;
  offset = clockOffset;
  // Only once it has stopped: a return at each step of a long skip would use up the account's requests.
  if (wasMoving && !isMoving) document.dispatchEvent(new Event('visibilitychange'));
  wasMoving = isMoving;
}

if (replay) setInterval(follow, POLL_EVERY);
