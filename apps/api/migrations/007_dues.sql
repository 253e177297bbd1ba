-- Rent has no rows: it follows from the booking. An entry is never edited or deleted, only voided.
CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  kind text NOT NULL CHECK (kind IN ('payment', 'charge', 'discount', 'refund',
    'depositReceived', 'depositApplied', 'depositReturned', 'rentRevision')),
  amount integer NOT NULL CHECK (amount > 0),
  dated_on date NOT NULL,
  period text NOT NULL,
  -- For a payment, its reference.
  label text NOT NULL,
  method text CHECK (method IN ('cash', 'upi', 'bank', 'other')),
  receipt_number integer,
  -- The owner's name at the time, so that a receipt outlives a rename or a deleted account.
  received_by text,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text,
  CHECK ((kind = 'payment') = (method IS NOT NULL AND receipt_number IS NOT NULL))
);
CREATE INDEX ON ledger_entries (booking_id);

-- Each owner's receipts are numbered from 1, without gaps.
CREATE TABLE receipt_books (
  owner_id uuid PRIMARY KEY REFERENCES users,
  last_number integer NOT NULL DEFAULT 0,
  pan text NOT NULL DEFAULT ''
);

-- A resident's "I have paid". It changes no balance.
CREATE TABLE payment_claims (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  amount integer NOT NULL CHECK (amount > 0),
  paid_on date NOT NULL,
  method text NOT NULL,
  reference text NOT NULL,
  status text NOT NULL CHECK (status IN ('waiting', 'recorded', 'matched', 'refused')),
  refuse_reason text,
  payment_id uuid UNIQUE REFERENCES ledger_entries,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON payment_claims (booking_id);

-- The key lets only one process send each reminder.
CREATE TABLE rent_reminders (
  booking_id uuid NOT NULL REFERENCES bookings,
  due_on date NOT NULL,
  days_before smallint NOT NULL,
  PRIMARY KEY (booking_id, due_on, days_before)
);

-- When the reminder job next has to look at a stay, so that it reads only those whose time has come.
CREATE TABLE reminder_checks (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  next_at timestamptz NOT NULL
);
