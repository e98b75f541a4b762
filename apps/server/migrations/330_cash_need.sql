-- The need whose plan an investor follows. The plan is worked out afresh for each read.
CREATE TABLE cash_needs (
  user_id bigint PRIMARY KEY REFERENCES accounts,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  date date NOT NULL,
  -- Withdrawals and sales to the bank with higher ids count toward it.
  after_move_id bigint NOT NULL,
  after_order_id bigint NOT NULL,
  reminded_through date NOT NULL
);
