-- Where an investor's statements are mailed. A row exists only once its code has been entered.
CREATE TABLE statement_addresses (
  user_id bigint PRIMARY KEY REFERENCES accounts,
  email text NOT NULL,
  verified_at timestamptz NOT NULL
);
