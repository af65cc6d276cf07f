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
