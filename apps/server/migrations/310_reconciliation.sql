CREATE TABLE reconciliations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  ran_at timestamptz NOT NULL,
  difference_count integer NOT NULL,
  -- The first of them. `npm run reconcile` prints them all.
  differences jsonb NOT NULL
);
