CREATE TABLE companies (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL UNIQUE
);

CREATE TABLE funds (
  code text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL
    CHECK (type IN ('money', 'bond', 'equity', 'hybrid', 'index', 'qdii', 'private')),
  category text,
  company_id bigint REFERENCES companies,
  managers text[] NOT NULL DEFAULT '{}',
  risk_level text NOT NULL,
  standard_fee_rate numeric,
  discount_excluded boolean NOT NULL DEFAULT false,
  currency text NOT NULL DEFAULT 'CNY' CHECK (currency IN ('CNY', 'USD')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'suspended', 'closed')),
  confirm_lag smallint NOT NULL DEFAULT 1,
  min_amount numeric(18, 2) NOT NULL DEFAULT 10,
  daily_cap numeric(18, 2),
  holding_days integer,
  -- Null takes the default ladder of the fund's type.
  redemption_ladder jsonb
);

CREATE TABLE navs (
  fund_code text COLLATE "C" NOT NULL,
  date date NOT NULL,
  nav numeric(12, 4) NOT NULL,
  accumulated_nav numeric(12, 4),
  -- A doubtful NAV prices no order until staff accept it.
  flagged boolean NOT NULL DEFAULT false,
  PRIMARY KEY (fund_code, date)
);

CREATE TABLE distributions (
  fund_code text COLLATE "C" NOT NULL REFERENCES funds,
  date date NOT NULL,
  cash_per_unit numeric NOT NULL DEFAULT 0 CHECK (cash_per_unit >= 0),
  split_ratio numeric NOT NULL DEFAULT 1 CHECK (split_ratio > 0),
  PRIMARY KEY (fund_code, date)
);

CREATE TABLE money_yields (
  fund_code text COLLATE "C" NOT NULL,
  date date NOT NULL,
  income_per_10k numeric(10, 4) NOT NULL,
  seven_day_yield numeric,
  PRIMARY KEY (fund_code, date)
);

-- One row. It counts the changes to market data, so that the day runs notice late arrivals.
CREATE TABLE market_version (version integer NOT NULL);
INSERT INTO market_version VALUES (0);
