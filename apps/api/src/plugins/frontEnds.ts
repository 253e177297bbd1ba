import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '@pg-booking/shared/errors';
import type { FastifyInstance } from 'fastify';

/** Folders that hold the built web app and console. */
export interface FrontEnds {
  web?: string;
  console?: string;
}

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

export async function serveFrontEnds(app: FastifyInstance, frontEnds: FrontEnds) {
  const sites = [
    { prefix: '/console', root: frontEnds.console },
    { prefix: '/', root: frontEnds.web },
  ].flatMap(({ prefix, root }) => (root ? [{ prefix, root }] : []));

  for (const { prefix, root } of sites) {
    await app.register(fastifyStatic, {
      root,
      prefix,
      decorateReply: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.header(
          'cache-control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }

  // Both are single-page apps: every screen's link answers with the page that draws it.
  app.setNotFoundHandler(async (request, reply) => {
    const site = sites.find(({ prefix }) => request.url.startsWith(prefix));
    const isScreen =
      request.method === 'GET' && !/^\/(api|uploads|_expo|assets|console\/assets)\//.test(request.url);
    if (!site || !isScreen) throw notFound('address');
    return reply
      .type('text/html')
      .header('cache-control', 'no-cache')
      .send(await readFile(join(site.root, 'index.html')));
  });
}
