import type { Beds, Hold } from '@pg-booking/shared/rules/bedsFree';
import type { RoomRow } from './tables';

export type PgBeds = Beds<Omit<RoomRow, 'archivedAt'>, Hold>;

/**
 * SQL for the `rooms` and `holds` columns of a PG's beds, given SQL for its id and for the first night.
 * Holds that ended earlier are never read, so the cost does not grow with history.
 */
export const bedsColumns = (pgId: string, from: string) => `
  (SELECT coalesce(json_agg(r ORDER BY r.id), '[]') FROM (
    SELECT id, pg_id AS "pgId", number, label, sharing, beds, monthly_rent AS "monthlyRent", day_rate AS "dayRate"
    FROM rooms WHERE pg_id = ${pgId} AND archived_at IS NULL) r) AS rooms,
  (SELECT coalesce(json_agg(h), '[]') FROM (
    SELECT room_id AS "roomId", sum(beds) AS beds, greatest(starts_on, ${from}) AS "startsOn", ends_on AS "endsOn"
    FROM holds WHERE pg_id = ${pgId} AND ends_on > ${from} AND ends_on > starts_on GROUP BY 1, 3, 4) h) AS holds`;
