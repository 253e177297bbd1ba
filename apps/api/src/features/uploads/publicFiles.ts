import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../context';
import { PUBLIC_PREFIX, publicFolder } from './store';

export async function servePublicUploads(app: FastifyInstance, services: Services) {
  const root = resolve(publicFolder(services));
  await mkdir(root, { recursive: true, mode: 0o700 });
  await app.register(fastifyStatic, {
    root,
    prefix: PUBLIC_PREFIX,
    decorateReply: false,
    index: false,
    cacheControl: false,
    // A name is never reused for another picture.
    setHeaders: (reply) => reply.header('cache-control', 'public, max-age=31536000, immutable'),
  });
}
