CREATE TABLE rooms (
  id uuid PRIMARY KEY,
  pg_id uuid NOT NULL REFERENCES pgs,
  number text NOT NULL,
  label text NOT NULL DEFAULT '',
  sharing smallint NOT NULL CHECK (sharing BETWEEN 1 AND 6),
  beds smallint NOT NULL CHECK (beds BETWEEN 1 AND sharing),
  -- 0 where the PG does not take that stay type.
  monthly_rent integer NOT NULL,
  day_rate integer NOT NULL,
  archived_at timestamptz
);
CREATE UNIQUE INDEX ON rooms (pg_id, lower(number)) WHERE archived_at IS NULL;

-- Beds taken in a room by a stay or a repair, from starts_on up to but not including ends_on.
-- Every count of free beds comes from here. A stay with no end runs to 9999-12-31.
CREATE TABLE holds (
  id uuid PRIMARY KEY,
  pg_id uuid NOT NULL REFERENCES pgs,
  room_id uuid NOT NULL REFERENCES rooms,
  booking_id uuid REFERENCES bookings,
  block_reason text,
  beds smallint NOT NULL CHECK (beds > 0),
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  CHECK ((booking_id IS NULL) <> (block_reason IS NULL))
);
CREATE INDEX ON holds (pg_id, ends_on);
CREATE INDEX ON holds (booking_id);

-- Stays that an owner entered, waiting for the account with that phone.
CREATE INDEX ON bookings (guest_phone) WHERE user_id IS NULL AND status = 'Confirmed';
