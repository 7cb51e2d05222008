/** @import { FastifyInstance } from 'fastify' */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';

const BUILD = join(import.meta.dirname, '../dist/web');
const SCRIPTS = '_expo/static/js/web';

/**
 * Adds the web build and the stand-ins' routes.
 * @param {FastifyInstance} app
 * @param {import('fastify').FastifyPluginAsync[]} standInRoutes
 * @param {() => object | null} [replay] What the page is told about a replay.
 */
export function serveWebApp(app, standInRoutes, replay = () => null) {
  const index = join(BUILD, 'index.html');
  if (!existsSync(index)) throw new Error('The web build is missing; run npm start in the checkout');
  // A phone has all of the app's code installed. Fetching the later parts early lets a browser open them offline too.
  const later = readdirSync(join(BUILD, SCRIPTS)).filter((name) => !name.startsWith('index-'));
  const hints = later.map((name) => `<link rel="prefetch" href="/${SCRIPTS}/${name}">`).join('');
  const page = readFileSync(index, 'utf8').replace('</head>', `${hints}</head>`);

  for (const routes of standInRoutes) app.register(routes, { prefix: '/sandbox' });
  const widgets = readFileSync(join(import.meta.dirname, 'widgets.html'));
  app.get('/sandbox/widgets', (_request, reply) => reply.type('text/html').send(widgets));
  app.register(fastifyStatic, {
    root: BUILD,
    index: false,
    wildcard: false,
    globIgnore: ['index.html'],
    maxAge: '1d',
  });
  /** @type {import('fastify').RouteHandlerMethod} */
  function sendPage(_request, reply) {
    const data = `<script id="replay" type="application/json">${JSON.stringify(replay())}</script>`;
    return reply
      .type('text/html')
      .header('cache-control', 'no-store')
      .send(page.replace('</head>', () => `${data}</head>`));
  }
  // The app's links, such as /settings and /place/ID, all open the same page.
  for (const path of ['/', '/:screen([a-z-]+)', '/place/:id', '/day/:date']) app.get(path, sendPage);
}
