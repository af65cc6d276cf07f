-- Index keys for a substring search within one practice. With pg_trgm's keys, which all practices
-- share, a search would read the entries of the whole region.
CREATE FUNCTION hash_trigrams(practice_id text, value text) RETURNS integer[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
  SELECT hashtext(practice_id || substr(value, generate_series(1, length(value) - 2), 3))
);
--> statement-breakpoint
DROP INDEX "appointments_awaiting_answer";--> statement-breakpoint
DROP INDEX "audit_events_by_chart";--> statement-breakpoint
DROP INDEX "charts_search";--> statement-breakpoint
DROP INDEX "staff_members_by_practice";--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "waitlisted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "appointments" SET "waitlisted" = true WHERE "id" IN (SELECT "appointment_id" FROM "waitlist_entries");--> statement-breakpoint
DROP TABLE "waitlist_entries";--> statement-breakpoint
CREATE INDEX "appointments_by_status" ON "appointments" USING btree ("practice_id","status","sort_at","id") WHERE "appointments"."status" <> 'completed';--> statement-breakpoint
CREATE INDEX "appointments_by_practice_provider" ON "appointments" USING btree ("practice_id","provider_id","sort_at","id");--> statement-breakpoint
CREATE INDEX "appointments_waitlisted" ON "appointments" USING btree ("provider_id","starts_at") WHERE "appointments"."waitlisted";--> statement-breakpoint
CREATE INDEX "audit_events_of_patients" ON "audit_events" USING btree ("practice_id","action","occurred_at") WHERE "audit_events"."actor_kind" = 'patient' and "audit_events"."action" in ('chart.read', 'appointment.request', 'appointment.reschedule', 'appointment.cancel');--> statement-breakpoint
CREATE INDEX "reminders_by_age" ON "reminders" USING btree ("send_at");--> statement-breakpoint
CREATE INDEX "grants_by_practice" ON "grants" USING btree ("practice_id","account_id","chart_id","ends_at") WHERE "grants"."revoked_at" is null;--> statement-breakpoint
CREATE INDEX "invites_by_expiry" ON "invites" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "audit_events_by_chart" ON "audit_events" USING btree ("chart_id","read_period","actor_id");--> statement-breakpoint
CREATE INDEX "charts_search" ON "charts" USING gin (hash_trigrams(practice_id, search_text));--> statement-breakpoint
CREATE INDEX "staff_members_by_practice" ON "staff_members" USING btree ("practice_id","name","account_id");