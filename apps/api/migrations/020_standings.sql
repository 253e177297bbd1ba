-- The day on which a stay's row in standings has to be worked out again, and the time at which the
-- reminder job next looks at it. Both start in the past, which means at once.
ALTER TABLE bookings
  ADD COLUMN recount_on date NOT NULL DEFAULT '1970-01-01',
  ADD COLUMN remind_at timestamptz NOT NULL DEFAULT 'epoch';
UPDATE bookings SET remind_at = next_at FROM reminder_checks WHERE booking_id = bookings.id;
DROP TABLE reminder_checks;

CREATE INDEX ON bookings (pg_id, recount_on) WHERE status IN ('Confirmed', 'Completed');
CREATE INDEX ON bookings (remind_at) WHERE status = 'Confirmed' AND type = 'month' AND user_id IS NOT NULL;

-- By the day on which a stay completes, so that the job reads them in order and stops after its batch.
DROP INDEX bookings_type_check_out_idx;
CREATE INDEX ON bookings ((check_out + (type = 'day')::integer)) WHERE status = 'Confirmed';

-- What Who owes sorts and adds up. Every row can be worked out again from its booking and ledger.
CREATE TABLE standings (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  owner_id uuid NOT NULL,
  outstanding bigint NOT NULL,
  due_now bigint NOT NULL,
  claims_waiting integer NOT NULL,
  -- Its place in the list: the day since which it is overdue, or else 9999-12-31. Empty when not listed.
  listed_since date,
  -- Rupees by month, as {"2027-03": 8000}, and the last month in either.
  expected jsonb NOT NULL,
  collected jsonb NOT NULL,
  last_month text NOT NULL
);
CREATE INDEX ON standings (owner_id, listed_since, booking_id) WHERE listed_since IS NOT NULL;
CREATE INDEX ON standings (owner_id, last_month);
