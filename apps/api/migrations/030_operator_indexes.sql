-- An address waits in its own right only once its owner is verified. Copying that here lets the queue
-- stop after one page of an index.
ALTER TABLE address_checks ADD COLUMN owner_verified boolean NOT NULL DEFAULT false;
UPDATE address_checks SET owner_verified = true FROM users WHERE users.id = owner_id AND users.owner_verified;
DELETE FROM address_checks USING pgs WHERE pgs.id = pg_id AND archived_at IS NOT NULL;
DROP INDEX address_checks_since_owner_id_idx;
CREATE INDEX ON address_checks (since, owner_id) WHERE status = 'waiting' AND owner_verified;
CREATE INDEX ON address_checks (owner_id, since, pg_id) WHERE status = 'waiting';

-- The console's search for an owner.
CREATE INDEX ON users (id) WHERE role = 'owner';
CREATE INDEX ON users USING gin (name gin_trgm_ops, phone gin_trgm_ops) WITH (gin_pending_list_limit = 256)
  WHERE role = 'owner';
CREATE INDEX ON verifications USING gin (legal_name gin_trgm_ops) WITH (gin_pending_list_limit = 256);
CREATE INDEX ON pgs USING gin (name gin_trgm_ops, phone gin_trgm_ops) WITH (gin_pending_list_limit = 256);

DROP INDEX pgs_owner_id_idx;
CREATE INDEX ON pgs (owner_id, id);
CREATE INDEX ON pg_reports (id) WHERE closed_at IS NULL;

-- The owner's record of recent requests.
CREATE INDEX ON bookings (pg_id, created_at) WHERE NOT added_by_owner;

-- Two fingerprints that differ in up to three bits have a whole quarter in common, and most that differ in five do.
CREATE FUNCTION fingerprint_quarters(hex text) RETURNS text[] LANGUAGE sql IMMUTABLE
  RETURN ARRAY['a' || substr(hex, 1, 4), 'b' || substr(hex, 5, 4), 'c' || substr(hex, 9, 4), 'd' || substr(hex, 13, 4)];
DROP INDEX uploads_fingerprint_idx;
CREATE INDEX ON uploads USING gin (fingerprint_quarters(fingerprint)) WITH (fastupdate = off) WHERE NOT is_private;
