CREATE TABLE "earlier_offers" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"appointment_id" text COLLATE "C" NOT NULL,
	"provider_id" text COLLATE "C" NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"visit_starts_at" timestamp(3) with time zone NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "earlier_offers_state" CHECK ("earlier_offers"."state" in ('open', 'accepted', 'declined', 'closed', 'dismissed'))
);
--> statement-breakpoint
CREATE TABLE "freed_slots" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"provider_id" text COLLATE "C" NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"duration_minutes" integer NOT NULL,
	"source_appointment_id" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waitlist_entries" (
	"appointment_id" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "providers" ADD COLUMN "delay_minutes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "providers" ADD COLUMN "delay_date" date;--> statement-breakpoint
ALTER TABLE "earlier_offers" ADD CONSTRAINT "earlier_offers_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_offers" ADD CONSTRAINT "earlier_offers_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_offers" ADD CONSTRAINT "earlier_offers_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freed_slots" ADD CONSTRAINT "freed_slots_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freed_slots" ADD CONSTRAINT "freed_slots_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freed_slots" ADD CONSTRAINT "freed_slots_source_appointment_id_appointments_id_fk" FOREIGN KEY ("source_appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "earlier_offers_by_slot" ON "earlier_offers" USING btree ("provider_id","starts_at","appointment_id");--> statement-breakpoint
CREATE INDEX "earlier_offers_by_chart" ON "earlier_offers" USING btree ("chart_id");--> statement-breakpoint
CREATE UNIQUE INDEX "freed_slots_by_provider" ON "freed_slots" USING btree ("provider_id","starts_at");--> statement-breakpoint
CREATE INDEX "freed_slots_by_practice" ON "freed_slots" USING btree ("practice_id","starts_at","id");--> statement-breakpoint
ALTER TABLE "providers" ADD CONSTRAINT "providers_delay" CHECK ("providers"."delay_minutes" between 0 and 240);