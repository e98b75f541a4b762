CREATE TABLE accounts (
  user_id bigint PRIMARY KEY REFERENCES users,
  real_name text NOT NULL,
  id_number_sealed bytea NOT NULL,
  id_number_hash bytea NOT NULL,
  id_number_masked text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'frozen', 'closed')),
  frozen_reason text,
  risk_level text NOT NULL,
  risk_assessed_at date NOT NULL,
  assessment_reminded boolean NOT NULL DEFAULT false,
  hnw_status text NOT NULL DEFAULT 'none'
    CHECK (hnw_status IN ('none', 'pending', 'approved', 'rejected')),
  withdrawals_held_until timestamptz,
  opened_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX accounts_id_number ON accounts (id_number_hash) WHERE status <> 'closed';
CREATE INDEX accounts_real_name ON accounts (real_name);
CREATE INDEX accounts_to_remind ON accounts (risk_assessed_at)
  WHERE status = 'open' AND NOT assessment_reminded;

CREATE TABLE risk_assessments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES accounts,
  answers smallint[] NOT NULL,
  risk_level text NOT NULL,
  assessed_at timestamptz NOT NULL
);
CREATE INDEX risk_assessments_user ON risk_assessments (user_id, assessed_at);

CREATE TABLE trade_passwords (
  user_id bigint PRIMARY KEY REFERENCES accounts,
  hash text NOT NULL,
  failures smallint NOT NULL DEFAULT 0,
  locked_until timestamptz
);

-- What biometrics unlock on one device. It ends with that device's sign-in.
CREATE TABLE device_secrets (
  device_id bigint PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES accounts,
  secret_hash bytea NOT NULL
);
CREATE INDEX device_secrets_user ON device_secrets (user_id);
