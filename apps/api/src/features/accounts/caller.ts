import type { Role } from '@pg-booking/shared/schemas/kinds';
import type { Context } from '../../context';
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

const findCaller = prepared<[sessionId: string], Caller>(`
  SELECT u.id, s.id AS session_id, u.phone, u.name, u.role, u.owner_verified
  FROM sessions s JOIN users u ON u.id = s.user_id
  WHERE s.id = $1 AND u.deleted_at IS NULL`);

/** Role and verification come from the database on every call, never from the token. */
export async function identifyCaller(ctx: Context, accessToken: string) {
  const [caller] = await findCaller(ctx.db, ctx.accessTokens.read(accessToken, ctx.now).sid);
  if (!caller) throw signInAgain();
  return caller;
}
