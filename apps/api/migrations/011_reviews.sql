CREATE TABLE reviews (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  pg_id uuid NOT NULL REFERENCES pgs,
  user_id uuid NOT NULL REFERENCES users,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '',
  food smallint CHECK (food BETWEEN 1 AND 5),
  cleanliness smallint CHECK (cleanliness BETWEEN 1 AND 5),
  safety smallint CHECK (safety BETWEEN 1 AND 5),
  helpfulness smallint CHECK (helpfulness BETWEEN 1 AND 5),
  deposit_returned boolean,
  -- The stay as it was when reviewed, so that an owner's later change cannot reword a review.
  stay_type text NOT NULL CHECK (stay_type IN ('day', 'month')),
  sharing smallint NOT NULL,
  check_in date NOT NULL,
  check_out date NOT NULL,
  doubts text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  -- The author withdraws and the operator hides; neither can undo the other.
  is_withdrawn boolean NOT NULL DEFAULT false,
  hidden_reason text,
  is_visible boolean GENERATED ALWAYS AS (NOT is_withdrawn AND hidden_reason IS NULL) STORED,
  -- An operator has looked at it and let it stand.
  is_kept boolean NOT NULL DEFAULT false,
  reply_text text,
  replied_at timestamptz,
  reply_edited_at timestamptz,
  reply_hidden_reason text
);
CREATE INDEX ON reviews (pg_id, id);
CREATE INDEX ON reviews (pg_id, stars, id);
CREATE INDEX ON reviews (pg_id, (-stars), id);
CREATE INDEX ON reviews (user_id, pg_id);
CREATE INDEX ON reviews (pg_id, created_at) WHERE stars = 5 AND doubts <> '{}';
CREATE INDEX ON reviews (id) WHERE hidden_reason IS NOT NULL OR reply_hidden_reason IS NOT NULL;

-- Open reports only: the operator's decision removes them.
CREATE TABLE review_reports (
  review_id uuid NOT NULL REFERENCES reviews,
  piece text NOT NULL CHECK (piece IN ('review', 'reply')),
  reporter_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (review_id, piece, reporter_id)
);

CREATE TABLE muted_authors (
  user_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (user_id, author_id)
);

-- A PG's figures from its visible reviews, rewritten in the transaction that changes one.
CREATE TABLE pg_ratings (
  pg_id uuid PRIMARY KEY REFERENCES pgs,
  -- The average as shown, to one decimal; 0 with no reviews.
  rating_avg double precision NOT NULL,
  rating_count integer NOT NULL,
  -- The "Best reviewed" order.
  best_score double precision NOT NULL,
  -- The counts that these and the page's other figures follow from.
  tally jsonb NOT NULL DEFAULT '{}'
);
