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
