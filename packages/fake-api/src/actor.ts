import type { Call, Control, Reply } from './control';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

type Query = Record<string, string | number | boolean | undefined>;

function withQuery(path: string, query: Query = {}) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length ? `${path}?${pairs.join('&')}` : path;
}

function verbsOver<Result>(send: (call: Call) => Promise<Result>) {
  const writing =
    (method: string) =>
    (path: string, body: unknown = {}, headers?: Record<string, string>) =>
      send({ method, path, body, headers });
  return {
    get: (path: string, query?: Query) => send({ method: 'GET', path: withQuery(path, query) }),
    post: writing('POST'),
    put: writing('PUT'),
    patch: writing('PATCH'),
    delete: writing('DELETE'),
    upload: (path: string, file: Call['file']) => send({ method: 'POST', path, file }),
  };
}

/** `get`, `post` and the rest give the whole reply; under `must` they give the body, or throw on a refusal. */
export function callerOver(send: (call: Call) => Promise<Reply>) {
  const must = verbsOver(async (call) => {
    const { status, body } = await send(call);
    if (status >= 300)
      throw new Error(`${call.method} ${call.path} answered ${status}: ${JSON.stringify(body)}`);
    return body as Record<string, unknown> & { id: string };
  });
  return { ...verbsOver(send), must, send };
}

/** A signed-in person, who signs in again when a test has moved the clock past their token. */
export async function actorFor(
  control: Pick<Control, 'call'>,
  account: { phone: string; password: string },
  firstTokens?: Tokens,
) {
  const signIn = async () =>
    (await callerOver(control.call).must.post('/auth/login', account)) as unknown as Tokens;
  let tokens = firstTokens ?? (await signIn());
  const sendSigned = (call: Call) =>
    control.call({ ...call, headers: { authorization: `Bearer ${tokens.accessToken}`, ...call.headers } });

  const caller = callerOver(async (call) => {
    const reply = await sendSigned(call);
    if (reply.status !== 401) return reply;
    const again = await callerOver(control.call).post('/auth/login', account);
    if (again.status !== 200) return reply;
    tokens = again.body as Tokens;
    return sendSigned(call);
  });
  const { id } = await caller.must.get('/me');
  /** `signIn` gives the tokens of a new device. */
  return { ...caller, ...account, id, signIn };
}

export type Actor = Awaited<ReturnType<typeof actorFor>>;
