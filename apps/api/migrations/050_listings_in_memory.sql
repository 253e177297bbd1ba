-- Listings follow from the PGs, their rooms, holds and ratings. A server writes the missing ones as it starts.
DROP TABLE listings;

-- One row per PG, rewritten in the transaction that changes the PG, its rooms, its holds or its rating.
CREATE TABLE listings (
  id uuid PRIMARY KEY REFERENCES pgs,
  -- Rises in the order of commits, so that a server can ask for all that changed since it last looked.
  version bigint NOT NULL UNIQUE,
  -- What search knows of the PG. Empty unless it is live.
  listing json,
  -- Its rooms and holds, pooled by price.
  beds json NOT NULL
);
