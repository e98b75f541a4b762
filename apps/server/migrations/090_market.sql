CREATE TABLE companies (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL UNIQUE
);

-- Index codes overlap fund codes, and overseas ones have letters.
CREATE TABLE indices (
  code text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  region text NOT NULL DEFAULT 'domestic' CHECK (region IN ('domestic', 'overseas')),
  -- The latest intraday level.
  quote numeric(12, 2),
  quote_at timestamptz
);

CREATE TABLE index_closes (
  index_code text COLLATE "C" NOT NULL REFERENCES indices,
  date date NOT NULL,
  close numeric(12, 2) NOT NULL CHECK (close > 0),
  PRIMARY KEY (index_code, date)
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
  redemption_ladder jsonb,
  -- Yearly rates, already taken out of the NAV.
  management_fee_rate numeric,
  custody_fee_rate numeric,
  sales_service_fee_rate numeric,
  -- Net assets in yuan.
  size numeric(18, 2),
  inception_date date,
  -- Not a foreign key, so that funds can be imported before their indices.
  tracked_index_code text COLLATE "C"
);

-- The ten largest positions in a fund's latest report. `weight` is a fraction of net assets.
CREATE TABLE top_holdings (
  fund_code text COLLATE "C" NOT NULL REFERENCES funds,
  security_code text NOT NULL,
  security_name text NOT NULL,
  weight numeric NOT NULL CHECK (weight >= 0),
  report_date date,
  PRIMARY KEY (fund_code, security_code)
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
CREATE INDEX ON navs (fund_code, date) WHERE flagged;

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

-- Each fund's latest intraday estimate of its NAV. Rows are rewritten all day, hence the spare room.
CREATE TABLE estimates (
  fund_code text COLLATE "C" PRIMARY KEY,
  estimate numeric(12, 4) NOT NULL CHECK (estimate > 0),
  estimate_at timestamptz NOT NULL
) WITH (fillfactor = 50);

-- Worked out from the tables above. Arrays have one element for each return period, in order.
CREATE TABLE fund_figures (
  fund_code text COLLATE "C" PRIMARY KEY,
  returns numeric[] NOT NULL,
  ranks integer[] NOT NULL,
  rating smallint NOT NULL,
  max_drawdown numeric,
  volatility numeric
);

CREATE TABLE type_figures (
  type text PRIMARY KEY,
  average_returns numeric[] NOT NULL,
  ranked_counts integer[] NOT NULL
);

-- One row: what the stored figures were worked out from.
CREATE TABLE figures_basis (market_version integer, date date);
INSERT INTO figures_basis VALUES (NULL, NULL);

-- One row. It counts the changes to market data, so that the day runs notice late arrivals.
CREATE TABLE market_version (version integer NOT NULL);
INSERT INTO market_version VALUES (0);
