// The few pages that a browser sees. Nothing that a visitor sent goes into them, except a code of our own making.
/** @import { StoreName } from '../../src/services/contract/account.js' */
import { billingAfterDeletion } from '../../src/services/contract/standing.js';

export const DELETION_PATH = '/delete-account';

const STYLE = `
  body { max-width: 34rem; margin: 0 auto; padding: 2.5rem 1.25rem; background: #0e1422; color: #fff;
    font: 1rem/1.5 system-ui, sans-serif }
  h1 { margin: 0.25rem 0 1rem; font-size: 1.75rem; line-height: 1.2 }
  p, li { color: #d8e2f0 }
  button, a { display: block; box-sizing: border-box; width: 100%; margin-top: 1.5rem; padding: 1rem; border: 0;
    border-radius: 2rem; background: #fff; color: #0f2450; font: inherit; font-weight: 600; text-align: center;
    text-decoration: none; cursor: pointer }`;

/**
 * @param {string} title
 * @param {string} body
 */
const page = (title, body) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Ai Weather Forecast</title><style>${STYLE}</style>
<main><p>Ai Weather Forecast</p><h1>${title}</h1>${body}</main></html>`;

/** @param {StoreName[]} billers */
const billing = (billers) =>
  billers.length ? `<p><strong>${billingAfterDeletion(billers)}</strong></p>` : '';

export const deletionPage = page(
  'Delete your account',
  `<p>In the app, open Settings and choose Delete account. Or sign in here, and confirm on the next page.</p>
  <p>That erases your places, plans, settings, note, alerts, reports and subscription record at once. Two things outlive
  it, and neither names you:</p>
  <ul><li>Usage counts under a hash of the subscription’s id, for at most 30 days.</li>
  <li>Apple’s encrypted sign-in token, until Apple has revoked it.</li></ul>
  <p><strong>Deleting an account does not cancel a subscription. Do that in the store that bills you.</strong></p>
  <form method="post" action="${DELETION_PATH}"><button>Sign in with Apple</button></form>`,
);

/**
 * The form also carries what the next page needs to stay true if it is sent twice, when the account is already gone.
 * @param {{ code: string, account: string, billers: StoreName[] }} form
 */
export function confirmationPage(form) {
  const fields = Object.entries(form).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${value}">`,
  );
  return page(
    'Delete your account?',
    `<p>This cannot be undone. To keep your account, close this page.</p>${billing(form.billers)}
    <form method="post" action="${DELETION_PATH}/confirm">${fields.join('')}<button>Delete my account</button></form>`,
  );
}

/** @param {StoreName[]} billers */
export const deletedPage = (billers) => page('Your account is deleted', billing(billers));

export const noAccountPage = page('There is no account', '<p>This Apple Account has none with us.</p>');

export const notDeletedPage = page(
  'Nothing was deleted',
  `<p>The sign-in was cancelled, failed or took too long.</p><a href="${DELETION_PATH}">Start again</a>`,
);

/**
 * Shown if the browser did not hand the App Link to the app by itself.
 * @param {string} link
 */
export const returnPage = (link) =>
  page('Go back to the app', `<a href="${link}">Open Ai Weather Forecast</a>`);
