/** @import { ZodType } from 'zod' */
import { MINUTE } from '../../src/services/weather/time.js';
import { ProviderError, ProviderPaused } from '../errors.js';

const MAX_REPLY_BYTES = 2_000_000;
const FIRST_PAUSE = MINUTE / 2;
const LONGEST_PAUSE = 15 * MINUTE;
/** One wrong header must not turn a provider off for days. */
const LONGEST_ASKED_PAUSE = 60 * MINUTE;

/**
 * @param {string} provider
 * @param {Response} response
 * @param {number} maxBytes
 */
async function readBytes(provider, response, maxBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new ProviderError(provider, 'reply too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * @template Reply
 * @param {string} provider
 * @param {ZodType<Reply>} schema
 * @param {unknown} body
 */
export function parseReply(provider, schema, body) {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ProviderError(provider, `invalid reply at ${path.join('.') || 'its root'}: ${message}`);
}

/**
 * The body of a 200 reply that matches the schema.
 * @template Reply
 * @param {string} provider
 * @param {ZodType<Reply>} schema
 * @param {{ status: number, text: string }} reply
 */
export function parseJson(provider, schema, { status, text }) {
  if (status !== 200) throw new ProviderError(provider, `HTTP ${status}`, status);
  let body;
  try {
    body = JSON.parse(text);
  } catch {
    throw new ProviderError(provider, 'reply is not valid JSON');
  }
  return parseReply(provider, schema, body);
}

/**
 * One provider's HTTP client: a timeout, a size limit, and a pause after each 429, which is as long as
 * the provider asks or else grows each time. Every failure is a ProviderError.
 * @param {object} options
 * @param {string} options.provider
 * @param {number} options.timeout
 * @param {() => number} options.clock
 * @param {number} [options.maxBytes]
 * @param {boolean} [options.pauses] False where a 429 is about one request only.
 * @param {(retryAfter: string | null) => number} [options.askedWait] Reads the header as milliseconds to wait.
 */
export function createClient({
  provider,
  timeout,
  clock,
  maxBytes = MAX_REPLY_BYTES,
  pauses = true,
  askedWait = (seconds) => Number(seconds) * 1000,
}) {
  let pausedUntil = 0;
  let pause = 0;

  /** @param {Response} response */
  function backOff(response) {
    if (clock() < pausedUntil) return;
    pause = pause ? pause * 2 : FIRST_PAUSE;
    const asked = askedWait(response.headers.get('retry-after'));
    pausedUntil =
      clock() + (asked > 0 ? Math.min(asked, LONGEST_ASKED_PAUSE) : Math.min(pause, LONGEST_PAUSE));
  }

  /** The reply, whatever its status. @param {string | URL} url @param {RequestInit} [init] */
  async function send(url, init) {
    if (clock() < pausedUntil) throw new ProviderPaused(provider);
    const signal = AbortSignal.timeout(timeout);
    try {
      const response = await fetch(url, { ...init, signal, redirect: 'error' });
      if (response.status === 429 && pauses) backOff(response);
      else if (response.ok) pause = 0;
      const bytes = await readBytes(provider, response, maxBytes);
      return {
        status: response.status,
        headers: response.headers,
        bytes,
        get text() {
          return new TextDecoder().decode(bytes);
        },
      };
    } catch (error) {
      if (error instanceof ProviderError) throw error;
      throw new ProviderError(provider, signal.aborted ? 'timed out' : 'unreachable');
    }
  }

  /**
   * @template Reply
   * @param {ZodType<Reply>} schema
   * @param {string | URL} url
   * @param {RequestInit} [init]
   */
  const json = async (schema, url, init) => parseJson(provider, schema, await send(url, init));

  return { send, json };
}

/** @param {string} base @param {Record<string, string | number | undefined>} parameters */
export function withQuery(base, parameters) {
  const url = new URL(base);
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url;
}
