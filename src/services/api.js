/** @import { ErrorCode } from './contract/errors.js' */
import Constants from 'expo-constants';
import { VERSION_HEADER } from './contract/limits.js';
import { phoneLanguage } from './device/locale';
import { queryClient } from './queryClient';
import { closeSession, useSession, markSession } from './session';
import { keys } from './storedQueries';

export const serverUrl = () => String(Constants.expoConfig?.extra?.serverUrl);

const TIMEOUT = 20_000;

/**
 * `offline`: no answer came. `server`: it, or a service behind it, failed. After either of those, a change may or may
 * not have been made. `refused`: it said no, for the reason in the message. `signedOut`: the session is over.
 * @typedef {'offline' | 'server' | 'refused' | 'signedOut'} FailureKind
 */

/** @typedef {'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} Method */

export class ApiFailure extends Error {
  /**
   * @param {FailureKind} kind
   * @param {string} message Fit to be shown.
   * @param {ErrorCode} [code]
   */
  constructor(kind, message, code) {
    super(message);
    this.kind = kind;
    this.code = code;
  }
}

export const signedOut = () => new ApiFailure('signedOut', 'Signed out');

/** @param {unknown} error */
export const kindOf = (error) => (error instanceof ApiFailure ? error.kind : null);

/** @param {unknown} error */
export const codeOf = (error) => (error instanceof ApiFailure ? error.code : undefined);

/** @param {unknown} error */
export const messageOf = (error) =>
  error instanceof ApiFailure ? error.message : 'Something went wrong, try again';

/**
 * @param {Method} method
 * @param {string} path
 * @param {unknown} body
 * @param {string | undefined} token
 */
async function send(method, path, body, token) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT);
  try {
    const response = await fetch(`${serverUrl()}/v1${path}`, {
      method,
      headers: {
        accept: 'application/json',
        // For the agencies' own texts. Left to itself, a phone names the app's language.
        'accept-language': phoneLanguage(),
        [VERSION_HEADER]: String(Constants.expoConfig?.version),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const { status } = response;
    // A proxy answers with a page of its own while our server is down.
    if (status >= 500) return { status, reply: await response.json().catch(() => null) };
    // Any other page in place of JSON comes from a Wi-Fi login, not from our server.
    return { status, reply: status === 204 ? null : await response.json() };
  } catch {
    throw new ApiFailure('offline', 'No connection, try again');
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Calls the server with this token or none, whoever is signed in. Every failure is an ApiFailure.
 * @template Reply
 * @param {string | undefined} token
 * @param {Method} method
 * @param {string} path
 * @param {unknown} [body]
 * @returns {Promise<Reply>}
 */
export async function requestAs(token, method, path, body) {
  const { status, reply } = await send(method, path, body, token);
  if (status < 300) return reply;
  if (reply?.code === 'unauthorized') throw signedOut();
  if (status >= 500 || typeof reply?.message !== 'string') {
    throw new ApiFailure('server', 'The service is not answering, try again', reply?.code);
  }
  throw new ApiFailure('refused', reply.message, reply.code);
}

/**
 * Calls the server as the signed-in user. Every failure is an ApiFailure.
 * @template Reply
 * @param {Method} method
 * @param {string} path
 * @param {unknown} [body]
 * @returns {Promise<Reply>}
 */
export async function request(method, path, body) {
  const isSameSession = markSession();
  try {
    /** @type {Reply} */
    const reply = await requestAs(useSession.getState().session?.token, method, path, body);
    if (isSameSession()) return reply;
  } catch (error) {
    if (!isSameSession()) throw signedOut();
    if (kindOf(error) === 'signedOut') await closeSession();
    if (codeOf(error) === 'subscription_required') {
      queryClient.invalidateQueries({ queryKey: keys.account }, { cancelRefetch: false });
    }
    throw error;
  }
  // A late reply must not bring an account's data back after it has signed out.
  throw signedOut();
}
