import type { NotificationKind } from '@pg-booking/shared/schemas/kinds';
import type { Context } from '../../context';
import { insertAll } from '../../db/bulk';
import { newId } from '../../db/ids';

export interface Notice {
  /** Null for an added resident with no account, who cannot be told. */
  userId: string | null;
  kind: NotificationKind;
  text: string;
  bookingId?: string;
  pgId?: string;
}

/** Call it inside the transaction of the change that it reports. */
export const notify = (ctx: Context, notices: Notice[]) =>
  insertAll(
    ctx.db,
    'notifications',
    notices.flatMap(({ userId, kind, text, bookingId = null, pgId = null }) =>
      userId ? [{ id: newId(), userId, kind, text, bookingId, pgId, createdAt: ctx.now }] : [],
    ),
  );
