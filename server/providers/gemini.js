/** @import { GoogleGenAI } from '@google/genai' */
import { ProviderError } from '../errors.js';
import { createClient } from './http.js';

export const DEFAULT_MODEL = 'gemini-3.5-flash-lite';

const DEFAULT_BASE_URL = 'https://generativelanguage.googleapis.com/';
const DEFAULT_TIMEOUT = 8000;

/** Thinking is paid for out of this too. */
const MAX_OUTPUT_TOKENS = 1000;

/**
 * @typedef {object} GeminiSettings
 * @property {string} apiKey
 * @property {string} model
 * @property {string} [baseUrl]
 * @property {number} [timeout] Milliseconds.
 */

/** @typedef {{ instructions: string, facts: string, schema: object }} Prompt */

/** @param {GeminiSettings} settings @param {() => number} clock */
export function createGemini(
  { apiKey, model, baseUrl = DEFAULT_BASE_URL, timeout = DEFAULT_TIMEOUT },
  clock,
) {
  const http = createClient({ provider: 'gemini', timeout, clock });

  /** The library has no timeout, size limit or pause after a 429, so it sends through our client. @type {typeof fetch} */
  async function send(url, init) {
    const { status, text } = await http.send(String(url), init);
    if (status !== 200) throw new ProviderError('gemini', `HTTP ${status}`, status);
    return new Response(text, { headers: { 'content-type': 'application/json' } });
  }

  /** @type {Promise<GoogleGenAI> | undefined} */
  let loading;

  /** Loaded on first use, as it is large. Left unset, the backend and address come from the environment. */
  const load = () =>
    (loading ??= import('@google/genai').then(
      ({ GoogleGenAI }) =>
        new GoogleGenAI({ apiKey, vertexai: false, httpOptions: { baseUrl, fetch: send } }),
    ));

  /**
   * The model's finished reply, which has yet to be checked against the schema. Every failure is a ProviderError.
   * @param {Prompt} prompt
   */
  async function choose({ instructions, facts, schema }) {
    const { models } = await load();
    let candidate;
    let text;
    try {
      const reply = await models.generateContent({
        model,
        contents: facts,
        config: {
          systemInstruction: instructions,
          maxOutputTokens: MAX_OUTPUT_TOKENS,
          responseMimeType: 'application/json',
          responseJsonSchema: schema,
          automaticContinuation: false,
        },
      });
      candidate = reply.candidates?.[0];
      text = candidate?.content?.parts
        ?.map((part) => (typeof part.text === 'string' && !part.thought ? part.text : ''))
        .join('')
        .trim();
    } catch (error) {
      throw error instanceof ProviderError ? error : new ProviderError('gemini', 'invalid reply');
    }
    // Blocked and cut-off replies arrive as HTTP 200.
    if (candidate?.finishReason !== 'STOP' || !text)
      throw new ProviderError('gemini', 'blocked, cut off or empty');
    return text;
  }

  return { choose };
}
