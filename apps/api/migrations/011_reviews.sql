-- A PG's figures from its visible reviews, rewritten in the transaction that changes one.
CREATE TABLE pg_ratings (
  pg_id uuid PRIMARY KEY REFERENCES pgs,
  -- The average as shown, to one decimal; 0 with no reviews.
  rating_avg double precision NOT NULL,
  rating_count integer NOT NULL,
  -- The "Best reviewed" order.
  best_score double precision NOT NULL
);
