import type { Access } from '@pg-booking/shared/contract';
import { Refusal } from '@pg-booking/shared/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { contextOf, inTransaction, type Context, type Services } from '../context';
import { identifyCaller } from '../features/accounts/caller';
import type { Endpoint, Input } from './endpoint';
import { createOnce } from './idempotency';
import { readUpload } from './upload';
import { validate, validateParams } from './validate';

const ONLY_FOR = {
  seeker: 'Only a seeker’s account can do this.',
  owner: 'Only an owner’s account can do this.',
  admin: 'Only an operator can do this.',
};

async function admit(ctx: Context, access: Access, request: FastifyRequest) {
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  const user = token ? await identifyCaller(ctx, token) : null;
  if (access === 'public') return user;
  if (!user) throw new Refusal('unauthenticated', 'Please sign in first.');
  if (access !== 'signedIn' && access !== user.role) throw new Refusal('forbidden', ONLY_FOR[access]);
  return user;
}

export function registerEndpoint(
  app: FastifyInstance,
  services: Services,
  endpoint: Endpoint,
  ratePerMinute: number,
) {
  const { route, rateShare } = endpoint;
  const needsTransaction = route.method !== 'GET' && endpoint.transaction !== false;
  // Parsing drops every field that the contract does not list, so a wide row cannot leak.
  const jsonOf = (output: unknown) => JSON.stringify(route.reply.parse(output));

  app.route<{ Params: Record<string, string> }>({
    method: route.method,
    url: `/api${route.path}`,
    config: rateShare ? { rateLimit: { max: Math.ceil(ratePerMinute * rateShare) } } : {},
    async handler(request, reply) {
      const ctx = contextOf(services);
      // A stale token must not stand in the way of getting a new one.
      const user = route.path.startsWith('/auth/') ? null : await admit(ctx, route.access, request);
      const input = {
        user,
        params: validateParams(request.params),
        query: validate(route.query, request.query),
        body: validate(route.body, request.body),
        file: route.upload && (await readUpload(request, endpoint.maxFileBytes)),
        reply,
      } as Input;
      const prepared = await endpoint.prepare?.(ctx, input);

      if (route.download) {
        const content = await endpoint.handle(ctx, input, prepared);
        return reply.type(route.download).send(content);
      }

      const key = request.headers['idempotency-key'];
      const answer = async (inner: Context) => {
        const run = () => endpoint.handle(inner, input, prepared);
        if (route.creates && user && typeof key === 'string') {
          const once = { key, userId: user.id, path: route.path, input };
          return createOnce(inner, once, async () => jsonOf(await run()));
        }
        const output = await run();
        return Buffer.isBuffer(output) ? output : jsonOf(output);
      };
      const json = await (needsTransaction ? inTransaction(ctx, answer) : answer(ctx));
      if (route.creates && reply.statusCode === 200) reply.code(201);
      return reply.type('application/json; charset=utf-8').send(json);
    },
  });
}
