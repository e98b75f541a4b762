-- Tells every server to end the event streams of a sign-in. The argument names its id's column.
CREATE FUNCTION announce_sign_out() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('broadcast', format('signed-out %s %s', TG_TABLE_NAME, to_jsonb(OLD) ->> TG_ARGV[0]));
  RETURN NULL;
END $$;

CREATE TRIGGER signed_out AFTER DELETE ON devices
  FOR EACH ROW EXECUTE FUNCTION announce_sign_out('id');
CREATE TRIGGER signed_out AFTER DELETE ON staff_sessions
  FOR EACH ROW EXECUTE FUNCTION announce_sign_out('staff_id');
