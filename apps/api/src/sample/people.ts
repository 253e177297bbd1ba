import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Caller } from '../features/accounts/caller';
import type { Random } from './random';
import { FIRST_NAMES, SURNAMES } from './words';

export const SAMPLE_SEEKER_PHONE = '+916000000001';
export const SAMPLE_OWNER_PHONE = '+916000000002';

/** Makes sample accounts. Without a password hash, nobody can sign in to them. */
export function samplePeople(random: Random, passwordHash: string | null) {
  let lastNumber = Number(SAMPLE_OWNER_PHONE);
  const newPhone = () => `+${++lastNumber}`;
  const newName = () => `${random.pick(FIRST_NAMES)} ${random.pick(SURNAMES)}`;

  async function add(ctx: Context, role: Caller['role'], phone = newPhone()): Promise<Caller> {
    const user = { id: newId(), phone, name: newName(), role, ownerVerified: false };
    const account = {
      ...user,
      passwordHash: role === 'admin' ? null : passwordHash,
      isSample: true,
      createdAt: ctx.now,
    };
    await ctx.db.insertInto('users').values(account).execute();
    return { ...user, sessionId: newId() };
  }

  return { add, newPhone, newName };
}

export type People = ReturnType<typeof samplePeople>;
