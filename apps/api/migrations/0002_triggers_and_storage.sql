CREATE FUNCTION build_provider_search_text(name text, specialty text, practice_name text, city text)
RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN fold_text(concat_ws(' ', '', name, specialty, practice_name, city));
--> statement-breakpoint
CREATE FUNCTION set_provider_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT build_provider_search_text(NEW.name, NEW.specialty, practices.name, practices.city)
  INTO NEW.search_text
  FROM practices WHERE practices.id = NEW.practice_id;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER providers_search_text
BEFORE UPDATE OF name, specialty, practice_id, search_text ON providers
FOR EACH ROW EXECUTE FUNCTION set_provider_search_text();
--> statement-breakpoint
-- A bulk insert supplies search_text itself, which saves a query per row.
CREATE TRIGGER providers_default_search_text
BEFORE INSERT ON providers
FOR EACH ROW WHEN (NEW.search_text = '') EXECUTE FUNCTION set_provider_search_text();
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
--> statement-breakpoint
-- A trigger, so that staff actions, accepted offers and bulk imports all record the slot they free.
CREATE FUNCTION record_freed_slot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO freed_slots
    (id, practice_id, provider_id, starts_at, duration_minutes, source_appointment_id)
  VALUES (
    'slot_' || left(translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/', 'Aa'), 16),
    OLD.practice_id, OLD.provider_id, OLD.starts_at, OLD.duration_minutes, OLD.id
  )
  ON CONFLICT (provider_id, starts_at) DO UPDATE
  SET duration_minutes = excluded.duration_minutes,
    source_appointment_id = excluded.source_appointment_id;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
-- updated_at holds the time of the application's clock.
CREATE TRIGGER appointments_record_freed_slot AFTER UPDATE ON appointments
FOR EACH ROW WHEN (
  OLD.status IN ('confirmed', 'reschedule_requested', 'cancel_requested', 'checked_in')
  AND OLD.starts_at > NEW.updated_at
  AND (NEW.status = 'cancelled' OR NEW.starts_at <> OLD.starts_at OR NEW.provider_id <> OLD.provider_id)
)
EXECUTE FUNCTION record_freed_slot();
--> statement-breakpoint
-- A download reads a file in chunks, and each chunk of a compressed value decompresses all before it.
ALTER TABLE "document_files" ALTER COLUMN "content" SET STORAGE EXTERNAL;
