CREATE TABLE bank_cards (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  bank_name text NOT NULL,
  last4 text NOT NULL,
  number_sealed bytea NOT NULL,
  number_hash bytea NOT NULL,
  daily_limit numeric(18, 2) NOT NULL,
  is_main boolean NOT NULL,
  removed_at timestamptz
);
CREATE UNIQUE INDEX bank_cards_number ON bank_cards (user_id, number_hash) WHERE removed_at IS NULL;
CREATE UNIQUE INDEX bank_cards_main ON bank_cards (user_id) WHERE is_main;

CREATE TABLE transfers (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- What the bank knows the transfer by. It is stored before the bank is called.
  reference uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id bigint NOT NULL REFERENCES users,
  card_id bigint NOT NULL REFERENCES bank_cards,
  direction text NOT NULL CHECK (direction IN ('debit', 'credit')),
  purpose text NOT NULL,
  subject_id bigint NOT NULL,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'declined')),
  reason text,
  business_date date NOT NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz,
  attempts integer NOT NULL DEFAULT 0,
  -- Real time. The first seconds are left to the request that made the transfer.
  next_attempt_at timestamptz NOT NULL DEFAULT now() + interval '2 seconds',
  UNIQUE (subject_id, purpose)
);
CREATE INDEX transfers_user ON transfers (user_id, business_date);
CREATE INDEX transfers_pending ON transfers (id) WHERE status = 'pending';
