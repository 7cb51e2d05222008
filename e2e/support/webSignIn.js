import { createHash, randomBytes } from 'node:crypto';
import { SETTINGS } from './accounts.js';

export const postForm = (app, url, fields = {}) =>
  app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: String(new URLSearchParams(fields)),
  });

/** An Android phone's sign-in, with its steps laid out one by one. */
export function startWebSignIn({ app, apple, callWith }) {
  const secret = randomBytes(32).toString('hex');
  const secretHash = createHash('sha256').update(secret).digest('hex');
  const started = callWith()('POST', '/v1/auth/web/start', { secretHash });

  const form = async ({ choice = 'Continue', subject } = {}) =>
    (await apple.appleId.answerPage((await started).body.url, choice, subject)).fields;

  /** The query of the link that the browser is sent to. */
  async function post(fields) {
    const { statusCode, headers } = await postForm(app, '/auth/apple/return', fields);
    const link = new URL(headers.location);
    return { statusCode, link: link.origin + link.pathname, ...Object.fromEntries(link.searchParams) };
  }

  return {
    secret,
    form,
    post,
    answer: async (options) => post(await form(options)),
    redeem: (code, changes) =>
      callWith()('POST', '/v1/auth/web', { code, secret, settings: SETTINGS, ...changes }),
  };
}
