import { notFound } from '@pg-booking/shared/errors';
import { normalisePhone } from '@pg-booking/shared/rules/phone';
import type { OwnerFile } from '@pg-booking/shared/schemas/admin';
import { idField, type PageQuery } from '@pg-booking/shared/schemas/fields';
import type { VerificationStatus } from '@pg-booking/shared/schemas/verification';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, readIdCursor, toIdPage, toPage } from '../../db/paging';
import { verificationOf } from '../verification/standing';
import { warningsFor } from './warnings';

const selectOwners = (ctx: Context) =>
  ctx.db
    .selectFrom('users as u')
    .leftJoin('verifications as v', 'v.ownerId', 'u.id')
    .select([
      'u.id',
      'u.name',
      'u.phone',
      'u.createdAt as joinedAt',
      sql<VerificationStatus>`coalesce(v.status, 'notSent')`.as('status'),
      sql<number>`(SELECT count(*) FROM pgs WHERE owner_id = u.id AND archived_at IS NULL)`.as('pgCount'),
    ])
    .where('u.role', '=', 'owner');

const queueKey = z.tuple([z.iso.datetime().refine((instant) => instant >= '1990'), idField]);

/** The two halves share no owner: an address waits in its own right only once its owner is verified. */
function waitingOwners(query: PageQuery) {
  const after = readCursor(query, queueKey);
  // Each half is cut to a page before they merge, so that the first can stop early in its index.
  const firstPageOf = (half: RawBuilder<unknown>) => sql`(
    SELECT owner_id, since FROM (${half}) waiting JOIN users ON users.id = owner_id AND deleted_at IS NULL
    WHERE ${after ? sql`(since, owner_id) > (${after[0]}, ${after[1]})` : sql`true`}
    ORDER BY since, owner_id LIMIT ${sql.lit(query.limit + 1)})`;
  const documents = sql`SELECT owner_id, sent_at AS since FROM verifications WHERE status = 'waiting'`;
  const addresses = sql`
    SELECT c.owner_id, min(c.since) AS since FROM address_checks c
    JOIN verifications ON verifications.owner_id = c.owner_id AND verifications.status = 'verified'
    JOIN pgs ON pgs.id = c.pg_id AND pgs.archived_at IS NULL
    WHERE c.status = 'waiting' GROUP BY c.owner_id`;
  return sql<{
    ownerId: string;
    since: string;
  }>`(${firstPageOf(documents)} UNION ALL ${firstPageOf(addresses)})`;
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

function matching(text: string) {
  const holds = (column: string, part: string) => sql`strpos(lower(${sql.ref(column)}), lower(${part})) > 0`;
  const phone = normalisePhone(text) ?? text.replace(/[\s-]/g, '');
  const byPhone = (column: string) => (/^\+?\d+$/.test(phone) ? holds(column, phone) : sql`false`);
  return sql<boolean>`(${holds('u.name', text)} OR ${holds('v.legalName', text)} OR ${byPhone('u.phone')}
    OR u.id IN (SELECT owner_id FROM pgs WHERE ${holds('pgs.name', text)} OR ${byPhone('pgs.phone')}))`;
}

export async function findOwners(ctx: Context, query: PageQuery & { q: string }) {
  const before = readIdCursor(query);
  let owners = selectOwners(ctx).where('u.deletedAt', 'is', null);
  if (query.q) owners = owners.where(matching(query.q));
  if (before) owners = owners.where('u.id', '<', before);
  return toIdPage(
    await owners
      .orderBy('u.id', 'desc')
      .limit(query.limit + 1)
      .execute(),
    query,
  );
}

export async function ownerFile(ctx: Context, ownerId: string): Promise<OwnerFile> {
  const owner = await selectOwners(ctx)
    .where('u.id', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('owner'));
  return {
    ...owner,
    verification: await verificationOf(ctx, ownerId),
    pgs: await ctx.db
      .selectFrom('pgs')
      .selectAll()
      .where('ownerId', '=', ownerId)
      .where('archivedAt', 'is', null)
      .orderBy('id')
      .execute(),
    warnings: await warningsFor(ctx.db, ownerId),
  };
}
