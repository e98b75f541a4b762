CREATE TABLE alerts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  fund_code text COLLATE "C" NOT NULL REFERENCES funds,
  kind text NOT NULL CHECK (kind IN ('navAbove', 'navBelow', 'dayRise', 'dayFall', 'targetReturn')),
  threshold numeric NOT NULL,
  -- The date of the last NAV that it has seen, and whether that one met the threshold.
  checked_through date NOT NULL,
  was_met boolean NOT NULL DEFAULT false,
  fired_on date,
  UNIQUE (user_id, fund_code, kind)
) WITH (fillfactor = 50);

-- A row is deleted when its notice is sent.
CREATE TABLE sale_reminders (
  user_id bigint NOT NULL REFERENCES accounts,
  fund_code text COLLATE "C" NOT NULL REFERENCES funds,
  trade_date date NOT NULL,
  units numeric(18, 2) NOT NULL CHECK (units > 0),
  destination text NOT NULL CHECK (destination IN ('cash', 'bank', 'fund')),
  target_fund_code text COLLATE "C",
  -- Splits received after this day scale the units.
  set_on date NOT NULL,
  PRIMARY KEY (user_id, fund_code)
);
CREATE INDEX sale_reminders_due ON sale_reminders (trade_date);
