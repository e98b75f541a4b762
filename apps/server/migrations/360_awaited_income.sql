-- The unpublished days at which the latest morning run stopped paying somebody's income.
CREATE TABLE awaited_incomes (
  fund_code text COLLATE "C" NOT NULL,
  date date NOT NULL,
  investor_count integer NOT NULL,
  PRIMARY KEY (date, fund_code)
);
