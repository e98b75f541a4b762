CREATE TABLE notices (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id bigint NOT NULL,
  topic text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX notices_unread ON notices (user_id) WHERE NOT read;

-- A topic with no row takes the default.
CREATE TABLE notice_settings (
  user_id bigint NOT NULL REFERENCES users,
  topic text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('push', 'sms')),
  enabled boolean NOT NULL,
  PRIMARY KEY (user_id, topic, channel)
);

-- A registration ends with its device's sign-in.
CREATE TABLE push_tokens (
  device_id bigint PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  token text NOT NULL UNIQUE
);
