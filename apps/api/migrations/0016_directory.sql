CREATE TABLE "nppes_records" (
	"npi" text COLLATE "C" PRIMARY KEY NOT NULL,
	"revision" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"name" text,
	"specialty" text,
	"location_key" text COLLATE "C",
	"building_key" text COLLATE "C",
	"address" text,
	"city" text,
	"country" text,
	"phone" text,
	"time_zone" text
);
--> statement-breakpoint
DROP INDEX "providers_search";--> statement-breakpoint
ALTER TABLE "practices" ADD COLUMN "building_key" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "practices" ADD COLUMN "location_key" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "providers" ADD COLUMN "source" text DEFAULT 'practice' NOT NULL;--> statement-breakpoint
CREATE INDEX "practices_by_building" ON "practices" USING btree ("building_key");--> statement-breakpoint
CREATE INDEX "providers_subscribed_by_name" ON "providers" USING btree ("sort_name","id") WHERE subscribed;--> statement-breakpoint
CREATE INDEX "providers_subscribed_by_specialty" ON "providers" USING btree ("specialty_key","sort_name","id") WHERE subscribed;--> statement-breakpoint
CREATE UNIQUE INDEX "providers_directory_by_npi" ON "providers" USING btree ("npi") WHERE source = 'directory';--> statement-breakpoint
CREATE INDEX "providers_own_by_npi" ON "providers" USING btree ("npi") WHERE source <> 'directory';--> statement-breakpoint
CREATE INDEX "providers_own_by_practice" ON "providers" USING btree ("practice_id") WHERE source <> 'directory';--> statement-breakpoint
CREATE INDEX "providers_search" ON "providers" USING gin ("search_text" gin_trgm_ops,(array[specialty_key]));--> statement-breakpoint
ALTER TABLE "practices" ADD CONSTRAINT "practices_location_key_unique" UNIQUE("location_key");--> statement-breakpoint
ALTER TABLE "providers" ADD CONSTRAINT "providers_source" CHECK ("providers"."source" in ('practice', 'directory', 'detached'));