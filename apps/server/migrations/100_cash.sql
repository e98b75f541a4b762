-- Top-ups and withdrawals.
CREATE TABLE cash_moves (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES accounts,
  card_id bigint NOT NULL REFERENCES bank_cards,
  kind text NOT NULL CHECK (kind IN ('topUp', 'instantWithdrawal', 'normalWithdrawal')),
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  status text NOT NULL CHECK (status IN ('scheduled', 'pending', 'succeeded', 'failed')),
  reason text,
  arrival_date date NOT NULL,
  created_at timestamptz NOT NULL,
  finished_at timestamptz
);
CREATE INDEX cash_moves_user ON cash_moves (user_id, id);
CREATE INDEX cash_moves_instant ON cash_moves (user_id, arrival_date)
  WHERE kind = 'instantWithdrawal';
CREATE INDEX cash_moves_scheduled ON cash_moves (arrival_date, id) WHERE status = 'scheduled';

-- How far each investor's ledger has been read for income, and what it came to.
CREATE TABLE cash_accruals (
  user_id bigint PRIMARY KEY,
  accrued_through date NOT NULL,
  last_entry_id bigint NOT NULL,
  earning numeric(18, 2) NOT NULL CHECK (earning >= 0),
  -- Money that starts to earn, or stops, on a later day.
  tranches jsonb NOT NULL,
  carry numeric NOT NULL,
  last_income numeric(18, 2) NOT NULL,
  total_income numeric(18, 2) NOT NULL
) WITH (fillfactor = 50);

-- The days that accounts have accrued, and the fund whose income they took.
CREATE TABLE cash_income_days (
  fund_code text COLLATE "C" NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (fund_code, date)
);
