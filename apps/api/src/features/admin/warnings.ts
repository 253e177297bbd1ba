import type { OwnerWarning } from '@pg-booking/shared/schemas/admin';
import { prepared } from '../../db/prepared';

/** About 20 metres. */
const SAME_PIN_DEGREES = 0.0002;
/** Of 64. Saving a photo again or smaller changes a few; different photos differ in about half. */
const SAME_PHOTO_BITS = 5;
const MOST_OF_A_KIND = 5;
const MOST_COPIES = 20;

const bitsOf = (upload: string) => `('x' || ${upload}.fingerprint)::bit(64)`;

const otherPgs = (kind: OwnerWarning['kind'], condition: string) => `(
  SELECT '${kind}', other.owner_id, other.name FROM pgs other
  WHERE ${condition} AND other.owner_id <> $1 LIMIT ${MOST_OF_A_KIND})`;

const SAME_ADDRESS = 'other.city = mine.city AND address_key(other.address) = address_key(mine.address)';
const SAME_PIN = ['lat', 'lng']
  .map(
    (axis) =>
      `other.${axis} BETWEEN mine.${axis} - ${SAME_PIN_DEGREES} AND mine.${axis} + ${SAME_PIN_DEGREES}`,
  )
  .join(' AND ');
const SAME_PHOTO = `NOT twin.is_private
  AND fingerprint_quarters(twin.fingerprint) && fingerprint_quarters(photo.fingerprint)
  AND bit_count(${bitsOf('twin')} # ${bitsOf('photo')}) <= ${SAME_PHOTO_BITS}`;

// Read from the log, since a deleted account's verification is erased.
const IS_OTHER_SUSPENDED = `coalesce((
  SELECT action = 'suspendOwner' FROM operator_decisions
  WHERE owner_id = other_owner_id AND action IN ('suspendOwner', 'reinstateOwner')
  ORDER BY id DESC LIMIT 1), false)`;

/** What an owner's PGs share with another owner, which may point to a broker or a copied listing. */
export const warningsFor = prepared<[ownerId: string], OwnerWarning>(`
  SELECT mine.id AS pg_id, shared.*, (SELECT name FROM users WHERE id = other_owner_id) AS other_owner_name,
    (SELECT deleted_at IS NOT NULL FROM users WHERE id = other_owner_id) AS is_other_deleted,
    ${IS_OTHER_SUSPENDED} AS is_other_suspended
  FROM pgs mine, LATERAL (
    ${otherPgs('phone', 'other.phone IN (mine.phone, (SELECT phone FROM users WHERE id = $1))')}
    UNION ${otherPgs('address', SAME_ADDRESS)}
    UNION ${otherPgs('pin', SAME_PIN)}
    UNION SELECT 'phone', id, NULL FROM users WHERE phone = mine.phone AND role = 'owner' AND id <> $1
    UNION (
      SELECT DISTINCT 'photo', twin.user_id, other.name FROM uploads photo,
        LATERAL (SELECT * FROM uploads twin WHERE ${SAME_PHOTO} AND user_id <> $1 LIMIT ${MOST_COPIES}) twin,
        LATERAL (SELECT name FROM pgs WHERE owner_id = twin.user_id AND twin.url = ANY(photo_urls) LIMIT 1) other
      WHERE photo.url = ANY(mine.photo_urls) LIMIT ${MOST_OF_A_KIND})
  ) shared (kind, other_owner_id, other_pg_name)
  WHERE mine.owner_id = $1 AND mine.archived_at IS NULL
  ORDER BY pg_id, kind, other_owner_id`);
