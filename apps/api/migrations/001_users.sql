CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- Empty once the account is deleted, so that a new sign-up inherits nothing.
  phone text UNIQUE,
  name text NOT NULL,
  password_hash text,
  role text NOT NULL CHECK (role IN ('seeker', 'owner', 'admin')),
  owner_verified boolean NOT NULL DEFAULT false,
  photo_url text,
  muted_kinds text[] NOT NULL DEFAULT '{}',
  -- The version of the terms accepted at sign-up.
  accepted_terms text,
  is_sample boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON users (id) WHERE deleted_at IS NOT NULL;

-- One row per signed-in device.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- The generation of the newest refresh token used. Older ones are spent.
  used_generation integer NOT NULL DEFAULT 0,
  push_token text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE refresh_tokens (
  hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);
CREATE INDEX ON refresh_tokens (expires_at);

-- Only a phone's newest delivered code works. Older rows stay for an hour, to count the sends.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  phone text NOT NULL,
  hash text NOT NULL,
  delivered boolean NOT NULL DEFAULT false,
  used boolean NOT NULL DEFAULT false,
  wrong_guesses smallint NOT NULL DEFAULT 0,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (phone, sent_at);

CREATE TABLE password_failures (
  phone text NOT NULL,
  failed_at timestamptz NOT NULL
);
CREATE INDEX ON password_failures (phone, failed_at);
