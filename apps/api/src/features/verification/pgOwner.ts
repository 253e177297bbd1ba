import type { Instant } from '@pg-booking/shared/rules/dates';
import { ownerRecord, RECORD_REQUESTS } from '@pg-booking/shared/rules/ownerRecord';
import { expiryCutoff, NO_RESPONSE } from '@pg-booking/shared/rules/status';
import type { PgOwner } from '@pg-booking/shared/schemas/verification';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { Caller } from '../accounts/caller';
import { requireVisible, type Visibility } from '../pgs/visibility';

type Row = Visibility & Omit<PgOwner, 'record'> & { waits: (number | null)[] };

/** Keeps the page quick for a chain: its record comes from this PG and its newest ones. */
const RECORD_PGS = 25;

/** The minutes that each request waited. One withdrawn or closed before it could lapse says nothing of the owner. */
const RECENT_WAITS = `
  SELECT round(extract(epoch FROM answered_at - request.created_at) / 60)::int
  FROM (SELECT p.id UNION (SELECT id FROM pgs WHERE owner_id = u.id ORDER BY id DESC LIMIT ${RECORD_PGS})) owned,
  LATERAL (
    SELECT created_at, answered_at FROM bookings
    WHERE pg_id = owned.id AND NOT added_by_owner AND (answered_at IS NOT NULL
      OR reject_reason = '${NO_RESPONSE}' OR status = 'PendingApproval' AND created_at <= $2)
    ORDER BY created_at DESC LIMIT ${RECORD_REQUESTS}) request
  ORDER BY request.created_at DESC LIMIT ${RECORD_REQUESTS}`;

// The mark stands beside the name that was checked, since a profile's name can be changed at will.
const selectOwner = prepared<[pgId: string, lapsedBy: Instant], Row>(`
  SELECT p.id, p.status, p.owner_id,
    coalesce(v.legal_name, u.name) AS name, u.photo_url, u.is_sample, u.created_at AS joined_at,
    v.verified_at, c.since AS address_checked_at, ARRAY(${RECENT_WAITS}) AS waits
  FROM pgs p JOIN users u ON u.id = p.owner_id
  LEFT JOIN verifications v ON v.owner_id = u.id AND u.owner_verified
  LEFT JOIN address_checks c ON c.pg_id = p.id AND u.owner_verified AND c.status = 'checked'
    AND (c.address, c.city, c.lat, c.lng) = (p.address, p.city, p.lat, p.lng)
  WHERE p.id = $1`);

export async function pgOwnerOf(ctx: Context, user: Caller | null, pgId: string): Promise<PgOwner> {
  const [row] = await selectOwner(ctx.db, pgId, expiryCutoff(ctx.now));
  const owner = await requireVisible(ctx, user, row);
  return { ...owner, record: ownerRecord(owner.waits) };
}
