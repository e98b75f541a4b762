CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;

CREATE TABLE idempotency_keys (
  user_id bigint NOT NULL,
  key text NOT NULL,
  fingerprint bytea NOT NULL,
  result_id text NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- The shape that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Investors whose part of some batch work has thrown since the latest morning run began.
CREATE TABLE investors_set_aside (
  user_id bigint NOT NULL,
  work text NOT NULL,
  PRIMARY KEY (user_id, work)
);

CREATE TABLE outbox_jobs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  payload json NOT NULL,
  attempts integer NOT NULL DEFAULT 0,
  -- Real time. The server that holds a job keeps moving this on, so a dead one's jobs fall due.
  run_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX outbox_jobs_due ON outbox_jobs (run_at, id);
