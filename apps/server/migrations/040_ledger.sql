CREATE TYPE ledger_account AS ENUM (
  'cash', 'frozen', 'transit', 'deposit', -- the investor's
  'bank', 'funds', 'fees', 'income'       -- the house's
);

-- House accounts keep no running balance, so no row is shared between investors.
CREATE TABLE balances (
  user_id bigint PRIMARY KEY REFERENCES users,
  cash numeric(18, 2) NOT NULL DEFAULT 0 CHECK (cash >= 0),
  frozen numeric(18, 2) NOT NULL DEFAULT 0 CHECK (frozen >= 0),
  transit numeric(18, 2) NOT NULL DEFAULT 0 CHECK (transit >= 0),
  deposit numeric(18, 2) NOT NULL DEFAULT 0 CHECK (deposit >= 0)
) WITH (fillfactor = 70);

-- A row holds both sides of a double entry, so an unbalanced entry cannot be written.
CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id bigint NOT NULL,
  kind text NOT NULL,
  reference text COLLATE "C" NOT NULL,
  from_account ledger_account NOT NULL,
  to_account ledger_account NOT NULL CHECK (to_account <> from_account),
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  memo text,
  value_date date,
  posted_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  -- Nothing is paid, charged or refunded twice.
  UNIQUE (reference, kind)
);

CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  EXECUTE FUNCTION refuse_change();

CREATE FUNCTION apply_ledger_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  FOR change IN
    SELECT user_id,
      sum(amount * ((to_account = 'cash')::int - (from_account = 'cash')::int)) AS cash,
      sum(amount * ((to_account = 'frozen')::int - (from_account = 'frozen')::int)) AS frozen,
      sum(amount * ((to_account = 'transit')::int - (from_account = 'transit')::int)) AS transit,
      sum(amount * ((to_account = 'deposit')::int - (from_account = 'deposit')::int)) AS deposit
    FROM posted GROUP BY user_id ORDER BY user_id
  LOOP
    UPDATE balances
    SET cash = cash + change.cash, frozen = frozen + change.frozen,
      transit = transit + change.transit, deposit = deposit + change.deposit
    WHERE user_id = change.user_id;
    IF NOT FOUND THEN
      RAISE EXCEPTION 'user % has no balances', change.user_id;
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER ledger_entries_apply AFTER INSERT ON ledger_entries
  REFERENCING NEW TABLE AS posted EXECUTE FUNCTION apply_ledger_entries();
