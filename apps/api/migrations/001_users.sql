CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- Empty once the account is deleted, so that a new sign-up inherits nothing.
  phone text UNIQUE,
  name text NOT NULL,
  password_hash text,
  role text NOT NULL CHECK (role IN ('seeker', 'owner', 'admin')),
  owner_verified boolean NOT NULL DEFAULT false,
  photo_url text,
  is_sample boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

-- One row per signed-in device.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
