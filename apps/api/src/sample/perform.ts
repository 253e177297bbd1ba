import type { Context } from '../context';
import { endpoints } from '../endpoints';
import type { Caller } from '../features/accounts/caller';
import type { Input } from '../http/endpoint';
import { validate } from '../http/validate';

/** Does a write as `user` without HTTP, so that sample data passes the same schemas and rules as real data. */
export async function perform(
  ctx: Context,
  user: Caller,
  path: string,
  { id, body = {}, method = 'POST' }: { id?: string; body?: object; method?: string },
) {
  const endpoint = endpoints.find(
    ({ route }) => route.method === method && route.path.replace(/:\w+/, ':id') === path,
  );
  if (!endpoint) throw new Error(`The API has no ${method} ${path}.`);
  const { route } = endpoint;
  const params = { [/:(\w+)/.exec(route.path)?.[1] ?? 'id']: id };
  const input = { user, params, query: validate(route.query, {}), body: validate(route.body, body) } as Input;
  return (await endpoint.handle(ctx, input, await endpoint.prepare?.(ctx, input))) as { id: string };
}
