import type { OwnerWarning } from '@pg-booking/shared/schemas/admin';
import { prepared } from '../../db/prepared';

/** About 20 metres. */
const SAME_PIN_DEGREES = 0.0002;
const MOST_WARNINGS = 50;

/** What an owner's PGs share with another owner, which may point to a broker or a copied listing. */
export const warningsFor = prepared<[ownerId: string], OwnerWarning>(`
  WITH mine AS (SELECT * FROM pgs WHERE owner_id = $1 AND archived_at IS NULL),
  shared (kind, pg_id, other_owner_id, other_pg_name) AS (
    SELECT 'phone', mine.id, other.owner_id, other.name FROM mine JOIN pgs other USING (phone)
    UNION
    SELECT 'phone', mine.id, other.id, NULL FROM mine JOIN users other USING (phone) WHERE other.role = 'owner'
    UNION
    SELECT 'address', mine.id, other.owner_id, other.name FROM mine JOIN pgs other
      ON other.city = mine.city AND address_key(other.address) = address_key(mine.address)
    UNION
    SELECT 'pin', mine.id, other.owner_id, other.name FROM mine JOIN pgs other
      ON other.lat BETWEEN mine.lat - ${SAME_PIN_DEGREES} AND mine.lat + ${SAME_PIN_DEGREES}
      AND other.lng BETWEEN mine.lng - ${SAME_PIN_DEGREES} AND mine.lng + ${SAME_PIN_DEGREES}
    UNION
    SELECT 'photo', mine.id, other.owner_id, other.name FROM mine
      JOIN uploads photo ON photo.url = ANY(mine.photo_urls)
      JOIN uploads twin USING (fingerprint)
      JOIN pgs other ON other.owner_id = twin.user_id AND twin.url = ANY(other.photo_urls)
  )
  SELECT shared.*, users.name AS other_owner_name FROM shared JOIN users ON users.id = other_owner_id
  WHERE other_owner_id <> $1 ORDER BY pg_id, kind, other_owner_id LIMIT ${MOST_WARNINGS}`);
