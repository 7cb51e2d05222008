/** @import { Session } from '../../src/services/device/keychain' */

/**
 * What local mode writes into the page while it replays a file.
 * @typedef {{ clockOffset: number, session: Session | null, pushToken?: string }} Replay
 */

/** @type {Replay | null} */
export const replay = JSON.parse(document.getElementById('replay')?.textContent ?? 'null');
