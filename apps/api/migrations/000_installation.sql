-- One row that ties the database to its data folder, so that every process signs and stores alike.
CREATE TABLE installation (
  single boolean PRIMARY KEY DEFAULT true CHECK (single),
  secret_fingerprint text NOT NULL
);
