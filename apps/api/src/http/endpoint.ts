import type { Readable } from 'node:stream';
import type { ParamsOf, ReplyOf, Route } from '@pg-booking/shared/contract';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Caller } from '../features/accounts/caller';

/** A temporary file, which is deleted when its request ends. */
export interface UploadedFile {
  name: string;
  path: string;
}

/** A request that has passed its route's access rule and schemas. */
export interface Input<R extends Route = Route> {
  user: R['access'] extends 'public' ? Caller | null : Caller;
  params: ParamsOf<R>;
  query: R extends { query: infer Query } ? z.output<Query> : unknown;
  body: R extends { body: infer Body } ? z.output<Body> : unknown;
  file: R extends { upload: true } ? UploadedFile : UploadedFile | undefined;
  /** For the rare handler that sets a header. */
  reply: FastifyReply;
}

/** A Buffer in place of the reply is JSON that is already written, and goes out unchecked. */
type Output<R extends Route> = Buffer | (R extends { download: string } ? string | Readable : ReplyOf<R>);

interface Options<R extends Route, Prepared> {
  /** Slow work that needs no transaction, such as decoding a file. The handler gets its result. */
  prepare?: (ctx: Context, input: Input<R>) => Promise<Prepared>;
  /** False where some writes must outlive a refusal, as a wrong guess does. */
  transaction?: false;
  /** A tighter per-address limit, as a share of `RATE_LIMIT_PER_MINUTE`. */
  rateShare?: number;
  maxFileBytes?: number;
}

export interface Endpoint extends Options<Route, unknown> {
  route: Route;
  handle(ctx: Context, input: Input, prepared: unknown): Promise<unknown>;
}

/** Joins a route of the contract to its handler. Every method but GET runs in one transaction. */
export function endpoint<R extends Route, Prepared = undefined>(
  route: R,
  handle: (ctx: Context, input: Input<R>, prepared: Prepared) => Promise<Output<R>>,
  options: Options<R, Prepared> = {},
) {
  // The list of endpoints forgets each one's types, which were checked just above.
  return { route, handle, ...options } as unknown as Endpoint;
}
