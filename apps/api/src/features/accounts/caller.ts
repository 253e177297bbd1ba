import type { Role } from '@pg-booking/shared/schemas/kinds';
import type { Context } from '../../context';
import { batchedById } from '../../db/batchedRead';
import { prepared } from '../../db/prepared';
import { signInAgain } from './accessTokens';

export interface Caller {
  id: string;
  sessionId: string;
  phone: string;
  name: string;
  role: Role;
  ownerVerified: boolean;
}

// Each row goes by its session's id.
const findSession = batchedById(
  prepared<[sessionIds: string[]], Omit<Caller, 'sessionId'> & { userId: string }>(`
    SELECT s.id, s.user_id, u.phone, u.name, u.role, u.owner_verified
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.id = ANY($1) AND u.deleted_at IS NULL`),
);

/** Role and verification come from the database on every call, never from the token. */
export async function identifyCaller(ctx: Context, accessToken: string): Promise<Caller> {
  const session = await findSession(ctx.db, ctx.accessTokens.read(accessToken, ctx.now).sid);
  if (!session) throw signInAgain();
  const { id: sessionId, userId: id, ...user } = session;
  return { id, sessionId, ...user };
}
