CREATE TABLE watch_items (
  user_id bigint NOT NULL REFERENCES users,
  fund_code text NOT NULL REFERENCES funds,
  position integer NOT NULL,
  -- Real time, as the device that made the edit gave it.
  updated_at timestamptz NOT NULL,
  -- A removed fund keeps its row, so that a stale device cannot bring it back.
  deleted boolean NOT NULL,
  PRIMARY KEY (user_id, fund_code)
);
