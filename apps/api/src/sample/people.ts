import type { Gender } from '@pg-booking/shared/schemas/kinds';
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
  const withSurname = (firstName: string) => `${firstName} ${random.pick(SURNAMES)}`;
  /** `livesAt` is the kind of PG that the name should suit. */
  const newName = (livesAt: Gender = 'coed') => withSurname(random.pick(FIRST_NAMES[livesAt]));

  async function add(
    ctx: Context,
    role: Caller['role'],
    { phone = newPhone(), name = newName() } = {},
  ): Promise<Caller> {
    const user = { id: newId(), phone, name, role, ownerVerified: false };
    const account = {
      ...user,
      passwordHash: role === 'admin' ? null : passwordHash,
      isSample: true,
      createdAt: ctx.now,
    };
    await ctx.db.insertInto('users').values(account).execute();
    return { ...user, sessionId: newId() };
  }

  return { add, newPhone, newName, withSurname };
}

export type People = ReturnType<typeof samplePeople>;
