CREATE INDEX ON sign_in_codes (sent_at);
CREATE INDEX ON password_failures (failed_at);

-- A deleted user whose name and number are still on a booking, because money is owed on it.
ALTER TABLE users ADD COLUMN awaits_erasure boolean NOT NULL DEFAULT false;
UPDATE users SET awaits_erasure = true WHERE deleted_at IS NOT NULL;
CREATE INDEX ON users (id) WHERE awaits_erasure;
