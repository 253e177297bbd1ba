CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- One row per live PG, rewritten in the transaction that changes the PG, its rooms, its holds or its rating.
-- The spare room in each page lets a change of beds skip every index.
CREATE TABLE listings (
  id uuid PRIMARY KEY REFERENCES pgs,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  rating_avg double precision NOT NULL,
  -- The order by rating as one number: the average, then the count of reviews.
  rating_rank double precision NOT NULL,
  best_score double precision NOT NULL,
  rating_count integer NOT NULL,
  -- Empty where the PG does not take that stay type.
  min_rent integer,
  max_rent integer,
  min_day_rate integer,
  max_day_rate integer,
  is_sample boolean NOT NULL,
  city text NOT NULL,
  gender text NOT NULL,
  category text NOT NULL,
  -- The position on a sphere of radius 1, where straight lines order as distances over the ground do.
  spot cube NOT NULL,
  search_text text NOT NULL,
  name text NOT NULL,
  locality text NOT NULL,
  photo_url text,
  -- The distinct kinds of room, as three lists of equal length.
  sharings smallint[] NOT NULL,
  rents integer[] NOT NULL,
  day_rates integer[] NOT NULL,
  -- Beds free from each day on which the count changes; see bedTimeline.ts.
  bed_days date[] NOT NULL,
  free_that_night integer[] NOT NULL,
  free_from_then integer[] NOT NULL,
  amenities text[] NOT NULL,
  -- Every run of two and three characters in search_text. Unlike pg_trgm, it covers any script and symbol.
  grams text[] NOT NULL
) WITH (fillfactor = 85);

CREATE INDEX ON listings USING gist (spot);
CREATE INDEX ON listings USING gist (city, spot);
CREATE INDEX ON listings USING gist (point(lng, lat));
CREATE INDEX ON listings USING gin (grams) WITH (gin_pending_list_limit = 256);
CREATE INDEX ON listings (rating_rank, id);
CREATE INDEX ON listings (city, rating_rank, id);
CREATE INDEX ON listings (best_score, id);
CREATE INDEX ON listings (city, best_score, id);
CREATE INDEX ON listings (min_rent);
CREATE INDEX ON listings (max_rent);
