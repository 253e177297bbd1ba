import { idField, type PageQuery } from '@pg-booking/shared/schemas/fields';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { selectOwners } from './ownerSummaries';

const queueKey = z.tuple([z.iso.datetime().refine((instant) => instant >= '1990'), idField]);

const WAITING_DOCUMENTS = sql`
  SELECT owner_id, sent_at AS since FROM verifications
  WHERE status = 'waiting' AND (SELECT deleted_at FROM users WHERE id = owner_id) IS NULL`;

/** An owner is listed once, at their oldest address. */
const WAITING_ADDRESSES = sql`
  SELECT owner_id, since FROM address_checks c
  WHERE status = 'waiting' AND owner_verified AND pg_id = (
    SELECT pg_id FROM address_checks WHERE owner_id = c.owner_id AND status = 'waiting'
    ORDER BY since, pg_id LIMIT 1)`;

/** The two halves share no owner: an address waits in its own right only once its owner is verified. */
function waitingOwners(query: PageQuery) {
  const after = readCursor(query, queueKey);
  // Each half is cut to a page before they merge, so that it can stop early in its index.
  const firstPageOf = (half: RawBuilder<unknown>) => sql`(
    SELECT owner_id, since FROM (${half}) waiting
    WHERE ${after ? sql`(since, owner_id) > (${after[0]}, ${after[1]})` : sql`true`}
    ORDER BY since, owner_id LIMIT ${sql.lit(query.limit + 1)})`;
  return sql<{ ownerId: string; since: string }>`(
    ${firstPageOf(WAITING_DOCUMENTS)} UNION ALL ${firstPageOf(WAITING_ADDRESSES)})`;
}

export async function ownerQueue(ctx: Context, query: PageQuery) {
  const rows = await selectOwners(ctx)
    .innerJoin(waitingOwners(query).as('w'), 'w.ownerId', 'u.id')
    .select('w.since as waitingSince')
    .orderBy('w.since')
    .orderBy('w.ownerId')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, (row) => [row.waitingSince, row.id]);
}
