CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  text text NOT NULL,
  booking_id uuid REFERENCES bookings,
  pg_id uuid REFERENCES pgs,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX ON notifications (user_id, id);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
