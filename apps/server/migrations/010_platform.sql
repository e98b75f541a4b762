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

-- Job workers report here, so that the jobs of one that has fallen silent go to the others.
CREATE TABLE outbox_workers (
  id text PRIMARY KEY,
  seen_at timestamptz NOT NULL DEFAULT now()
);
