-- Closures that open orders and withdrawals may not allow for yet.
CREATE TABLE new_closures (
  date date PRIMARY KEY REFERENCES closures ON DELETE CASCADE,
  -- Real time.
  added_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE FUNCTION note_new_closure() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO new_closures (date) VALUES (NEW.date);
  RETURN NULL;
END $$;

CREATE TRIGGER closure_added AFTER INSERT ON closures
FOR EACH ROW EXECUTE FUNCTION note_new_closure();
