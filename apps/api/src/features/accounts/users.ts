import type { Context } from '../../context';

export const userByPhone = (ctx: Context, phone: string) =>
  ctx.db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
