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

type LastStep = (ctx: Context, ids: string[]) => Promise<void>;

const lastStepsOf = new WeakMap<Db, Map<LastStep, Set<string>>>();

/** Joins the context's transaction, or starts one. */
export function inTransaction<T>(outer: Context, work: (ctx: Context) => Promise<T>) {
  if (outer.db.isTransaction) return work(outer);
  return outer.db.transaction().execute(async (db) => {
    const ctx = { ...outer, db };
    const lastSteps = new Map<LastStep, Set<string>>();
    lastStepsOf.set(db, lastSteps);
    const result = await work(ctx);
    for (const [step, ids] of lastSteps) await step(ctx, [...ids]);
    return result;
  });
}

/** Puts `step` off until just before the commit, when it runs once for all the ids that it was given. */
export const lastInTransaction = (step: LastStep) => (outer: Context, ids: string[]) =>
  inTransaction(outer, async ({ db }) => {
    const lastSteps = lastStepsOf.get(db);
    if (!lastSteps) throw new Error('Start this transaction with inTransaction.');
    const waiting = lastSteps.get(step) ?? new Set();
    for (const id of ids) waiting.add(id);
    lastSteps.set(step, waiting);
  });
