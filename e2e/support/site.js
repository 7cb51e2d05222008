import { chromium as playwright } from 'playwright-core';
import { fcmRoutes } from '../../sandbox/fcm/routes.js';
import { playRoutes } from '../../sandbox/play/routes.js';
import { serveWebApp } from '../../sandbox/web.js';
import { chromium } from './programs.js';
import { startServer } from './server.js';

export const launchChromium = (...more) =>
  playwright.launch({
    executablePath: chromium,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic', ...more],
  });

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
};

/** The real server with the web build, listening on loopback. */
export async function startSite(t, options) {
  const server = await startServer(t, {
    ...options,
    prepare: (app, { apple, fcm, play }) =>
      serveWebApp(app, [apple.routes, fcm && fcmRoutes(fcm), play && playRoutes(play)].filter(Boolean)),
  });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  if (server.play) server.play.settings.publicUrl = url;
  return { ...server, url };
}

/** A browser's storage once this user has signed in. */
export function signedInState(site, user) {
  const value = JSON.stringify({ token: user.token, userId: user.account.id });
  return { cookies: [], origins: [{ origin: site.url, localStorage: [{ name: 'sandbox.session', value }] }] };
}
