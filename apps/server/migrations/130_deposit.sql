-- A band runs from its first day up to the next band.
CREATE TABLE term_rates (
  from_days integer PRIMARY KEY,
  rate numeric NOT NULL CHECK (rate > 0)
);
INSERT INTO term_rates VALUES (7, 0.026), (14, 0.028), (30, 0.03), (45, 0.031), (60, 0.032);

CREATE TABLE fixed_income_products (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  issuer text NOT NULL,
  description text NOT NULL,
  risk_level text NOT NULL,
  min_amount numeric(18, 2) NOT NULL,
  quota numeric(18, 2) NOT NULL,
  sold numeric(18, 2) NOT NULL DEFAULT 0 CHECK (sold <= quota),
  terms jsonb NOT NULL,
  on_sale boolean NOT NULL
);
CREATE INDEX fixed_income_products_on_sale ON fixed_income_products (id) WHERE on_sale;

-- A purchase of the term product, or of a fixed-income product. It shares its order's id.
CREATE TABLE deposits (
  id bigint PRIMARY KEY REFERENCES orders,
  user_id bigint NOT NULL REFERENCES accounts,
  product_id bigint REFERENCES fixed_income_products,
  product_name text NOT NULL,
  term_days integer NOT NULL,
  rate numeric NOT NULL,
  principal numeric(18, 2) NOT NULL CHECK (principal > 0),
  interest numeric(18, 2) NOT NULL,
  start_date date NOT NULL,
  maturity_date date NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'matured'))
);
CREATE INDEX deposits_user ON deposits (user_id, id);
CREATE INDEX deposits_due ON deposits (maturity_date, id) WHERE status = 'active';
