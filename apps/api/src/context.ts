import { dayInIndia, type Day, type Instant } from '@pg-booking/shared/rules/dates';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/database';
import type { AccessTokens } from './features/accounts/accessTokens';
import type { CodeSender } from './features/accounts/codeSender';

/** What the API is built from. The real server, the demo and the tests each supply their own. */
export interface Services {
  db: Db;
  clock: () => Instant;
  log: FastifyBaseLogger;
  codeSender: CodeSender;
  accessTokens: AccessTokens;
  /** Keys the hashes of codes and refresh tokens. */
  secret: string;
  uploadsDir: string;
  /** How to reach the operator, for the privacy notice and terms. */
  operatorContact: string | undefined;
}

/** One request or one batch of a job. Time stands still inside it, and `db` may be its transaction. */
export interface Context extends Services {
  now: Instant;
  today: Day;
}

export function contextOf(services: Services): Context {
  const now = services.clock();
  return { ...services, now, today: dayInIndia(now) };
}

/** Joins the context's transaction, or starts one. */
export function inTransaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>) {
  return ctx.db.isTransaction ? work(ctx) : ctx.db.transaction().execute((db) => work({ ...ctx, db }));
}
