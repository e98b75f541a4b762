CREATE TABLE day_runs (
  kind text NOT NULL CHECK (kind IN ('morning', 'close')),
  date date NOT NULL,
  started_at timestamptz NOT NULL,
  finished_at timestamptz,
  -- The market data that the run saw when it last finished.
  market_version integer,
  failed_step text,
  PRIMARY KEY (kind, date)
);
