import { randomBytes } from 'node:crypto';
import { addMinutes } from '@pg-booking/shared/rules/dates';
import type { Role } from '@pg-booking/shared/schemas/kinds';
import { inTransaction, type Context } from '../../context';
import { newId } from '../../db/ids';
import { signInAgain } from './accessTokens';
import { keyedHash } from './keyedHash';

const REFRESH_LIFETIME_MINUTES = 30 * 24 * 60;

const expiryFrom = ({ now }: Context) => addMinutes(now, REFRESH_LIFETIME_MINUTES);

async function issueTokens(
  ctx: Context,
  session: { id: string; userId: string; role: Role },
  generation: number,
) {
  const refreshToken = randomBytes(32).toString('base64url');
  await ctx.db
    .insertInto('refreshTokens')
    .values({
      hash: keyedHash(ctx, refreshToken),
      sessionId: session.id,
      generation,
      expiresAt: expiryFrom(ctx),
    })
    .execute();
  const accessToken = ctx.accessTokens.issue(
    { sub: session.userId, sid: session.id, role: session.role },
    ctx.now,
  );
  return { accessToken, refreshToken };
}

export async function startSession(ctx: Context, { id: userId, role }: { id: string; role: Role }) {
  const id = newId();
  await ctx.db
    .insertInto('sessions')
    .values({ id, userId, createdAt: ctx.now, expiresAt: expiryFrom(ctx) })
    .execute();
  return issueTokens(ctx, { id, userId, role }, 0);
}

/** A token works until its successor is used, so a lost reply is harmless. After that, reuse means a copy. */
export async function refreshSession(outer: Context, refreshToken: string) {
  const tokens = await inTransaction(outer, async (ctx) => {
    const session = await ctx.db
      .selectFrom('refreshTokens as token')
      .innerJoin('sessions', 'sessions.id', 'token.sessionId')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'userId', 'role', 'generation', 'usedGeneration'])
      .where('token.hash', '=', keyedHash(ctx, refreshToken))
      .where('token.expiresAt', '>', ctx.now)
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) return null;
    if (session.generation < session.usedGeneration) {
      await ctx.db.deleteFrom('sessions').where('id', '=', session.id).execute();
      return null;
    }
    await ctx.db
      .updateTable('sessions')
      .set({ usedGeneration: session.generation, expiresAt: expiryFrom(ctx) })
      .where('id', '=', session.id)
      .execute();
    return issueTokens(ctx, session, session.generation + 1);
  });
  if (!tokens) throw signInAgain();
  return tokens;
}

export async function endSession(ctx: Context, refreshToken: string) {
  const session = ctx.db
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('hash', '=', keyedHash(ctx, refreshToken));
  await ctx.db.deleteFrom('sessions').where('id', 'in', session).execute();
  return {};
}

export async function endSessions(ctx: Context, userId: string, keptSessionId?: string) {
  await ctx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId ?? null)
    .execute();
}

export async function linkPushToken(ctx: Context, sessionId: string, pushToken: string | null) {
  await ctx.db.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
  return {};
}
