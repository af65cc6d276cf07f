CREATE TABLE "notice_mails" (
	"account_id" text COLLATE "C" NOT NULL,
	"notice_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"chart_id" text COLLATE "C",
	"created_at" timestamp(3) with time zone NOT NULL,
	"attempted_at" timestamp(3) with time zone,
	CONSTRAINT "notice_mails_account_id_notice_id_pk" PRIMARY KEY("account_id","notice_id")
);
--> statement-breakpoint
ALTER TABLE "audit_events" DROP CONSTRAINT "audit_events_actor_kind";--> statement-breakpoint
DROP INDEX "audit_events_one_read_per_period";--> statement-breakpoint
ALTER TABLE "audit_events" DROP CONSTRAINT "audit_events_pkey";--> statement-breakpoint
ALTER TABLE "audit_events" ADD COLUMN "category" text GENERATED ALWAYS AS (case action when 'chart.read' then 'read' else split_part(action, '.', 1) end) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_events" ADD COLUMN "refusal_period" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "grants" ADD COLUMN "notified_ends_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "notice_mails" ADD CONSTRAINT "notice_mails_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notice_mails_by_age" ON "notice_mails" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "audit_events_by_chart" ON "audit_events" USING btree ("chart_id","actor_id","read_period");--> statement-breakpoint
CREATE INDEX "audit_events_by_practice" ON "audit_events" USING btree ("practice_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_by_actor" ON "audit_events" USING btree ("actor_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_by_category" ON "audit_events" USING btree ("practice_id","category","occurred_at","id") WHERE not "audit_events"."category" in ('read', 'message', 'appointment');--> statement-breakpoint
CREATE UNIQUE INDEX "audit_events_one_refusal_per_period" ON "audit_events" USING btree ("actor_id","refusal_period","action",coalesce("chart_id", '')) WHERE "audit_events"."refusal_period" is not null;--> statement-breakpoint
CREATE INDEX "grants_by_end" ON "grants" USING btree ("ends_at") WHERE "grants"."ends_at" is not null and "grants"."revoked_at" is null;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_kind" CHECK ("audit_events"."actor_kind" in ('patient', 'staff', 'key', 'operator', 'system'));