ALTER TABLE "threads" ADD COLUMN "done_sequence" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "inbox_priority" integer GENERATED ALWAYS AS (case when possible_emergency then 0 else 1 end) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "demographics" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "threads_open" ON "threads" USING btree ("practice_id","inbox_priority","awaiting_reply_since","id") WHERE "threads"."awaiting_reply_since" is not null;--> statement-breakpoint
CREATE INDEX "grants_by_chart" ON "grants" USING btree ("chart_id");