CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  pg_id uuid REFERENCES pgs,
  target text NOT NULL CHECK (target IN ('owner', 'support')),
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  -- Set when an operator has dealt with a message to support.
  closed_at timestamptz,
  CHECK (target = 'support' OR pg_id IS NOT NULL)
);
CREATE INDEX ON feedback (user_id, created_at);
CREATE INDEX ON feedback (pg_id, id) WHERE target = 'owner';
CREATE INDEX ON feedback (id) WHERE target = 'support';
