ALTER TABLE "charts" ADD COLUMN "idempotency_key" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "charts" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "charts_idempotency_key" ON "charts" USING btree ("practice_id","idempotency_key") WHERE "charts"."idempotency_key" is not null;