/** @import { ZodType } from 'zod' */
import { MINUTE } from '../../src/services/weather/time.js';
import { ProviderError } from '../errors.js';

const MAX_REPLY_BYTES = 2_000_000;
const FIRST_PAUSE = MINUTE / 2;
const LONGEST_PAUSE = 15 * MINUTE;

/** @param {string} provider @param {Response} response */
async function readText(provider, response) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new ProviderError(provider, 'reply too large');
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/**
 * One provider's HTTP client: a timeout, a size limit, and a growing pause after each 429.
 * Every failure is a ProviderError.
 * @param {{ provider: string, timeout: number, clock: () => number }} options
 */
export function createClient({ provider, timeout, clock }) {
  let pausedUntil = 0;
  let pause = 0;

  /** @param {Response} response */
  function backOff(response) {
    if (clock() < pausedUntil) return;
    pause = pause ? pause * 2 : FIRST_PAUSE;
    const asked = Number(response.headers.get('retry-after')) * 1000 || 0;
    pausedUntil = clock() + Math.min(Math.max(pause, asked), LONGEST_PAUSE);
  }

  /** The reply, whatever its status. @param {string | URL} url @param {RequestInit} [init] */
  async function send(url, init) {
    if (clock() < pausedUntil) throw new ProviderError(provider, 'paused after HTTP 429', 429);
    const signal = AbortSignal.timeout(timeout);
    try {
      const response = await fetch(url, { ...init, signal, redirect: 'error' });
      if (response.status === 429) backOff(response);
      else if (response.ok) pause = 0;
      return { status: response.status, text: await readText(provider, response) };
    } catch (error) {
      if (error instanceof ProviderError) throw error;
      throw new ProviderError(provider, signal.aborted ? 'timed out' : 'unreachable');
    }
  }

  /**
   * A 200 reply that matches the schema.
   * @template Reply
   * @param {ZodType<Reply>} schema @param {string | URL} url @param {RequestInit} [init] @returns {Promise<Reply>}
   */
  async function json(schema, url, init) {
    const { status, text } = await send(url, init);
    if (status !== 200) throw new ProviderError(provider, `HTTP ${status}`, status);
    let body;
    try {
      body = JSON.parse(text);
    } catch {
      throw new ProviderError(provider, 'reply is not valid JSON');
    }
    const result = schema.safeParse(body);
    if (result.success) return result.data;
    const [{ path, message }] = result.error.issues;
    throw new ProviderError(provider, `invalid reply at ${path.join('.') || 'its root'}: ${message}`);
  }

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
