-- A fund held inside a portfolio is a holding apart from the same fund held directly.
-- The row outlives its last unit, since total profit includes funds that were sold.
CREATE TABLE holdings (
  user_id bigint NOT NULL,
  fund_code text COLLATE "C" NOT NULL,
  portfolio_id bigint,
  units numeric(18, 2) NOT NULL,
  frozen_units numeric(18, 2) NOT NULL CHECK (frozen_units BETWEEN 0 AND units),
  cost numeric(18, 2) NOT NULL CHECK (cost >= 0 AND (units > 0 OR cost = 0)),
  -- Money taken out and cash dividends, less money put in.
  cash_flow numeric(18, 2) NOT NULL,
  -- The share of its cash dividends that belongs to the units still held.
  held_dividends numeric(18, 2) NOT NULL,
  dividend_mode text NOT NULL DEFAULT 'cash' CHECK (dividend_mode IN ('cash', 'reinvest')),
  -- No dividend, split or daily income dated up to this day is still due.
  distributed_through date NOT NULL,
  income_carry numeric NOT NULL
) WITH (fillfactor = 80);
CREATE UNIQUE INDEX holdings_key ON holdings (user_id, fund_code, coalesce(portfolio_id, 0));

-- What is left of each purchase. Lots leave in the order of their ids, and an empty one is deleted.
CREATE TABLE lots (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id bigint NOT NULL,
  fund_code text COLLATE "C" NOT NULL,
  portfolio_id bigint,
  trade_date date NOT NULL,
  confirm_date date NOT NULL,
  units numeric(18, 2) NOT NULL CHECK (units > 0),
  cost numeric(18, 2) NOT NULL CHECK (cost >= 0),
  PRIMARY KEY (user_id, fund_code, id)
);

-- Every change to a holding. `units`, `cost` and `cash_flow` are signed, and add up to the holding's.
CREATE TABLE unit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id bigint NOT NULL,
  fund_code text COLLATE "C" NOT NULL,
  portfolio_id bigint,
  kind text NOT NULL CHECK (kind IN ('buy', 'sell', 'dividend', 'split', 'income')),
  -- The day whose price applies: the trade date, the ex-date or the day that earned the income.
  date date NOT NULL,
  confirm_date date NOT NULL,
  units numeric(18, 2) NOT NULL,
  cost numeric(18, 2) NOT NULL,
  cash_flow numeric(18, 2) NOT NULL,
  -- What a dividend or a day's income came to, whether it was paid in cash or in units.
  amount numeric(18, 2),
  -- The dividend per unit, the split ratio or the income per 10,000.
  rate numeric,
  order_id bigint,
  PRIMARY KEY (user_id, fund_code, date, id)
);
CREATE INDEX unit_entries_distributions ON unit_entries (user_id, fund_code, id)
  WHERE order_id IS NULL;

CREATE TRIGGER unit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON unit_entries
  EXECUTE FUNCTION refuse_change();
