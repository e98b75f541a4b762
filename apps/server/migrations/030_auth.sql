CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY (START WITH 100001) PRIMARY KEY,
  auth_id uuid NOT NULL DEFAULT gen_random_uuid(),
  mobile text NOT NULL,
  nickname text NOT NULL,
  created_at timestamptz NOT NULL,
  -- A retired user keeps their records and frees their number.
  retired_at timestamptz
);
CREATE UNIQUE INDEX users_mobile ON users (mobile) WHERE retired_at IS NULL;

CREATE TABLE one_time_codes (
  address text NOT NULL,
  purpose text NOT NULL,
  code_hash bytea NOT NULL,
  tries smallint NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (address, purpose)
);

-- One row for each signed-in device.
CREATE TABLE devices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  name text,
  signed_in_at timestamptz NOT NULL,
  -- When its tokens were last renewed.
  last_seen_at timestamptz NOT NULL
);
CREATE INDEX devices_user ON devices (user_id, id);

CREATE TABLE device_tokens (
  access_hash bytea PRIMARY KEY,
  refresh_hash bytea NOT NULL UNIQUE,
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  issued_at timestamptz NOT NULL DEFAULT now(),
  replaced_at timestamptz
);
CREATE INDEX device_tokens_device ON device_tokens (device_id);
