CREATE TABLE staff (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  username text NOT NULL UNIQUE,
  name text NOT NULL,
  roles text[] NOT NULL,
  enabled boolean NOT NULL DEFAULT true,
  -- Null until the member has activated the account.
  password_hash text,
  totp_secret_sealed bytea NOT NULL,
  -- The time step of the last code accepted, so that no code works twice.
  totp_step bigint NOT NULL DEFAULT 0,
  activation_hash bytea UNIQUE,
  activation_expires_at timestamptz
);

CREATE TABLE staff_sessions (
  token_hash bytea PRIMARY KEY,
  staff_id bigint NOT NULL REFERENCES staff,
  expires_at timestamptz NOT NULL
);
CREATE INDEX staff_sessions_staff ON staff_sessions (staff_id);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  staff_id bigint NOT NULL REFERENCES staff,
  action text NOT NULL,
  subject text,
  detail text,
  investor_id bigint,
  address text,
  recorded_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX audit_entries_staff ON audit_entries (staff_id, id);
CREATE INDEX audit_entries_investor ON audit_entries (investor_id, id) WHERE investor_id IS NOT NULL;

CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  EXECUTE FUNCTION refuse_change();
