import type { z } from 'zod';

/** `public` routes still learn who is calling when a token is sent. */
export type Access = 'public' | 'signedIn' | 'seeker' | 'owner' | 'admin';

/** One route of the API. The server, the clients and the OpenAPI document all read this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. A parameter called `id`, or ending in `Id`, is a record's id. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with one part called `file`. */
  upload?: true;
  /** Answers 201 and honours `Idempotency-Key`. */
  creates?: true;
  reply: z.ZodType;
  /** The reply is a file of this media type instead of JSON. */
  download?: string;
}

export const route = <const R extends Route>(definition: R) => definition;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;
export type ReplyOf<R extends Route> = z.output<R['reply']>;

/** What a client sends. `File` is whatever that platform's FormData accepts. */
export type RequestOf<R extends Route, File = unknown> = ([ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: ParamsOf<R> }) &
  (R extends { query: infer Query } ? { query?: z.input<Query> } : unknown) &
  (R extends { body: infer Body } ? { body: z.input<Body> } : unknown) &
  (R extends { upload: true } ? { file: File } : unknown) &
  (R extends { creates: true } ? { idempotencyKey?: string } : unknown);

export const fillPath = (path: string, params: Record<string, string> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
