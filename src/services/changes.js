// Every change that the app asks of the server goes through here, so that three rules hold for all of them:
// changes arrive in the order in which they were made, a failure is reported only once the server has confirmed it,
// and nothing goes on after its session has ended.
import { useMemo } from 'react';
import { create } from 'zustand';
import { kindOf, messageOf, signedOut } from './api';
import { isAbout, say, unsay } from './messages';
import { useSession, markSession } from './session';
import { sleep, untilAnswered } from './waiting';

/** A request whose connection broke may still be running on the server for this long. */
const SECOND_LOOK_AFTER = 3000;

/**
 * Something on the server that the app shows and changes.
 * @template State
 * @typedef {object} Resource
 * @property {() => Promise<State>} read Asks the server.
 * @property {() => State | undefined} known The last state that was accepted.
 * @property {(state: State) => void} accept Shows a state, in place of any older one that is on its way.
 */

/**
 * @template State
 * @typedef {object} Change
 * @property {Resource<State>} resource
 * @property {string} topic Names the change and its messages. A later change of the same topic replaces it.
 * @property {() => Promise<State>} send
 * @property {(state: State) => boolean} isMade Whether a state holds this change.
 * @property {{ subject: string, verb: string }} [words] "Paris" and "deleted". Without them, it fails silently.
 * @property {(error: unknown) => string | false} [explain] A message that says more than the usual one.
 * @property {() => void} [retry] Offered with a failure, as Undo.
 * @property {(state: State) => void} [onMade]
 * @property {(state: State) => State} [preview] What to show until the outcome is known.
 * @property {() => boolean} [isWanted] By default, for as long as the session lasts.
 */

/** The changes that are waiting or on their way, oldest first. */
const useChanges = create(() => ({ pending: /** @type {Change<any>[]} */ ([]) }));

/** @type {Map<Resource<any>, Promise<unknown>>} */
const lastInLine = new Map();
/** @type {Map<string, Change<any>>} */
const latestOfTopic = new Map();

useSession.subscribe(() => {
  lastInLine.clear();
  useChanges.setState({ pending: [] });
});

/**
 * Runs after the resource's earlier requests have ended, so that a late reply cannot overrule a later one.
 * @template Result
 * @param {Resource<any>} resource
 * @param {() => boolean} isWanted
 * @param {() => Promise<Result>} task
 */
function inTurn(resource, isWanted, task) {
  const run = () => (isWanted() ? task() : Promise.reject(signedOut()));
  const result = (lastInLine.get(resource) ?? Promise.resolve()).then(run, run);
  lastInLine.set(resource, result);
  return result;
}

/**
 * For a change that is harmless to repeat and must not be lost: sends it until the server answers.
 * @template State
 * @param {Resource<State>} resource
 * @param {() => Promise<State>} send
 * @param {(error: unknown) => void} [onTrouble]
 */
export function insistOn(resource, send, onTrouble) {
  const isWanted = markSession();
  async function sendAndAccept() {
    const state = await send();
    resource.accept(state);
    return state;
  }
  return untilAnswered(() => inTurn(resource, isWanted, sendAndAccept), onTrouble);
}

/**
 * Makes a change, finds out what became of it, and says so if it failed.
 * @template State
 * @param {Change<State>} change
 * @returns {Promise<boolean>} Whether it is known to be made. If that is unknown, the search for it goes on.
 */
export async function makeChange(change) {
  const { resource, topic, words, isMade, isWanted = markSession() } = change;
  let isKnownMade = false;
  let isLate = false;
  const isLatest = () => isWanted() && latestOfTopic.get(topic) === change;
  function isStillUnmade() {
    const state = resource.known();
    return state === undefined || !isMade(state);
  }

  /** @param {State} state */
  function conclude(state, wasMade = isMade(state)) {
    if (!isWanted()) return;
    resource.accept(state);
    if (!wasMade || !isLatest()) return;
    isKnownMade = true;
    unsay(topic);
    // The user has been told that it failed, or may have.
    if (isLate && words) say({ topic, text: `${words.subject} was ${words.verb} after all` });
    change.onMade?.(state);
  }
  const look = async () => conclude(await resource.read());

  /** @param {unknown} error */
  function reportFailure(error) {
    if (isKnownMade || !words || !isLatest()) return;
    const text = change.explain?.(error) || `${words.subject} was not ${words.verb}. ${messageOf(error)}`;
    say({ topic, text, holds: isStillUnmade, undo: change.retry });
  }

  /** @param {unknown} error */
  async function keepLooking(error) {
    if (words && isLatest()) {
      const cause = kindOf(error) === 'server' ? 'The service is not answering' : 'No connection';
      const text = `${cause}. ${words.subject} may or may not have been ${words.verb}; still checking.`;
      say({ topic, text, holds: isStillUnmade });
    }
    await untilAnswered(() => inTurn(resource, isWanted, look));
    reportFailure(error);
  }

  async function lookOnceMore() {
    await sleep(SECOND_LOOK_AFTER);
    await inTurn(resource, isLatest, look);
  }

  async function attempt() {
    try {
      conclude(await change.send(), true);
    } catch (error) {
      if (!isWanted()) return;
      const isRefused = kindOf(error) === 'refused';
      // Also after a refusal: a phone's network layer can repeat a request whose first reply was lost.
      const hasLooked = await look().then(
        () => true,
        () => false,
      );
      if (hasLooked || isRefused) reportFailure(error);
      if (!isKnownMade && !isRefused) (hasLooked ? lookOnceMore() : keepLooking(error)).catch(() => {});
    }
  }

  unsay(topic);
  latestOfTopic.set(topic, change);
  useChanges.setState(({ pending }) => ({ pending: [...pending, change] }));
  // It rejects only if the session has ended, and then there is nobody to tell.
  await inTurn(resource, isWanted, attempt).catch(() => {});
  useChanges.setState(({ pending }) => ({ pending: pending.filter((each) => each !== change) }));
  isLate = true;
  return isKnownMade;
}

/** @param {string} topic */
export const isPending = (topic) => useChanges.getState().pending.some((change) => isAbout(change, topic));

/** @param {string} topic */
export const useIsPending = (topic) => useChanges(() => isPending(topic));

/**
 * A resource's state with the changes that are on their way.
 * @template State
 * @param {Resource<State>} resource
 * @param {State | undefined} saved
 * @returns {State | undefined}
 */
export function usePreviewed(resource, saved) {
  const { pending } = useChanges();
  return useMemo(
    () =>
      pending.reduce(
        (shown, change) =>
          shown && change.preview && change.resource === resource ? change.preview(shown) : shown,
        saved,
      ),
    [resource, saved, pending],
  );
}
