import Constants from 'expo-constants';
import { closeSession, useSession } from './account/session';
import { queryClient } from './queryClient';
import { keys } from './storedQueries';

const TIMEOUT = 20_000;

/**
 * `offline`: no answer came. `server`: it, or a service behind it, failed, so the request may be tried again.
 * `refused`: it said no, for the reason in the message. `signedOut`: the session is over.
 * @typedef {'offline' | 'server' | 'refused' | 'signedOut'} FailureKind
 */

export class ApiFailure extends Error {
  /** @param {FailureKind} kind @param {string} message Fit to be shown. @param {string} [code] */
  constructor(kind, message, code) {
    super(message);
    this.kind = kind;
    this.code = code;
  }
}

/** @param {unknown} error @returns {FailureKind | null} */
export const kindOf = (error) => (error instanceof ApiFailure ? error.kind : null);

/** @param {unknown} error */
export const messageOf = (error) =>
  error instanceof ApiFailure ? error.message : 'Something went wrong, try again';

/** @param {string} method @param {string} path @param {unknown} body @param {string | undefined} token */
async function send(method, path, body, token) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT);
  try {
    const response = await fetch(`${Constants.expoConfig?.extra?.serverUrl}/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    // Any other page in place of JSON comes from a gateway or a Wi-Fi login, not from our server.
    return { status: response.status, reply: response.status === 204 ? null : await response.json() };
  } catch {
    throw new ApiFailure('offline', 'No connection, try again');
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Calls the server as the signed-in user. Every failure is an ApiFailure.
 * @template Reply
 * @param {'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} method
 * @param {string} path
 * @param {unknown} [body]
 * @returns {Promise<Reply>}
 */
export async function request(method, path, body) {
  const token = useSession.getState().session?.token;
  const { status, reply } = await send(method, path, body, token);
  // A late reply must not bring an account's data back after it has signed out.
  if (token !== useSession.getState().session?.token) throw new ApiFailure('signedOut', 'Signed out');
  if (status < 300) return reply;
  if (token && reply?.code === 'unauthorized') {
    await closeSession();
    throw new ApiFailure('signedOut', 'Signed out');
  }
  if (status === 402) queryClient.invalidateQueries({ queryKey: keys.account }, { cancelRefetch: false });
  if (status >= 500 || typeof reply?.message !== 'string') {
    throw new ApiFailure('server', 'The service is not answering, try again');
  }
  throw new ApiFailure('refused', reply.message, reply.code);
}
