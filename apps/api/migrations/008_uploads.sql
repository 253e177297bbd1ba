CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  url text NOT NULL UNIQUE,
  is_private boolean NOT NULL,
  -- Made from what the picture shows, so that a copy under another owner can be found.
  fingerprint text NOT NULL,
  created_at timestamptz NOT NULL,
  -- When it was last known to be wanted.
  checked_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (user_id, created_at);
CREATE INDEX ON uploads (fingerprint);
CREATE INDEX ON uploads (checked_at);
