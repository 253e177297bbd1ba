import type { VerificationStatus } from '@pg-booking/shared/schemas/verification';
import { sql } from 'kysely';
import type { Context } from '../../context';

export const selectOwners = (ctx: Context) =>
  ctx.db
    .selectFrom('users as u')
    .select([
      'u.id',
      'u.name',
      'u.phone',
      'u.createdAt as joinedAt',
      sql<VerificationStatus>`coalesce((SELECT status FROM verifications WHERE owner_id = u.id), 'notSent')`.as(
        'status',
      ),
      sql<number>`(SELECT count(*) FROM pgs WHERE owner_id = u.id AND archived_at IS NULL)`.as('pgCount'),
    ])
    .where('u.role', '=', sql.lit('owner' as const));
