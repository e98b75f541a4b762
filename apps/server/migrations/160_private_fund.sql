-- Ciphertext does not compress, so PostgreSQL is told not to try.
CREATE TABLE hnw_proofs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  media_type text NOT NULL,
  sealed bytea NOT NULL
);
ALTER TABLE hnw_proofs ALTER sealed SET STORAGE EXTERNAL;

CREATE TABLE hnw_applications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES accounts,
  basis text NOT NULL CHECK (basis IN ('assets', 'income')),
  doc_ref bigint NOT NULL REFERENCES hnw_proofs,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  reason text CHECK ((reason IS NOT NULL) = (status = 'rejected')),
  created_at timestamptz NOT NULL,
  reviewed_by bigint REFERENCES staff,
  reviewed_at timestamptz
);
CREATE INDEX hnw_applications_user ON hnw_applications (user_id, id);
CREATE INDEX hnw_applications_status ON hnw_applications (status, id);
CREATE UNIQUE INDEX hnw_applications_standing ON hnw_applications (user_id)
  WHERE status <> 'rejected';

-- What staff say of a company that runs private funds.
CREATE TABLE private_managers (
  company_id bigint PRIMARY KEY REFERENCES companies,
  strategy text NOT NULL,
  introduction text NOT NULL
);
CREATE INDEX funds_private ON funds (company_id) WHERE type = 'private';

CREATE TABLE private_subscriptions (
  id bigint GENERATED ALWAYS AS IDENTITY (START WITH 600001) PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES accounts,
  fund_code text COLLATE "C" NOT NULL REFERENCES funds,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  risk_confirmed boolean NOT NULL,
  status text NOT NULL DEFAULT 'cooling' CHECK (
    status IN ('cooling', 'awaitingCall', 'ordered', 'withdrawn', 'declined', 'lapsed', 'failed')
  ),
  order_id bigint REFERENCES orders CHECK ((order_id IS NOT NULL) = (status = 'ordered')),
  -- Why its order was refused.
  reason text,
  created_at timestamptz NOT NULL,
  cooling_ends_at timestamptz NOT NULL,
  lapses_at timestamptz NOT NULL,
  -- Its cash is frozen for as long as this is null.
  finished_at timestamptz CHECK ((finished_at IS NULL) = (status IN ('cooling', 'awaitingCall')))
);
CREATE INDEX private_subscriptions_user ON private_subscriptions (user_id, id);
CREATE INDEX private_subscriptions_status ON private_subscriptions (status, id);

CREATE TABLE subscription_calls (
  id bigint GENERATED ALWAYS AS IDENTITY,
  subscription_id bigint NOT NULL REFERENCES private_subscriptions,
  staff_id bigint NOT NULL REFERENCES staff,
  outcome text NOT NULL CHECK (outcome IN ('confirmed', 'declined', 'unreachable')),
  note text NOT NULL,
  called_at timestamptz NOT NULL,
  PRIMARY KEY (subscription_id, id)
);
CREATE TRIGGER subscription_calls_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON subscription_calls EXECUTE FUNCTION refuse_change();
