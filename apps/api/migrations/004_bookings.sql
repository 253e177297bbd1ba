CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  pg_id uuid NOT NULL REFERENCES pgs,
  -- Empty for a resident whom the owner added, until the account with that phone accepts the stay.
  user_id uuid REFERENCES users,
  added_by_owner boolean NOT NULL DEFAULT false,
  accepted_at timestamptz,
  guest_name text NOT NULL,
  guest_phone text,
  type text NOT NULL CHECK (type IN ('day', 'month')),
  sharing smallint NOT NULL,
  beds smallint NOT NULL,
  check_in date NOT NULL,
  check_out date CHECK (check_out >= check_in),
  note text NOT NULL DEFAULT '',
  -- The terms are copied here at request, so that editing the PG never changes a stay.
  rate integer NOT NULL,
  total integer,
  deposit integer NOT NULL DEFAULT 0,
  notice_days integer NOT NULL DEFAULT 0,
  food_included boolean NOT NULL DEFAULT false,
  electricity_included boolean NOT NULL DEFAULT false,
  -- For an added resident: rent counts from this day, on top of what they already owed.
  bill_from date,
  opening_balance integer NOT NULL DEFAULT 0,
  status text NOT NULL CHECK (status IN ('PendingApproval', 'Confirmed', 'Rejected', 'Cancelled', 'Completed')),
  reject_reason text,
  end_reason text,
  warden_id uuid REFERENCES wardens,
  -- The resident's notice, until the owner accepts it. Raised means sent to the operator.
  leaving_on date,
  notice_raised_at timestamptz,
  created_at timestamptz NOT NULL,
  -- When the owner approved or rejected it.
  answered_at timestamptz,
  closed_at timestamptz,
  -- The last status move and its body, so that a repeat of it is told from a conflicting one.
  last_move text
);
CREATE INDEX ON bookings (user_id, id);
CREATE INDEX ON bookings (pg_id, status, id);
-- The jobs and the catch-up on each read touch only what is due, however long the history.
CREATE INDEX ON bookings (created_at) WHERE status = 'PendingApproval';
CREATE INDEX ON bookings (type, check_out) WHERE status = 'Confirmed' AND check_out IS NOT NULL;
CREATE INDEX ON bookings (id) WHERE status = 'Confirmed' AND notice_raised_at IS NOT NULL;
