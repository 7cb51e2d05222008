import { create } from 'zustand';
import { queryClient } from './queryClient';

/**
 * Something that the app has to tell. It shows wherever its topic was last claimed, and else as a notice over
 * whatever screen is open. It ends with its cause: when its topic has news, when `holds` fails, when the screen that
 * showed it closes, or when the session does.
 * @typedef {object} Message
 * @property {string} topic What it is about, from the general to the particular: "add Paris".
 * @property {string} text
 * @property {() => boolean} [holds] Asked again whenever data from the server changes.
 * @property {() => void} [undo]
 */

export const useMessages = create(() => ({
  /** Oldest first. */
  messages: /** @type {Message[]} */ ([]),
  /** The topics that the open screen, or a dialog on it, shows itself. */
  claimed: /** @type {{ topic: string }[]} */ ([]),
}));

/**
 * @param {{ topic: string }} message
 * @param {string} topic
 */
export const isAbout = (message, topic) => `${message.topic} `.startsWith(`${topic} `);

/** @param {(message: Message) => boolean} isOver */
export function endMessages(isOver) {
  const { messages } = useMessages.getState();
  if (messages.some(isOver)) useMessages.setState({ messages: messages.filter((each) => !isOver(each)) });
}

/** @param {string} topic */
export const unsay = (topic) => endMessages((message) => isAbout(message, topic));

/** Claims end too, so that a closing screen of the last session takes nothing that is said after it. */
export const clearMessages = () => useMessages.setState({ messages: [], claimed: [] });

/** @param {Message} message */
export function say(message) {
  unsay(message.topic);
  useMessages.setState(({ messages }) => ({ messages: [...messages, message] }));
}

/**
 * Keeps a topic's messages out of the notices, until the returned function is called. They have then been seen, so
 * they end.
 * @param {{ topic: string }} claim
 */
export function claimTopic(claim) {
  useMessages.setState(({ claimed }) => ({ claimed: [...claimed, claim] }));
  return () => {
    const { claimed } = useMessages.getState();
    if (!claimed.includes(claim)) return;
    unsay(claim.topic);
    useMessages.setState({ claimed: claimed.filter((each) => each !== claim) });
  };
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'success')
    endMessages(({ holds }) => holds?.() === false);
});
