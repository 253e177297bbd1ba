CREATE TABLE pgs (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  address text NOT NULL,
  city text NOT NULL,
  locality text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  gender text NOT NULL CHECK (gender IN ('men', 'women', 'coed')),
  category text NOT NULL CHECK (category IN ('standard', 'premium')),
  allows_day boolean NOT NULL,
  allows_month boolean NOT NULL,
  phone text NOT NULL,
  amenities text[] NOT NULL DEFAULT '{}',
  photo_urls text[] NOT NULL DEFAULT '{}',
  menu jsonb NOT NULL DEFAULT '[]',
  deposit integer NOT NULL DEFAULT 0,
  notice_days integer NOT NULL DEFAULT 30,
  food_included boolean NOT NULL DEFAULT false,
  electricity_included boolean NOT NULL DEFAULT false,
  gate_time text NOT NULL DEFAULT '',
  visitors text NOT NULL DEFAULT '',
  house_rules text NOT NULL DEFAULT '',
  upi_id text,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'pending', 'live', 'hidden')),
  -- Set while an operator keeps the PG hidden; the owner cannot lift that.
  operator_hidden_reason text,
  is_sample boolean NOT NULL DEFAULT false,
  beds_updated_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  archived_at timestamptz
);
CREATE INDEX ON pgs (owner_id);

CREATE TABLE wardens (
  id uuid PRIMARY KEY,
  pg_id uuid NOT NULL REFERENCES pgs,
  name text NOT NULL,
  phone text NOT NULL,
  archived_at timestamptz
);
CREATE INDEX ON wardens (pg_id);
