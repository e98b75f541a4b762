CREATE TABLE orders (
  id bigint GENERATED ALWAYS AS IDENTITY (START WITH 10000001) PRIMARY KEY,
  user_id bigint NOT NULL,
  kind text NOT NULL CHECK (kind IN ('buy', 'redeem', 'convert', 'plan', 'term', 'portfolio')),
  side text NOT NULL CHECK (side IN ('buy', 'sell')),
  status text NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'confirmed', 'settled', 'failed', 'cancelled')),
  fund_code text COLLATE "C" CHECK ((fund_code IS NULL) = (kind = 'term')),
  -- What a term order bought, since it has no fund.
  product_name text,
  portfolio_id bigint,
  -- The plan of a `plan` order, or the portfolio trade of a `portfolio` order.
  parent_id bigint,
  -- On the buying leg of a conversion: the sale that pays for it.
  funded_by bigint,
  target_fund_code text COLLATE "C",
  source text CHECK (source IN ('cash', 'bank', 'fund')),
  destination text CHECK (destination IN ('cash', 'bank', 'fund')),
  card_id bigint,
  -- The investor accepted a product above their risk level.
  risk_confirmed boolean NOT NULL DEFAULT false,
  -- What a buy pays, fee included, or what a sale brings after its fee.
  amount numeric(18, 2) CHECK (amount >= 0),
  -- For an amount that only the NAV will decide: what it came to at the NAV known on submission.
  estimated_amount numeric(18, 2),
  units numeric(18, 2) CHECK (units >= 0),
  fee numeric(18, 2) NOT NULL DEFAULT 0,
  -- A buy's rates, locked on submission.
  fee_rate numeric,
  standard_fee_rate numeric,
  nav numeric(12, 4),
  -- A confirmed sale's lots, each with its days held, rate and fee.
  sold_lots jsonb,
  -- The latest word on the card's debit, refund or payout.
  bank_status text CHECK (
    bank_status IN ('debiting', 'debited', 'declined', 'crediting', 'credited', 'returned')
  ),
  -- Why the order waits, failed or was paid elsewhere, in words for the investor.
  reason text,
  trade_date date NOT NULL,
  -- Expected until they happen.
  confirm_date date,
  settle_date date,
  created_at timestamptz NOT NULL,
  finished_at timestamptz
);
CREATE INDEX orders_user ON orders (user_id, id);
CREATE INDEX orders_user_fund ON orders (user_id, fund_code, id);
CREATE INDEX orders_open ON orders (user_id) WHERE status = 'submitted';
CREATE INDEX orders_waiting ON orders (fund_code, trade_date)
  WHERE status = 'submitted' AND reason IS NOT NULL;
CREATE INDEX orders_payable ON orders (user_id)
  WHERE status = 'confirmed' AND destination = 'bank' AND bank_status IS NULL;
CREATE INDEX orders_parent ON orders (parent_id, kind, id) WHERE parent_id IS NOT NULL;
CREATE UNIQUE INDEX orders_funded_by ON orders (funded_by) WHERE funded_by IS NOT NULL;
CREATE INDEX orders_trade_date ON orders USING brin (trade_date);
