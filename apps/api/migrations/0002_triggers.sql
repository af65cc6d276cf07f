CREATE FUNCTION set_provider_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT fold_text(concat_ws(' ', '', NEW.name, NEW.specialty, practices.name, practices.city))
  INTO NEW.search_text
  FROM practices WHERE practices.id = NEW.practice_id;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER providers_search_text
BEFORE INSERT OR UPDATE OF name, specialty, practice_id, search_text ON providers
FOR EACH ROW EXECUTE FUNCTION set_provider_search_text();
--> statement-breakpoint
-- Assigning the column fires providers_search_text, which computes the value.
CREATE FUNCTION refresh_provider_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE providers SET search_text = DEFAULT WHERE practice_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER practices_search_text
AFTER UPDATE OF name, city ON practices
FOR EACH ROW WHEN ((OLD.name, OLD.city) IS DISTINCT FROM (NEW.name, NEW.city))
EXECUTE FUNCTION refresh_provider_search_text();
--> statement-breakpoint
CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
END $$;
--> statement-breakpoint
CREATE TRIGGER audit_events_append_only
BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
