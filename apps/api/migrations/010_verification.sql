-- An owner has no row until they first send documents.
CREATE TABLE verifications (
  owner_id uuid PRIMARY KEY REFERENCES users,
  legal_name text NOT NULL,
  status text NOT NULL CHECK (status IN ('waiting', 'changesNeeded', 'verified', 'suspended')),
  reason text,
  sent_at timestamptz NOT NULL,
  verified_at timestamptz
);
CREATE INDEX ON verifications (sent_at, owner_id) WHERE status = 'waiting';

CREATE TABLE verification_documents (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('id', 'address')),
  -- Set for a proof sent for one PG; the documents of the verification itself have none.
  pg_id uuid REFERENCES pgs,
  url text NOT NULL,
  sent_at timestamptz NOT NULL,
  replaced boolean NOT NULL DEFAULT false,
  -- When it was decided on or replaced. Erasure counts from here.
  settled_at timestamptz,
  erased_at timestamptz
);
CREATE INDEX ON verification_documents (owner_id);
CREATE INDEX ON verification_documents (url);
CREATE INDEX ON verification_documents (settled_at) WHERE erased_at IS NULL;

-- The place is copied here, so that a check never vouches for an address that it did not see.
CREATE TABLE address_checks (
  pg_id uuid PRIMARY KEY REFERENCES pgs,
  owner_id uuid NOT NULL REFERENCES users,
  address text NOT NULL,
  city text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  status text NOT NULL CHECK (status IN ('waiting', 'changesNeeded', 'checked')),
  reason text,
  since timestamptz NOT NULL
);
CREATE INDEX ON address_checks (since, owner_id) WHERE status = 'waiting';
CREATE INDEX ON address_checks (owner_id);

CREATE TABLE pg_reports (
  id uuid PRIMARY KEY,
  pg_id uuid NOT NULL REFERENCES pgs,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('brokerage', 'fake', 'wrongDetails')),
  text text NOT NULL,
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX ON pg_reports (pg_id, user_id, kind) WHERE closed_at IS NULL;
CREATE INDEX ON pg_reports (user_id, created_at);

CREATE TABLE operator_decisions (
  id uuid PRIMARY KEY,
  operator_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  owner_id uuid REFERENCES users,
  pg_id uuid REFERENCES pgs,
  reason text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON operator_decisions (owner_id, id);

-- What two PGs of different owners should not share.
CREATE FUNCTION address_key(address text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN regexp_replace(lower(address), '[[:space:][:punct:]]', '', 'g');
CREATE INDEX ON pgs (city, address_key(address));
CREATE INDEX ON pgs (phone);
CREATE INDEX ON pgs (lat, lng);
