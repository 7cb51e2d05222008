import assert from 'node:assert/strict';
import { test } from 'node:test';
import { claimsOf, outcome, startAccountServer, unsigned } from '../../e2e/support/accounts.js';
import { needsPostgres } from '../../e2e/support/server.js';
import { postForm, startWebSignIn } from '../../e2e/support/webSignIn.js';
import { MINUTE } from '../../src/services/weather/time.js';
import { users, webSignIns } from '../schema/account.js';
import { LIFETIMES } from './webSignIn.js';

const REFUSED = [401, 'invalid_identity_token'];
const LINK = 'https://weather.invalid/signed-in';
const FAILED = { statusCode: 303, link: LINK, error: 'failed' };
const start = (t, options) => startAccountServer(t, { android: true, ...options });

test("Android signs in to the iPhone's account, and the link holds only a code", async (t) => {
  const server = await start(t);
  const ada = await server.subscriber();
  const flow = startWebSignIn(server);
  const { code, ...rest } = await flow.answer({ subject: 'ada' });
  assert.deepEqual(rest, { statusCode: 303, link: LINK });
  const { token, account } = (await flow.redeem(code)).body;
  assert.deepEqual(
    [account.appAccountToken, account.entitlement.active],
    [ada.account.appAccountToken, true],
  );

  // The refresh token is now the web flow's, which only that client can revoke.
  await server.callWith(token)('DELETE', '/v1/account');
  assert.match(server.apple.appleId.revokedTokens.join(), /^web-refresh\./);
  assert.deepEqual(server.logs, []);
});

test('a code is refused once used, after a minute, and with any other secret', async (t) => {
  const server = await start(t);
  const [reused, late, stolen, thief] = [1, 2, 3, 4].map(() => startWebSignIn(server));

  const first = await reused.answer();
  assert.equal((await reused.redeem(first.code)).status, 200);
  assert.deepEqual(outcome(await reused.redeem(first.code)), REFUSED);

  const { code } = await stolen.answer();
  assert.deepEqual(outcome(await thief.redeem(code)), REFUSED);
  assert.deepEqual(outcome(await stolen.redeem(code)), REFUSED);
  assert.deepEqual(outcome(await thief.redeem('A'.repeat(43))), REFUSED);

  const slow = await late.answer();
  server.clock.advance(MINUTE);
  assert.deepEqual(outcome(await late.redeem(slow.code)), REFUSED);

  server.clock.advance(LIFETIMES.atApple);
  await server.runJobs();
  assert.equal(await server.db.$count(webSignIns), 0);
});

test("Apple's answer is taken once, and only with its own state, nonce and audience", async (t) => {
  const server = await start(t);
  const { apple, clock } = server;
  const other = await startWebSignIn(server).form();
  const resigned = (token, changes) => apple.appleId.signIdentity({ ...claimsOf(token), ...changes });
  const changes = {
    'an unknown state': () => ({ state: 'made-up' }),
    "another flow's token": () => ({ id_token: other.id_token }),
    'an unsigned token': (form) => ({ id_token: unsigned(form.id_token) }),
    "the iPhone's audience": async (form) => ({
      id_token: await resigned(form.id_token, { aud: apple.settings.bundleId }),
    }),
    'a flow that has expired': async (form) => {
      clock.advance(LIFETIMES.atApple);
      return { id_token: await resigned(form.id_token, { exp: clock() / 1000 + 60 }) };
    },
  };
  for (const [name, change] of Object.entries(changes)) {
    const flow = startWebSignIn(server);
    const form = await flow.form();
    assert.deepEqual(await flow.post({ ...form, ...(await change(form)) }), FAILED, name);
  }

  const flow = startWebSignIn(server);
  const form = await flow.form();
  const { code } = await flow.post({ ...form, redirect_uri: 'https://elsewhere.example' });
  assert.deepEqual(await flow.post(form), FAILED);
  assert.equal((await flow.redeem(code)).status, 200);
  assert.deepEqual(outcome(await server.present({ identityToken: form.id_token })), REFUSED);
});

test("a cancel, and Apple's keys being away, both lead back to the app", async (t) => {
  const server = await start(t);
  assert.equal((await startWebSignIn(server).answer({ choice: 'Cancel' })).error, 'cancelled');
  server.apple.faults.keys = 'fail';
  assert.deepEqual(await startWebSignIn(server).answer(), FAILED);
});

test('of ten uses of one code at once, one signs in', needsPostgres, async (t) => {
  const flow = startWebSignIn(await start(t, { database: 'postgres' }));
  const { code } = await flow.answer();
  const replies = await Promise.all(Array.from({ length: 10 }, () => flow.redeem(code)));
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
});

async function pageAfterApple({ app, apple }, subject) {
  const { location } = (await postForm(app, '/delete-account')).headers;
  const { fields } = await apple.appleId.answerPage(location, 'Continue', subject);
  return (await postForm(app, '/auth/apple/return', fields)).body;
}

const fieldsIn = (page) =>
  Object.fromEntries(
    [...page.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [name, value]),
  );

test('a second tap or a reload of the deletion says what is true, also about billing', async (t) => {
  const server = await start(t);
  const confirm = async (form) => (await postForm(server.app, '/delete-account/confirm', form)).body;
  await server.subscriber();
  const form = fieldsIn(await pageAfterApple(server, 'ada'));
  const pages = await Promise.all([confirm(form), confirm(form)]);
  server.clock.advance(60 * MINUTE);
  for (const page of [...pages, await confirm(form)])
    assert.match(page, /is deleted.*continues.*with Apple\./s);

  await server.user('bo');
  const late = await pageAfterApple(server, 'bo');
  assert.doesNotMatch(late, /Billing/);
  server.clock.advance(60 * MINUTE);
  assert.match(await confirm(fieldsIn(late)), /Nothing was deleted/);
});

test("the deletion page's code and the app's do not stand in for each other", async (t) => {
  const server = await start(t);
  const { app, db } = server;
  await server.user('ada');
  const confirm = async (code) => (await postForm(app, '/delete-account/confirm', { code })).body;
  const pageCode = async (subject) => fieldsIn(await pageAfterApple(server, subject)).code;

  const flow = startWebSignIn(server);
  assert.match(await confirm((await flow.answer({ subject: 'ada' })).code), /Nothing was deleted/);
  assert.deepEqual(outcome(await flow.redeem(await pageCode('ada'))), REFUSED);
  assert.match(await pageAfterApple(server, 'stranger'), /There is no account/);
  assert.equal(await db.$count(users), 1);
  assert.match(await confirm(await pageCode('ada')), /Your account is deleted/);
  assert.equal(await db.$count(users), 0);
});

test('the page behind the App Link repeats nothing but a code', async (t) => {
  const { app } = await start(t);
  const { body } = await app.inject(`/signed-in?code=${encodeURIComponent('"><script>')}`);
  assert.match(
    body,
    /href="intent:\/\/weather.invalid\/signed-in\?error=cancelled#Intent;scheme=https;package=com/,
  );
  assert.doesNotMatch(body, /<script/);
});

test('a server without the Android settings says so', async (t) => {
  const { anonymous } = await startAccountServer(t);
  const { status, body } = await anonymous('POST', '/v1/auth/web/start', { secretHash: '0'.repeat(64) });
  assert.deepEqual([status, body.message], [404, 'This server is not set up for Android.']);
});
