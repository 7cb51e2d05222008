/** @import { FastifyReply } from 'fastify' */
/** @import { Api, Context } from '../context.js' */
/** @import { Accounts } from './accounts.js' */
/** @import { WebSignIn } from './webSignIn.js' */
import { z } from 'zod';
import { storeNameSchema } from '../../src/services/contract/account.js';
import { HAND_BACK_PATH } from '../../src/services/contract/limits.js';
import { billersOf } from '../../src/services/contract/standing.js';
import { ApiError, describeError } from '../errors.js';
import * as pages from './pages.js';
import { RETURN_PATH } from './webSignIn.js';

const PUBLIC = /** @type {const} */ ({ access: 'public' });

const codeSchema = z.string().regex(/^[\w-]{43}$/);
const confirmationSchema = z.object({
  code: codeSchema,
  account: z.uuid().optional(),
  billers: z
    .string()
    .transform((list) => storeNameSchema.options.filter((store) => list.includes(store)))
    .optional(),
});
const answerSchema = z.object({
  state: z.string().max(256),
  id_token: z.string().max(8192).optional(),
  code: z
    .string()
    .regex(/^[!-~]{1,1024}$/)
    .optional(),
  error: z.string().optional(),
});

/** @param {unknown} error */
function unlessDeleted(error) {
  if (!(error instanceof ApiError && error.code === 'unauthorized')) throw error;
}

/**
 * @param {FastifyReply} reply
 * @param {string} html
 */
const sendPage = (reply, html) =>
  reply
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    )
    .header('referrer-policy', 'no-referrer')
    .send(html);

/**
 * What a browser, and Android itself, ask of the server.
 * @param {Api} site
 * @param {{ context: Context, accounts: Accounts }} services
 * @param {WebSignIn} webSignIn
 */
export function addWebRoutes(site, { context, accounts }, webSignIn) {
  const { settings } = webSignIn;

  /**
   * The one address that a code is ever sent to. Android opens it only in the app that the next route names.
   * @param {Record<string, string>} query
   */
  const handBack = (query) => `${settings.publicUrl}${HAND_BACK_PATH}?${new URLSearchParams(query)}`;

  /** @param {string} [code] */
  async function pageBeforeDeletion(code) {
    const userId = code && (await webSignIn.deleterOf(code));
    if (!code || !userId) return pages.notDeletedPage;
    const found = await accounts.read(userId).catch(unlessDeleted);
    if (!found) return pages.noAccountPage;
    return pages.confirmationPage({
      code,
      account: found.appAccountToken,
      billers: billersOf(found.entitlement),
    });
  }

  site.get('/.well-known/assetlinks.json', { config: PUBLIC }, async () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: settings.packageName,
        sha256_cert_fingerprints: settings.certificates,
      },
    },
  ]);

  // A person is looking, so every failure leads back to where they can try again.
  site.post(RETURN_PATH, { config: PUBLIC }, async ({ body }, reply) => {
    const form = answerSchema.safeParse(body).data;
    const outcome =
      form &&
      (await webSignIn.answer(form).catch((error) => {
        context.log.warn(describeError(error), 'web sign-in not checked');
        return null;
      }));
    if (outcome?.isForApp === false) return sendPage(reply, await pageBeforeDeletion(outcome.code));
    const error = outcome && form?.error === 'user_cancelled_authorize' ? 'cancelled' : 'failed';
    return reply.redirect(handBack(outcome?.code ? { code: outcome.code } : { error }), 303);
  });

  site.get(HAND_BACK_PATH, { config: PUBLIC }, async ({ query }, reply) => {
    const link = handBack(z.object({ code: codeSchema }).safeParse(query).data ?? { error: 'cancelled' });
    // Unlike a scheme of our own, which any app could claim, this can open only our package.
    const intent = `${link.replace(/^\w+/, 'intent')}#Intent;scheme=https;package=${settings.packageName};end`;
    return sendPage(reply, pages.returnPage(intent));
  });

  site.get(pages.DELETION_PATH, { config: PUBLIC }, async (_request, reply) =>
    sendPage(reply, pages.deletionPage),
  );

  site.post(pages.DELETION_PATH, { config: PUBLIC }, async (_request, reply) =>
    reply.redirect(await webSignIn.begin(null), 303),
  );

  site.post(`${pages.DELETION_PATH}/confirm`, { config: PUBLIC }, async ({ body }, reply) => {
    const { code, account, billers = [] } = confirmationSchema.safeParse(body).data ?? {};
    const userId = code && (await webSignIn.deleterOf(code));
    if (userId) await accounts.remove(userId).catch(unlessDeleted);
    const isGone = userId || (account && !(await accounts.exists(account)));
    return sendPage(reply, isGone ? pages.deletedPage(billers) : pages.notDeletedPage);
  });
}
