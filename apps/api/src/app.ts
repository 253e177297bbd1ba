import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@pg-booking/shared/errors';
import { routes } from '@pg-booking/shared/routes';
import Fastify, { LogController } from 'fastify';
import type { Services } from './context';
import { endpoints } from './endpoints';
import { serveLegalPages } from './features/accounts/legalPages';
import { warmUpSearch } from './features/search/warmUp';
import { servePublicUploads } from './features/uploads/publicFiles';
import { openApiOf } from './http/openApi';
import { registerEndpoint } from './http/register';
import { limitConnections } from './plugins/connections';
import { sendError } from './plugins/errors';
import { serveFrontEnds, type FrontEnds } from './plugins/frontEnds';
import { API_HEADERS, securePages } from './plugins/securityHeaders';

export interface HttpOptions {
  /** Requests per address; 0 turns the per-address limits off. */
  ratePerMinute: number;
  trustProxy: boolean;
  frontEnds: FrontEnds;
}

/** Builds the server without listening. */
export async function buildApp(services: Services, { ratePerMinute, trustProxy, frontEnds }: HttpOptions) {
  const app = Fastify({
    loggerInstance: services.log,
    // Fastify's own lines hold the query string, and so the user's position.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    // Only the nearest proxy is believed: earlier entries of its header are the client’s own words.
    trustProxy: trustProxy && ((_address, hop) => hop === 0),
    bodyLimit: 256 * 1024,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  limitConnections(app);
  app.setErrorHandler(sendError);
  app.addHook('onRequest', (request, reply, done) => {
    // Clients take today's date from here, since a phone's own clock may be wrong.
    reply
      .header('x-server-time', services.clock())
      .header('x-request-id', request.id)
      .header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time'],
    maxAge: 7200,
  });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
    // For a page of results, setting up a stream costs several times what compressing does.
    syncThreshold: 128 * 1024,
    zlibOptions: { level: 2 },
  });
  await app.register(multipart);
  if (ratePerMinute > 0) {
    await app.register(rateLimit, {
      max: ratePerMinute,
      timeWindow: 60_000,
      errorResponseBuilder: (_, { ttl }) =>
        new Refusal('rate_limited', 'Too many requests from this network. Try again shortly.', {
          retryAfter: Math.ceil(ttl / 1000),
        }),
    });
  }

  await app.register(async (api) => {
    api.addHook('onRequest', (_request, reply, done) => {
      reply.headers(API_HEADERS);
      done();
    });
    for (const endpoint of endpoints) registerEndpoint(api, services, endpoint, ratePerMinute);
    let openApi: object | undefined;
    api.get('/api/openapi.json', async () => (openApi ??= openApiOf(routes)));
  });
  await app.register(async (pages) => {
    await securePages(pages);
    serveLegalPages(pages, services);
    await servePublicUploads(pages, services);
    await serveFrontEnds(pages, frontEnds);
  });
  await warmUpSearch(services);
  return app;
}
