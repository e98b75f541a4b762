CREATE TABLE plans (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  fund_code text COLLATE "C" NOT NULL REFERENCES funds,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  frequency text NOT NULL CHECK (frequency IN ('weekly', 'monthly', 'daily')),
  day smallint NOT NULL,
  source text NOT NULL CHECK (source IN ('cash', 'bank')),
  card_id bigint REFERENCES bank_cards CHECK ((card_id IS NULL) = (source = 'cash')),
  risk_confirmed boolean NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'paused', 'ended')),
  -- The schedule's own next date, open or closed, so that a change of holidays needs no rewrite.
  due_on date NOT NULL,
  -- Runs in a row that found too little money.
  failures smallint NOT NULL DEFAULT 0,
  resume_rule jsonb NOT NULL DEFAULT '{"type": "manual", "value": null}',
  paused_on date,
  -- A NAV threshold already allows for every split up to this day.
  threshold_as_of date,
  -- The evening before the next run has compared it with the cash.
  cash_checked boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX plans_user ON plans (user_id, (status <> 'ended'), id);
CREATE INDEX plans_active ON plans (user_id, due_on) WHERE status = 'active';
CREATE INDEX plans_paused ON plans (user_id) WHERE status = 'paused';
CREATE INDEX plans_unchecked ON plans (due_on)
  WHERE status = 'active' AND source = 'cash' AND NOT cash_checked;

CREATE TABLE plan_runs (
  id bigint GENERATED ALWAYS AS IDENTITY,
  plan_id bigint NOT NULL,
  date date NOT NULL,
  amount numeric(18, 2) NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('placed', 'failed', 'skipped')),
  order_id bigint CHECK ((order_id IS NOT NULL) = (outcome = 'placed')),
  reason text,
  PRIMARY KEY (plan_id, id)
);
