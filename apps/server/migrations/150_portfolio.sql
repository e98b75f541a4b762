CREATE TABLE institutions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL CONSTRAINT institutions_name UNIQUE,
  introduction text NOT NULL
);

CREATE TABLE portfolios (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  institution_id bigint NOT NULL REFERENCES institutions,
  name text NOT NULL CONSTRAINT portfolios_name UNIQUE,
  description text NOT NULL,
  min_amount numeric(18, 2) NOT NULL,
  on_sale boolean NOT NULL,
  -- The latest one. Version 1 is published in the transaction that creates the portfolio.
  version integer NOT NULL DEFAULT 0
);
CREATE INDEX portfolios_institution ON portfolios (institution_id, id);

CREATE TABLE portfolio_versions (
  portfolio_id bigint NOT NULL REFERENCES portfolios,
  version integer NOT NULL,
  -- [{fundCode, weight}], heaviest first.
  components jsonb NOT NULL,
  risk_level text NOT NULL,
  reason text NOT NULL,
  published_on date NOT NULL,
  -- The return history takes up these weights at this day's close.
  effective_date date NOT NULL,
  PRIMARY KEY (portfolio_id, version)
);
CREATE TRIGGER portfolio_versions_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON portfolio_versions EXECUTE FUNCTION refuse_change();

-- The row outlives `following`, since it also says which version the investor's units stand at.
CREATE TABLE portfolio_follows (
  user_id bigint NOT NULL REFERENCES users,
  portfolio_id bigint NOT NULL REFERENCES portfolios,
  following boolean NOT NULL DEFAULT true,
  auto_follow boolean NOT NULL DEFAULT false CHECK (following OR NOT auto_follow),
  followed_version integer NOT NULL,
  -- The highest risk level that the investor has confirmed for a fund of this portfolio.
  confirmed_risk_level text,
  -- What they were last told held auto-follow up, so that each morning does not repeat it.
  last_warning text,
  -- The day of a lower fee, on which they asked to be reminded to follow.
  remind_on date,
  PRIMARY KEY (user_id, portfolio_id)
);
CREATE INDEX portfolio_followers ON portfolio_follows (portfolio_id, user_id) WHERE following;
CREATE INDEX portfolio_auto_followers ON portfolio_follows (portfolio_id, followed_version)
  WHERE auto_follow;
CREATE INDEX portfolio_reminders ON portfolio_follows (remind_on) WHERE remind_on IS NOT NULL;

-- Its legs are the orders of kind `portfolio` that have it as their parent. They give its status.
CREATE TABLE portfolio_trades (
  id bigint GENERATED ALWAYS AS IDENTITY (START WITH 5000001) PRIMARY KEY,
  user_id bigint NOT NULL,
  portfolio_id bigint NOT NULL,
  kind text NOT NULL CHECK (kind IN ('buy', 'sell', 'rebalance')),
  version integer NOT NULL,
  -- Where a rebalance leaves the investor if it does not go through.
  from_version integer CHECK ((from_version IS NOT NULL) = (kind = 'rebalance')),
  ratio numeric CHECK ((ratio IS NOT NULL) = (kind = 'sell')),
  automatic boolean NOT NULL,
  -- Which funds could not be traded, in words for the investor.
  note text,
  created_at timestamptz NOT NULL
);
CREATE INDEX portfolio_trades_user ON portfolio_trades (user_id, portfolio_id, id);
