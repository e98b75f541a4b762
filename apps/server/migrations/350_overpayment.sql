-- Units that were sold before a late reverse split did away with them, and that the rest of the
-- holding could not cover.
CREATE TABLE overpayments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES accounts,
  fund_code text COLLATE "C" NOT NULL REFERENCES funds,
  split_date date NOT NULL,
  units numeric(18, 2) NOT NULL CHECK (units > 0),
  -- The latest of the sales.
  order_id bigint NOT NULL,
  -- Staff have recovered it or written it off. The audit log says which.
  closed boolean NOT NULL DEFAULT false
);
CREATE INDEX overpayments_open ON overpayments (id) WHERE NOT closed;
